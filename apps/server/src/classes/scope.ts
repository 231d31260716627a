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
  /** `today`, `next`, `overdue` or an assignment's id. */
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

/** What each class has due on its first day of homework after today. */
function selectNextIds(db: Database, { classIds, today }: Scope) {
  const open = db
    .selectFrom("assignments")
    .where("classId", "in", classIds)
    .where("dueDate", ">", today)
    .where("withdrawnAt", "is", null)
    .where("closedAt", "is", null);
  const firstDays = open
    .select(({ fn }) => ["classId", fn.min("dueDate").as("dueDate")])
    .groupBy("classId");
  return open
    .select("id")
    .where(({ eb, refTuple }) =>
      eb(refTuple("classId", "dueDate"), "in", firstDays.$asTuple("classId", "dueDate")),
    );
}

/** The homework that counts in a class's figures. A disabled student's does not. */
export function selectActiveHomework(db: Database) {
  return selectCurrentHomework(db).where(
    (homework) =>
      homework.selectFrom("users").select("active").whereRef("users.id", "=", "homework.studentId"),
    "=",
    1,
  );
}

/** One row for each student and assignment in the scope. */
export function selectHomeworkIn(db: Database, scope: Scope) {
  const { classIds, name, today } = scope;
  const current = selectActiveHomework(db);
  if (name === "next")
    return current.where("homework.assignmentId", "in", selectNextIds(db, scope));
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
