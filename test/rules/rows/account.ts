import { EVERY_USER, type Row } from '../row';

export default [
  { collection: 'formTemplates', record: { version: 1 }, allow: { read: EVERY_USER } },
  {
    collection: 'formSubmissions',
    record: { userId: 'owner', answers: { heart: { yes: true, note: 'Arrhythmia' } } },
    listBy: ['userId'],
    allow: { read: ['owner', 'admin'] },
  },
  {
    collection: 'documents',
    record: { memberId: 'owner', kind: 'form' },
    listBy: ['memberId'],
    allow: { read: ['owner', 'admin'] },
  },
] satisfies Row[];
