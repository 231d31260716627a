import {
  groupBy,
  type AcceptedAnswerKey,
  type ActivityType,
  type FormerText,
} from "@english-homework/core";
import type { Database } from "../db/database";
import type { ItemsTable } from "../db/tables";
import { loadEdits, originOf, type ItemEdit } from "./item-text";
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
  const edits = await loadEdits(db, unitId);
  const editsOf = groupBy(
    edits.filter(({ editedAt }) => editedAt >= assignedAt),
    ({ itemId }) => itemId,
  );
  const earlierEdits = edits.filter(({ editedAt }) => editedAt < assignedAt);
  const acceptedFor = groupBy(
    (await loadAccepted(db, unitId)).map((accepted) => asAsked(accepted, earlierEdits)),
    originOf,
  );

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
    .select("corrections.createdAt")
    .select(["items.id", "items.originId", "items.english", "items.blankWordIndexes"])
    .where("corrections.unitId", "=", unitId)
    .where("corrections.kind", "=", "accepted")
    .orderBy("corrections.createdAt")
    .execute();
}

type Accepted = Awaited<ReturnType<typeof loadAccepted>>[number];

/** With the question as it was when the answer was accepted, since a fix changes the row itself. */
function asAsked(accepted: Accepted, edits: ItemEdit[]): Accepted {
  const asked = edits.find(
    ({ itemId, editedAt }) => itemId === accepted.id && editedAt > accepted.createdAt,
  )?.before;
  if (!asked) return accepted;
  const blankWordIndexes = JSON.stringify(asked.blankWordIndexes);
  return { ...accepted, english: asked.english, blankWordIndexes };
}

/** After an import or a fix changed the item, an answer holds only if it answers the same question. */
function stillHolds(accepted: Accepted, item: ItemsTable) {
  return questionOf(accepted.activityType, accepted) === questionOf(accepted.activityType, item);
}

export type AskedItem = Pick<ItemsTable, "id" | "originId" | "english" | "blankWordIndexes">;

/** The same for those versions of an item that ask the same thing in this activity. */
export function questionOf(activityType: ActivityType, item: AskedItem): string {
  const english = activityType === "composition" ? null : item.english;
  const blanks = activityType === "fillBlank" ? item.blankWordIndexes : null;
  return JSON.stringify([originOf(item), activityType, english, blanks]);
}
