import { mdiAccountPlus, mdiCheckAll } from '@mdi/js';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Gone } from '@/components/patterns/empty-state';
import { Loaded } from '@/components/patterns/loaded';
import { Notice } from '@/components/patterns/notice';
import { Screen } from '@/components/patterns/screen';
import { Section } from '@/components/patterns/section';
import { Button } from '@/components/primitives/button';
import { useAction } from '@/components/use-action';
import type { AppointmentRequest, Booking, ClassSession } from '@/domain/booking/records';
import { attendanceIsOpen, holdsSeat, mayManage, seatsLeft } from '@/domain/booking/states';
import { foldText } from '@/domain/input/text';
import { useNow } from '@/services/clock';
import { combineLive } from '@/services/live/live';
import { useCollection, useRecord } from '@/services/live/use-live';
import { useParams } from '@/services/navigation';
import { callServer } from '@/services/server';
import { useProfile } from '@/services/session/profile';

import { AddMemberSheet } from './add-member-sheet';
import { ClassActions } from './class-actions';
import { SeatCard } from './seat-card';
import { ClassHero } from '../../booking/class-hero';
import { WaitingRequestCard } from '../requests/request-cards';
import { useOwnClassesOnly, useSessionsLeftOf } from '../requests/use-requests';

interface RosterProps {
  session: ClassSession;
  bookings: Booking[];
  requests: AppointmentRequest[];
}

function Roster({ session, bookings, requests }: RosterProps): ReactElement {
  const { t } = useTranslation('schedule', { keyPrefix: 'roster' });
  const now = useNow();
  const [adding, setAdding] = useState(false);
  const sessionsLeft = useSessionsLeftOf([...bookings, ...requests]);
  const [seated, cancelled] = partition(
    sortBy(bookings, ({ memberName }) => foldText(memberName)),
    holdsSeat,
  );
  const line = session.startsAt > now ? sortBy(requests, ({ id }) => session.line.indexOf(id)) : [];
  const onTheDay = attendanceIsOpen(session, now);
  const unmarked = seated.filter(({ status }) => status === 'booked').map(({ id }) => id);
  const markAll = useAction(() =>
    callServer('markAttendance', { bookingIds: unmarked, status: 'attended' }),
  );
  const addLabel = t(onTheDay ? 'addWalkIn' : 'addMember');
  const scheduled = session.status === 'scheduled';
  const seatCard = (booking: Booking): ReactElement => (
    <SeatCard key={booking.id} booking={booking} sessionsLeft={sessionsLeft[booking.memberId]} />
  );

  return (
    <>
      {scheduled && (
        <Section
          title={t('members')}
          trailing={
            onTheDay &&
            unmarked.length > 0 && (
              <Button
                compact
                variant="soft"
                icon={mdiCheckAll}
                label={t('allAttended')}
                busy={markAll.busy}
                onPress={markAll.run}
              />
            )
          }
        >
          {seated.length > 0 ? seated.map(seatCard) : <Notice message={t('nobody')} />}
          {seatsLeft(session) > 0 && (
            <Button
              variant="outline"
              icon={mdiAccountPlus}
              label={addLabel}
              onPress={() => setAdding(true)}
            />
          )}
        </Section>
      )}
      {line.length > 0 && (
        <Section title={t('line')}>
          {line.map((request) => (
            <WaitingRequestCard
              key={request.id}
              request={request}
              sessionsLeft={sessionsLeft[request.memberId]}
            />
          ))}
        </Section>
      )}
      {cancelled.length > 0 && (
        <Section title={t('cancellations')}>{cancelled.map(seatCard)}</Section>
      )}
      {scheduled && <ClassActions session={session} />}
      {adding && (
        <AddMemberSheet title={addLabel} classId={session.id} onClose={() => setAdding(false)} />
      )}
    </>
  );
}

export function RosterScreen(): ReactElement {
  const { t } = useTranslation('schedule', { keyPrefix: 'roster' });
  const { classId } = useParams<'Roster'>();
  const profile = useProfile();
  const own = useOwnClassesOnly();
  const live = combineLive({
    session: useRecord('classSessions', classId),
    bookings: useCollection('bookings', { where: [...own, ['classId', '==', classId]] }),
    requests: useCollection('appointmentRequests', {
      where: [...own, ['classId', '==', classId], ['status', '==', 'pending']],
    }),
  });
  return (
    <Screen title={t('title')}>
      <Loaded live={live} skeleton={[160, 120, 120]}>
        {({ session, ...people }) =>
          session ? (
            <>
              <ClassHero session={session} />
              {mayManage(profile, session) ? (
                <Roster session={session} {...people} />
              ) : (
                <Notice message={t('notYours')} />
              )}
            </>
          ) : (
            <Gone />
          )
        }
      </Loaded>
    </Screen>
  );
}
