import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';

import type { Installment } from './records';
import type { CalendarDate } from '../time/calendar-date';

export type InstallmentStatus = 'due' | 'paid' | 'overdue';

/** Worked out on every read: a stored status would be wrong from midnight on. */
export function installmentStatus(
  installment: Pick<Installment, 'paidAt' | 'dueDate'>,
  today: CalendarDate,
): InstallmentStatus {
  if (installment.paidAt) return 'paid';
  return today > installment.dueDate ? 'overdue' : 'due';
}

export function amountOwed(installment: Pick<Installment, 'amount' | 'paidAmount'>): number {
  return installment.amount - installment.paidAmount;
}

/** What is still to pay, oldest first; then what is paid, newest first. */
export function byUrgency(installments: readonly Installment[]): Installment[] {
  const [paid, open] = partition(installments, ({ paidAt }) => paidAt !== null);
  return [...orderBy(open, 'dueDate'), ...orderBy(paid, 'dueDate', 'desc')];
}
