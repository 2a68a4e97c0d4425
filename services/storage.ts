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

export function serializeValue(value: unknown): string {
  return superjson.stringify(value);
}

/** Returns undefined if `text` is null or not valid SuperJSON. */
export function deserializeValue<T>(text: string | null): T | undefined {
  try {
    return text === null ? undefined : superjson.parse<T>(text);
  } catch {
    return undefined;
  }
}

/** The stored value, Dates included; undefined if there is none or it is corrupt. */
export async function loadValue<T>(key: string): Promise<T | undefined> {
  return deserializeValue<T>(await AsyncStorage.getItem(key));
}

export function saveSerializedValue(key: string, text: string): Promise<void> {
  return AsyncStorage.setItem(key, text);
}

export function saveValue(key: string, value: unknown): Promise<void> {
  return saveSerializedValue(key, serializeValue(value));
}

export async function removeValues(keys: string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

export async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(`${prefix}/`));
}

export async function loadSerializedValuesUnder(
  prefix: string,
): Promise<readonly [string, string | null][]> {
  return AsyncStorage.multiGet(await keysUnder(prefix));
}

export async function loadValuesUnder<T>(prefix: string): Promise<[string, T | undefined][]> {
  const entries = await loadSerializedValuesUnder(prefix);
  return entries.map(([key, text]) => [key, deserializeValue<T>(text)]);
}
