import type { Database } from "../db/database";
import { forbidden, notFound } from "../http/errors";

export function selectTaughtClasses(db: Database, teacherId: string) {
  return db.selectFrom("classes").select(["id", "name"]).where("teacherId", "=", teacherId);
}

/** Refuses anyone but the class's current teacher. */
export async function requireTeacherOf(db: Database, classId: string, teacherId: string) {
  const found = await db
    .selectFrom("classes")
    .select("teacherId")
    .where("id", "=", classId)
    .executeTakeFirstOrThrow(notFound);
  if (found.teacherId !== teacherId) throw forbidden();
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
