import { setTimeout } from "node:timers/promises";
import type { Database } from "../../db/database";
import { writeTransaction } from "../../db/transactions";

const TURN_MS = 10;
const LEAST_PAUSE_MS = 5;

/** Repeats some work until it says that none is left, and lets others write between short turns. */
export async function inTurns(db: Database, work: (trx: Database) => Promise<boolean>) {
  for (;;) {
    let started = 0;
    const hasMore = await writeTransaction(db, async (trx) => {
      started = performance.now();
      while (await work(trx)) if (performance.now() - started > TURN_MS) return true;
      return false;
    });
    if (!hasMore) return;
    // Whoever waits for the lock only tries for it now and then.
    await setTimeout(LEAST_PAUSE_MS + (performance.now() - started) / 2);
  }
}
