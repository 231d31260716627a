import { foldLookalikes } from "./normalise";
import { spellingsOf } from "./numerals";

export interface Span {
  start: number;
  end: number;
}

export interface Word extends Span {
  /** What the word is compared by. */
  key: string;
  /** For a numeral, each run of words that says it. */
  spellings: string[][];
}

// A comma stays inside a word only before a digit, as in 1,000.
const BETWEEN_SEPARATORS = /(?:[^\s\p{Pd}−,;!?…/]|,(?=\d{3}))+/gu;
const FIRST_TO_LAST_LETTER = /[\p{L}\p{N}](?:.*[\p{L}\p{N}\p{M}])?/u;

/** Where a chunk of text has its word, once the punctuation at its edges is left out. */
export function wordSpanIn(chunk: string, offset: number): Span | null {
  const match = FIRST_TO_LAST_LETTER.exec(chunk);
  if (!match) return null;
  const start = offset + match.index;
  return { start, end: start + match[0].length };
}

export function splitWords(text: string): Word[] {
  const words: Word[] = [];
  for (const chunk of text.matchAll(BETWEEN_SEPARATORS)) {
    const span = wordSpanIn(chunk[0], chunk.index);
    if (!span) continue;
    const { start, end } = span;
    const key = foldLookalikes(text.slice(start, end));
    words.push({ start, end, key, spellings: spellingsOf(key, text[start - 1], text[end]) });
  }
  return words;
}
