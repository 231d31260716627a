/** Android reads a row through a cursor window of this size. Writes have no such limit. */
const CURSOR_WINDOW_BYTES = 2 * 1024 * 1024;

type Operation = "read" | "write";

const values = new Map<string, string>();
let fails: (operation: Operation, key: string) => boolean = () => false;

export const asyncStorage = {
  values,
  /** Makes the matching reads or writes reject, until called again. */
  failWhen(test: typeof fails) {
    fails = test;
  },
  reset() {
    values.clear();
    fails = () => false;
  },
};

export default {
  async getItem(key: string) {
    const value = values.get(key) ?? null;
    if (fails("read", key)) throw new Error("disk I/O error");
    if (value && Buffer.byteLength(value) > CURSOR_WINDOW_BYTES) {
      throw new Error("Row too big to fit into CursorWindow");
    }
    return value;
  },
  async setItem(key: string, value: string) {
    if (fails("write", key)) throw new Error("database or disk is full");
    values.set(key, value);
  },
  removeItem: async (key: string) => void values.delete(key),
  async multiRemove(keys: string[]) {
    if (keys.length === 0) throw new Error("[AsyncStorage] At least one key is needed");
    keys.forEach((key) => values.delete(key));
  },
  getAllKeys: async () => [...values.keys()],
};
