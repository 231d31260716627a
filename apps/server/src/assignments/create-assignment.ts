import { randomUUID } from "node:crypto";
import { isNamedScope, type Assignment, type NewAssignment } from "@english-homework/core";
import { lockOwnClass } from "../accounts/class-access";
import type { Context } from "../context";
import { writeTransaction } from "../db/transactions";
import { recordClassChange } from "../events/changes";
import { badRequest } from "../http/errors";
import { loadContent } from "./content";
import { alreadyWithdrawn, idInUse } from "./errors";
import { handOut } from "./hand-out";
import { toAssignment } from "./rows";

/** Fixes the unit's present items and gives them to the class. Repeating an id changes nothing. */
export async function createAssignment(
  { db, now, live }: Context,
  teacher: { id: string },
  request: NewAssignment,
): Promise<Assignment> {
  const { id = randomUUID(), classId, unitId, dueDate } = request;
  if (isNamedScope(id)) throw badRequest(`An assignment's id cannot be "${id}"`);

  const stored = await writeTransaction(db, async (trx) => {
    const { academyId } = await lockOwnClass(trx, classId, teacher.id);

    const earlier = await trx
      .selectFrom("assignments")
      .selectAll()
      .where("id", "=", id)
      .executeTakeFirst();
    if (earlier && (earlier.classId !== classId || earlier.unitId !== unitId)) throw idInUse();
    if (earlier?.withdrawnAt) throw alreadyWithdrawn();
    if (earlier) return earlier;

    const created = await trx
      .insertInto("assignments")
      .values({
        ...(await loadContent(trx, academyId, unitId, request)),
        id,
        classId,
        dueDate,
        createdBy: teacher.id,
        createdAt: now().toISOString(),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(idInUse);
    await handOut(trx, { assignmentId: id });
    await recordClassChange(trx, classId);
    return created;
  });
  live.deliverChanges();
  return toAssignment(stored);
}
