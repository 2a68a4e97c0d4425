import { mdiFire, mdiWater } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatTile } from '@/components/patterns/stat-tile';
import { useFormat } from '@/localization/use-format';
import { useLocalToday } from '@/services/clock';

import { useNutritionDay } from './use-nutrition-day';

/** Today's calories and water, for a row of tiles. */
export function NutritionTiles(): ReactElement {
  const { t } = useTranslation('nutrition');
  const format = useFormat();
  const navigation = useNavigation();
  const day = useNutritionDay(useLocalToday()).data;
  const openDiary = (): void =>
    navigation.navigate('Tabs', { screen: 'Nutrition', params: { view: 'today' } });

  return (
    <>
      <StatTile
        icon={mdiFire}
        tone={day && day.kcalLeft < 0 ? 'danger' : 'clay'}
        figure={day && format.number(day.totals.kcal)}
        caption={day ? t('tiles.ofKcal', { goal: format.number(day.goal.kcal) }) : 'kcal'}
        progress={{ value: day?.totals.kcal ?? 0, total: day?.goal.kcal ?? 0 }}
        onPress={openDiary}
      />
      <StatTile
        icon={mdiWater}
        tone="water"
        figure={day && format.number(day.waterMl)}
        caption={day ? t('tiles.ofMl', { goal: format.number(day.goal.waterMl) }) : 'ml'}
        progress={{ value: day?.waterMl ?? 0, total: day?.goal.waterMl ?? 0 }}
        onPress={openDiary}
      />
    </>
  );
}
