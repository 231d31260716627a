import { createHash } from "node:crypto";
import type {
  ActivityType,
  ItemKey,
  QuotedItem,
  Sentence,
  VocabWord,
} from "@english-homework/core";
import { chunksOf } from "../db/chunks";
import type { Database } from "../db/database";
import type { ItemsTable } from "../db/tables";
import type { Voice } from "../voice-choice";
import { hideUnsuitable } from "../speech/unsuitable-words";
import { textOf } from "./item-text";
import { synthesisedKey, utteranceOf } from "./utterance";

export async function loadItems(db: Database, ids: string[]): Promise<Map<string, ItemsTable>> {
  const items = new Map<string, ItemsTable>();
  for (const chunk of chunksOf([...new Set(ids)])) {
    const rows = await db.selectFrom("items").selectAll().where("id", "in", chunk).execute();
    for (const row of rows) items.set(row.id, row);
  }
  return items;
}

export function toQuotedItem(item: ItemsTable): QuotedItem {
  const { signedBlanks, alternatives, ...text } = textOf(item);
  return { id: item.id, ...text, ...(signedBlanks.length > 0 && { signedBlanks }) };
}

interface ItemRow {
  itemId: string;
  activityType?: ActivityType;
  answer?: string;
}

/** A stored answer as it may be shown. 0.1.0 stored transcripts with their obscenities. */
export function shownAnswer(
  activityType: ActivityType | undefined,
  answer: string,
  item: QuotedItem,
) {
  return activityType === "speaking" ? hideUnsuitable(answer, item.english) : answer;
}

/** Adds to each row the item that its `itemId` names, and makes its answer fit to be shown. */
export async function withQuotedItems<Row extends ItemRow>(db: Database, rows: Row[]) {
  const items = await loadItems(
    db,
    rows.map((row) => row.itemId),
  );
  return rows.flatMap((row) => {
    const stored = items.get(row.itemId);
    if (!stored) return [];
    const item = toQuotedItem(stored);
    const shown = row.answer && { answer: shownAnswer(row.activityType, row.answer, item) };
    return [{ ...row, ...shown, item }];
  });
}

function audioPathOf(item: ItemsTable, voice: Voice): string {
  const key = item.audioKey ?? synthesisedKey(voice, utteranceOf(item));
  const version = createHash("sha256").update(key).digest("hex").slice(0, 12);
  return `/${item.kind}s/${item.id}/audio?v=${version}`;
}

function keyOf(item: ItemsTable & Omit<ItemKey, "alternatives">): ItemKey {
  const { alternatives } = textOf(item);
  const { formerTexts = [], accepted = [] } = item;
  return {
    ...(alternatives.length > 0 && { alternatives }),
    ...(formerTexts.length > 0 && { formerTexts }),
    ...(accepted.length > 0 && { accepted }),
  };
}

export function toSentence(item: ItemsTable, voice: Voice): Sentence {
  return {
    ...toQuotedItem(item),
    ...keyOf(item),
    unitId: item.unitId,
    audioPath: audioPathOf(item, voice),
  };
}

export function toVocabWord(item: ItemsTable, voice: Voice): VocabWord {
  const { id, unitId, english: term, translation: meaning } = item;
  return { id, unitId, term, meaning, ...keyOf(item), audioPath: audioPathOf(item, voice) };
}
