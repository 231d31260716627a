import {
  bestMark,
  FULL_MARKS,
  marksByAccepted,
  type ActivityType,
  type ScoredAnswer,
  type Verdict,
} from "@english-homework/core";
import type { Correction } from "../assignments/answer-keys";
import { flag, type AttemptsTable } from "../db/tables";

export type MarkColumns = Pick<
  AttemptsTable,
  "score" | "correct" | "uncorrectedScore" | "uncorrectedCorrect"
>;

interface GivenBy {
  studentId: string;
  activityType: ActivityType;
  answer: string;
  counted: AttemptsTable["counted"];
}

/** An attempt's mark once its assignment's corrections to the item are laid over its own. */
export function correctedMark(
  own: Verdict,
  given: GivenBy,
  corrections: Correction[],
): MarkColumns {
  const forEveryone = corrections.filter(({ studentId }) => studentId === null);
  const isPassed = corrections.some(
    ({ studentId, activityType }) =>
      studentId === given.studentId && activityType === given.activityType && given.counted,
  );
  const best = bestMark(own, ...(isPassed ? [FULL_MARKS] : marksByAccepted(forEveryone, given)));
  return {
    score: best.score,
    correct: flag(best.correct),
    uncorrectedScore: best === own ? null : own.score,
    uncorrectedCorrect: best === own ? null : flag(own.correct),
  };
}

/** What the attempt has without those corrections. It is never worked out again, only raised. */
export function ownMarkOf(attempt: MarkColumns): Verdict {
  return {
    score: attempt.uncorrectedScore ?? attempt.score,
    correct: (attempt.uncorrectedCorrect ?? attempt.correct) === 1,
  };
}

/** Whether it is right only because a teacher said so. */
export function isAccepted({ correct, uncorrectedCorrect }: MarkColumns): boolean {
  return correct === 1 && uncorrectedCorrect === 0;
}

export function toScoredAnswer(
  attempt: MarkColumns & Pick<AttemptsTable, "activityType" | "itemId" | "answer" | "createdAt">,
): ScoredAnswer {
  const { itemId, createdAt, score, correct, activityType, answer } = attempt;
  const scored = { itemId, createdAt, score, correct: correct === 1 };
  if (!isAccepted(attempt)) return scored;
  return { ...scored, accepted: activityType === "speaking" ? {} : { answer } };
}
