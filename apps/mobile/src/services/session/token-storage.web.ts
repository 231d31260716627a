import type { TokenStorage } from "./token-storage";

const KEY = "sign-in";

export const tokenStorage: TokenStorage = {
  read: async () => localStorage.getItem(KEY),
  write: async (value) => localStorage.setItem(KEY, value),
  clear: async () => localStorage.removeItem(KEY),
  onChangeElsewhere(listener) {
    window.addEventListener("storage", listener);
    return () => window.removeEventListener("storage", listener);
  },
};
