import { mdiMinus, mdiPlus, mdiWater, mdiWaterCheck } from '@mdi/js';
import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UnsentBadge } from '@/components/outbox/unsent-badge';
import { useCramped } from '@/components/patterns/screen';
import { Card } from '@/components/primitives/card';
import { IconDisc } from '@/components/primitives/icon';
import { IconButton } from '@/components/primitives/icon-button';
import { ProgressBar } from '@/components/primitives/progress';
import { Text } from '@/components/primitives/text';
import { useFormat } from '@/localization/use-format';
import { useProfile } from '@/services/session/profile';

import { showFailure } from './show-failure';
import type { NutritionDay } from './use-nutrition-day';
import { addGlass, removeGlass } from './water-source';

function count(tap: Promise<void>): void {
  void selectionAsync();
  tap.catch(showFailure);
}

export function WaterCard({ day }: { day: NutritionDay }): ReactElement {
  const { date, goal, glasses, waterMl } = day;
  const { t } = useTranslation('nutrition');
  const format = useFormat();
  const memberId = useProfile().id;
  const cramped = useCramped();
  const amounts = { ml: format.number(waterMl), goal: format.number(goal.waterMl) };

  return (
    <Card flush className={`gap-2 py-3.5 ${cramped ? 'px-3' : 'px-4'}`}>
      <View className="flex-row items-center gap-2">
        <IconDisc
          icon={waterMl > 0 && waterMl >= goal.waterMl ? mdiWaterCheck : mdiWater}
          tone="water"
          size={cramped ? 32 : 44}
        />
        <View
          accessible
          role="img"
          aria-label={t('water.amount', amounts)}
          aria-live="polite"
          className="flex-1 gap-1.5 px-0.5"
        >
          <View className={cramped ? '' : 'flex-row flex-wrap items-baseline gap-x-1'}>
            <Text variant="heading">{amounts.ml}</Text>
            <Text variant="caption" color="muted">{`/ ${amounts.goal} ml`}</Text>
          </View>
          <ProgressBar value={waterMl} total={goal.waterMl} tone="water" />
        </View>
        <IconButton
          icon={mdiMinus}
          label={t('water.remove')}
          disabled={glasses.length === 0}
          onPress={() => count(removeGlass(memberId, date))}
        />
        <IconButton
          icon={mdiPlus}
          tone="water"
          label={t('water.add', { ml: format.number(goal.glassMl) })}
          onPress={() => count(addGlass(memberId, date, goal.glassMl))}
        />
      </View>
      <UnsentBadge
        collection="waterEntries"
        ids={glasses.map(({ id }) => id)}
        className="self-start"
      />
    </Card>
  );
}
