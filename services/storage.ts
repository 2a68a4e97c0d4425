import AsyncStorage from '@react-native-async-storage/async-storage';
import superjson from 'superjson';

/** Every key starts with the format's version, so a later release can tell what it is reading. */
export function storageKey(...parts: string[]): string {
  return ['denge', 'v1', ...parts].join('/');
}

/** A key that sign-out wipes. Unsent work belongs under a plain `storageKey` with the account id. */
export function cacheKey(accountId: string, ...parts: string[]): string {
  return storageKey('cache', accountId, ...parts);
}

function decode<T>(text: string | null): T | undefined {
  try {
    return text === null ? undefined : superjson.parse<T>(text);
  } catch {
    return undefined;
  }
}

/** The stored value, Dates included; undefined if there is none or it is corrupt. */
export async function loadValue<T>(key: string): Promise<T | undefined> {
  return decode<T>(await AsyncStorage.getItem(key));
}

export function saveValue(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(key, superjson.stringify(value));
}

export async function removeValues(keys: string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

export async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(`${prefix}/`));
}

export async function loadValuesUnder<T>(prefix: string): Promise<[string, T | undefined][]> {
  const entries = await AsyncStorage.multiGet(await keysUnder(prefix));
  return entries.map(([key, text]) => [key, decode<T>(text)]);
}
