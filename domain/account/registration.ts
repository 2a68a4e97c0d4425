import { z } from 'zod';

import type { HealthAnswer, HealthQuestion } from './records';
import { calendarDateSchema, personNameSchema, phoneSchema } from '../input/schemas';
import { problem } from '../refusal';
import type { CalendarDate } from '../time/calendar-date';

export const EARLIEST_BIRTH_DATE = '1901-01-01';
export const LONGEST_NOTE = 2000;
const LONGEST_SIGNATURE = 1_000_000;
/** The label of a data URL, and the bytes that every PNG starts with. */
const PNG_START = 'data:image/png;base64,iVBORw0KGg';

/** The form while it is being filled in. */
export interface RegistrationDraft {
  name: string;
  birthDate: string;
  phone: string;
  answers: Record<string, { yes?: boolean | null; note?: string } | undefined>;
  consentGiven: boolean;
  /** A PNG as a data URL; empty until there is a signature. */
  signature: string;
}

export interface Registration extends RegistrationDraft {
  answers: Record<string, HealthAnswer>;
}

/** A note that was typed under a "yes" and then answered "no" is dropped, not stored. */
const answerSchema = z
  .object({ yes: z.boolean().nullish(), note: z.string().default('') })
  .prefault({})
  .refine(({ yes }) => typeof yes === 'boolean', problem('healthAnswerMissing', ['yes']))
  .transform(({ yes, note }) => ({ yes: yes === true, note: yes ? note : '' }))
  .pipe(
    z
      .object({ yes: z.boolean(), note: z.string().trim().max(LONGEST_NOTE) })
      .refine(({ yes, note }) => !yes || note !== '', problem('healthNoteMissing', ['note'])),
  );

export function registrationSchema(
  questions: readonly HealthQuestion[],
  today: CalendarDate,
): z.ZodType<Registration, RegistrationDraft> {
  return z.object({
    name: personNameSchema,
    birthDate: calendarDateSchema.refine(
      (date) => date >= EARLIEST_BIRTH_DATE && date < today,
      problem('birthDateInvalid'),
    ),
    phone: phoneSchema,
    answers: z.object(Object.fromEntries(questions.map(({ id }) => [id, answerSchema]))),
    consentGiven: z.boolean().refine(Boolean, problem('consentMissing')),
    signature: z
      .string()
      .refine((picture) => picture !== '', problem('signatureMissing'))
      .refine(
        (picture) => picture.startsWith(PNG_START) && picture.length <= LONGEST_SIGNATURE,
        problem('signatureUnreadable'),
      ),
  });
}
