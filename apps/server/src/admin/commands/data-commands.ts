import { existsSync } from "node:fs";
import { openContext } from "../../context";
import { diskFaultOf } from "../../db/faults";
import { sqlitePath } from "../../db/sqlite";
import { pairWithFiles } from "../../installation/pairing";
import { readSettings } from "../../settings";
import { AdminError } from "../admin-error";
import { backUp, prepareBackupFolder } from "../copy/backup";
import { moveToPostgres } from "../copy/move-to-postgres";
import { requireData } from "../copy/require-data";
import { rescue } from "../copy/rescue";
import { restore } from "../copy/restore";
import { verifyBackup } from "../copy/verify-backup";
import { plural } from "../plural";
import { dailyBackups } from "../upkeep/daily-backups";
import { describeLastBackup } from "../upkeep/last-backup";
import { amountOf, noteMissing, reportBackup } from "./copy-report";
import { subcommand, withData } from "./support";

const EXAMPLE_FOLDER = "/backups/2027-03-10";
const WITH_ANY_FILES = { takesAnyFiles: true };

async function backUpTo(folder: string): Promise<void> {
  const settings = readSettings();
  const context = await openContext(settings).catch((error: unknown) => {
    const isSqlite = !settings.databaseUrl && existsSync(sqlitePath(settings.dataDir));
    if (!isSqlite || !diskFaultOf(error)) throw error;
  });
  try {
    await prepareBackupFolder(folder);
    reportBackup(await (context ? backUp(context, folder) : rescue(settings, folder)), folder);
  } finally {
    await context?.close();
  }
}

async function verify(folder: string): Promise<void> {
  const { createdAt, wholeFiles, damagedFiles, missingFiles } = await verifyBackup(folder);
  noteMissing({ missingFiles });
  for (const key of damagedFiles) console.error(`The audio file ${key} is damaged or gone.`);
  if (damagedFiles.length + missingFiles.length > 0) {
    throw new AdminError("The database is whole, but some audio is not.");
  }
  const audio = plural(wholeFiles.length, "audio file");
  console.log(`The backup of ${createdAt} is whole: the database and ${audio}.`);
}

export function dataCommands() {
  const backup = subcommand(
    "backup",
    "Copy the database and audio, as they are at one moment, to a new folder",
    EXAMPLE_FOLDER,
  )
    .argument("<path>", "a new or empty folder")
    .action(backUpTo);

  const list = subcommand("backups", "Say how old the last backup is, and list the daily ones", "");
  list.action(
    withData(async (context) => {
      await requireData(context.db);
      console.log(await describeLastBackup(context));
      for (const { folder } of await dailyBackups(context.settings.dataDir)) console.log(folder);
    }),
  );

  const verifying = subcommand("verify-backup", "Check every byte of a backup", EXAMPLE_FOLDER)
    .argument("<path>", "a folder that backup wrote")
    .action(verify);

  const restoring = subcommand(
    "restore",
    "Load a backup into a server that has no data",
    EXAMPLE_FOLDER,
  )
    .argument("<path>", "a folder that backup wrote")
    .option("--skip-damaged", "go ahead without the audio files that are damaged")
    .action(
      withData(async (context, path: string, options: { skipDamaged?: boolean }) => {
        const restored = await restore(context, path, options);
        noteMissing(restored);
        console.log(`Restored ${amountOf(restored)}. Everyone has to sign in again.`);
      }, WITH_ANY_FILES),
    );

  const move = subcommand(
    "move-to-postgres",
    "Move the data in DATA_DIR to the empty database at DATABASE_URL, and audio to S3_* if set",
    "",
  ).action(
    withData(async (context) => {
      const moved = await moveToPostgres(context);
      noteMissing(moved);
      console.log(`Moved ${amountOf(moved)}, and removed the SQLite database.`);
      if (moved.missingFiles.length > 0) process.exitCode = 1;
      console.log("Now restart the server with these settings, and take a backup.");
    }, WITH_ANY_FILES),
  );

  const adopt = subcommand(
    "adopt-files",
    "Take the audio in DATA_DIR, or S3_* if set, as this database's own",
    "",
  ).action(
    withData(async (context) => {
      await pairWithFiles(context);
      console.log("The database and this file store now belong together.");
    }, WITH_ANY_FILES),
  );

  return [backup, list, verifying, restoring, move, adopt];
}
