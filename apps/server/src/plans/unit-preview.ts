import type { ItemKind, UnitPreview } from "@english-homework/core";
import { loadUnit } from "../assignments/content";
import type { Database } from "../db/database";
import { toQuotedItem } from "../textbooks/items";

/** The words and sentences that assigning the unit now would give. */
export async function previewUnit(
  db: Database,
  academyId: string,
  id: string,
): Promise<UnitPreview> {
  const { items } = await loadUnit(db, academyId, id);
  const ofKind = (kind: ItemKind) => items.filter((item) => item.kind === kind).map(toQuotedItem);
  return { words: ofKind("word"), sentences: ofKind("sentence") };
}
