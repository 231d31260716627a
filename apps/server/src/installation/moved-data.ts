import { existsSync } from "node:fs";
import { rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { sql } from "kysely";
import type { Database } from "../db/database";
import { sqlitePath } from "../db/sqlite";
import { whenUnlocked } from "../db/sqlite-driver";
import { openSqliteFile } from "../db/sqlite-file";
import { SettingsError, type Settings } from "../settings";

const MOVED = "This data has moved to PostgreSQL. Set DATABASE_URL.";

const notePath = (dataDir: string) => join(dataDir, "moved.txt");

/** A server left running on the old file then fails its writes, and phones keep their answers. */
export async function sealAsMoved(sqlite: Database, tables: string[]): Promise<void> {
  for (const table of tables) {
    for (const action of ["insert", "update", "delete"]) {
      await sql`
        create trigger if not exists ${sql.id(`moved_${table}_${action}`)}
        before ${sql.raw(action)} on ${sql.table(table)}
        begin select raise(abort, ${sql.lit(MOVED)}); end
      `.execute(sqlite);
    }
  }
}

async function holdsSealedDatabase(dataDir: string): Promise<boolean> {
  if (!existsSync(sqlitePath(dataDir))) return false;
  const file = openSqliteFile(sqlitePath(dataDir));
  const seal = "select 1 from sqlite_schema where name = 'moved_attempts_insert'";
  return whenUnlocked(() => Boolean(file.prepare(seal).get())).finally(() => file.close());
}

/** What was left behind lacks every later answer, so nothing may take it for the real data. */
export async function refuseMovedData({ dataDir, databaseUrl }: Settings): Promise<void> {
  if (databaseUrl) return;
  if (existsSync(notePath(dataDir)) || (await holdsSealedDatabase(dataDir))) {
    throw new SettingsError(`${dataDir}: ${MOVED}`);
  }
}

/** Removes what a move left in the data folder, where no erasure would reach it. */
export async function removeMovedData({ dataDir, s3 }: Settings, { keepBackups = false } = {}) {
  if (await holdsSealedDatabase(dataDir)) await writeFile(notePath(dataDir), `${MOVED}\n`);
  if (!existsSync(notePath(dataDir))) return;
  const leftovers = ["homework.db-wal", "homework.db-shm", "homework.db"];
  if (s3) leftovers.push("files");
  if (!keepBackups) leftovers.push("backups");
  for (const name of leftovers) {
    await rm(join(dataDir, name), { recursive: true, force: true });
  }
}
