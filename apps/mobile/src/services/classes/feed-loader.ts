import {
  DEFAULT_PAGE_SIZE,
  MAX_PAGE_SIZE,
  type FeedEntry,
  type PageQuery,
} from "@english-homework/core";
import { feedRowsOf } from "@/utils/classes/feed-rows";

interface Feed {
  entries: FeedEntry[];
  /** Whether the server has earlier entries. */
  hasMore: boolean;
}

/** Bounds the paging when phones have sent thousands of answers at once. */
const MOST_ENTRIES = 2000;

/**
 * Pages back until there is more than enough for the rows on show, since one offline batch can fill
 * whole pages and still be one row. Entries already known are not fetched again.
 */
export async function loadFeed(
  fetchPage: (page: PageQuery) => Promise<FeedEntry[]>,
  known: FeedEntry[],
  rowCount: number,
): Promise<Feed> {
  const entries: FeedEntry[] = [];
  for (let limit = DEFAULT_PAGE_SIZE; entries.length < MOST_ENTRIES; limit = MAX_PAGE_SIZE) {
    const page = await fetchPage({ limit, before: entries.at(-1)?.id });
    const overlap = known.findIndex((entry) => entry.id === page.at(-1)?.id);
    entries.push(...page, ...(overlap < 0 ? [] : known.slice(overlap + 1)));

    const rows = feedRowsOf(entries);
    if (rows.length > rowCount) return { entries: rows.slice(0, rowCount).flat(), hasMore: true };
    if (page.length < limit) return { entries, hasMore: false };
  }
  return { entries, hasMore: false };
}
