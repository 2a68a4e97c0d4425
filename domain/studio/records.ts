import type { CalendarDate } from '../time/calendar-date';

export const STUDIO_INFO_ID = 'main';

export interface StudioInfo {
  id: string;
  name: string;
  /** In E.164 form, or empty; so is `whatsapp`. */
  phone: string;
  whatsapp: string;
  /** Without the @, or empty. */
  instagramHandle: string;
}

/** A part of a package's price. A package's installments always add up to it. */
export interface Installment {
  id: string;
  packageId: string;
  memberId: string;
  dueDate: CalendarDate;
  /** In kuruş; so is `paidAmount`. */
  amount: number;
  /** The sum of its payments that have not been reversed. */
  paidAmount: number;
  /** The start of the studio day on which the payments reached the amount. */
  paidAt: Date | null;
}

export const PAYMENT_METHODS = ['cash', 'card', 'transfer'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/** Money that the studio has received. It is never deleted, and outlives the member's account. */
export interface Payment {
  id: string;
  installmentId: string;
  packageId: string;
  memberId: string;
  /** Both names are as they were on the day, like those on a receipt. */
  payerName: string;
  packageName: string;
  /** In kuruş. */
  amount: number;
  date: CalendarDate;
  method: PaymentMethod;
  recordedBy: string;
  createdAt: Date;
  reversal: { reason: string; by: string; at: Date } | null;
}

export interface StudioCollections {
  studioInfo: StudioInfo;
  installments: Installment;
  payments: Payment;
}
