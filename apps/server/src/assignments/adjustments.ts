import { groupBy } from "@english-homework/core";
import type { SelectQueryBuilder } from "kysely";
import type { Database } from "../db/database";
import type { Tables } from "../db/tables";
import { toOwnShare } from "./rows";
import { selectHomework } from "./select-homework";

/** For each of these assignments, the enrolled students who are excused or have a later date. */
export async function loadAdjustments(
  db: Database,
  assignmentIds: SelectQueryBuilder<Tables, "assignments", { id: string }>,
) {
  const rows = await selectHomework(db)
    .selectAll("homework")
    .where("homework.assignmentId", "in", assignmentIds)
    .where("enrolments.leftAt", "is", null)
    .where(({ eb, or, ref }) =>
      or([
        eb("homework.excused", "=", 1),
        eb("homework.excusedActivities", "!=", "[]"),
        eb("homework.dueDate", "!=", ref("assignments.dueDate")),
      ]),
    )
    .execute();
  const adjustments = rows.map((row) => ({
    assignmentId: row.assignmentId,
    studentId: row.studentId,
    ...toOwnShare(row),
  }));
  return groupBy(adjustments, (row) => row.assignmentId);
}
