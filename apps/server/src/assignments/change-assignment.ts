import {
  academyDay,
  compareText,
  type Assignment,
  type AssignmentChange,
  type Day,
} from "@english-homework/core";
import { lockOwnClass } from "../accounts/class-access";
import type { Actor } from "../accounts/profiles";
import type { Context } from "../context";
import type { Database } from "../db/database";
import type { AssignmentsTable } from "../db/tables";
import { writeTransaction } from "../db/transactions";
import { recordClassChange } from "../events/changes";
import { notFound } from "../http/errors";
import { handOut } from "./hand-out";
import { toAssignment } from "./rows";
import { settleHomework } from "./settle-homework";

type NewValues = Partial<Pick<AssignmentsTable, "dueDate" | "withdrawnAt" | "closedAt">>;
/** Gets the assignment as it stands once its class is locked. */
type Change = (trx: Database, current: AssignmentsTable) => NewValues | Promise<NewValues>;

async function changeInClass(
  { db, live, now }: Context,
  teacher: Actor,
  classId: string,
  changes: { id: string; change: Change }[],
): Promise<Assignment[]> {
  const today = academyDay(now(), teacher.timeZone);
  const changed = await writeTransaction(db, async (trx) => {
    await lockOwnClass(trx, classId, teacher.id);
    const rows = [];
    // In the order in which a batch of answers takes its locks.
    for (const { id, change } of changes.toSorted((a, b) => compareText(a.id, b.id))) {
      const before = await trx
        .selectFrom("assignments")
        .selectAll()
        .where((row) => row.and({ id, classId }))
        .forNoKeyUpdate()
        .executeTakeFirstOrThrow(notFound);
      const values = await change(trx, before);
      const after = { ...before, ...values };
      if (Object.keys(values).length > 0) {
        await trx.updateTable("assignments").set(values).where("id", "=", id).execute();
        // A student who joined after the old date, or while it was ended, now has time to do it.
        if (after.dueDate >= today) await handOut(trx, { assignmentId: id });
      }
      await settleHomework(trx, after, teacher.timeZone);
      rows.push(after);
    }
    await recordClassChange(trx, classId);
    return rows;
  });
  live.deliverChanges();
  return changed.map(toAssignment);
}

async function changeOne(context: Context, teacher: Actor, id: string, change: Change) {
  const { classId } = await context.db
    .selectFrom("assignments")
    .select("classId")
    .where("id", "=", id)
    .executeTakeFirstOrThrow(notFound);
  const [changed] = await changeInClass(context, teacher, classId, [{ id, change }]);
  if (!changed) throw notFound();
  return changed;
}

/** Changes an assignment that is not withdrawn, and brings its students' homework into line. */
export function changeAssignment(context: Context, teacher: Actor, id: string, change: Change) {
  return changeOne(context, teacher, id, (trx, current) => {
    if (current.withdrawnAt !== null) throw notFound();
    return change(trx, current);
  });
}

/** Ending something twice keeps the first time, by which answers that arrive later are judged. */
const endedAt = (ended: boolean, earlier: string | null, { now }: Context) =>
  ended ? (earlier ?? now().toISOString()) : null;

export function changeDueDate(context: Context, teacher: Actor, id: string, dueDate: Day) {
  return changeAssignment(context, teacher, id, () => ({ dueDate }));
}

export function setClosed(context: Context, teacher: Actor, id: string, closed: boolean) {
  return changeAssignment(context, teacher, id, (_, { closedAt }) => ({
    closedAt: endedAt(closed, closedAt, context),
  }));
}

/** Attempts and progress are kept, so restoring brings everything back. */
export function setWithdrawn(context: Context, teacher: Actor, id: string, withdrawn: boolean) {
  return changeOne(context, teacher, id, (_, { withdrawnAt }) => ({
    withdrawnAt: endedAt(withdrawn, withdrawnAt, context),
  }));
}

/** Moves, withdraws or restores several of a class's assignments, all or nothing. */
export function reschedule(
  context: Context,
  teacher: Actor,
  classId: string,
  changes: AssignmentChange[],
) {
  const toChange =
    ({ dueDate, withdrawn }: AssignmentChange): Change =>
    (_, { withdrawnAt }) => ({
      ...(dueDate !== undefined && { dueDate }),
      ...(withdrawn !== undefined && { withdrawnAt: endedAt(withdrawn, withdrawnAt, context) }),
    });
  const each = changes.map((one) => ({ id: one.id, change: toChange(one) }));
  return changeInClass(context, teacher, classId, each);
}
