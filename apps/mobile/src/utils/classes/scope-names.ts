import {
  addDays,
  compareText,
  isNamedScope,
  type Assignment,
  type Day,
} from "@english-homework/core";
import { plural, t } from "@lingui/core/macro";
import type { Figures, Scope } from "@/types/classes";
import { formatDay, formatMoment } from "@/utils/dates";
import { activityName, dotted, formatList } from "@/utils/wording";

const MOST_TITLES = 2;

/** `Due today`, `Due tomorrow`, then `Due Mon 11 Jan` */
export function formatDue(day: Day, today: Day): string {
  if (day === today) return t`Due today`;
  return day === addDays(today, 1) ? t`Due tomorrow` : t`Due ${{ day: formatDay(day) }}`;
}

/** The assignments' titles where they are few and differ, and otherwise their number. */
export function nameAssignments(assignments: Assignment[]): string {
  const titles = assignments.map((assignment) => assignment.title);
  return titles.length > MOST_TITLES || new Set(titles).size < titles.length
    ? plural({ assignments: titles.length }, { one: "# assignment", other: "# assignments" })
    : dotted(...titles);
}

/** A scope's name, and the line beneath it. */
export function nameScope(scope: Scope, today: Day, assignments: Figures["assignments"] = []) {
  const [first] = assignments;
  if (!isNamedScope(scope)) {
    if (!first) return { title: t`Assignment`, detail: "" };
    const due = formatDue(first.dueDate, today);
    return {
      title: first.title,
      detail: dotted(due, first.textbookTitle, first.closed && t`Closed`),
    };
  }
  const titles = {
    today: t`Due today`,
    next: first ? formatDue(first.dueDate, today) : t`Next homework`,
    overdue: t`Overdue`,
  };
  return { title: titles[scope], detail: nameAssignments(assignments) };
}

/** The line beneath an assignment's title, with as much as it takes to tell it from the rest of `all`. */
export function describeAssignment(
  assignment: Assignment,
  all: Assignment[],
  { now, timeZone }: { now: number; timeZone: string },
): string {
  const { id, title, dueDate, textbookTitle, activityTypes, createdAt } = assignment;
  const twins = all.filter(
    (other) =>
      other.title === title && other.dueDate === dueDate && other.textbookTitle === textbookTitle,
  );
  const copies = twins
    .filter((twin) => String(twin.activityTypes) === String(activityTypes))
    .sort((a, b) => compareText(a.createdAt + a.id, b.createdAt + b.id));
  const number = copies.findIndex((copy) => copy.id === id) + 1;
  return dotted(
    t`Due ${{ day: formatDay(dueDate) }}`,
    textbookTitle,
    twins.length > copies.length && formatList(activityTypes.map((type) => activityName(type))),
    copies.length > 1 &&
      t`Copy ${number}, assigned ${{ when: formatMoment(createdAt, now, timeZone) }}`,
  );
}
