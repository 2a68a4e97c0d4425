import type { Row } from '../row';

export default [
  {
    collection: 'users',
    id: 'owner',
    record: {
      role: 'member',
      name: 'Elif',
      email: 'elif@example.com',
      phone: '',
      language: 'tr',
      pushOptIn: true,
      newsOptIn: true,
      registrationComplete: false,
    },
    change: { name: 'Elif Yılmaz', phone: '+905320000000', language: 'en', pushOptIn: false },
    allow: { get: ['owner', 'admin'], list: ['admin'], update: ['owner'] },
    forged: [
      { role: 'admin' },
      { registrationComplete: true },
      { signedForms: { health: 9, agreement: 9 } },
      { email: 'other@example.com' },
      { name: ' ' },
      { name: 'x'.repeat(81) },
      { phone: 'call me' },
      { language: 'de' },
      { pushOptIn: 'yes' },
    ],
  },
  {
    collection: 'notifications',
    record: { userId: 'owner', title: 'Booked', read: false },
    listBy: ['userId'],
    change: { read: true },
    allow: { read: ['owner'], update: ['owner'] },
    forged: [{ userId: 'otherMember' }, { title: 'Changed' }, { read: 'yes' }],
  },
  { collection: 'mailQueue', record: { userId: 'owner' }, listBy: ['userId'], allow: {} },
  { collection: 'signInCodes', record: { wrongTries: 0 }, allow: {} },
  { collection: 'signInQuotas', record: { sent: 1 }, allow: {} },
  {
    collection: 'unknownToTheRules',
    record: { memberId: 'owner' },
    listBy: ['memberId'],
    allow: {},
  },
] satisfies Row[];
