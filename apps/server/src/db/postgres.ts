import { PostgresDialect, type Dialect, type PostgresPoolClient } from "kysely";
import pg from "pg";

const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 5_000;

const statementNames = new Map<string, string>();

/** Has every connection plan this statement once, instead of at each use. */
export function keepPrepared(text: string): void {
  if (!statementNames.has(text)) statementNames.set(text, `statement${statementNames.size}`);
}

export function openPool(connectionString: string, max: number): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    max,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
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
  const pool = openPool(url, POOL_SIZE);
  async function connect() {
    const client = await pool.connect();
    const query = (text: string, values: unknown[]) =>
      client.query({ name: statementNames.get(text), text, values });
    // Kysely's other overload of `query` is for cursors, which we don't use.
    return { query, release: client.release } as unknown as PostgresPoolClient;
  }
  return new PostgresDialect({ pool: { connect, end: () => pool.end() } });
}
