import { academyDay, isLate, type Assignment, type Day } from "@english-homework/core";
import type { Actor } from "../accounts/profiles";
import { lockClass } from "../accounts/class-access";
import { recordClassChange } from "../events/changes";
import type { Context } from "../context";
import type { Database } from "../db/database";
import { flag, type AssignmentsTable } from "../db/tables";
import { writeTransaction } from "../db/transactions";
import { forbidden, notFound } from "../http/errors";
import { handOut, UNTIL_FINISHED } from "./hand-out";
import { toAssignment } from "./rows";

/** `change` gets the assignment as it stands once its class is locked. */
async function changeOwnAssignment(
  { db, live }: Context,
  teacher: Actor,
  id: string,
  change: (trx: Database, current: AssignmentsTable) => Promise<void>,
): Promise<Assignment> {
  const changed = await writeTransaction(db, async (trx) => {
    const read = () =>
      trx
        .selectFrom("assignments")
        .selectAll()
        .where("id", "=", id)
        .executeTakeFirstOrThrow(notFound);
    const { classId } = await read();
    if ((await lockClass(trx, classId)).teacherId !== teacher.id) throw forbidden();
    await change(trx, await read());
    await recordClassChange(trx, classId, teacher.id);
    return read();
  });
  live.deliverChanges();
  return toAssignment(changed);
}

/** Attempts and progress are kept. Withdrawing twice changes nothing. */
export function withdrawAssignment(context: Context, teacher: Actor, id: string) {
  return changeOwnAssignment(context, teacher, id, async (trx, { withdrawnAt }) => {
    if (withdrawnAt !== null) return;
    await trx
      .updateTable("assignments")
      .set({ withdrawnAt: context.now().toISOString() })
      .where("id", "=", id)
      .execute();
    await trx
      .updateTable("homework")
      .set({ shownUntil: "" })
      .where("assignmentId", "=", id)
      .execute();
  });
}

export function changeDueDate(context: Context, teacher: Actor, id: string, dueDate: Day) {
  return changeOwnAssignment(context, teacher, id, async (trx, { withdrawnAt }) => {
    if (withdrawnAt !== null) throw notFound();
    await trx.updateTable("assignments").set({ dueDate }).where("id", "=", id).execute();
    // This waits for answers under way and holds back new ones, so it comes before the progress.
    await trx
      .updateTable("homework")
      .set((row) => ({
        dueDate,
        shownUntil: row
          .case()
          .when("finishedOn", "is", null)
          .then(UNTIL_FINISHED)
          .when("finishedOn", ">", dueDate)
          .then(row.ref("finishedOn").$notNull())
          .else(dueDate)
          .end(),
      }))
      .where("assignmentId", "=", id)
      .execute();
    await recomputeLateness(trx, id, dueDate, teacher.timeZone);
    // A student who joined after the old date now has time to do it.
    if (dueDate >= academyDay(context.now(), teacher.timeZone)) {
      await handOut(trx, { assignmentId: id });
    }
  });
}

async function recomputeLateness(trx: Database, assignmentId: string, dueDate: Day, zone: string) {
  const rows = await trx
    .selectFrom("progress")
    .select(["studentId", "activityType", "updatedAt", "late"])
    .where("assignmentId", "=", assignmentId)
    .execute();
  for (const { studentId, activityType, updatedAt, late: wasLate } of rows) {
    const late = flag(isLate(updatedAt, dueDate, zone));
    if (late === wasLate) continue;
    await trx
      .updateTable("progress")
      .set((row) => ({ late, revision: row("revision", "+", 1) }))
      .where("assignmentId", "=", assignmentId)
      .where("studentId", "=", studentId)
      .where("activityType", "=", activityType)
      .execute();
  }
}
