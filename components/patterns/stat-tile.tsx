import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/constants/tokens';

import { useCramped } from './screen';
import { TouchableCard } from '../primitives/card';
import { IconDisc, type IconPath } from '../primitives/icon';
import { ProgressBar } from '../primitives/progress';
import { Text } from '../primitives/text';

interface StatTileProps {
  icon: IconPath;
  tone: Tone;
  /** Undefined while it loads. */
  figure: string | undefined;
  caption: string;
  progress?: { value: number; total: number };
  onPress: () => void;
}

/** One of a row of tiles: a figure that opens its detail. */
export function StatTile({
  icon,
  tone,
  figure = '–',
  caption,
  progress,
  onPress,
}: StatTileProps): ReactElement {
  const cramped = useCramped();
  return (
    <TouchableCard
      flush
      label={`${figure} ${caption}`}
      onPress={onPress}
      className="flex-1 gap-1.5 p-3"
    >
      <IconDisc icon={icon} tone={tone} size={32} />
      <View className="grow">
        <Text variant={cramped ? 'heading' : 'figure'} numberOfLines={1} adjustsFontSizeToFit>
          {figure}
        </Text>
        <Text variant="caption" color="muted" maxFontSizeMultiplier={1.2}>
          {caption}
        </Text>
      </View>
      {progress && <ProgressBar {...progress} tone={tone} />}
    </TouchableCard>
  );
}
