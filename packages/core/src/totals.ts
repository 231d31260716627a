import { sumOf } from "./collections";
import { academyDay, type Day } from "./days";
import { completionPercent } from "./percent";
import type { Progress, ProgressStatus } from "./schemas";
import { NEEDS_HELP_UNDER_SCORE, NEEDS_HELP_WRONG_STREAK } from "./teaching";

export interface Totals {
  itemsDone: number;
  itemsTotal: number;
  completion: number | null;
  status: ProgressStatus;
  latestScore: number | null;
  late: boolean;
}

export function lastUpdated<Row extends Progress>(activities: readonly Row[]): Row | undefined {
  return activities.reduce<Row | undefined>(
    (last, row) => (last && last.updatedAt > row.updatedAt ? last : row),
    undefined,
  );
}

function statusOf(activities: readonly Progress[]): ProgressStatus {
  if (activities.every((row) => row.status === "notStarted")) return "notStarted";
  return activities.every((row) => row.status === "done") ? "done" : "inProgress";
}

/** Sums any set of activities, untouched ones included: an assignment, a day or a whole class. */
export function totalsOf(activities: readonly Progress[]): Totals {
  const itemsDone = sumOf(activities, (row) => row.itemsDone);
  const itemsTotal = sumOf(activities, (row) => row.itemsTotal);
  return {
    itemsDone,
    itemsTotal,
    completion: completionPercent(itemsDone, itemsTotal),
    status: statusOf(activities),
    latestScore: lastUpdated(activities.filter((row) => row.status === "done"))?.score ?? null,
    late: activities.some((row) => row.late),
  };
}

/** The academy's date on which the last of the activities was finished, if all are. */
export function finishedOn(activities: readonly Progress[], timeZone: string): Day | null {
  const last = lastUpdated(activities);
  return last && statusOf(activities) === "done" ? academyDay(last.updatedAt, timeZone) : null;
}

export function needsHelpWith(activity: Progress): boolean {
  return activity.score === null
    ? activity.wrongStreak >= NEEDS_HELP_WRONG_STREAK
    : activity.score < NEEDS_HELP_UNDER_SCORE;
}

export function onlySpeakingLeft(activities: readonly Progress[]): boolean {
  const unfinished = activities.filter((row) => row.status !== "done");
  return (
    unfinished.length > 0 &&
    unfinished.length < activities.length &&
    unfinished.every((row) => row.activityType === "speaking")
  );
}

export type TodaySection = "today" | "overdue" | "upcoming";

/** Where an assignment stands on Today. Overdue work that was finished today stays until midnight. */
export function todaySectionOf(
  assignment: { dueDate: Day; activities: readonly Progress[] },
  today: Day,
  timeZone: string,
): TodaySection | null {
  if (assignment.dueDate > today) return "upcoming";
  if (assignment.dueDate === today) return "today";
  return (finishedOn(assignment.activities, timeZone) ?? today) >= today ? "overdue" : null;
}
