import { EVERY_USER, type Row } from '../row';

const ownedByMember = { listBy: ['memberId'], allow: { read: ['owner', 'admin'] } };

export default [
  { collection: 'studioInfo', id: 'main', record: { name: 'Denge' }, allow: { read: EVERY_USER } },
  {
    collection: 'installments',
    record: { memberId: 'owner', amount: 300_000, paidAmount: 0, paidAt: null },
    ...ownedByMember,
    forged: [{ paidAt: new Date(0) }, { paidAmount: 300_000 }, { amount: 1 }],
  },
  {
    collection: 'payments',
    record: { memberId: 'owner', amount: 100_000, reversal: { reason: 'Wrong member' } },
    ...ownedByMember,
    forged: [{ amount: 300_000 }, { reversal: null }],
  },
] satisfies Row[];
