import { createHash } from "node:crypto";
import type { ItemsTable } from "../db/tables";
import type { Voice } from "../voice-choice";

/** Everything that decides how a synthesised clip sounds, besides the voice. */
export interface Utterance {
  text: string;
  /** The textbook's own way to say it. */
  sayAs?: string | undefined;
  /** A word card's meaning, which tells words that are spelt alike apart. */
  meaning?: string | undefined;
  /** Only this word of the text is said. */
  wordIndex?: number | undefined;
}

export type SpokenItem = Pick<ItemsTable, "kind" | "english" | "translation" | "sayAs">;

export function utteranceOf({ kind, english, translation, sayAs }: SpokenItem): Utterance {
  const meaning = kind === "word" ? translation : undefined;
  return { text: english, sayAs: sayAs ?? undefined, meaning };
}

export const SYNTHESISED_FOLDER = "synthesised/";

export function synthesisedKey(voice: Voice, { text, sayAs, meaning, wordIndex }: Utterance) {
  const sound = JSON.stringify([text, sayAs, meaning, wordIndex]);
  return `${SYNTHESISED_FOLDER}${voice.id}/${createHash("sha256").update(sound).digest("hex")}.mp3`;
}
