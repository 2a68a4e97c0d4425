import { useNavigation } from '@react-navigation/native';
import pick from 'lodash/pick';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/forms/form-frames';
import { NumberField } from '@/components/forms/number-field';
import { useSchemaForm } from '@/components/forms/use-schema-form';
import { Loaded } from '@/components/patterns/loaded';
import { Notice } from '@/components/patterns/notice';
import { Screen } from '@/components/patterns/screen';
import { Section } from '@/components/patterns/section';
import { fitMacros, goalsSchema, nutrientGoalsSchema } from '@/domain/nutrition/goals';
import { type Goals, MACROS, type Nutrients } from '@/domain/nutrition/records';
import { saveRecord } from '@/services/outbox/outbox';
import { useProfile } from '@/services/session/profile';

import { KCAL_UNITS, MacroFields } from './macro-fields';
import { MacroSummary } from './macro-summary';
import { useGoals } from './use-nutrition-day';

const ML_UNITS = ['ml'];

function GoalsForm({ goals }: { goals: Goals }): ReactElement {
  const { t } = useTranslation('nutrition');
  const navigation = useNavigation();
  const memberId = useProfile().id;
  const form = useSchemaForm({
    schema: goalsSchema,
    defaults: pick(goals, goalsSchema.keyof().options),
    onSubmit: async (values) => {
      await saveRecord('nutritionGoals', { ...values, id: memberId, memberId });
      navigation.goBack();
    },
  });
  const { control } = form;
  const typed = useWatch({ control });
  const nutrients = nutrientGoalsSchema.safeParse(typed).data;
  const water = goalsSchema.safeParse(typed).data;

  const fit = (goal: Nutrients): void => {
    const grams = fitMacros(goal);
    for (const macro of MACROS) form.setValue(macro, grams[macro], { shouldDirty: true });
  };

  return (
    <FormScreen title={t('goals.title')} form={form}>
      <Section title={t('goals.food')}>
        <NumberField
          control={control}
          name="kcal"
          label={t('nutrients.kcal')}
          units={KCAL_UNITS}
          whole
        />
        <MacroFields control={control} whole />
        {nutrients && <MacroSummary goal={nutrients} onFit={() => fit(nutrients)} />}
      </Section>
      <Section title={t('water.title')}>
        <NumberField
          control={control}
          name="waterMl"
          label={t('goals.waterMl')}
          units={ML_UNITS}
          whole
        />
        <NumberField
          control={control}
          name="glassMl"
          label={t('goals.glassMl')}
          units={ML_UNITS}
          whole
          hint={water && t('goals.glasses', { count: Math.ceil(water.waterMl / water.glassMl) })}
        />
      </Section>
      <Notice message={t('goals.advice')} />
    </FormScreen>
  );
}

export function GoalsScreen(): ReactElement {
  const { t } = useTranslation('nutrition');
  const live = useGoals();
  if (live.data) return <GoalsForm goals={live.data} />;
  return (
    <Screen title={t('goals.title')}>
      <Loaded live={live}>{() => null}</Loaded>
    </Screen>
  );
}
