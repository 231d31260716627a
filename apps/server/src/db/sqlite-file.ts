import { DatabaseSync, type DatabaseSyncInstance } from "@photostructure/sqlite";
import type { SqliteDatabase, SqliteStatement } from "kysely";
import { LRUCache } from "lru-cache";

// The binding has the API of `node:sqlite`, which Node 20 lacks, and its binaries are in its package.

export type SqliteFile = DatabaseSyncInstance;

/** A statement that meets another process's lock fails at once; `whenUnlocked` waits for it. */
export function openSqliteFile(path: string | URL): SqliteFile {
  return new DatabaseSync(path, { timeout: 0 });
}

export function isSqliteError(error: unknown): error is Error & { code: "ERR_SQLITE_ERROR" } {
  return error instanceof Error && "code" in error && error.code === "ERR_SQLITE_ERROR";
}

/** The binding leaves the result code off the errors of statements that return rows. */
export function isLocked(error: unknown): boolean {
  return isSqliteError(error) && error.message === "database is locked";
}

/** The file as Kysely expects it, with recent statements kept prepared. */
export function forKysely(file: SqliteFile): SqliteDatabase {
  const statements = new LRUCache<string, SqliteStatement>({
    max: 300,
    maxSize: 500_000,
    sizeCalculation: (_, text) => text.length,
    memoMethod: (text) => prepare(file, text),
  });
  return {
    prepare: (text) => statements.memo(text),
    close: () => close(file),
    get inTransaction() {
      return file.isTransaction;
    },
  };
}

/**
 * The binding keeps the file open until its statements are collected as garbage. So this does what
 * closing should: it lets go of locks and, unless the file is in use, empties the log into it.
 */
function close(file: SqliteFile): void {
  try {
    if (file.isTransaction) file.exec("rollback");
    file.exec("pragma wal_checkpoint(truncate)");
  } finally {
    file.close();
  }
}

function prepare(file: SqliteFile, text: string): SqliteStatement {
  const statement = file.prepare(text);
  const columnNames = () => statement.columns().map(({ name }) => name);
  let names = columnNames();
  // Building the rows here takes less than half the time that the binding needs.
  statement.setReturnArrays(true);

  function toRow(values: unknown[]) {
    // A migration can change what `select *` gives.
    if (values.length !== names.length) names = columnNames();
    const row: Record<string, unknown> = {};
    names.forEach((name, index) => (row[name] = values[index]));
    return row;
  }
  // As on PostgreSQL, a missing value is null.
  const bound = (parameters: readonly unknown[]) => parameters.map((value) => value ?? null);
  const all = (parameters: readonly unknown[]) => statement.all(...bound(parameters)).map(toRow);

  return {
    reader: names.length > 0,
    all,
    run: (parameters) => statement.run(...bound(parameters)),
    iterate: (parameters) => all(parameters).values(),
  };
}
