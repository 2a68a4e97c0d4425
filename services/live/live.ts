import minBy from 'lodash/minBy';

import type { ErrorCode } from '@/domain/error-codes';

export interface Live<T> {
  /** Undefined until the cache or the server has answered. */
  data: T | undefined;
  /** Why the data is missing, or may be out of date. */
  trouble: ErrorCode | undefined;
  updatedAt: Date | undefined;
}

/** Several sources as one: it has data once they all do, and is as old as the oldest. */
export function combineLive<Parts extends Record<string, unknown>>(parts: {
  [Name in keyof Parts]: Live<Parts[Name]>;
}): Live<Parts> {
  const named: [string, Live<unknown>][] = Object.entries(parts);
  const all = named.map(([, part]) => part);
  const complete = all.every((part) => part.data !== undefined);
  return {
    data: complete
      ? (Object.fromEntries(named.map(([name, part]) => [name, part.data])) as Parts)
      : undefined,
    trouble: all.find((part) => part.trouble)?.trouble,
    updatedAt: minBy(all, (part) => part.updatedAt)?.updatedAt,
  };
}

export function mapLive<From, To>(live: Live<From>, map: (data: From) => To): Live<To> {
  return { ...live, data: live.data === undefined ? undefined : map(live.data) };
}
