import {
  compareText,
  lastUpdated,
  todaySectionOf,
  totalsOf,
  type Day,
  type Homework,
  type StudentProgress,
  type TodaySection,
  type Totals,
} from "@english-homework/core";

export interface TodayPlan extends Record<TodaySection, Homework[]> {
  /** Of the work due today, or of the overdue work on a day with none due. */
  totals: Totals;
  /** Overdue assignments that are not finished. */
  overdueCount: number;
}

export const isFinished = (homework: Homework) =>
  homework.activities.every((row) => row.status === "done");

const earliestFirst = (a: Homework, b: Homework) =>
  compareText(a.dueDate, b.dueDate) ||
  compareText(a.createdAt, b.createdAt) ||
  compareText(a.id, b.id);

const finishedLast = (list: Homework[]) => [
  ...list.filter((homework) => !isFinished(homework)),
  ...list.filter(isFinished),
];

/** Sorts by the date alone and not by the server's lists, so that it rolls over offline too. */
export function planToday(list: readonly Homework[], day: Day, timeZone: string): TodayPlan {
  const sorted = [...list].sort(earliestFirst);
  const within = (section: TodaySection) =>
    sorted.filter((homework) => todaySectionOf(homework, day, timeZone) === section);
  const today = finishedLast(within("today"));
  const overdue = finishedLast(within("overdue").reverse());
  return {
    today,
    overdue,
    upcoming: within("upcoming"),
    totals: totalsOf(
      (today.length > 0 ? today : overdue).flatMap((homework) => homework.activities),
    ),
    overdueCount: overdue.filter((homework) => !isFinished(homework)).length,
  };
}

/** Where Continue leads: the activity last worked on, then today's work, then overdue work. */
export function nextActivity(
  assignments: readonly Homework[],
  speakingAvailable: boolean,
): StudentProgress | undefined {
  const open = assignments
    .flatMap((homework) => homework.activities)
    .filter((row) => row.status !== "done")
    .filter((row) => speakingAvailable || row.activityType !== "speaking");
  return lastUpdated(open.filter((row) => row.status === "inProgress")) ?? open[0];
}

/** What should open offline, most urgent first: today's, overdue, and the next due day's. */
export function wantedOffline({ today, overdue, upcoming }: TodayPlan): Homework[] {
  const nextDay = upcoming.find((homework) => !isFinished(homework))?.dueDate;
  return [...today, ...overdue, ...upcoming.filter((homework) => homework.dueDate === nextDay)];
}
