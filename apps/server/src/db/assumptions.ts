import { sql, type Expression } from "kysely";
import type { Database } from "./database";

/** PostgreSQL's log shows this, so it says that no harm is done. */
const WRONG_ASSUMPTION = "a remembered row has changed, and will be read again";

/**
 * For PostgreSQL: fails the transaction unless the query gives this row, written as JSON. So writes
 * that depend on the row can be sent along with the check, without waiting to read it.
 */
export function assumeRow(db: Database, query: Expression<unknown>, json: Expression<string>) {
  const holds = sql`exists (select from ${query} as found where to_jsonb(found) = ${json}::jsonb)`;
  // Plain SQL has no `raise`, but a failed cast quotes its text.
  const check = sql`(case when ${holds} then '1' else ${sql.lit(WRONG_ASSUMPTION)} end)::integer`;
  return db.selectNoFrom(check.as("holds"));
}

export const isWrongAssumption = (error: unknown) =>
  error instanceof Error && error.message.includes(WRONG_ASSUMPTION);
