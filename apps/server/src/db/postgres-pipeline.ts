import type { PostgresPoolClient } from "kysely";
import type pg from "pg";

const keptStatements = new Map<string, { name: string; isUnread: boolean }>();
const UNREAD = { command: "", rowCount: null, rows: [] };

/** Has every connection plan this statement once. Nobody looks at an unread one's result. */
export function keepPrepared(text: string, isUnread: boolean): void {
  const name = keptStatements.get(text)?.name ?? `s${keptStatements.size}`;
  keptStatements.set(text, { name, isUnread });
}

/**
 * A connection as Kysely expects it, which saves round trips: `begin`, and the unread statements of
 * a transaction, go out with the next one. If one of them fails, so does that one, with its error.
 */
export function pipelined(client: pg.PoolClient): PostgresPoolClient {
  const { stream } = client.connection;
  let unanswered: Promise<unknown>[] = [];
  let isInTransaction = false;

  async function query(text: string, values: unknown[]) {
    if (!stream.writableCorked) {
      stream.cork();
      process.nextTick(() => stream.uncork());
    }
    const kept = keptStatements.get(text);
    const result = client.query({ name: kept?.name, text, values });
    if (text === "begin") isInTransaction = true;
    if (text === "commit" || text === "rollback") isInTransaction = false;
    if (text === "begin" || (isInTransaction && kept?.isUnread)) {
      result.catch(() => {});
      unanswered.push(result);
      return UNREAD;
    }
    // Replies come in order, so the first to fail is the cause. A rollback already has its own.
    const earlier = text === "rollback" ? [] : unanswered;
    unanswered = [];
    return (await Promise.all([result, ...earlier]))[0];
  }
  // Kysely's other overload of `query` is for cursors, which we don't use.
  return { query, release: client.release } as unknown as PostgresPoolClient;
}
