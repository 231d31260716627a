import { mkdir } from "node:fs/promises";
import { join } from "node:path";
import { setTimeout } from "node:timers/promises";
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Dialect,
  type SelectModifierNode,
} from "kysely";
import { forKysely, isLocked, openSqliteFile, type SqliteFile } from "./sqlite-file";

const LOCK_WAIT_MS = 15_000;
const PAGE_CACHE_KB = 16_000;

export function sqlitePath(dataDir: string): string {
  return join(dataDir, "homework.db");
}

class ImmediateDriver extends SqliteDriver {
  // A deferred transaction fails when another process writes between its read and its write.
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw("begin immediate"));
  }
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
  const file = openSqliteFile(sqlitePath(dataDir), LOCK_WAIT_MS);
  await switchToWriteAheadLog(file);
  file.exec(`
    pragma synchronous = FULL;
    pragma foreign_keys = ON;
    pragma secure_delete = ON;
    pragma cache_size = -${PAGE_CACHE_KB};
  `);
  return {
    createDriver: () => new ImmediateDriver({ database: forKysely(file) }),
    createQueryCompiler: () => new LocklessCompiler(),
    createAdapter: () => new TransactionalAdapter(),
    createIntrospector: (db) => new SqliteIntrospector(db),
  };
}

/** Two processes that switch a new file at once get SQLITE_BUSY without the usual wait. */
async function switchToWriteAheadLog(file: SqliteFile): Promise<void> {
  const deadline = Date.now() + LOCK_WAIT_MS;
  for (;;) {
    try {
      file.exec("pragma journal_mode = WAL");
      return;
    } catch (error) {
      if (!isLocked(error) || Date.now() > deadline) throw error;
      await setTimeout(20);
    }
  }
}
