import { LRUCache } from "lru-cache";
import type { Context } from "../context";
import { isPostgres } from "../db/database";
import type { KnownHomework } from "./read-homework";

const REMEMBERED_ITEMS = 100_000;
const REMEMBERED_MS = 2 * 60_000;

/** By student, the homework as their last answer left it. Their next is likely to find it so. */
export type RecentHomework = LRUCache<string, KnownHomework>;

/** It saves a round trip to the database, so SQLite has no use for it. */
export function rememberHomework({ db, live }: Context): RecentHomework | undefined {
  if (!isPostgres(db)) return undefined;
  const recent: RecentHomework = new LRUCache({
    maxSize: REMEMBERED_ITEMS,
    ttl: REMEMBERED_MS,
    ttlAutopurge: true,
    sizeCalculation: ({ activities }) => activities.reduce((sum, row) => sum + row.itemsTotal, 1),
  });
  // Otherwise, behind a load balancer, most assumptions would be wrong.
  live.on("peerMessage", ({ event, payload }) => {
    if (event === "progress:updated") recent.delete(payload[0].studentId);
  });
  return recent;
}
