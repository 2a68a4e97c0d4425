import { mdiCameraOutline, mdiPlus, mdiSilverwareForkKnife } from '@mdi/js';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RefusedWrites } from '@/components/outbox/refused-writes';
import { EmptyState } from '@/components/patterns/empty-state';
import { Loaded } from '@/components/patterns/loaded';
import { ScreenScrollArea } from '@/components/patterns/screen-scroll-area';
import { Button } from '@/components/primitives/button';
import type { Meal } from '@/domain/nutrition/records';
import type { CalendarDate } from '@/domain/time/calendar-date';
import { useLocalToday } from '@/services/clock';

import { AddMealSheet } from './add-meal-sheet';
import { EditMealSheet } from './edit-meal-sheet';
import { MealList } from './meal-list';
import { useRecentMeals } from './recent-meals';
import { RingsCard } from './rings-card';
import { useNutritionDay } from './use-nutrition-day';
import { WaterCard } from './water-card';

/** One day's rings, water and meals. Children scroll with it, at the top. */
export function Diary({ date, children }: PropsWithChildren<{ date: CalendarDate }>): ReactElement {
  const { t } = useTranslation('nutrition');
  const isToday = useLocalToday() === date;
  const live = useNutritionDay(date);
  // Read before the sheet opens, so that it opens at its full height, and works offline.
  const recent = useRecentMeals();
  const [adding, setAdding] = useState(false);
  const [editing, setEditing] = useState<Meal>();

  return (
    <>
      <ScreenScrollArea>
        {children}
        <RefusedWrites collections={['meals', 'waterEntries', 'nutritionGoals']} />
        <Loaded live={live} skeleton={[284, 74, 72]}>
          {(day) => (
            <>
              <RingsCard goal={day.goal} totals={day.totals} />
              <WaterCard day={day} />
              <MealList meals={day.meals} onOpen={setEditing} />
              {day.meals.length === 0 && (
                <EmptyState
                  icon={mdiSilverwareForkKnife}
                  secondIcon={mdiCameraOutline}
                  title={t(isToday ? 'empty.today' : 'empty.earlier')}
                  hint={t('empty.hint')}
                />
              )}
            </>
          )}
        </Loaded>
      </ScreenScrollArea>
      <View className="px-5 pb-4 pt-2">
        <Button icon={mdiPlus} label={t('meal.add')} onPress={() => setAdding(true)} />
      </View>
      {adding && <AddMealSheet date={date} recent={recent} onClose={() => setAdding(false)} />}
      {editing && <EditMealSheet meal={editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}
