import { EVERY_USER, type Row } from '../row';

const item = { movementId: 'cat-cow', sets: 3, reps: 12 };
const days = (count, movements) =>
  Array.from({ length: count }, (_, dayIndex) => ({
    dayIndex,
    items: Array(movements).fill(item),
  }));

const program = {
  name: { tr: '', en: 'Morning flow' },
  description: { tr: '', en: '' },
  discipline: 'yoga',
  level: null,
  days: days(7, 20),
  coverMovementId: 'cat-cow',
  archived: false,
  updatedAt: new Date(),
};

export default [
  { collection: 'movements', record: { archived: false }, allow: { read: EVERY_USER } },
  {
    collection: 'programs',
    about: 'of the studio',
    record: { ...program, ownerId: null },
    listBy: ['ownerId'],
    change: { ownerId: 'owner' },
    allow: { read: EVERY_USER },
  },
  {
    collection: 'programs',
    about: 'of a member, with 7 days of 20 movements',
    record: { ...program, ownerId: 'owner' },
    listBy: ['ownerId'],
    allow: { read: ['owner'], write: ['owner'] },
    forged: [
      { ownerId: null },
      { ownerId: 'otherMember' },
      { name: { tr: ' ', en: '' } },
      { name: { tr: '', en: 'x'.repeat(61) } },
      { level: 'expert' },
      { days: [] },
      { days: days(8, 1) },
      { days: days(1, 0) },
      { days: [...days(6, 1), { dayIndex: 6, items: Array(21).fill(item) }] },
      { featured: true },
    ],
  },
  {
    collection: 'workoutLogs',
    record: {
      memberId: 'owner',
      programId: 'morning-flow',
      programName: program.name,
      dayIndex: 0,
      date: '2027-01-04',
      startedAt: new Date('2027-01-04T06:00:00Z'),
      finishedAt: new Date('2027-01-04T06:20:00Z'),
      activeSeconds: 1100,
      completedSets: 2,
      totalSets: 9,
    },
    listBy: ['memberId'],
    allow: { read: ['owner'], write: ['owner'] },
    forged: [
      { memberId: 'otherMember' },
      { completedSets: 0 },
      { completedSets: 10 },
      { activeSeconds: -1 },
      { dayIndex: 7 },
      { date: 'today' },
      { finishedAt: new Date('2027-01-04T05:00:00Z') },
    ],
  },
] satisfies Row[];
