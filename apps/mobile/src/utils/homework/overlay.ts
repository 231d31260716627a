import {
  applyAnswer,
  newerProgress,
  type Homework,
  type StudentProgress,
} from "@english-homework/core";
import type { UnsentAnswer } from "@/types/homework";

function mapRows(
  list: readonly Homework[],
  change: (row: StudentProgress, homework: Homework) => StudentProgress,
): Homework[] {
  return list.map((homework) => {
    const activities = homework.activities.map((row) => change(row, homework));
    const unchanged = activities.every((row, index) => row === homework.activities[index]);
    return unchanged ? homework : { ...homework, activities };
  });
}

/** The list with each of the server's rows in place of an older copy. */
export function withRows(list: readonly Homework[], rows: Iterable<StudentProgress>): Homework[] {
  const arrived = new Map<string, StudentProgress>();
  for (const row of rows) arrived.set(row.id, newerProgress(arrived.get(row.id), row));
  return mapRows(list, (row) => newerProgress(row, arrived.get(row.id) ?? row));
}

/** The list as it will be once the server has these answers. Read totals with `totalsOf`. */
export function withAnswers(
  list: readonly Homework[],
  answers: readonly UnsentAnswer[],
  timeZone: string,
): Homework[] {
  return mapRows(list, (row, { dueDate }) => {
    if (row.status === "done") return row;
    return answers.reduce(
      (progress, { attempt, score, correct }) =>
        attempt.assignmentId === row.assignmentId && attempt.activityType === row.activityType
          ? applyAnswer(progress, { ...attempt, score, correct }, { dueDate, timeZone })
          : progress,
      row,
    );
  });
}
