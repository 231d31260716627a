import { roundedPercent } from "./percent";
import {
  DICTATION_PASS_SCORE,
  SPEAKING_PASS_SCORE,
  type ActivityType,
  type VocabMode,
} from "./teaching";
import { alignerFor, alignWords, hasSameWords, type Alignment } from "./text/align";
import { BLANK_SEPARATOR, checkBlanks, type BlankedSentence } from "./text/blanks";
import { normalise } from "./text/normalise";
import { punctuationSlips } from "./text/punctuation";
import { isWordKnown } from "./vocabulary";

export interface Verdict {
  score: number;
  correct: boolean;
}

/** The activities in which a whole sentence is typed. */
export type SentenceActivity = Extract<ActivityType, "dictation" | "composition">;

export interface GivenAnswer {
  activityType: ActivityType;
  answer: string;
  takes?: string[] | null;
}

/** What an answer is scored against. */
export interface ScoredItem extends BlankedSentence {
  /** Other right answers in the activity at hand. For fill-blank, each is a whole answer. */
  alternatives?: readonly string[];
  /** How a word is asked, and the meaning that a student may have to choose. */
  vocabMode?: VocabMode;
  translation?: string;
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

export function scoreFillBlank(sentence: BlankedSentence, answer: string): Verdict {
  const blanks = checkBlanks(sentence, answer);
  const right = blanks.filter((blank) => blank.matched).length;
  return { score: roundedPercent(right, blanks.length), correct: right === blanks.length };
}

/** Scores one typed sentence against any model answer. */
function scorerFor(activityType: SentenceActivity, answer: string) {
  const alignWith = alignerFor(answer, activityType);
  const normalised = normalise(answer);
  return (model: string): Verdict => {
    if (normalised !== "" && normalised === normalise(model)) return FULL_MARKS;
    const alignment = alignWith(model);
    const score = wordAccuracy(alignment);
    if (activityType === "dictation") return { score, correct: score >= DICTATION_PASS_SCORE };
    const isMatch =
      hasSameWords(alignment) && punctuationSlips(alignment, model, answer).reference.length === 0;
    return { score, correct: isMatch };
  };
}

export function scoreDictation(reference: string, answer: string): Verdict {
  return scorerFor("dictation", answer)(reference);
}

export function scoreComposition(reference: string, answer: string): Verdict {
  return scorerFor("composition", answer)(reference);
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
  activityType: SentenceActivity,
  answer: string,
): { model: string; verdict: Verdict } {
  const score = scorerFor(activityType, answer);
  const merit = ({ score, correct }: Verdict) => score + Number(correct);
  let closest = { model: english, verdict: score(english) };
  for (const model of alternatives) {
    if (merit(closest.verdict) === merit(FULL_MARKS)) break;
    const verdict = score(model);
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
      return isWordKnown(item, answer) ? FULL_MARKS : { score: 0, correct: false };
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
