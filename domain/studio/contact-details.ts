import { z } from 'zod';

import { optionalPhoneSchema } from '../input/schemas';
import { foldText, tidySpaces } from '../input/text';
import { problem } from '../refusal';

const WHATSAPP_LINK = /(?:wa\.me\/|whatsapp\.com\/send\/?\?phone=)(?:\+|%2B)?(\d+)/i;
const INSTAGRAM_PROFILE =
  /^(?:https?:\/\/)?(?:www\.|m\.)?instagram\.com\/([^/?#]+)(?:\/(?:profilecard|reels|tagged))?\/?(?:[?#].*)?$/;
const HANDLE = /^[a-z0-9._]{0,30}$/;

function whatsappNumber(typed: string): string {
  const digits = WHATSAPP_LINK.exec(typed)?.[1];
  if (!digits) return typed;
  return digits.startsWith('0') ? digits : `+${digits}`;
}

function instagramHandle(typed: string): string {
  const text = foldText(typed);
  return (INSTAGRAM_PROFILE.exec(text)?.[1] ?? text).replace(/^@ ?/, '');
}

export const studioInfoSchema = z.object({
  name: z.string().overwrite(tidySpaces).min(1).max(60),
  phone: optionalPhoneSchema,
  whatsapp: z.string().overwrite(whatsappNumber).pipe(optionalPhoneSchema),
  instagramHandle: z
    .string()
    .overwrite(instagramHandle)
    .refine((handle) => HANDLE.test(handle), problem('instagramInvalid')),
});
