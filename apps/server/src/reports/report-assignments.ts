import {
  groupBy,
  meanScoreOf,
  totalsOf,
  type Day,
  type ReportAssignment,
  type ReportQuery,
} from "@english-homework/core";
import { sql } from "kysely";
import { toHomework, withAssignments } from "../assignments/homework";
import { SUMMARY_COLUMNS, toProgress } from "../assignments/progress-rows";
import { selectCountedHomework } from "../assignments/select-homework";
import type { Database } from "../db/database";
import { badRequest } from "../http/errors";
import { idsOf, type ReportedClass } from "./reported-classes";

const IS_STARTED = sql<boolean>`exists (
  select 1 from progress
  where progress."assignmentId" = homework."assignmentId" and progress."studentId" = homework."studentId"
)`;

/** One page of a student's homework, latest first. */
export async function listReportAssignments(
  db: Database,
  studentId: string,
  classes: ReportedClass[],
  today: Day,
  query: ReportQuery,
): Promise<ReportAssignment[]> {
  let homework = selectReported(db, studentId, classes, today, query);
  if (query.before) {
    const last = await homework
      .select(["homework.dueDate", "homework.assignmentId"])
      .where("homework.assignmentId", "=", query.before)
      .executeTakeFirstOrThrow(() => badRequest("`before` is not an assignment of this report"));
    homework = homework.where(({ eb, refTuple, tuple }) =>
      eb(
        refTuple("homework.dueDate", "homework.assignmentId"),
        "<",
        tuple(last.dueDate, last.assignmentId),
      ),
    );
  }
  const rows = await withAssignments(homework)
    .orderBy("homework.dueDate", "desc")
    .orderBy("homework.assignmentId", "desc")
    .limit(query.limit)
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
    const work = toHomework(row, studentId, progressOn.get(row.id) ?? [], today);
    return { ...work, score: meanScoreOf(work.activities), late: totalsOf(work.activities).late };
  });
}

/** Work that was started early is listed even if it falls due after the child left, or after today. */
function selectReported(
  db: Database,
  studentId: string,
  classes: ReportedClass[],
  today: Day,
  { from, to }: ReportQuery,
) {
  let homework = selectCountedHomework(db)
    .where("homework.studentId", "=", studentId)
    .where("homework.classId", "in", idsOf(classes));
  for (const { id, leftOn } of classes) {
    if (!leftOn) continue;
    homework = homework.where(({ or, eb }) =>
      or([eb("homework.classId", "!=", id), eb("homework.dueDate", "<=", leftOn), IS_STARTED]),
    );
  }
  if (from) homework = homework.where("homework.dueDate", ">=", from);
  if (!to) return homework;
  return homework.where(({ or, eb }) =>
    or([eb("homework.dueDate", "<=", to), ...(to >= today ? [IS_STARTED] : [])]),
  );
}
