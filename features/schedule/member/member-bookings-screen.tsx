import { mdiCalendarBlankOutline, mdiPlus } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/patterns/empty-state';
import { Loaded } from '@/components/patterns/loaded';
import { Row, RowGroup } from '@/components/patterns/rows';
import { Screen } from '@/components/patterns/screen';
import { Section } from '@/components/patterns/section';
import { ShowMore } from '@/components/patterns/show-more';
import { Button } from '@/components/primitives/button';
import type { Booking } from '@/domain/booking/records';
import type { Filter } from '@/domain/filters';
import { studioInstant } from '@/domain/time/studio-time';
import { useStudioToday } from '@/services/clock';
import { combineLive } from '@/services/live/live';
import { useCollection, useRecord } from '@/services/live/use-live';
import { type Pages, usePages } from '@/services/live/use-pages';
import { useParams } from '@/services/navigation';

import { WeeklyBookingRow } from './weekly-booking-row';
import { useClassWords } from '../../booking/use-class-words';

const PAGE_SIZE = 8;

function BookingList({
  title,
  pages,
}: {
  title: string;
  pages: Pages<Booking>;
}): ReactElement | null {
  const { navigate } = useNavigation();
  const words = useClassWords();
  if (!pages.data?.length) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {pages.data.map((booking) => (
          <Row
            key={booking.id}
            title={words.title(booking)}
            subtitle={`${words.when(booking.startsAt)} · ${booking.instructorName}`}
            badge={words.bookingBadge(booking)}
            onPress={() => navigate('Roster', { classId: booking.classId })}
          />
        ))}
      </RowGroup>
      <ShowMore pages={pages} />
    </Section>
  );
}

export function MemberBookingsScreen(): ReactElement {
  const { t } = useTranslation('schedule', { keyPrefix: 'member' });
  const { navigate } = useNavigation();
  const { memberId } = useParams<'MemberBookings'>();
  const today = useStudioToday();
  const theirs: Filter<'memberId'> = ['memberId', '==', memberId];
  const midnight = studioInstant(today);
  const coming = usePages('bookings', {
    where: [theirs, ['startsAt', '>=', midnight]],
    orderBy: ['startsAt', 'asc'],
    limit: PAGE_SIZE,
  });
  const past = usePages('bookings', {
    where: [theirs, ['startsAt', '<', midnight]],
    orderBy: ['startsAt', 'desc'],
    limit: PAGE_SIZE,
  });
  const weekly = useCollection('weeklyBookings', {
    where: [theirs, ['active', '==', true], ['lastDate', '>=', today]],
  });

  return (
    <Screen
      title={t('bookings')}
      subtitle={useRecord('users', memberId).data?.name}
      footer={
        <Button
          icon={mdiPlus}
          label={t('book')}
          onPress={() => navigate('BookClass', { memberId })}
        />
      }
    >
      <Loaded live={combineLive({ coming, past, weekly })}>
        {(found) => (
          <>
            {found.weekly.length > 0 && (
              <Section title={t('weekly')}>
                <RowGroup>
                  {found.weekly.map((standing) => (
                    <WeeklyBookingRow key={standing.id} weekly={standing} />
                  ))}
                </RowGroup>
              </Section>
            )}
            <BookingList title={t('coming')} pages={coming} />
            <BookingList title={t('past')} pages={past} />
            {found.coming.length + found.past.length === 0 && (
              <EmptyState icon={mdiCalendarBlankOutline} title={t('empty')} hint={t('emptyHint')} />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
