import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/forms/form-frames';
import { showToast } from '@/components/overlays/toast';
import { useAction } from '@/components/use-action';
import { mealTypeAt } from '@/domain/nutrition/meal-types';
import { MACROS, type Meal } from '@/domain/nutrition/records';
import { hasValues } from '@/domain/nutrition/totals';
import type { CalendarDate } from '@/domain/time/calendar-date';
import { useDayName } from '@/localization/use-day-name';
import { useLocalToday } from '@/services/clock';
import { newId } from '@/services/ids';
import { useProfile } from '@/services/session/profile';

import { MealFields, useMealForm } from './meal-form';
import { deleteMeal, logMeal } from './meal-source';
import { RecentMeals } from './recent-meals';
import { showFailure } from './show-failure';

function blankMeal(memberId: string, date: CalendarDate): Meal {
  const createdAt = new Date();
  return {
    id: newId(),
    memberId,
    date,
    mealType: mealTypeAt(createdAt),
    name: '',
    kcal: null,
    proteinG: null,
    carbsG: null,
    fatG: null,
    photoUrl: null,
    recipe: null,
    createdAt,
  };
}

interface AddMealSheetProps {
  date: CalendarDate;
  recent: Meal[];
  onClose: () => void;
}

export function AddMealSheet({ date, recent, onClose }: AddMealSheetProps): ReactElement {
  const { t } = useTranslation(['nutrition', 'common']);
  const memberId = useProfile().id;
  const today = useLocalToday();
  const dayName = useDayName(today);
  const [blank] = useState(() => blankMeal(memberId, date));
  const form = useMealForm(blank, onClose);

  const logAgain = useAction(async (earlier: Meal) => {
    const entered = form.getValues();
    // Closing now would drop a photo or typed text, so the meal fills the form instead.
    if (entered.photoUrl || entered.name || hasValues(entered)) {
      for (const field of ['name', 'kcal', ...MACROS] as const)
        form.setValue(field, earlier[field], { shouldDirty: true, shouldValidate: true });
      return;
    }
    const meal = await logMeal({ ...earlier, date: blank.date, mealType: entered.mealType });
    onClose();
    showToast(t('meal.logged', { name: meal.name }), {
      label: t('common:undo'),
      onPress: () => deleteMeal(meal).catch(showFailure),
    });
  });

  const title =
    blank.date === today
      ? t('meal.add')
      : t('meal.addOn', { day: dayName(blank.date, 'dayMonthShort') });
  return (
    <FormSheet title={title} form={form} onClose={onClose}>
      <MealFields form={form}>
        <RecentMeals meals={recent} onPick={logAgain.run} />
      </MealFields>
    </FormSheet>
  );
}
