import { mdiInformationOutline } from '@mdi/js';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Sheet } from '@/components/overlays/sheet';
import { Section } from '@/components/patterns/section';
import { IconButton } from '@/components/primitives/icon-button';
import { Text } from '@/components/primitives/text';
import type { Movement } from '@/domain/programs/records';
import { useFormat } from '@/localization/use-format';

import { MovementVideo } from '../movements/movement-video';

/** The video and the cue, above the sets. With no video, the description follows the sets. */
export function Demonstration({
  movement,
  children,
}: PropsWithChildren<{ movement: Movement }>): ReactElement {
  const { t } = useTranslation('programs');
  const format = useFormat();
  const [explaining, setExplaining] = useState(false);
  const description = <Text>{format.content(movement.description)}</Text>;
  return (
    <MovementVideo
      key={movement.videoUrl}
      movement={movement}
      controls="quiet"
      fallback={<Section title={t('library.howTo')}>{description}</Section>}
    >
      <View>
        <View className="-mr-2.5 flex-row items-center">
          <Text variant="title" role="heading" className="flex-1">
            {format.content(movement.name)}
          </Text>
          <IconButton
            plain
            icon={mdiInformationOutline}
            color="muted"
            label={t('library.howTo')}
            onPress={() => setExplaining(true)}
          />
        </View>
        <Text color="muted">{format.content(movement.cue)}</Text>
      </View>
      {children}
      {explaining && (
        <Sheet title={t('library.howTo')} onClose={() => setExplaining(false)}>
          {description}
        </Sheet>
      )}
    </MovementVideo>
  );
}
