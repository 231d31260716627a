import { academyDay, groupBy, type Day } from "@english-homework/core";
import { isTaughtBy } from "../accounts/class-access";
import type { Actor } from "../accounts/profiles";
import type { Database } from "../db/database";
import { forbidden } from "../http/errors";

export interface ReportedClass {
  id: string;
  name: string;
  leftOn: Day | null;
  /** Only a class's own teachers read the answers given in it. */
  isTeachersOwn: boolean;
}

/**
 * For each of the students that the teacher teaches now, the classes that a report covers: the
 * teacher's own, and every class that the child has left. Those that the child is in come first.
 */
export async function loadReportedClasses(db: Database, teacher: Actor, studentIds: string[]) {
  const rows = await db
    .selectFrom("enrolments")
    .innerJoin("classes", "classes.id", "enrolments.classId")
    .select(["enrolments.studentId", "enrolments.leftAt", "classes.id", "classes.name"])
    .select(isTaughtBy(teacher.id).as("isTaught"))
    .select("classes.archivedAt")
    .where("enrolments.studentId", "in", studentIds)
    .orderBy("classes.name")
    .execute();

  const byStudent = new Map<string, [ReportedClass, ...ReportedClass[]]>();
  for (const [studentId, own] of groupBy(rows, (row) => row.studentId)) {
    const classes = own.map(({ id, name, leftAt, archivedAt, isTaught }) => {
      const endedAt = leftAt ?? archivedAt;
      const leftOn = endedAt && academyDay(endedAt, teacher.timeZone);
      return { id, name, leftOn, isTeachersOwn: Boolean(isTaught) };
    });
    const [first, ...rest] = classes.filter((each) => each.isTeachersOwn && !each.leftOn);
    const left = classes.filter(({ leftOn }) => leftOn);
    if (first) byStudent.set(studentId, [first, ...rest, ...left]);
  }
  return byStudent;
}

/** Refuses a teacher who doesn't teach the student now. */
export async function requireReportedClasses(db: Database, teacher: Actor, studentId: string) {
  const classes = (await loadReportedClasses(db, teacher, [studentId])).get(studentId);
  if (!classes) throw forbidden();
  return classes;
}

export const idsOf = (classes: ReportedClass[]) => classes.map(({ id }) => id);

export const ownIdsOf = (classes: ReportedClass[]) =>
  idsOf(classes.filter(({ isTeachersOwn }) => isTeachersOwn));
