import type { RecordingFields, RecordingStatus } from "@english-homework/core";

/** A take that was submitted and has not reached the server. */
export interface QueuedRecording extends RecordingFields {
  id: string;
  english: string;
  audioName: string;
  createdAt: string;
  /** The code of why it was set aside. It is not sent again unless the student asks. */
  refusal?: string;
}

export interface Delivery {
  status: RecordingStatus | "sending" | "notSent";
  refusal?: string;
}
