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

/** A lone space isn't among them, since it starts a numeral. */
export const PUNCTUATION_TOKENS = tokenizer.vocabById.flatMap((_, token) =>
  /^(?! $)[^\p{L}\p{N}']+$/u.test(textOf(token)) ? token : [],
);

/** The first token of the word with its first letter in the other case, if the rest are the same. */
export function otherCaseTokenOf(word: string): number | undefined {
  const initial = word.charAt(0);
  const flipped = initial === initial.toUpperCase() ? initial.toLowerCase() : initial.toUpperCase();
  const [own, ...rest] = tokensOf(word);
  const [other, ...otherRest] = tokensOf(flipped + word.slice(1));
  return other !== own && otherRest.join() === rest.join() ? other : undefined;
}
