import type { ActivityType, ItemKind, QuotedItem } from "@english-homework/core";
import { LRUCache } from "lru-cache";
import type { Context } from "../context";
import { loadItems, toQuotedItem } from "../textbooks/items";
import { activitiesOf, itemIdsOf } from "./rows";

/** The part of an assignment that never changes: all that scoring an answer needs. */
export interface AnswerKey {
  id: string;
  classId: string;
  createdAt: string;
  activities: { activityType: ActivityType; itemsTotal: number }[];
  items: Map<string, QuotedItem & { kind: ItemKind }>;
}

const CACHED_ITEMS = 50_000;
const caches = new WeakMap<Context, LRUCache<string, AnswerKey>>();

export function loadAnswerKey(context: Context, assignmentId: string) {
  const cache =
    caches.get(context) ??
    new LRUCache<string, AnswerKey>({
      maxSize: CACHED_ITEMS,
      sizeCalculation: (key) => key.items.size + 1,
      fetchMethod: (id) => readAnswerKey(context, id),
      ignoreFetchAbort: true,
    });
  caches.set(context, cache);
  return cache.fetch(assignmentId);
}

async function readAnswerKey({ db }: Context, id: string): Promise<AnswerKey | undefined> {
  const row = await db
    .selectFrom("assignments")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirst();
  if (!row) return undefined;
  const items = await loadItems(db, Object.values(itemIdsOf(row)).flat());
  return {
    id,
    classId: row.classId,
    createdAt: row.createdAt,
    activities: activitiesOf(row),
    items: new Map(
      [...items.values()].map((item) => [item.id, { ...toQuotedItem(item), kind: item.kind }]),
    ),
  };
}
