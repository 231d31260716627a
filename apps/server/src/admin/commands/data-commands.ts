import { sqlitePath } from "../../db/sqlite";
import { backUp, restore } from "../copy/backup";
import { moveToPostgres } from "../copy/move-to-postgres";
import { plural } from "../plural";
import { subcommand, withData } from "./support";

function amountOf(copied: { rows: number; files: number; missingFiles: string[] }): string {
  for (const key of copied.missingFiles) console.error(`Note: the audio file ${key} is missing.`);
  return `${plural(copied.rows, "row")} and ${plural(copied.files, "audio file")}`;
}

export function dataCommands() {
  const backup = subcommand(
    "backup",
    "Copy the database and audio, as they are at one moment, to a new folder",
    "/backups/2027-03-10",
  )
    .argument("<path>", "a new or empty folder")
    .action(
      withData(async (context, path: string) => {
        console.log(`Backed up ${amountOf(await backUp(context, path))} to ${path}.`);
      }),
    );

  const restoreBackup = subcommand(
    "restore",
    "Load a backup into a server that has no data",
    "/backups/2027-03-10",
  )
    .argument("<path>", "a folder that backup wrote")
    .action(
      withData(async (context, path: string) => {
        console.log(`Restored ${amountOf(await restore(context, path))}.`);
      }),
    );

  const move = subcommand(
    "move-to-postgres",
    "Move the data in DATA_DIR to the empty database at DATABASE_URL, and audio to S3_* if set",
    "",
  ).action(
    withData(async (context) => {
      console.log(`Moved ${amountOf(await moveToPostgres(context))}.`);
      console.log(
        `Now restart the server with these settings. ${sqlitePath(context.settings.dataDir)} ` +
          "takes no more changes; delete it once all is well.",
      );
    }),
  );

  return [backup, restoreBackup, move];
}
