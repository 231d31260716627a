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
  /** The mark as it stands, corrections included. */
  correct: Flag;
  score: number;
  /** The mark to go back to, while a correction in this assignment raises it. */
  uncorrectedCorrect: Flag | null;
  uncorrectedScore: number | null;
  /** A word's verdict on arrival, which no correction changes. */
  toldRight: Flag;
  /** It stays practice even if the homework is reopened. */
  whileClosed: Flag;
  counted: Flag;
  failedTakes: number;
  /** Whether it is a spoken answer from no take that the server heard. */
  unheard: Generated<Flag>;
  /** Whether it finished its activity. */
  finishing: Flag;
  createdAt: Time;
  receivedAt: Time;
}

export interface ProgressTables {
  progress: ProgressTable;
  attempts: AttemptsTable;
}
