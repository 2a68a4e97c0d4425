import type { Installment } from '@/domain/studio/records';
import { useStudioToday } from '@/services/clock';
import { type Pages, usePages } from '@/services/live/use-pages';

/** The whole studio's overdue installments, oldest first. */
export function useOverdue(): Pages<Installment> {
  return usePages('installments', {
    where: [
      ['paidAt', '==', null],
      ['dueDate', '<', useStudioToday()],
    ],
    orderBy: ['dueDate', 'asc'],
    limit: 40,
  });
}
