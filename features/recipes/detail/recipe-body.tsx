import { mdiAlertOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/patterns/notice';
import { RowGroup } from '@/components/patterns/rows';
import { Section } from '@/components/patterns/section';
import { Stepper } from '@/components/primitives/stepper';
import { Text } from '@/components/primitives/text';
import { inLanguage, type Language } from '@/domain/localized';
import { MAX_SERVINGS } from '@/domain/recipes/contracts';
import { tagsOf } from '@/domain/recipes/search';

import { type Cookable, usePreparation } from '../use-preparation';
import { useRecipeWords } from '../use-recipe-words';
import { IngredientList } from './ingredient-list';
import { ValueTiles } from './value-tiles';

function Steps({ steps }: { steps: string[] }): ReactElement {
  return (
    <RowGroup>
      {steps.map((step, index) => (
        <View key={index} accessible className="flex-row gap-3 py-3.5">
          <View className="h-7 w-7 items-center justify-center rounded-full bg-clay-tint">
            <Text variant="label" color="clay" allowFontScaling={false}>
              {index + 1}
            </Text>
          </View>
          <Text className="flex-1 pt-0.5">{step}</Text>
        </View>
      ))}
    </RowGroup>
  );
}

/** Everything under the picture, for members and for the admin's preview alike. */
export function RecipeBody(props: { recipe: Cookable; language: Language }): ReactElement {
  const { recipe, language } = props;
  const { t } = useTranslation('recipes');
  const words = useRecipeWords();
  const { servings, change } = usePreparation(recipe);
  const steps = inLanguage(recipe.steps, language);
  const tags = [...recipe.mealTypes, ...tagsOf(recipe)].map(words.label);
  const allergens = recipe.allergens.map((allergen) => t(`allergens.${allergen}`)).join(', ');

  return (
    <>
      <View className="gap-0.5">
        <Text variant="title" role="heading">
          {inLanguage(recipe.title, language)}
        </Text>
        <Text color="muted">{[words.duration(recipe.minutes * 60), ...tags].join(' · ')}</Text>
      </View>
      <View className="gap-1.5">
        <ValueTiles values={recipe} />
        <Text variant="caption" color="muted">
          {t('estimate')}
        </Text>
      </View>
      {inLanguage(recipe.ingredients, language).length > 0 && (
        <Section
          title={t('ingredients')}
          trailing={
            <Stepper
              label={t('servings')}
              value={servings}
              onChange={(next) => change({ servings: next })}
              min={1}
              max={MAX_SERVINGS}
              describe={words.servings}
            />
          }
        >
          <IngredientList recipe={recipe} language={language} />
        </Section>
      )}
      {allergens !== '' && (
        <Notice tone="amber" icon={mdiAlertOutline} message={t('contains', { allergens })} />
      )}
      {steps.length > 0 && (
        <Section title={t('steps')}>
          {servings !== recipe.servings && (
            <Notice message={t('writtenFor', { servings: words.servings(recipe.servings) })} />
          )}
          <Steps steps={steps} />
        </Section>
      )}
    </>
  );
}
