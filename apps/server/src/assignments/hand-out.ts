import type { Day } from "@english-homework/core";
import { sql } from "kysely";
import type { Database } from "../db/database";
import { homeworkInLockOrder } from "./select-homework";
import { UNTIL_FINISHED } from "./shown-until";

type Recipients =
  | { assignmentId: string }
  | { planId: string }
  | { classId: string; studentIds: string[]; dueFrom: Day };

/** Gives assignments to their classes, or a class's assignments to its joiners. Lock the class first. */
export async function handOut(trx: Database, to: Recipients): Promise<void> {
  const pairs = trx
    .selectFrom("assignments")
    .innerJoin("enrolments", "enrolments.classId", "assignments.classId")
    .select(["enrolments.studentId", "assignments.id", "assignments.classId", "dueDate"])
    .select(sql.lit(UNTIL_FINISHED).as("shownUntil"))
    .where("enrolments.leftAt", "is", null)
    .where("assignments.withdrawnAt", "is", null)
    .where("assignments.closedAt", "is", null)
    .where(({ eb, and }) => {
      if ("assignmentId" in to) return eb("assignments.id", "=", to.assignmentId);
      if ("planId" in to) return eb("assignments.planId", "=", to.planId);
      return and([
        eb("assignments.classId", "=", to.classId),
        eb("enrolments.studentId", "in", to.studentIds),
        eb("assignments.dueDate", ">=", to.dueFrom),
      ]);
    });
  await trx
    .insertInto("homework")
    .columns(["studentId", "assignmentId", "classId", "dueDate", "shownUntil"])
    .expression(pairs)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Takes back from returning students what was planned for their time away and never started. */
export async function takeBackMissed(
  trx: Database,
  { classId, studentIds }: { classId: string; studentIds: string[] },
  away: { leftOn: Day; backOn: Day },
): Promise<void> {
  const missed = homeworkInLockOrder(trx)
    .where("classId", "=", classId)
    .where("studentId", "in", studentIds)
    .where("dueDate", ">", away.leftOn)
    .where("dueDate", "<", away.backOn);
  // Two statements, because one would miss the progress of an answer that it had waited for.
  await missed.forUpdate().execute();
  await trx
    .deleteFrom("homework")
    .where(({ eb, refTuple }) =>
      eb(refTuple("assignmentId", "studentId"), "in", missed.$asTuple("assignmentId", "studentId")),
    )
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom("progress")
            .select("progress.studentId")
            .whereRef("progress.studentId", "=", "homework.studentId")
            .whereRef("progress.assignmentId", "=", "homework.assignmentId"),
        ),
      ),
    )
    .execute();
}
