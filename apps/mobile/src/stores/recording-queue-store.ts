import { DEFAULT_PAGE_SIZE, type Recording } from "@english-homework/core";
import { create } from "zustand";
import { addToList } from "@/services/recordings/recording-queries";
import { openRecordingQueue } from "@/services/recordings/recording-queue";
import { createFlusher } from "@/services/sending/flusher";
import { perSession } from "@/services/session/per-session";
import type { QueuedRecording } from "@/types/recordings";
import { createUserStore } from "./user-store";

interface RecordingQueueState {
  entries: QueuedRecording[];
  /** Whether the last try at sending failed. */
  stalled: boolean;
}

const EMPTY: RecordingQueueState = { entries: [], stalled: false };

/** Mirrors the queue on disk. */
export const useRecordingQueueStore = create(() => EMPTY);

/** The latest takes that this device has sent. */
export const useSentTakesStore = createUserStore<{ sentIds: string[] }>({
  name: "recordings",
  version: 1,
  initial: { sentIds: [] },
  saved: ({ sentIds }) => ({ sentIds }),
});

export const recordingQueueOf = perSession((session) => {
  const queue = openRecordingQueue(session);

  function set(change: Partial<RecordingQueueState>) {
    if (!session.closed.aborted) useRecordingQueueStore.setState(change);
  }

  const reload = async () => set({ entries: await queue.list() });

  function noteSent(recording: Recording) {
    if (session.closed.aborted) return;
    useSentTakesStore.setState(({ sentIds }) => ({
      sentIds: [recording.id, ...sentIds].slice(0, DEFAULT_PAGE_SIZE),
    }));
    addToList(session, recording);
    set({
      entries: useRecordingQueueStore.getState().entries.filter(({ id }) => id !== recording.id),
    });
  }

  const { flush, stop } = createFlusher({
    lockName: `recording-queue/${session.user.id}`,
    async send() {
      try {
        await queue.send(noteSent);
        set({ stalled: false });
      } catch (error) {
        set({ stalled: true });
        throw error;
      } finally {
        await reload();
      }
    },
  });

  session.onClose(() => {
    stop();
    useRecordingQueueStore.setState(EMPTY);
  });

  /** Resolves once the change is on disk, and sends afterwards. */
  const thenSend =
    (change: (entry: QueuedRecording) => Promise<void>) => async (entry: QueuedRecording) => {
      await change(entry);
      await reload();
      void flush();
    };

  return {
    reload,
    flush,
    sweep: queue.sweep,
    submit: thenSend(queue.add),
    retry: thenSend(queue.retry),
    discard: thenSend(queue.remove),
  };
});
