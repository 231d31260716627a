import type { ActivityType, ItemKind, MarkableItem } from "@english-homework/core";
import { LRUCache } from "lru-cache";
import type { Context } from "../context";
import type { Database } from "../db/database";
import type { AssignmentsTable, CorrectionsTable } from "../db/tables";
import { loadKeyedItems } from "../textbooks/item-keys";
import { textOf } from "../textbooks/item-text";
import { activitiesOf, itemIdsOf } from "./rows";

export type Correction = Pick<CorrectionsTable, "activityType" | "answer" | "studentId">;

export interface KeyItem extends MarkableItem {
  kind: ItemKind;
  /** Those made in this assignment, which can be undone in it. `accepted` has the others'. */
  corrections: Correction[];
}

/** All that marking an assignment's answers needs, as of one version of its unit. */
export interface AssignmentKey {
  id: string;
  classId: string;
  createdAt: string;
  version: number;
  activities: { activityType: ActivityType; itemsTotal: number }[];
  items: Map<string, KeyItem>;
}

const CACHED_ITEMS = 50_000;
/** So that memory follows the homework being done now, and not all that ever was. */
const CACHED_MS = 2 * 60_000;
const caches = new WeakMap<Context, LRUCache<string, AssignmentKey>>();

/** It may be out of date, so check its `version` under the homework's lock. */
export function cachedAnswerKey(context: Context, assignmentId: string) {
  const cache =
    caches.get(context) ??
    new LRUCache<string, AssignmentKey>({
      maxSize: CACHED_ITEMS,
      ttl: CACHED_MS,
      ttlAutopurge: true,
      sizeCalculation: (key) => key.items.size + 1,
      fetchMethod: (id) => readAnswerKey(context.db, id),
      ignoreFetchAbort: true,
    });
  caches.set(context, cache);
  return cache.fetch(assignmentId);
}

/** Leaves a newer copy be, so that a whole class's answers read the key again only once. */
export function forgetAnswerKey(context: Context, key: AssignmentKey): void {
  const cache = caches.get(context);
  if (cache?.peek(key.id) === key) cache.delete(key.id);
}

export function loadAssignedItems(db: Database, row: AssignmentsTable) {
  const itemIds = Object.values(itemIdsOf(row)).flat();
  return loadKeyedItems(db, { unitId: row.unitId, itemIds, assignedAt: row.createdAt });
}

export async function readAnswerKey(db: Database, id: string): Promise<AssignmentKey | undefined> {
  // The version is read first, so the rest is never older than it says.
  const row = await db
    .selectFrom("assignments")
    .innerJoin("units", "units.id", "assignments.unitId")
    .selectAll("assignments")
    .select("units.keyVersion")
    .where("assignments.id", "=", id)
    .executeTakeFirst();
  if (!row) return undefined;
  const corrections = await db
    .selectFrom("corrections")
    .select(["itemId", "activityType", "answer", "studentId"])
    .where("assignmentId", "=", id)
    .where("kind", "in", ["accepted", "passed"])
    .execute();

  const items = new Map<string, KeyItem>();
  for (const item of (await loadAssignedItems(db, row)).values()) {
    items.set(item.id, {
      kind: item.kind,
      vocabMode: row.vocabMode,
      formerTexts: item.formerTexts,
      accepted: item.accepted.filter(({ assignmentId }) => assignmentId !== id),
      corrections: corrections.filter(({ itemId }) => itemId === item.id),
      // On Node 20, an object that opens with a spread and then grows gets a hidden class of its
      // own. That triples its size and slows every read, so on an answer's way spreads come last.
      ...textOf(item),
    });
  }
  const { classId, createdAt, keyVersion: version } = row;
  return { id, classId, createdAt, version, activities: activitiesOf(row), items };
}
