import { groupBy, type ItemKind, type Textbook } from "@english-homework/core";
import type { Database } from "../db/database";

/** Units that have nothing left to assign are left out. */
export async function listTextbooks(db: Database, academyId: string): Promise<Textbook[]> {
  const units = await db
    .selectFrom("textbooks")
    .innerJoin("units", "units.textbookId", "textbooks.id")
    .select(["units.id", "units.title", "units.position as order", "units.textbookId"])
    .select("textbooks.title as textbookTitle")
    .select((unit) => {
      const countOf = (kind: ItemKind) =>
        unit
          .selectFrom("items")
          .select((item) => item.fn.countAll<number>().as("count"))
          .whereRef("items.unitId", "=", "units.id")
          .where("items.retired", "=", 0)
          .where("items.kind", "=", kind)
          .$asScalar()
          .$notNull();
      return [countOf("word").as("wordCount"), countOf("sentence").as("sentenceCount")];
    })
    .where("textbooks.academyId", "=", academyId)
    .orderBy("textbooks.title")
    .orderBy("units.position")
    .execute();
  const assignable = units.filter((unit) => unit.wordCount + unit.sentenceCount > 0);
  return [...groupBy(assignable, (unit) => unit.textbookId)].map(([id, group]) => ({
    id,
    title: group[0].textbookTitle,
    units: group,
  }));
}
