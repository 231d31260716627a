import type { Alignment } from "./align";
import { isShortForm } from "./saying/say-text";
import type { Span, Word } from "./words";

/** Where two texts with the same words are punctuated differently. */
export interface PunctuationSlips {
  reference: Span[];
  answer: Span[];
}

interface Gap {
  words: readonly Word[];
  /** The word after the gap. Past the last word, it is the end of the text. */
  index: number;
}

function marksIn({ words, index }: Gap, isStopOptional: boolean): string {
  let gap = words[index]?.gapBefore ?? words.at(-1)?.gapAfter ?? "";
  // A hyphen is part of a word, and a dash between figures is read with them.
  const isBetweenFigures = /^\d\d$/.test(`${words[index - 1]?.key.at(-1)}${words[index]?.key[0]}`);
  if (gap === "-" || (isBetweenFigures && gap.trim() === "-")) return "";
  if (isStopOptional) gap = gap.replace(/^\./, "");
  // A bullet or dots before the first word are the page's, not the sentence's.
  if (index === 0) gap = gap.replace(/[^"'(]/g, "");
  if (index === words.length) gap = gap.replace(/[.!?]/g, "");
  // Single or double quotes, and a comma inside or outside them, are a matter of house style.
  const marks = gap
    .replace(/[\s~*_]/g, "")
    .replaceAll("'", '"')
    .replaceAll("/", ",")
    .replace(/-+/g, "-");
  return [...marks].sort().join("");
}

/** The gap with the word that it follows, since a lone comma is too small to notice. */
function spanAround({ words, index }: Gap, text: string): Span {
  const [before, after] = [words[index - 1], words[index]];
  if (!before) return { start: 0, end: after?.end ?? 0 };
  const gap = text.slice(before.end, after?.start);
  return { start: before.start, end: before.end + gap.trimEnd().length };
}

/** Compares the punctuation before each match and at the end, where every word has its match. */
export function punctuationSlips(
  { reference, answer, matches }: Alignment,
  referenceText: string,
  answerText: string,
): PunctuationSlips {
  const slips: PunctuationSlips = { reference: [], answer: [] };
  for (const { from, answerFrom } of [
    ...matches,
    { from: reference.length, answerFrom: answer.length },
  ]) {
    const expected = { words: reference, index: from };
    const given = { words: answer, index: answerFrom };
    if (marksIn(expected, false) === marksIn(given, false)) continue;
    const afterShortForm = isShortForm(reference, from - 1) || isShortForm(answer, answerFrom - 1);
    if (afterShortForm && marksIn(expected, true) === marksIn(given, true)) continue;
    slips.reference.push(spanAround(expected, referenceText));
    slips.answer.push(spanAround(given, answerText));
  }
  return slips;
}
