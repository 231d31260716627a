import type { RecordingStatus } from "@english-homework/core";
import type { Generated } from "kysely";
import type { Flag, Time } from "./columns";

export interface RecordingsTable {
  id: string;
  studentId: string;
  classId: string;
  assignmentId: string;
  sentenceId: string;
  /** The key in the file store. */
  filePath: string;
  durationMs: number;
  autoScore: number;
  /** Whether the server never gave this audio that score. */
  unheard: Generated<Flag>;
  status: RecordingStatus;
  comment: string | null;
  commentSeen: Flag;
  createdAt: Time;
  reviewedAt: Time | null;
  reviewedBy: string | null;
}

export interface RecordingTables {
  recordings: RecordingsTable;
}
