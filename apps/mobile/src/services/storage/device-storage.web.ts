import { createStore, delMany, get, promisifyRequest, set } from "idb-keyval";
import type { KeyValueStorage } from "./device-storage";

const store = createStore("english-homework", "values");

export const deviceStorage: KeyValueStorage = {
  get: (key) => get(key, store),
  set: (key, value) => set(key, value, store),
  remove: (keys) => delMany(keys, store),
  async keys(prefix) {
    const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
    const keys = await store("readonly", (values) => promisifyRequest(values.getAllKeys(range)));
    return keys.map(String);
  },
};
