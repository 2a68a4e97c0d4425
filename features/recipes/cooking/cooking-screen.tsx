import { mdiFormatListChecks, mdiTimerOutline } from '@mdi/js';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { confirm } from '@/components/overlays/dialog';
import { Sheet } from '@/components/overlays/sheet';
import { Screen } from '@/components/patterns/screen';
import { ScrollArea } from '@/components/patterns/scroll-area';
import { Button } from '@/components/primitives/button';
import { IconButton } from '@/components/primitives/icon-button';
import { ProgressBar } from '@/components/primitives/progress';
import { Text } from '@/components/primitives/text';
import { durationsIn } from '@/domain/recipes/durations';
import { linesFor } from '@/domain/recipes/lines';
import type { Recipe } from '@/domain/recipes/records';
import { useFormat } from '@/localization/use-format';
import { useParams } from '@/services/navigation';

import { TimerRow } from './timer-row';
import { useTimers } from './use-timers';
import { AddToMealsSheet } from '../detail/add-to-meals-sheet';
import { IngredientList } from '../detail/ingredient-list';
import { RecipePicture } from '../recipe-picture';
import { useRecipeWords } from '../use-recipe-words';
import { useRecipe } from '../use-recipes';
import { WithRecipe } from '../with-recipe';

function useLeaveGuard(hasTimers: boolean): void {
  const { t } = useTranslation('recipes');
  const navigation = useNavigation();
  usePreventRemove(hasTimers, async ({ data }) => {
    const leaving = await confirm({
      title: t('cooking.leave.title'),
      message: t('cooking.leave.message'),
      confirmLabel: t('cooking.leave.confirm'),
      cancelLabel: t('cooking.leave.stay'),
      destructive: true,
    });
    if (leaving) navigation.dispatch(data.action);
  });
}

function Served({ recipe }: { recipe: Recipe }): ReactElement {
  const { t } = useTranslation('recipes');
  const [adding, setAdding] = useState(false);
  return (
    <View className="grow items-center justify-center gap-4">
      <RecipePicture recipe={recipe} size="full" className="h-52 w-52 rounded-full" />
      <Text variant="title" role="heading" className="text-center">
        {t('cooking.enjoy')}
      </Text>
      <Button variant="soft" label={t('meal.add')} onPress={() => setAdding(true)} />
      {adding && <AddToMealsSheet recipe={recipe} onClose={() => setAdding(false)} />}
    </View>
  );
}

function Cooking({ recipe }: { recipe: Recipe }): ReactElement {
  const { t } = useTranslation(['recipes', 'common']);
  const format = useFormat();
  const words = useRecipeWords();
  const navigation = useNavigation();
  const [position, setPosition] = useState(0);
  const [showIngredients, setShowIngredients] = useState(false);
  const timers = useTimers();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useLeaveGuard(timers.all.length > 0);

  const title = format.content(recipe.title);
  const { lines: steps, language } = linesFor(recipe.steps, format.language);
  const step = steps[position];
  const unstarted = durationsIn(step ?? '', language).filter(
    (seconds) => !timers.all.some((timer) => timer.step === position && timer.seconds === seconds),
  );
  const onward = position === steps.length - 1 ? t('cooking.finish') : t('common:next');

  return (
    <Screen
      scroll={false}
      title={title}
      actions={
        <IconButton
          icon={mdiFormatListChecks}
          label={t('ingredients')}
          onPress={() => setShowIngredients(true)}
        />
      }
      pinned={<ProgressBar value={position + 1} total={steps.length} tone="clay" />}
      footer={
        <>
          {timers.all.map((timer) => (
            <TimerRow
              key={`${timer.step}-${timer.seconds}`}
              timer={timer}
              timers={timers}
              recipeTitle={title}
            />
          ))}
          <View className="flex-row gap-2.5">
            <Button
              variant="outline"
              label={t('cooking.previous')}
              disabled={position === 0}
              onPress={() => setPosition(position - 1)}
              className="flex-1"
            />
            <Button
              label={step ? onward : t('common:done')}
              onPress={step ? () => setPosition(position + 1) : navigation.goBack}
              className="flex-1"
            />
          </View>
        </>
      }
    >
      <View aria-live="polite" className="flex-1">
        <ScrollArea key={position}>
          {step ? (
            <>
              <Text variant="strong" color="clay" className="pt-3">
                {t('cooking.progress', { number: position + 1, total: steps.length })}
              </Text>
              <Text variant="reading">{step}</Text>
              <View className="flex-row flex-wrap gap-2 pt-2">
                {unstarted.map((seconds) => (
                  <Button
                    key={seconds}
                    variant="soft"
                    icon={mdiTimerOutline}
                    label={t('cooking.startTimer', { duration: words.duration(seconds) })}
                    onPress={() => timers.start(position, seconds)}
                  />
                ))}
              </View>
            </>
          ) : (
            <Served recipe={recipe} />
          )}
        </ScrollArea>
      </View>
      {showIngredients && (
        <Sheet title={t('ingredients')} onClose={() => setShowIngredients(false)}>
          <IngredientList recipe={recipe} language={format.language} />
        </Sheet>
      )}
    </Screen>
  );
}

export function CookingScreen(): ReactElement {
  const live = useRecipe(useParams<'Cooking'>().recipeId);
  return <WithRecipe live={live}>{(recipe) => <Cooking recipe={recipe} />}</WithRecipe>;
}
