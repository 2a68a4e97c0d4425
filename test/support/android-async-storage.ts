const MAX_DATABASE_BYTES = 6 * 1024 * 1024;
const MAX_READABLE_VALUE_BYTES = 2 * 1024 * 1024;

const valuesByKey = new Map();

function getTotalBytes(entries) {
  return [...entries].reduce((total, [key, value]) => total + Buffer.byteLength(key + value), 0);
}

function readValue(key) {
  const value = valuesByKey.get(key) ?? null;
  if (value !== null && Buffer.byteLength(value) > MAX_READABLE_VALUE_BYTES)
    throw new Error(`The value of ${key} exceeds ${MAX_READABLE_VALUE_BYTES} bytes.`);
  return value;
}

/** An in-memory AsyncStorage with the two size limits that its documentation gives for Android. */
export const androidAsyncStorage = {
  getAllKeys: async () => [...valuesByKey.keys()],
  getItem: async (key) => readValue(key),
  multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
  multiRemove: async (keys) => keys.forEach((key) => valuesByKey.delete(key)),
  clear: async () => valuesByKey.clear(),

  async setItem(key, value) {
    if (getTotalBytes(new Map(valuesByKey).set(key, value)) > MAX_DATABASE_BYTES)
      throw new Error(`Writing ${key} would exceed ${MAX_DATABASE_BYTES} bytes.`);
    valuesByKey.set(key, value);
  },
};
