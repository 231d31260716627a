import { dirname } from "node:path";
import type { ItemKind, TableLayout } from "@english-homework/core";
import type { SavedFile } from "@english-homework/core/endpoints";
import { AdminError, Refusal } from "../admin/admin-error";
import type { Admin } from "../admin/admin-log";
import { importRoster, type RosterOptions } from "../admin/roster/import-roster";
import { MAX_CLIP_BYTES, MEGABYTE } from "../admin/spreadsheets/limits";
import type { ImportOptions } from "../admin/spreadsheets/read-table";
import { importTextbook } from "../admin/textbook/import-textbook";
import { applyCuts, findCuts } from "../admin/textbook/import-track";
import type { ReadClip } from "../admin/textbook/stage-clips";
import { checkClip } from "../audio/academy-clip";
import { UnusableAudio } from "../audio/unusable-audio";
import type { Context } from "../context";
import { statusOf } from "./refusals";
import { readSaved } from "./uploads";

/** The console's slow work, as plain data that can be sent to another process. */
export type Job =
  | { kind: "roster"; file: SavedFile; options: RosterOptions }
  | { kind: "textbook"; file: SavedFile; clips: SavedFile[]; options: ImportOptions }
  | { kind: "cuts"; file: SavedFile; unitId: string }
  | { kind: "clips"; unitId: string; clips: (SavedFile & { kind: ItemKind; english: string })[] };

/** The reply, already as JSON: that of a long book would take the server a while to write. */
export interface Outcome {
  status: number;
  json: string;
}

export interface Watcher {
  onProgress(share: number): void;
  /** Aborts once nobody is left to take the reply. */
  signal?: AbortSignal;
}

const MAX_MESSAGE_LENGTH = 500;

/** A browser sends a file's name without its folder. */
function uploadedClips(clips: SavedFile[]): ReadClip {
  const fold = (name: string) =>
    name
      .replace(/^.*[\\/]/s, "")
      .normalize()
      .toLowerCase();
  const byName = new Map(clips.map((clip) => [fold(clip.name), clip]));
  const askedAs = new Map<SavedFile, string>();
  return async (name) => {
    const clip = byName.get(fold(name));
    if (!clip) throw new AdminError("No such file was sent");
    const path = name.normalize().toLowerCase();
    if ((askedAs.get(clip) ?? path) !== path) throw new AdminError("Another folder has that name");
    askedAs.set(clip, path);
    return readClipFile(clip);
  };
}

async function readClipFile(clip: SavedFile): Promise<Uint8Array> {
  const { bytes } = await readSaved(clip);
  if (bytes.length <= MAX_CLIP_BYTES) return bytes;
  const message = `The file is larger than ${MAX_CLIP_BYTES / MEGABYTE} MB`;
  throw new UnusableAudio("audio_too_long", message);
}

async function work(context: Context, admin: Admin, job: Job, told: Watcher & ImportOptions) {
  switch (job.kind) {
    case "roster":
      return importRoster(context, admin, await readSaved(job.file), {
        ...job.options,
        ...told,
        handOver: async () => told.signal?.throwIfAborted(),
      });
    case "textbook":
      return importTextbook(context, admin, await readSaved(job.file), {
        ...job.options,
        ...told,
        readClip: uploadedClips(job.clips),
        scratch: dirname(job.file.path),
      });
    case "cuts": {
      const { bytes } = await readSaved(job.file);
      const { cuts } = await findCuts(context, admin, job.unitId, bytes);
      return cuts.map(({ id, mp3 }) => ({ itemId: id, mp3: Buffer.from(mp3).toString("base64") }));
    }
    case "clips": {
      const cuts = [];
      for (const clip of job.clips) {
        const { bytes } = await readClipFile(clip)
          .then(checkClip)
          .catch((error: unknown) => {
            if (!UnusableAudio.is(error)) throw error;
            const { name } = clip;
            throw new Refusal("unusable_clip", `${name}: ${error.message}.`, { name });
          });
        told.onProgress(cuts.push({ ...clip, mp3: bytes }) / job.clips.length);
      }
      return applyCuts(context, admin, job.unitId, cuts);
    }
  }
}

export async function doJob(
  context: Context,
  admin: Admin,
  job: Job,
  watcher: Watcher,
): Promise<Outcome> {
  let layout: TableLayout | undefined;
  try {
    const onLayout = (seen: TableLayout) => (layout = seen);
    const result = await work(context, admin, job, { ...watcher, onLayout });
    return { status: 200, json: JSON.stringify(layout ? { ...result, layout } : result) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const { code, message, particulars } = error;
    const body = {
      code,
      message: message.slice(0, MAX_MESSAGE_LENGTH),
      particulars: { ...particulars, layout },
    };
    return { status: statusOf(error), json: JSON.stringify(body) };
  }
}
