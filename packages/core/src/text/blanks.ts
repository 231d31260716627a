import { markSpans, type Segment } from "./segments";
import { wordSpanIn, type Span } from "./words";

export interface BlankedSentence {
  english: string;
  /** Positions among the sentence's space-separated words, from 0. */
  blankWordIndexes: number[];
}

export const BLANK_SEPARATOR = "\n";

export function blankSpans({ english, blankWordIndexes }: BlankedSentence): Span[] {
  return [...english.matchAll(/\S+/g)]
    .filter((_, index) => blankWordIndexes.includes(index))
    .flatMap((chunk) => wordSpanIn(chunk[0], chunk.index) ?? []);
}

/** The sentence in pieces, with the blanks marked. */
export function blankSegments(sentence: BlankedSentence): Segment[] {
  return markSpans(sentence.english, blankSpans(sentence));
}
