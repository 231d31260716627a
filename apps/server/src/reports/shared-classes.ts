import { isTaughtBy } from "../accounts/class-access";
import type { Actor } from "../accounts/profiles";
import type { Database } from "../db/database";
import { forbidden } from "../http/errors";

/** The classes in which this teacher teaches the student now. Refuses one who has none. */
export async function requireSharedClasses(db: Database, teacher: Actor, studentId: string) {
  const shared = await db
    .selectFrom("enrolments")
    .innerJoin("classes", "classes.id", "enrolments.classId")
    .innerJoin("users", "users.id", "enrolments.studentId")
    .select(["enrolments.classId", "users.displayName"])
    .where("enrolments.studentId", "=", studentId)
    .where("enrolments.leftAt", "is", null)
    .where(isTaughtBy(teacher.id))
    .execute();
  if (!shared[0]) throw forbidden();
  return { displayName: shared[0].displayName, classIds: shared.map(({ classId }) => classId) };
}
