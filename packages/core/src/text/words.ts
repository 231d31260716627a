import { labelsIn, withoutLabels } from "./labels";
import { foldLookalikes, isPlainText } from "./normalise";
import { remembering } from "./remembering";
import { commonSpelling } from "./spellings";

export interface Span {
  start: number;
  end: number;
}

export interface Word extends Span {
  /** As written, with lookalike characters folded. */
  text: string;
  /** What the word is compared by. */
  key: string;
  /** The spaces and punctuation on each side, up to the next word. */
  gapBefore: string;
  gapAfter: string;
}

const LETTERS = String.raw`[\p{L}\p{N}][\p{L}\p{N}\p{M}]*(?:'[\p{L}\p{N}]+)*`;
const INITIALS = String.raw`[a-z](?:\.[a-z](?![\p{L}\p{N}']))+`;
const PER_UNIT = String.raw`k?m/[hs]\b`;
// Not raw text, so that the web build can escape ₩ (see scripts/web/narrow-scripts.ts).
const CURRENCY = "[$£€₩¥]";
const SIGN_AFTER = String.raw`°(?:[cf]\b)?|[%¢]|${CURRENCY}(?! ?\d)`;
const NUMERAL =
  String.raw`(?:${CURRENCY} ?|[#\\])?\d+(?:,\d{3}(?!\d))*(?:[.:/]\d+)*` +
  `(?:${SIGN_AFTER}|${INITIALS}|${PER_UNIT}|'?${LETTERS})?`;
const WORD = new RegExp(
  [NUMERAL, INITIALS, PER_UNIT, LETTERS, SIGN_AFTER, "[&+=@×÷]"].join("|"),
  "giu",
);
const ENDS_IN_MINUS = /[\s(]-$/;
const FIRST_TO_LAST_LETTER = /[\p{L}\p{N}](?:.*[\p{L}\p{N}\p{M}])?/u;

/** Where a chunk of text has its word, once the punctuation at its edges is left out. */
export function wordSpanIn(chunk: string, offset: number): Span | null {
  // Some marks typed for an apostrophe are letters to Unicode.
  const match = FIRST_TO_LAST_LETTER.exec(chunk.replace(/[ʼʻʹˈˊˋꞌ]/g, "'"));
  if (!match) return null;
  const start = offset + match.index;
  return { start, end: start + match[0].length };
}

/** The text with its lookalikes folded, and the way back from a place in it to the original. */
function fold(text: string) {
  if (isPlainText(text)) return { folded: text, spanOf: (span: Span) => span };
  const foldCharacter = remembering(foldLookalikes);
  let folded = "";
  const origins: Span[] = [];
  for (const { 0: character, index } of text.matchAll(/[^]\p{M}*/gu)) {
    folded += foldCharacter(character);
    const origin = { start: index, end: index + character.length };
    while (origins.length < folded.length) origins.push(origin);
  }
  const spanOf = ({ start, end }: Span) => ({
    start: origins[start]?.start ?? 0,
    end: origins[end - 1]?.end ?? 0,
  });
  return { folded, spanOf };
}

export function keyOf(word: string): string {
  const lower = word.toLowerCase();
  return /\d/.test(lower) ? lower.replace(/[, ]/g, "") : commonSpelling(lower.replaceAll(".", ""));
}

/** The speakers' labels of a sentence, which an answer to it may repeat at no cost. */
export const speakersOf = (sentence: string): string[] => labelsIn(foldLookalikes(sentence));

/** The words that a score counts. A numeral keeps its sign, and a hyphen parts two words. */
export function splitWords(text: string, speakers = speakersOf(text)): Word[] {
  const { folded, spanOf } = fold(text);
  const spoken = withoutLabels(folded, speakers);
  const words: Word[] = [];
  let end = 0;
  for (const match of spoken.matchAll(WORD)) {
    const isNegative =
      /^\d/.test(match[0]) &&
      ENDS_IN_MINUS.test(match.index === 1 ? ` ${spoken[0]}` : spoken.slice(end, match.index));
    const start = match.index - Number(isNegative);
    const gapBefore = spoken.slice(end, start);
    end = match.index + match[0].length;
    const written = spoken.slice(start, end);
    const previous = words.at(-1);
    if (previous) previous.gapAfter = gapBefore;
    const span = spanOf({ start, end });
    words.push({
      start: span.start,
      end: span.end,
      text: written,
      key: keyOf(written),
      gapBefore,
      gapAfter: "",
    });
  }
  const last = words.at(-1);
  if (last) last.gapAfter = spoken.slice(end);
  return words;
}
