import omit from 'lodash/omit';
import { create } from 'zustand';

import type { ErrorCode } from '@/domain/error-codes';

import { keyOf, remember, useCache } from './cache';
import type { Source } from './source';
import { toRefusal } from '../firebase/errors';
import { listen } from '../firebase/firestore';

/** How long the server may stay silent before the screen says so. */
const PATIENCE_MS = 12_000;
/** Going straight back to a screen reuses its listener, and reads nothing again. */
const LINGER_MS = 15_000;

interface Subscription {
  source: Source;
  watchers: number;
  stop: () => void;
  closing?: ReturnType<typeof setTimeout>;
}

const subscriptions = new Map<string, Subscription>();

/** Why a source is not up to date, by its key. */
export const useTroubles = create<Record<string, ErrorCode>>(() => ({}));

function clearTrouble(key: string): void {
  if (key in useTroubles.getState())
    useTroubles.setState((troubles) => omit(troubles, [key]), true);
}

function open(source: Source): () => void {
  const key = keyOf(source);
  let silence: ReturnType<typeof setTimeout> | undefined;
  const awaitServer = (): void => {
    silence ??= setTimeout(() => useTroubles.setState({ [key]: 'unreachable' }), PATIENCE_MS);
  };
  const stopWaiting = (): void => {
    clearTimeout(silence);
    silence = undefined;
    clearTrouble(key);
  };

  awaitServer();
  const stopListening = listen(source, {
    onOutOfTouch: awaitServer,
    onRecords(records) {
      stopWaiting();
      remember({ source, records, updatedAt: new Date() });
    },
    onError(error) {
      stopWaiting();
      useTroubles.setState({ [key]: toRefusal(error).code });
    },
  });
  return () => {
    stopListening();
    stopWaiting();
  };
}

function close(key: string): void {
  clearTimeout(subscriptions.get(key)?.closing);
  subscriptions.get(key)?.stop();
  subscriptions.delete(key);
}

/** Keeps a source's cache entry up to date. All who watch one source share one listener. */
export function watch(source: Source): () => void {
  const key = keyOf(source);
  const subscription = subscriptions.get(key) ?? { source, watchers: 0, stop: open(source) };
  subscriptions.set(key, subscription);
  clearTimeout(subscription.closing);
  subscription.watchers += 1;

  return () => {
    subscription.watchers -= 1;
    if (subscription.watchers > 0 || subscriptions.get(key) !== subscription) return;
    subscription.closing = setTimeout(() => close(key), LINGER_MS);
  };
}

/** Firestore ends a listener for good after an error, so trying again means a new one. */
export function retryTroubled(): void {
  for (const key of Object.keys(useTroubles.getState())) {
    const subscription = subscriptions.get(key);
    if (!subscription) continue;
    subscription.stop();
    subscription.stop = open(subscription.source);
  }
}

/** Drops what no screen is showing, so that it is next read from the server. */
export function forgetUnwatched(): void {
  const unwatched = Object.keys(useCache.getState()).filter(
    (key) => !subscriptions.get(key)?.watchers,
  );
  unwatched.forEach(close);
  useCache.setState((entries) => omit(entries, unwatched), true);
}

export function closeSubscriptions(): void {
  [...subscriptions.keys()].forEach(close);
}
