import { academyDay, type ReportQuery, type StudentReport } from "@english-homework/core";
import type { Actor } from "../accounts/profiles";
import type { Context } from "../context";
import { attemptsWithin, listHardSentences, listWrongItems, loadTrend } from "./recent-work";
import { listReportAssignments } from "./report-assignments";
import { reportRange } from "./report-range";
import { idsOf, ownIdsOf, requireReportedClasses } from "./reported-classes";
import { loadSummaries } from "./summaries";

export async function loadStudentReport(
  { db, now }: Context,
  teacher: Actor,
  studentId: string,
  query: ReportQuery,
): Promise<StudentReport> {
  const classes = await requireReportedClasses(db, teacher, studentId);
  const { timeZone } = teacher;
  const today = academyDay(now(), timeZone);
  const range = reportRange(query, now(), timeZone);
  const attempts = attemptsWithin(db, studentId, idsOf(classes), range);
  const [student, summaryOf, assignments, wrongItems, hardSentences, trend] = await Promise.all([
    db
      .selectFrom("users")
      .select(["id", "displayName", "englishName"])
      .where("id", "=", studentId)
      .executeTakeFirstOrThrow(),
    loadSummaries(db, new Map([[studentId, classes]]), range, { today, timeZone }),
    listReportAssignments(db, studentId, classes, today, query),
    listWrongItems(db, attemptsWithin(db, studentId, ownIdsOf(classes), range)),
    listHardSentences(db, attempts),
    loadTrend(attempts, timeZone),
  ]);
  const summary = summaryOf(studentId);
  return {
    student,
    classId: classes[0].id,
    summary,
    assignments,
    wrongItems,
    hardSentences,
    trend,
  };
}
