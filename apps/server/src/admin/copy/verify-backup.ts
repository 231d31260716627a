import { createReadStream, existsSync } from "node:fs";
import { pathToFileURL } from "node:url";
import { sqlitePath } from "../../db/sqlite";
import { openSqliteFile } from "../../db/sqlite-file";
import { openFileStore } from "../../storage/open-file-store";
import { AdminError } from "../admin-error";
import { inParallel } from "../in-parallel";
import { checksumOf, readManifest, type Checksum, type Manifest } from "./manifest";

/** Reads every byte of a backup. A damaged database is refused, and damaged audio is returned. */
export async function verifyBackup(folder: string) {
  const manifest = await readManifest(folder);
  const path = sqlitePath(folder);
  const database = existsSync(path) ? await checksumOf(createReadStream(path)) : undefined;
  if (database?.sha256 !== manifest.databaseSha256) {
    throw new AdminError(`${path} is damaged, or has changed since the backup.`);
  }

  const store = await openFileStore({ dataDir: folder });
  const expected = expectedFiles(manifest, path);
  const checked = await inParallel("Checking audio", expected, async ([key, checksum]) => ({
    key,
    isWhole:
      Boolean(await store.size(key)) &&
      (!checksum || checksum.sha256 === (await checksumOf(await store.read(key))).sha256),
  }));
  return {
    createdAt: manifest.createdAt,
    wholeFiles: checked.filter(({ isWhole }) => isWhole).map(({ key }) => key),
    damagedFiles: checked.filter(({ isWhole }) => !isWhole).map(({ key }) => key),
    missingFiles: manifest.missingFiles,
  };
}

/** Version 1 lists no files, so its own database does, and only an absent or empty one shows. */
function expectedFiles(manifest: Manifest, databasePath: string): [string, Checksum?][] {
  if (manifest.version === 2) return Object.entries(manifest.files);
  // Opened as immutable, SQLite writes nothing beside it.
  const file = openSqliteFile(new URL("?immutable=1", pathToFileURL(databasePath)));
  try {
    const missing = new Set(manifest.missingFiles);
    const rows: { key: string | null }[] = file
      .prepare(`select "audioKey" as key from items union select "filePath" from recordings`)
      .all();
    return rows.flatMap(({ key }) => (key && !missing.has(key) ? [[key]] : []));
  } finally {
    file.close();
  }
}
