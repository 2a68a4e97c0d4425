import times from 'lodash/times';

import { collection, read, readAll } from '@/functions/src/core/store';

import { callAs } from '../support/emulators';
import { addUser, day, uniqueId } from '../support/people';
import { addBooking, addClass, addInstructor } from '../support/schedule';

let admin;
beforeAll(async () => {
  admin = await addUser('admin');
});

/** Sells ₺10,000 in three installments. */
async function sale(details = {}) {
  const member = await addUser();
  const packageId = uniqueId('package');
  const terms = { name: 'Mat 10', totalSessions: 10, startDate: day(-5), endDate: day(60) };
  const pricing = { priceLira: 10_000, installmentCount: 3, firstDueDate: day(0) };
  const call = (action, input = {}) => callAs(admin, action, { packageId, ...input });
  const sell = () =>
    call('sellPackage', { ...terms, ...pricing, usedSessions: 0, memberId: member.id, ...details });
  await sell();
  const installmentId = `${packageId}-1`;
  return {
    ...{ member, terms, call, sell, installmentId },
    sold: () => read(collection('packages').doc(packageId)),
    all: (name) => readAll(collection(name).where('packageId', '==', packageId)),
    pay: (amountLira, paymentId = uniqueId(), date = day(0)) =>
      call('recordPayment', { paymentId, installmentId, amountLira, date, method: 'cash' }),
  };
}

test('a sale sent twice makes one package, split to the kuruş, with its used sessions on record', async () => {
  const { sell, sold, all } = await sale({ usedSessions: 3 });
  await sell();
  expect(await sold()).toMatchObject({ price: 1_000_000, usedSessions: 3 });
  expect((await all('installments')).map(({ amount }) => amount)).toEqual([333334, 333333, 333333]);
  expect(await all('sessionHistory')).toMatchObject([{ change: 'opening', delta: 3 }]);
});

test('a double tap records one payment, the rest settles it, and a reversal opens it again', async () => {
  const { pay, all, call } = await sale();
  const first = async () => (await all('installments'))[0];
  const paymentId = uniqueId();
  await Promise.all(times(2, () => pay(1000.5, paymentId)));
  expect(await first()).toMatchObject({ paidAmount: 100_050, paidAt: null });

  await expect(pay(1200, paymentId)).rejects.toThrow('alreadySaved');
  await expect(pay(2332.85)).rejects.toThrow('paymentTooLarge');
  await expect(pay(1, uniqueId(), day(1))).rejects.toThrow('paymentInFuture');
  await pay(2332.84);
  expect(await first()).toMatchObject({ paidAmount: 333_334, paidAt: expect.any(Date) });

  for (const reason of ['Wrong member', 'Again'])
    await call('reversePayment', { paymentId, reason });
  expect(await first()).toMatchObject({ paidAmount: 233_284, paidAt: null });
  expect((await read(collection('payments').doc(paymentId))).reversal.reason).toBe('Wrong member');
});

test('a new plan sets the price, and cannot undercut what was paid', async () => {
  const { pay, call, sold, all, installmentId } = await sale();
  await pay(2000);
  const plan = (amountLira) =>
    call('setPaymentPlan', { installments: [{ installmentId, amountLira, dueDate: day(0) }] });
  await expect(plan(1999)).rejects.toThrow('installmentBelowPaid');
  await expect(call('setPaymentPlan', { installments: [] })).rejects.toThrow(
    'installmentBelowPaid',
  );
  await plan(2000);
  expect(await all('installments')).toMatchObject([{ paidAt: expect.any(Date) }]);
  expect((await sold()).price).toBe(200_000);
});

test('a later end needs a reason, which the history keeps once', async () => {
  const { call, terms, sold, all } = await sale();
  const endDate = day(90);
  await expect(call('updatePackage', { ...terms, endDate })).rejects.toThrow('extendInstead');
  await expect(call('extendPackage', { endDate, reason: ' ' })).rejects.toThrow('invalidInput');
  for (const reason of ['Injury', 'Injury']) await call('extendPackage', { endDate, reason });
  expect((await sold()).endDate).toBe(endDate);
  expect(await all('sessionHistory')).toMatchObject([{ delta: 0, reason: 'Injury' }]);
});

test('only a package with no payment and no booking can be deleted', async () => {
  const [paid, booked, mistaken] = [await sale(), await sale(), await sale()];
  await paid.pay(10);
  await expect(paid.call('deletePackage')).rejects.toThrow('packageHasPayments');

  await addBooking(booked.member, await addClass(await addInstructor()));
  await expect(booked.call('deletePackage')).rejects.toThrow('packageHasBookings');
  await expect(booked.call('updatePackage', { ...booked.terms, endDate: day(1) })).rejects.toThrow(
    'bookedOutsidePackage',
  );

  await mistaken.call('deletePackage');
  expect([await mistaken.sold(), await mistaken.all('installments')]).toEqual([undefined, []]);
});
