import type { ProgressEvent } from "@english-homework/core";
import type { LiveNotifier } from "../events/notifier";

export interface ProgressUpdate {
  event: ProgressEvent;
  /** Whether the class's teacher still sees this work. */
  toClass: boolean;
}

/** Call it after the commit. */
export function announceProgress(live: LiveNotifier, updates: ProgressUpdate[]): void {
  for (const { event, toClass } of updates) {
    const audience = { userIds: [event.studentId], classId: toClass ? event.classId : undefined };
    live.send(audience, "progress:updated", event);
  }
}
