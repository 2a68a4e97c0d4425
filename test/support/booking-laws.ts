import fc from 'fast-check';
import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';

import { overlaps } from '@/domain/booking/slots';
import { addDays } from '@/domain/time/calendar-date';
import { studioDate, studioInstant } from '@/domain/time/studio-time';

const overlapping = (records, person) =>
  Object.values(groupBy(records, person)).flatMap((own) =>
    own.filter((a) => own.some((b) => a !== b && overlaps(a, b))),
  );

/** What must hold after every action. `all(book)` lists a collection. Gives the laws that are broken. */
export function brokenLaws(all) {
  const live = all('bookings').filter(({ status }) => status !== 'cancelled');
  const pending = all('appointmentRequests').filter(({ status }) => status === 'pending');
  const linesOf = (field, id) => all('sessionHistory').filter((line) => line[field] === id);
  const inClass = (records, id) => records.filter(({ classId }) => classId === id);

  const offenders = {
    'the history adds up to usedSessions': all('packages').filter(
      ({ id, usedSessions }) => sumBy(linesOf('packageId', id), 'delta') !== usedSessions,
    ),
    '0 ≤ used ≤ total': all('packages').filter(
      ({ usedSessions, totalSessions }) => usedSessions < 0 || usedSessions > totalSessions,
    ),
    'a booking is charged exactly once': all('bookings').filter(
      ({ id }) => linesOf('bookingId', id).filter(({ delta }) => delta > 0).length !== 1,
    ),
    'seats taken equal the live bookings': all('classSessions').filter(
      ({ id, seatsTaken }) => inClass(live, id).length !== seatsTaken,
    ),
    'seats taken fit the capacity': all('classSessions').filter(
      ({ seatsTaken, capacity, status }) => seatsTaken > (status === 'cancelled' ? 0 : capacity),
    ),
    'the line is the pending requests': all('classSessions').filter(
      ({ id, line }) =>
        String([...line].sort()) !==
        String(
          inClass(pending, id)
            .map((request) => request.id)
            .sort(),
        ),
    ),
    'no member overlaps': overlapping(live, 'memberId'),
    'no instructor overlaps': overlapping(
      all('classSessions').filter(({ status }) => status === 'scheduled'),
      'instructorId',
    ),
  };
  return Object.keys(offenders).filter((law) => offenders[law].length > 0);
}

const TIMES = ['10:00', '10:30', '11:00', '12:00'];
const reason = 'Because';

/** Each move turns a few random numbers into a call on the studio as it stands: [caller, action, input]. */
const MOVES = {
  requestSeat: ({ id, member, session }) => [
    member,
    'requestAppointment',
    { requestId: id, target: { classId: session?.id }, note: '' },
  ],
  requestSlot: ({ id, member, instructor, date, time }) => [
    member,
    'requestAppointment',
    {
      requestId: id,
      target: { instructorId: instructor.id, startsAt: studioInstant(date, time) },
      note: '',
    },
  ],
  approve: ({ admin, request }) => [admin, 'approveRequest', { requestId: request?.id }],
  decline: ({ instructor, request }) => [
    instructor,
    'declineRequest',
    { requestId: request?.id, reason },
  ],
  withdraw: ({ ownerOf, request }) => [
    ownerOf(request),
    'withdrawRequest',
    { requestId: request?.id },
  ],
  cancel: ({ ownerOf, booking, pick }) => [
    ownerOf(booking),
    'cancelBooking',
    { bookingId: booking?.id, acceptCharge: pick([true, true, false]) },
  ],
  attend: ({ admin, booking, pick }) => [
    admin,
    'markAttendance',
    { bookingIds: [booking?.id], status: pick(['attended', 'absent', 'booked']) },
  ],
  book: ({ id, admin, member, session }) => [
    admin,
    'bookMember',
    { bookingId: id, memberId: member.id, classId: session?.id },
  ],
  bookWeekly: ({ id, admin, member, session }) => [
    admin,
    'bookWeekly',
    { weeklyBookingId: id, memberId: member.id, classId: session?.id },
  ],
  endWeekly: ({ admin, booking }) => [
    admin,
    'endWeeklyBooking',
    { weeklyBookingId: booking?.weeklyBookingId },
  ],
  remove: ({ admin, booking }) => [admin, 'removeBooking', { bookingId: booking?.id, reason }],
  waive: ({ admin, booking }) => [admin, 'waiveCharge', { bookingId: booking?.id, reason }],
  correct: ({ id, admin, sold, pick }) => [
    admin,
    'correctSessions',
    { correctionId: id, packageId: sold.id, delta: pick([-2, -1, 1, 2]), reason },
  ],
  cancelClass: ({ admin, session, scope }) => [
    admin,
    'cancelClass',
    { classId: session?.id, scope, reason },
  ],
  createClass: ({ id, admin, details, pick }) => [
    admin,
    'createClass',
    { ...details, classId: id, weeks: pick([1, 3]) },
  ],
  moveClass: ({ admin, session, details, scope }) => [
    admin,
    'updateClass',
    { ...details, classId: session?.id, scope },
  ],
  closeDay: ({ admin, date }) => [admin, 'closeStudio', { date: addDays(date, 7), reason }],
};

const OFTEN = [
  'requestSeat',
  'requestSeat',
  'requestSlot',
  'approve',
  'approve',
  'approve',
  'cancel',
  'book',
  'createClass',
];

export const moveArbitrary = fc.record({
  name: fc.constantFrom(...OFTEN, ...Object.keys(MOVES)),
  dice: fc.array(fc.noBias(fc.nat(999)), { minLength: 12, maxLength: 12 }),
  twice: fc.boolean(),
});

export function callFor({ name, dice }, { id, now, all, admin, members, instructors }) {
  const rolls = [...dice];
  const pick = (choices) => choices[rolls.pop() % choices.length];
  const [instructor, date, time] = [
    pick(instructors),
    addDays(studioDate(now), pick([0, 1, 1, 2])),
    pick(TIMES),
  ];
  return MOVES[name]({
    ...{ id, admin, instructor, date, time, pick },
    member: pick(members),
    sold: pick(all('packages')),
    session: pick(all('classSessions').slice(-6)),
    request: pick(all('appointmentRequests').slice(-3)),
    booking: pick(all('bookings').slice(-5)),
    scope: pick(['one', 'following']),
    details: {
      title: 'Mat',
      type: 'pilates',
      instructorId: instructor.id,
      date,
      time,
      durationMin: 50,
      capacity: pick([1, 2]),
    },
    ownerOf: (record) => members.find((member) => member.id === record?.memberId) ?? members[0],
  });
}
