import { existsSync } from "node:fs";
import { sql } from "kysely";
import type { Context } from "../../context";
import { isPostgres, type Database } from "../../db/database";
import { sqlitePath } from "../../db/sqlite";
import { writeTransaction } from "../../db/transactions";
import { openFileStore } from "../../storage/open-file-store";
import { AdminError } from "../admin-error";
import { withSqlite } from "./backup";
import { copiedTables } from "./copied-tables";
import { copyFiles, copyRows, fileKeysOf, refuseExistingData } from "./copy-data";

/** Moves the SQLite data in `DATA_DIR` to the context's PostgreSQL database and file store. */
export async function moveToPostgres({ db, files, settings: { dataDir } }: Context) {
  if (!isPostgres(db)) throw new AdminError("Set DATABASE_URL to the database to move to.");
  if (!existsSync(sqlitePath(dataDir))) {
    throw new AdminError(`There is no ${sqlitePath(dataDir)} to move. Check DATA_DIR.`);
  }
  await refuseExistingData(db);
  const disk = await openFileStore({ dataDir });

  return withSqlite(dataDir, async (source) => {
    const early = new Set(await fileKeysOf(source));
    const missingFiles = await copyFiles(disk, files, [...early]);
    // The write lock is held from here to the seal, so no answer can fall between the databases.
    return writeTransaction(source, async (locked) => {
      const keys = await fileKeysOf(locked);
      const latest = keys.filter((key) => !early.has(key));
      missingFiles.push(...(await copyFiles(disk, files, latest)));
      const rows = await copyRows(locked, db);
      await seal(locked);
      return { rows, files: keys.length - missingFiles.length, missingFiles };
    });
  });
}

/** A server left running on the old file then fails its writes, and phones keep their answers. */
async function seal(db: Database): Promise<void> {
  // Every process offers a secret as it opens the file, and `backup` must still open this one.
  for (const { table } of (await copiedTables(db)).filter(({ table }) => table !== "secrets")) {
    for (const action of ["insert", "update", "delete"]) {
      await sql`
        create trigger if not exists ${sql.id(`moved_${table}_${action}`)}
        before ${sql.raw(action)} on ${sql.table(table)}
        begin select raise(abort, 'This data has moved to PostgreSQL. Set DATABASE_URL.'); end
      `.execute(db);
    }
  }
}
