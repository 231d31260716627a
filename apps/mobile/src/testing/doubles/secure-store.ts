/** Some iOS releases refuse larger values. */
const MAX_VALUE_BYTES = 2048;

const values = new Map<string, string>();

export const keychain = { values, reset: () => values.clear() };

function valid(key: string) {
  if (!/^[\w.-]+$/.test(key)) throw new Error("Invalid key provided to SecureStore.");
  return key;
}

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

export const getItemAsync = async (key: string) => values.get(valid(key)) ?? null;

export const deleteItemAsync = async (key: string) => void values.delete(valid(key));

export async function setItemAsync(key: string, value: string) {
  if (typeof value !== "string" || Buffer.byteLength(value) > MAX_VALUE_BYTES) {
    throw new Error("Invalid value provided to SecureStore.");
  }
  values.set(valid(key), value);
}
