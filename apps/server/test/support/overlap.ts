import { sql } from "kysely";
import { vi } from "vitest";
import type { Database } from "../../src/db/database";
import type { Tables } from "../../src/db/tables";

async function countWaiting(db: Database): Promise<number> {
  const { rows } = await sql`
    select pid from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'
  `.execute(db);
  return rows.length;
}

/** For `overlap`: locks the rows that have these values. */
export const holding = (table: keyof Tables, values: Record<string, string>) => (trx: Database) =>
  trx
    .selectFrom(table)
    .selectAll()
    .where((row) => row.and(values))
    .forNoKeyUpdate()
    .execute();

/**
 * Makes operations overlap on PostgreSQL in a known way. While `hold` keeps a row locked, each
 * starts once those before it have ended or are waiting for a lock. Then the row is let go.
 */
export async function overlap(
  db: Database,
  hold: (trx: Database) => Promise<unknown>,
  ...operations: (() => Promise<unknown>)[]
) {
  const outcomes: Promise<unknown>[] = [];
  let running = 0;
  await db.transaction().execute(async (trx) => {
    await hold(trx);
    for (const operation of operations) {
      running++;
      const outcome = operation().then(() => "done", String);
      outcomes.push(outcome.finally(() => running--));
      await vi.waitUntil(async () => (await countWaiting(db)) >= running, 10_000);
    }
  });
  return Promise.all(outcomes);
}
