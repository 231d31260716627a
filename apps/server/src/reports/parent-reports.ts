import {
  academyDay,
  type ParentReport,
  type ParentReports,
  type ParentReportsQuery,
} from "@english-homework/core";
import { requireTeacherOf } from "../accounts/class-access";
import type { Actor } from "../accounts/profiles";
import type { Context } from "../context";
import type { Database } from "../db/database";
import { forbidden } from "../http/errors";
import { loadParentComments } from "./parent-comments";
import { attemptsWithin, listHardSentences, listHardWords, loadTrend } from "./recent-work";
import { periodBefore, reportRange } from "./report-range";
import { idsOf, loadReportedClasses } from "./reported-classes";
import { loadSummaries } from "./summaries";

/** As much as a family can practise, and one page can hold. */
const TO_PRACTISE = { words: 8, sentences: 4 };

/** What goes on each child's page, for a class or for one child in it. */
export async function loadParentReports(
  { db, now }: Context,
  teacher: Actor,
  classId: string,
  { studentId, ...asked }: ParentReportsQuery,
): Promise<ParentReports> {
  await requireTeacherOf(db, classId, teacher.id);
  const { timeZone } = teacher;
  const range = reportRange(asked, now(), timeZone);
  const previous = periodBefore(range);
  const students = await loadStudents(db, classId, studentId);
  if (studentId && students.length === 0) throw forbidden();
  const heading = { from: range.from, to: range.to, previous };
  if (students.length === 0) return { ...heading, reports: [] };

  const studentIds = students.map(({ id }) => id);
  const classesOf = await loadReportedClasses(db, teacher, studentIds);
  const clock = { today: academyDay(now(), timeZone), timeZone };
  const summaryOf = await loadSummaries(db, classesOf, range, clock);
  const earlierSummaryOf = await loadSummaries(db, classesOf, previous, clock);
  const comments = await loadParentComments(db, classId, studentIds, range);

  const reports: ParentReport[] = [];
  for (const { className, ...student } of students) {
    const attempts = attemptsWithin(db, student.id, idsOf(classesOf.get(student.id) ?? []), range);
    reports.push({
      student,
      className,
      summary: summaryOf(student.id),
      previousSkills: earlierSummaryOf(student.id).skills,
      trend: await loadTrend(attempts, timeZone),
      words: await listHardWords(db, attempts, TO_PRACTISE.words),
      sentences: (await listHardSentences(db, attempts)).slice(0, TO_PRACTISE.sentences),
      comment: comments.get(student.id) ?? "",
    });
  }
  return { ...heading, reports };
}

/** A disabled child has stopped coming, so gets a page only when asked for by name. */
function loadStudents(db: Database, classId: string, studentId: string | undefined) {
  const members = db
    .selectFrom("enrolments")
    .innerJoin("users", "users.id", "enrolments.studentId")
    .innerJoin("classes", "classes.id", "enrolments.classId")
    .select(["users.id", "users.displayName", "users.englishName", "classes.name as className"])
    .where("enrolments.classId", "=", classId)
    .where("enrolments.leftAt", "is", null)
    .orderBy("users.displayName")
    .orderBy("users.id");
  return (
    studentId ? members.where("users.id", "=", studentId) : members.where("users.active", "=", 1)
  ).execute();
}
