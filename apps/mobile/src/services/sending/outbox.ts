import {
  MAX_ATTEMPTS_PER_BATCH,
  type AttemptReceipt,
  type StudentProgress,
} from "@english-homework/core";
import { createStore } from "zustand/vanilla";
import type { Api } from "@/services/api/api";
import { toApiError, type ApiError } from "@/services/api/api-error";
import type { KeyValueStorage } from "@/services/storage/device-storage";
import type { SetAsideAnswer, UnsentAnswer } from "@/types/homework";
import { createChunkedList } from "./chunked-list";
import { createFlusher } from "./flusher";
import { nextBatch } from "./next-batch";

/** So that a long queue also gets through a link too slow for a full batch within the timeout. */
const SMALLEST_BATCH = 10;

interface OutboxState {
  waiting: number;
  setAside: SetAsideAnswer[];
  /** Some saved answers cannot be read just now. They are left untouched and tried again. */
  unreadable: boolean;
  /** Why the last try failed. */
  failure: ApiError | null;
}

export const EMPTY_OUTBOX: OutboxState = {
  waiting: 0,
  setAside: [],
  unreadable: false,
  failure: null,
};

interface OutboxOptions {
  userId: string;
  api: Pick<Api, "call">;
  storage: KeyValueStorage;
  /** Awaited before the answers leave the queue, so that progress is never held by neither. */
  onReceipt: (rows: StudentProgress[]) => Promise<void>;
  /** Answers left the queue, here or, if `elsewhere`, came or went in another tab. */
  onChange: (elsewhere: boolean) => Promise<void>;
}

const idOf = (answer: UnsentAnswer) => answer.attempt.id;

/** One student's answers, from the tap until the server has acknowledged them. */
export function createOutbox({ userId, api, storage, onReceipt, onChange }: OutboxOptions) {
  const queue = createChunkedList<UnsentAnswer>({ storage, name: "outbox", idOf });
  const rejected = createChunkedList<SetAsideAnswer>({ storage, name: "set-aside", idOf });
  const state = createStore<OutboxState>(() => EMPTY_OUTBOX);
  let batchSize = MAX_ATTEMPTS_PER_BATCH;
  let latestAppend: Promise<boolean> | undefined;

  const publish = () =>
    state.setState({
      waiting: queue.size(),
      setAside: rejected.entries(),
      unreadable: !queue.isIntact(),
    });

  async function setAside(batch: UnsentAnswer[], { results }: AttemptReceipt) {
    if (results.every(({ status }) => status !== "rejected")) return;
    await rejected.reload();
    const already = new Set(rejected.entries().map(idOf));
    for (const answer of batch) {
      const outcome = results.find(({ id }) => id === idOf(answer));
      if (outcome?.status !== "rejected" || already.has(outcome.id)) continue;
      await rejected.append({ ...answer, reason: outcome.code ?? "" });
    }
  }

  async function sendBatch(head: UnsentAnswer[]) {
    const { answers, body } = nextBatch(head);
    const receipt = await api.call("POST /attempts", { body });
    const judged = new Set(receipt.results.map(({ id }) => id));
    if (!body.attempts.some(({ id }) => judged.has(id)))
      throw new Error("The receipt names no answer");
    await setAside(answers, receipt);
    if (receipt.results.some(({ status }) => status !== "rejected"))
      await onReceipt(receipt.progress);
    await queue.remove(judged);
    await onChange(false);
    publish();
  }

  async function followDisk() {
    const [changed] = await Promise.all([queue.reload(), rejected.reload()]);
    if (changed) await onChange(true);
    publish();
  }

  async function sendAll() {
    // The teacher is waiting for a new answer, and its append has only just read the disk.
    const appended = latestAppend;
    latestAppend = undefined;
    if (!(await appended?.catch(() => false))) await followDisk();
    try {
      while (queue.size() > 0) await sendBatch(queue.entries().slice(0, batchSize));
      batchSize = MAX_ATTEMPTS_PER_BATCH;
      state.setState({ failure: null });
    } catch (error) {
      // Only a verdict on the answer itself sets it aside. A refused batch says nothing of it.
      const failure = toApiError(error);
      if (failure.kind === "timeout" || failure.status === 413) {
        batchSize = Math.max(SMALLEST_BATCH, Math.floor(batchSize / 4));
      }
      state.setState({ failure });
      throw error;
    }
    if (!queue.isIntact()) throw new Error("Part of the outbox could not be read");
  }

  const flusher = createFlusher({ send: sendAll, lockName: `outbox/${userId}` });

  return {
    ...flusher,
    state,
    unsent: queue.entries,
    isUnsent: queue.has,
    async load() {
      await Promise.all([queue.reload(), rejected.reload()]);
      publish();
    },
    /** Resolves once the answer is on disk, and starts sending it. */
    async add(answer: UnsentAnswer) {
      latestAppend = queue.append(answer);
      void flusher.flush();
      await latestAppend;
      // Lets the request set out before the feedback is drawn.
      await new Promise((resolve) => setTimeout(resolve));
      state.setState({ waiting: queue.size() });
    },
    async discardSetAside() {
      await rejected.remove(new Set(rejected.entries().map(idOf)));
      publish();
    },
  };
}
