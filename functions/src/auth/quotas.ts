import { FieldValue } from 'firebase-admin/firestore';

import { Refusal } from '@/domain/refusal';
import { MINUTE_MS } from '@/domain/time/calendar-date';

import { db } from '../core/firebase';
import { sign } from '../core/signing';
import { collection, read } from '../core/store';

const WINDOW_MS = 30 * MINUTE_MS;

/** A whole class may sign in at once from the studio's Wi-Fi, which is one caller. */
export const CODES_PER_WINDOW = { address: 5, caller: 150 };

type QuotaKind = keyof typeof CODES_PER_WINDOW;

export async function spendQuota(kind: QuotaKind, who: string, now: Date): Promise<void> {
  const reference = collection('signInQuotas').doc(sign(kind, who));
  await db.runTransaction(async (transaction) => {
    const stored = await read(reference, transaction);
    const quota =
      stored && stored.expiresAt > now
        ? stored
        : { id: reference.id, sent: 0, expiresAt: new Date(now.getTime() + WINDOW_MS) };
    if (quota.sent >= CODES_PER_WINDOW[kind]) {
      const minutes = Math.ceil((quota.expiresAt.getTime() - now.getTime()) / MINUTE_MS);
      throw new Refusal('tooManyCodes', { minutes });
    }
    transaction.set(reference, { ...quota, sent: quota.sent + 1 });
  });
}

/** A code that never left must not count against the member who waits for it. */
export async function refundAddressQuota(email: string): Promise<void> {
  await collection('signInQuotas')
    .doc(sign('address', email))
    .update({ sent: FieldValue.increment(-1) });
}

export async function resetAddressQuota(email: string): Promise<void> {
  await collection('signInQuotas').doc(sign('address', email)).delete();
}
