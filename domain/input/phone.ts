import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** The E.164 form of a number, taken as Turkish unless it names another country. */
export function normalizePhone(typed: string): string | null {
  const parsed = parsePhoneNumberFromString(typed, 'TR');
  return parsed?.isValid() ? parsed.number : null;
}

export function displayPhone(phone: string): string {
  const parsed = parsePhoneNumberFromString(phone, 'TR');
  if (!parsed) return phone;
  return parsed.country === 'TR' ? parsed.formatNational() : parsed.formatInternational();
}
