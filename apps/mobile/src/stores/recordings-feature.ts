import { sumOf } from "@english-homework/core";
import type { Feature } from "@/services/session/user-session";
import { countCommentDrafts } from "./comment-draft-store";
import { useDraftStore } from "./draft-store";
import { useHomeworkStore } from "./homework-store";
import { recordingQueueOf, useRecordingQueueStore } from "./recording-queue-store";
import { waitingTakesIn } from "./waiting-takes";

export const recordingsFeature: Feature = {
  async start(session) {
    const queue = recordingQueueOf(session);
    session.live.onCatchUp(queue.flush);
    void queue.flush();
    queue.sweep().catch(console.warn);
    await queue.reload();
  },

  flush: (session) => recordingQueueOf(session).flush(),

  async countUnsent(session) {
    // Another tab may have added to the queue.
    await recordingQueueOf(session).reload().catch(console.warn);
    const submitted = useRecordingQueueStore.getState().entries.length;
    const waiting = waitingTakesIn(
      useDraftStore.getState().runs,
      useHomeworkStore.getState().homework,
    );
    return submitted + sumOf(waiting, ({ sentences }) => sentences) + countCommentDrafts();
  },
};
