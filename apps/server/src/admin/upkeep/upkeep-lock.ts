import { mkdir, rm } from "node:fs/promises";
import { join } from "node:path";
import { whenUnlocked } from "../../db/sqlite-driver";
import { openSqliteFile } from "../../db/sqlite-file";

export const scratchFolderOf = (dataDir: string) => join(dataDir, "scratch");

/**
 * Lets one process at a time copy data into the data folder or clear it, so that no backup that
 * began before an erasure lands after it. The lock is SQLite's, and so ends with a killed process.
 */
export async function withUpkeepLock<Result>(dataDir: string, work: () => Promise<Result>) {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const lock = openSqliteFile(join(dataDir, "upkeep.lock"));
  try {
    const take = "pragma journal_mode = off; begin exclusive";
    await whenUnlocked(() => lock.exec(take), { waitMs: Infinity });
    await rm(scratchFolderOf(dataDir), { recursive: true, force: true });
    return await work();
  } finally {
    lock.close();
  }
}

/** A path for working copies. What a killed process leaves there goes with the next upkeep. */
export function withScratchFolder<Result>(
  dataDir: string,
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  const folder = scratchFolderOf(dataDir);
  return withUpkeepLock(dataDir, () =>
    work(folder).finally(() => rm(folder, { recursive: true, force: true })),
  );
}
