import type { Day } from "@english-homework/core";
import type { Json, Time } from "./columns";

export interface AssignmentsTable {
  id: string;
  classId: string;
  unitId: string;
  title: string;
  textbookTitle: string;
  activityTypes: Json;
  wordIds: Json;
  sentenceIds: Json;
  dueDate: Day;
  createdBy: string;
  createdAt: Time;
  withdrawnAt: Time | null;
}

/** Who was given which assignment. Class and due date are copied here for the indexes. */
export interface HomeworkTable {
  studentId: string;
  assignmentId: string;
  classId: string;
  dueDate: Day;
  finishedOn: Day | null;
  /** Its last day on Today, so that one index range finds what is on show. */
  shownUntil: Day;
}

export interface AssignmentTables {
  assignments: AssignmentsTable;
  homework: HomeworkTable;
}
