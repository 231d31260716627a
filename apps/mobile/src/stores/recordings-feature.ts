import { onEveryChance } from "@/services/every-chance";
import type { Feature } from "@/services/session/user-session";
import { countCommentDrafts, dropCommentDrafts } from "./comment-draft-store";
import { recordingQueueOf, useRecordingQueueStore } from "./recording-queue-store";
import { recordingsOf, useRecordingsStore } from "./recordings-store";

/** A comment typed for a recording that has since left the queue has nowhere to go. */
function dropStaleDrafts() {
  return useRecordingsStore.subscribe(({ list }, before) => {
    if (!list || list === before.list || list.hasMore) return;
    dropCommentDrafts((id) => !list.recordings.some((recording) => recording.id === id));
  });
}

export const recordingsFeature: Feature = {
  async start(session) {
    const queue = recordingQueueOf(session);
    const { refresh } = recordingsOf(session);
    const catchUp = async () => void (await Promise.all([queue.flush(), refresh()]));

    session.live.onConnect(catchUp);
    session.live.on("recording:changed", refresh);
    session.live.on("classes:changed", refresh);
    session.onClose(onEveryChance(catchUp));
    if (session.user.role === "teacher") session.onClose(dropStaleDrafts());
    void catchUp();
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
