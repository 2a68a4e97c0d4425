import { Image } from 'expo-image';

import type { MediaPass } from '@/domain/media/contracts';
import { MINUTE_MS } from '@/domain/time/calendar-date';

import { callServer } from '../server';
import { onSignOut } from '../session/session';

/** Well inside a pass's life, and counted from its arrival, since the phone's clock may be off. */
const REUSE_MS = 10 * MINUTE_MS;

const passes = new Map<string, { pass: MediaPass; reuseUntil: number }>();

export async function passFor(path: string): Promise<MediaPass> {
  const held = passes.get(path);
  if (held && held.reuseUntil > Date.now()) return held.pass;
  const pass = await callServer('getMediaPass', { path });
  passes.set(path, { pass, reuseUntil: Date.now() + REUSE_MS });
  return pass;
}

onSignOut(() => {
  passes.clear();
  return Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
});
