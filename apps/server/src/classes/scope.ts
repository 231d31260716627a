import { academyDay, isNamedScope, type Day } from "@english-homework/core";
import { sql } from "kysely";
import type { Actor } from "../accounts/profiles";
import { selectCurrentHomework } from "../assignments/homework";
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
  // The `|| ''` keeps the planner off the due-date index, whose past side is the whole history.
  const dueDate = sql<Day>`${sql.ref("homework.dueDate")} || ''`;
  return name === "today"
    ? current.where("assignments.classId", "in", classIds).where("assignments.dueDate", "=", today)
    : current
        .where("homework.classId", "in", classIds)
        .where("homework.shownUntil", ">=", today)
        .where(dueDate, "<", today);
}

export function selectAssignmentsIn(db: Database, scope: Scope) {
  const notWithdrawn = db.selectFrom("assignments").where("withdrawnAt", "is", null);
  if (scope.name === "overdue") {
    return notWithdrawn.where(
      "id",
      "in",
      selectHomeworkIn(db, scope).select("homework.assignmentId"),
    );
  }
  const inClasses = notWithdrawn.where("classId", "in", scope.classIds);
  return scope.name === "today"
    ? inClasses.where("dueDate", "=", scope.today)
    : inClasses.where("id", "=", scope.name);
}
