import { randomUUID } from "node:crypto";
import { groupBy, type Group, type ImportChange, type Remark } from "@english-homework/core";
import type { Database } from "../../db/database";
import type { ItemsTable, TextbooksTable, UnitsTable } from "../../db/tables";
import { loadEdits } from "../../textbooks/item-text";
import { nameKey } from "../spreadsheets/cell-text";
import { planItems } from "./plan-items";
import type { TextbookRow } from "./textbook-format";

/** The clip that a row asks for: `null` for none, `undefined` to leave the item's as it is. */
export type ClipOf = (row: TextbookRow) => string | null | undefined;

export interface TextbookPlan {
  newTextbooks: TextbooksTable[];
  newUnits: UnitsTable[];
  movedUnits: UnitsTable[];
  newItems: ItemsTable[];
  changedItems: ItemsTable[];
  /** Units of which phones may hold a clip that is replaced. */
  unitsWithNewSound: Set<string>;
  counts: Record<"newTextbooks" | "newUnits" | "words" | "sentences" | "kept" | "retired", number>;
  /** Each textbook in the file, with its share of what is new. */
  shares: { textbook: string; newUnits: number; words: number; sentences: number }[];
  changes: ImportChange[];
  notes: Remark[];
}

/** A unit with nothing in use was removed, and nobody sees it. */
type StoredUnit = UnitsTable & { isInUse: boolean };

async function loadUnits(db: Database, textbookId: string): Promise<StoredUnit[]> {
  const units = await db
    .selectFrom("units")
    .selectAll()
    .select(({ exists, selectFrom }) =>
      exists(
        selectFrom("items")
          .select("items.id")
          .whereRef("unitId", "=", "units.id")
          .where("retired", "=", 0),
      ).as("isInUse"),
    )
    .where("textbookId", "=", textbookId)
    .execute();
  return units.map((unit) => ({ ...unit, isInUse: Boolean(unit.isInUse) }));
}

export async function planTextbooks(
  db: Database,
  academyId: string,
  rows: TextbookRow[],
  clipOf: ClipOf,
): Promise<TextbookPlan> {
  const plan: TextbookPlan = {
    newTextbooks: [],
    newUnits: [],
    movedUnits: [],
    newItems: [],
    changedItems: [],
    unitsWithNewSound: new Set(),
    counts: { newTextbooks: 0, newUnits: 0, words: 0, sentences: 0, kept: 0, retired: 0 },
    shares: [],
    changes: [],
    notes: [],
  };
  const stored = groupBy(
    await db.selectFrom("textbooks").selectAll().where("academyId", "=", academyId).execute(),
    ({ title }) => nameKey(title),
  );
  for (const [key, bookRows] of groupBy(rows, (row) => nameKey(row.textbook))) {
    const existing = stored.get(key)?.[0];
    const textbook = existing ?? { id: randomUUID(), academyId, title: bookRows[0].textbook };
    if (!existing) plan.newTextbooks.push(textbook);
    const units = existing ? await loadUnits(db, textbook.id) : [];
    if (!units.some(({ isInUse }) => isInUse)) plan.counts.newTextbooks++;

    const earlier = { ...plan.counts };
    for (const { unit, before, unitRows } of planUnits(plan, textbook.id, units, bookRows)) {
      if (!before?.isInUse) {
        plan.counts.newUnits++;
        const values = { textbook: textbook.title, unit: unit.title };
        plan.changes.push({ code: "unit_added", values });
      }
      const items = before
        ? await db.selectFrom("items").selectAll().where("unitId", "=", unit.id).execute()
        : [];
      const edits = unit.keyVersion > 0 ? await loadEdits(db, unit.id) : [];
      planItems(plan, { ...unit, items, edits }, unitRows, clipOf);
    }
    plan.shares.push({
      textbook: textbook.title,
      newUnits: plan.counts.newUnits - earlier.newUnits,
      words: plan.counts.words - earlier.words,
      sentences: plan.counts.sentences - earlier.sentences,
    });
  }
  return plan;
}

/** A file with the whole textbook sets the units' order. Otherwise new units go at the end. */
function planUnits(
  plan: TextbookPlan,
  textbookId: string,
  units: StoredUnit[],
  rows: TextbookRow[],
) {
  const stored = groupBy(units, ({ title }) => nameKey(title));
  const inFile = groupBy(rows, (row) => nameKey(row.unit));
  const isWholeBook = units.every(({ title, isInUse }) => !isInUse || inFile.has(nameKey(title)));
  let lastPosition = units.reduce((last, unit) => Math.max(last, unit.position), 0);

  return [...inFile].map(([key, unitRows]: [string, Group<TextbookRow>], index) => {
    const before = stored.get(key)?.[0];
    const position = isWholeBook ? index + 1 : (before?.position ?? ++lastPosition);
    const { id = randomUUID(), title = unitRows[0].unit, keyVersion = 0 } = before ?? {};
    const unit = { id, textbookId, title, keyVersion, position };
    if (!before) plan.newUnits.push(unit);
    else if (before.position !== position) plan.movedUnits.push(unit);
    return { unit, before, unitRows };
  });
}
