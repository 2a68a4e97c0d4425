import { addMonths } from 'date-fns/addMonths';
import range from 'lodash/range';
import { z } from 'zod';

import { liraSchema } from './money';
import type { Installment } from './records';
import { calendarDateSchema, idSchema } from '../input/schemas';
import { type CalendarDate, localDate, localNoon } from '../time/calendar-date';

export const MOST_INSTALLMENTS = 24;

/** The same day of a later month, or that month's last day if it is shorter. */
export function monthsAfter(date: CalendarDate, months: number): CalendarDate {
  return localDate(addMonths(localNoon(date), months));
}

/** Monthly parts that add up to the price. The first ones take the kuruş that do not divide. */
export function splitPrice(
  price: number,
  count: number,
  firstDueDate: CalendarDate,
): Pick<Installment, 'amount' | 'dueDate'>[] {
  return range(count)
    .map((index) => ({
      amount: Math.floor(price / count) + (index < price % count ? 1 : 0),
      dueDate: monthsAfter(firstDueDate, index),
    }))
    .filter(({ amount }) => amount > 0);
}

export const paymentPlanSchema = z.object({
  installments: z
    .array(
      z.object({
        installmentId: idSchema,
        dueDate: calendarDateSchema,
        amountLira: liraSchema.positive(),
      }),
    )
    .max(MOST_INSTALLMENTS)
    .refine((parts) => new Set(parts.map((part) => part.installmentId)).size === parts.length),
});

export type PaymentPlan = z.input<typeof paymentPlanSchema>;
