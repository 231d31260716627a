import type { Database } from "../../db/database";
import { Refusal } from "../admin-error";
import type { Admin } from "../admin-log";

export function requireUnit(db: Database, { academyId }: Admin, unitId: string) {
  return db
    .selectFrom("units")
    .innerJoin("textbooks", "textbooks.id", "units.textbookId")
    .select(["units.id", "units.title", "textbooks.title as textbook"])
    .where("units.id", "=", unitId)
    .where("textbooks.academyId", "=", academyId)
    .executeTakeFirstOrThrow(() => new Refusal("no_such_unit", "There is no such unit."));
}

/** With the items that are in use, in teaching order. */
export async function loadUnit(db: Database, admin: Admin, unitId: string) {
  const unit = await requireUnit(db, admin, unitId);
  const items = await db
    .selectFrom("items")
    .selectAll()
    .where((item) => item.and({ unitId, retired: 0 }))
    .orderBy("position")
    .execute();
  return { ...unit, items };
}
