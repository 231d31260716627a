import { useOnline } from "@/hooks/use-online";
import { useRecordingQueueStore, useSentTakesStore } from "@/stores/recording-queue-store";
import type { Delivery } from "@/types/recordings";
import type { Take } from "@/types/speaking";

/** How far a take has got on its way to the teacher. Undefined if it was never submitted. */
export function useDelivery({
  id: takeId,
  submitted,
}: Pick<Take, "id" | "submitted">): Delivery | undefined {
  const online = useOnline();
  const sent = useSentTakesStore((state) => state.sentIds.includes(takeId));
  const queued = useRecordingQueueStore((state) => state.entries.find(({ id }) => id === takeId));
  const stalled = useRecordingQueueStore((state) => state.stalled);
  if (sent) return { status: "submitted" };
  // After a restart, a submitted take that has left the queue is with the teacher.
  if (!queued) return submitted ? { status: "submitted" } : undefined;
  const { refusal } = queued;
  return { status: refusal || stalled || !online ? "notSent" : "sending", refusal };
}
