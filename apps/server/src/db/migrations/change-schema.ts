import { sql, type Kysely } from "kysely";
import { isPostgres } from "../is-postgres";

const POSTGRES = {
  // Byte order, so that both databases sort alike whatever the server's locale.
  text: 'text collate "C"',
  serial: "bigserial primary key",
  clustered: "",
};
const SQLITE = { text: "text", serial: "integer primary key", clustered: "without rowid" };

/** Runs statements, separated by semicolons, that are written once for both databases. */
export async function changeSchema(
  db: Kysely<unknown>,
  write: (dialect: typeof SQLITE) => string,
): Promise<void> {
  for (const statement of write(isPostgres(db) ? POSTGRES : SQLITE).split(";")) {
    if (statement.trim()) await sql.raw(statement).execute(db);
  }
}
