import { alignWords } from "@english-homework/core";
import type { Prediction } from "./moonshine";
import { guideFor } from "./sentence-guide";
import { END_TOKEN, textOf } from "./tokens";

// Scores are in natural-log probability.
const BEAM_WIDTH = 4;
const DROP_WHEN_BEHIND_BY = 4;
/** For each word of the sentence. It rises with the share of the plain transcript that fits it. */
const BONUS = { whenNoneFits: 1.25, whenAllFits: 3.5 };
const SPARE_LETTERS = 2;
const PENALTY_PER_EXTRA_LETTER = 2;

interface Guidance {
  sentence: string;
  /** What the take's earlier stretches said. */
  heardBefore: string;
  /** What the model wrote with no guidance. */
  plainText: string;
  tokenLimit: number;
}

interface Hypothesis {
  text: string;
  /** The tokens since the last space. */
  wordTokens: number[];
  logProbability: number;
  score: number;
  ended: boolean;
  predict(): Promise<Prediction>;
}

const letterCount = (text: string) => text.replace(/[^\p{L}\p{N}]/gu, "").length;
const withoutLastWord = (text: string) => text.replace(/[\p{L}\p{N}']*$/u, "");

/** Someone who clearly read most of the sentence has earned more doubt than someone who did not. */
function bonusFor({ sentence, plainText }: Guidance): number {
  const { answer } = alignWords(sentence, plainText);
  const share = answer.filter((word) => word.matched).length / Math.max(1, answer.length);
  return BONUS.whenNoneFits + share * (BONUS.whenAllFits - BONUS.whenNoneFits);
}

/**
 * A beam search that gives the sentence the benefit of the doubt: each of its words, heard in
 * order, earns a bonus. Letters beyond the plain transcript's length are charged for, so that the
 * bonus re-hears words rather than adds them.
 */
export async function decodeGuided(first: Prediction, guidance: Guidance): Promise<string> {
  const bonus = bonusFor(guidance);
  const letterLimit = letterCount(guidance.plainText) + SPARE_LETTERS;
  const guide = guideFor(guidance.sentence);
  const positionAfter = (text: string) => guide(guidance.heardBefore + text);

  function wordsEarned(text: string, ended: boolean): number {
    const finished = ended ? text : withoutLastWord(text);
    const begun = text.slice(finished.length).toLowerCase();
    const { matchedCount, expectedWords } = positionAfter(finished);
    // A word on its way to being an expected one borrows its bonus, or the beam would drop it.
    const isPromising = begun !== "" && expectedWords.some((word) => word.startsWith(begun));
    return matchedCount + Number(isPromising);
  }

  function expectedTokens({ text, wordTokens }: Hypothesis): number[] {
    const starts = positionAfter(text).expectedTokens.map((tokens) => tokens[0]);
    const continuations = positionAfter(withoutLastWord(text))
      .expectedTokens.filter((tokens) => wordTokens.every((token, at) => tokens[at] === token))
      .map((tokens) => tokens[wordTokens.length]);
    return [...starts, ...continuations].filter((token) => token !== undefined);
  }

  function extend(from: Hypothesis, prediction: Prediction, token: number): Hypothesis {
    const piece = textOf(token);
    const text = from.text + piece;
    const ended = token === END_TOKEN;
    const logProbability = from.logProbability + prediction.logProbabilityOf(token);
    const penalty = PENALTY_PER_EXTRA_LETTER * Math.max(0, letterCount(text) - letterLimit);
    return {
      text,
      wordTokens: piece.startsWith(" ") ? [token] : [...from.wordTokens, token],
      logProbability,
      score: logProbability + bonus * wordsEarned(text, ended) - penalty,
      ended,
      predict: () => prediction.after(token),
    };
  }

  const predict = async () => first;
  let beam: Hypothesis[] = [
    { text: "", wordTokens: [], logProbability: 0, score: 0, ended: false, predict },
  ];
  for (let count = 0; count < guidance.tokenLimit && beam.some(({ ended }) => !ended); count++) {
    const candidates = beam.filter(({ ended }) => ended);
    for (const hypothesis of beam.filter(({ ended }) => !ended)) {
      const prediction = await hypothesis.predict();
      const tokens = new Set([...prediction.likeliest, ...expectedTokens(hypothesis)]);
      if (count === 0) tokens.delete(END_TOKEN);
      for (const token of tokens) candidates.push(extend(hypothesis, prediction, token));
    }
    beam = bestOf(candidates);
  }
  return beam[0]?.text ?? guidance.plainText;
}

/** Hypotheses that differ only in capitals or punctuation would crowd out other hearings. */
function bestOf(candidates: Hypothesis[]): Hypothesis[] {
  const ranked = candidates.toSorted((a, b) => b.score - a.score);
  const lowest = (ranked[0]?.score ?? 0) - DROP_WHEN_BEHIND_BY;
  const distinct = new Map<string, Hypothesis>();
  for (const candidate of ranked) {
    if (distinct.size === BEAM_WIDTH || candidate.score < lowest) break;
    const words = candidate.text.toLowerCase().replace(/[^\p{L}\p{N}']+/gu, " ");
    const key = `${candidate.ended}${words}`;
    if (!distinct.has(key)) distinct.set(key, candidate);
  }
  return [...distinct.values()];
}
