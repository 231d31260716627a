import { groupBy, normalise, type ItemResult, type MissedItem } from "@english-homework/core";
import { sql } from "kysely";
import { joinProgress } from "../assignments/homework";
import { isNotExcused } from "../assignments/select-homework";
import type { Database } from "../db/database";
import { withQuotedItems } from "../textbooks/items";
import { selectHomeworkIn, type Scope } from "./scope";

const MAX_MISSED_ITEMS = 50;

const questionOf = (row: { activityType: string; itemId: string }) =>
  `${row.activityType} ${row.itemId}`;

/** The items that most students got wrong; of equals, those that fewer got right. */
export async function listMissedItems(db: Database, scope: Scope): Promise<MissedItem[]> {
  const homework = selectHomeworkIn(db, scope);
  const wrong = await homework
    .innerJoin("attempts", (join) =>
      join
        .onRef("attempts.assignmentId", "=", "homework.assignmentId")
        .onRef("attempts.studentId", "=", "homework.studentId")
        // Literals, so that the partial index applies.
        .on("attempts.counted", "=", sql.lit(1))
        .on("attempts.correct", "=", sql.lit(0)),
    )
    .select(["attempts.activityType", "attempts.itemId", "attempts.studentId", "attempts.answer"])
    .where(isNotExcused("attempts.activityType"))
    .orderBy("attempts.seq")
    .execute();
  // Read second, so that it covers every wrong answer above.
  const started = await joinProgress(homework)
    .select(["progress.activityType", "progress.results"])
    .execute();
  const answered = groupBy(
    started.flatMap(({ activityType, results }) =>
      JSON.parse(results).map(({ itemId }: ItemResult) => ({ activityType, itemId })),
    ),
    questionOf,
  );

  const worst = [...groupBy(wrong, questionOf)]
    .map(([question, answers]) => ({
      activityType: answers[0].activityType,
      itemId: answers[0].itemId,
      answeredCount: answered.get(question)?.length ?? answers.length,
      wrongCount: answers.length,
      answers,
    }))
    .sort((a, b) => b.wrongCount - a.wrongCount || a.answeredCount - b.answeredCount)
    .slice(0, MAX_MISSED_ITEMS);
  return withQuotedItems(
    db,
    worst.map(({ answers, ...item }) => ({ ...item, wrongAnswers: groupAnswers(answers) })),
  );
}

/** Answers that compare as equal go together, the most common first. */
function groupAnswers(answers: { answer: string; studentId: string }[]) {
  // Line by line, since a fill-blank answer's lines are its blanks.
  const groups = groupBy(answers, ({ answer }) => answer.split("\n").map(normalise).join("\n"));
  return [...groups.values()]
    .map((group) => ({
      answer: group[0].answer,
      studentIds: [...new Set(group.map(({ studentId }) => studentId))],
    }))
    .sort((a, b) => b.studentIds.length - a.studentIds.length);
}
