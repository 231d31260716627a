import { PostgresDialect, type Dialect, type PostgresPoolClient } from "kysely";
import pg from "pg";

const POOL_SIZE = 10;
export const CONNECTION_OPTIONS = {
  connectionTimeoutMillis: 5_000,
  keepAlive: true,
  // Left to the system, an idle connection to a machine that has vanished is trusted for two hours.
  keepAliveInitialDelayMillis: 10_000,
};

/**
 * A process that freezes or loses power keeps its locks, and whoever waits for them fills their own
 * pool. This is a statement because connection poolers refuse it as a start-up parameter.
 */
const END_STALLED_TRANSACTIONS = "set idle_in_transaction_session_timeout = '15s'";

export interface StatementOptions {
  /**
   * Saves a round trip, for a statement inside a transaction whose result is not needed. If it
   * fails, the next statement or the commit throws its error.
   */
  sendWithNext?: boolean;
}

const statements = new Map<string, StatementOptions & { name: string }>();

/** Has every connection plan this statement once, instead of at each use. */
export function keepPrepared(text: string, options: StatementOptions): void {
  if (!statements.has(text)) statements.set(text, { ...options, name: `s${statements.size}` });
}

export function openPool(connectionString: string, options: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({
    ...CONNECTION_OPTIONS,
    ...options,
    connectionString,
    // Counts, sums and sequence numbers come as bigint, which `pg` would give as strings.
    types: {
      getTypeParser: (type, format) =>
        type === pg.types.builtins.INT8 ? Number : pg.types.getTypeParser(type, format),
    },
  });
  // A lost connection fails its query and is replaced. Unheard, it would also end the process.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));
  return pool;
}

export function postgresDialect(url: string): Dialect {
  const pool = openPool(url, {
    max: POOL_SIZE,
    pipeline: true,
    onConnect: (client) => client.query(END_STALLED_TRANSACTIONS),
  });
  const connect = async () => pipelined(await pool.connect());
  return new PostgresDialect({ pool: { connect, end: () => pool.end() } });
}

/** Holds back each statement whose result nobody reads, and sends it along with the next one. */
function pipelined(client: pg.PoolClient): PostgresPoolClient {
  let held: pg.QueryConfig[] = [];

  async function query(text: string, values: unknown[]) {
    const statement = statements.get(text);
    held.push({ name: statement?.name, text, values });
    if (text === "begin" || statement?.sendWithNext) return { rows: [] };

    const { stream } = client.connection;
    stream.cork();
    const replies = held.map((config) => client.query(config));
    stream.uncork();
    held = [];
    return (await Promise.all(replies)).at(-1);
  }

  // Kysely's other overload of `query` is for cursors, which we don't use.
  return { query, release: client.release } as unknown as PostgresPoolClient;
}
