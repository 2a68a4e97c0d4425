import { useEffect, useState } from 'react';

import type { CollectionName } from '@/domain/collections';

import { useOnline } from '../connectivity';
import { useOutbox } from './outbox';

/** Online, a write is gone well within this, and a mark that came and went would only flicker. */
const GRACE_MS = 1500;

export type SendState = 'sent' | 'unsent' | 'refused';

/** Whether the server has everything that was done to these records on this device. */
export function useSendState(collection: CollectionName, ids: readonly string[]): SendState {
  const state = useOutbox(({ items }): SendState => {
    const own = items.filter((item) => item.collection === collection && ids.includes(item.id));
    if (own.length === 0) return 'sent';
    return own.some((item) => item.refusal) ? 'refused' : 'unsent';
  });
  const online = useOnline();
  const [overdue, setOverdue] = useState(false);

  useEffect(() => {
    if (state !== 'unsent') return;
    const timer = setTimeout(() => setOverdue(true), GRACE_MS);
    return () => {
      clearTimeout(timer);
      setOverdue(false);
    };
  }, [state]);

  return state === 'unsent' && online && !overdue ? 'sent' : state;
}
