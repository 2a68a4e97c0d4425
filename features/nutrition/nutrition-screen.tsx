import { mdiCalendarBlankOutline, mdiTune } from '@mdi/js';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/patterns/screen';
import { IconButton } from '@/components/primitives/icon-button';
import { Segmented } from '@/components/primitives/segmented';
import type { CalendarDate } from '@/domain/time/calendar-date';
import { Cookbook } from '@/features/recipes/cookbook';
import { useLocalToday } from '@/services/clock';
import { type TabParams, useParams } from '@/services/navigation';

import { DayPicker } from './day-picker';
import { Diary } from './diary';

export function NutritionScreen(): ReactElement {
  const { t } = useTranslation(['nutrition', 'common']);
  const navigation = useNavigation();
  const tab = useNavigation<BottomTabNavigationProp<TabParams, 'Nutrition'>>();
  const view = useParams<'Nutrition'>()?.view === 'recipes' ? 'recipes' : 'today';
  const today = useLocalToday();

  // A picked day lapses at midnight and on leaving, so that nothing is logged to it by mistake.
  const [picked, setPicked] = useState<{ date: CalendarDate; on: CalendarDate }>();
  const pickedDate = picked?.on === today ? picked.date : undefined;
  const pick = (date: CalendarDate): void => setPicked({ date, on: today });
  useEffect(() => tab.addListener('blur', () => setPicked(undefined)), [tab]);

  const actions = (
    <>
      {view === 'today' && (
        <IconButton
          icon={mdiCalendarBlankOutline}
          tone={pickedDate ? 'brand' : undefined}
          label={t(pickedDate ? 'days.hide' : 'days.show')}
          onPress={() => (pickedDate ? setPicked(undefined) : pick(today))}
        />
      )}
      <IconButton
        icon={mdiTune}
        label={t('goals.title')}
        onPress={() => navigation.navigate('NutritionGoals')}
      />
    </>
  );
  const segments = (
    <Segmented
      options={[
        { value: 'today', label: t('common:today') },
        { value: 'recipes', label: t('recipes') },
      ]}
      value={view}
      onChange={(next) => {
        setPicked(undefined);
        tab.setParams({ view: next });
      }}
    />
  );

  return (
    <Screen title={t('common:tabs.Nutrition')} actions={actions} pinned={segments} scroll={false}>
      {view === 'recipes' ? (
        <Cookbook />
      ) : (
        <Diary date={pickedDate ?? today}>
          {pickedDate ? <DayPicker date={pickedDate} today={today} onChange={pick} /> : null}
        </Diary>
      )}
    </Screen>
  );
}
