import { Kysely, Migrator } from "kysely";
import { isPostgres } from "./is-postgres";
import { loadMigrations } from "./migrations";
import { postgresDialect } from "./postgres";
import { sqliteDialect } from "./sqlite";
import type { Tables } from "./tables";

export { isPostgres };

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
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: () => loadMigrations(isPostgres(db)) },
  }).migrateToLatest();
  if (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
