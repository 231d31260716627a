import { addDays, MISTAKE_DAYS, MISTAKES_TO_REVIEW, type Mistake } from "@english-homework/core";
import type { Actor } from "../accounts/profiles";
import { isOfCountedWork } from "../assignments/select-homework";
import type { Context } from "../context";

/** Far above a month of homework. It bounds the cost of a month of constant practice. */
const MOST_ATTEMPTS = 5000;

/** Items whose latest answer, practice included, was wrong. The newest come first. */
export async function listMistakes({ db, now }: Context, student: Actor): Promise<Mistake[]> {
  const classes = db
    .selectFrom("enrolments")
    .select("classId")
    .where("studentId", "=", student.id)
    .where("leftAt", "is", null);
  const attempts = await db
    .selectFrom("attempts")
    .select(["assignmentId", "activityType", "itemId", "correct"])
    .where("attempts.studentId", "=", student.id)
    .where("attempts.classId", "in", classes)
    .where("attempts.createdAt", ">=", addDays(now().toISOString(), -MISTAKE_DAYS))
    .where(isOfCountedWork(db))
    .orderBy("attempts.createdAt", "desc")
    .orderBy("attempts.seq", "desc")
    .limit(MOST_ATTEMPTS)
    .execute();

  const seen = new Set<string>();
  const mistakes: Mistake[] = [];
  for (const { correct, ...attempt } of attempts) {
    const question = `${attempt.activityType} ${attempt.itemId}`;
    if (!correct && !seen.has(question)) mistakes.push(attempt);
    seen.add(question);
  }
  return mistakes.slice(0, MISTAKES_TO_REVIEW);
}
