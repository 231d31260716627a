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

/** Tells the class's teacher and students that its assignments changed. */
export async function recordClassChange(trx: Database, classId: string, teacherId: string) {
  const students = await trx
    .selectFrom("enrolments")
    .select("studentId")
    .where("classId", "=", classId)
    .where("leftAt", "is", null)
    .execute();
  await recordChange(trx, [teacherId, ...students.map((student) => student.studentId)]);
}
