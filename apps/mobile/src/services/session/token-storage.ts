import * as SecureStore from "expo-secure-store";
import type { Unsubscribe } from "@/types/unsubscribe";

const KEY = "sign-in";

// Readable while the phone is locked, so that a send under way can finish. Kept out of backups.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export interface TokenStorage {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
  /** Fires when another browser tab changes the value. */
  onChangeElsewhere(listener: () => void): Unsubscribe;
}

export const tokenStorage: TokenStorage = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (value) => SecureStore.setItemAsync(KEY, value, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
  onChangeElsewhere: () => () => {},
};
