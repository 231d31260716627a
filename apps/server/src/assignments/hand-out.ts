import type { Day } from "@english-homework/core";
import { sql } from "kysely";
import type { Database } from "../db/database";

/** Unfinished homework stays on Today for good. */
export const UNTIL_FINISHED = "9999-12-31";

type Recipients = { assignmentId: string } | { classId: string; studentId: string; dueFrom: Day };

/** Gives an assignment to its class, or a class's assignments to a joiner. Lock the class first. */
export async function handOut(trx: Database, to: Recipients): Promise<void> {
  const pairs = trx
    .selectFrom("assignments")
    .innerJoin("enrolments", "enrolments.classId", "assignments.classId")
    .select(["enrolments.studentId", "assignments.id", "assignments.classId", "dueDate"])
    .select(sql.lit(UNTIL_FINISHED).as("shownUntil"))
    .where("enrolments.leftAt", "is", null)
    .where("assignments.withdrawnAt", "is", null);
  await trx
    .insertInto("homework")
    .columns(["studentId", "assignmentId", "classId", "dueDate", "shownUntil"])
    .expression(
      "assignmentId" in to
        ? pairs.where("assignments.id", "=", to.assignmentId)
        : pairs
            .where("assignments.classId", "=", to.classId)
            .where("enrolments.studentId", "=", to.studentId)
            .where("assignments.dueDate", ">=", to.dueFrom),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
