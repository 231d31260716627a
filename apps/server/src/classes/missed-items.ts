import { groupBy, type ItemResult, type MissedItem } from "@english-homework/core";
import { joinProgress } from "../assignments/homework";
import type { Database } from "../db/database";
import { shownAnswer, withQuotedItems } from "../textbooks/items";
import { selectActiveHomework, selectAssignmentsIn, selectHomeworkIn, type Scope } from "./scope";
import { groupAnswers, selectWrongAnswers } from "./wrong-answers";

const MAX_MISSED_ITEMS = 50;

/** Unfinished work piles up for years, and the old part of it says nothing of the next lesson. */
const LATEST_OVERDUE_ASSIGNMENTS = 12;

const questionOf = (row: { activityType: string; itemId: string }) =>
  `${row.activityType} ${row.itemId}`;

const countStudents = (rows: { studentId: string }[]) =>
  new Set(rows.map(({ studentId }) => studentId)).size;

/** The items that most students got wrong; of equals, those that fewer got right. */
export async function listMissedItems(db: Database, scope: Scope): Promise<MissedItem[]> {
  const homework = selectHomeworkOfAll(db, scope);
  const wrong = await selectWrongAnswers(homework).execute();
  // Read second, so that it covers every wrong answer above.
  const started = await joinProgress(homework)
    .select(["progress.studentId", "progress.activityType", "progress.results"])
    .execute();
  const answered = groupBy(
    started.flatMap(({ studentId, activityType, results }) =>
      (JSON.parse(results) as ItemResult[]).map(({ itemId }) => ({
        studentId,
        activityType,
        itemId,
      })),
    ),
    questionOf,
  );

  const worst = [...groupBy(wrong, questionOf)]
    .map(([question, answers]) => ({
      activityType: answers[0].activityType,
      itemId: answers[0].itemId,
      answeredCount: countStudents(answered.get(question) ?? answers),
      wrongCount: countStudents(answers),
      answers,
    }))
    .sort((a, b) => b.wrongCount - a.wrongCount || a.answeredCount - b.answeredCount)
    .slice(0, MAX_MISSED_ITEMS);
  return (await withQuotedItems(db, worst)).map(({ answers, ...missed }) => {
    const shown = answers.map((given) => ({
      ...given,
      answer: shownAnswer(given.activityType, given.answer, missed.item),
    }));
    return { ...missed, wrongAnswers: groupAnswers(shown) };
  });
}

/** What an overdue assignment's items taught is told by those who finished it in time too. */
function selectHomeworkOfAll(db: Database, scope: Scope) {
  if (scope.name !== "overdue") return selectHomeworkIn(db, scope);
  const assignmentIds = selectAssignmentsIn(db, scope)
    .select("id")
    .orderBy("dueDate", "desc")
    .orderBy("createdAt", "desc")
    .limit(LATEST_OVERDUE_ASSIGNMENTS);
  return selectActiveHomework(db).where("homework.assignmentId", "in", assignmentIds);
}
