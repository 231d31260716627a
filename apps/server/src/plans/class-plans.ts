import { academyDay, type ClassPlans } from "@english-homework/core";
import { requireTeacherOf } from "../accounts/class-access";
import type { Actor } from "../accounts/profiles";
import { toAssignment } from "../assignments/rows";
import type { Context } from "../context";
import type { PlanChoices } from "./create-plan";

/** What a class already has, how it is usually planned, and what is still to come. */
export async function loadClassPlans(
  { db, now }: Context,
  teacher: Actor,
  classId: string,
): Promise<ClassPlans> {
  await requireTeacherOf(db, classId, teacher.id);
  const assigned = db
    .selectFrom("assignments")
    .where("classId", "=", classId)
    .where("withdrawnAt", "is", null);
  const [units, last, upcoming, stored] = await Promise.all([
    assigned
      .select(({ fn }) => ["unitId", fn.max("dueDate").as("dueDate")])
      .groupBy("unitId")
      .execute(),
    assigned
      .selectAll()
      .orderBy("createdAt", "desc")
      .orderBy("dueDate", "desc")
      .limit(1)
      .executeTakeFirst(),
    assigned
      .selectAll()
      .where("dueDate", ">=", academyDay(now(), teacher.timeZone))
      .orderBy("dueDate")
      .orderBy("createdAt")
      .execute(),
    assigned
      .innerJoin("plans", "plans.id", "assignments.planId")
      .select(["plans.id", "plans.choices", "assignments.createdAt"])
      .distinct()
      .orderBy("assignments.createdAt", "desc")
      .execute(),
  ]);
  const plans = stored.map(({ id, choices }): PlanChoices & { id: string } => ({
    ...JSON.parse(choices),
    id,
  }));
  const wanted = new Set(upcoming.map(({ planId }) => planId));
  return {
    units,
    last: last ? toAssignment(last) : null,
    weekdays: plans.find(({ unitIds }) => unitIds.length > 1)?.weekdays ?? null,
    upcoming: upcoming.map(toAssignment),
    plans: plans.filter(({ id }) => wanted.has(id)),
  };
}
