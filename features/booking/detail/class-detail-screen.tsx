import { mdiCalendarPlus, mdiCalendarRefresh, mdiTicketConfirmation } from '@mdi/js';
import maxBy from 'lodash/maxBy';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Gone } from '@/components/patterns/empty-state';
import { Loaded } from '@/components/patterns/loaded';
import { Notice } from '@/components/patterns/notice';
import { Row, RowGroup } from '@/components/patterns/rows';
import { Screen } from '@/components/patterns/screen';
import { Button } from '@/components/primitives/button';
import { useAction } from '@/components/use-action';
import type { AppointmentRequest, Booking, ClassSession } from '@/domain/booking/records';
import { endOf } from '@/domain/booking/slots';
import { holdsSeat, seatsLeft } from '@/domain/booking/states';
import { STUDIO_INFO_ID } from '@/domain/studio/records';
import { addDays, daysBetween } from '@/domain/time/calendar-date';
import { studioDate, studioTime } from '@/domain/time/studio-time';
import { useNow } from '@/services/clock';
import { combineLive, type Live, mapLive } from '@/services/live/live';
import { useCollection, useRecord } from '@/services/live/use-live';
import { useParams } from '@/services/navigation';
import { useProfile } from '@/services/session/profile';

import { ClassHero } from '../class-hero';
import { RequestSheet } from '../request/request-sheet';
import type { RequestSelection } from '../request/use-request-draft';
import { StudioContact } from '../studio-contact';
import { usePendingRequests } from '../use-bookings';
import { useClassWords } from '../use-class-words';
import { WithdrawButton } from '../withdraw-button';
import { addToCalendar } from './add-to-calendar';
import { BookingNotice } from './booking-notice';
import { CancelBookingButton } from './cancel-booking-button';

/** A class, and where the member stands in it. */
interface Standing {
  session: ClassSession;
  booking: Booking | undefined;
  request: AppointmentRequest | undefined;
}

function useStanding(classId: string): Live<Standing | null> {
  const parts = combineLive({
    session: useRecord('classSessions', classId),
    bookings: useCollection('bookings', {
      where: [
        ['memberId', '==', useProfile().id],
        ['classId', '==', classId],
      ],
    }),
    requests: usePendingRequests(),
  });
  return mapLive(parts, ({ session, bookings, requests }) => {
    const request = requests.find((pending) => pending.classId === classId);
    // After cancelling a member may ask again, and then the old booking no longer speaks for them.
    return (
      session && { session, request, booking: request ? undefined : maxBy(bookings, 'createdAt') }
    );
  });
}

function isOpen({ startsAt, status }: ClassSession, now: Date): boolean {
  return status === 'scheduled' && startsAt > now;
}

function getRequestSelection(
  { instructorId, startsAt }: ClassSession,
  weeksLater: number,
): RequestSelection {
  return {
    instructorId,
    date: addDays(studioDate(startsAt), 7 * weeksLater),
    time: studioTime(startsAt),
  };
}

function Details({
  standing: { session, booking, request },
  onRequest,
}: {
  standing: Standing;
  onRequest: (selection: RequestSelection) => void;
}): ReactElement {
  const { t } = useTranslation('booking', { keyPrefix: 'detail' });
  const words = useClassWords();
  const now = useNow();
  const studio = useRecord('studioInfo', STUDIO_INFO_ID).data;
  const badge = request
    ? words.requestBadge(request, session)
    : booking && words.bookingBadge(booking);
  const weeksSince = Math.ceil(daysBetween(studioDate(session.startsAt), studioDate(now)) / 7);
  const addEvent = useAction(() =>
    addToCalendar({
      id: session.id,
      title: words.title(session),
      location: studio?.name ?? '',
      notes: session.instructorName,
      startDate: session.startsAt,
      endDate: endOf(session),
    }),
  );

  return (
    <>
      <ClassHero session={session} />
      {booking && <BookingNotice booking={booking} />}
      {!booking && isOpen(session, now) && (
        <Notice message={t(seatsLeft(session) > 0 ? 'howToAsk' : 'howTheLineWorks')} />
      )}
      <RowGroup>
        {badge && <Row icon={mdiTicketConfirmation} title={t('yourPlace')} badge={badge} />}
        {booking?.status === 'booked' && session.startsAt > now && (
          <Row
            icon={mdiCalendarPlus}
            tone="water"
            title={t('addToCalendar')}
            onPress={addEvent.run}
          />
        )}
        <Row
          icon={mdiCalendarRefresh}
          tone="clay"
          title={t('nextWeek')}
          onPress={() => onRequest(getRequestSelection(session, Math.max(1, weeksSince)))}
        />
      </RowGroup>
      <StudioContact />
    </>
  );
}

export function ClassDetailScreen(): ReactElement {
  const { t } = useTranslation('booking', { keyPrefix: 'detail' });
  const live = useStanding(useParams<'ClassDetail'>().classId);
  const now = useNow();
  const [requestSelection, setRequestSelection] = useState<RequestSelection>();

  const mainAction = ({ session, booking, request }: Standing): ReactNode => {
    if (!isOpen(session, now)) return null;
    if (request) return <WithdrawButton request={request} />;
    if (booking && holdsSeat(booking))
      return booking.status === 'booked' && <CancelBookingButton booking={booking} />;
    if (session.isPrivate) return null;
    return (
      <Button
        label={t(seatsLeft(session) > 0 ? 'askForSeat' : 'waitInLine')}
        onPress={() => setRequestSelection(getRequestSelection(session, 0))}
      />
    );
  };

  return (
    <Screen title={t('title')} footer={live.data && mainAction(live.data)}>
      <Loaded live={live} skeleton={[160, 180]}>
        {(standing) =>
          standing ? <Details standing={standing} onRequest={setRequestSelection} /> : <Gone />
        }
      </Loaded>
      {requestSelection && (
        <RequestSheet
          initialSelection={requestSelection}
          onClose={() => setRequestSelection(undefined)}
        />
      )}
    </Screen>
  );
}
