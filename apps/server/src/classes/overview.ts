import {
  academyDay,
  activitiesOnSheet,
  totalsOf,
  type ClassOverview,
} from "@english-homework/core";
import type { Actor } from "../accounts/profiles";
import type { Context } from "../context";
import type { Database } from "../db/database";
import { groupBy } from "../db/group-by";
import { selectTaughtClasses } from "./access";
import { loadClassSheet } from "./class-sheet";
import { selectHomeworkIn } from "./scope";

/** A teacher's classes with today's figures, in the same few queries however many there are. */
export async function listClasses({ db, now }: Context, teacher: Actor): Promise<ClassOverview[]> {
  const classes = await selectTaughtClasses(db, teacher.id).orderBy("name").execute();
  if (classes.length === 0) return [];
  const classIds = classes.map(({ id }) => id);
  const today = academyDay(now(), teacher.timeZone);
  const [enrolled, sheet, overdue] = await Promise.all([
    loadEnrolled(db, classIds),
    loadClassSheet(db, { classIds, today, name: "today" }),
    selectHomeworkIn(db, { classIds, today, name: "overdue" })
      .select(["homework.classId", "homework.studentId", "homework.assignmentId"])
      .where("homework.finishedOn", "is", null)
      .execute(),
  ]);
  const rosters = groupBy(enrolled, (row) => row.classId);
  const overdueOf = groupBy(overdue, (row) => `${row.classId} ${row.studentId}`);
  const progressOn = groupBy(sheet.progress, (row) => row.assignmentId);
  const progressById = new Map(sheet.progress.map((row) => [row.id, row]));

  return classes.map(({ id: classId, name }) => {
    const assignments = sheet.assignments.filter((assignment) => assignment.classId === classId);
    const roster = (rosters.get(classId) ?? []).map((student) => ({
      student,
      activities: activitiesOnSheet(assignments, student.id, (id) => progressById.get(id)),
    }));
    return {
      id: classId,
      name,
      day: today,
      completion: totalsOf(roster.flatMap(({ activities }) => activities)).completion,
      students: roster.map(({ student: { id, displayName, lastAnswerAt }, activities }) => ({
        id,
        displayName,
        lastAnswerAt,
        completion: totalsOf(activities).completion,
        overdueAssignmentIds:
          overdueOf.get(`${classId} ${id}`)?.map((row) => row.assignmentId) ?? [],
      })),
      today: { assignments, progress: assignments.flatMap(({ id }) => progressOn.get(id) ?? []) },
    };
  });
}

function loadEnrolled(db: Database, classIds: string[]) {
  return db
    .selectFrom("enrolments")
    .innerJoin("users", "users.id", "enrolments.studentId")
    .select(["enrolments.classId", "users.id", "users.displayName"])
    .select((enrolment) =>
      enrolment
        .selectFrom("attempts")
        .select("attempts.createdAt")
        .whereRef("attempts.studentId", "=", "enrolments.studentId")
        .whereRef("attempts.classId", "=", "enrolments.classId")
        .orderBy("attempts.createdAt", "desc")
        .limit(1)
        .as("lastAnswerAt"),
    )
    .where("enrolments.classId", "in", classIds)
    .where("enrolments.leftAt", "is", null)
    .orderBy("users.displayName")
    .orderBy("users.id")
    .execute();
}
