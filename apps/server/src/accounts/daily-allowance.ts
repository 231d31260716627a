import { sql } from "kysely";
import type { Database } from "../db/database";
import { prepared } from "../db/prepared";
import type { Tables } from "../db/tables";

type Allowance = Tables["allowances"];

/** What one student may store in a UTC day: about 20,000 practice answers, and 1,000 takes. */
export const DAILY_BYTES = { practice: 10 * 2 ** 20, recordings: 100 * 2 ** 20 };

const spend = prepared<Allowance & { limit: number }>()((db, slot) => {
  const usedToday = sql<number>`
    case when allowances.day = excluded.day then allowances."usedBytes" else 0 end
    + excluded."usedBytes"`;
  return db
    .insertInto("allowances")
    .values({
      studentId: slot("studentId"),
      kind: slot("kind"),
      day: slot("day"),
      usedBytes: slot("usedBytes"),
    })
    .onConflict((conflict) =>
      conflict
        .columns(["studentId", "kind"])
        .doUpdateSet({ day: slot("day"), usedBytes: usedToday })
        .where(usedToday, "<=", slot("limit")),
    )
    .returning("usedBytes");
});

/** Counts the bytes against the day of `at`, or returns false where they no longer fit. */
export async function spendAllowance(
  trx: Database,
  spending: Pick<Allowance, "studentId" | "kind"> & { bytes: number; at: string },
): Promise<boolean> {
  const { studentId, kind, bytes, at } = spending;
  const values = { studentId, kind, day: at.slice(0, 10), usedBytes: bytes };
  return (await spend(trx, { ...values, limit: DAILY_BYTES[kind] })).rows.length > 0;
}
