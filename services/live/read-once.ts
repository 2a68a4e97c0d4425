import type { CollectionName, Collections } from '@/domain/collections';
import { Refusal } from '@/domain/refusal';

import type { Search } from './source';
import { listen } from '../firebase/firestore';

const PATIENCE_MS = 20_000;

/** The server's answer, for work outside any screen. It never settles for a cache. */
export function readOnce<Name extends CollectionName>(
  collection: Name,
  search: Search<keyof Collections[Name] & string> | { id: string },
): Promise<Collections[Name][]> {
  let stop: () => void;
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<Collections[Name][]>((resolve, reject) => {
    timer = setTimeout(() => reject(new Refusal('unreachable')), PATIENCE_MS);
    stop = listen(
      { collection, ...search },
      {
        onRecords: (records) => resolve(records as Collections[Name][]),
        onOutOfTouch: () => undefined,
        onError: reject,
      },
    );
  }).finally(() => {
    clearTimeout(timer);
    stop();
  });
}
