import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/primitives/text';
import { usePalette } from '@/components/theme';
import type { PortionValues } from '@/domain/recipes/portion';
import { useFormat } from '@/localization/use-format';

const TILES = [
  { name: 'kcal', tone: 'clay', unit: '' },
  { name: 'proteinG', tone: 'brand', unit: ' g' },
  { name: 'carbsG', tone: 'amber', unit: ' g' },
  { name: 'fatG', tone: 'water', unit: ' g' },
] as const;

export function ValueTiles({ values }: { values: PortionValues }): ReactElement {
  const { t } = useTranslation('recipes');
  const format = useFormat();
  const palette = usePalette();
  return (
    <View className="flex-row gap-2">
      {TILES.map(({ name, tone, unit }) => {
        const value = values[name];
        return value === null ? null : (
          <View
            key={name}
            accessible
            className="flex-1 items-center justify-center rounded-2xl py-2.5"
            style={{ backgroundColor: palette[`${tone}-tint`] }}
          >
            <Text variant="heading" color={tone} maxFontSizeMultiplier={1.2}>
              {format.number(value, value < 10 ? 1 : 0) + unit}
            </Text>
            <Text variant="caption" color={tone} maxFontSizeMultiplier={1.2}>
              {t(`values.${name}`)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
