import type { Database } from "../db/database";

/**
 * Has every server check these users' open sockets again, and tell those that remain to fetch
 * their lists. Call it in the transaction that makes the change; it works from any process.
 */
export async function recordChange(
  db: Database,
  userIds: readonly (string | null)[],
): Promise<void> {
  const ids = userIds.filter((id) => id !== null);
  if (ids.length === 0) return;
  await db
    .insertInto("changes")
    .values({ userIds: JSON.stringify(ids) })
    .execute();
}

/** The lead teachers and co-teachers of these classes. */
export async function teacherIdsOf(db: Database, classIds: string[]): Promise<string[]> {
  if (classIds.length === 0) return [];
  const rows = await db
    .selectFrom("classes")
    .select("teacherId")
    .where("id", "in", classIds)
    .union(db.selectFrom("coTeachers").select("teacherId").where("classId", "in", classIds))
    .execute();
  return rows.flatMap(({ teacherId }) => teacherId ?? []);
}

/** Tells the class's teachers and students that it or its assignments changed. */
export async function recordClassChange(trx: Database, classId: string): Promise<void> {
  const students = await trx
    .selectFrom("enrolments")
    .select("studentId")
    .where("classId", "=", classId)
    .where("leftAt", "is", null)
    .execute();
  const studentIds = students.map(({ studentId }) => studentId);
  await recordChange(trx, [...(await teacherIdsOf(trx, [classId])), ...studentIds]);
}

/** Tells a person, and the teachers of the classes that they are or were in. */
export async function recordPersonChange(trx: Database, userId: string): Promise<void> {
  const enrolments = await trx
    .selectFrom("enrolments")
    .select("classId")
    .where("studentId", "=", userId)
    .execute();
  const classIds = enrolments.map(({ classId }) => classId);
  await recordChange(trx, [userId, ...(await teacherIdsOf(trx, classIds))]);
}
