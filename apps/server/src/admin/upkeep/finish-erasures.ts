import { existsSync } from "node:fs";
import type { Context } from "../../context";
import type { Database } from "../../db/database";
import { removeMovedData } from "../../installation/moved-data";
import { recordingsFolderOf } from "../../recordings/submit-recording";
import { replaceDailyBackups } from "./daily-backups";
import { deleteAnswersOf } from "./delete-answers";
import { canDropTracesAtOnce, dropTraces } from "./drop-traces";
import { withUpkeepLock } from "./upkeep-lock";

export function unfinishedErasures(db: Database) {
  return db.selectFrom("unfinishedErasures").selectAll().execute();
}

/**
 * Removes what erased people left outside the database's rows. Any step can be repeated, so an
 * interrupted run is finished by the next. A large SQLite file is rewritten only if `isQuiet`.
 */
export function finishErasures(context: Context, { isQuiet = false } = {}) {
  const { db, settings } = context;
  async function finish(): Promise<{ awaitsRewrite: boolean }> {
    await removeCopies(context);
    const userIds = await usersWith(db, "traces");
    if (userIds.length === 0) return { awaitsRewrite: false };
    if (!isQuiet && !(await canDropTracesAtOnce(db))) return { awaitsRewrite: true };
    await dropTraces(db, settings.dataDir);
    await db.deleteFrom("unfinishedErasures").where("userId", "in", userIds).execute();
    return { awaitsRewrite: false };
  }
  // A server on PostgreSQL and a bucket may have no data folder.
  return existsSync(settings.dataDir) ? withUpkeepLock(settings.dataDir, finish) : finish();
}

async function removeCopies(context: Context): Promise<void> {
  const { db, files, settings } = context;
  const userIds = await usersWith(db, "copies");
  if (userIds.length === 0) return;
  await deleteAnswersOf(db, userIds);
  for (const userId of userIds) await files.removeFolder(recordingsFolderOf(userId));
  if (settings.databaseUrl) await removeMovedData(settings);
  await replaceDailyBackups(context);
  await db
    .updateTable("unfinishedErasures")
    .set({ remains: "traces" })
    .where("userId", "in", userIds)
    .execute();
}

async function usersWith(db: Database, what: "copies" | "traces"): Promise<string[]> {
  const rows = await unfinishedErasures(db);
  return rows.filter(({ remains }) => remains === what).map(({ userId }) => userId);
}
