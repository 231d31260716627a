import { mkdir } from "node:fs/promises";
import { join } from "node:path";
import { setTimeout } from "node:timers/promises";
import Sqlite from "better-sqlite3";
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
import { LRUCache } from "lru-cache";

const LOCK_WAIT_MS = 15_000;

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
  const file = new Sqlite(sqlitePath(dataDir), { timeout: LOCK_WAIT_MS });
  await switchToWriteAheadLog(file);
  file.pragma("synchronous = FULL");
  file.pragma("foreign_keys = ON");
  file.pragma("secure_delete = ON");

  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 300,
    maxSize: 500_000,
    sizeCalculation: (_, text) => text.length,
    memoMethod: (text) => file.prepare(text),
  });
  const database = { prepare: (text: string) => statements.memo(text), close: () => file.close() };
  return {
    createDriver: () => new ImmediateDriver({ database }),
    createQueryCompiler: () => new LocklessCompiler(),
    createAdapter: () => new TransactionalAdapter(),
    createIntrospector: (db) => new SqliteIntrospector(db),
  };
}

/** Two processes that switch a new file at once get SQLITE_BUSY without the usual wait. */
async function switchToWriteAheadLog(file: Sqlite.Database): Promise<void> {
  const deadline = Date.now() + LOCK_WAIT_MS;
  for (;;) {
    try {
      file.pragma("journal_mode = WAL");
      return;
    } catch (error) {
      const busy = error instanceof Sqlite.SqliteError && error.code === "SQLITE_BUSY";
      if (!busy || Date.now() > deadline) throw error;
      await setTimeout(20);
    }
  }
}
