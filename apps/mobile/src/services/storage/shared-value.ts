import { withLock } from "@/services/locks";
import { mergeChanges } from "@/utils/merge-changes";
import type { KeyValueStorage } from "./device-storage";

interface SharedValueOptions<State> {
  storage: KeyValueStorage;
  key: string;
  version: number;
  initial: State;
  /** The keys whose objects are replaced whole, and never mixed. */
  whole: readonly string[];
  get(): State;
  set(state: State): void;
}

/**
 * Keeps a state in step with a stored value that other tabs change too. A value that can't be read
 * is left as it is, and changes go to a spare key until it can.
 */
export function createSharedValue<State>({
  storage,
  key,
  version,
  initial,
  whole,
  get,
  set,
}: SharedValueOptions<State>) {
  const spareKey = `${key}/spare`;
  const merge = (base: State, mine: State, theirs: State) =>
    mergeChanges(base, mine, theirs, whole);
  /** As it was when it was last read or written. */
  let base = initial;

  /** Null if it can't be read. */
  async function read(name: string): Promise<State | null> {
    const copy = await storage.get<{ version: number; state: State }>(name).catch(() => null);
    if (copy === undefined) return initial;
    return copy?.version === version ? { ...initial, ...copy.state } : null;
  }

  async function sync() {
    const [main, spare] = await Promise.all([read(key), read(spareKey)]);
    if (!main && !spare) throw new Error(`${key} can't be read`);
    const stored = merge(initial, spare ?? initial, main ?? initial);
    const mine = get();
    const merged = merge(
      base,
      mine,
      JSON.stringify(stored) === JSON.stringify(base) ? base : stored,
    );
    const retiresSpare = main && spare && spare !== initial;
    if (mine !== base || retiresSpare)
      await storage.set(main ? key : spareKey, { version, state: merged });
    if (retiresSpare) await storage.remove([spareKey]);
    base = merged;
    if (merged !== mine) set(merge(mine, get(), merged));
  }

  /** Writes this tab's changes and takes in the others'. */
  return () => withLock(`value/${key}`, sync);
}
