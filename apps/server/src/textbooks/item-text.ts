import type { BlankedSentence } from "@english-homework/core";
import type { Database } from "../db/database";
import type { ItemsTable } from "../db/tables";

/** All of an item that a file or an edit sets. */
export interface ItemText extends Required<BlankedSentence> {
  translation: string;
  alternatives: string[];
}

export interface ItemEdit {
  itemId: string;
  before: ItemText;
  after: ItemText;
  editedAt: string;
}

export function textOf(item: ItemsTable): ItemText {
  return {
    english: item.english,
    translation: item.translation,
    blankWordIndexes: JSON.parse(item.blankWordIndexes),
    signedBlanks: JSON.parse(item.signedBlanks),
    alternatives: JSON.parse(item.alternatives),
  };
}

export function columnsOf(text: ItemText) {
  return {
    english: text.english,
    translation: text.translation,
    blankWordIndexes: JSON.stringify(text.blankWordIndexes),
    signedBlanks: JSON.stringify(text.signedBlanks),
    alternatives: JSON.stringify(text.alternatives),
  };
}

export function sentenceOf({ english, blankWordIndexes, signedBlanks }: ItemText) {
  return { english, blankWordIndexes, signedBlanks };
}

/** The same for an item and for each row that an import has put in its place. */
export function originOf(item: Pick<ItemsTable, "id" | "originId">): string {
  return item.originId ?? item.id;
}

/** Oldest first. */
export async function loadEdits(db: Database, unitId: string): Promise<ItemEdit[]> {
  const rows = await db
    .selectFrom("itemEdits")
    .selectAll()
    .where("unitId", "=", unitId)
    .orderBy("keyVersion")
    .orderBy("itemId")
    .execute();
  return rows.map(({ itemId, textBefore, textAfter, editedAt }) => ({
    itemId,
    before: JSON.parse(textBefore),
    after: JSON.parse(textAfter),
    editedAt,
  }));
}

export const isSameValue = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);
