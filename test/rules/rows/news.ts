import { EVERY_USER, type Row } from '../row';

export default [
  { collection: 'announcements', record: { notified: true }, allow: { read: EVERY_USER } },
  {
    collection: 'newsReads',
    id: 'spring_owner',
    record: { userId: 'owner', announcementId: 'spring', publishedAt: new Date('2027-03-01') },
    listBy: ['userId'],
    allow: { read: ['owner'], create: ['owner'], update: ['owner'] },
    forged: [
      { userId: 'otherMember' },
      { announcementId: 'another' },
      { publishedAt: 'yesterday' },
      { role: 'admin' },
    ],
  },
  { collection: 'surveys', record: { locked: false }, allow: { read: EVERY_USER } },
  {
    collection: 'surveyResponses',
    record: { memberId: 'owner', surveyId: 'spring', answers: { q1: [0] } },
    listBy: ['memberId'],
    allow: { read: ['owner', 'admin'] },
  },
] satisfies Row[];
