import { useSyncExternalStore } from 'react';

function everyQuarterSecond(onTick: () => void): () => void {
  const timer = setInterval(onTick, 250);
  return () => clearInterval(timer);
}

/** Counts down to 0 by the clock, so that time spent in another app counts too. */
export function useSecondsUntil(epochMs: number): number {
  return useSyncExternalStore(everyQuarterSecond, () =>
    Math.max(0, Math.ceil((epochMs - Date.now()) / 1000)),
  );
}
