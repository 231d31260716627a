import { lockClass } from "../accounts/class-access";
import type { Database } from "../db/database";
import { writeTransaction } from "../db/transactions";
import { recordChange } from "../events/changes";

/** Names the lead teacher. False when they already were. */
export function setTeacher(db: Database, classId: string, teacherId: string | null) {
  return writeTransaction(db, async (trx) => {
    const { teacherId: previous } = await lockClass(trx, classId);
    if (previous === teacherId) return false;
    if (teacherId) await removeCoTeacher(trx, classId, teacherId);
    await trx.updateTable("classes").set({ teacherId }).where("id", "=", classId).execute();
    await recordChange(trx, [previous, teacherId]);
    return true;
  });
}

/** False when they already teach the class. */
export async function addCoTeacher(trx: Database, classId: string, teacherId: string) {
  if ((await lockClass(trx, classId)).teacherId === teacherId) return false;
  const added = await trx
    .insertInto("coTeachers")
    .values({ classId, teacherId })
    .onConflict((conflict) => conflict.doNothing())
    .returning("teacherId")
    .executeTakeFirst();
  if (added) await recordChange(trx, [teacherId]);
  return added !== undefined;
}

/** False when they were no co-teacher of the class. */
export async function removeCoTeacher(trx: Database, classId: string, teacherId: string) {
  await lockClass(trx, classId);
  const removed = await trx
    .deleteFrom("coTeachers")
    .where((row) => row.and({ classId, teacherId }))
    .returning("teacherId")
    .executeTakeFirst();
  if (removed) await recordChange(trx, [teacherId]);
  return removed !== undefined;
}

/** The classes that they led are left without a lead teacher. */
export async function leaveAllClasses(trx: Database, teacherId: string): Promise<void> {
  await trx.deleteFrom("coTeachers").where("teacherId", "=", teacherId).execute();
  await trx
    .updateTable("classes")
    .set({ teacherId: null })
    .where("teacherId", "=", teacherId)
    .execute();
  await recordChange(trx, [teacherId]);
}
