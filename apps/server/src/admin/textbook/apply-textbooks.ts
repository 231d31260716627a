import { groupBy } from "@english-homework/core";
import { chunksOf } from "../../db/chunks";
import type { Database } from "../../db/database";
import type { ItemsTable, TextbooksTable, UnitsTable } from "../../db/tables";
import { raiseKeyVersion } from "../../textbooks/key-version";
import { pack, STEP_ROWS } from "../steps/pack";
import type { TextbookPlan } from "./plan-textbooks";

export type TextbookStep =
  | { textbooks: TextbooksTable[] }
  | { units: UnitsTable[] }
  | { items: ItemsTable[]; retiredIds: string[]; unitsWithNewSound: string[] };

/** What a statement of its own costs, in rows. */
const STATEMENT_ROWS = 5;

/** A unit's items go in one step, unless it is far longer than any lesson. */
export function textbookSteps(plan: TextbookPlan): TextbookStep[] {
  const byUnit = groupBy([...plan.newItems, ...plan.changedItems], ({ unitId }) => unitId);
  const parts = [...byUnit].flatMap(([unitId, inUnit]) => {
    const unitsWithNewSound = plan.unitsWithNewSound.has(unitId) ? [unitId] : [];
    return chunksOf(inUnit, STEP_ROWS).map((items) => ({ items, unitsWithNewSound }));
  });
  const packed = pack(
    parts,
    (part) => part.items.length + part.unitsWithNewSound.length * STATEMENT_ROWS,
  );
  return [
    ...chunksOf(plan.newTextbooks, STEP_ROWS).map((textbooks) => ({ textbooks })),
    ...chunksOf([...plan.newUnits, ...plan.movedUnits], STEP_ROWS).map((units) => ({ units })),
    ...packed.map((step) => ({
      items: step.flatMap(({ items }) => items.filter(({ retired }) => !retired)),
      retiredIds: step.flatMap(({ items }) =>
        items.flatMap(({ id, retired }) => (retired ? id : [])),
      ),
      unitsWithNewSound: step.flatMap(({ unitsWithNewSound }) => unitsWithNewSound),
    })),
  ];
}

export async function applyTextbookStep(trx: Database, step: TextbookStep): Promise<void> {
  if ("textbooks" in step) {
    await trx.insertInto("textbooks").values(step.textbooks).execute();
  } else if ("units" in step) {
    await trx
      .insertInto("units")
      .values(step.units)
      .onConflict((conflict) =>
        conflict.column("id").doUpdateSet(({ ref }) => ({ position: ref("excluded.position") })),
      )
      .execute();
  } else {
    for (const unitId of step.unitsWithNewSound) await raiseKeyVersion(trx, unitId);
    if (step.retiredIds.length > 0) {
      await trx
        .updateTable("items")
        .set({ retired: 1 })
        .where("id", "in", step.retiredIds)
        .execute();
    }
    if (step.items.length === 0) return;
    await trx
      .insertInto("items")
      .values(step.items)
      .onConflict((conflict) =>
        conflict.column("id").doUpdateSet(({ ref }) => ({
          position: ref("excluded.position"),
          sayAs: ref("excluded.sayAs"),
          audioKey: ref("excluded.audioKey"),
          retired: ref("excluded.retired"),
        })),
      )
      .execute();
  }
}
