import { create } from 'zustand';

import { retryTroubled } from './subscriptions';

export const useRetries = create<number>(() => 0);

/** Reads again whatever failed to load. */
export function retryReads(): void {
  retryTroubled();
  useRetries.setState((count) => count + 1, true);
}
