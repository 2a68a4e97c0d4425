import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet } from '@/components/forms/form-frames';
import { TextField } from '@/components/forms/text-field';
import { useSchemaForm } from '@/components/forms/use-schema-form';
import { showToast } from '@/components/overlays/toast';
import { NotLoaded } from '@/components/patterns/loaded';
import { Notice } from '@/components/patterns/notice';
import { requestNoteSchema } from '@/domain/booking/contracts';
import { payingPackage, sessionsLeft } from '@/domain/booking/sessions';
import { firstName } from '@/domain/input/text';
import { useFormat } from '@/localization/use-format';
import { useStudioToday } from '@/services/clock';
import { useNewId } from '@/services/ids';
import { combineLive } from '@/services/live/live';
import { offerNotifications } from '@/services/push/permission';
import { callServer } from '@/services/server';

import { StudioContact } from '../studio-contact';
import { useActivePackages, usePendingRequests } from '../use-bookings';
import { useClassWords } from '../use-class-words';
import { RequestTerms } from './request-terms';
import { TimePicker } from './time-picker';
import { type RequestSelection, useRequestDraft } from './use-request-draft';

const schema = z.object({ note: requestNoteSchema });

function AskTheStudio({ message }: { message: string }): ReactElement {
  return (
    <>
      <Notice tone="amber" message={message} />
      <StudioContact />
    </>
  );
}

export function RequestSheet({
  initialSelection = {},
  onClose,
}: {
  initialSelection?: RequestSelection;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('booking', { keyPrefix: 'request' });
  const format = useFormat();
  const words = useClassWords();
  const sheetId = useNewId();
  const draft = useRequestDraft(initialSelection);
  const { instructor, opening } = draft;
  const packages = useActivePackages();
  const left = sessionsLeft(packages.data ?? [], useStudioToday());
  const payable = payingPackage(packages.data ?? [], draft.date) !== undefined;

  // Trying again repeats the request; picking another time makes a new one.
  const instructorIndex = instructor && draft.instructors.data?.indexOf(instructor);
  const requestId = `${sheetId}-${instructorIndex}-${draft.date}-${draft.time?.replace(':', '')}`;
  const finish = (): void => {
    onClose();
    showToast(t('sent', { name: instructor?.name ?? '' }));
    void offerNotifications();
  };

  const form = useSchemaForm({
    schema,
    defaults: { note: '' },
    async onSubmit({ note }) {
      if (!instructor || !opening) return;
      const { startsAt, session } = opening;
      await callServer('requestAppointment', {
        requestId,
        target: session ? { classId: session.id } : { instructorId: instructor.id, startsAt },
        note,
      });
      finish();
    },
  });

  // The request may have arrived although its reply did not.
  const arrived = usePendingRequests().data?.some(({ id }) => id === requestId);
  const onArrival = useEffectEvent(finish);
  useEffect(() => {
    if (arrived) onArrival();
  }, [arrived]);

  const body = (): ReactElement => {
    if (packages.data && left === 0) return <AskTheStudio message={t('noSessions')} />;
    const needed = combineLive({ packages, instructors: draft.instructors });
    if (!needed.data) return <NotLoaded live={needed} skeleton={[58, 100, 120, 52]} />;
    if (!instructor) return <AskTheStudio message={t('noInstructors')} />;

    const timeIsGone = draft.time && draft.openings.data && !opening && !form.busy;
    return (
      <>
        <TimePicker draft={draft} />
        {timeIsGone ? (
          <Notice tone="amber" message={t('timeNotFree', { time: draft.time })} />
        ) : null}
        <TextField
          control={form.control}
          name="note"
          label={t('note', { name: firstName(instructor.name) })}
        />
        {payable ? (
          <RequestTerms opening={opening} sessionsLeft={left} />
        ) : (
          <AskTheStudio message={t('noPackage', { date: format.date(draft.date, 'dayMonth') })} />
        )}
      </>
    );
  };

  const ready = opening && payable;
  const label = ready
    ? t('submitFor', { when: words.onWeekday(opening.startsAt) })
    : t(payable ? 'pickTime' : 'submit');
  return (
    <FormSheet title={t('open')} form={form} onClose={onClose} button={{ label, disabled: !ready }}>
      {body()}
    </FormSheet>
  );
}
