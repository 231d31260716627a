import { existsSync } from "node:fs";
import { join } from "node:path";
import type { Settings } from "./settings";

/** The natural voice's folder. `fetch-voice` writes the graph last, once the others are checked. */
export const VOICE_FILES = {
  model: "model.onnx",
  tokeniser: "tokenizer.json",
  graph: "graph-2.onnx",
};

/** Raise a number when that voice's sound changes, so that its clips are made afresh. */
const VOICE_IDS = { natural: "kokoro-3", packaged: "flite-5" };

export interface Voice {
  name: keyof typeof VOICE_IDS;
  /** Part of each synthesised clip's key and address. */
  id: string;
  /** Where the natural voice is, or would be. */
  folder: string;
}

type VoiceSettings = Pick<Settings, "voice" | "voiceDir">;

export function chooseVoice({ voice, voiceDir: folder }: VoiceSettings): Voice {
  const isFetched = Object.values(VOICE_FILES).every((file) => existsSync(join(folder, file)));
  const name = voice === "natural" && isFetched ? "natural" : "packaged";
  return { name, id: VOICE_IDS[name], folder };
}
