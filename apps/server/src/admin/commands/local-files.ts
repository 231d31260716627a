import { createReadStream } from "node:fs";
import { readdir, readFile, stat } from "node:fs/promises";
import { isAbsolute, join } from "node:path";
import { buffer } from "node:stream/consumers";
import { groupBy, type Group } from "@english-homework/core";
import { AdminError } from "../admin-error";
import { MAX_CLIP_BYTES, MAX_FILE_BYTES, MEGABYTE } from "../spreadsheets/limits";
import type { TableFile } from "../spreadsheets/read-table";
import type { ReadClip } from "../textbook/stage-clips";

/** Reads one byte past the limit at most, which is enough for the import to refuse the file. */
export async function localFile(path: string, maxBytes: number): Promise<TableFile> {
  const bytes = await buffer(createReadStream(path, { end: maxBytes })).catch(
    (error: NodeJS.ErrnoException) => {
      throw new AdminError(`${path}: ${error.code === "ENOENT" ? "no such file" : error.message}.`);
    },
  );
  return { name: path, bytes };
}

export const localTable = (path: string) => localFile(path, MAX_FILE_BYTES);

/** Finds a file as Windows and macOS would, whatever its letter case and Unicode form. */
export function localClips(folder: string): ReadClip {
  const fold = (name: string) => name.normalize("NFC").toLowerCase();
  const listings = new Map<string, Promise<Map<string, Group<string>>>>();
  const list = (path: string) =>
    readdir(path)
      .catch(() => [])
      .then((entries) => groupBy(entries, fold));

  return async (name) => {
    const segments = name.split(/[\\/]/).filter((segment) => segment !== ".");
    if (isAbsolute(name) || segments.includes("..")) {
      throw new AdminError("Name a file inside the audio folder");
    }
    let path = folder;
    for (const segment of segments) {
      const listing = listings.get(path) ?? list(path);
      listings.set(path, listing);
      const entries = (await listing).get(fold(segment));
      if (!entries) throw new AdminError(`There is no such file in ${path}. See --audio`);
      path = join(path, entries.includes(segment) ? segment : entries[0]);
    }
    const entry = await stat(path);
    if (!entry.isFile()) throw new AdminError("This is a folder, not a file");
    if (entry.size <= MAX_CLIP_BYTES) return readFile(path);
    throw new AdminError(`The file is larger than ${MAX_CLIP_BYTES / MEGABYTE} MB`);
  };
}
