import { setTimeout } from "node:timers/promises";
import { sql } from "kysely";
import { revokeSessions } from "../accounts/sessions";
import { leaveAllClasses } from "../classes/teachers";
import type { Context } from "../context";
import { isPostgres, type Database } from "../db/database";
import { recordPersonChange } from "../events/changes";
import { recordingsFolderOf } from "../recordings/submit-recording";
import { refuseOwnAccount } from "./accounts";
import { AdminError } from "./admin-error";
import { loggedTransaction, type Admin } from "./admin-log";
import { requireAccount } from "./people";

// `homework` goes first: answers and recordings lock it, so none can arrive behind the erase.
const STUDENT_TABLES = [
  "homework",
  "attempts",
  "progress",
  "recordings",
  "corrections",
  "enrolments",
] as const;
const CHECKPOINT_TRIES = 20;

/** Returns the IDs of the stubs that remain. Erasing a stub again finishes an interrupted erase. */
export async function eraseAccounts(context: Context, admin: Admin, personIds: string[]) {
  const { db, files, now } = context;
  const stubs = await loggedTransaction(context, admin, async (trx, log) => {
    const stubs = [];
    for (const personId of personIds) {
      refuseOwnAccount(admin, personId);
      await requireAccount(trx, admin, personId);
      stubs.push(await reduceToStub(trx, personId, now()));
      await log("person_erased", { personId });
    }
    return stubs;
  });
  const stubIds = stubs.map((stub) => stub.loginId);

  try {
    for (const { id } of stubs) await files.removeFolder(recordingsFolderOf(id));
    await dropDeletedData(db);
  } catch (error) {
    throw new AdminError(
      `The account is closed, but some of its data is still on disk (${String(error)}).\n` +
        `To finish, run: english-homework admin erase ${stubIds.join(" ")} --yes`,
    );
  }
  return stubIds;
}

async function reduceToStub(trx: Database, id: string, now: Date) {
  await recordPersonChange(trx, id);
  await revokeSessions(trx, id);
  for (const table of STUDENT_TABLES) {
    await trx.deleteFrom(table).where("studentId", "=", id).execute();
  }
  await leaveAllClasses(trx, id);
  await trx
    .deleteFrom("adminLog")
    .where("personId", "=", id)
    .where("action", "!=", "person_erased")
    .execute();

  // A login ID is often a name, so it goes too.
  const loginId = `erased-${id.toLowerCase()}`;
  await trx
    .updateTable("users")
    .set({ loginId, loginKey: loginId, displayName: "Erased account", passwordHash: "", active: 0 })
    .set({ englishName: null })
    .set(({ fn, val }) => ({ erasedAt: fn.coalesce("erasedAt", val(now.toISOString())) }))
    .where("id", "=", id)
    .execute();
  return { id, loginId };
}

/** Deleted text lingers in the log, and in the unused parts of pages that rows once moved from. */
async function dropDeletedData(db: Database): Promise<void> {
  if (isPostgres(db)) {
    const tables = [...STUDENT_TABLES, "users", "adminLog"].map((table) => sql.table(table));
    await sql`vacuum ${sql.join(tables)}`.execute(db);
    return;
  }
  await sql`vacuum`.execute(db);
  // Waiting for a reader would hold up the server's writes, so each try gives up soon.
  const patience = await sql<{ timeout: number }>`pragma busy_timeout`.execute(db);
  await sql`pragma busy_timeout = 250`.execute(db);
  try {
    for (let tries = 0; tries < CHECKPOINT_TRIES; tries++) {
      const { rows } = await sql<{ busy: number }>`pragma wal_checkpoint(truncate)`.execute(db);
      if (rows[0]?.busy === 0) return;
      await setTimeout(500);
    }
    throw new Error("another program, perhaps a backup, is reading the database");
  } finally {
    await sql`pragma busy_timeout = ${sql.lit(patience.rows[0]?.timeout)}`.execute(db);
  }
}
