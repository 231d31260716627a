import {
  academyDay,
  groupBy,
  roundedMean,
  totalsOf,
  type Day,
  type PageQuery,
  type ReportAssignment,
  type StudentReport,
} from "@english-homework/core";
import type { Actor } from "../accounts/profiles";
import { selectCurrentHomework, toHomework, withAssignments } from "../assignments/homework";
import type { Context } from "../context";
import type { Database } from "../db/database";
import { badRequest } from "../http/errors";
import { SUMMARY_COLUMNS, toProgress } from "../assignments/progress-rows";
import { listHardSentences, listWrongItems, loadTrend, recentAttempts } from "./recent-work";
import { requireSharedClasses } from "./shared-classes";

/** Covers only the classes in which this teacher teaches the student now. */
export async function loadStudentReport(
  { db, now }: Context,
  teacher: Actor,
  studentId: string,
  page: PageQuery,
): Promise<StudentReport> {
  const { displayName, classIds } = await requireSharedClasses(db, teacher, studentId);
  const recent = recentAttempts(db, studentId, classIds, now());
  const [assignments, wrongItems, hardSentences, trend] = await Promise.all([
    listAssignments(db, studentId, classIds, academyDay(now(), teacher.timeZone), page),
    listWrongItems(db, recent),
    listHardSentences(db, recent),
    loadTrend(recent, teacher.timeZone),
  ]);
  const student = { id: studentId, displayName };
  return { student, assignments, wrongItems, hardSentences, trend };
}

async function listAssignments(
  db: Database,
  studentId: string,
  classIds: string[],
  today: Day,
  { limit, before }: PageQuery,
): Promise<ReportAssignment[]> {
  const last =
    before &&
    (await db
      .selectFrom("assignments")
      .select(["dueDate", "id"])
      .where("id", "=", before)
      .where("classId", "in", classIds)
      .executeTakeFirstOrThrow(() => badRequest("`before` is not an assignment of this report")));
  const rows = await withAssignments(selectCurrentHomework(db))
    .where("homework.studentId", "=", studentId)
    .where("homework.classId", "in", classIds)
    .where(({ eb, and, refTuple, tuple }) =>
      last
        ? eb(
            refTuple("homework.dueDate", "homework.assignmentId"),
            "<",
            tuple(last.dueDate, last.id),
          )
        : and([]),
    )
    .orderBy("homework.dueDate", "desc")
    .orderBy("homework.assignmentId", "desc")
    .limit(limit)
    .execute();
  if (rows.length === 0) return [];

  const ids = rows.map(({ id }) => id);
  const started = await db
    .selectFrom("progress")
    .select(SUMMARY_COLUMNS)
    .where("studentId", "=", studentId)
    .where("assignmentId", "in", ids)
    .execute();
  const progressOn = groupBy(started.map(toProgress), (row) => row.assignmentId);
  return rows.map((row) => {
    const homework = toHomework(row, studentId, progressOn.get(row.id) ?? [], today);
    const score = roundedMean(homework.activities.flatMap((activity) => activity.score ?? []));
    return { ...homework, score, late: totalsOf(homework.activities).late };
  });
}
