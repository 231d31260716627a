import {
  academyDay,
  groupBy,
  totalsOf,
  type Day,
  type Homework,
  type HomeworkDetail,
  type Progress,
} from "@english-homework/core";
import type { Actor } from "../accounts/profiles";
import type { Context } from "../context";
import type { Database } from "../db/database";
import type { AssignmentsTable } from "../db/tables";
import { notFound } from "../http/errors";
import { findProgress, toStudentProgress, withUntouched } from "./progress-rows";
import { loadItems, toSentence, toVocabWord } from "../textbooks/items";
import { activitiesOf, itemIdsOf, toAssignment } from "./rows";
import { selectHomework } from "./select-homework";

/** Homework that still counts: not withdrawn, and its student still in the class. */
export function selectCurrentHomework(db: Database) {
  return selectHomework(db)
    .where("assignments.withdrawnAt", "is", null)
    .where("enrolments.leftAt", "is", null);
}

export function joinProgress(homework: ReturnType<typeof selectCurrentHomework>) {
  return homework.innerJoin("progress", (join) =>
    join
      .onRef("progress.assignmentId", "=", "homework.assignmentId")
      .onRef("progress.studentId", "=", "homework.studentId"),
  );
}

export function withAssignments(homework: ReturnType<typeof selectCurrentHomework>) {
  return homework
    .innerJoin("classes", "classes.id", "homework.classId")
    .selectAll("assignments")
    .select("classes.name as className");
}

export function toHomework<Row extends Progress>(
  row: AssignmentsTable & { className: string },
  studentId: string,
  started: readonly Row[],
  today: Day,
) {
  const activities = withUntouched({ ...row, activities: activitiesOf(row) }, studentId, started);
  const { itemsDone, itemsTotal, latestScore, status } = totalsOf(activities);
  return {
    ...toAssignment(row),
    className: row.className,
    overdue: row.dueDate < today && status !== "done",
    itemsDone,
    itemsTotal,
    latestScore,
    activities,
  };
}

/** What is on a student's Today, by due date. */
export async function listHomework(
  { db, now }: Context,
  student: Actor,
  due?: "today" | "upcoming",
): Promise<Homework[]> {
  const today = academyDay(now(), student.timeZone);
  const shown = selectCurrentHomework(db)
    .where("homework.studentId", "=", student.id)
    .where("homework.shownUntil", ">=", today);
  const [rows, started] = await Promise.all([
    withAssignments(shown)
      .orderBy("assignments.dueDate")
      .orderBy("assignments.createdAt")
      .execute(),
    joinProgress(shown).selectAll("progress").execute(),
  ]);
  const progressOf = groupBy(started.map(toStudentProgress), (row) => row.assignmentId);
  return rows
    .filter((row) => !due || due === (row.dueDate > today ? "upcoming" : "today"))
    .map((row) => toHomework(row, student.id, progressOf.get(row.id) ?? [], today));
}

async function loadOwnHomework({ db, now }: Context, student: Actor, assignmentId: string) {
  const row = await withAssignments(selectCurrentHomework(db))
    .where("homework.assignmentId", "=", assignmentId)
    .where("homework.studentId", "=", student.id)
    .executeTakeFirstOrThrow(notFound);
  const { rows } = await findProgress(db, { assignmentId, studentId: student.id });
  const today = academyDay(now(), student.timeZone);
  return { row, homework: toHomework(row, student.id, rows.map(toStudentProgress), today) };
}

export async function loadHomework(context: Context, student: Actor, assignmentId: string) {
  return (await loadOwnHomework(context, student, assignmentId)).homework;
}

export async function loadHomeworkDetail(
  context: Context,
  student: Actor,
  assignmentId: string,
): Promise<HomeworkDetail> {
  const { row, homework } = await loadOwnHomework(context, student, assignmentId);
  const { word, sentence } = itemIdsOf(row);
  const items = await loadItems(context.db, [...word, ...sentence]);
  const inOrder = (ids: string[]) => ids.flatMap((id) => items.get(id) ?? []);
  return {
    ...homework,
    words: inOrder(word).map(toVocabWord),
    sentences: inOrder(sentence).map(toSentence),
  };
}
