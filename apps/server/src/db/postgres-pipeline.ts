import type { PostgresPoolClient } from "kysely";
import type pg from "pg";
import { runBatch, type NamedStatement } from "./postgres-batch";

const keptStatements = new Map([
  ["begin", { name: "begin", isUnread: true }],
  ["commit", { name: "commit", isUnread: false }],
]);
const UNREAD = { command: "", rowCount: null, rows: [] };
/** So that a long run of writes neither piles up nor leaves its transaction idle. */
const MOST_UNSENT = 500;

/** Has every connection plan this statement once. Nobody looks at an unread one's result. */
export function keepPrepared(text: string, isUnread: boolean): void {
  const name = keptStatements.get(text)?.name ?? `s${keptStatements.size}`;
  keptStatements.set(text, { name, isUnread });
}

/**
 * A connection as Kysely expects it, which saves round trips: `begin`, and the unread statements of
 * a transaction, wait for the next one. If one of them fails, so does that one, with its error.
 */
export function pipelined(client: pg.PoolClient): PostgresPoolClient {
  const unsent: NamedStatement[] = [];
  let isInTransaction = false;

  async function query(text: string, values: unknown[]) {
    if (text === "begin") isInTransaction = true;
    if (text === "commit" || text === "rollback") isInTransaction = false;
    if (text === "rollback") unsent.length = 0;
    const kept = keptStatements.get(text);
    if (!kept) {
      if (unsent.length > 0) await runBatch(client, unsent.splice(0));
      return client.query(text, values);
    }
    unsent.push({ name: kept.name, text, values });
    const canWait = isInTransaction && kept.isUnread && unsent.length < MOST_UNSENT;
    return canWait ? UNREAD : runBatch(client, unsent.splice(0));
  }
  // Kysely's other overload of `query` is for cursors, which we don't use.
  return { query, release: client.release } as unknown as PostgresPoolClient;
}
