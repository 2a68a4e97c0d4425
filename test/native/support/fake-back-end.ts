import { select, withWrites } from '@/services/live/source';

/** Stands in for Firestore under jest-expo, where React Native has no network. */
export const backEnd = { records: {}, actions: {} };

const listeners = new Set();

export function listen(source, { onRecords }) {
  const report = () => onRecords(select(source, backEnd.records[source.collection] ?? []));
  listeners.add(report);
  report();
  return () => listeners.delete(report);
}

export async function commit(write) {
  const { collection } = write;
  backEnd.records[collection] = withWrites({ collection }, backEnd.records[collection] ?? [], [
    write,
  ]);
  for (const report of listeners) report();
}

/** An action that the test gave no answer for never answers. */
export const callServer = async (action, input) =>
  (backEnd.actions[action] ?? (() => new Promise(() => {})))(input);
export const callSignIn = callServer;
