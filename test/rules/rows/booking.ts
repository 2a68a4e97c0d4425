import { EVERY_USER, type Row } from '../row';

const seat = { memberId: 'owner', instructorId: 'instructor' };

const seatRows = (collection, status, forgedStatus): Row[] => [
  {
    collection,
    about: 'listed by member',
    record: { ...seat, status },
    listBy: ['memberId'],
    allow: { get: ['owner', 'instructor', 'admin'], list: ['owner', 'admin'] },
    forged: [{ status: forgedStatus }, { memberId: 'otherMember' }],
  },
  {
    collection,
    about: 'listed by instructor',
    record: { ...seat, status },
    listBy: ['instructorId'],
    allow: { get: ['owner', 'instructor', 'admin'], list: ['instructor', 'admin'] },
  },
  {
    collection,
    about: 'with another instructor',
    record: { ...seat, status, instructorId: 'someoneElse' },
    listBy: ['instructorId'],
    allow: { get: ['owner', 'admin'], list: ['admin'] },
  },
];

const ownedByMember = { listBy: ['memberId'], allow: { read: ['owner', 'admin'] } };

export default [
  {
    collection: 'instructors',
    id: 'instructor',
    record: { name: 'Selin' },
    allow: { read: EVERY_USER },
  },
  { collection: 'closures', record: { date: '2027-04-23' }, allow: { read: EVERY_USER } },
  {
    collection: 'classSessions',
    record: { instructorId: 'instructor', seatsTaken: 8 },
    allow: { read: EVERY_USER },
    forged: [{ seatsTaken: 0 }],
  },
  ...seatRows('bookings', 'booked', 'cancelled'),
  ...seatRows('appointmentRequests', 'pending', 'approved'),
  { collection: 'weeklyBookings', record: { memberId: 'owner' }, ...ownedByMember },
  {
    collection: 'packages',
    record: { memberId: 'owner', totalSessions: 10, usedSessions: 3 },
    ...ownedByMember,
    forged: [{ usedSessions: 0 }, { totalSessions: 100 }],
  },
  {
    collection: 'sessionHistory',
    record: { memberId: 'owner', delta: 1 },
    ...ownedByMember,
    forged: [{ delta: -1 }],
  },
] satisfies Row[];
