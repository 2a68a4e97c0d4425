import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/forms/form-frames';
import { StepperField } from '@/components/forms/stepper-field';
import { useSchemaForm } from '@/components/forms/use-schema-form';
import { showToast } from '@/components/overlays/toast';
import { Gone } from '@/components/patterns/empty-state';
import { Loaded } from '@/components/patterns/loaded';
import { Screen } from '@/components/patterns/screen';
import { Section } from '@/components/patterns/section';
import { Text } from '@/components/primitives/text';
import { availabilitySchema, PRIVATE_MINUTES } from '@/domain/booking/contracts';
import type { Instructor } from '@/domain/booking/records';
import { useStudioToday } from '@/services/clock';
import { useRecord } from '@/services/live/use-live';
import { useParams } from '@/services/navigation';
import { callServer } from '@/services/server';

import { DaysOffField } from './days-off-field';
import { WeeklyHoursField } from './weekly-hours-field';
import { ClassTypeField } from '../editor/class-type-field';

function HoursForm({ instructor }: { instructor: Instructor }): ReactElement {
  const { t } = useTranslation(['schedule', 'common']);
  const { goBack } = useNavigation();
  const today = useStudioToday();
  const form = useSchemaForm({
    schema: availabilitySchema,
    defaults: {
      ...instructor,
      instructorId: instructor.id,
      daysOff: instructor.daysOff.filter((date) => date >= today),
    },
    async onSubmit(availability) {
      await callServer('setAvailability', availability);
      showToast(t('common:saved'));
      goBack();
    },
  });
  return (
    <FormScreen title={t('hours.title')} subtitle={instructor.name} form={form}>
      <Section title={t('hours.daysOff')}>
        <Text color="muted">{t('hours.daysOffHint')}</Text>
        <DaysOffField control={form.control} />
      </Section>
      <Section title={t('editor.weekly')}>
        <Text color="muted">{t('hours.hint')}</Text>
        <WeeklyHoursField control={form.control} />
      </Section>
      <Section title={t('hours.privateSessions')}>
        <ClassTypeField control={form.control} name="privateType" />
        <StepperField
          {...PRIVATE_MINUTES}
          control={form.control}
          name="privateMinutes"
          label={t('editor.duration')}
          step={5}
          describe={(count) => t('common:minutes', { count })}
        />
      </Section>
    </FormScreen>
  );
}

export function WorkingHoursScreen(): ReactElement {
  const { t } = useTranslation('schedule');
  const live = useRecord('instructors', useParams<'WorkingHours'>().instructorId);
  if (live.data) return <HoursForm instructor={live.data} />;
  return (
    <Screen title={t('hours.title')}>
      <Loaded live={live}>{() => <Gone />}</Loaded>
    </Screen>
  );
}
