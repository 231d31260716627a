import type { Database } from "../db/database";
import { forbidden, notFound } from "../http/errors";

export function selectTaughtClasses(db: Database, teacherId: string) {
  return db.selectFrom("classes").select(["id", "name"]).where("teacherId", "=", teacherId);
}

/** Refuses anyone but the class's current teacher. */
export async function requireTeacherOf(db: Database, classId: string, teacherId: string) {
  const found = await db
    .selectFrom("classes")
    .select(["academyId", "teacherId"])
    .where("id", "=", classId)
    .executeTakeFirst();
  if (!found) throw notFound();
  if (found.teacherId !== teacherId) throw forbidden();
  return found;
}

/** Changes to a class's roster and assignments take turns, so that neither misses the other. */
export async function lockClass(trx: Database, classId: string) {
  const found = await trx
    .selectFrom("classes")
    .innerJoin("academies", "academies.id", "classes.academyId")
    .select(["classes.academyId", "classes.teacherId", "academies.timeZone"])
    .where("classes.id", "=", classId)
    .forNoKeyUpdate("classes")
    .executeTakeFirst();
  if (!found) throw notFound();
  return found;
}
