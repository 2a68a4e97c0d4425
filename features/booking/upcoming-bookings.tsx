import { mdiCalendarCheck } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '@/components/patterns/rows';
import { Section } from '@/components/patterns/section';
import { ShowMore } from '@/components/patterns/show-more';
import { useNow } from '@/services/clock';

import { useUpcomingBookings } from './use-bookings';
import { useClassWords } from './use-class-words';

/** A section of the member's coming classes; nothing if there are none. */
export function UpcomingBookings(): ReactElement | null {
  const { t } = useTranslation('schedule');
  const { navigate } = useNavigation();
  const words = useClassWords();
  const now = useNow();
  const upcoming = useUpcomingBookings();
  const coming = upcoming.data?.filter(({ startsAt }) => startsAt > now) ?? [];
  if (coming.length === 0) return null;

  return (
    <Section title={t('member.coming')}>
      <RowGroup>
        {coming.map((booking) => (
          <Row
            key={booking.id}
            icon={mdiCalendarCheck}
            title={words.title(booking)}
            subtitle={`${words.when(booking.startsAt)} · ${booking.instructorName}`}
            onPress={() => navigate('ClassDetail', { classId: booking.classId })}
          />
        ))}
      </RowGroup>
      <ShowMore pages={upcoming} />
    </Section>
  );
}
