import { MAX_ANSWER_LENGTH, type Recognition, type Word } from "@english-homework/core";
import type { Examined, ExaminedPart } from "./examine";
import type { Features } from "./features";

/** The share of a foreign word's sounds that may be missing from what was heard in its place. */
const FOREIGN_TOLERANCE = 0.35;
/** A word that passes with a lower log-probability than this has passed only narrowly. */
const UNCLEAR_BELOW = -2;

/** Fitted by `npm run fit:speech`. */
export interface Judgement {
  /** A logistic regression, which gives the log-odds that a word was read well. */
  weights: Features;
  /** The least log-odds that pass. */
  threshold: number;
  /** The least likelihood that passes, or a good reader could get away with any wrong word. */
  floor: number;
}

export type Verdict = "clear" | "unclear" | "missed";

export function logOddsOf(features: Features, weights: Features): number {
  let sum = 0;
  let name: keyof Features;
  for (name in weights) sum += weights[name] * features[name];
  return sum;
}

export function verdictOn(part: ExaminedPart, { weights, threshold, floor }: Judgement): Verdict {
  const { matched, isForeign, soundsMissed, logProbability, features } = part;
  if (matched) return "clear";
  if (isForeign) {
    const wasSaid =
      soundsMissed <= FOREIGN_TOLERANCE || (soundsMissed < 1 && logProbability >= floor);
    return wasSaid ? "clear" : "missed";
  }
  if (logProbability < floor || logOddsOf(features, weights) < threshold) return "missed";
  if (logProbability >= UNCLEAR_BELOW) return "clear";
  // With no trace in the transcript either, it was left out.
  return features.noWordHeard && features.noSoundHeard ? "missed" : "unclear";
}

/** Quotes and brackets are left out, since their other halves may be. */
function followedBy(text: string, gap: string): string {
  return /^[-~/]$/.test(gap) ? text + gap : `${text}${gap.replace(/[^,.!?;:]/g, "")} `;
}

const spell = (words: Word[] = []) =>
  words.map(({ text, gapAfter }) => followedBy(text, gapAfter)).join("");

/** The sentence's own words where they are accepted, and elsewhere what was plainly heard. */
export function judge({ parts, added }: Examined, judgement: Judgement): Recognition {
  const judged = parts.map((part) => ({ part, verdict: verdictOn(part, judgement) }));
  const pieces = judged.map(
    ({ verdict, part: { heard, written, writtenGap } }, at) =>
      spell(added[at]) + (verdict === "missed" ? spell(heard) : followedBy(written, writtenGap)),
  );
  return {
    // The app sends this text back as its answer, which has a limit.
    recognisedText: (pieces.join("") + spell(added.at(-1))).slice(0, MAX_ANSWER_LENGTH).trim(),
    unclearWords: judged.flatMap(({ part, verdict }) =>
      verdict === "unclear" ? part.wordIndexes : [],
    ),
  };
}
