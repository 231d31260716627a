import type { Prediction } from "./moonshine";
import type { SentenceGuide } from "./sentence-guide";
import { END_TOKEN, textOf } from "./tokens";

export const G = { width: 4, bonus: 2, penalty: 2, spare: 2, margin: 8, merge: true };

export interface Guidance {
  guide: SentenceGuide;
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
const UNFINISHED_WORD = /[\p{L}\p{N}']*$/u;

/**
 * A beam search that gives the sentence the benefit of the doubt: each of its words, heard in
 * order, earns a bonus. Letters beyond the plain transcript's length cost more than they can earn,
 * so the bonus can re-hear a word but cannot add one.
 */
export async function decodeGuided(first: Prediction, guidance: Guidance): Promise<string> {
  const letterLimit = letterCount(guidance.plainText) + G.spare;
  const positionAfter = (text: string) => guidance.guide(guidance.heardBefore + text);

  function wordsEarned(text: string, ended: boolean): number {
    const finished = ended ? text : text.replace(UNFINISHED_WORD, "");
    const begun = text.slice(finished.length).toLowerCase();
    const { matchedCount, expectedWords } = positionAfter(finished);
    // A word on its way to being an expected one borrows its bonus, or the beam would drop it.
    const isPromising = begun !== "" && expectedWords.some((word) => word.startsWith(begun));
    return matchedCount + Number(isPromising);
  }

  function expectedTokens({ text, wordTokens }: Hypothesis): number[] {
    const starts = positionAfter(text).expectedTokens.map((tokens) => tokens[0]);
    const continuations = positionAfter(text.replace(UNFINISHED_WORD, ""))
      .expectedTokens.filter((tokens) => wordTokens.every((token, at) => tokens[at] === token))
      .map((tokens) => tokens[wordTokens.length]);
    return [...starts, ...continuations].filter((token) => token !== undefined);
  }

  function extend(from: Hypothesis, prediction: Prediction, token: number): Hypothesis {
    const piece = textOf(token);
    const text = from.text + piece;
    const ended = token === END_TOKEN;
    const logProbability = from.logProbability + prediction.logProbabilityOf(token);
    const excess = Math.max(0, letterCount(text) - letterLimit);
    return {
      text,
      wordTokens: piece.startsWith(" ") ? [token] : [...from.wordTokens, token],
      logProbability,
      score: logProbability + G.bonus * wordsEarned(text, ended) - G.penalty * excess,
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
  const distinct = new Map<string, Hypothesis>();
  candidates.sort((a, b) => b.score - a.score);
  const floor = (candidates[0]?.score ?? 0) - G.margin;
  for (const candidate of candidates) {
    if (distinct.size === G.width || candidate.score < floor) break;
    const words = G.merge
      ? candidate.text.toLowerCase().replace(/[^\p{L}\p{N}']+/gu, " ")
      : candidate.text;
    const key = `${candidate.ended}${words}`;
    if (!distinct.has(key)) distinct.set(key, candidate);
  }
  return [...distinct.values()];
}
