import { createHash } from "node:crypto";
import { makePlayable } from "./make-playable";

const MAX_CLIP_SECONDS = 60;

interface Clip {
  /** Where the clip belongs in the file store. The same sound always gets the same key. */
  key: string;
  bytes: Uint8Array;
}

/** Checks an academy's own recording of a word or sentence. Throws `UnusableAudio`. */
export async function checkClip(file: Uint8Array): Promise<Clip> {
  const { bytes, extension } = await makePlayable(file, MAX_CLIP_SECONDS);
  return { key: `clips/${createHash("sha256").update(bytes).digest("hex")}.${extension}`, bytes };
}
