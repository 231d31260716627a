import {
  academyDay,
  addDays,
  groupBy,
  REJECTIONS,
  totalsOf,
  type Day,
  type Homework,
  type HomeworkDetail,
  type HomeworkQuery,
  type Progress,
} from "@english-homework/core";
import type { Actor } from "../accounts/profiles";
import type { Context } from "../context";
import type { Database } from "../db/database";
import type { AssignmentsTable, HomeworkTable } from "../db/tables";
import { ApiError, notFound } from "../http/errors";
import { loadAssignedItems } from "./answer-keys";
import { findProgress, toStudentProgress, withUntouched } from "./progress-rows";
import { toSentence, toVocabWord } from "../textbooks/items";
import { loadMeaningChoices } from "../textbooks/meaning-choices";
import { activitiesOf, itemIdsOf, owedOf, toAssignment, toOwnShare } from "./rows";
import {
  isNotExcused,
  selectCountedHomework,
  selectHomework,
  UNINDEXED_DUE_DATE,
} from "./select-homework";

/** Homework that counts in its class's live figures, which leave out students who left. */
export function selectCurrentHomework(db: Database) {
  return selectCountedHomework(db).where("enrolments.leftAt", "is", null);
}

export function joinProgress(homework: ReturnType<typeof selectCurrentHomework>) {
  return homework.innerJoin("progress", (join) =>
    join
      .onRef("progress.assignmentId", "=", "homework.assignmentId")
      .onRef("progress.studentId", "=", "homework.studentId")
      .on(isNotExcused("progress.activityType")),
  );
}

export function withAssignments(homework: ReturnType<typeof selectCurrentHomework>) {
  return homework
    .innerJoin("classes", "classes.id", "homework.classId")
    .innerJoin("units", "units.id", "assignments.unitId")
    .selectAll("assignments")
    .select("units.keyVersion")
    .select(["classes.name as className", "homework.dueDate as ownDueDate"])
    .select(["homework.excused", "homework.excusedActivities"]);
}

type HomeworkRow = AssignmentsTable &
  Pick<HomeworkTable, "excused" | "excusedActivities"> & {
    className: string;
    keyVersion: number;
    ownDueDate: Day;
  };

export function toHomework<Row extends Progress>(
  row: HomeworkRow,
  studentId: string,
  started: readonly Row[],
  today: Day,
) {
  const assignment = { ...toAssignment(row), ...toOwnShare({ ...row, dueDate: row.ownDueDate }) };
  const owed = { ...row, activities: owedOf(activitiesOf(row), row) };
  const activities = withUntouched(owed, studentId, started);
  const { itemsDone, itemsTotal, latestScore, status } = totalsOf(activities);
  const { dueDate, closed, excused } = assignment;
  return {
    ...assignment,
    className: row.className,
    keyVersion: row.keyVersion,
    overdue: dueDate < today && status !== "done" && !closed && !excused,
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
  { due, days }: HomeworkQuery = {},
): Promise<Homework[]> {
  const today = academyDay(now(), student.timeZone);
  let shown = selectCurrentHomework(db)
    .where("homework.studentId", "=", student.id)
    .where("homework.shownUntil", ">=", today);
  if (due) shown = shown.where(UNINDEXED_DUE_DATE, due === "today" ? "<=" : ">", today);
  if (days !== undefined) {
    const next = await shown
      .select("homework.dueDate")
      .where("homework.dueDate", ">", addDays(today, days))
      .orderBy("homework.dueDate")
      .limit(1)
      .executeTakeFirst();
    if (next) shown = shown.where(UNINDEXED_DUE_DATE, "<=", next.dueDate);
  }
  const [rows, started] = await Promise.all([
    withAssignments(shown).orderBy(UNINDEXED_DUE_DATE).orderBy("assignments.createdAt").execute(),
    joinProgress(shown).selectAll("progress").execute(),
  ]);
  const progressOf = groupBy(started.map(toStudentProgress), (row) => row.assignmentId);
  return rows.map((row) => toHomework(row, student.id, progressOf.get(row.id) ?? [], today));
}

/** Closed and excused homework is off Today, but can still be opened and practised. */
async function loadOwnHomework({ db, now }: Context, student: Actor, assignmentId: string) {
  const row = await withAssignments(selectHomework(db))
    .where("enrolments.leftAt", "is", null)
    .where("homework.assignmentId", "=", assignmentId)
    .where("homework.studentId", "=", student.id)
    .executeTakeFirstOrThrow(notFound);
  if (row.withdrawnAt !== null)
    throw new ApiError(404, "homework_withdrawn", REJECTIONS.homework_withdrawn);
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
  return { ...homework, ...(await loadHomeworkItems(context, row)) };
}

export async function loadHomeworkItems({ db, voice }: Context, row: AssignmentsTable) {
  const { word, sentence } = itemIdsOf(row);
  const items = await loadAssignedItems(db, row);
  const inOrder = (ids: string[]) => ids.flatMap((id) => items.get(id) ?? []);
  const { unitId, vocabMode } = row;
  const words = inOrder(word);
  const choices = vocabMode === "choose" ? await loadMeaningChoices(db, unitId, words) : undefined;
  return {
    words: words.map((item) => ({
      ...toVocabWord(item, voice),
      ...(vocabMode !== "cards" && { vocabMode, choices: choices?.get(item.id) }),
    })),
    sentences: inOrder(sentence).map((item) => toSentence(item, voice)),
  };
}
