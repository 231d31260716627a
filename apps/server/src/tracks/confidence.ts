// Every likelihood here is the natural logarithm of a probability, given the audio and the words before.
import { sumOf } from "@english-homework/core";
import { hasHomophone, isInDictionary, soundsMissed } from "../speech/likeness";
import type { SentencePart } from "../speech/sentence-parts";
import { atEdges, hasMore, type Difference } from "./differences";
import { lettersOf } from "./shortlist";

/**
 * How unlikely an item's words may be where others were heard, from ones that sound just alike to
 * ones that share no sound. In clear speech, what the model hears is what was said.
 */
const LEAST = {
  clear: { alike: -5, unlike: -2 },
  unclear: { alike: -12, unlike: -7 },
};
/** How much longer than the right words a mishearing at either end may be. */
export const SPARE_LETTERS = { clear: 5, unclear: 9 };
const LEAST_ON_AVERAGE = -4;
/** Of its own transcript of a sentence. It gives about -0.05 to a clear voice, and -1 to a learner. */
const SURE_OF_TRANSCRIPT = -0.25;
/** The share of a name's sounds that may be missing from what was heard. */
const NAME_TOLERANCE = 0.35;
/** What the model writes for music, of which the detector is never quite this sure. */
const INVENTED = /^(you|thankyou)$/;
export const SURELY_SPEECH = 0.98;

export type Speech = keyof typeof LEAST;

export interface Evidence {
  /** The detector's highest probability of speech. */
  certainty: number;
  /** For each part of the item, and then for the speech ending there. */
  likelihoods: number[];
  /** What the model makes of the audio with no hint, and the likelihood of all of that. */
  heard: string;
  ofHeard: number;
  differences: Difference[];
  /** Less was heard than the item has at one end, and the speech goes on there. */
  mayBeCutOff: boolean;
}

interface Wording {
  letters: string;
  parts: SentencePart[];
}

/** How well the model follows a track's speakers, going by the sentences found in it. */
export function speechOf(found: [Wording, Evidence][]): Speech {
  // It is unsure of names and of lone words, however well they are said.
  const plain = found.filter(
    ([{ parts }]) => parts.length > 1 && parts.every(({ text }) => isInDictionary(text)),
  );
  const unsure = plain.filter(([, { ofHeard }]) => ofHeard < SURE_OF_TRANSCRIPT);
  return unsure.length > Math.max(1, plain.length / 3) ? "unclear" : "clear";
}

const unlikenessOf = ({ wanted, heard }: Difference) =>
  Math.max(soundsMissed(wanted, heard), soundsMissed(heard, wanted));

/** The model can't be expected to spell a name, or to tell "pear" from "pair". */
function isSpeltOtherwise(difference: Difference, parts: SentencePart[]): boolean {
  const { wanted, heard, from, to } = difference;
  if (!heard.includes(" ") && hasHomophone(wanted, heard)) return true;
  const isName = ({ text }: SentencePart, at: number) =>
    (from + at > 0 && /^[A-Z][a-z]/.test(text)) || !isInDictionary(text);
  return (
    parts.slice(from, to).some(isName) &&
    soundsMissed(wanted, heard) <= NAME_TOLERANCE &&
    soundsMissed(heard, wanted) <= 2 * NAME_TOLERANCE
  );
}

/** Whether audio says all of an item and nothing else. A wrong clip is far worse than none. */
export function isConvincing({ letters, parts }: Wording, evidence: Evidence, speech: Speech) {
  const { likelihoods, heard, certainty } = evidence;
  if (INVENTED.test(lettersOf(heard)) && certainty < SURELY_SPEECH) return false;
  if (lettersOf(heard) === letters) return true;
  if (evidence.mayBeCutOff) return false;
  const edges = Object.values(atEdges(evidence.differences, parts));
  if (!heard || edges.some((edge) => edge && hasMore(edge, SPARE_LETTERS[speech]))) return false;
  const differences = evidence.differences.filter((one) => !isSpeltOtherwise(one, parts));
  // A lone word has no other words to vouch for it, and "truck" can pass for "track".
  const isLone = parts.length === 1;
  if (isLone && differences.some((one) => isInDictionary(one.heard))) return false;

  const { alike, unlike } = LEAST[isLone ? "clear" : speech];
  const isMishearing = (one: Difference) => {
    // Another word in the audio, or one too many, also makes what follows it unlikely.
    const likelihood =
      Math.min(0, ...likelihoods.slice(one.from, one.to)) + (likelihoods[one.to] ?? 0);
    return likelihood >= alike + (unlike - alike) * unlikenessOf(one);
  };
  const doubted = differences.flatMap(({ from, to }) => likelihoods.slice(from, to));
  return (
    differences.every(isMishearing) && sumOf(doubted, Number) >= LEAST_ON_AVERAGE * parts.length
  );
}
