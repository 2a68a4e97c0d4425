import unionBy from 'lodash/unionBy';

import { type MemberDocument, UPLOADED_KINDS } from '@/domain/account/records';
import type { Package } from '@/domain/booking/records';
import { byUrgency } from '@/domain/studio/installment-status';
import type { Installment } from '@/domain/studio/records';
import { combineLive, mapLive } from '@/services/live/live';
import { useCollection } from '@/services/live/use-live';
import { type Pages, usePages } from '@/services/live/use-pages';

import { useDocuments } from '../documents/use-documents';

/** The latest ones, and every one that is unpaid, however old. */
function useInstallments(memberId: string): Pages<Installment> {
  const latest = usePages('installments', {
    where: [['memberId', '==', memberId]],
    orderBy: ['dueDate', 'desc'],
    limit: 7,
  });
  const unpaid = useCollection('installments', {
    where: [
      ['memberId', '==', memberId],
      ['paidAt', '==', null],
    ],
  });
  const both = mapLive(combineLive({ latest, unpaid }), (found) =>
    byUrgency(unionBy(found.latest, found.unpaid, 'id')),
  );
  return { ...latest, ...both };
}

export type Membership = {
  packages: Pages<Package>;
  installments: Pages<Installment>;
  documents: Pages<MemberDocument>;
};

export function useMembership(memberId: string): Membership {
  return {
    packages: usePages('packages', {
      where: [['memberId', '==', memberId]],
      orderBy: ['endDate', 'desc'],
      limit: 7,
    }),
    installments: useInstallments(memberId),
    documents: useDocuments(memberId, ['form', ...UPLOADED_KINDS]),
  };
}
