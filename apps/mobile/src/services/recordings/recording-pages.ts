import type { Recording } from "@english-homework/core";
import type { RecordingPage } from "./recordings-api";

interface Reach {
  /** The time of the oldest recording on screen. */
  oldest?: string;
  /** Recordings that must be shown however old they are. */
  ids: string[];
}

export function joinPages(first: RecordingPage, next: RecordingPage): RecordingPage {
  const known = new Set(first.recordings.map(({ id }) => id));
  const added = next.recordings.filter(({ id }) => !known.has(id));
  return { recordings: [...first.recordings, ...added], hasMore: next.hasMore };
}

/** Reads on from the first page, so that a refresh never drops what the user is looking at. */
export async function extendPage(
  first: RecordingPage,
  { oldest, ids }: Reach,
  fetchAfter: (id: string) => Promise<RecordingPage>,
): Promise<RecordingPage> {
  const isOnScreen = ({ createdAt }: Recording) => oldest !== undefined && createdAt >= oldest;
  let page = first;
  for (let last = page.recordings.at(-1); last && page.hasMore; last = page.recordings.at(-1)) {
    const found = new Set(page.recordings.map(({ id }) => id));
    const reached = oldest === undefined || last.createdAt <= oldest;
    if (reached && ids.every((id) => found.has(id))) break;
    page = joinPages(page, await fetchAfter(last.id));
  }
  const needed = page.recordings.findLastIndex(
    (entry) => isOnScreen(entry) || ids.includes(entry.id),
  );
  const recordings = page.recordings.slice(0, Math.max(first.recordings.length, needed + 1));
  return { recordings, hasMore: page.hasMore || recordings.length < page.recordings.length };
}
