import { isLate, type Day } from "./days";
import { roundedMean } from "./percent";
import type { ItemResult, Progress, StudentProgress } from "./schemas";
import type { Verdict } from "./scoring";
import type { ActivityType } from "./teaching";

export interface ScoredAnswer extends Verdict, Pick<ItemResult, "accepted"> {
  itemId: string;
  /** When the student answered, as a UTC ISO time. */
  createdAt: string;
  /** A word that was right when answered is not asked again, so it stays done if that is undone. */
  toldRight?: boolean;
}

interface Deadline {
  dueDate: Day;
  timeZone: string;
}

export function progressId(assignmentId: string, studentId: string, activityType: ActivityType) {
  return `${assignmentId}_${studentId}_${activityType}`;
}

export function untouchedProgress(
  assignment: { id: string; createdAt: string },
  studentId: string,
  activity: { activityType: ActivityType; itemsTotal: number },
): StudentProgress {
  return {
    id: progressId(assignment.id, studentId, activity.activityType),
    studentId,
    assignmentId: assignment.id,
    activityType: activity.activityType,
    itemsDone: 0,
    itemsTotal: activity.itemsTotal,
    score: null,
    status: "notStarted",
    updatedAt: assignment.createdAt,
    late: false,
    revision: 0,
    wrongStreak: 0,
    results: [],
  };
}

/** Only an item's first answer is counted; later ones are practice. */
export function isCounted(progress: StudentProgress, itemId: string): boolean {
  return !progress.results.some((result) => result.itemId === itemId);
}

function resultsAfter(progress: StudentProgress, answer: ScoredAnswer): ItemResult[] {
  const { itemId, score, correct, accepted, toldRight } = answer;
  const done = correct || toldRight || progress.activityType !== "vocab";
  const earlier = progress.results.find((result) => result.itemId === itemId);
  if (!earlier)
    return [...progress.results, { itemId, score, correct, done, ...(accepted && { accepted }) }];
  if (earlier.done || !done) return progress.results;
  return progress.results.map((result) => (result === earlier ? { ...result, done } : result));
}

/**
 * The row after one answer, or the same object when the answer changes nothing. Applying an answer
 * twice changes nothing, so unsent answers can be laid over any fetched row.
 */
export function applyAnswer(
  progress: StudentProgress,
  answer: ScoredAnswer,
  { dueDate, timeZone }: Deadline,
): StudentProgress {
  if (progress.status === "done") return progress;
  const results = resultsAfter(progress, answer);
  if (results === progress.results) return progress;

  const itemsDone = results.filter((result) => result.done).length;
  const finished = itemsDone === progress.itemsTotal;
  const updatedAt = answer.createdAt > progress.updatedAt ? answer.createdAt : progress.updatedAt;
  return {
    ...progress,
    results,
    itemsDone,
    status: finished ? "done" : "inProgress",
    score: finished ? roundedMean(results.map((result) => result.score)) : null,
    wrongStreak: results.length - 1 - results.findLastIndex((result) => result.correct),
    updatedAt,
    late: isLate(updatedAt, dueDate, timeZone),
    revision: progress.revision + 1,
  };
}

/** Of two copies of one row, the one that the server wrote last. A tie keeps the known one. */
export function newerProgress<Row extends Progress>(known: Row | undefined, arrived: Row): Row {
  return known && known.revision >= arrived.revision ? known : arrived;
}
