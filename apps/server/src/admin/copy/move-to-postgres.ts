import { existsSync } from "node:fs";
import type { Context } from "../../context";
import { isPostgres } from "../../db/database";
import { sqlitePath } from "../../db/sqlite";
import { writeTransaction } from "../../db/transactions";
import { fileKeysOf } from "../../installation/file-keys";
import { refuseMovedData, removeMovedData, sealAsMoved } from "../../installation/moved-data";
import { pairWithFiles, refuseOtherFiles } from "../../installation/pairing";
import { openFileStore } from "../../storage/open-file-store";
import { AdminError } from "../admin-error";
import { withUpkeepLock } from "../upkeep/upkeep-lock";
import { copiedTables } from "./copied-tables";
import { copyFiles, copyRows, refuseExistingData, withSqlite } from "./copy-data";

/** Moves the SQLite data in `DATA_DIR` to the context's PostgreSQL database and file store. */
export async function moveToPostgres(context: Context) {
  const { db, settings } = context;
  if (!isPostgres(db)) throw new AdminError("Set DATABASE_URL to the database to move to.");
  await refuseExistingData(db);
  if (!existsSync(sqlitePath(settings.dataDir))) {
    throw new AdminError(`There is no ${sqlitePath(settings.dataDir)} to move. Check DATA_DIR.`);
  }
  await refuseMovedData({ ...settings, databaseUrl: undefined });
  return withUpkeepLock(settings.dataDir, async () => {
    const moved = await copyAndSeal(context);
    // A daily backup may hold the only copy of a missing file.
    await removeMovedData(settings, { keepBackups: moved.missingFiles.length > 0 });
    return moved;
  });
}

async function copyAndSeal(context: Context) {
  const { db, files, settings } = context;
  const disk = await openFileStore({ dataDir: settings.dataDir });
  return withSqlite(settings.dataDir, async (source) => {
    // Audio that is in a bucket already would be left behind without that bucket's settings.
    const before = { ...settings, databaseUrl: undefined };
    if (!settings.s3) await refuseOtherFiles({ settings: before, db: source, files });
    await pairWithFiles(context);
    const early = new Set(await fileKeysOf(source));
    const missingFiles = await copyFiles(disk, files, [...early]);
    // The write lock is held from here to the seal, so no answer can fall between the databases.
    return writeTransaction(source, async (locked) => {
      const keys = await fileKeysOf(locked);
      const latest = keys.filter((key) => !early.has(key));
      missingFiles.push(...(await copyFiles(disk, files, latest)));
      // Sealed first, so that nothing but the seal's commit follows PostgreSQL's.
      const tables = (await copiedTables(locked)).map(({ table }) => table);
      await sealAsMoved(locked, tables);
      const rows = await copyRows(locked, db);
      return { rows, files: keys.length - missingFiles.length, missingFiles };
    });
  });
}
