import max from 'lodash/max';
import sumBy from 'lodash/sumBy';
import { z } from 'zod';

import { liraSchema } from './money';
import { type Installment, type Payment, PAYMENT_METHODS } from './records';
import { calendarDateSchema } from '../input/schemas';
import { studioInstant } from '../time/studio-time';

export const paymentSchema = z.object({
  amountLira: liraSchema.positive(),
  date: calendarDateSchema,
  method: z.enum(PAYMENT_METHODS),
});

export function standingPayments(payments: readonly Payment[]): Payment[] {
  return payments.filter(({ reversal }) => reversal === null);
}

export function amountTaken(payments: readonly Payment[]): number {
  return sumBy(standingPayments(payments), 'amount');
}

/** The installment as its own payments among these leave it. */
export function withPayments(
  installment: Omit<Installment, 'paidAmount' | 'paidAt'>,
  payments: readonly Payment[],
): Installment {
  const own = standingPayments(payments).filter((paid) => paid.installmentId === installment.id);
  const paidAmount = amountTaken(own);
  const lastDate = max(own.map(({ date }) => date));
  const paidAt = lastDate && paidAmount >= installment.amount ? studioInstant(lastDate) : null;
  return { ...installment, paidAmount, paidAt };
}
