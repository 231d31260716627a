import {
  progressId,
  untouchedProgress,
  type ActivityType,
  type Progress,
  type StudentProgress,
} from "@english-homework/core";
import type { ExpressionBuilder } from "kysely";
import { prepared } from "../db/prepared";
import type { ProgressTable, Tables } from "../db/tables";

/** Every column but `results`, which is the bulk of a row and which teachers' views leave out. */
export const SUMMARY_COLUMNS = [
  "progress.assignmentId",
  "progress.studentId",
  "progress.activityType",
  "progress.itemsDone",
  "progress.itemsTotal",
  "progress.score",
  "progress.status",
  "progress.wrongStreak",
  "progress.late",
  "progress.revision",
  "progress.updatedAt",
] as const;

export function toProgress(row: Omit<ProgressTable, "results">): Progress {
  const id = progressId(row.assignmentId, row.studentId, row.activityType);
  return { id, ...row, late: row.late === 1 };
}

export function toStudentProgress(row: ProgressTable): StudentProgress {
  return Object.assign(toProgress(row), { results: JSON.parse(row.results) });
}

/** One row for each activity, in order. Only started ones are stored. */
export function withUntouched<Row extends Progress>(
  assignment: {
    id: string;
    createdAt: string;
    activities: { activityType: ActivityType; itemsTotal: number }[];
  },
  studentId: string,
  started: readonly Row[],
): (Row | StudentProgress)[] {
  return assignment.activities.map(
    (activity) =>
      started.find((row) => row.activityType === activity.activityType) ??
      untouchedProgress(assignment, studentId, activity),
  );
}

export const findProgress = prepared<{ assignmentId: string; studentId: string }>()((db, slot) =>
  db
    .selectFrom("progress")
    .selectAll()
    .where("assignmentId", "=", slot("assignmentId"))
    .where("studentId", "=", slot("studentId")),
);

/** For a row of `attempts` that finished its activity, that activity's score as it stands. */
export function finishedScoreOf(attempt: ExpressionBuilder<Tables, "attempts">) {
  return attempt
    .selectFrom("progress")
    .select("progress.score")
    .where("attempts.finishing", "=", 1)
    .whereRef("progress.assignmentId", "=", "attempts.assignmentId")
    .whereRef("progress.studentId", "=", "attempts.studentId")
    .whereRef("progress.activityType", "=", "attempts.activityType")
    .as("finishedScore");
}
