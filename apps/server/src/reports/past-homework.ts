import {
  academyDay,
  groupBy,
  type PageQuery,
  type PastHomework,
  type Streak,
} from "@english-homework/core";
import type { Actor } from "../accounts/profiles";
import { joinProgress, toHomework, withAssignments } from "../assignments/homework";
import { toStudentProgress } from "../assignments/progress-rows";
import { selectCountedHomework, selectHomework } from "../assignments/select-homework";
import { UNTIL_FINISHED } from "../assignments/shown-until";
import type { Context } from "../context";
import { badRequest } from "../http/errors";

/** What has fallen due and is no longer to be done, newest first. Work of earlier classes stays in it. */
export async function listPastHomework(
  { db, now }: Context,
  student: Actor,
  { limit, before }: PageQuery,
): Promise<PastHomework[]> {
  const today = academyDay(now(), student.timeZone);
  const own = selectHomework(db).where("homework.studentId", "=", student.id);
  let past = own
    .where("assignments.withdrawnAt", "is", null)
    .where("homework.dueDate", "<=", today)
    .where((eb) =>
      eb.or([
        eb("homework.finishedOn", "is not", null),
        eb("homework.excused", "=", 1),
        eb("assignments.closedAt", "is not", null),
      ]),
    );
  if (before) {
    const { dueDate } = await own
      .select("homework.dueDate")
      .where("homework.assignmentId", "=", before)
      .executeTakeFirstOrThrow(() => badRequest("`before` is not this student's homework"));
    past = past.where(({ eb, refTuple, tuple }) =>
      eb(refTuple("homework.dueDate", "homework.assignmentId"), "<", tuple(dueDate, before)),
    );
  }
  const rows = await withAssignments(past)
    .select("enrolments.leftAt")
    .orderBy("homework.dueDate", "desc")
    .orderBy("homework.assignmentId", "desc")
    .limit(limit)
    .execute();
  if (rows.length === 0) return [];

  const ids = rows.map(({ id }) => id);
  const started = await joinProgress(own.where("homework.assignmentId", "in", ids))
    .selectAll("progress")
    .execute();
  const progressOf = groupBy(started.map(toStudentProgress), (row) => row.assignmentId);
  return rows.map((row) => ({
    ...toHomework(row, student.id, progressOf.get(row.id) ?? [], today),
    leftClass: row.leftAt !== null,
  }));
}

/** Core's `onTimeInARow` up to yesterday. The app adds the rest, so that it counts offline too. */
export async function loadStreak({ db, now }: Context, student: Actor): Promise<Streak> {
  const today = academyDay(now(), student.timeZone);
  const due = selectCountedHomework(db)
    .where("homework.studentId", "=", student.id)
    .where("homework.dueDate", "<", today)
    // Work left behind in an earlier class can't be finished, so it is not held against the student.
    .where((eb) => eb("enrolments.leftAt", "is", null).or("homework.finishedOn", "is not", null));
  const lastBreak = await due
    .select("homework.dueDate")
    .where(({ eb, fn, ref, val }) =>
      eb(fn.coalesce("homework.finishedOn", val(UNTIL_FINISHED)), ">", ref("homework.dueDate")),
    )
    .orderBy("homework.dueDate", "desc")
    .limit(1)
    .executeTakeFirst();
  const { count } = await due
    .select(({ fn }) => fn.countAll().as("count"))
    .where("homework.dueDate", ">", lastBreak?.dueDate ?? "")
    .executeTakeFirstOrThrow();
  return { onTimeInARow: Number(count), before: today };
}
