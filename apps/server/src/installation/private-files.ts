import { chmod, lstat, readdir } from "node:fs/promises";
import { join } from "node:path";

const OTHERS_BITS = 0o077;
const OWN_NAME = /^(homework\.db(-wal|-shm)?|files|backups|scratch|upkeep\.lock|moved\.txt)$/;

/** Takes from other users of the machine whatever an earlier release or a copy let them read. */
export async function makeDataPrivate(dataDir: string): Promise<void> {
  const names = await readdir(dataDir).catch(() => []);
  const own = names.filter((name) => OWN_NAME.test(name));
  for (const name of own) await tighten(join(dataDir, name));
  // A folder that also holds other things is not ours to close.
  if (own.length > 0 && own.length === names.length) await tighten(dataDir);
}

/** A folder is closed after its contents, so one that is closed needs no second look. */
async function tighten(path: string): Promise<void> {
  const entry = await lstat(path).catch(() => undefined);
  if (!entry || entry.isSymbolicLink() || !(entry.mode & OTHERS_BITS)) return;
  if (entry.isDirectory()) for (const name of await readdir(path)) await tighten(join(path, name));
  // Not every mounted drive has permissions to set.
  await chmod(path, entry.mode & ~OTHERS_BITS).catch(() => {});
}
