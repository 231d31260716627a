import type { Database } from "../db/database";

/** Each student's homework with its assignment and enrolment, withdrawn and left ones included. */
export function selectHomework(db: Database) {
  return db
    .selectFrom("homework")
    .innerJoin("assignments", "assignments.id", "homework.assignmentId")
    .innerJoin("enrolments", (join) =>
      join
        .onRef("enrolments.classId", "=", "homework.classId")
        .onRef("enrolments.studentId", "=", "homework.studentId"),
    );
}
