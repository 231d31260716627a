import { Kysely, Migrator, sql } from "kysely";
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
  const migrations = await loadMigrations(isPostgres(db));
  if (await hasExactly(db, Object.keys(migrations))) return db;
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) {
    await db.destroy();
    throw error;
  }
  return db;
}

/** Only reads, where the migrator would wait for the write lock. It also reports any failure. */
async function hasExactly(db: Database, names: string[]): Promise<boolean> {
  const applied = sql<{ name: string }>`select name from kysely_migration order by name`;
  const { rows } = await applied.execute(db).catch(() => ({ rows: [] }));
  return rows.map(({ name }) => name).join() === names.join();
}
