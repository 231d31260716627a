import {
  addDays,
  compareText,
  daysBetween,
  groupBy,
  lastUpdated,
  todaySectionOf,
  type Day,
  type Homework,
  type StudentProgress,
  type TodaySection,
} from "@english-homework/core";

/** Upcoming shows this many days. The rest is behind one row. */
export const UPCOMING_DAYS = 14;
/** A lesson further off than this comes after overdue work. */
const NEXT_LESSON_DAYS = 7;

/** The work that the main card is about. */
export interface Focus {
  section: TodaySection;
  /** All that is due on one day, or one overdue assignment. */
  homework: Homework[];
}

export interface TodayPlan extends Record<TodaySection, Homework[]> {
  day: Day;
  /** The unfinished work, most urgent first. */
  toDo: Focus[];
  /** Overdue assignments that are not finished. */
  overdueCount: number;
}

/** Closed and excused homework can only be practised. */
export const isEnded = ({ closed, excused }: Pick<Homework, "closed" | "excused">) =>
  closed || excused;

export const isLater = ({ dueDate }: Homework, today: Day) =>
  dueDate > addDays(today, UPCOMING_DAYS);

export const isFinished = (homework: Homework) =>
  homework.activities.every((row) => row.status === "done");

export const hasWorkLeft = (homework: Homework) => !isEnded(homework) && !isFinished(homework);

const earliestFirst = (a: Homework, b: Homework) =>
  compareText(a.dueDate, b.dueDate) ||
  compareText(a.createdAt, b.createdAt) ||
  compareText(a.id, b.id);

const finishedLast = (list: Homework[]) => [
  ...list.filter((homework) => !isFinished(homework)),
  ...list.filter(isFinished),
];

function byUrgency(
  { today, overdue, upcoming }: Record<TodaySection, Homework[]>,
  day: Day,
): Focus[] {
  const nextDay = upcoming.find((homework) => !isFinished(homework))?.dueDate ?? day;
  const next: Focus = {
    section: "upcoming",
    homework: upcoming.filter(({ dueDate }) => dueDate === nextDay),
  };
  const late = overdue.map((homework): Focus => ({ section: "overdue", homework: [homework] }));
  const rest = daysBetween(day, nextDay) <= NEXT_LESSON_DAYS ? [next, ...late] : [...late, next];
  const all: Focus[] = [{ section: "today", homework: today }, ...rest];
  return all.filter(({ homework }) => !homework.every(isFinished));
}

/** Sorts by the date alone and not by the server's lists, so that it rolls over offline too. */
export function planToday(list: readonly Homework[], day: Day, timeZone: string): TodayPlan {
  const sections = groupBy([...list].sort(earliestFirst), (homework) =>
    todaySectionOf(homework, day, timeZone),
  );
  const sorted = {
    today: finishedLast(sections.get("today") ?? []),
    overdue: finishedLast([...(sections.get("overdue") ?? [])].reverse()),
    upcoming: sections.get("upcoming") ?? [],
  };
  const overdueCount = sorted.overdue.filter((homework) => !isFinished(homework)).length;
  return { ...sorted, day, toDo: byUrgency(sorted, day), overdueCount };
}

/** Where Continue leads within these assignments: the activity last worked on, or else the first. */
export function nextActivity(
  assignments: readonly Homework[],
  canStart: (activity: StudentProgress) => boolean,
): StudentProgress | undefined {
  const open = assignments
    .filter((homework) => !isEnded(homework))
    .flatMap((homework) => homework.activities)
    .filter((row) => row.status !== "done" && canStart(row));
  return lastUpdated(open.filter((row) => row.status === "inProgress")) ?? open[0];
}

/** What should open offline, most urgent first. */
export function wantedOffline({ toDo, today, overdue }: TodayPlan): Homework[] {
  return [...new Set([...toDo.flatMap(({ homework }) => homework), ...today, ...overdue])];
}
