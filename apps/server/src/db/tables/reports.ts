import type { Day } from "@english-homework/core";
import type { Time } from "./columns";

/** What a class's teachers wrote to one child's parents about a range of days. */
interface ParentCommentsTable {
  studentId: string;
  classId: string;
  firstDay: Day;
  lastDay: Day;
  comment: string;
  savedAt: Time;
}

export interface ReportTables {
  parentComments: ParentCommentsTable;
}
