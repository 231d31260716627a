import type { FeedEntry } from "@english-homework/core";
import { useState } from "react";
import type { Scope } from "@/types/classes";
import { feedRowsOf } from "@/utils/classes/feed-rows";
import { useApiPages, useMoreWhile } from "./use-api-pages";

const ROWS_AT_A_TIME = 20;
const ENTRIES_A_PAGE = 100;
/** Bounds the paging when phones have sent thousands of answers at once. */
const MOST_ENTRIES = 2000;

/** A class's latest activity, as rows. One offline batch can fill whole pages and still be one row. */
export function useFeed(classId: string, scope: Scope) {
  const [rowCount, setRowCount] = useState(ROWS_AT_A_TIME);
  const pages = useApiPages("GET /classes/:id/activity", {
    params: { id: classId },
    query: { scope },
    staleOn: { classId },
    pageSize: ENTRIES_A_PAGE,
    isEnough: (entries: FeedEntry[]) =>
      feedRowsOf(entries).length > rowCount || entries.length >= MOST_ENTRIES,
  });
  useMoreWhile(true, pages);

  const rows = pages.data && feedRowsOf(pages.data.items);
  const more = { load: () => setRowCount(rowCount + ROWS_AT_A_TIME), loading: false };
  return {
    ...pages,
    // While pages are still coming, the last row may be only part of its batch.
    data: rows?.slice(0, pages.more ? -1 : rowCount),
    more: pages.more ?? (rows && rows.length > rowCount ? more : undefined),
  };
}
