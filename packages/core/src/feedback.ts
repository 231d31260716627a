import type { MarkableItem } from "./corrected-marks";
import { closestModel, type GivenAnswer, type ScoredItem } from "./scoring";
import type { ActivityType } from "./teaching";
import { alignWords, hasSameWords } from "./text/align";
import { BLANK_SEPARATOR, blankSpans, checkBlanks } from "./text/blanks";
import { punctuationSlips } from "./text/punctuation";
import type { Comparison } from "./text/readings";
import { markSpans, type Segment } from "./text/segments";
import type { Span } from "./text/words";
import { isNumberInDigits } from "./vocabulary";

/** Where a typed answer differs from the model answer that it came closest to. */
export interface Differences {
  /** The model answer, with the missed words or punctuation marked. */
  model: Segment[];
  /** A typed sentence, with its wrong and added words or punctuation marked. */
  written: Segment[];
  onlyPunctuation: boolean;
  /** Whether each blank was filled right. */
  blanks: boolean[];
}

const unmatched = (words: (Span & { matched: boolean })[]) => words.filter((word) => !word.matched);

function slipsIn(reference: string, answer: string, comparison: Comparison) {
  const alignment = alignWords(reference, answer, comparison);
  if (comparison === "composition" && hasSameWords(alignment)) {
    const slips = punctuationSlips(alignment, reference, answer);
    return { ...slips, onlyPunctuation: slips.reference.length > 0 };
  }
  return {
    reference: unmatched(alignment.reference),
    answer: unmatched(alignment.answer),
    onlyPunctuation: false,
  };
}

export function markDifferences(
  item: MarkableItem,
  { activityType, answer }: GivenAnswer,
): Differences {
  if (activityType === "fillBlank") {
    const blanks = checkBlanks(item, answer);
    const model = markSpans(item.english, unmatched(blanks));
    return {
      model,
      written: [],
      onlyPunctuation: false,
      blanks: blanks.map(({ matched }) => matched),
    };
  }
  const comparison = activityType === "composition" ? activityType : "dictation";
  const accepted = item.accepted?.filter((other) => other.activityType === activityType) ?? [];
  const others = [...(item.alternatives ?? []), ...accepted.map((other) => other.answer)];
  const alternatives = activityType === "composition" ? others : [];
  const { model } = closestModel({ ...item, alternatives }, comparison, answer);
  const slips = slipsIn(model, answer, comparison);
  return {
    model: markSpans(model, slips.reference),
    written: markSpans(answer, slips.answer),
    onlyPunctuation: slips.onlyPunctuation,
    blanks: [],
  };
}

/** The book's sentence, with each place marked that any of the answers missed. */
export function markMissedWords(
  item: ScoredItem,
  activityType: ActivityType,
  answers: string[],
): Segment[] {
  if (activityType === "vocab") return markSpans(item.english, []);
  const missed = answers.flatMap((answer): Span[] =>
    activityType === "fillBlank"
      ? unmatched(checkBlanks(item, answer))
      : slipsIn(item.english, answer, activityType).reference,
  );
  return markSpans(
    item.english,
    missed.sort((a, b) => a.start - b.start || b.end - a.end),
  );
}

/** A transcript, with the words marked that are not the sentence's. */
export function markExtraWords(reference: string, heard: string): Segment[] {
  return markSpans(heard, slipsIn(reference, heard, "speaking").answer);
}

/** Digits where a blank or a spelling test has a number in letters. The app asks again. */
export function shouldBeSpeltOut(item: ScoredItem, { activityType, answer }: GivenAnswer): boolean {
  if (activityType === "vocab") return isNumberInDigits(item.english, answer);
  if (activityType !== "fillBlank") return false;
  const typed = answer.split(BLANK_SEPARATOR);
  return blankSpans(item).some(({ start, end }, index) =>
    isNumberInDigits(item.english.slice(start, end), typed[index] ?? ""),
  );
}
