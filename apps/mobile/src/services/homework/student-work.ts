import type { Homework, StudentProgress } from "@english-homework/core";
import { createStore } from "zustand/vanilla";
import type { Api } from "@/services/api/api";
import { toApiError, type ApiError } from "@/services/api/api-error";
import { serverNow } from "@/services/clock";
import { createFlusher } from "@/services/sending/flusher";
import { createOutbox } from "@/services/sending/outbox";
import type { KeyValueStorage } from "@/services/storage/device-storage";
import type { UnsentAnswer } from "@/types/homework";
import { withAnswers, withRows } from "@/utils/homework/overlay";
import { UPCOMING_DAYS } from "@/utils/homework/today-plan";

const KEY = "homework";
const VERSION = 1;

/** What the server has said, with nothing unsent in it. */
interface ServerCopy {
  version: number;
  list: Homework[];
  fetchedAt: number;
  /** When the server last acknowledged an answer. */
  sentAt: number | null;
}

interface WorkState {
  /** The server's list with the unsent answers laid over it. Null until it was first fetched. */
  homework: Homework[] | null;
  fetchedAt: number | null;
  sentAt: number | null;
  /** Why the last fetch failed. */
  failure: ApiError | null;
  /** Whether the whole term is fetched. Otherwise the list ends a lesson after two weeks. */
  withLater: boolean;
}

export const NO_WORK: WorkState = {
  homework: null,
  fetchedAt: null,
  sentAt: null,
  failure: null,
  withLater: false,
};

interface StudentWorkOptions {
  user: { id: string; timeZone: string };
  api: Pick<Api, "call">;
  storage: KeyValueStorage;
}

/** One student's homework on this device: the server's copy, the outbox, and the two together. */
export function createStudentWork({ user, api, storage }: StudentWorkOptions) {
  const state = createStore<WorkState>(() => NO_WORK);
  let copy: ServerCopy | undefined;
  /** Rows that arrive during a fetch. They may be newer than its reply. */
  let newerRows: StudentProgress[] | undefined;

  function redraw() {
    if (!copy) return;
    const { list, fetchedAt, sentAt } = copy;
    state.setState({
      homework: withAnswers(list, outbox.unsent(), user.timeZone),
      fetchedAt,
      sentAt,
    });
  }

  // The copy can be fetched again, so a disk that fails here must not hold up sending.
  const saveCopy = async () => copy && storage.set(KEY, copy).catch(console.warn);

  async function readCopy() {
    const saved = await storage.get<ServerCopy>(KEY).catch(() => undefined);
    return saved?.version === VERSION ? saved : undefined;
  }

  async function forgetCopy() {
    copy = undefined;
    state.setState(NO_WORK);
    await storage.remove([KEY]);
  }

  function mergeRows(rows: StudentProgress[], sentAt: number | null = null) {
    newerRows?.push(...rows);
    copy &&= { ...copy, list: withRows(copy.list, rows), sentAt: sentAt ?? copy.sentAt };
  }

  const outbox = createOutbox({
    userId: user.id,
    api,
    storage,
    async onReceipt(rows) {
      mergeRows(rows, serverNow());
      await saveCopy();
    },
    async onChange(elsewhere) {
      const saved = elsewhere ? await readCopy() : undefined;
      if (saved)
        mergeRows(
          saved.list.flatMap((homework) => homework.activities),
          saved.sentAt,
        );
      redraw();
    },
  });

  const fetcher = createFlusher({
    async send() {
      const arrived: StudentProgress[] = (newerRows = []);
      const { withLater } = state.getState();
      const query = withLater ? {} : { days: UPCOMING_DAYS };
      try {
        // The reply replaces the copy and is not merged with it: it brings a moved due date's
        // lateness, and the lower revisions of a server that was restored from a backup.
        const list = withRows(await api.call("GET /assignments", { query }), arrived);
        copy = { version: VERSION, list, fetchedAt: serverNow(), sentAt: copy?.sentAt ?? null };
      } catch (error) {
        const failure = toApiError(error);
        // Without a code it is a proxy's refusal, which says nothing about this student.
        if (failure.kind === "noAccess" && failure.code) await forgetCopy();
        state.setState({ failure });
        throw error;
      } finally {
        newerRows = undefined;
      }
      state.setState({ failure: null });
      redraw();
      await saveCopy();
    },
  });

  return {
    state,
    outbox,
    refresh: fetcher.flush,
    fetchLater() {
      state.setState({ withLater: true });
      return fetcher.flush();
    },
    /** Reads the disk alone. */
    async load() {
      [copy] = await Promise.all([readCopy(), outbox.load()]);
      redraw();
    },
    /** Resolves once the answer is on disk and counted in `state`. */
    async answer(answer: UnsentAnswer) {
      await outbox.add(answer);
      const { homework } = state.getState();
      // If its verdict has come already, so has the state that follows from it.
      if (homework && outbox.isUnsent(answer.attempt.id))
        state.setState({ homework: withAnswers(homework, [answer], user.timeZone) });
    },
    /** Takes a row from the live link. */
    receive(row: StudentProgress) {
      mergeRows([row]);
      redraw();
      void saveCopy();
    },
    stop() {
      outbox.stop();
      fetcher.stop();
    },
  };
}
