import differenceBy from 'lodash/differenceBy';
import sumBy from 'lodash/sumBy';

import { Refusal } from '@/domain/refusal';
import { amountOwed } from '@/domain/studio/installment-status';
import { toKurus } from '@/domain/studio/money';
import { withPayments } from '@/domain/studio/payments';
import { displayName } from '@/domain/studio/people';
import type { Payment } from '@/domain/studio/records';
import { studioDate } from '@/domain/time/studio-time';

import { ofPackage, requireSame } from './package-records';
import { db } from '../core/firebase';
import type { Handler } from '../core/handlers';
import { collection, read, readOrRefuse } from '../core/store';

export const recordPayment: Handler<'recordPayment'> = (input, { caller, now }) =>
  db.runTransaction(async (transaction) => {
    const { paymentId, installmentId, date, method } = input;
    if (date > studioDate(now)) throw new Refusal('paymentInFuture');

    const reference = collection('installments').doc(installmentId);
    const installment = await readOrRefuse(reference, transaction);
    const { packageId, memberId } = installment;
    const earlier = await ofPackage('payments', packageId, transaction);
    const amount = toKurus(input.amountLira);
    const sentBefore = earlier.find(({ id }) => id === paymentId);
    if (sentBefore) return requireSame(sentBefore, { amount, date, method });

    if (installment.paidAt) throw new Refusal('installmentAlreadyPaid');
    if (amount > amountOwed(installment)) throw new Refusal('paymentTooLarge');

    const sold = await readOrRefuse(collection('packages').doc(packageId), transaction);
    // A debt can still be paid after the account has been deleted.
    const payer = await read(collection('users').doc(memberId), transaction);
    const payment: Payment = {
      id: paymentId,
      installmentId,
      packageId,
      memberId,
      payerName: payer ? displayName(payer) : '',
      packageName: sold.name,
      amount,
      date,
      method,
      recordedBy: caller.id,
      createdAt: now,
      reversal: null,
    };
    transaction.create(collection('payments').doc(paymentId), payment);
    transaction.set(reference, withPayments(installment, [...earlier, payment]));
  });

export const reversePayment: Handler<'reversePayment'> = ({ paymentId, reason }, { caller, now }) =>
  db.runTransaction(async (transaction) => {
    const payment = await readOrRefuse(collection('payments').doc(paymentId), transaction);
    if (payment.reversal) return;

    const reference = collection('installments').doc(payment.installmentId);
    const installment = await readOrRefuse(reference, transaction);
    const payments = await ofPackage('payments', payment.packageId, transaction);
    const others = payments.filter(({ id }) => id !== paymentId);
    transaction.update(collection('payments').doc(paymentId), {
      reversal: { reason, by: caller.id, at: now },
    });
    transaction.set(reference, withPayments(installment, others));
  });

export const setPaymentPlan: Handler<'setPaymentPlan'> = ({ packageId, installments }) =>
  db.runTransaction(async (transaction) => {
    const reference = collection('packages').doc(packageId);
    const { memberId } = await readOrRefuse(reference, transaction);
    const before = await ofPackage('installments', packageId, transaction);
    const payments = await ofPackage('payments', packageId, transaction);

    const after = installments.map(({ installmentId: id, dueDate, amountLira }) =>
      withPayments({ id, packageId, memberId, dueDate, amount: toKurus(amountLira) }, payments),
    );
    const dropped = differenceBy(before, after, 'id');
    if (after.some((kept) => amountOwed(kept) < 0) || dropped.some((part) => part.paidAmount > 0))
      throw new Refusal('installmentBelowPaid');

    for (const { id } of dropped) transaction.delete(collection('installments').doc(id));
    for (const installment of after) {
      const document = collection('installments').doc(installment.id);
      // `create` fails rather than take over an installment of another package.
      if (before.some(({ id }) => id === installment.id)) transaction.set(document, installment);
      else transaction.create(document, installment);
    }
    transaction.update(reference, { price: sumBy(after, 'amount') });
  });
