import { sumOf } from "@english-homework/core";
import type { ComparedPart } from "./compare-parts";
import type { PartEvidence } from "./listener";
import { lettersOf } from "./share-out";

// Beyond these, a lower figure tells nothing more.
const LOWEST = { logProbability: -15, prior: -20, lengthRatio: -1.5 };

export type Features = ReturnType<ReturnType<typeof featuresFor>>;

const meanOf = <Item>(items: Item[], valueOf: (item: Item) => number) =>
  sumOf(items, valueOf) / Math.max(1, items.length);

const likelihoodOf = (word: PartEvidence) => Math.max(LOWEST.logProbability, word.logProbability);
const priorOf = (word: PartEvidence) => Math.max(LOWEST.prior, word.prior);

/**
 * What a word is judged on: its own evidence, and how well the whole take was read. `judged`
 * leaves out the names that the model can't know, which say nothing of the reader.
 */
export function featuresFor(
  judged: (ComparedPart & PartEvidence)[],
  sentence: string,
  transcript: string,
) {
  const lengthRatio = Math.log((lettersOf(transcript).length + 1) / lettersOf(sentence).length);
  const ofTake = {
    meanLikelihood: meanOf(judged, likelihoodOf),
    meanDoubt: meanOf(judged, (word) => Math.log1p(-likelihoodOf(word))),
    meanPrior: meanOf(judged, priorOf),
    meanEntropy: meanOf(judged, ({ entropy }) => entropy),
    matchedShare: meanOf(judged, ({ matched }) => Number(matched)),
    meanSoundsMissed: meanOf(judged, ({ soundsMissed }) => soundsMissed),
    logWords: Math.log(Math.max(1, judged.length)),
    tooShort: Math.min(0, Math.max(LOWEST.lengthRatio, lengthRatio)),
    tooLong: Math.max(0, Math.min(1, lengthRatio)),
  };
  return (word: ComparedPart & PartEvidence) => ({
    constant: 1,
    likelihood: likelihoodOf(word),
    prior: priorOf(word),
    soundsMissed: word.soundsMissed,
    noSoundHeard: Number(word.soundsMissed === 1),
    noWordHeard: Number(word.heard.length === 0),
    logLetters: Math.log(Math.max(1, lettersOf(word.inWords).length)),
    ...ofTake,
  });
}
