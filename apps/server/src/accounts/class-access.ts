import { expressionBuilder } from "kysely";
import type { Database } from "../db/database";
import type { Tables } from "../db/tables";
import { forbidden, notFound } from "../http/errors";

/** Whether a row of `classes` has this teacher, as lead or co-teacher. An archived class has none. */
export function isTaughtBy(teacherId: string) {
  const { and, or, eb, selectFrom } = expressionBuilder<Tables, "classes">();
  const shared = selectFrom("coTeachers")
    .select("coTeachers.classId")
    .where("coTeachers.teacherId", "=", teacherId);
  return and([
    or([eb("classes.teacherId", "=", teacherId), eb("classes.id", "in", shared)]),
    eb("classes.archivedAt", "is", null),
  ]);
}

export function selectTaughtClasses(db: Database, teacherId: string) {
  return db.selectFrom("classes").select(["id", "name"]).where(isTaughtBy(teacherId));
}

/** Refuses anyone but the class's current teachers. */
export async function requireTeacherOf(db: Database, classId: string, teacherId: string) {
  const { isTheirs } = await db
    .selectFrom("classes")
    .select(isTaughtBy(teacherId).as("isTheirs"))
    .where("id", "=", classId)
    .executeTakeFirstOrThrow(notFound);
  if (!isTheirs) throw forbidden();
}

/** Changes to a class's roster and assignments take turns, so that neither misses the other. */
export function lockClass(trx: Database, classId: string) {
  return trx
    .selectFrom("classes")
    .innerJoin("academies", "academies.id", "classes.academyId")
    .select(["classes.academyId", "classes.teacherId", "academies.timeZone"])
    .where("classes.id", "=", classId)
    .forNoKeyUpdate("classes")
    .executeTakeFirstOrThrow(notFound);
}

/** Locks a class for one of its teachers, and refuses anyone else. */
export async function lockOwnClass(trx: Database, classId: string, teacherId: string) {
  const locked = await lockClass(trx, classId);
  await requireTeacherOf(trx, classId, teacherId);
  return locked;
}
