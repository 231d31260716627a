import { createHash } from "node:crypto";
import type { FileStore } from "../storage/file-store";

/** Raise it when the voice changes, so that clips are made afresh. */
const VOICE_VERSION = 1;

/** Gives the key of a text's clip, making it on first use. Simultaneous callers share the work. */
export function synthesisedClips(files: FileStore, speak: (text: string) => Promise<Uint8Array>) {
  const underWay = new Map<string, Promise<string>>();

  async function storeIfMissing(key: string, text: string): Promise<string> {
    if ((await files.size(key)) === null) await files.put(key, await speak(text));
    return key;
  }

  return (text: string): Promise<string> => {
    const digest = createHash("sha256").update(text).digest("hex");
    const key = `synthesised/${VOICE_VERSION}/${digest}.mp3`;
    const work = underWay.get(key) ?? storeIfMissing(key, text).finally(() => underWay.delete(key));
    underWay.set(key, work);
    return work;
  };
}
