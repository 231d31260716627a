import { setTimeout } from "node:timers/promises";
import { sql } from "kysely";
import { isPostgres, type Database } from "../../db/database";
import { tendLog } from "../../db/sqlite";
import { AdminError } from "../admin-error";

/** Rewriting this much holds up answers for about a quarter of a second. */
const QUICK_REWRITE_BYTES = 24 * 2 ** 20;
const CHECKPOINT_TRIES = 100;

/** False where dropping traces would hold the write lock for long enough to be felt. */
export async function canDropTracesAtOnce(db: Database): Promise<boolean> {
  if (isPostgres(db)) return true;
  const { rows } = await sql<{ bytes: number }>`
    select page_count * page_size as bytes from pragma_page_count, pragma_page_size
  `.execute(db);
  return (rows[0]?.bytes ?? 0) <= QUICK_REWRITE_BYTES;
}

/** Deleted text lingers in the log, and in the unused parts of pages that rows once moved from. */
export async function dropTraces(db: Database, dataDir: string): Promise<void> {
  if (isPostgres(db)) {
    const tables = await db.introspection.getTables();
    const names = tables.map(({ schema = "public", name }) => sql.id(schema, name));
    await sql`vacuum ${sql.join(names)}`.execute(db);
    return;
  }
  // The working copy belongs on the data's own disk, which is the one with room and encryption.
  await sql`pragma temp_store_directory = ${sql.lit(dataDir)}`.execute(db);
  await tendLog(db, false);
  // So that an abandoned rewrite can be cut from the log without a sync.
  await emptyLog(db);
  await sql`vacuum`.execute(db);
  // Ended now, it would leave a log as large as the database for the server's event loop to copy.
  const carryOn = () => {};
  process.on("SIGTERM", carryOn);
  await emptyLog(db).finally(() => process.off("SIGTERM", carryOn));
}

export async function emptyLog(db: Database): Promise<void> {
  for (let tries = 0; tries < CHECKPOINT_TRIES; tries++) {
    // The first does the copying without the write lock, which the second then needs only briefly.
    await sql`pragma wal_checkpoint(passive)`.execute(db);
    const { rows } = await sql<{ busy: number }>`pragma wal_checkpoint(truncate)`.execute(db);
    if (rows[0]?.busy === 0) return;
    await setTimeout(100);
  }
  throw new AdminError("Another program, perhaps a backup, is reading the database.");
}
