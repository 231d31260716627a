import { Kysely, Migrator, PostgresAdapter } from "kysely";
import { initialSchema } from "./migrations/001-initial-schema";
import { postgresDialect } from "./postgres";
import { sqliteDialect } from "./sqlite";
import type { Tables } from "./tables";

/** A database or an open transaction on it. */
export type Database = Kysely<Tables>;

interface DatabaseSettings {
  dataDir: string;
  databaseUrl?: string | undefined;
}

/** Opens the database and brings it up to date. Several processes may do so at once. */
export async function openDatabase({ dataDir, databaseUrl }: DatabaseSettings): Promise<Database> {
  const dialect = databaseUrl ? postgresDialect(databaseUrl) : await sqliteDialect(dataDir);
  const db = new Kysely<Tables>({ dialect });
  const migrations = { "001-initial-schema": initialSchema(isPostgres(db)) };
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => migrations },
  }).migrateToLatest();
  if (error) {
    await db.destroy();
    throw error;
  }
  return db;
}

export function isPostgres(db: Database): boolean {
  return db.getExecutor().adapter instanceof PostgresAdapter;
}
