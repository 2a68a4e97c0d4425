import {
  collection,
  deleteDoc,
  disableNetwork,
  doc,
  type DocumentSnapshot,
  enableNetwork,
  initializeFirestore,
  limit,
  onSnapshot,
  orderBy,
  query,
  setDoc,
  type SnapshotMetadata,
  updateDoc,
  where,
} from 'firebase/firestore';

import { fromDocument, type Identified, toDocument } from '@/domain/stored-record';
import { backend } from '@/services/firebase/backend';

import { useConnectivity } from '../connectivity';
import { firebaseApp } from './app';
import type { Source } from '../live/source';
import type { Write } from '../outbox/write';

const firestore = initializeFirestore(firebaseApp, backend.firestore);

// Left alone, the SDK sits out a back-off of many seconds after the connection returns.
useConnectivity.subscribe(
  ({ online }) => void (online ? enableNetwork : disableNetwork)(firestore),
);
if (!useConnectivity.getState().online) void disableNetwork(firestore);

export interface Listener {
  onRecords: (records: Identified[]) => void;
  /** The SDK has only its own memory to go by, which reads as "no such documents". */
  onOutOfTouch: () => void;
  onError: (error: unknown) => void;
}

export function listen(source: Source, listener: Listener): () => void {
  const options = { includeMetadataChanges: true };
  const report = (metadata: SnapshotMetadata, documents: DocumentSnapshot[]): void => {
    if (metadata.fromCache) return listener.onOutOfTouch();
    listener.onRecords(
      documents.flatMap((found) => (found.exists() ? [fromDocument(found.id, found.data())] : [])),
    );
  };

  if (source.id !== undefined) {
    const reference = doc(firestore, source.collection, encodeURIComponent(source.id));
    return onSnapshot(
      reference,
      options,
      (found) => report(found.metadata, [found]),
      listener.onError,
    );
  }
  const search = query(
    collection(firestore, source.collection),
    ...(source.where ?? []).map((filter) => where(...filter)),
    ...(source.orderBy ? [orderBy(...source.orderBy)] : []),
    ...(source.limit ? [limit(source.limit)] : []),
  );
  return onSnapshot(
    search,
    options,
    (found) => report(found.metadata, found.docs),
    listener.onError,
  );
}

/** Settles when the server has answered; with no connection it stays pending. */
export function commit(write: Write): Promise<void> {
  const reference = doc(firestore, write.collection, write.id);
  if (write.kind === 'delete') return deleteDoc(reference);
  return write.kind === 'set'
    ? setDoc(reference, toDocument(write.fields))
    : updateDoc(reference, write.fields);
}
