import { closestModel, type ScoredItem } from "./scoring";
import type { ActivityType } from "./teaching";
import { alignWords, hasSameWords } from "./text/align";
import { checkBlanks } from "./text/blanks";
import { punctuationSlips } from "./text/punctuation";
import type { Comparison } from "./text/readings";
import { markSpans, type Segment } from "./text/segments";
import type { Span } from "./text/words";

/** What differs between a typed sentence and the model answer that it came closest to. */
export interface Differences {
  /** The model answer, with the missed words or punctuation marked. */
  model: Segment[];
  /** The answer, with its wrong and added words or punctuation marked. */
  written: Segment[];
  onlyPunctuation: boolean;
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
  item: ScoredItem,
  activityType: "dictation" | "composition",
  answer: string,
): Differences {
  const { model } = closestModel(item, activityType, answer);
  const slips = slipsIn(model, answer, activityType);
  return {
    model: markSpans(model, slips.reference),
    written: markSpans(answer, slips.answer),
    onlyPunctuation: slips.onlyPunctuation,
  };
}

/** True when the words are the model answer's own, so only punctuation is left to blame. */
export function differsOnlyInPunctuation(reference: string, answer: string): boolean {
  return slipsIn(reference, answer, "composition").onlyPunctuation;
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
