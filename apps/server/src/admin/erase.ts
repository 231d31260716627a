import { setTimeout } from "node:timers/promises";
import { sql } from "kysely";
import { revokeSessions } from "../accounts/sessions";
import { setTeacher } from "../classes/roster";
import type { Context } from "../context";
import { isPostgres, type Database } from "../db/database";
import { writeTransaction } from "../db/transactions";
import { recordingsFolderOf } from "../recordings/submit-recording";
import { recordAccountChange, requireAccount } from "./accounts";
import { AdminError } from "./admin-error";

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
export async function eraseAccounts({ db, files, now }: Context, loginIds: string[]) {
  const stubs = await writeTransaction(db, async (trx) => {
    const accounts = [];
    for (const loginId of loginIds) accounts.push(await requireAccount(trx, loginId));
    const stubs = [];
    for (const { id } of accounts) stubs.push(await reduceToStub(trx, id, now()));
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
  await recordAccountChange(trx, id);
  await revokeSessions(trx, id);
  for (const table of STUDENT_TABLES) {
    await trx.deleteFrom(table).where("studentId", "=", id).execute();
  }
  const taught = await trx.selectFrom("classes").select("id").where("teacherId", "=", id).execute();
  for (const { id: classId } of taught) await setTeacher(trx, classId, null);

  // A login ID is often a name, so it goes too.
  const loginId = `erased-${id.toLowerCase()}`;
  await trx
    .updateTable("users")
    .set({ loginId, loginKey: loginId, displayName: "Erased account", passwordHash: "", active: 0 })
    .set(({ fn, val }) => ({ erasedAt: fn.coalesce("erasedAt", val(now.toISOString())) }))
    .where("id", "=", id)
    .execute();
  return { id, loginId };
}

/** Deleted text lingers in the log, and in the unused parts of pages that rows once moved from. */
async function dropDeletedData(db: Database): Promise<void> {
  if (isPostgres(db)) {
    const tables = [...STUDENT_TABLES, "users"].map((table) => sql.table(table));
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
