import fc from 'fast-check';
import sumBy from 'lodash/sumBy';

import { studioInfoSchema } from './contact-details';
import { installmentStatus } from './installment-status';
import { liraSchema, toKurus } from './money';
import { splitPrice } from './payment-plan';
import { renewalsDue } from './renewals';

test('installments add up to the price, and differ by one kuruş at most', () => {
  fc.assert(
    fc.property(fc.integer({ min: 24, max: 1e8 }), fc.integer({ min: 1, max: 24 }), (price, n) => {
      const parts = splitPrice(price, n, '2027-01-15');
      expect(parts).toHaveLength(n);
      expect(sumBy(parts, 'amount')).toBe(price);
      expect(parts[0].amount - parts.at(-1).amount).toBeLessThanOrEqual(1);
    }),
    { seed: 7 },
  );
});

test('a plan that starts on the 31st keeps to the end of each month', () => {
  expect(splitPrice(1_000_000, 3, '2027-01-31')).toEqual([
    { amount: 333_334, dueDate: '2027-01-31' },
    { amount: 333_333, dueDate: '2027-02-28' },
    { amount: 333_333, dueDate: '2027-03-31' },
  ]);
});

test('money is whole kuruş', () => {
  expect([1.15, 3333.34, 19.99].map((lira) => toKurus(liraSchema.parse(lira)))).toEqual([
    115, 333_334, 1999,
  ]);
  expect(liraSchema.safeParse(1.005).success).toBe(false);
});

test.each([
  ['2027-01-07', null, 'due'],
  ['2027-01-06', null, 'overdue'],
  ['2027-01-06', new Date(), 'paid'],
])('on 7 January, an installment due on %s and paid at %p is %s', (dueDate, paidAt, status) => {
  expect(installmentStatus({ dueDate, paidAt }, '2027-01-07')).toBe(status);
});

const blank = { name: 'Denge', phone: '', whatsapp: '', instagramHandle: '' };

test.each([
  ['phone', '0 (216) 555 44 33', '+902165554433'],
  ['whatsapp', '0532 000 00 00', '+905320000000'],
  ['whatsapp', 'https://wa.me/905320000000?text=Merhaba', '+905320000000'],
  ['instagramHandle', ' @Denge.PİLATES ', 'denge.pilates'],
  ['instagramHandle', 'https://www.instagram.com/denge_moda/?igsh=abc', 'denge_moda'],
])('%s typed as %p is kept as %p', (field, typed, kept) => {
  expect(studioInfoSchema.parse({ ...blank, [field]: typed })[field]).toBe(kept);
});

test.each(['denge pilates', 'https://instagram.com/p/Cxyz', 'https://example.com/denge'])(
  '%p is no Instagram profile',
  (instagramHandle) => {
    expect(studioInfoSchema.safeParse({ ...blank, instagramHandle }).success).toBe(false);
  },
);

test('a member is running out unless they have bought the next package', () => {
  const sold = (memberId, usedSessions, endDate) => ({
    memberId,
    totalSessions: 10,
    usedSessions,
    endDate,
  });
  const packages = [
    sold('few', 9, '2027-03-01'),
    sold('expiring', 2, '2027-01-14'),
    sold('fine', 2, '2027-01-15'),
    sold('renewed', 10, '2027-01-10'),
    sold('renewed', 0, '2027-04-10'),
    sold('lapsed', 2, '2027-01-06'),
  ];
  expect(renewalsDue(packages, '2027-01-07').map(({ memberId }) => memberId)).toEqual([
    'few',
    'expiring',
  ]);
});
