import { ACTIVITY_TYPES, totalsOf } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import type { Figures, RosterStudent } from "@/types/classes";
import { toCsv } from "@/utils/csv";
import { activityName, statusName } from "@/utils/wording";
import { summariseStudents } from "./student-summary";
import { sortStudents } from "./student-order";

/**
 * One line for each student and assignment, with a score for each finished activity. Figures that
 * are not live get a last column, `asOf`.
 */
export function classCsv(students: RosterStudent[], figures: Figures, asOf?: string): string {
  const types = ACTIVITY_TYPES.filter((type) =>
    figures.assignments.some((assignment) => assignment.activityTypes.includes(type)),
  );
  const age = asOf ? [asOf] : [];
  const lines = sortStudents(summariseStudents(students, figures), "name").flatMap(
    ({ student, activities }) =>
      figures.assignments.flatMap(({ id, title, textbookTitle, adjustments, ...assignment }) => {
        const rows = activities.filter((row) => row.assignmentId === id);
        if (rows.length === 0) return [];
        const { dueDate } = adjustments?.find((own) => own.studentId === student.id) ?? assignment;
        const { status, itemsDone, itemsTotal, completion, late } = totalsOf(rows);
        const scores = types.map((type) => rows.find((row) => row.activityType === type)?.score);
        const work = [statusName(status), itemsDone, itemsTotal, completion, late ? t`Yes` : t`No`];
        return [[student.displayName, title, textbookTitle, dueDate, ...work, ...scores, ...age]];
      }),
  );
  const header = [
    t`Student`,
    t`Assignment`,
    t`Textbook`,
    t`Due`,
    t`Status`,
    t`Items done`,
    t`Items`,
    t`Completion %`,
    t`Late`,
    ...types.map((type) => t`${{ activity: activityName(type) }} score`),
    ...age.map(() => t`Figures as of`),
  ];
  return toCsv([header, ...lines]);
}
