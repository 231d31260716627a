import { randomUUID } from "node:crypto";
import { join } from "node:path";
import type { Database } from "../db/database";
import { SettingsError, type Settings } from "../settings";
import type { FileStore } from "../storage/file-store";
import { fileKeysOf } from "./file-keys";
import { readFact, writeFact } from "./server-facts";

// A database records where its files are, and that store holds a mark named for the database.
// With a setting forgotten, a backup or an erasure would otherwise pass over the real files.

const MARKS = "databases/";
/** SQLite and its files share a folder, and so can't be parted. */
const BESIDE_DATABASE = "DATA_DIR, with no S3_* settings";
const SAMPLED_FILES = 20;

interface Stores {
  settings: Settings;
  db: Database;
  files: FileStore;
}

function placeOf({ s3, databaseUrl, dataDir }: Settings): string {
  if (s3) return `the bucket ${s3.bucket} at ${s3.endpoint}`;
  return databaseUrl ? join(dataDir, "files") : BESIDE_DATABASE;
}

/** From now on, the database opens only with this file store. */
export async function pairWithFiles({ settings, db, files }: Stores): Promise<void> {
  await db
    .insertInto("serverFacts")
    .values({ name: "databaseId", value: randomUUID() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await files.put(MARKS + (await readFact(db, "databaseId")), Buffer.from("Keep this file.\n"));
  await writeFact(db, "filesPlace", placeOf(settings));
}

export async function pairWithFilesOnce(stores: Stores): Promise<void> {
  if (!(await readFact(stores.db, "filesPlace"))) await pairWithFiles(stores);
}

export async function refuseOtherFiles(stores: Stores): Promise<void> {
  const mismatch = await mismatchOf(stores);
  if (!mismatch) return;
  throw new SettingsError(
    `${mismatch} Give DATA_DIR, DATABASE_URL and S3_* the values that the server has.\n` +
      "If they are right, because the audio has moved or is lost, run: " +
      "english-homework admin adopt-files",
  );
}

async function mismatchOf({ settings, db, files }: Stores): Promise<string | undefined> {
  const here = settings.s3 ? placeOf(settings) : join(settings.dataDir, "files");
  const recorded = await readFact(db, "filesPlace");
  // A folder of the same name may be another machine's. A bucket that is down mustn't stop a start.
  const isLocalFolder = settings.databaseUrl && !settings.s3;
  if (recorded === placeOf(settings) && !isLocalFolder) return undefined;

  const marks = await files.list(MARKS);
  if (marks.includes(MARKS + (await readFact(db, "databaseId")))) return undefined;
  if (recorded) return `This database keeps its audio in ${recorded}, and it is not in ${here}.`;
  if (marks.length > 0) return `The audio in ${here} belongs to another database.`;

  // Data that no server has paired yet is recognised by its files.
  const keys = (await fileKeysOf(db)).slice(0, SAMPLED_FILES);
  const sizes = await Promise.all(keys.map((key) => files.size(key)));
  const isElsewhere = keys.length > 0 && sizes.every((size) => size === null);
  return isElsewhere ? `This database's audio is not in ${here}.` : undefined;
}
