import { groupBy, type FeedEntry } from "@english-homework/core";

/** One line of the feed: an entry, or all that one student's phone sent at once. */
export type FeedRow = [latest: FeedEntry, ...earlier: FeedEntry[]];

/** Up to this many answers that arrive together are still shown one by one. */
const MOST_SHOWN_APART = 3;

/** Longer than this between doing and arriving means that the work waited offline. */
const SYNCED_AFTER_MS = 2 * 60_000;

export function feedRowsOf(entries: FeedEntry[]): FeedRow[] {
  const arrivals = groupBy(entries, (entry) => `${entry.studentId} ${entry.receivedAt}`);
  return [...arrivals.values()].flatMap((arrival) =>
    arrival.filter(({ kind }) => kind !== "finished").length > MOST_SHOWN_APART
      ? [arrival]
      : arrival.map((entry): FeedRow => [entry]),
  );
}

export function wasDoneOffline({ doneAt, receivedAt }: FeedEntry): boolean {
  return Date.parse(receivedAt) - Date.parse(doneAt) > SYNCED_AFTER_MS;
}
