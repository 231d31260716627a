import { existsSync } from "node:fs";
import { copyFile, mkdir, rm } from "node:fs/promises";
import { join } from "node:path";
import { refuseMovedData } from "../../installation/moved-data";
import type { Settings } from "../../settings";
import { openFileStore } from "../../storage/open-file-store";
import { backUp } from "./backup";
import { withSqlite } from "./copy-data";

/** Backs up SQLite data whose disk can't be written to, by opening a copy on the backup's disk. */
export async function rescue(settings: Settings, folder: string) {
  const scratch = join(folder, "scratch");
  await mkdir(scratch);
  const files = await openFileStore(settings);
  try {
    // The log holds the latest answers.
    for (const name of ["homework.db", "homework.db-wal", "moved.txt"]) {
      const path = join(settings.dataDir, name);
      if (existsSync(path)) await copyFile(path, join(scratch, name));
    }
    await refuseMovedData({ ...settings, dataDir: scratch });
    return await withSqlite(scratch, (db) => backUp({ db, files, now: () => new Date() }, folder));
  } finally {
    files.close();
    await rm(scratch, { recursive: true, force: true });
  }
}
