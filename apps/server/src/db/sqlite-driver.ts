import { setTimeout } from "node:timers/promises";
import { CompiledQuery, SqliteDriver, type DatabaseConnection } from "kysely";
import { forKysely, isLocked, type SqliteFile } from "./sqlite-file";

/** Under the 15 s after which the app gives up, so that it hears "busy" and not silence. */
const LOCK_WAIT_MS = 12_000;
const LONGEST_PAUSE_MS = 50;

/** Tries again while another process holds the lock. SQLite's own wait blocks the event loop. */
export async function whenUnlocked<Result>(
  attempt: () => Result | Promise<Result>,
  { waitMs = LOCK_WAIT_MS, pause = (ms: number): Promise<void> => setTimeout(ms) } = {},
): Promise<Result> {
  const deadline = Date.now() + waitMs;
  for (let tries = 1; ; tries++) {
    try {
      return await attempt();
    } catch (error) {
      if (!isLocked(error) || Date.now() > deadline) throw error;
      await pause(Math.min(tries, LONGEST_PAUSE_MS));
    }
  }
}

/** One connection, which a write that waits for the lock lends to readers meanwhile. */
export class PatientDriver extends SqliteDriver {
  #connection: DatabaseConnection | undefined;

  constructor(private readonly file: SqliteFile) {
    super({ database: forKysely(file) });
  }

  override async acquireConnection(): Promise<DatabaseConnection> {
    const plain = await super.acquireConnection();
    const pause = (ms: number) => this.#pause(ms);
    return (this.#connection ??= {
      executeQuery: (query) => whenUnlocked(() => plain.executeQuery(query), { pause }),
      streamQuery: (query, chunkSize) => plain.streamQuery(query, chunkSize),
    });
  }

  // A deferred transaction fails when another process writes between its read and its write.
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw("begin immediate"));
  }

  // A full disk rolls back by itself, and a second rollback's error would hide that cause.
  override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
    if (this.file.isTransaction) await super.rollbackTransaction(connection);
  }

  async #pause(ms: number): Promise<void> {
    if (this.file.isTransaction) return setTimeout(ms);
    await this.releaseConnection();
    await setTimeout(ms);
    await super.acquireConnection();
  }
}
