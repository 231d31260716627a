import {
  DEFAULT_PAGE_SIZE,
  MAX_PAGE_SIZE,
  type Recording,
  type RecordingCounts,
} from "@english-homework/core";
import { toApiError, type ApiError } from "@/services/api/api-error";
import { extendPage, joinPages } from "@/services/recordings/recording-pages";
import {
  fetchRecordingCounts,
  fetchRecordings,
  patchReview,
  postSeenComments,
  type RecordingPage,
} from "@/services/recordings/recordings-api";
import { createFlusher } from "@/services/sending/flusher";
import { perSession } from "@/services/session/per-session";
import { createUserStore } from "./user-store";

interface RecordingsState extends RecordingCounts {
  /** A student's own recordings, or a teacher's queue. Undefined until first fetched. */
  list?: RecordingPage;
  /** The latest takes that this device has sent. */
  sentIds: string[];
  error?: ApiError;
}

export const useRecordingsStore = createUserStore<RecordingsState>({
  name: "recordings",
  version: 1,
  initial: { submitted: 0, newCommentIds: [], sentIds: [] },
  saved: ({ submitted, newCommentIds, sentIds, list }) => ({
    submitted,
    newCommentIds,
    sentIds,
    list: list && {
      recordings: list.recordings.slice(0, DEFAULT_PAGE_SIZE),
      hasMore: list.hasMore || list.recordings.length > DEFAULT_PAGE_SIZE,
    },
  }),
});

export const recordingsOf = perSession((session) => {
  const { api, closed } = session;
  const fetchAfter = (id: string) => fetchRecordings(session, id);
  let watching = false;
  let listFetched = false;
  /** Rises with each change made here, which a reply that was already under way would undo. */
  let edits = 0;

  function set(change: (state: RecordingsState) => Partial<RecordingsState>) {
    if (!closed.aborted) useRecordingsStore.setState(change);
  }

  function edit(change: Parameters<typeof set>[0]) {
    edits++;
    set(change);
  }

  async function fetchLatest(): Promise<Partial<RecordingsState>> {
    if (!watching) return fetchRecordingCounts(api);
    const [counts, first] = await Promise.all([
      fetchRecordingCounts(api),
      fetchRecordings(session),
    ]);
    const shown = listFetched ? useRecordingsStore.getState().list : undefined;
    const reach = { oldest: shown?.recordings.at(-1)?.createdAt, ids: counts.newCommentIds };
    const list = await extendPage(first, reach, fetchAfter);
    listFetched = true;
    return { ...counts, list };
  }

  async function sync() {
    const editsBefore = edits;
    try {
      const latest = await fetchLatest();
      if (edits === editsBefore) set(() => ({ ...latest, error: undefined }));
      else void fetcher.flush();
    } catch (thrown) {
      const error = toApiError(thrown);
      set(({ list }) => ({ error, list: error.kind === "noAccess" ? undefined : list }));
      if (error.kind === "retryable") throw error;
    }
  }

  const fetcher = createFlusher({ send: sync });
  session.onClose(fetcher.stop);

  return {
    refresh: fetcher.flush,

    /** The counts are always kept current, and the list only while a screen shows it. */
    watchList() {
      watching = true;
      set(() => ({ error: undefined }));
      void fetcher.flush();
      return () => void (watching = false);
    },

    async showMore() {
      const last = useRecordingsStore.getState().list?.recordings.at(-1);
      if (!last) return fetcher.flush();
      const next = await fetchAfter(last.id);
      edit(({ list }) => ({ list: list && joinPages(list, next) }));
    },

    noteSent(recording: Recording) {
      edit(({ list, sentIds }) => ({
        sentIds: [recording.id, ...sentIds].slice(0, DEFAULT_PAGE_SIZE),
        list: list && joinPages({ recordings: [recording], hasMore: false }, list),
      }));
    },

    async markSeen(shownIds: string[]) {
      const ids = shownIds.slice(0, MAX_PAGE_SIZE);
      await postSeenComments(api, ids);
      edit(({ newCommentIds }) => ({
        newCommentIds: newCommentIds.filter((id) => !ids.includes(id)),
      }));
    },

    async review(id: string, comment: string) {
      await patchReview(api, id, comment);
      edit(({ list }) => ({
        list: list && { ...list, recordings: list.recordings.filter((entry) => entry.id !== id) },
      }));
      void fetcher.flush();
    },
  };
});
