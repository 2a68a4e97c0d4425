import { mdiMinus, mdiPlus } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './icon-button';
import { Text } from './text';

export interface StepperProps {
  /** What is being counted, for screen readers. */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  describe?: (value: number) => string;
}

export function Stepper({
  label,
  value,
  onChange,
  min,
  max,
  step = 1,
  describe = String,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon={mdiMinus}
        label={t('decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text variant="strong" aria-live="polite" className="min-w-7 text-center">
        {describe(value)}
      </Text>
      <IconButton
        icon={mdiPlus}
        label={t('increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}
