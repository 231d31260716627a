import { randomUUID } from "node:crypto";
import { groupBy, type Group } from "@english-homework/core";
import type { Database } from "../../db/database";
import type { ItemsTable, TextbooksTable, UnitsTable } from "../../db/tables";
import { loadEdits } from "../../textbooks/item-text";
import { nameKey } from "../spreadsheets/cell-text";
import { planItems } from "./plan-items";
import type { TextbookRow } from "./textbook-format";

/** The clip that a row asks for: `null` for none, `undefined` to leave the item's as it is. */
export type ClipOf = (row: TextbookRow) => string | null | undefined;

export interface TextbookPlan {
  /** Rows to insert or update. */
  textbooks: TextbooksTable[];
  units: UnitsTable[];
  items: ItemsTable[];
  /** Units of which phones may hold a clip that is replaced. */
  unitsWithNewSound: Set<string>;
  counts: Record<"newUnits" | "words" | "sentences" | "kept" | "retired", number>;
  /** Rows that only say again what an earlier row of their unit said. */
  repeats: TextbookRow[];
  /** Rows whose text has been corrected since the file was written, as they now read. */
  corrected: TextbookRow[];
}

export async function planTextbooks(
  db: Database,
  academyId: string,
  rows: TextbookRow[],
  clipOf: ClipOf,
): Promise<TextbookPlan> {
  const plan: TextbookPlan = {
    textbooks: [],
    units: [],
    items: [],
    unitsWithNewSound: new Set(),
    counts: { newUnits: 0, words: 0, sentences: 0, kept: 0, retired: 0 },
    repeats: [],
    corrected: [],
  };
  const stored = groupBy(
    await db.selectFrom("textbooks").selectAll().where("academyId", "=", academyId).execute(),
    ({ title }) => nameKey(title),
  );
  for (const [key, bookRows] of groupBy(rows, (row) => nameKey(row.textbook))) {
    const existing = stored.get(key)?.[0];
    const textbook = existing ?? { id: randomUUID(), academyId, title: bookRows[0].textbook };
    if (!existing) plan.textbooks.push(textbook);

    const units = db.selectFrom("units").where("textbookId", "=", textbook.id);
    const items = groupBy(
      await units.innerJoin("items", "items.unitId", "units.id").selectAll("items").execute(),
      (item) => item.unitId,
    );
    const storedUnits = await units.selectAll().execute();
    for (const [unitId, unitRows] of planUnits(plan, textbook.id, storedUnits, bookRows)) {
      const isCorrected = storedUnits.some(({ id, keyVersion }) => id === unitId && keyVersion > 0);
      const edits = isCorrected ? await loadEdits(db, unitId) : [];
      planItems(plan, { id: unitId, items: items.get(unitId) ?? [], edits }, unitRows, clipOf);
    }
  }
  return plan;
}

/** A file with the whole textbook sets the units' order. Otherwise new units go at the end. */
function planUnits(
  plan: TextbookPlan,
  textbookId: string,
  storedUnits: UnitsTable[],
  rows: TextbookRow[],
): [unitId: string, rows: Group<TextbookRow>][] {
  const stored = groupBy(storedUnits, ({ title }) => nameKey(title));
  const inFile = groupBy(rows, (row) => nameKey(row.unit));
  const isWholeBook = [...stored.keys()].every((key) => inFile.has(key));
  let lastPosition = storedUnits.reduce((last, unit) => Math.max(last, unit.position), 0);

  return [...inFile].map(([key, unitRows], index) => {
    const existing = stored.get(key)?.[0];
    const position = isWholeBook ? index + 1 : (existing?.position ?? ++lastPosition);
    const unit = existing ?? {
      id: randomUUID(),
      textbookId,
      title: unitRows[0].unit,
      keyVersion: 0,
    };
    if (existing?.position !== position) plan.units.push({ ...unit, position });
    if (!existing) plan.counts.newUnits++;
    return [unit.id, unitRows];
  });
}
