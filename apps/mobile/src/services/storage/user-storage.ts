import { deviceNameOf } from "@/services/server-address";
import { deviceStorage, type KeyValueStorage } from "./device-storage";

export interface UserStorage extends KeyValueStorage {
  /** Removes all that the user stored. Writes that come later through this object are ignored. */
  wipe(): Promise<void>;
}

/** One user's part of the device's storage. Siblings on one phone each have their own. */
export function openUserStorage(userId: string): UserStorage {
  const root = `user/${deviceNameOf(userId)}/`;
  let wiped = false;
  return {
    get: (key) => deviceStorage.get(root + key),
    async set(key, value) {
      if (!wiped) await deviceStorage.set(root + key, value);
    },
    remove: (keys) => deviceStorage.remove(keys.map((key) => root + key)),
    keys: async (prefix) =>
      (await deviceStorage.keys(root + prefix)).map((key) => key.slice(root.length)),
    async wipe() {
      wiped = true;
      await deviceStorage.remove(await deviceStorage.keys(root));
    },
  };
}
