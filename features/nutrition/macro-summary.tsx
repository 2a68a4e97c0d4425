import { mdiCheck, mdiScaleUnbalanced } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/patterns/rows';
import { Button } from '@/components/primitives/button';
import { Card } from '@/components/primitives/card';
import { macroSurplus } from '@/domain/nutrition/goals';
import type { Nutrients } from '@/domain/nutrition/records';
import { macroCalories } from '@/domain/nutrition/totals';
import { useFormat } from '@/localization/use-format';

/** What the macro goals add up to, beside the calorie goal. They are free to differ. */
export function MacroSummary({
  goal,
  onFit,
}: {
  goal: Nutrients;
  onFit: () => void;
}): ReactElement {
  const { t } = useTranslation('nutrition');
  const format = useFormat();
  const surplus = macroSurplus(goal);
  const matches = surplus === 0;
  return (
    <Card flush className="px-4 py-1">
      <Row
        icon={matches ? mdiCheck : mdiScaleUnbalanced}
        tone={matches ? 'brand' : 'amber'}
        title={t('goals.macroSum', { kcal: format.number(macroCalories(goal)) })}
        subtitle={
          matches
            ? t('goals.matches')
            : t(surplus > 0 ? 'goals.above' : 'goals.below', {
                kcal: format.number(Math.abs(surplus)),
              })
        }
      />
      {!matches && (
        <Button compact variant="soft" label={t('goals.fit')} onPress={onFit} className="mb-3" />
      )}
    </Card>
  );
}
