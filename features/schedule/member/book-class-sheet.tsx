import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/forms/form-frames';
import { showToast } from '@/components/overlays/toast';
import { Loaded } from '@/components/patterns/loaded';
import { Notice } from '@/components/patterns/notice';
import { Segmented } from '@/components/primitives/segmented';
import { Text } from '@/components/primitives/text';
import { useAction } from '@/components/use-action';
import type { ClassSession } from '@/domain/booking/records';
import { useNewId } from '@/services/ids';
import { useServerAnswer } from '@/services/live/use-server-answer';
import { callServer } from '@/services/server';

import { WeeklyPreview } from './weekly-preview';
import { useClassWords } from '../../booking/use-class-words';

interface BookClassSheetProps {
  session: ClassSession;
  memberId: string;
  onBooked: () => void;
  onClose: () => void;
}

export function BookClassSheet({
  session,
  memberId,
  onBooked,
  onClose,
}: BookClassSheetProps): ReactElement {
  const { t } = useTranslation('schedule');
  const words = useClassWords();
  const id = useNewId();
  const [repeat, setRepeat] = useState<'once' | 'weekly'>('once');
  const weekly = repeat === 'weekly';
  const seat = { memberId, classId: session.id };
  const preview = useServerAnswer('previewWeeklyBooking', weekly ? seat : null);
  const count = preview.data?.filter(({ skipped }) => !skipped).length ?? 0;
  const { run, busy, error } = useAction(async () => {
    await (weekly
      ? callServer('bookWeekly', { ...seat, weeklyBookingId: id })
      : callServer('bookMember', { ...seat, bookingId: id }));
    showToast(t('member.booked'));
    onBooked();
  }, 'inPlace');

  return (
    <FormSheet
      title={words.title(session)}
      form={{ submit: run, busy, error, dirty: false }}
      button={
        weekly
          ? { label: t('member.bookWeeks', { count }), disabled: count === 0 }
          : { label: t('member.bookOnce') }
      }
      onClose={onClose}
    >
      <Text color="muted">
        {words.when(session.startsAt)} · {session.instructorName}
      </Text>
      {session.seriesId !== null && (
        <Segmented
          value={repeat}
          onChange={setRepeat}
          options={(['once', 'weekly'] as const).map((value) => ({
            value,
            label: t(`editor.${value}`),
          }))}
        />
      )}
      {weekly ? (
        <Loaded live={preview}>{(plan) => <WeeklyPreview plan={plan} />}</Loaded>
      ) : (
        <Notice message={t('roster.addMessage')} />
      )}
    </FormSheet>
  );
}
