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
/** Of the item's own. */
const LETTERS_HEARD = { least: 0.6, most: 1.5 };
const SPARE_LETTERS = 2;
/** What the model writes for music, of which the detector is never quite this sure. */
const INVENTED = /^(you|thankyou)$/;
const SURELY_SPEECH = 0.98;

export interface Evidence {
  /** The detector's highest probability of speech. */
  certainty: number;
  /** For each part of the item. */
  logProbabilities: number[];
  /** What the model makes of the audio with no hint, and the log-probability of all of that. */
  heard: string;
  ofHeard: number;
}

/** The end of a run at which more was heard than the item, such as its number or a neighbour. */
export function edgeWithMore(text: string, heard: string): "first" | "last" | undefined {
  const { reference, answer } = alignWords(text, heard, "speaking");
  const hasMoreAt = (end: number) => reference.at(end)?.matched && !answer.at(end)?.matched;
  return hasMoreAt(0) ? "first" : hasMoreAt(-1) ? "last" : undefined;
}

/** The model can't be expected to spell a name, or to tell "pear" from "pair". */
function isHeardAnyway({ text }: SentencePart, at: number, heard: string): boolean {
  const isName = (at > 0 && /^[A-Z][a-z]/.test(text)) || !isInDictionary(text);
  return hasHomophone(text, heard) || (isName && soundsMissed(text, heard) <= NAME_TOLERANCE);
}

/** Whether audio says all of an item and nothing else. A wrong clip is far worse than none. */
export function isConvincing(text: string, parts: SentencePart[], evidence: Evidence): boolean {
  const { logProbabilities, heard, ofHeard } = evidence;
  const [wanted, given] = [lettersOf(text), lettersOf(heard)];
  if (INVENTED.test(given) && evidence.certainty < SURELY_SPEECH) return false;
  if (given === wanted) return true;
  const isOfItsLength =
    given.length >= LETTERS_HEARD.least * wanted.length &&
    given.length <= LETTERS_HEARD.most * wanted.length + SPARE_LETTERS;
  if (!isOfItsLength || edgeWithMore(text, heard)) return false;
  // A lone word has no other words to vouch for it, and "truck" can pass for "track".
  if (parts.length === 1) return parts.every((part) => isHeardAnyway(part, 0, heard));
  const least = ofHeard > SURE_OF_TRANSCRIPT ? LEAST_IN_CLEAR_SPEECH : LEAST_FOR_A_WORD;
  const values = parts.map((part, at) => {
    const value = logProbabilities[at] ?? -Infinity;
    return isHeardAnyway(part, at, heard) ? Math.max(value, LEAST_ON_AVERAGE) : value;
  });
  const average = sumOf(values, (value) => value) / values.length;
  return average >= LEAST_ON_AVERAGE && Math.min(...values) >= least;
}
