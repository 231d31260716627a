import type { Context } from "../../context";
import type { Database } from "../../db/database";
import { raiseKeyVersion } from "../../textbooks/key-version";
import { Refusal } from "../admin-error";
import { loggedTransaction, type Admin } from "../admin-log";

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

/** Retires its items, which assigned homework keeps and another import can bring back. */
export function removeUnit(context: Context, admin: Admin, unitId: string) {
  return loggedTransaction(context, admin, async (trx, log) => {
    const { title, textbook } = await requireUnit(trx, admin, unitId);
    await raiseKeyVersion(trx, unitId);
    const { numUpdatedRows } = await trx
      .updateTable("items")
      .set({ retired: 1 })
      .where((item) => item.and({ unitId, retired: 0 }))
      .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0) await log("unit_removed", { unit: title, textbook });
  });
}
