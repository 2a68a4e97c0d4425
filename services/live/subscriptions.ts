import omit from 'lodash/omit';
import { create } from 'zustand';

import type { ErrorCode } from '@/domain/error-codes';

import { keyOf, setCacheEntry, useCache } from './cache';
import type { Source } from './source';
import { toRefusal } from '../firebase/errors';
import { listen } from '../firebase/firestore';

/** A source is reported as unreachable after this long without a server snapshot. */
const SNAPSHOT_TIMEOUT_MS = 12_000;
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

function startListener(source: Source): () => void {
  const key = keyOf(source);
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  const startTimeout = (): void => {
    timeoutId ??= setTimeout(
      () => useTroubles.setState({ [key]: 'unreachable' }),
      SNAPSHOT_TIMEOUT_MS,
    );
  };
  const clearTimeoutAndError = (): void => {
    clearTimeout(timeoutId);
    timeoutId = undefined;
    clearTrouble(key);
  };

  startTimeout();
  const unsubscribe = listen(source, {
    onOutOfTouch: startTimeout,
    onRecords(records) {
      clearTimeoutAndError();
      setCacheEntry({ source, records, updatedAt: new Date() });
    },
    onError(error) {
      clearTimeoutAndError();
      useTroubles.setState({ [key]: toRefusal(error).code });
    },
  });
  return () => {
    unsubscribe();
    clearTimeoutAndError();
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
  const subscription = subscriptions.get(key) ?? {
    source,
    watchers: 0,
    stop: startListener(source),
  };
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
    subscription.stop = startListener(subscription.source);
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
