import type { Time } from "./columns";

export interface ClassesTable {
  id: string;
  academyId: string;
  name: string;
  /** The lead teacher. */
  teacherId: string | null;
  archivedAt: Time | null;
}

export interface CoTeachersTable {
  classId: string;
  teacherId: string;
}

/** A student who leaves keeps the row, with `leftAt` set. */
export interface EnrolmentsTable {
  classId: string;
  studentId: string;
  leftAt: Time | null;
}

export interface ClassTables {
  classes: ClassesTable;
  coTeachers: CoTeachersTable;
  enrolments: EnrolmentsTable;
}
