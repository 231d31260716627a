import { MAX_TRACK_BYTES, MAX_TRACK_SECONDS, groupBy, sumOf } from "@english-homework/core";
import { checkClip } from "../../audio/academy-clip";
import { UnusableAudio } from "../../audio/unusable-audio";
import type { Context } from "../../context";
import type { ItemsTable } from "../../db/tables";
import { lockUnit, raiseKeyVersion } from "../../textbooks/key-version";
import type { Cut } from "../../tracks/cut-track";
import type { TrackTasks } from "../../tracks/track-worker";
import { createWorkerPool } from "../../workers/worker-pool";
import { Refusal } from "../admin-error";
import { loggedTransaction, type Admin } from "../admin-log";
import { MEGABYTE } from "../spreadsheets/limits";
import { loadUnit, requireUnit } from "./units";

/** Another unit's track can share a greeting or a word with this one, but not this much. */
const OWN_TRACK = { items: 2, shareOfItems: 1 / 3, shareOfSpeech: 0.4 };
/** Several times what the longest track takes. */
const TIMEOUT_MS = 60 * 60_000;

type Item = Pick<ItemsTable, "id" | "kind" | "english">;
export type ItemCut = Item & Omit<Cut, "text">;

function refuseAudio(error: unknown): never {
  if (!UnusableAudio.is(error)) throw error;
  if (error.code === "audio_too_long") throw tooLong();
  throw new Refusal("unreadable_track", `${error.message}. Nothing was changed.`);
}

function tooLong(): Refusal {
  const [minutes, megabytes] = [MAX_TRACK_SECONDS / 60, MAX_TRACK_BYTES / MEGABYTE];
  const message = `A track may have up to ${minutes} minutes and ${megabytes} MB. Split this one.`;
  return new Refusal("track_too_long", message, { minutes, megabytes });
}

/** A publisher may give the words and the sentences a track each, or a short dialogue its own. */
function isOwnTrack(items: Item[], cuts: ItemCut[], speechSeconds: number): boolean {
  if (cuts.length < Math.max(1, Math.min(OWN_TRACK.items, items.length))) return false;
  const coversAKind = [...groupBy(items, ({ kind }) => kind)].some(
    ([kind, all]) =>
      cuts.filter((cut) => cut.kind === kind).length >= all.length * OWN_TRACK.shareOfItems,
  );
  const cutSeconds = sumOf(cuts, ({ start, end }) => end - start);
  return coversAKind || cutSeconds >= speechSeconds * OWN_TRACK.shareOfSpeech;
}

/** Finds a unit's items in a recording, in a process of its own. It changes nothing. */
export async function findCuts({ db }: Context, admin: Admin, unitId: string, file: Uint8Array) {
  const { title, items } = await loadUnit(db, admin, unitId);
  if (file.length > MAX_TRACK_BYTES) throw tooLong();

  const pool = createWorkerPool<TrackTasks>({
    worker: "track-worker",
    size: 1,
    capacity: 1,
    timeoutMs: TIMEOUT_MS,
  });
  const found = await pool
    .run("cutTrack", [file, [...new Set(items.map(({ english }) => english))]])
    .catch(refuseAudio)
    .finally(pool.close);

  const byText = new Map(found.cuts.map(({ text, ...cut }) => [text, cut]));
  const cuts = items.flatMap((item): ItemCut | never[] => {
    const cut = byText.get(item.english);
    return cut ? { ...item, ...cut } : [];
  });
  if (!isOwnTrack(items, cuts, found.speechSeconds)) {
    const message =
      `This is not the track of "${title}": it has ${cuts.length} of that unit's ` +
      `${items.length} items. Nothing was changed.`;
    throw new Refusal("wrong_track", message, {
      unit: title,
      found: cuts.length,
      total: items.length,
    });
  }
  return {
    cuts,
    missing: items.filter(({ english }) => !byText.has(english)),
    seconds: found.seconds,
  };
}

/** Makes some or all of `findCuts`' clips their items' audio, in assigned homework too. */
export async function applyCuts(
  context: Context,
  admin: Admin,
  unitId: string,
  cuts: Pick<ItemCut, "kind" | "english" | "mp3">[],
) {
  const { title } = await requireUnit(context.db, admin, unitId);
  const stored: (Omit<Item, "id"> & { audioKey: string })[] = [];
  for (const { kind, english, mp3 } of cuts) {
    const { key, bytes } = await checkClip(mp3).catch(refuseAudio);
    await context.files.put(key, bytes);
    stored.push({ kind, english, audioKey: key });
  }

  return loggedTransaction(context, admin, async (trx, log) => {
    await lockUnit(trx, unitId);
    // By text, which also reaches a retired row that homework still holds.
    for (const { kind, english, audioKey } of stored) {
      const { numUpdatedRows } = await trx
        .updateTable("items")
        .set({ audioKey })
        .where((item) => item.and({ unitId, kind, english }))
        .executeTakeFirstOrThrow();
      if (numUpdatedRows > 0) continue;
      throw new Refusal("changed_meanwhile", `"${english}" is no longer in the unit. Try again.`);
    }
    await raiseKeyVersion(trx, unitId);
    await log("track_imported", { unit: title, clips: stored.length });
    return { clips: stored.length };
  });
}
