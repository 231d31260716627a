import { groupBy, type AcceptedAnswerKey, type FormerText } from "@english-homework/core";
import type { Database } from "../db/database";
import type { ItemsTable } from "../db/tables";
import { loadEdits, originOf } from "./item-text";
import { loadItems } from "./items";

/** An item with what teachers' corrections add to its text. */
export interface KeyedItem extends ItemsTable {
  formerTexts: FormerText[];
  accepted: (AcceptedAnswerKey & { assignmentId: string })[];
}

/** A unit's items as they stand for homework that was assigned at `assignedAt`. */
export async function loadKeyedItems(
  db: Database,
  { unitId, itemIds, assignedAt }: { unitId: string; itemIds: string[]; assignedAt: string },
): Promise<Map<string, KeyedItem>> {
  const items = await loadItems(db, itemIds);
  const edits = (await loadEdits(db, unitId)).filter(({ editedAt }) => editedAt >= assignedAt);
  const editsOf = groupBy(edits, ({ itemId }) => itemId);
  const acceptedFor = groupBy(await loadAccepted(db, unitId), originOf);

  const withKey = (item: ItemsTable): KeyedItem => ({
    ...item,
    formerTexts: (editsOf.get(item.id) ?? []).map(({ before }) => before),
    accepted: (acceptedFor.get(originOf(item)) ?? [])
      .filter((accepted) => stillHolds(accepted, item))
      .map(({ activityType, answer, assignmentId }) => ({ activityType, answer, assignmentId })),
  });
  return new Map([...items].map(([id, item]) => [id, withKey(item)]));
}

function loadAccepted(db: Database, unitId: string) {
  return db
    .selectFrom("corrections")
    .innerJoin("items", "items.id", "corrections.itemId")
    .select(["corrections.activityType", "corrections.answer", "corrections.assignmentId"])
    .select(["items.id", "items.originId", "items.english", "items.blankWordIndexes"])
    .where("corrections.unitId", "=", unitId)
    .where("corrections.kind", "=", "accepted")
    .orderBy("corrections.createdAt")
    .execute();
}

/** After an import changed the item, an answer holds only if it answers the same question. */
function stillHolds(accepted: Awaited<ReturnType<typeof loadAccepted>>[number], item: ItemsTable) {
  if (accepted.activityType === "composition") return true;
  const hasSameBlanks = accepted.blankWordIndexes === item.blankWordIndexes;
  return (
    accepted.english === item.english && (accepted.activityType !== "fillBlank" || hasSameBlanks)
  );
}
