import { defineSecret, defineString } from 'firebase-functions/params';

/** `smtps://user:password@host:465` */
export const SMTP_URL = defineSecret('SMTP_URL');
/** Keys the hashes of sign-in codes and the signatures of private links. */
export const SIGNING_KEY = defineSecret('SIGNING_KEY');
export const MAIL_FROM = defineString('MAIL_FROM');

/** Firebase hands over a missing setting as empty text; nothing may run on that. */
export function required(setting: { name: string; value(): string }): string {
  const value = setting.value();
  if (!value) throw new Error(`The setting ${setting.name} is missing.`);
  return value;
}
