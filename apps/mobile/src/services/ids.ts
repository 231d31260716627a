import { getRandomBytes } from "expo-crypto";
import { v4 } from "uuid";

/** Phones have no `crypto.getRandomValues`, so the bytes come from Expo. */
export const newId = (): string => v4({ random: getRandomBytes(16) });
