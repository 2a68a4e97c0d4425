import isEqual from 'lodash/isEqual';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCramped } from '@/components/patterns/screen';
import { Badge } from '@/components/primitives/badge';
import { Card } from '@/components/primitives/card';
import { ProgressRing } from '@/components/primitives/progress';
import { Text } from '@/components/primitives/text';
import type { Tone } from '@/constants/tokens';
import { type Macro, MACROS, type Nutrients } from '@/domain/nutrition/records';
import { useFormat } from '@/localization/use-format';

import type { NutritionDay } from './use-nutrition-day';

type Eaten = Pick<NutritionDay, 'goal' | 'totals'>;

const TONES: Record<keyof Nutrients, Tone> = {
  kcal: 'clay',
  proteinG: 'brand',
  carbsG: 'amber',
  fatG: 'water',
};

/** A ring does not grow with the text size, so the figures inside it may grow only a little. */
const RING_TEXT_SCALE = 1.2;

interface Reading {
  ring: { value: number; total: number; tone: Tone };
  eaten: string;
  goal: string;
  isOver: boolean;
  /** How much is left, or how much over. */
  balance: string;
  spoken: string;
}

function useReading(day: Eaten, nutrient: keyof Nutrients): Reading {
  const { t } = useTranslation('nutrition');
  const format = useFormat();
  const withUnit = (amount: number): string =>
    `${format.number(amount)} ${nutrient === 'kcal' ? 'kcal' : 'g'}`;
  const value = Math.round(day.totals[nutrient]);
  const total = day.goal[nutrient];
  const isOver = value > total;
  const eaten = format.number(value);
  const goal = `/${withUnit(total)}`;
  const balance = t(isOver ? 'rings.over' : 'rings.left', {
    amount: withUnit(Math.abs(total - value)),
  });
  return {
    ring: { value, total, tone: isOver ? 'danger' : TONES[nutrient] },
    eaten,
    goal,
    isOver,
    balance,
    spoken: `${t(`nutrients.${nutrient}`)}: ${eaten}${goal}, ${balance}`,
  };
}

function CalorieRing({ day }: { day: Eaten }): ReactElement {
  const { ring, eaten, goal, balance, spoken } = useReading(day, 'kcal');
  return (
    <View accessible role="img" aria-label={spoken} className="items-center">
      <ProgressRing {...ring} size={152} thickness={14}>
        <Text variant="title" maxFontSizeMultiplier={RING_TEXT_SCALE}>
          {eaten}
        </Text>
        <Text variant="caption" color="muted" maxFontSizeMultiplier={RING_TEXT_SCALE}>
          {goal}
        </Text>
      </ProgressRing>
      <Badge label={balance} tone={ring.tone} className="-mt-5 border-[3px] border-card" />
    </View>
  );
}

function MacroRing({ day, macro }: { day: Eaten; macro: Macro }): ReactElement {
  const { t } = useTranslation('nutrition');
  const { ring, eaten, goal, isOver, balance, spoken } = useReading(day, macro);
  const cramped = useCramped();
  return (
    <View accessible role="img" aria-label={spoken} className="flex-1 items-center gap-1">
      <ProgressRing {...ring} size={62} thickness={7}>
        <Text variant="strong" maxFontSizeMultiplier={RING_TEXT_SCALE}>
          {eaten}
        </Text>
      </ProgressRing>
      <Text variant="caption" color="muted" className="text-center">
        {[t(`nutrients.${macro}`), goal].join(cramped ? '\n' : ' ')}
      </Text>
      {isOver && <Badge label={balance} tone="danger" />}
    </View>
  );
}

export const RingsCard = memo(function RingsCard(day: Eaten): ReactElement {
  return (
    <Card flush className="gap-2 px-2 py-3.5">
      <CalorieRing day={day} />
      <View className="flex-row">
        {MACROS.map((macro) => (
          <MacroRing key={macro} day={day} macro={macro} />
        ))}
      </View>
    </Card>
  );
}, isEqual);
