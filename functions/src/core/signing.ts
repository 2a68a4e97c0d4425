import { createHmac, timingSafeEqual } from 'node:crypto';

import { required, SIGNING_KEY } from './settings';

/** A keyed hash. The first part names its purpose, so that one kind cannot stand in for another. */
export function sign(...parts: (string | number)[]): string {
  return createHmac('sha256', required(SIGNING_KEY)).update(JSON.stringify(parts)).digest('hex');
}

export function sameSignature(a: string, b: string): boolean {
  const [left, right] = [Buffer.from(a), Buffer.from(b)];
  return left.length === right.length && timingSafeEqual(left, right);
}
