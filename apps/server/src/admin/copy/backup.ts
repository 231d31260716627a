import { createHash } from "node:crypto";
import { createReadStream, existsSync } from "node:fs";
import {
  chmod,
  copyFile,
  mkdir,
  mkdtemp,
  readdir,
  readFile,
  rm,
  writeFile,
} from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";
import { z } from "zod";
import type { Context } from "../../context";
import { openDatabase, type Database } from "../../db/database";
import { sqlitePath } from "../../db/sqlite";
import { openFileStore } from "../../storage/open-file-store";
import { AdminError } from "../admin-error";
import { copyFiles, copyRows, fileKeysOf, refuseExistingData, withSnapshot } from "./copy-data";

// Whatever the server runs on, a backup is a SQLite data folder, and a manifest written last.

const MANIFEST = "backup.json";
const manifestSchema = z.object({
  version: z.literal(1),
  createdAt: z.string(),
  databaseSha256: z.string(),
  /** Files that the server itself had lost. */
  missingFiles: z.array(z.string()),
});
type Manifest = z.infer<typeof manifestSchema>;

export async function backUp({ db, files, now }: Context, folder: string) {
  if (!(await db.selectFrom("academies").select("id").limit(1).executeTakeFirst())) {
    throw new AdminError("There is no academy to back up. Check DATA_DIR and DATABASE_URL.");
  }
  await mkdir(folder, { recursive: true });
  if ((await readdir(folder)).length > 0) {
    throw new AdminError(`${folder} is not empty. Name a new folder for each backup.`);
  }
  // Not every mounted drive has permissions to set.
  await chmod(folder, 0o700).catch(() =>
    console.error(`Note: others may be able to read ${folder}.`),
  );

  const createdAt = now().toISOString();
  const { rows, keys } = await withSqlite(folder, async (copy) => ({
    rows: await withSnapshot(db, (snapshot) => copyRows(snapshot, copy)),
    keys: await fileKeysOf(copy),
  }));
  const missingFiles = await copyFiles(files, await openFileStore({ dataDir: folder }), keys);

  const databaseSha256 = await sha256Of(sqlitePath(folder));
  const manifest: Manifest = { version: 1, createdAt, databaseSha256, missingFiles };
  await writeFile(join(folder, MANIFEST), JSON.stringify(manifest, null, 2), { flush: true });
  return { rows, files: keys.length - missingFiles.length, missingFiles };
}

export async function restore({ db, files }: Context, folder: string) {
  const manifest = await readManifest(folder);
  await refuseExistingData(db);

  // Opening a database upgrades it, so a copy is opened and the backup stays as it is.
  const scratch = await mkdtemp(join(tmpdir(), "english-homework-restore-"));
  try {
    await copyFile(sqlitePath(folder), sqlitePath(scratch));
    if ((await sha256Of(sqlitePath(scratch))) !== manifest.databaseSha256) {
      throw new AdminError(`${sqlitePath(folder)} is damaged, or has changed since the backup.`);
    }
    return await withSqlite(scratch, async (source) => {
      const keys = await fileKeysOf(source);
      const missingFiles = await copyFiles(await openFileStore({ dataDir: folder }), files, keys);
      const lost = missingFiles.filter((key) => !manifest.missingFiles.includes(key));
      if (lost.length > 0) {
        throw new AdminError(`The backup is incomplete. It lacks:\n${lost.join("\n")}`);
      }
      const rows = await copyRows(source, db);
      return { rows, files: keys.length - missingFiles.length, missingFiles };
    });
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
}

async function readManifest(folder: string): Promise<Manifest> {
  const path = join(folder, MANIFEST);
  if (!existsSync(path)) {
    throw new AdminError(`${folder} is not a finished backup: it has no ${MANIFEST}.`);
  }
  return readFile(path, "utf8")
    .then((text) => manifestSchema.parse(JSON.parse(text)))
    .catch(() => {
      throw new AdminError(`${path} is damaged, or was written by a later release.`);
    });
}

export async function withSqlite<Result>(dataDir: string, work: (db: Database) => Promise<Result>) {
  const db = await openDatabase({ dataDir });
  return work(db).finally(() => db.destroy());
}

async function sha256Of(path: string): Promise<string> {
  const hash = createHash("sha256");
  await pipeline(createReadStream(path), hash);
  return hash.digest("hex");
}
