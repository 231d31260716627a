import { copyFile, mkdir } from "node:fs/promises";
import type { Context } from "../../context";
import { sqlitePath } from "../../db/sqlite";
import { pairWithFiles } from "../../installation/pairing";
import { openFileStore } from "../../storage/open-file-store";
import { AdminError } from "../admin-error";
import { withScratchFolder } from "../upkeep/upkeep-lock";
import { copyFiles, copyRows, refuseExistingData, withSqlite } from "./copy-data";
import { verifyBackup } from "./verify-backup";

export async function restore(context: Context, folder: string, { skipDamaged = false } = {}) {
  const { db, files, settings } = context;
  await refuseExistingData(db);
  const { wholeFiles, damagedFiles, missingFiles } = await verifyBackup(folder);
  if (damagedFiles.length > 0 && !skipDamaged) {
    throw new AdminError(
      `The backup is incomplete. These files are missing or damaged:\n${damagedFiles.join("\n")}\n` +
        "Nothing was restored. Use another backup, or add --skip-damaged to restore the rest.",
    );
  }

  // Opening a database upgrades it, so a copy is opened and the backup stays as it is.
  const rows = await withScratchFolder(settings.dataDir, async (scratch) => {
    await mkdir(scratch, { mode: 0o700 });
    await copyFile(sqlitePath(folder), sqlitePath(scratch));
    await pairWithFiles(context);
    await copyFiles(await openFileStore({ dataDir: folder }), files, wholeFiles);
    return withSqlite(scratch, async (source) => {
      // Any of them may have been revoked since the backup.
      await source.deleteFrom("sessions").execute();
      return copyRows(source, db);
    });
  });
  return { rows, files: wholeFiles.length, missingFiles: [...missingFiles, ...damagedFiles] };
}
