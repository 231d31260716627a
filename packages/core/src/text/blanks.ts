import { alignReadTexts, hasSameWords } from "./align";
import { foldLookalikes, normalise } from "./normalise";
import { readText, type ReadText } from "./readings";
import { markSpans, type Segment } from "./segments";
import { splitWords, wordSpanIn, type Span } from "./words";

export interface BlankedSentence {
  english: string;
  /** Positions among the sentence's space-separated words, from 0. */
  blankWordIndexes: number[];
  /** Those of them that hide a sign or a possessive apostrophe too, which must then be typed. */
  signedBlanks?: number[];
}

export interface CheckedBlank extends Span {
  matched: boolean;
}

export const BLANK_SEPARATOR = "\n";

const SIGN_BEFORE = /(?:^[-−]|[$£€₩¥#＄￦\\])$/;
const SIGN_AFTER = /^[%％¢°º℃℉$£€₩¥]/;

/** A word with its sign or possessive apostrophe: `$5`, `50%`, `parents'`. */
export function withSigns(english: string, { start, end }: Span): Span {
  const [before, word, after] = [
    english.slice(0, start),
    english.slice(start, end),
    english.slice(end),
  ];
  const isQuoted = /(^|\s)'/.test(foldLookalikes(before));
  const isPossessive = /s$/i.test(word) && foldLookalikes(after.charAt(0)) === "'" && !isQuoted;
  const isSigned = /^\d/.test(word) && SIGN_BEFORE.test(before.split(/\s/).at(-1) ?? "");
  return {
    start: start - Number(isSigned),
    end: end + Number(isPossessive || (/\d$/.test(word) && SIGN_AFTER.test(after))),
  };
}

export function blankSpans({ english, blankWordIndexes, signedBlanks }: BlankedSentence): Span[] {
  return [...english.matchAll(/\S+/g)].flatMap((chunk, index) => {
    const span = blankWordIndexes.includes(index) && wordSpanIn(chunk[0], chunk.index);
    if (!span) return [];
    return signedBlanks?.includes(index) ? withSigns(english, span) : span;
  });
}

/** The sentence in pieces, with the blanks marked. */
export function blankSegments(sentence: BlankedSentence): Segment[] {
  return markSpans(sentence.english, blankSpans(sentence));
}

const readAlone = (text: string, isModel: boolean) =>
  readText(splitWords(text, []), "dictation", isModel);

/** The words of a blank as the sentence around them has them read: in `May [5]`, "fifth". */
function readWithin({ words, readings }: ReadText, { start, end }: Span): ReadText {
  const from = words.findIndex((word) => word.end > start);
  const to = words.findLastIndex((word) => word.start < end) + 1;
  return {
    words: words.slice(from, to),
    readings: readings
      .slice(from, to)
      .map((found, at) => found.filter(({ length }) => from + at + length <= to)),
  };
}

function fillsBlank(expected: string, inSentence: ReadText, typed: string): boolean {
  if (typed === "") return false;
  if (normalise(expected) === normalise(typed)) return true;
  if (normalise(expected).endsWith("'") && !/s'/.test(normalise(typed))) return false;
  const given = readAlone(typed, false);
  const isSameAs = (model: ReadText) => hasSameWords(alignReadTexts(model, given, "dictation"));
  if (isSameAs(inSentence)) return true;
  // In `$[5]` the sentence has a word that the blank has only part of.
  const isPart = inSentence.words.some(({ text }) => !expected.includes(text));
  return isPart && isSameAs(readAlone(expected, true));
}

export function checkBlanks(sentence: BlankedSentence, answer: string): CheckedBlank[] {
  const { english } = sentence;
  const typed = answer.split(BLANK_SEPARATOR);
  const whole = readAlone(english, true);
  return blankSpans(sentence).map((span, index) => ({
    ...span,
    matched: fillsBlank(
      english.slice(span.start, span.end),
      readWithin(whole, span),
      typed[index] ?? "",
    ),
  }));
}
