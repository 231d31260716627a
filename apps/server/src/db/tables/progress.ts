import type { ActivityType, ProgressStatus } from "@english-homework/core";
import type { Generated } from "kysely";
import type { Flag, Json, Time } from "./columns";

export interface ProgressTable {
  assignmentId: string;
  studentId: string;
  activityType: ActivityType;
  itemsDone: number;
  itemsTotal: number;
  score: number | null;
  status: ProgressStatus;
  results: Json;
  wrongStreak: number;
  late: Flag;
  revision: number;
  updatedAt: Time;
}

export interface AttemptsTable {
  /** The order of arrival. */
  seq: Generated<number>;
  /** Chosen by the phone, and unique for its student. */
  id: string;
  studentId: string;
  classId: string;
  assignmentId: string;
  activityType: ActivityType;
  itemId: string;
  answer: string;
  takes: Json | null;
  correct: Flag;
  score: number;
  counted: Flag;
  failedTakes: number;
  /** The activity's score, on the attempt that finished it. */
  finishedScore: number | null;
  createdAt: Time;
  receivedAt: Time;
}

export interface ProgressTables {
  progress: ProgressTable;
  attempts: AttemptsTable;
}
