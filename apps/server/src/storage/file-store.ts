import type { Readable } from "node:stream";

/** Both ends are included, as in an HTTP `Range` header. */
interface ByteRange {
  start: number;
  end: number;
}

/** Private storage for audio. Keys are slash-separated paths such as `clips/1f3a.mp3`. */
export interface FileStore {
  /** Resolves once the whole file is durable. A reader never sees part of one. */
  put(key: string, bytes: Uint8Array): Promise<void>;
  /** The size in bytes, or `null` where there is no such file. */
  size(key: string): Promise<number | null>;
  /** Rejects where there is no such file. */
  read(key: string, range?: ByteRange): Promise<Readable>;
  /** Removing a file that is not there succeeds. */
  remove(key: string): Promise<void>;
  /** Removes all under a folder such as `recordings/7/`, with any write that a crash cut short. */
  removeFolder(folder: `${string}/`): Promise<void>;
  /** Every key that starts with `prefix`, sorted. */
  list(prefix: string): Promise<string[]>;
  close(): void;
}

const KEY_SEGMENT = /^\w[\w.-]*$/;

/** Keeps keys inside the store, and equally valid on every file system and in a bucket. */
export function checkedKey(key: string): string {
  if (!key.split("/").every((segment) => KEY_SEGMENT.test(segment))) {
    throw new Error(`Not a valid storage key: ${JSON.stringify(key)}`);
  }
  return key;
}
