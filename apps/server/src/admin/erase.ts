import { keyedHash } from "../accounts/keyed-hash";
import { loginKeyOf } from "../accounts/login-key";
import { leaveAllClasses } from "../classes/teachers";
import type { Context } from "../context";
import type { Database } from "../db/database";
import { recordPersonChange } from "../events/changes";
import { refuseOwnAccount } from "./accounts";
import { loggedTransaction, type Admin } from "./admin-log";
import { lockForErasure } from "./erase-locks";
import { deleteAnswersOf } from "./upkeep/delete-answers";

// `homework` goes first: answers and recordings lock it, so none can arrive behind the erase.
const STUDENT_TABLES = [
  "homework",
  "progress",
  "recordings",
  "heardTakes",
  "corrections",
  "enrolments",
  "allowances",
  "parentComments",
] as const;

/** All that is kept of an erased login ID, by which it is known again without being readable. */
export function erasedLoginHashOf({ signingSecret }: Context, loginKey: string): string {
  return keyedHash(signingSecret, "erased", loginKey);
}

/** The accounts and their rows go at once, and `finishErasures` does the rest. Returns the stubs. */
export async function eraseAccounts(context: Context, admin: Admin, personIds: string[]) {
  const stubs = await loggedTransaction(context, admin, async (trx, log) => {
    // An import that is still being stored, or was abandoned then, may name them.
    await trx.deleteFrom("importSteps").execute();
    await trx.deleteFrom("imports").execute();
    const accounts = await lockForErasure(trx, admin, personIds);
    for (const { id } of accounts) {
      refuseOwnAccount(admin, id);
      await deleteRowsOf(trx, id);
    }
    // Stubs come last: a new login ID holds back every write that refers to the account.
    const stubIds = [];
    for (const { id: personId, loginId } of accounts) {
      const loginHash = erasedLoginHashOf(context, loginKeyOf(loginId));
      stubIds.push(await reduceToStub(trx, personId, loginHash, context.now()));
      await log("person_erased", { personId });
    }
    return stubIds;
  });
  await deleteAnswersOf(context.db, personIds);
  return stubs;
}

async function deleteRowsOf(trx: Database, id: string) {
  await recordPersonChange(trx, id);
  for (const table of STUDENT_TABLES) {
    await trx.deleteFrom(table).where("studentId", "=", id).execute();
  }
  await leaveAllClasses(trx, id);
  await trx
    .deleteFrom("adminLog")
    .where("personId", "=", id)
    .where("action", "!=", "person_erased")
    .execute();
}

async function reduceToStub(trx: Database, id: string, loginHash: string, now: Date) {
  // A login ID is often a name, so it goes too.
  const loginId = `erased-${id.toLowerCase()}`;
  await trx
    .updateTable("users")
    .set({ loginId, loginKey: loginId, displayName: "Erased account", passwordHash: "", active: 0 })
    .set({ englishName: null })
    .set(({ fn, val }) => ({
      erasedLoginHash: fn.coalesce("erasedLoginHash", val(loginHash)),
      erasedAt: fn.coalesce("erasedAt", val(now.toISOString())),
    }))
    .where("id", "=", id)
    .execute();
  await trx
    .insertInto("unfinishedErasures")
    .values({ userId: id, remains: "copies" })
    .onConflict((conflict) => conflict.column("userId").doUpdateSet({ remains: "copies" }))
    .execute();
  return loginId;
}
