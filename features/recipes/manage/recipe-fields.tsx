import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceField } from '@/components/forms/choice-field';
import { LocalizedField } from '@/components/forms/localized-field';
import { NumberField } from '@/components/forms/number-field';
import { StepperField } from '@/components/forms/stepper-field';
import { UploadField } from '@/components/media/upload-field';
import { Section } from '@/components/patterns/section';
import { studioFolder } from '@/domain/media/paths';
import { MEAL_TYPES } from '@/domain/nutrition/meal-types';
import { MACROS } from '@/domain/nutrition/records';
import { MAX_SERVINGS } from '@/domain/recipes/contracts';
import { splitIngredients, splitSteps } from '@/domain/recipes/lines';
import { ALLERGENS, DIETS } from '@/domain/recipes/records';
import { useFormat } from '@/localization/use-format';

import { useRecipeWords } from '../use-recipe-words';
import type { RecipeForm } from './recipe-form';

const SPLIT = { ingredients: splitIngredients, steps: splitSteps };

interface FieldsProps {
  control: Control<RecipeForm>;
}

function LinesField({ control, name }: FieldsProps & { name: keyof typeof SPLIT }): ReactElement {
  const { t } = useTranslation('recipes');
  const count = SPLIT[name](useWatch({ control, name })[useFormat().language]).length;
  return (
    <LocalizedField
      control={control}
      name={name}
      label={t(name)}
      placeholder={t(`editor.${name}.example`)}
      hint={count > 0 ? t(`editor.${name}.count`, { count }) : t('editor.linesHint')}
      multiline
      numberOfLines={10}
    />
  );
}

export function RecipeFields({ control, id }: FieldsProps & { id: string }): ReactElement {
  const { t } = useTranslation('recipes');
  const words = useRecipeWords();
  return (
    <>
      <UploadField
        control={control}
        name="imageUrl"
        label={t('editor.picture')}
        kind="picture"
        folder={studioFolder('recipes', id)}
      />
      <LocalizedField control={control} name="title" label={t('editor.title')} />
      <NumberField
        control={control}
        name="minutes"
        label={t('editor.time')}
        units={[t('editor.minutes')]}
        whole
      />
      <StepperField
        control={control}
        name="servings"
        label={t('editor.makes')}
        min={1}
        max={MAX_SERVINGS}
        describe={words.servings}
      />
      <LinesField control={control} name="ingredients" />
      <LinesField control={control} name="steps" />

      <Section title={t('editor.perServing')}>
        <View className="flex-row flex-wrap gap-3">
          {(['kcal', ...MACROS] as const).map((name) => (
            <NumberField
              key={name}
              control={control}
              name={name}
              label={t(`editor.${name}`)}
              units={name === 'kcal' ? ['kcal'] : ['g', 'gr']}
              placeholder={name === 'kcal' ? undefined : '–'}
              whole={name === 'kcal'}
              className="grow basis-2/5"
            />
          ))}
        </View>
      </Section>

      <Section title={t('editor.tags')}>
        <ChoiceField
          multiple
          control={control}
          name="mealTypes"
          label={t('editor.mealTypes')}
          options={MEAL_TYPES.map((value) => ({ value, label: words.label(value) }))}
        />
        <ChoiceField
          multiple
          control={control}
          name="diets"
          label={t('editor.diets')}
          options={DIETS.map((value) => ({ value, label: words.label(value) }))}
        />
        <ChoiceField
          multiple
          control={control}
          name="allergens"
          label={t('editor.allergens')}
          options={ALLERGENS.map((value) => ({ value, label: t(`allergens.${value}`) }))}
        />
      </Section>
    </>
  );
}
