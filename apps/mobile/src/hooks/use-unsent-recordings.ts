import { useRecordingQueueStore } from "@/stores/recording-queue-store";
import type { QueuedRecording } from "@/types/recordings";

/** Oldest first. One with a `refusal` was set aside, and the rest are waiting. */
export const useUnsentRecordings = (): QueuedRecording[] =>
  useRecordingQueueStore((state) => state.entries);
