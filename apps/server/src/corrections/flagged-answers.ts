import {
  academyDay,
  addDays,
  answerIdentity,
  FLAGGED_DAYS,
  groupBy,
  hasWords,
  type FlaggedAnswers,
} from "@english-homework/core";
import { selectTaughtClasses } from "../accounts/class-access";
import type { Actor } from "../accounts/profiles";
import { selectCurrentHomework } from "../assignments/homework";
import { groupAnswers, selectWrongAnswers } from "../classes/wrong-answers";
import type { Context } from "../context";
import { withQuotedItems } from "../textbooks/items";

const keyOf = (row: { assignmentId: string; itemId: string; answer: string }) =>
  `${row.assignmentId} ${row.itemId} ${answerIdentity("composition", row.answer)}`;

/** Compositions in the teacher's recent homework that differ from the book and await a verdict. */
export async function listFlaggedAnswers(
  { db, now }: Context,
  teacher: Actor,
  limit: number,
): Promise<FlaggedAnswers> {
  const classIds = (await selectTaughtClasses(db, teacher.id).execute()).map(({ id }) => id);
  if (classIds.length === 0) return { total: 0, answers: [] };
  const since = addDays(academyDay(now(), teacher.timeZone), -FLAGGED_DAYS);
  const recent = selectCurrentHomework(db)
    .where("homework.classId", "in", classIds)
    .where("homework.shownUntil", ">=", since);

  const [wrong, kept] = await Promise.all([
    selectWrongAnswers(recent).where("attempts.activityType", "=", "composition").execute(),
    db
      .selectFrom("corrections")
      .select(["assignmentId", "itemId", "answer"])
      .where("assignmentId", "in", recent.select("homework.assignmentId"))
      .where("kind", "=", "kept")
      .where("activityType", "=", "composition")
      .execute(),
  ]);
  const judged = new Set(kept.map(keyOf));
  const waiting = wrong.filter((row) => !judged.has(keyOf(row)));

  // Of equally common answers, those to the latest homework come first.
  const groups = [...groupBy(waiting, ({ itemId }) => itemId)]
    .reverse()
    .flatMap(([itemId, answers]) => groupAnswers(answers).map((group) => ({ ...group, itemId })))
    .filter(({ answer }) => hasWords(answer))
    .sort((a, b) => b.studentIds.length - a.studentIds.length);
  return { total: groups.length, answers: await withQuotedItems(db, groups.slice(0, limit)) };
}
