import type { Feature } from "@/services/session/user-session";
import { countCommentDrafts } from "./comment-draft-store";
import { recordingQueueOf, useRecordingQueueStore } from "./recording-queue-store";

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
    return useRecordingQueueStore.getState().entries.length + countCommentDrafts();
  },
};
