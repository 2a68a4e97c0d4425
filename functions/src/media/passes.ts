import type { MediaPass } from '@/domain/media/contracts';
import { MINUTE_MS } from '@/domain/time/calendar-date';

import { sameSignature, sign } from '../core/signing';

const LIFETIME_MS = 15 * MINUTE_MS;

export function issuePass(path: string, now: Date): MediaPass {
  const expires = now.getTime() + LIFETIME_MS;
  return { expires, signature: sign('media', path, expires) };
}

export function opens(path: string, { expires, signature }: MediaPass, now: Date): boolean {
  return expires > now.getTime() && sameSignature(signature, sign('media', path, expires));
}
