import cloneDeepWith from 'lodash/cloneDeepWith';

/** Stamped on every Firestore document, so that a later release knows what it is reading. */
export const SCHEMA_VERSION = 1;

export interface Identified {
  id: string;
}

/** The id lives in the document's path, not among its fields. */
export function toDocument({ id: _id, ...fields }: Partial<Identified>): Record<string, unknown> {
  return { ...fields, schemaVersion: SCHEMA_VERSION };
}

/** Both Firestore SDKs have their own Timestamp class; records hold plain Dates. */
export function fromDocument<T extends Identified>(
  id: string,
  { schemaVersion: _version, ...fields }: Record<string, unknown>,
): T {
  const withDates = cloneDeepWith(fields, (value: { toDate?: unknown } | null) =>
    typeof value?.toDate === 'function' ? value.toDate() : undefined,
  );
  return { ...withDates, id };
}
