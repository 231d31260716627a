import { readdir, rm, stat, statfs } from "node:fs/promises";
import { join } from "node:path";
import type { Context } from "../../context";
import { sqlitePath } from "../../db/sqlite";
import { fileKeysOf } from "../../installation/file-keys";
import { AdminError } from "../admin-error";
import { backUp, prepareBackupFolder, type EarlierBackup } from "../copy/backup";
import { isFinishedBackup, readManifest } from "../copy/manifest";
import { inParallel } from "../in-parallel";

const DAY_MS = 86_400_000;
/** Left free for answers and recordings, beside as much as the database takes. */
const SPARE_BYTES = 256 * 2 ** 20;
const NAME = /^(\d{4}-\d\d-\d\dT\d\d)-(\d\d)-(\d\d\.\d{3}Z)$/;

const homeOf = (dataDir: string) => join(dataDir, "backups");
const remove = (folder: string) => rm(folder, { recursive: true, force: true });

/** The server's own backups, unfinished ones included, newest first. */
async function allDailyBackups(dataDir: string) {
  const names = await readdir(homeOf(dataDir)).catch(() => []);
  return names
    .filter((name) => NAME.test(name))
    .sort()
    .reverse()
    .map((name) => ({
      folder: join(homeOf(dataDir), name),
      createdAt: name.replace(NAME, "$1:$2:$3"),
    }));
}

export async function dailyBackups(dataDir: string) {
  return (await allDailyBackups(dataDir)).filter(({ folder }) => isFinishedBackup(folder));
}

export async function isDailyBackupDue({ settings, now }: Context): Promise<boolean> {
  if (settings.databaseUrl || settings.dailyBackups === 0) return false;
  return (await dailyBackups(settings.dataDir)).every((backup) => ageOf(backup, now()) >= DAY_MS);
}

/** One from a time when the clock ran ahead counts as old. */
const ageOf = ({ createdAt }: { createdAt: string }, now: Date) =>
  Math.abs(now.getTime() - Date.parse(createdAt));

class NoRoom extends AdminError {}

/** Takes a backup, and only then removes all but the newest `keep`. Needs the upkeep lock. */
export async function takeDailyBackup(context: Context, keep: number) {
  const { dataDir } = context.settings;
  const now = context.now();
  const earlier = (await dailyBackups(dataDir)).sort((a, b) => ageOf(a, now) - ageOf(b, now));
  await keepOnly(dataDir, earlier);

  const newest = earlier[0] && (await withChecksums(earlier[0].folder));
  const neededBytes = await bytesNeeded(context, newest);
  while ((await freeBytes(dataDir)) < neededBytes) {
    if (earlier.length <= 1) {
      const megabytes = Math.ceil(neededBytes / 1e6);
      throw new NoRoom(`A daily backup needs ${megabytes} MB free on the disk of ${dataDir}.`);
    }
    earlier.pop();
    await keepOnly(dataDir, earlier);
  }

  const folder = join(homeOf(dataDir), now.toISOString().replaceAll(":", "-"));
  await prepareBackupFolder(folder);
  const saved = await backUp(context, folder, newest).catch(async (error: unknown) => {
    await remove(folder);
    throw error;
  });
  await keepOnly(dataDir, [{ folder }, ...earlier].slice(0, keep));
  return { ...saved, folder };
}

/** After an erasure: one fresh backup in place of those that hold the person. */
export async function replaceDailyBackups(context: Context): Promise<void> {
  const { dataDir, databaseUrl } = context.settings;
  if (databaseUrl || (await allDailyBackups(dataDir)).length === 0) return;
  await takeDailyBackup(context, 1).catch((error: unknown) => {
    if (!(error instanceof NoRoom)) throw error;
    // The erasure comes first. The server then takes its next backup in the room that this frees.
    return keepOnly(dataDir, []);
  });
}

async function keepOnly(dataDir: string, kept: { folder: string }[]): Promise<void> {
  for (const { folder } of await allDailyBackups(dataDir)) {
    if (!kept.some((backup) => backup.folder === folder)) await remove(folder);
  }
}

async function withChecksums(folder: string): Promise<EarlierBackup | undefined> {
  const manifest = await readManifest(folder).catch(() => undefined);
  return manifest?.version === 2 ? { folder, files: manifest.files } : undefined;
}

async function bytesNeeded({ db, files, settings }: Context, newest?: EarlierBackup) {
  const added = (await fileKeysOf(db)).filter((key) => !newest?.files[key]);
  const sizes = await inParallel("Measuring audio", added, (key) => files.size(key));
  const database = await stat(sqlitePath(settings.dataDir));
  return sizes.reduce<number>((sum, size) => sum + (size ?? 0), 2 * database.size + SPARE_BYTES);
}

async function freeBytes(folder: string): Promise<number> {
  const { bavail, bsize } = await statfs(folder);
  return bavail * bsize;
}
