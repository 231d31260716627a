import { alignWords, sumOf } from "@english-homework/core";
import { hasHomophone, isInDictionary, soundsMissed } from "../speech/likeness";
import type { SentencePart } from "../speech/sentence-parts";
import { lettersOf } from "./shortlist";

// All are natural logarithms of a word's probability, given the audio and the words before it.
const LEAST_ON_AVERAGE = -2.5;
const LEAST_FOR_A_WORD = -10;
/** Where the speech is so clear that the model is sure of other words, they were what was said. */
const LEAST_IN_CLEAR_SPEECH = -4;
const SURE_OF_TRANSCRIPT = -0.5;

/** The share of a name's sounds that may be missing from what was heard. */
const NAME_TOLERANCE = 0.35;
const MAX_LETTERS_HEARD = { share: 1.4, more: 3 };

export interface Evidence {
  /** For each part of the item. */
  logProbabilities: number[];
  /** What the model makes of the audio with no hint, and the log-probability of all of that. */
  heard: string;
  ofHeard: number;
}

/** An item's number or a neighbour, with no pause to cut at. */
function runsIntoOtherSpeech(text: string, heard: string): boolean {
  const { reference, answer } = alignWords(text, heard, "speaking");
  const hasMoreAt = (end: number) => reference.at(end)?.matched && !answer.at(end)?.matched;
  const limit = MAX_LETTERS_HEARD.share * lettersOf(text).length + MAX_LETTERS_HEARD.more;
  return Boolean(hasMoreAt(0) || hasMoreAt(-1)) || lettersOf(heard).length > limit;
}

/** The model can't be expected to spell a name, or to tell "pear" from "pair". */
function isHeardAnyway({ text }: SentencePart, at: number, heard: string): boolean {
  const isName = (at > 0 && /^[A-Z][a-z]/.test(text)) || !isInDictionary(text);
  return hasHomophone(text, heard) || (isName && soundsMissed(text, heard) <= NAME_TOLERANCE);
}

/** Whether audio says all of an item and nothing else. A wrong clip is far worse than none. */
export function isConvincing(text: string, parts: SentencePart[], evidence: Evidence): boolean {
  const { logProbabilities, heard, ofHeard } = evidence;
  if (runsIntoOtherSpeech(text, heard)) return false;
  if (lettersOf(heard) === lettersOf(text)) return true;
  const least = ofHeard > SURE_OF_TRANSCRIPT ? LEAST_IN_CLEAR_SPEECH : LEAST_FOR_A_WORD;
  const values = parts.map((part, at) => {
    const value = logProbabilities[at] ?? -Infinity;
    return isHeardAnyway(part, at, heard) ? Math.max(value, LEAST_ON_AVERAGE) : value;
  });
  const average = sumOf(values, (value) => value) / values.length;
  return average >= LEAST_ON_AVERAGE && Math.min(...values) >= least;
}
