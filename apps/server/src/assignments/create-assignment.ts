import { randomUUID } from "node:crypto";
import {
  ACTIVITY_TYPES,
  isNamedScope,
  itemKindOf,
  type Assignment,
  type ItemKind,
  type NewAssignment,
} from "@english-homework/core";
import { lockClass } from "../accounts/class-access";
import { recordClassChange } from "../events/changes";
import type { Context } from "../context";
import type { Database } from "../db/database";
import { writeTransaction } from "../db/transactions";
import { ApiError, badRequest, forbidden, notFound } from "../http/errors";
import { handOut } from "./hand-out";
import { toAssignment } from "./rows";

const idInUse = () => new ApiError(409, "id_in_use", "This id belongs to another assignment");

/** Fixes the unit's present items and gives them to the class. Repeating an id changes nothing. */
export async function createAssignment(
  { db, now, live }: Context,
  teacher: { id: string },
  request: NewAssignment,
): Promise<Assignment> {
  const { id = randomUUID(), classId, unitId, dueDate } = request;
  if (isNamedScope(id)) throw badRequest(`An assignment's id cannot be "${id}"`);

  const stored = await writeTransaction(db, async (trx) => {
    const { academyId, teacherId } = await lockClass(trx, classId);
    if (teacherId !== teacher.id) throw forbidden();

    const earlier = await trx
      .selectFrom("assignments")
      .selectAll()
      .where("id", "=", id)
      .executeTakeFirst();
    if (earlier && (earlier.classId !== classId || earlier.unitId !== unitId)) throw idInUse();
    if (earlier) return earlier;

    const created = await trx
      .insertInto("assignments")
      .values({
        ...(await contentFor(trx, academyId, request)),
        id,
        classId,
        unitId,
        dueDate,
        createdBy: teacher.id,
        createdAt: now().toISOString(),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(idInUse);
    await handOut(trx, { assignmentId: id });
    await recordClassChange(trx, classId, teacher.id);
    return created;
  });
  live.deliverChanges();
  return toAssignment(stored);
}

async function contentFor(trx: Database, academyId: string, request: NewAssignment) {
  const titles = await trx
    .selectFrom("units")
    .innerJoin("textbooks", "textbooks.id", "units.textbookId")
    .select(["units.title", "textbooks.title as textbookTitle"])
    .where("units.id", "=", request.unitId)
    .where("textbooks.academyId", "=", academyId)
    .executeTakeFirstOrThrow(notFound);
  const items = await trx
    .selectFrom("items")
    .select(["id", "kind"])
    .where("unitId", "=", request.unitId)
    .where("retired", "=", 0)
    .orderBy("position")
    .execute();

  const activityTypes = ACTIVITY_TYPES.filter((type) => request.activityTypes.includes(type));
  const idsOf = (kind: ItemKind) => {
    if (!activityTypes.some((type) => itemKindOf(type) === kind)) return "[]";
    const ids = items.filter((item) => item.kind === kind).map((item) => item.id);
    if (ids.length === 0) throw new ApiError(422, "empty_activity", `This unit has no ${kind}s`);
    return JSON.stringify(ids);
  };
  return {
    ...titles,
    activityTypes: JSON.stringify(activityTypes),
    wordIds: idsOf("word"),
    sentenceIds: idsOf("sentence"),
  };
}
