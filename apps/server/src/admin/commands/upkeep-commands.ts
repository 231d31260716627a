import type { Context } from "../../context";
import { isPostgres } from "../../db/database";
import { AdminError } from "../admin-error";
import { requireData } from "../copy/require-data";
import { isDailyBackupDue, takeDailyBackup } from "../upkeep/daily-backups";
import { emptyLog } from "../upkeep/drop-traces";
import { finishErasures } from "../upkeep/finish-erasures";
import { withUpkeepLock } from "../upkeep/upkeep-lock";
import { reportBackup } from "./copy-report";
import { subcommand, withData } from "./support";

/** Returns whether nothing is left to do. */
export async function finishAndReport(context: Context, isQuiet = false): Promise<boolean> {
  const { awaitsRewrite } = await finishErasures(context, { isQuiet }).catch((error: Error) => {
    throw new AdminError(
      `The account is closed, but some of its data is still on disk (${error.message}).\n` +
        "The server keeps trying. To finish now, run: english-homework admin finish-erasures",
    );
  });
  if (awaitsRewrite) {
    console.log("The server will rewrite the database's unused space when nobody is using it.");
  }
  return !awaitsRewrite;
}

export function upkeepCommands() {
  const finish = subcommand("finish-erasures", "Remove whatever erased people left on disk", "")
    .option("--now", "rewrite a large SQLite database too, though answers wait meanwhile")
    .action(
      withData(async (context, { now }: { now?: boolean }) => {
        // First, since an interrupted restore leaves its copy beside an empty database.
        const isFinished = await finishAndReport(context, now);
        await requireData(context.db);
        if (isFinished) console.log("Every erasure is finished.");
      }),
    );

  const daily = subcommand(
    "daily-backup",
    "Take the server's own backup, if one is due",
    "",
  ).action(
    withData((context) =>
      withUpkeepLock(context.settings.dataDir, async () => {
        if (!(await isDailyBackupDue(context))) return console.log("No daily backup is due.");
        const saved = await takeDailyBackup(context, context.settings.dailyBackups);
        reportBackup(saved, saved.folder);
      }),
    ),
  );

  const log = subcommand(
    "empty-log",
    "Free the space that a stopped rewrite left in SQLite's log",
    "",
  ).action(
    withData(async ({ db }) => {
      if (!isPostgres(db)) await emptyLog(db);
    }),
  );

  return [finish, daily, log];
}
