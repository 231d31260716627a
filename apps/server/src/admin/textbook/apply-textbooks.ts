import { setTimeout } from "node:timers/promises";
import { groupBy } from "@english-homework/core";
import type { Context } from "../../context";
import { chunksOf } from "../../db/chunks";
import type { Database } from "../../db/database";
import { writeTransaction } from "../../db/transactions";
import { raiseKeyVersion } from "../../textbooks/key-version";
import { requireAcademy } from "../academies";
import { Refusal } from "../admin-error";
import { loggedTransaction, type Admin } from "../admin-log";
import type { TextbookPlan } from "./plan-textbooks";

/** Changes with anything that a plan rests on: an import, a correction or a new unit. */
export async function textbooksVersion(db: Database, { academyId }: Admin): Promise<string> {
  const imports = await db
    .selectFrom("adminLog")
    .select(({ fn }) => fn.max("seq").as("last"))
    .where((entry) => entry.and({ academyId, action: "textbook_imported" }))
    .execute();
  const units = await db
    .selectFrom("units")
    .innerJoin("textbooks", "textbooks.id", "units.textbookId")
    .select(({ fn }) => [fn.countAll().as("count"), fn.sum("keyVersion").as("corrections")])
    .where("academyId", "=", academyId)
    .execute();
  return JSON.stringify([imports, units]);
}

/**
 * On SQLite every answer waits for a write. So a long book goes in a chunk at a time as retired
 * rows, which nobody sees, and one short transaction then puts them all in use.
 */
export async function applyTextbooks(
  context: Context,
  admin: Admin,
  plan: TextbookPlan,
  plannedAt: string,
  onProgress?: (share: number) => void,
): Promise<void> {
  const { db } = context;
  let version = plannedAt;
  async function requireUnchanged(trx: Database) {
    await requireAcademy(trx, admin);
    if ((await textbooksVersion(trx, admin)) === version) return;
    const message = "The textbooks changed during the import. Nothing was imported; try again.";
    throw new Refusal("changed_meanwhile", message);
  }

  const chunks = chunksOf(plan.newItems.map((item) => ({ ...item, retired: 1 as const })));
  const isLong = chunks.length > 1;
  if (isLong) {
    version = await writeTransaction(db, async (trx) => {
      await requireUnchanged(trx);
      await addUnits(trx, plan);
      return textbooksVersion(trx, admin);
    });
    for (const [index, chunk] of chunks.entries()) {
      const started = performance.now();
      await db.insertInto("items").values(chunk).execute();
      onProgress?.((index + 1) / chunks.length);
      // Whoever waits for the lock only tries for it now and then.
      await setTimeout((performance.now() - started) / 2);
    }
  }

  await loggedTransaction(context, admin, async (trx, log) => {
    await requireUnchanged(trx);
    if (!isLong) {
      await addUnits(trx, plan);
      for (const chunk of chunks) await trx.insertInto("items").values(chunk).execute();
    }
    await putInUse(trx, plan);
    await log("textbook_imported", plan.counts);
  });
}

async function addUnits(trx: Database, { newTextbooks, newUnits }: TextbookPlan): Promise<void> {
  for (const rows of chunksOf(newTextbooks))
    await trx.insertInto("textbooks").values(rows).execute();
  for (const rows of chunksOf(newUnits)) await trx.insertInto("units").values(rows).execute();
}

async function putInUse(trx: Database, plan: TextbookPlan): Promise<void> {
  for (const { id, position } of plan.movedUnits) {
    await trx.updateTable("units").set({ position }).where("id", "=", id).execute();
  }
  for (const unitId of plan.unitsWithNewSound) await raiseKeyVersion(trx, unitId);

  const items = trx.updateTable("items");
  const newUnitIds = new Set(plan.newUnits.map(({ id }) => id));
  for (const ids of chunksOf([...newUnitIds])) {
    await items.set({ retired: 0 }).where("unitId", "in", ids).execute();
  }
  const others = plan.newItems.flatMap(({ id, unitId }) => (newUnitIds.has(unitId) ? [] : id));
  for (const ids of chunksOf(others))
    await items.set({ retired: 0 }).where("id", "in", ids).execute();

  const gone = plan.changedItems.flatMap(({ id, retired }) => (retired ? id : []));
  for (const ids of chunksOf(gone))
    await items.set({ retired: 1 }).where("id", "in", ids).execute();

  const staying = plan.changedItems.filter(({ retired }) => !retired);
  const alike = groupBy(staying, ({ position, sayAs, audioKey, retired }) =>
    JSON.stringify([position, sayAs, audioKey, retired]),
  );
  for (const group of alike.values()) {
    const { position, sayAs, audioKey, retired } = group[0];
    for (const ids of chunksOf(group.map(({ id }) => id))) {
      await items.set({ position, sayAs, audioKey, retired }).where("id", "in", ids).execute();
    }
  }
}
