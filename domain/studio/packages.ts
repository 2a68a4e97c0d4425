import { z } from 'zod';

import { liraSchema } from './money';
import { MOST_INSTALLMENTS } from './payment-plan';
import type { Booking, Package } from '../booking/records';
import { sessionsLeftIn } from '../booking/sessions';
import { calendarDateSchema, reasonSchema } from '../input/schemas';
import { tidySpaces } from '../input/text';
import { problem, Refusal } from '../refusal';
import { studioDate } from '../time/studio-time';

export const packageTermsSchema = z
  .object({
    name: z.string().overwrite(tidySpaces).min(1).max(60),
    totalSessions: z.int().min(1).max(500),
    startDate: calendarDateSchema,
    endDate: calendarDateSchema,
  })
  .refine(
    ({ startDate, endDate }) => startDate <= endDate,
    problem('packageEndsBeforeStart', ['endDate']),
  );

export type PackageTerms = z.input<typeof packageTermsSchema>;

export const pricingSchema = z.object({
  priceLira: liraSchema,
  installmentCount: z.int().min(1).max(MOST_INSTALLMENTS),
  firstDueDate: calendarDateSchema,
});

export const saleSchema = packageTermsSchema
  .safeExtend({ ...pricingSchema.shape, usedSessions: z.int().min(0).nullable() })
  .refine(
    ({ usedSessions, totalSessions }) => (usedSessions ?? 0) <= totalSessions,
    problem('moreUsedThanSold', ['usedSessions']),
  );

export type Sale = z.input<typeof saleSchema>;

export const extensionSchema = z.object({ endDate: calendarDateSchema, reason: reasonSchema });

/** A corrected package. It may not strand a booking, and a later end needs an extension's reason. */
export function withTerms(
  sold: Package,
  terms: PackageTerms,
  bookings: readonly Pick<Booking, 'status' | 'startsAt'>[],
): Package {
  const corrected = { ...sold, ...terms };
  const remainingSessions = sessionsLeftIn(corrected);
  if (remainingSessions < 0) throw new Refusal('moreUsedThanSold');
  if (terms.endDate > sold.endDate) throw new Refusal('extendInstead');

  const bookedDates = bookings
    .filter(({ status }) => status === 'booked')
    .map(({ startsAt }) => studioDate(startsAt));
  const covered = ({ startDate, endDate }: PackageTerms): number =>
    bookedDates.filter((date) => startDate <= date && date <= endDate).length;
  if (covered(terms) < covered(sold)) throw new Refusal('bookedOutsidePackage');
  return { ...corrected, remainingSessions };
}
