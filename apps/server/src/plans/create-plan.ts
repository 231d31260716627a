import { randomUUID } from "node:crypto";
import {
  compareText,
  lessonDays,
  MAX_PLAN_ASSIGNMENTS,
  type Assignment,
  type NewPlan,
  type Profile,
} from "@english-homework/core";
import { lockOwnClass } from "../accounts/class-access";
import { loadContent } from "../assignments/content";
import { alreadyWithdrawn, idInUse } from "../assignments/errors";
import { handOut } from "../assignments/hand-out";
import { toAssignment } from "../assignments/rows";
import type { Context } from "../context";
import type { Database } from "../db/database";
import { writeTransaction } from "../db/transactions";
import { recordClassChange } from "../events/changes";
import { ApiError } from "../http/errors";

type Teacher = Pick<Profile, "id" | "academyId">;
export type PlanChoices = ReturnType<typeof choicesOf>;

const asSet = <Value extends string | number>(values: Value[]) =>
  [...new Set(values)].sort((a, b) => compareText(String(a), String(b)));

/** The request in one form, by which a repeat is known. */
function choicesOf({ id, skipDates = [], ...request }: NewPlan) {
  return {
    ...request,
    classIds: asSet(request.classIds),
    activityTypes: asSet(request.activityTypes),
    weekdays: asSet(request.weekdays),
    skipDates: asSet(skipDates),
  };
}

/** Assigns every unit to every class, all or nothing. Repeating an id changes nothing. */
export async function createPlan(
  { db, now, live }: Context,
  teacher: Teacher,
  request: NewPlan,
): Promise<Assignment[]> {
  const { id = randomUUID() } = request;
  const choices = choicesOf(request);
  if (choices.classIds.length * choices.unitIds.length > MAX_PLAN_ASSIGNMENTS) {
    const message = `A plan makes at most ${MAX_PLAN_ASSIGNMENTS} assignments`;
    throw new ApiError(400, "plan_too_large", message);
  }

  const planned = await writeTransaction(db, async (trx) => {
    // The ids are sorted, so two plans never wait for each other's locks.
    for (const classId of choices.classIds) await lockOwnClass(trx, classId, teacher.id);
    const plan = { id, createdBy: teacher.id, choices: JSON.stringify(choices) };
    const isNew = await trx
      .insertInto("plans")
      .values(plan)
      .onConflict((conflict) => conflict.doNothing())
      .returning("id")
      .executeTakeFirst();
    if (isNew) await assignUnits(trx, teacher, id, choices, now());
    else {
      const same = trx.selectFrom("plans").where((row) => row.and(plan));
      await same.select("id").executeTakeFirstOrThrow(idInUse);
    }
    return trx
      .selectFrom("assignments")
      .selectAll()
      .where("planId", "=", id)
      .where("withdrawnAt", "is", null)
      .orderBy("dueDate")
      .orderBy("classId")
      .execute();
  });
  if (planned.length === 0) throw alreadyWithdrawn();
  live.deliverChanges();
  return planned.map(toAssignment);
}

async function assignUnits(
  trx: Database,
  teacher: Teacher,
  planId: string,
  choices: PlanChoices,
  now: Date,
) {
  const { classIds, unitIds, firstDate } = choices;
  const shared = { planId, createdBy: teacher.id, createdAt: now.toISOString() };
  for (const [index, dueDate] of lessonDays(firstDate, unitIds.length, choices).entries()) {
    const content = await loadContent(trx, teacher.academyId, unitIds[index] ?? "", choices);
    const rows = classIds.map((classId) => ({ id: randomUUID(), classId, dueDate }));
    await trx
      .insertInto("assignments")
      .values(rows.map((row) => ({ ...content, ...shared, ...row })))
      .execute();
  }
  await handOut(trx, { planId });
  // These commit together, so that a server reads them in one poll and tells each screen once.
  for (const classId of classIds) await recordClassChange(trx, classId);
}
