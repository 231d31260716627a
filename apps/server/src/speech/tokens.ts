import tokenizer from "llama-tokenizer-js";

export const START_TOKEN = 1;
export const END_TOKEN = 2;
/** Below are control and raw-byte tokens, and from the vocabulary's end on, Moonshine's timestamps. */
const FIRST_TEXT_TOKEN = 259;

/** A token that starts a word starts with a space. */
export function textOf(token: number): string {
  return token < FIRST_TEXT_TOKEN ? "" : (tokenizer.vocabById[token] ?? "").replaceAll("▁", " ");
}

export function tokensOf(word: string): number[] {
  return tokenizer.encode(word, false, true);
}
