import attempt from 'lodash/attempt';

import { requireAllowedSize } from '@/domain/media/limits';
import { isPublic } from '@/domain/media/paths';
import { Refusal } from '@/domain/refusal';
import { backend } from '@/services/firebase/backend';

import { requireConnection } from '../connectivity';
import type { MediaStore } from './media-store-type';
import { passFor } from './private-files';
import { lengthOf, upload } from './transfer';
import type { Reply } from './transfer-type';
import { auth } from '../firebase/app';
import { toRefusal } from '../firebase/errors';
import { callServer } from '../server';

const addressOf = (path: string): string => `${backend.functionsUrl}/media/${path}`;

async function idToken(): Promise<string> {
  await auth.authStateReady();
  if (!auth.currentUser) throw new Refusal('signedOut');
  return auth.currentUser.getIdToken().catch((error: unknown) => Promise.reject(toRefusal(error)));
}

/** A reply without one of our codes came from something in between, or from a crash. */
function refusalIn(reply: Reply | undefined): Refusal {
  const said: Partial<Refusal> | null = attempt(() => JSON.parse(reply?.body ?? ''));
  return new Refusal(said?.code ?? 'unreachable', said?.values);
}

export const mediaStore: MediaStore = {
  async put(path, { uri, kind }, onProgress) {
    const length = await lengthOf(uri);
    requireAllowedSize(kind, length);
    requireConnection();
    const reply = await upload(uri, {
      url: `${addressOf(path)}?kind=${kind}&length=${length}`,
      headers: {
        Authorization: `Bearer ${await idToken()}`,
        'Content-Type': 'application/octet-stream',
      },
      onProgress,
    }).catch(() => undefined);
    if (reply?.status === 204) return;
    requireConnection();
    throw refusalIn(reply);
  },

  async getUrl(path, size = 'full') {
    const url = `${addressOf(path)}?size=${size}`;
    if (isPublic(path)) return url;
    const { expires, signature } = await passFor(path);
    return `${url}&expires=${expires}&signature=${signature}`;
  },

  async remove(path) {
    await callServer('removeMedia', { path });
  },
};
