import { mdiChevronRight } from '@mdi/js';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MediaImage, type MediaImageProps } from '@/components/media/media-image';
import { TouchableCard } from '@/components/primitives/card';
import { Icon } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';

interface LibraryCardProps extends Pick<MediaImageProps, 'path' | 'icon' | 'tone'> {
  title: string;
  hint: string;
  /** Takes a row of its own, with the picture beside the text. */
  wide?: boolean;
  onPress: () => void;
}

export function LibraryCard({
  title,
  hint,
  wide = false,
  onPress,
  ...cover
}: LibraryCardProps): ReactElement {
  return (
    <TouchableCard
      flush
      label={`${title}, ${hint}`}
      onPress={onPress}
      className={wide ? 'flex-row items-center pr-3' : 'flex-1'}
    >
      <MediaImage
        {...cover}
        className={wide ? 'min-h-28 w-2/5 self-stretch' : 'aspect-[16/10] w-full'}
      />
      <View className={wide ? 'flex-1 py-3 pl-4' : 'p-3'}>
        <Text variant={wide ? 'heading' : 'strong'}>{title}</Text>
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      </View>
      {wide && <Icon icon={mdiChevronRight} color="muted" />}
    </TouchableCard>
  );
}
