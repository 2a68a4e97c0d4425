import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field } from '@/components/forms/field';
import { Loaded } from '@/components/patterns/loaded';
import { Notice } from '@/components/patterns/notice';
import { WeekPager } from '@/components/patterns/week-pager';
import { WeekStrip } from '@/components/patterns/week-strip';
import { Chip } from '@/components/primitives/chip';
import { lastRequestableDate, type Opening } from '@/domain/booking/openings';
import { seatsLeft } from '@/domain/booking/states';
import { mondayOf } from '@/domain/time/calendar-date';
import { studioTime } from '@/domain/time/studio-time';
import { useNow, useStudioToday } from '@/services/clock';

import { InstructorPicker } from '../instructor-picker';
import { StudioTimeNote } from '../studio-time-note';
import type { RequestDraft } from './use-request-draft';

function Openings({ openings, draft }: { openings: Opening[]; draft: RequestDraft }): ReactElement {
  const { t } = useTranslation('booking');
  if (openings.length === 0) return <Notice message={t('request.noTimes')} />;
  return (
    <View role="radiogroup" aria-label={t('request.freeTimes')} className="-m-1 flex-row flex-wrap">
      {openings.map(({ startsAt, session }) => {
        const time = studioTime(startsAt);
        const seats =
          session &&
          (seatsLeft(session) > 0
            ? t('seatsLeft', { count: seatsLeft(session) })
            : t('request.waitInLine'));
        return (
          <View key={time} className="min-w-[25%] max-w-full p-1">
            <Chip
              label={session ? `${time} · ${session.title}, ${seats}` : time}
              selected={time === draft.time}
              onPress={() => draft.change({ date: draft.date, time })}
            />
          </View>
        );
      })}
    </View>
  );
}

/** Instructor, day and time, offering only what is really free. */
export function TimePicker({ draft }: { draft: RequestDraft }): ReactElement {
  const { t } = useTranslation('booking');
  const today = useStudioToday();
  const last = lastRequestableDate(useNow());
  const monday = mondayOf(draft.date);
  return (
    <>
      <Field label={t('request.instructor')}>
        <InstructorPicker
          instructors={draft.instructors.data ?? []}
          selectedId={draft.instructor?.id}
          onSelect={(instructorId) =>
            draft.change({ instructorId, from: monday > today ? monday : undefined })
          }
        />
      </Field>
      <WeekPager
        week={draft.date}
        today={today}
        first={today}
        last={last}
        onChange={(from) => draft.change({ from: from > today ? from : today })}
      >
        <WeekStrip
          week={draft.date}
          selected={draft.date}
          today={today}
          busyDates={draft.openDates}
          isDisabled={(date) => date < today || date > last}
          onSelect={(date) => draft.change({ date })}
        />
      </WeekPager>
      <Field label={t('request.freeTimes')} className="min-h-[120px]">
        <Loaded live={draft.openings} skeleton={[96]}>
          {(openings) => <Openings openings={openings} draft={draft} />}
        </Loaded>
      </Field>
      <StudioTimeNote />
    </>
  );
}
