import { academyDay } from "@english-homework/core";
import type { Context } from "../context";
import { loadItems } from "../textbooks/items";
import { utteranceOf } from "../textbooks/utterance";
import { PoolBusy } from "../workers/worker-pool";
import type { ClipQueue } from "./clip-queue";

const DAY_MS = 86_400_000;
/** Older homework is seldom opened, and gets its clips when it is. */
const OVERDUE_DAYS = 7;
/** Picks up what no event announces: other processes' homework, and edited items. */
const FULL_ROUND_MS = 30 * 60_000;

/** Current homework that has not been dealt with, the nearest to today first. */
async function nearestFirst({ db, now }: Context, done: ReadonlySet<string>): Promise<string[]> {
  const rows = await db
    .selectFrom("assignments")
    .select(["id", "dueDate"])
    .where("dueDate", ">=", academyDay(new Date(+now() - OVERDUE_DAYS * DAY_MS), "UTC"))
    .where("withdrawnAt", "is", null)
    .execute();
  const distanceOf = (dueDate: string) => {
    const ahead = Date.parse(dueDate) + DAY_MS - +now();
    // What is already overdue matters less than what is as far ahead.
    return ahead < 0 ? DAY_MS - 2 * ahead : ahead;
  };
  return rows
    .filter(({ id }) => !done.has(id))
    .sort((a, b) => distanceOf(a.dueDate) - distanceOf(b.dueDate))
    .map(({ id }) => id);
}

async function utterancesOf({ db }: Context, assignmentId: string) {
  const row = await db
    .selectFrom("assignments")
    .select(["sentenceIds", "wordIds"])
    .where("id", "=", assignmentId)
    .executeTakeFirst();
  const ids: string[] = row ? [...JSON.parse(row.sentenceIds), ...JSON.parse(row.wordIds)] : [];
  const items = await loadItems(db, ids);
  return ids.flatMap((id) => {
    const item = items.get(id);
    return item && !item.audioKey ? utteranceOf(item) : [];
  });
}

/**
 * Makes the clips of assigned homework before anyone asks. The database is its only list, so a
 * restart loses nothing. Gives the function that stops it.
 */
export function makeClipsAhead(
  context: Context,
  clips: ClipQueue,
  report: (error: unknown) => void,
) {
  const done = new Set<string>();
  let isStale = false;
  let isStopped = false;
  let round: Promise<void> | undefined;

  /** Leaves off when homework changes, since something more urgent may have come. */
  async function goThrough(): Promise<void> {
    for (const id of await nearestFirst(context, done)) {
      for (const utterance of await utterancesOf(context, id)) {
        if (isStopped) return;
        await clips.keyOf(utterance, "unasked").catch((error: unknown) => {
          if (!(error instanceof PoolBusy)) report(error);
        });
      }
      done.add(id);
      if (isStale) return;
    }
  }

  async function work(): Promise<void> {
    while (isStale && !isStopped) {
      isStale = false;
      await goThrough().catch(report);
    }
    round = undefined;
  }

  function wake(): void {
    isStale = true;
    round ??= work();
  }

  const timer = setInterval(() => (done.clear(), wake()), FULL_ROUND_MS).unref();
  context.live.on("changes", wake);
  wake();

  return async (): Promise<void> => {
    isStopped = true;
    clearInterval(timer);
    context.live.off("changes", wake);
    await round;
  };
}
