import { academyDay, isFlaggedWhenWrong, type StudentWork } from "@english-homework/core";
import { requireTeacherOf } from "../accounts/class-access";
import type { Actor } from "../accounts/profiles";
import { toHomework, withAssignments } from "../assignments/homework";
import { findProgress, toProgress } from "../assignments/progress-rows";
import { selectHomework } from "../assignments/select-homework";
import { selectWrongAnswers } from "../classes/wrong-answers";
import type { Context } from "../context";
import { notFound } from "../http/errors";
import { withQuotedItems } from "../textbooks/items";

/** One student's work on one assignment, for the class's teacher, even after the student left. */
export async function loadStudentWork(
  { db, now }: Context,
  teacher: Actor,
  key: { assignmentId: string; studentId: string },
): Promise<StudentWork> {
  const { assignmentId, studentId } = key;
  const { classId, dueDate: classDueDate } = await db
    .selectFrom("assignments")
    .select(["classId", "dueDate"])
    .where("id", "=", assignmentId)
    .executeTakeFirstOrThrow(notFound);
  await requireTeacherOf(db, classId, teacher.id);
  const own = selectHomework(db)
    .where("homework.assignmentId", "=", assignmentId)
    .where("homework.studentId", "=", studentId)
    .where("assignments.withdrawnAt", "is", null);
  const row = await withAssignments(own)
    .innerJoin("users", "users.id", "homework.studentId")
    .select(["users.displayName", "users.englishName", "enrolments.leftAt"])
    .executeTakeFirstOrThrow(notFound);

  const { rows: started } = await findProgress(db, key);
  const today = academyDay(now(), teacher.timeZone);
  const homework = toHomework(row, studentId, started.map(toProgress), today);
  const wrong = await selectWrongAnswers(own)
    .select(["attempts.id", "attempts.score", "attempts.createdAt"])
    .execute();
  return {
    ...homework,
    classDueDate,
    student: {
      id: studentId,
      displayName: row.displayName,
      englishName: row.englishName,
      left: row.leftAt !== null,
    },
    wrongItems: await withQuotedItems(
      db,
      wrong.map((row) => ({ ...row, flagged: isFlaggedWhenWrong(row.activityType) })),
    ),
  };
}
