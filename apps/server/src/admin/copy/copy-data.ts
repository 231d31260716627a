import { buffer } from "node:stream/consumers";
import { CompiledQuery, sql } from "kysely";
import { isPostgres, openDatabase, type Database } from "../../db/database";
import { writeTransaction } from "../../db/transactions";
import type { FileStore } from "../../storage/file-store";
import { AdminError } from "../admin-error";
import { inParallel } from "../in-parallel";
import { copiedTables } from "./copied-tables";

// Backup, restore and the move to PostgreSQL are all this one copy, with SQLite on at least one side.

const PAGE_ROWS = 1000;
const INDEX_CACHE_KB = 128 * 1024;

type Row = Record<string, string | number | null>;

export async function withSqlite<Result>(dataDir: string, work: (db: Database) => Promise<Result>) {
  const db = await openDatabase({ dataDir });
  return work(db).finally(() => db.destroy());
}

/** Reads the database as it stands at one moment, without holding up its writers. */
export function withSnapshot<Result>(db: Database, read: (db: Database) => Promise<Result>) {
  return db.connection().execute(async (connection) => {
    const begin = isPostgres(db) ? "begin isolation level repeatable read read only" : "begin";
    await sql.raw(begin).execute(connection);
    try {
      // A snapshot holds no row locks, so it may wait as long as a slow backup drive needs.
      if (isPostgres(db)) {
        await sql`set local idle_in_transaction_session_timeout = 0`.execute(connection);
      }
      return await read(connection);
    } finally {
      await sql`rollback`.execute(connection);
    }
  });
}

export async function refuseExistingData(db: Database): Promise<void> {
  const academy = await db.selectFrom("academies").select("id").limit(1).executeTakeFirst();
  if (!academy) return;
  throw new AdminError(
    `The database already holds data (the academy "${academy.id}"), which is never overwritten. ` +
      "Point DATA_DIR at a new folder, or DATABASE_URL at a new database.",
  );
}

/** Copies every row into an empty database, all or nothing. Returns how many there were. */
export function copyRows(source: Database, target: Database): Promise<number> {
  return writeTransaction(target, async (trx) => {
    if (isPostgres(trx)) await sql`lock table academies in exclusive mode`.execute(trx);
    else await sql`pragma cache_size = ${sql.lit(-INDEX_CACHE_KB)}`.execute(trx);
    await refuseExistingData(trx);
    const tables = await copiedTables(isPostgres(trx) ? source : trx);
    // A server that has run with no academy has still stored its secret, its voice and the like.
    for (const { table } of tables.toReversed()) {
      await sql`delete from ${sql.table(table)}`.execute(trx);
    }

    let total = 0;
    for (const { table, key, numbered } of tables) {
      for await (const rows of pagesOf(source, table, key)) {
        await insertRows(trx, table, rows);
        total += rows.length;
        if (total % 200_000 < rows.length) console.error(`Copying rows: ${total}`);
      }
      if (numbered && isPostgres(trx)) await continueNumbering(trx, table, key.join());
    }
    return total;
  });
}

function continueNumbering(db: Database, table: string, column: string) {
  return sql`
    select setval(pg_get_serial_sequence(quote_ident(${table}), ${column}), max(${sql.ref(column)}))
    from ${sql.table(table)}
  `.execute(db);
}

async function* pagesOf(db: Database, table: string, key: string[]): AsyncGenerator<Row[]> {
  const order = sql.join(key.map(sql.ref));
  let after = sql``;
  for (;;) {
    const { rows } = await sql<Row>`
      select * from ${sql.table(table)} ${after} order by ${order} limit ${sql.lit(PAGE_ROWS)}
    `.execute(db);
    const last = rows.at(-1);
    if (!last) return;
    yield rows;
    after = sql`where (${order}) > (${sql.join(key.map((column) => last[column]))})`;
  }
}

/** Written out as text, because the query builder would take longer than the database. */
async function insertRows(db: Database, table: string, rows: Row[]): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  let count = 0;
  const slot = isPostgres(db) ? () => `$${++count}` : () => "?";
  const values = rows.map(() => `(${columns.map(slot).join()})`).join();
  const text = `insert into "${table}" ("${columns.join('","')}") values ${values}`;
  await db.executeQuery(CompiledQuery.raw(text, rows.flatMap(Object.values)));
}

/** A file never changes under its key, so one that is there whole is skipped. Returns those lost. */
export async function copyFiles(source: FileStore, target: FileStore, keys: string[]) {
  const missing = await inParallel("Copying audio", keys, async (key) => {
    const [size, sizeThere] = [await source.size(key), await target.size(key)];
    if (!size) return sizeThere ? [] : [key];
    if (size === sizeThere) return [];
    await target.put(key, await buffer(await source.read(key)));
    return [];
  });
  return missing.flat();
}
