import { mkdir } from "node:fs/promises";
import { join } from "node:path";
import {
  sql,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type Dialect,
  type Kysely,
  type SelectModifierNode,
} from "kysely";
import { PatientDriver, whenUnlocked } from "./sqlite-driver";
import { openSqliteFile } from "./sqlite-file";

const PAGE_CACHE_KB = 8_000;
/** What the log shrinks back to after a large transaction. */
const LOG_BYTES = 32 * 2 ** 20;
/** SQLite's own default. */
const CHECKPOINT_PAGES = 1000;

export function sqlitePath(dataDir: string): string {
  return join(dataDir, "homework.db");
}

/** Whether this connection's commits also copy the log into the database, and shrink it. */
export async function tendLog<Tables>(db: Kysely<Tables>, isOn: boolean): Promise<void> {
  await sql`pragma wal_autocheckpoint = ${sql.lit(isOn ? CHECKPOINT_PAGES : 0)}`.execute(db);
  await sql`pragma journal_size_limit = ${sql.lit(isOn ? LOG_BYTES : -1)}`.execute(db);
}

/** A transaction here holds the whole database, so PostgreSQL's row locks are left out. */
class LocklessCompiler extends SqliteQueryCompiler {
  protected override visitSelectModifier(node: SelectModifierNode): void {
    if (!/^(For|SkipLocked)/.test(node.modifier ?? "")) super.visitSelectModifier(node);
  }
}

/** Migrating inside a transaction makes a second process wait for the first. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export async function sqliteDialect(dataDir: string): Promise<Dialect> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const file = openSqliteFile(sqlitePath(dataDir));
  const pragmas = `
    pragma journal_mode = WAL;
    pragma journal_size_limit = ${LOG_BYTES};
    pragma synchronous = FULL;
    pragma foreign_keys = ON;
    pragma secure_delete = ON;
    pragma cache_size = -${PAGE_CACHE_KB};
  `;
  await whenUnlocked(() => file.exec(pragmas));
  return {
    createDriver: () => new PatientDriver(file),
    createQueryCompiler: () => new LocklessCompiler(),
    createAdapter: () => new TransactionalAdapter(),
    createIntrospector: (db) => new SqliteIntrospector(db),
  };
}
