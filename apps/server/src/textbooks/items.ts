import { createHash } from "node:crypto";
import type { QuotedItem, Sentence, VocabWord } from "@english-homework/core";
import { chunksOf } from "../db/chunks";
import type { Database } from "../db/database";
import type { ItemsTable } from "../db/tables";

export async function loadItems(db: Database, ids: string[]): Promise<Map<string, ItemsTable>> {
  const items = new Map<string, ItemsTable>();
  for (const chunk of chunksOf([...new Set(ids)])) {
    const rows = await db.selectFrom("items").selectAll().where("id", "in", chunk).execute();
    for (const row of rows) items.set(row.id, row);
  }
  return items;
}

export function toQuotedItem(item: ItemsTable): QuotedItem {
  const { id, english, translation } = item;
  return { id, english, translation, blankWordIndexes: JSON.parse(item.blankWordIndexes) };
}

/** Adds to each row the item that its `itemId` names. */
export async function withQuotedItems<Row extends { itemId: string }>(db: Database, rows: Row[]) {
  const items = await loadItems(
    db,
    rows.map((row) => row.itemId),
  );
  return rows.flatMap((row) => {
    const item = items.get(row.itemId);
    return item ? [{ ...row, item: toQuotedItem(item) }] : [];
  });
}

function audioPathOf({ id, kind, audioKey }: ItemsTable): string {
  const version = audioKey && createHash("sha256").update(audioKey).digest("hex").slice(0, 12);
  return `/${kind}s/${id}/audio${version ? `?v=${version}` : ""}`;
}

export function toSentence(item: ItemsTable): Sentence {
  return { ...toQuotedItem(item), unitId: item.unitId, audioPath: audioPathOf(item) };
}

export function toVocabWord(item: ItemsTable): VocabWord {
  const { id, unitId, english: term, translation: meaning } = item;
  return { id, unitId, term, meaning, audioPath: audioPathOf(item) };
}
