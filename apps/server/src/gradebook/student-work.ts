import { academyDay, isFlaggedWhenWrong, type StudentWork } from "@english-homework/core";
import { requireTeacherOf } from "../accounts/class-access";
import type { Actor } from "../accounts/profiles";
import { toHomework, withAssignments } from "../assignments/homework";
import { findProgress, toProgress } from "../assignments/progress-rows";
import { selectHomework } from "../assignments/select-homework";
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
  const row = await withAssignments(selectHomework(db))
    .innerJoin("users", "users.id", "homework.studentId")
    .select(["users.displayName", "users.englishName", "enrolments.leftAt"])
    .where("homework.assignmentId", "=", assignmentId)
    .where("homework.studentId", "=", studentId)
    .where("assignments.withdrawnAt", "is", null)
    .executeTakeFirstOrThrow(notFound);

  const { rows: started } = await findProgress(db, key);
  const today = academyDay(now(), teacher.timeZone);
  const homework = toHomework(row, studentId, started.map(toProgress), today);
  const wrong = await db
    .selectFrom("attempts")
    .select(["id", "assignmentId", "activityType", "itemId", "answer", "score", "createdAt"])
    .where(({ and, eb, lit }) =>
      // Literals, so that the partial index applies.
      and(key)
        .and(eb("counted", "=", lit(1)))
        .and(eb("correct", "=", lit(0))),
    )
    .orderBy("seq")
    .execute();
  const owed = new Set(homework.activities.map(({ activityType }) => activityType));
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
      wrong
        .filter(({ activityType }) => owed.has(activityType))
        .map((row) => ({ ...row, flagged: isFlaggedWhenWrong(row.activityType) })),
    ),
  };
}
