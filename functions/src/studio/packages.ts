import omit from 'lodash/omit';

import { historyLine } from '@/domain/booking/history';
import type { Package } from '@/domain/booking/records';
import { Refusal } from '@/domain/refusal';
import { toKurus } from '@/domain/studio/money';
import { withTerms } from '@/domain/studio/packages';
import { splitPrice } from '@/domain/studio/payment-plan';
import { standingPayments, withPayments } from '@/domain/studio/payments';

import { ofPackage, requireSame } from './package-records';
import { db } from '../core/firebase';
import type { Handler } from '../core/handlers';
import { collection, read, readOrRefuse } from '../core/store';

export const sellPackage: Handler<'sellPackage'> = (sale, call) =>
  db.runTransaction(async (transaction) => {
    const { packageId, priceLira, installmentCount, firstDueDate, ...terms } = sale;
    const { memberId } = terms;
    const reference = collection('packages').doc(packageId);
    const sentBefore = await read(reference, transaction);
    if (sentBefore)
      return requireSame(sentBefore, { ...omit(terms, 'usedSessions'), price: toKurus(priceLira) });
    const buyer = await readOrRefuse(collection('users').doc(memberId), transaction);
    if (buyer.role !== 'member') throw new Refusal('notAMember');

    const usedSessions = terms.usedSessions ?? 0;
    const sold: Package = {
      ...terms,
      id: packageId,
      usedSessions,
      remainingSessions: terms.totalSessions - usedSessions,
      price: toKurus(priceLira),
      currency: 'TRY',
      createdAt: call.now,
    };
    transaction.create(reference, sold);

    splitPrice(sold.price, installmentCount, firstDueDate).forEach((part, index) => {
      const id = `${packageId}-${index + 1}`;
      const unpaid = withPayments({ ...part, id, packageId, memberId }, []);
      transaction.create(collection('installments').doc(id), unpaid);
    });
    if (usedSessions > 0) {
      const line = collection('sessionHistory').doc();
      const opening = { id: line.id, change: 'opening', delta: usedSessions } as const;
      transaction.create(line, historyLine(sold, opening, call));
    }
  });

export const updatePackage: Handler<'updatePackage'> = ({ packageId, ...terms }) =>
  db.runTransaction(async (transaction) => {
    const reference = collection('packages').doc(packageId);
    const sold = await readOrRefuse(reference, transaction);
    const bookings = await ofPackage('bookings', packageId, transaction);
    transaction.set(reference, withTerms(sold, terms, bookings));
  });

export const extendPackage: Handler<'extendPackage'> = ({ packageId, endDate, reason }, call) =>
  db.runTransaction(async (transaction) => {
    const reference = collection('packages').doc(packageId);
    const sold = await readOrRefuse(reference, transaction);
    if (endDate === sold.endDate) return;
    if (endDate < sold.endDate) throw new Refusal('extensionNotLater');

    const line = collection('sessionHistory').doc();
    const extension = { id: line.id, change: 'extended', delta: 0, reason } as const;
    transaction.create(line, historyLine(sold, extension, call));
    transaction.update(reference, { endDate });
  });

/** Reversed payments stay, as the record of what happened. */
export const deletePackage: Handler<'deletePackage'> = ({ packageId }) =>
  db.runTransaction(async (transaction) => {
    const reference = collection('packages').doc(packageId);
    if (!(await read(reference, transaction))) return;
    const [bookings, payments, installments, history] = await Promise.all([
      ofPackage('bookings', packageId, transaction),
      ofPackage('payments', packageId, transaction),
      ofPackage('installments', packageId, transaction),
      ofPackage('sessionHistory', packageId, transaction),
    ]);
    if (bookings.some(({ status, charged }) => charged || status !== 'cancelled'))
      throw new Refusal('packageHasBookings');
    if (standingPayments(payments).length > 0) throw new Refusal('packageHasPayments');

    for (const { id } of installments) transaction.delete(collection('installments').doc(id));
    for (const { id } of history) transaction.delete(collection('sessionHistory').doc(id));
    transaction.delete(reference);
  });
