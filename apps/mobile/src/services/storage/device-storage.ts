import AsyncStorage from "@react-native-async-storage/async-storage";

/** Values are JSON. A failed read rejects. */
export interface KeyValueStorage {
  get<T>(key: string): Promise<T | undefined>;
  /** Resolves once the value is stored. Android cannot read back one over about 2 MB. */
  set(key: string, value: unknown): Promise<void>;
  remove(keys: string[]): Promise<void>;
  /** The keys that start with `prefix`, sorted. */
  keys(prefix: string): Promise<string[]>;
}

export const deviceStorage: KeyValueStorage = {
  async get(key) {
    const text = await AsyncStorage.getItem(key);
    return text === null ? undefined : JSON.parse(text);
  },
  set: (key, value) => AsyncStorage.setItem(key, JSON.stringify(value)),
  async remove(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
  keys: async (prefix) =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)).sort(),
};
