import { sumOf } from "@english-homework/core";
import { withLock } from "@/services/locks";
import type { KeyValueStorage } from "@/services/storage/device-storage";

const VERSION = 1;
/** Fifty of the longest possible answers are still far below Android's 2 MB for one value. */
const CHUNK_SIZE = 50;
const NUMBER_WIDTH = 8;

interface Chunk<Entry> {
  version: number;
  entries: Entry[];
}

interface ChunkedListOptions<Entry> {
  storage: KeyValueStorage;
  /** Starts each of the list's keys. */
  name: string;
  idOf: (entry: Entry) => string;
}

/**
 * An ordered list on disk, with a copy in memory. An append costs the same however long it is.
 * Each write starts from what is on disk, under a lock, so tabs can share it, and a chunk that
 * cannot be read is never written.
 */
export function createChunkedList<Entry>({ storage, name, idOf }: ChunkedListOptions<Entry>) {
  const prefix = `${name}/`;
  const chunks = new Map<string, Entry[]>();
  let intact = true;
  const idsOf = (entries?: Entry[]) => entries?.map(idOf).join();

  async function read(key: string): Promise<Entry[]> {
    const chunk = await storage.get<Chunk<Entry>>(key);
    if (chunk && chunk.version !== VERSION) throw new Error(`${key} is of an unknown version`);
    return chunk?.entries ?? [];
  }

  async function write(key: string, entries: Entry[]) {
    if (entries.length === 0) {
      await storage.remove([key]);
      chunks.delete(key);
    } else {
      await storage.set(key, { version: VERSION, entries } satisfies Chunk<Entry>);
      chunks.set(key, entries);
    }
  }

  // The number orders the chunks. The id keeps another tab from taking a new chunk for an old one.
  function keyAfter(lastKey: string | undefined, first: Entry): string {
    const number = Number(lastKey?.slice(prefix.length, prefix.length + NUMBER_WIDTH) ?? 0) + 1;
    return `${prefix}${String(number).padStart(NUMBER_WIDTH, "0")}-${idOf(first)}`;
  }

  async function refreshChunk(key: string): Promise<boolean> {
    const known = chunks.get(key);
    if (known?.length === CHUNK_SIZE) return false;
    const entries = await read(key);
    chunks.set(key, entries);
    return idsOf(entries) !== idsOf(known);
  }

  async function reload(): Promise<boolean> {
    const keys = await storage.keys(prefix).catch(() => undefined);
    intact = keys !== undefined;
    if (!keys) return false;
    const present = new Set(keys);
    const gone = [...chunks.keys()].filter((key) => !present.has(key));
    for (const key of gone) chunks.delete(key);
    const reads = await Promise.allSettled(keys.map(refreshChunk));
    intact = reads.every(({ status }) => status === "fulfilled");
    return gone.length > 0 || reads.some((read) => read.status === "fulfilled" && read.value);
  }

  async function append(entry: Entry): Promise<boolean> {
    const keys = await storage.keys(prefix);
    const lastKey = keys.at(-1);
    const last = lastKey ? await read(lastKey).catch(() => undefined) : undefined;
    const inStep =
      keys.join() === [...chunks.keys()].sort().join() &&
      (!lastKey || idsOf(last) === idsOf(chunks.get(lastKey)));
    if (lastKey && last && last.length < CHUNK_SIZE) await write(lastKey, [...last, entry]);
    else await write(keyAfter(lastKey, entry), [entry]);
    return inStep;
  }

  async function remove(ids: ReadonlySet<string>) {
    const stays = (entry: Entry) => !ids.has(idOf(entry));
    for (const [key, entries] of [...chunks]) {
      if (!entries.every(stays)) await write(key, (await read(key)).filter(stays));
    }
  }

  const locked = <T>(task: () => Promise<T>) => withLock(`list/${name}`, task);
  return {
    /** Catches up with the disk. True if that changed anything. Never rejects. */
    reload: () => locked(reload),
    /** True if it found the disk as this copy has it, so that a `reload` would add nothing. */
    append: (entry: Entry) => locked(() => append(entry)),
    remove: (ids: ReadonlySet<string>) => locked(() => remove(ids)),
    entries: (): Entry[] => [...chunks.keys()].sort().flatMap((key) => chunks.get(key) ?? []),
    /** Looks at the latest entries first. */
    has: (id: string) =>
      [...chunks.values()].reverse().some((entries) => entries.some((entry) => idOf(entry) === id)),
    size: () => sumOf([...chunks.values()], (entries) => entries.length),
    /** False while part of the list cannot be read. */
    isIntact: () => intact,
  };
}
