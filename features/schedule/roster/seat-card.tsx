import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/primitives/card';
import { Chip } from '@/components/primitives/chip';
import { useAction } from '@/components/use-action';
import type { Booking } from '@/domain/booking/records';
import { attendanceIsOpen, holdsSeat } from '@/domain/booking/states';
import { useNow } from '@/services/clock';
import { callServer } from '@/services/server';
import { useProfile } from '@/services/session/profile';

import { useClassWords } from '../../booking/use-class-words';
import { MemberLine, SessionsLeftBadge } from '../member-line';
import { BookingOptions } from './booking-options';

type Mark = 'attended' | 'absent' | 'booked';

/** A tap shows at once. Tapping the chosen mark again takes it back. */
function AttendanceMarks({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation('booking');
  const [tapped, setTapped] = useState<Mark>();
  const mark = useAction(async (status: Mark) => {
    setTapped(status);
    await callServer('markAttendance', { bookingIds: [booking.id], status });
  });
  const shown = mark.busy ? tapped : booking.status;
  return (
    <View className="flex-row gap-2.5">
      {(['absent', 'attended'] as const).map((status) => (
        <Chip
          key={status}
          role="checkbox"
          className="flex-1"
          tone={status === 'absent' ? 'danger' : 'brand'}
          label={t(`status.${status}`)}
          selected={shown === status}
          onPress={() => mark.run(shown === status ? 'booked' : status)}
        />
      ))}
    </View>
  );
}

export function SeatCard({
  booking,
  sessionsLeft,
}: {
  booking: Booking;
  sessionsLeft: number | undefined;
}): ReactElement {
  const { role } = useProfile();
  const words = useClassWords();
  const markable = attendanceIsOpen(booking, useNow()) && holdsSeat(booking);
  return (
    <Card flush role="group" aria-label={booking.memberName} className="gap-2.5 px-4 py-3">
      <MemberLine name={booking.memberName} about={words.bookingBadge(booking).label}>
        <SessionsLeftBadge count={sessionsLeft} />
        {role === 'admin' && <BookingOptions booking={booking} />}
      </MemberLine>
      {markable && <AttendanceMarks booking={booking} />}
    </Card>
  );
}
