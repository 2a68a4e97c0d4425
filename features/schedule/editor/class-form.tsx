import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { ChoiceField } from '@/components/forms/choice-field';
import { FormScreen } from '@/components/forms/form-frames';
import { MomentField } from '@/components/forms/moment-field';
import { NumberField } from '@/components/forms/number-field';
import { TextField } from '@/components/forms/text-field';
import { useSchemaForm } from '@/components/forms/use-schema-form';
import { showToast } from '@/components/overlays/toast';
import { Notice } from '@/components/patterns/notice';
import { bookingContracts } from '@/domain/booking/contracts';
import type { ClassSession, Instructor } from '@/domain/booking/records';
import type { CalendarDate } from '@/domain/time/calendar-date';
import { useFormat } from '@/localization/use-format';
import { useNewId } from '@/services/ids';
import { callServer } from '@/services/server';

import { detailsOf } from './class-details';
import { ClassTypeField } from './class-type-field';
import { ScopeField } from './scope-field';
import { StudioTimeNote } from '../../booking/studio-time-note';

const schema = z.object({
  ...bookingContracts.createClass.input.shape,
  ...bookingContracts.updateClass.input.shape,
  repeats: z.boolean(),
});

const NEW_CLASS = {
  title: '',
  type: 'reformer',
  time: '19:00',
  durationMin: 50,
  capacity: 8,
} as const;
const USUAL_WEEKS = 26;

interface ClassFormProps {
  title: string;
  /** Null for a new class, which starts on `date`. */
  session: ClassSession | null;
  date: CalendarDate;
  instructors: Instructor[];
}

export function ClassForm({ title, session, date, instructors }: ClassFormProps): ReactElement {
  const { t } = useTranslation(['schedule', 'booking', 'common']);
  const { goBack } = useNavigation();
  const format = useFormat();
  const newId = useNewId();

  const create = async ({
    repeats,
    weeks,
    ...details
  }: z.output<typeof schema>): Promise<string> => {
    const plan = await callServer('createClass', { ...details, weeks: repeats ? weeks : 1 });
    const closed = plan
      .filter(({ skipped }) => skipped)
      .map((skipped) => format.date(skipped.date, 'dayMonth'));
    return closed.length > 0
      ? t('editor.createdSkipping', { dates: closed.join(', ') })
      : t('editor.created');
  };
  const form = useSchemaForm({
    schema,
    defaults: {
      ...(session
        ? detailsOf(session)
        : { ...NEW_CLASS, date, instructorId: instructors.length === 1 ? instructors[0]?.id : '' }),
      classId: session?.id ?? newId,
      scope: 'one',
      repeats: false,
      weeks: USUAL_WEEKS,
    },
    async onSubmit(values) {
      showToast(
        await (session
          ? callServer('updateClass', values).then(() => t('common:saved'))
          : create(values)),
      );
      goBack();
    },
  });
  const { control } = form;
  const repeats = useWatch({ control, name: 'repeats' });

  return (
    <FormScreen title={title} form={form}>
      {!session?.isPrivate && (
        <TextField
          control={control}
          name="title"
          label={t('editor.title')}
          autoCapitalize="words"
        />
      )}
      <ClassTypeField control={control} name="type" />
      <ChoiceField
        control={control}
        name="instructorId"
        label={t('booking:request.instructor')}
        options={instructors.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <View className="flex-row flex-wrap gap-3">
        <MomentField
          control={control}
          name="date"
          mode="date"
          label={t('editor.date')}
          className="min-w-40 flex-1"
        />
        <MomentField
          control={control}
          name="time"
          mode="time"
          label={t('editor.time')}
          className="min-w-32 flex-1"
        />
      </View>
      <StudioTimeNote />
      <View className="flex-row gap-3">
        <NumberField
          whole
          control={control}
          name="durationMin"
          label={t('editor.duration')}
          units={[t('editor.minutes')]}
          className="flex-1"
        />
        {!session?.isPrivate && (
          <NumberField
            whole
            control={control}
            name="capacity"
            label={t('editor.capacity')}
            className="flex-1"
          />
        )}
      </View>
      {!session && (
        <ChoiceField
          control={control}
          name="repeats"
          label={t('editor.repeat')}
          options={[
            { value: false, label: t('editor.once') },
            { value: true, label: t('editor.weekly') },
          ]}
        />
      )}
      {(repeats || form.formState.errors.weeks) && (
        <NumberField whole control={control} name="weeks" label={t('editor.weeks')} />
      )}
      {session?.seriesId ? <ScopeField control={control} name="scope" /> : null}
      {session && session.seatsTaken > 0 && <Notice message={t('editor.membersTold')} />}
    </FormScreen>
  );
}
