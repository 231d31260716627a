import { groupBy, sumOf } from "./collections";
import type { Day } from "./days";
import { completionPercent, roundedMean } from "./percent";
import type { Progress } from "./schemas";
import type { ActivityType } from "./teaching";

type Marks = Pick<Progress, "activityType" | "itemsDone" | "itemsTotal" | "score" | "late">;

/** One student's share of one assignment. A `Homework` is one. */
export interface Work {
  /** The student's own date. */
  dueDate: Day;
  closed: boolean;
  excused: boolean;
  /** Untouched ones included, and excused ones left out. */
  activities: readonly Marks[];
}

/** `missed` is unfinished and either overdue or closed. `open` can still be done on time. */
export const OUTCOMES = ["onTime", "late", "missed", "open", "excused"] as const;
export type Outcome = (typeof OUTCOMES)[number];

export function outcomeOf({ dueDate, closed, excused, activities }: Work, today: Day): Outcome {
  if (excused) return "excused";
  if (activities.every((row) => row.itemsDone === row.itemsTotal)) {
    return activities.some((row) => row.late) ? "late" : "onTime";
  }
  return closed || dueDate < today ? "missed" : "open";
}

/** The mean of the finished activities. */
export function meanScoreOf(activities: readonly Pick<Marks, "score">[]): number | null {
  return roundedMean(activities.map(({ score }) => score).filter((score) => score !== null));
}

export function completionOf(activities: readonly Marks[]): number | null {
  return completionPercent(
    sumOf(activities, (row) => row.itemsDone),
    sumOf(activities, (row) => row.itemsTotal),
  );
}

const activitiesThatCount = (works: readonly Work[]) =>
  works.filter((work) => !work.excused).flatMap((work) => work.activities);

/** A student's figures over any set of homework. Excused work counts in none of them. */
export function recordOf(works: readonly Work[], today: Day) {
  const outcomes = works.map((work) => outcomeOf(work, today));
  const count = (...wanted: Outcome[]) => outcomes.filter((one) => wanted.includes(one)).length;
  const activities = activitiesThatCount(works);
  return {
    assigned: works.length - count("excused"),
    finished: count("onTime", "late"),
    onTime: count("onTime"),
    stillOpen: count("open"),
    completion: completionOf(activities),
    onTimeShare: completionPercent(count("onTime"), count("onTime", "late", "missed")),
    averageScore: meanScoreOf(activities),
  };
}

/** The mean score of each kind of activity that was finished at least once. */
export function skillScoresOf(works: readonly Work[]): Partial<Record<ActivityType, number>> {
  const finished = activitiesThatCount(works).filter((row) => row.score !== null);
  const skills = [...groupBy(finished, (row) => row.activityType)];
  return Object.fromEntries(skills.map(([type, rows]) => [type, meanScoreOf(rows)]));
}
