import type { Day } from "@english-homework/core";
import type { AssignmentsTable, HomeworkTable } from "../db/tables";

/** Unfinished homework stays on Today for good. */
export const UNTIL_FINISHED = "9999-12-31";
const NOT_SHOWN = "";

type Facts = Pick<AssignmentsTable, "withdrawnAt" | "closedAt"> &
  Pick<HomeworkTable, "dueDate" | "finishedOn" | "excused">;

/** The value of `homework.shownUntil`. */
export function lastDayShown({ withdrawnAt, closedAt, excused, dueDate, finishedOn }: Facts): Day {
  if (withdrawnAt !== null || closedAt !== null || excused) return NOT_SHOWN;
  if (finishedOn === null) return UNTIL_FINISHED;
  return finishedOn > dueDate ? finishedOn : dueDate;
}
