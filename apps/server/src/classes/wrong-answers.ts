import { answerIdentity, groupBy, type AnswerGroup } from "@english-homework/core";
import { sql } from "kysely";
import type { selectCurrentHomework } from "../assignments/homework";
import { isNotExcused } from "../assignments/select-homework";
import type { AttemptsTable } from "../db/tables";

type WrongAnswer = Pick<AttemptsTable, "activityType" | "answer" | "studentId" | "assignmentId">;

/** The counted answers in this homework that are wrong, in the order of their arrival. */
export function selectWrongAnswers(homework: ReturnType<typeof selectCurrentHomework>) {
  return homework
    .innerJoin("attempts", (join) =>
      join
        .onRef("attempts.assignmentId", "=", "homework.assignmentId")
        .onRef("attempts.studentId", "=", "homework.studentId")
        // Literals, so that the partial index applies.
        .on("attempts.counted", "=", sql.lit(1))
        .on("attempts.correct", "=", sql.lit(0)),
    )
    .select(["attempts.assignmentId", "attempts.activityType", "attempts.itemId"])
    .select(["attempts.studentId", "attempts.answer"])
    .where(isNotExcused("attempts.activityType"))
    .orderBy("attempts.seq");
}

/** One item's answers, with those that compare as equal together, the commonest first. */
export function groupAnswers(answers: WrongAnswer[]): AnswerGroup[] {
  const groups = groupBy(answers, (row) => answerIdentity(row.activityType, row.answer));
  return [...groups.values()]
    .map((group) => ({
      answer: group[0].answer,
      studentIds: [...new Set(group.map(({ studentId }) => studentId))],
      assignmentIds: [...new Set(group.map(({ assignmentId }) => assignmentId))],
    }))
    .sort((a, b) => b.studentIds.length - a.studentIds.length);
}
