import { loginKeyOf } from "../accounts/login-key";
import { hashPassword } from "../accounts/passwords";
import { revokeSessions } from "../accounts/sessions";
import type { Database } from "../db/database";
import { flag, type UsersTable } from "../db/tables";
import { writeTransaction } from "../db/transactions";
import { recordChange } from "../events/changes";
import { AdminError } from "./admin-error";
import { generatePassword } from "./generate-password";

export function describeAccount({ displayName, loginId }: UsersTable): string {
  return `${displayName} (${loginId})`;
}

export async function requireAccount(db: Database, loginId: string): Promise<UsersTable> {
  return db
    .selectFrom("users")
    .selectAll()
    .where("loginKey", "=", loginKeyOf(loginId))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(
      () => new AdminError(`No account has the ID "${loginId}". See list users.`),
    );
}

export async function requireUnerasedAccount(db: Database, loginId: string): Promise<UsersTable> {
  const account = await requireAccount(db, loginId);
  if (account.erasedAt) throw new AdminError(`${loginId} was erased, and can't be used again.`);
  return account;
}

/** Tells the open screens of a user, and of their teachers. */
export async function recordAccountChange(trx: Database, userId: string): Promise<void> {
  const classes = await trx
    .selectFrom("enrolments")
    .innerJoin("classes", "classes.id", "enrolments.classId")
    .select("teacherId")
    .where("studentId", "=", userId)
    .execute();
  await recordChange(trx, [userId, ...classes.map(({ teacherId }) => teacherId)]);
}

export function setAccountActive(db: Database, loginId: string, active: boolean) {
  return writeTransaction(db, async (trx) => {
    const account = await requireUnerasedAccount(trx, loginId);
    await trx
      .updateTable("users")
      .set({ active: flag(active) })
      .where("id", "=", account.id)
      .execute();
    // Sessions outlast disabling so that the app can say why; they must not come back to life.
    if (active && !account.active) await revokeSessions(trx, account.id);
    await recordAccountChange(trx, account.id);
    return account;
  });
}

export async function resetPassword(db: Database, loginId: string) {
  const password = generatePassword((await requireUnerasedAccount(db, loginId)).role);
  const passwordHash = await hashPassword(password);
  return writeTransaction(db, async (trx) => {
    const account = await requireUnerasedAccount(trx, loginId);
    await trx.updateTable("users").set({ passwordHash }).where("id", "=", account.id).execute();
    await revokeSessions(trx, account.id);
    return { account, password };
  });
}
