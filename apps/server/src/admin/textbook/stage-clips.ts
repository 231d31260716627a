import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { basename, join } from "node:path";
import { groupBy, type Group } from "@english-homework/core";
import { UnusableAudio } from "../../audio/unusable-audio";
import type { FileStore } from "../../storage/file-store";
import { AdminError } from "../admin-error";
import { inParallel } from "../in-parallel";
import { withSlowTasks } from "../slow-tasks";
import { remarkAt } from "../spreadsheets/problems";
import type { ImportOptions, Table } from "../spreadsheets/read-table";
import type { TextbookRow } from "./textbook-format";

/** Gives the file that an `audio` cell names, or throws an `AdminError` that says why not. */
export type ReadClip = (name: string) => Promise<Uint8Array>;

export interface ClipOptions extends Pick<ImportOptions, "onProgress"> {
  readClip: ReadClip;
  /** Whether the clips given are all there are, so that an empty `audio` cell removes one. */
  replacesClips?: boolean;
  /** Where checked clips wait, if not in the system's temporary folder. */
  scratch?: string;
}

interface StagedClips {
  keyByName: ReadonlyMap<string, string>;
  store(files: FileStore): Promise<void>;
}

/** Checks every clip that the rows name, and holds the good ones on disk while `work` runs. */
export async function withStagedClips<Result>(
  { rows, problems, notes }: Table<TextbookRow>,
  { readClip, replacesClips, onProgress, scratch = tmpdir() }: ClipOptions,
  work: (clips: StagedClips) => Promise<Result>,
): Promise<Result> {
  const stage = await mkdtemp(join(scratch, "english-homework-clips-"));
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

  function report(error: unknown, name: string, users: Group<TextbookRow>): void {
    if (!(error instanceof AdminError || UnusableAudio.is(error))) throw error;
    const isMissing = error instanceof AdminError;
    for (const row of users) {
      if (isMissing && row.isAudioOptional && !replacesClips) {
        notes.push(remarkAt(row, "clip_left_out", { name }));
      } else {
        problems.add(row, isMissing ? "missing_clip" : "bad_clip", { name, cause: error.message });
      }
    }
  }

  try {
    await withSlowTasks(named.size, ({ checkClip }) =>
      inParallel(onProgress ?? "Checking audio", [...named], async ([name, users]) => {
        try {
          const { key, bytes } = await checkClip(await readClip(name));
          await writeFile(join(stage, basename(key)), bytes);
          keyByName.set(name, key);
        } catch (error) {
          report(error, name, users);
        }
      }),
    );
    return await work({ keyByName, store });
  } finally {
    await rm(stage, { recursive: true, force: true });
  }
}
