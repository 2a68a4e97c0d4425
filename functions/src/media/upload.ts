import type { Request } from 'firebase-functions/https';
import { z } from 'zod';

import { mayWrite } from '@/domain/media/paths';
import { MEDIA_KINDS } from '@/domain/media/records';
import { Refusal } from '@/domain/refusal';
import type { User } from '@/domain/user';

import { storeFile } from './files';
import { parseInput } from '../core/callable';
import { auth } from '../core/firebase';
import { collection, read } from '../core/store';

const claimSchema = z.object({ kind: z.enum(MEDIA_KINDS), length: z.coerce.number() });

async function senderOf(request: Request): Promise<User> {
  const token = request.get('authorization')?.replace(/^Bearer /, '') ?? '';
  const session = await auth.verifyIdToken(token).catch(() => undefined);
  const sender = session && (await read(collection('users').doc(session.uid)));
  if (!sender) throw new Refusal('signedOut');
  return sender;
}

export async function receiveFile(path: string, request: Request): Promise<void> {
  if (!mayWrite(await senderOf(request), path)) throw new Refusal('forbidden');
  const { kind, length } = parseInput(claimSchema, request.query);
  const bytes = request.rawBody ?? Buffer.alloc(0);
  if (bytes.length !== length) throw new Refusal('unreachable');
  await storeFile(path, kind, bytes, { provisional: true });
}
