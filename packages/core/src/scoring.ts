import { roundedPercent } from "./percent";
import {
  DICTATION_PASS_SCORE,
  SPEAKING_PASS_SCORE,
  VOCAB_KNEW,
  type ActivityType,
} from "./teaching";
import { alignWords, hasSameWords, type Alignment } from "./text/align";
import { BLANK_SEPARATOR, checkBlanks, type BlankedSentence } from "./text/blanks";
import { normalise } from "./text/normalise";
import { punctuationSlips } from "./text/punctuation";

export interface Verdict {
  score: number;
  correct: boolean;
}

export interface GivenAnswer {
  activityType: ActivityType;
  answer: string;
  takes?: string[] | null;
}

/** What an answer is scored against. */
export interface ScoredItem extends BlankedSentence {
  /** Other right answers in the activity at hand. For fill-blank, each is a whole answer. */
  alternatives?: readonly string[];
}

export const FULL_MARKS: Verdict = { score: 100, correct: true };

function wordAccuracy({ credit, reference }: Alignment): number {
  return roundedPercent(credit, reference.length);
}

export function isSameText(a: string, b: string): boolean {
  return normalise(a) === normalise(b);
}

/** Equal for answers that differ only in case, spacing, lookalike characters or the final stop. */
export function answerIdentity(activityType: ActivityType, answer: string): string {
  const parts = activityType === "fillBlank" ? answer.split(BLANK_SEPARATOR) : [answer];
  return parts.map(normalise).join(BLANK_SEPARATOR);
}

export function scoreVocab(answer: string): Verdict {
  const correct = answer === VOCAB_KNEW;
  return { score: correct ? 100 : 0, correct };
}

export function scoreFillBlank(sentence: BlankedSentence, answer: string): Verdict {
  const blanks = checkBlanks(sentence, answer);
  const right = blanks.filter((blank) => blank.matched).length;
  return { score: roundedPercent(right, blanks.length), correct: right === blanks.length };
}

export function scoreDictation(reference: string, answer: string): Verdict {
  const score = wordAccuracy(alignWords(reference, answer, "dictation"));
  return { score, correct: score >= DICTATION_PASS_SCORE };
}

export function scoreComposition(reference: string, answer: string): Verdict {
  if (isSameText(reference, answer)) return FULL_MARKS;
  const alignment = alignWords(reference, answer, "composition");
  const correct =
    hasSameWords(alignment) &&
    punctuationSlips(alignment, reference, answer).reference.length === 0;
  return { score: wordAccuracy(alignment), correct };
}

export function scoreTake(reference: string, recognisedText: string): Verdict {
  const score = wordAccuracy(alignWords(reference, recognisedText, "speaking"));
  return { score, correct: score >= SPEAKING_PASS_SCORE };
}

/** Scored by the best take; of equal takes, the earliest. */
export function scoreSpeaking(reference: string, takes: string[]) {
  const verdicts = takes.map((take) => scoreTake(reference, take));
  const score = Math.max(0, ...verdicts.map((verdict) => verdict.score));
  return {
    score,
    correct: verdicts.some((verdict) => verdict.correct),
    bestTakeIndex: verdicts.findIndex((verdict) => verdict.score === score),
    failedTakes: verdicts.filter((verdict) => !verdict.correct).length,
  };
}

/** What an attempt at a speaking item carries: every take, and the best one as its answer. */
export function speakingAnswer(reference: string, takes: string[]) {
  const best = takes[scoreSpeaking(reference, takes).bestTakeIndex] ?? "";
  return { answer: best, recognisedText: best, takes };
}

export function takesOf({ answer, takes }: GivenAnswer): string[] {
  return takes?.length ? takes : [answer];
}

/** The model answer that a typed sentence comes closest to. Of equals, the book's own. */
export function closestModel(
  { english, alternatives = [] }: ScoredItem,
  activityType: "dictation" | "composition",
  answer: string,
): { model: string; verdict: Verdict } {
  const score = activityType === "dictation" ? scoreDictation : scoreComposition;
  const merit = ({ score, correct }: Verdict) => score + Number(correct);
  let closest = { model: english, verdict: score(english, answer) };
  for (const model of alternatives) {
    if (merit(closest.verdict) === merit(FULL_MARKS)) break;
    const verdict = isSameText(model, answer) ? FULL_MARKS : score(model, answer);
    if (merit(verdict) > merit(closest.verdict)) closest = { model, verdict };
  }
  return closest;
}

export function isAlternative({ alternatives }: ScoredItem, given: GivenAnswer): boolean {
  const identity = (answer: string) => answerIdentity(given.activityType, answer);
  return alternatives?.map(identity).includes(identity(given.answer)) ?? false;
}

/** Scores any activity's answer. */
export function scoreAnswer(item: ScoredItem, given: GivenAnswer): Verdict {
  const { activityType, answer } = given;
  switch (activityType) {
    case "vocab":
      return scoreVocab(answer);
    case "fillBlank":
      return isAlternative(item, given) ? FULL_MARKS : scoreFillBlank(item, answer);
    case "dictation":
    case "composition":
      return closestModel(item, activityType, answer).verdict;
    case "speaking": {
      const { score, correct } = scoreSpeaking(item.english, takesOf(given));
      return { score, correct };
    }
  }
}
