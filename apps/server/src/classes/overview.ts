import {
  academyDay,
  studentActivities,
  groupBy,
  totalsOf,
  type ClassOverview,
  type ClassProgress,
  type Day,
} from "@english-homework/core";
import { sql } from "kysely";
import type { Actor } from "../accounts/profiles";
import { UNTIL_FINISHED } from "../assignments/shown-until";
import type { Context } from "../context";
import type { Database } from "../db/database";
import { selectTaughtClasses } from "../accounts/class-access";
import { loadClassProgress } from "./class-progress";

/** A teacher's classes with today's figures, in the same few queries however many there are. */
export async function listClasses({ db, now }: Context, teacher: Actor): Promise<ClassOverview[]> {
  const classes = await selectTaughtClasses(db, teacher.id).orderBy("name").execute();
  if (classes.length === 0) return [];
  const classIds = classes.map(({ id }) => id);
  const today = academyDay(now(), teacher.timeZone);
  const [enrolled, dueToday] = await Promise.all([
    loadEnrolled(db, classIds, today),
    loadClassProgress(db, { classIds, today, name: "today" }),
  ]);
  const rosters = groupBy(enrolled, (row) => row.classId);
  const given = dueToday.assignments.filter(({ studentIds }) => studentIds.length > 0);
  const idleIds = classIds.filter((id) => !given.some(({ classId }) => classId === id));
  const dueNext =
    idleIds.length > 0
      ? await loadClassProgress(db, { classIds: idleIds, today, name: "next" })
      : undefined;
  const progressById = new Map(dueToday.progress.map((row) => [row.id, row]));

  return classes.map(({ id: classId, name }) => {
    const own = shareOf(dueToday, classId);
    const next = dueNext && shareOf(dueNext, classId);
    const roster = (rosters.get(classId) ?? []).map((student) => ({
      student,
      activities: studentActivities(own.assignments, student.id, (id) => progressById.get(id)),
    }));
    return {
      id: classId,
      name,
      day: today,
      completion: totalsOf(roster.flatMap(({ activities }) => activities)).completion,
      students: roster.map(({ student: { overdueIds, ...student }, activities }) => ({
        ...student,
        completion: totalsOf(activities).completion,
        overdueAssignmentIds: overdueIds?.split(",") ?? [],
      })),
      today: own,
      next: next?.assignments.length ? next : undefined,
    };
  });
}

function shareOf(all: ClassProgress, classId: string): ClassProgress {
  const assignments = all.assignments.filter((assignment) => assignment.classId === classId);
  const ids = new Set(assignments.map(({ id }) => id));
  return { assignments, progress: all.progress.filter((row) => ids.has(row.assignmentId)) };
}

function loadEnrolled(db: Database, classIds: string[], today: Day) {
  return (
    db
      .selectFrom("enrolments")
      .innerJoin("users", "users.id", "enrolments.studentId")
      .select(["enrolments.classId", "users.id", "users.displayName", "users.englishName"])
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
      // Unfinished work piles up over the years, so it is joined into one value inside the index.
      .select((enrolment) =>
        enrolment
          .selectFrom("homework")
          .select(
            sql<string | null>`string_agg(${sql.ref("homework.assignmentId")}, ',')`.as("ids"),
          )
          .whereRef("homework.classId", "=", "enrolments.classId")
          .whereRef("homework.studentId", "=", "enrolments.studentId")
          .where("homework.shownUntil", "=", UNTIL_FINISHED)
          .where("homework.dueDate", "<", today)
          .as("overdueIds"),
      )
      .where("enrolments.classId", "in", classIds)
      .where("enrolments.leftAt", "is", null)
      .where("users.active", "=", 1)
      .orderBy("users.displayName")
      .orderBy("users.id")
      .execute()
  );
}
