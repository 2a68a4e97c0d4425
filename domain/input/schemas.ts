import { z } from 'zod';

import { LANGUAGES, type Localized } from '../localized';
import { problem } from '../refusal';
import { isEmail, normalizeEmail } from './email';
import { normalizePhone } from './phone';
import { tidySpaces } from './text';

/** Safe as one segment of a Firestore path or a link. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/);

export const languageSchema = z.enum(LANGUAGES);

export const calendarDateSchema = z.iso.date();

export const clockTimeSchema = z.iso.time({ precision: -1 });

/** A Date on the phone; it reaches the server as ISO text. */
export const instantSchema = z
  .union([z.date(), z.iso.datetime()])
  .transform((instant) => new Date(instant));

export const emailSchema = z
  .string()
  .overwrite(normalizeEmail)
  .min(1)
  .refine(isEmail, problem('emailInvalid'));

export const personNameSchema = z.string().overwrite(tidySpaces).min(1).max(80);

export const optionalPhoneSchema = z
  .string()
  .trim()
  .max(40)
  .refine((typed) => typed === '' || normalizePhone(typed) !== null, problem('phoneInvalid'))
  .overwrite((typed) => normalizePhone(typed) ?? typed);

export const phoneSchema = optionalPhoneSchema.min(1);

export const optionalReasonSchema = z.string().trim().max(300);

export const reasonSchema = optionalReasonSchema.min(1);

export function optionalLocalizedText(maxLength: number): z.ZodType<Localized, Localized> {
  const text = z.string().trim().max(maxLength);
  return z.object({ tr: text, en: text });
}

/** Studio text in Turkish, English or both. */
export function localizedText(maxLength: number): z.ZodType<Localized, Localized> {
  return optionalLocalizedText(maxLength).refine(
    (text) => text.tr !== '' || text.en !== '',
    problem('required'),
  );
}
