import { mdiBookOpenPageVariantOutline, mdiTrashCanOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormSheet } from '@/components/forms/form-frames';
import { confirmDiscard } from '@/components/overlays/dialog';
import { showToast } from '@/components/overlays/toast';
import { Button } from '@/components/primitives/button';
import { useAction } from '@/components/use-action';
import type { Meal } from '@/domain/nutrition/records';

import { MealFields, useMealForm } from './meal-form';
import { deleteMeal, saveMeal } from './meal-source';
import { showFailure } from './show-failure';

export function EditMealSheet({
  meal,
  onClose,
}: {
  meal: Meal;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['nutrition', 'common']);
  const navigation = useNavigation();
  const form = useMealForm(meal, onClose);
  const { recipe } = meal;

  const remove = useAction(async () => {
    await deleteMeal(meal);
    onClose();
    showToast(t('meal.deleted'), {
      label: t('common:undo'),
      onPress: () => saveMeal(meal).catch(showFailure),
    });
  });
  const openRecipe = async (recipeId: string): Promise<void> => {
    if (form.dirty && !(await confirmDiscard())) return;
    onClose();
    navigation.navigate('Recipe', { recipeId });
  };

  return (
    <FormSheet title={t('meal.edit')} form={form} onClose={onClose}>
      <MealFields form={form} />
      <View className="flex-row flex-wrap gap-2 pt-2">
        {recipe && (
          <Button
            compact
            variant="outline"
            icon={mdiBookOpenPageVariantOutline}
            label={t('meal.openRecipe')}
            onPress={() => openRecipe(recipe.id)}
            className="grow"
          />
        )}
        <Button
          compact
          variant="danger"
          icon={mdiTrashCanOutline}
          label={t('meal.delete')}
          onPress={remove.run}
          className="grow"
        />
      </View>
    </FormSheet>
  );
}
