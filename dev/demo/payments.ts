import type { Package } from '@/domain/booking/records';
import { monthsAfter, splitPrice } from '@/domain/studio/payment-plan';
import { withPayments } from '@/domain/studio/payments';
import { type Installment, type Payment, PAYMENT_METHODS } from '@/domain/studio/records';
import { addDays, type CalendarDate } from '@/domain/time/calendar-date';
import { studioDate, studioInstant } from '@/domain/time/studio-time';
import { findOrCreateAccount } from '@/functions/src/auth/accounts';
import { collection, readAll, writeAll } from '@/functions/src/core/store';

import { LOGINS } from '../logins';
import { MEMBERS } from './people';

/** What became of the second of three installments. Everyone else paid in full at the start. */
const SECOND_INSTALLMENT: Record<string, { dueIn: number; paidToday?: number }> = {
  [LOGINS.member.id]: { dueIn: -1 },
  mert: { dueIn: -9 },
  gizem: { dueIn: -4, paidToday: 250_000 },
  fatma: { dueIn: -2 },
  zeynep: { dueIn: 0, paidToday: 600_000 },
  ipek: { dueIn: -1, paidToday: 160_000 },
  ece: { dueIn: 3 },
  kerem: { dueIn: 5 },
};

function accountOf(
  sold: Package,
  rank: number,
  today: CalendarDate,
): { installments: Installment[]; payments: Payment[] } {
  const { id: packageId, memberId } = sold;
  const second = SECOND_INSTALLMENT[memberId];
  const payments: Payment[] = [];

  const parts = splitPrice(sold.price, second ? 3 : 1, sold.startDate);
  const installments = parts.map(({ amount, dueDate: planned }, index) => {
    const id = `${packageId}-${index + 1}`;
    const dueDate =
      second && index > 0 ? monthsAfter(addDays(today, second.dueIn), index - 1) : planned;
    const pay = (paid: number, date: CalendarDate, reversal: Payment['reversal'] = null): void => {
      payments.push({
        id: `${id}-payment-${payments.length}`,
        installmentId: id,
        packageId,
        memberId,
        payerName: MEMBERS.find((member) => member.id === memberId)?.name ?? '',
        packageName: sold.name,
        amount: paid,
        date,
        method: PAYMENT_METHODS[rank % PAYMENT_METHODS.length] ?? 'cash',
        recordedBy: LOGINS.admin.id,
        createdAt: studioInstant(date),
        reversal,
      });
    };

    if (index === 0) pay(amount, dueDate);
    if (index === 1 && second?.paidToday) pay(second.paidToday, today);
    if (index === 1 && memberId === 'mert') {
      const reason = 'Entered under the wrong member';
      pay(amount, today, { reason, by: LOGINS.admin.id, at: studioInstant(today) });
    }
    return withPayments({ id, packageId, memberId, amount, dueDate }, payments);
  });
  return { installments, payments };
}

export async function seedPayments(now: Date): Promise<void> {
  const packages = await readAll(collection('packages'));
  const accounts = packages.map((sold, rank) => accountOf(sold, rank, studioDate(now)));
  await Promise.all([
    writeAll(
      'installments',
      accounts.flatMap(({ installments }) => installments),
    ),
    writeAll(
      'payments',
      accounts.flatMap(({ payments }) => payments),
    ),
    // Added at the desk today: she has no package yet, and has never signed in.
    findOrCreateAccount({
      id: 'asli',
      name: 'Aslı Ergin',
      email: 'asli.ergin@denge.test',
      phone: '+905320000199',
      language: 'en',
      createdAt: now,
    }),
  ]);
}
