import type { ActivityType, Day } from "@english-homework/core";
import { sql, type RawBuilder } from "kysely";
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

/** Homework that counts in a student's own record: neither withdrawn nor excused. */
export function selectCountedHomework(db: Database) {
  return selectHomework(db)
    .where("assignments.withdrawnAt", "is", null)
    .where("homework.excused", "=", 0);
}

/** Whether the joined homework row leaves this activity to be done. No type's name holds another's. */
export function isNotExcused(activityType: `${string}.activityType` | RawBuilder<ActivityType>) {
  const type = typeof activityType === "string" ? sql.ref(activityType) : activityType;
  return sql<boolean>`${sql.ref("homework.excusedActivities")} not like '%' || ${type} || '%'`;
}

/** Whether a row of `attempts` belongs to work that counts. */
export function isOfCountedWork(db: Database) {
  const match = selectCountedHomework(db)
    .select("homework.studentId")
    .where("homework.assignmentId", "=", sql.ref<string>("attempts.assignmentId"))
    .where("homework.studentId", "=", sql.ref<string>("attempts.studentId"))
    .where(isNotExcused("attempts.activityType"));
  return sql<boolean>`${match} is not null`;
}

/** The `|| ''` keeps the planner off the due-date indexes, whose past side is the whole history. */
export const UNINDEXED_DUE_DATE = sql<Day>`${sql.ref("homework.dueDate")} || ''`;

/** Whoever locks homework across assignments takes it in this order, so that none deadlock. */
export function homeworkInLockOrder(db: Database) {
  return db
    .selectFrom("homework")
    .select(["assignmentId", "studentId"])
    .orderBy("assignmentId")
    .orderBy("studentId");
}
