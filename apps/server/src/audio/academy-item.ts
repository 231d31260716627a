import type { Database } from "../db/database";
import type { ItemsTable } from "../db/tables";
import { forbidden, notFound } from "../http/errors";

/** Retired items are found too, since homework assigned earlier still holds them. */
export async function requireAcademyItem(
  db: Database,
  { id, kind }: Pick<ItemsTable, "id" | "kind">,
  academyId: string,
) {
  const item = await db
    .selectFrom("items")
    .innerJoin("units", "units.id", "items.unitId")
    .innerJoin("textbooks", "textbooks.id", "units.textbookId")
    .selectAll("items")
    .select("textbooks.academyId")
    .where("items.id", "=", id)
    .where("items.kind", "=", kind)
    .executeTakeFirstOrThrow(notFound);

  if (item.academyId !== academyId) throw forbidden();
  return item;
}
