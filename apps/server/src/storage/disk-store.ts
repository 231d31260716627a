import { randomUUID } from "node:crypto";
import { mkdir, open, readdir, rename, rm, stat, writeFile } from "node:fs/promises";
import { dirname, join, relative, resolve, sep } from "node:path";
import { checkedKey, type FileStore } from "./file-store";

export function openDiskStore(folder: string): FileStore {
  const root = resolve(folder);
  const pathOf = (key: string) => join(root, checkedKey(key));

  return {
    async put(key, bytes) {
      const path = pathOf(key);
      const parent = dirname(path);
      const firstCreated = await mkdir(parent, { recursive: true, mode: 0o700 });
      // No key starts with a dot, so a half-written file is never listed or read.
      const draft = join(parent, `.${randomUUID()}`);
      try {
        await writeFile(draft, bytes, { mode: 0o600, flush: true });
        await rename(draft, path);
      } catch (error) {
        await rm(draft, { force: true });
        throw error;
      }
      await syncFolders(parent, firstCreated ? dirname(root) : parent);
    },

    size: async (key) => stat(pathOf(key)).then(({ size }) => size, whenMissing(null)),

    async read(key, range) {
      const file = await open(pathOf(key));
      return file.createReadStream(range);
    },

    remove: async (key) => rm(pathOf(key), { force: true }),

    removeFolder: async (folder) =>
      rm(pathOf(folder.slice(0, -1)), { recursive: true, force: true }),

    async list(prefix) {
      const subfolder = prefix.split("/").slice(0, -1).join("/");
      const entries = await readdir(subfolder ? pathOf(subfolder) : root, {
        recursive: true,
        withFileTypes: true,
      }).catch(whenMissing([]));
      return entries
        .filter((entry) => entry.isFile() && !entry.name.startsWith("."))
        .map((entry) => relative(root, join(entry.parentPath, entry.name)).replaceAll(sep, "/"))
        .filter((key) => key.startsWith(prefix))
        .sort();
    },

    close() {},
  };
}

/** A new name survives a power cut only once the folder that holds it is synced too. */
async function syncFolders(innermost: string, outermost: string): Promise<void> {
  // Windows cannot sync a folder; NTFS journals names itself.
  if (process.platform === "win32") return;
  const handle = await open(innermost);
  await handle.sync().finally(() => handle.close());
  if (innermost !== outermost) await syncFolders(dirname(innermost), outermost);
}

function whenMissing<T>(value: T) {
  return (error: NodeJS.ErrnoException): T => {
    if (error.code === "ENOENT") return value;
    throw error;
  };
}
