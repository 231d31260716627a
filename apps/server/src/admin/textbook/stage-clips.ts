import { mkdtemp, readdir, readFile, rm, stat, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { basename, isAbsolute, join } from "node:path";
import { groupBy, type Group } from "@english-homework/core";
import { UnusableAudio } from "../../audio/unusable-audio";
import type { FileStore } from "../../storage/file-store";
import { AdminError } from "../admin-error";
import { inParallel } from "../in-parallel";
import { MEGABYTE } from "../sheets/limits";
import type { Problems } from "../sheets/problems";
import { withSlowTasks } from "../slow-tasks";
import type { TextbookRow } from "./textbook-format";

const MAX_CLIP_BYTES = 20 * MEGABYTE;

interface StagedClips {
  keyByName: ReadonlyMap<string, string>;
  store(files: FileStore): Promise<void>;
}

/** Checks every clip that the rows name, and holds the good ones on disk while `work` runs. */
export async function withStagedClips<Result>(
  folder: string,
  rows: TextbookRow[],
  problems: Problems,
  work: (clips: StagedClips) => Promise<Result>,
): Promise<Result> {
  const stage = await mkdtemp(join(tmpdir(), "english-homework-clips-"));
  const keyByName = new Map<string, string>();
  const readClip = clipReader(folder);
  const named = groupBy(
    rows.filter((row) => row.audio),
    (row) => row.audio,
  );

  async function store(files: FileStore) {
    await inParallel("Storing audio", [...new Set(keyByName.values())], async (key) => {
      if ((await files.size(key)) !== null) return;
      await files.put(key, await readFile(join(stage, basename(key))));
    });
  }

  try {
    await withSlowTasks(named.size, ({ checkClip }) =>
      inParallel("Checking audio", [...named], async ([name, users]) => {
        try {
          const { key, bytes } = await checkClip(await readClip(name));
          await writeFile(join(stage, basename(key)), bytes);
          keyByName.set(name, key);
        } catch (error) {
          if (!(error instanceof AdminError || UnusableAudio.is(error))) throw error;
          for (const { line } of users) problems.add(line, `audio "${name}": ${error.message}`);
        }
      }),
    );
    return await work({ keyByName, store });
  } finally {
    await rm(stage, { recursive: true, force: true });
  }
}

/** Finds a file as Windows and macOS would, whatever its letter case and Unicode form. */
function clipReader(folder: string) {
  const fold = (name: string) => name.normalize("NFC").toLowerCase();
  const listings = new Map<string, Promise<Map<string, Group<string>>>>();
  const list = (path: string) =>
    readdir(path)
      .catch(() => [])
      .then((entries) => groupBy(entries, fold));

  return async (name: string): Promise<Buffer> => {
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
