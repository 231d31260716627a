import { homeworkInLockOrder } from "../assignments/select-homework";
import type { Database } from "../db/database";
import type { UsersTable } from "../db/tables";
import { requireAcademy } from "./academies";
import type { Admin } from "./admin-log";
import { requireAccount } from "./people";

/**
 * Locks what an erasure changes, and returns the accounts. It goes in the order that all other
 * work keeps: academy, accounts, classes, homework. Deleting would lock rows as it met them, and
 * on PostgreSQL could deadlock with a correction, a change of dates or a batch of answers.
 */
export async function lockForErasure(trx: Database, admin: Admin, personIds: string[]) {
  await requireAcademy(trx, admin);
  const accounts: UsersTable[] = [];
  for (const id of personIds) accounts.push(await requireAccount(trx, admin, id));

  const attended = trx
    .selectFrom("enrolments")
    .select("classId")
    .where("studentId", "in", personIds);
  await trx
    .selectFrom("classes")
    .select("id")
    .where(({ eb, or }) => or([eb("id", "in", attended), eb("teacherId", "in", personIds)]))
    .orderBy("id")
    .forNoKeyUpdate()
    .execute();
  await homeworkInLockOrder(trx).where("studentId", "in", personIds).forUpdate().execute();
  return accounts;
}
