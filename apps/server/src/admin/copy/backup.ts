import { createReadStream } from "node:fs";
import { chmod, link, mkdir, open, readdir } from "node:fs/promises";
import { dirname, join } from "node:path";
import { buffer } from "node:stream/consumers";
import { sql } from "kysely";
import type { Context } from "../../context";
import { isPostgres, type Database } from "../../db/database";
import { diskFaultOf } from "../../db/faults";
import { sqlitePath } from "../../db/sqlite";
import { fileKeysOf } from "../../installation/file-keys";
import { writeFact } from "../../installation/server-facts";
import type { FileStore } from "../../storage/file-store";
import { openFileStore } from "../../storage/open-file-store";
import { AdminError } from "../admin-error";
import { inParallel } from "../in-parallel";
import { copiedTables } from "./copied-tables";
import { copyRows, withSnapshot, withSqlite } from "./copy-data";
import { checksumOf, writeManifest, type Checksum } from "./manifest";
import { requireData } from "./require-data";

// Whatever the server runs on, a backup is a SQLite data folder, and a manifest written last.

export interface EarlierBackup {
  folder: string;
  files: Record<string, Checksum>;
}

export async function prepareBackupFolder(folder: string): Promise<void> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await readdir(folder)).length > 0) {
    throw new AdminError(`${folder} is not empty. Name a new folder for each backup.`);
  }
  // Not every mounted drive has permissions to set.
  await chmod(folder, 0o700).catch(() =>
    console.error(`Note: others may be able to read ${folder}.`),
  );
}

/** Fills a prepared folder. Audio that `earlier` holds is linked to, and not copied again. */
export async function backUp(
  { db, files, now }: Pick<Context, "db" | "files" | "now">,
  folder: string,
  earlier?: EarlierBackup,
) {
  await requireData(db);
  const createdAt = now().toISOString();
  const { rows, keys } = await copyDatabase(db, folder);
  const target = await openFileStore({ dataDir: folder });
  const saved: Record<string, Checksum> = {};
  await inParallel("Copying audio", keys, async (key) => {
    const checksum = (await linkFile(key, earlier, folder)) ?? (await copyFile(key, files, target));
    if (checksum) saved[key] = checksum;
  });
  const missingFiles = keys.filter((key) => !saved[key]);

  const { sha256: databaseSha256 } = await checksumOf(createReadStream(sqlitePath(folder)));
  await writeManifest(folder, {
    version: 2,
    createdAt,
    databaseSha256,
    missingFiles,
    files: saved,
  });
  // A server whose own disk is full still gets its backup.
  await writeFact(db, "lastBackupAt", createdAt).catch((error: unknown) => {
    if (!diskFaultOf(error)) throw error;
  });
  return { rows, files: keys.length - missingFiles.length, missingFiles };
}

/** Returns how many rows the copy has, and the keys of the files that they point at. */
async function copyDatabase(db: Database, folder: string) {
  if (!isPostgres(db)) await sql`vacuum into ${sqlitePath(folder)}`.execute(db);
  const contents = await withSqlite(folder, async (copy) => {
    if (isPostgres(db)) await withSnapshot(db, (snapshot) => copyRows(snapshot, copy));
    await copy.deleteFrom("sessions").execute();
    await copy.deleteFrom("serverFacts").execute();
    // With no log beside it, the file is the whole database, and opens on a read-only drive.
    await sql`pragma journal_mode = delete`.execute(copy);
    return { rows: await countRows(copy), keys: await fileKeysOf(copy) };
  });
  // SQLite doesn't promise to sync what `vacuum into` writes.
  const file = await open(sqlitePath(folder), "r+");
  await file.sync().finally(() => file.close());
  return contents;
}

async function countRows(sqlite: Database): Promise<number> {
  const counts = (await copiedTables(sqlite)).map(
    ({ table }) => sql`(select count(*) from ${sql.table(table)})`,
  );
  const total = sql<{ total: number }>`select ${sql.join(counts, sql`+`)} as total`;
  return (await total.execute(sqlite)).rows[0]?.total ?? 0;
}

/** No clip or recording is empty, so an empty file counts as lost. */
async function copyFile(key: string, source: FileStore, target: FileStore) {
  if (!(await source.size(key))) return undefined;
  const bytes = await buffer(await source.read(key));
  await target.put(key, bytes);
  return checksumOf([bytes]);
}

/** Gives nothing where the earlier file is gone or cut, or the drive has no hard links. */
async function linkFile(key: string, earlier: EarlierBackup | undefined, folder: string) {
  const checksum = earlier?.files[key];
  if (!checksum) return undefined;
  const earlierFiles = await openFileStore({ dataDir: earlier.folder });
  if ((await earlierFiles.size(key)) !== checksum.size) return undefined;
  const path = join(folder, "files", key);
  await mkdir(dirname(path), { recursive: true, mode: 0o700 });
  return link(join(earlier.folder, "files", key), path).then(
    () => checksum,
    () => undefined,
  );
}
