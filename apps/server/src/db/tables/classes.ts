import type { Time } from "./columns";

export interface ClassesTable {
  id: string;
  academyId: string;
  name: string;
  teacherId: string | null;
}

/** A student who leaves keeps the row, with `leftAt` set. */
export interface EnrolmentsTable {
  classId: string;
  studentId: string;
  leftAt: Time | null;
}

export interface ClassTables {
  classes: ClassesTable;
  enrolments: EnrolmentsTable;
}
