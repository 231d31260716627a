import { fullName, type Gradebook } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { toCsv } from "@/utils/csv";
import { describeOutcome } from "./outcomes";

/** One line for each student. A score has a column to itself, so that it stays a number. */
export function gradebookCsv({ assignments, students }: Gradebook): string {
  const header = [
    t`Login ID`,
    t`Student`,
    t`Left on`,
    t`Assigned`,
    t`Finished`,
    t`Completion %`,
    t`On time %`,
    t`Average`,
    ...assignments.flatMap(({ dueDate, title }) => [
      t`${dueDate} ${title}: score`,
      t`${dueDate} ${title}: status`,
    ]),
  ];
  const lines = students.map((row) => {
    const cells = new Map(row.cells.map((cell) => [cell.assignmentId, cell]));
    const work = assignments.flatMap(({ id }) => {
      const cell = cells.get(id);
      return [cell?.score, cell && describeOutcome(cell)];
    });
    const figures = [row.assigned, row.finished, row.completion, row.onTimeShare, row.averageScore];
    return [row.loginId, fullName(row), row.leftOn, ...figures, ...work];
  });
  return toCsv([header, ...lines]);
}
