import { PostgresDialect, type Dialect } from "kysely";
import pg from "pg";
import { pipelined } from "./postgres-pipeline";

const POOL_SIZE = 10;
/** A new connection plans every statement again, which the first answers after a lull would wait for. */
const KEEP_IDLE_MS = 10 * 60_000;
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
    idleTimeoutMillis: KEEP_IDLE_MS,
    onConnect: (client) => client.query(END_STALLED_TRANSACTIONS),
  });
  const connect = async () => pipelined(await pool.connect());
  return new PostgresDialect({ pool: { connect, end: () => pool.end() } });
}
