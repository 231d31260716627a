import type { ActivityType } from "@english-homework/core";
import type { Json, Time } from "./columns";

/** A teacher's judgement of an answer. Undoing it deletes the row. */
export interface CorrectionsTable {
  id: string;
  /** An answer `accepted` or `kept` as wrong for everyone, or an item `passed` for one student. */
  kind: "accepted" | "kept" | "passed";
  academyId: string;
  unitId: string;
  /** Where it was made: the only assignment that making or undoing it re-marks. */
  assignmentId: string;
  activityType: ActivityType;
  itemId: string;
  /** Empty when passed. */
  answer: string;
  /** Only when passed. */
  studentId: string | null;
  teacherId: string;
  createdAt: Time;
}

/** Each change made to an item's text in place. */
export interface ItemEditsTable {
  unitId: string;
  keyVersion: number;
  itemId: string;
  textBefore: Json;
  textAfter: Json;
  editedBy: string;
  editedAt: Time;
}

export interface CorrectionTables {
  corrections: CorrectionsTable;
  itemEdits: ItemEditsTable;
}
