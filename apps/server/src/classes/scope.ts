import { academyDay, isNamedScope, type Day } from "@english-homework/core";
import type { Actor } from "../accounts/profiles";
import { selectCurrentHomework } from "../assignments/homework";
import { UNINDEXED_DUE_DATE } from "../assignments/select-homework";
import type { Context } from "../context";
import type { Database } from "../db/database";
import { notFound } from "../http/errors";
import { requireTeacherOf } from "../accounts/class-access";

/** The part of some classes' homework that a teacher is looking at. */
export interface Scope {
  classIds: string[];
  /** `today`, `overdue` or an assignment's id. */
  name: string;
  today: Day;
}

export async function openScope(
  { db, now }: Context,
  teacher: Actor,
  classId: string,
  name: string,
): Promise<Scope> {
  await requireTeacherOf(db, classId, teacher.id);
  const scope = { classIds: [classId], name, today: academyDay(now(), teacher.timeZone) };
  if (!isNamedScope(name)) {
    await selectAssignmentsIn(db, scope).select("id").executeTakeFirstOrThrow(notFound);
  }
  return scope;
}

/** One row for each student and assignment in the scope. */
export function selectHomeworkIn(db: Database, { classIds, name, today }: Scope) {
  const current = selectCurrentHomework(db);
  if (!isNamedScope(name)) {
    return current.where("homework.assignmentId", "=", name);
  }
  const inClasses = current.where("homework.classId", "in", classIds);
  return name === "today"
    ? inClasses.where("homework.dueDate", "=", today)
    : inClasses.where("homework.shownUntil", ">=", today).where(UNINDEXED_DUE_DATE, "<", today);
}

export function selectAssignmentsIn(db: Database, scope: Scope) {
  const notWithdrawn = db.selectFrom("assignments").where("withdrawnAt", "is", null);
  const inClasses = notWithdrawn.where("classId", "in", scope.classIds);
  if (!isNamedScope(scope.name)) return inClasses.where("id", "=", scope.name);
  const given = selectHomeworkIn(db, scope).select("homework.assignmentId as id");
  // A student's own date can bring an older assignment into today's.
  const dueToday = inClasses.select("id").where("dueDate", "=", scope.today);
  return notWithdrawn.where("id", "in", scope.name === "today" ? dueToday.union(given) : given);
}
