import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { basename, join } from "node:path";
import { groupBy } from "@english-homework/core";
import { UnusableAudio } from "../../audio/unusable-audio";
import type { FileStore } from "../../storage/file-store";
import { AdminError } from "../admin-error";
import { inParallel } from "../in-parallel";
import type { Problems } from "../spreadsheets/problems";
import { withSlowTasks } from "../slow-tasks";
import type { TextbookRow } from "./textbook-format";

/** Gives the file that an `audio` cell names, or throws an `AdminError` that says why not. */
export type ReadClip = (name: string) => Promise<Uint8Array>;

interface StagedClips {
  keyByName: ReadonlyMap<string, string>;
  store(files: FileStore): Promise<void>;
}

/** Checks every clip that the rows name, and holds the good ones on disk while `work` runs. */
export async function withStagedClips<Result>(
  readClip: ReadClip,
  rows: TextbookRow[],
  problems: Problems,
  work: (clips: StagedClips) => Promise<Result>,
): Promise<Result> {
  const stage = await mkdtemp(join(tmpdir(), "english-homework-clips-"));
  const keyByName = new Map<string, string>();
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
