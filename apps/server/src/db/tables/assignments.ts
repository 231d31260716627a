import type { Day, VocabMode } from "@english-homework/core";
import type { Flag, Json, Time } from "./columns";

export interface PlansTable {
  id: string;
  createdBy: string;
  /** The request that made it. Its weekdays and skipped dates say where the rest can shift to. */
  choices: Json;
}

export interface AssignmentsTable {
  id: string;
  classId: string;
  unitId: string;
  title: string;
  textbookTitle: string;
  activityTypes: Json;
  vocabMode: VocabMode;
  wordIds: Json;
  sentenceIds: Json;
  dueDate: Day;
  createdBy: string;
  createdAt: Time;
  withdrawnAt: Time | null;
  /** On homework from before the server noted the takes that it heard: when it began to. */
  takesKnownFrom?: Time | null;
  closedAt: Time | null;
  planId: string | null;
}

/** Who was given which assignment. The class is copied here for the indexes. */
export interface HomeworkTable {
  studentId: string;
  assignmentId: string;
  classId: string;
  /** The student's own: the later of the assignment's and `extendedTo`. */
  dueDate: Day;
  extendedTo: Day | null;
  /** From the whole assignment. */
  excused: Flag;
  excusedActivities: Json;
  finishedOn: Day | null;
  /** Its last day on Today, so that one index range finds what is on show. */
  shownUntil: Day;
}

export interface AssignmentTables {
  plans: PlansTable;
  assignments: AssignmentsTable;
  homework: HomeworkTable;
}
