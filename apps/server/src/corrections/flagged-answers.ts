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
import type { Database } from "../db/database";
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
  const current = selectCurrentHomework(db);
  const recent = [
    // Closed homework leaves Today with no last day, so it is found by when it was closed.
    current.where("assignments.classId", "in", classIds).where("assignments.closedAt", ">=", since),
    current.where("homework.classId", "in", classIds).where("homework.shownUntil", ">=", since),
  ];
  const wrong = [];
  const kept = [];
  for (const homework of recent) {
    const compositions = selectWrongAnswers(homework).where(
      "attempts.activityType",
      "=",
      "composition",
    );
    wrong.push(await compositions.execute());
    kept.push(await listKept(db, homework));
  }
  const judged = new Set(kept.flat().map(keyOf));
  const waiting = wrong.flat().filter((row) => !judged.has(keyOf(row)));

  // Of equally common answers, those to the latest homework come first.
  const groups = [...groupBy(waiting, ({ itemId }) => itemId)]
    .reverse()
    .flatMap(([itemId, answers]) => groupAnswers(answers).map((group) => ({ ...group, itemId })))
    .filter(({ answer }) => hasWords(answer))
    .sort((a, b) => b.studentIds.length - a.studentIds.length);
  return { total: groups.length, answers: await withQuotedItems(db, groups.slice(0, limit)) };
}

function listKept(db: Database, homework: ReturnType<typeof selectCurrentHomework>) {
  return db
    .selectFrom("corrections")
    .select(["assignmentId", "itemId", "answer"])
    .where("assignmentId", "in", homework.select("homework.assignmentId"))
    .where("kind", "=", "kept")
    .where("activityType", "=", "composition")
    .execute();
}
