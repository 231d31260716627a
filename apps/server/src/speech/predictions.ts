// Reads the decoder's logits: one row for each step, with a score for every token.
import { sumOf } from "@english-homework/core";
import { END_TOKEN, otherCaseTokenOf, PUNCTUATION_TOKENS, tokensOf } from "./tokens";

const VOCABULARY_SIZE = 32_768;
/** A token this far behind the likeliest adds nothing to a sum. */
const NEGLIGIBLE = -14;
const LEAST_LEFT_FOR_WORDS = 0.001;

/** What the model thought of one word that it was told to write. */
export interface WordEvidence {
  /** Natural. Capitals, and a mark that the model would have put first, make no difference. */
  logProbability: number;
  /** How unsure it was of what comes at that place. */
  entropy: number;
}

/** A negative step counts from the end. */
export const rowOf = (rows: Float32Array, step: number) =>
  rows.subarray(step * VOCABULARY_SIZE).subarray(0, VOCABULARY_SIZE);

export function likeliestIn(logits: Float32Array): number {
  let best = 0;
  let highest = -Infinity;
  for (let token = 0; token < logits.length; token++) {
    const logit = logits[token] ?? -Infinity;
    if (logit <= highest) continue;
    best = token;
    highest = logit;
  }
  return best;
}

function predictionAt(step: number, rows: Float32Array) {
  const logits = rowOf(rows, step);
  const highest = logits[likeliestIn(logits)] ?? 0;
  let total = 0;
  let weighted = 0;
  for (let token = 0; token < logits.length; token++) {
    const behind = (logits[token] ?? 0) - highest;
    if (behind < NEGLIGIBLE) continue;
    const weight = Math.exp(behind);
    total += weight;
    weighted += weight * behind;
  }
  return {
    entropy: Math.log(total) - weighted / total,
    probabilityOf: (token = -1) => Math.exp((logits[token] ?? -Infinity) - highest) / total,
  };
}

/** `rows` are from feeding the words' own tokens through the decoder. */
export function evidenceFor(words: string[], rows: Float32Array): WordEvidence[] {
  let step = 0;
  return words.map((word) => {
    const [first, ...rest] = tokensOf(word);
    const { probabilityOf, entropy } = predictionAt(step++, rows);
    const leftForWords = 1 - sumOf(PUNCTUATION_TOKENS, probabilityOf);
    const ofFirst =
      (probabilityOf(first) + probabilityOf(otherCaseTokenOf(word))) /
      Math.max(LEAST_LEFT_FOR_WORDS, leftForWords);
    const ofRest = sumOf(rest, (token) =>
      Math.log(predictionAt(step++, rows).probabilityOf(token)),
    );
    return { logProbability: Math.min(0, Math.log(ofFirst) + ofRest), entropy };
  });
}

/** The log-probability that the text ends, or reaches a mark, after the last token that was fed. */
export function endingIn(rows: Float32Array): number {
  return Math.log(sumOf([END_TOKEN, ...PUNCTUATION_TOKENS], predictionAt(-1, rows).probabilityOf));
}
