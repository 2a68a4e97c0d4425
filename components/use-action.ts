import { useRef, useState } from 'react';

import { errorText } from '@/localization/error-text';
import { toRefusal } from '@/services/firebase/errors';

import { useIsAsking } from './overlays/dialog';
import { showToast } from './overlays/toast';

export interface Action<Args extends unknown[]> {
  /** Never rejects, and does nothing while an earlier run is under way. */
  run: (...args: Args) => Promise<void>;
  busy: boolean;
  /** Why the last run failed, in the user's words. */
  error: string | undefined;
}

/** Work behind a button. A failure is a toast, unless the caller shows `error` in place. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  failure: 'toast' | 'inPlace' = 'toast',
): Action<Args> {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string>();

  const run = async (...args: Args): Promise<void> => {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setError(undefined);
    try {
      await work(...args);
    } catch (thrown) {
      (failure === 'toast' ? showToast : setError)(errorText(toRefusal(thrown)));
    }
    running.current = false;
    setBusy(false);
  };
  // Work that waits for the user's answer should not look as if it had begun.
  const asking = useIsAsking();
  return { run, busy: busy && !asking, error };
}
