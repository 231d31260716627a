import type { Day, StudentProgress } from "@english-homework/core";
import type { Insertable } from "kysely";
import type { Database } from "../db/database";
import { prepared, preparedWrite } from "../db/prepared";
import { flag, type AttemptsTable, type Flag, type ProgressTable } from "../db/tables";
import type { HomeworkKey } from "./read-homework";

export const findAttempt = prepared<{ id: string; studentId: string }>()((db, slot) =>
  db
    .selectFrom("attempts")
    .select("id")
    .where("id", "=", slot("id"))
    .where("studentId", "=", slot("studentId")),
);

type NewAttempt = Required<Omit<Insertable<AttemptsTable>, "seq">>;

export const insertAttempt = preparedWrite<NewAttempt>((db, slot) =>
  db.insertInto("attempts").values({
    id: slot("id"),
    studentId: slot("studentId"),
    classId: slot("classId"),
    assignmentId: slot("assignmentId"),
    activityType: slot("activityType"),
    itemId: slot("itemId"),
    answer: slot("answer"),
    takes: slot("takes"),
    correct: slot("correct"),
    score: slot("score"),
    uncorrectedCorrect: slot("uncorrectedCorrect"),
    uncorrectedScore: slot("uncorrectedScore"),
    toldRight: slot("toldRight"),
    whileClosed: slot("whileClosed"),
    counted: slot("counted"),
    failedTakes: slot("failedTakes"),
    unheard: slot("unheard"),
    finishing: slot("finishing"),
    createdAt: slot("createdAt"),
    receivedAt: slot("receivedAt"),
  }),
);

const upsertProgress = preparedWrite<ProgressTable>((db, slot) => {
  const changing = {
    itemsDone: slot("itemsDone"),
    score: slot("score"),
    status: slot("status"),
    results: slot("results"),
    wrongStreak: slot("wrongStreak"),
    late: slot("late"),
    revision: slot("revision"),
    updatedAt: slot("updatedAt"),
  };
  return db
    .insertInto("progress")
    .values({
      assignmentId: slot("assignmentId"),
      studentId: slot("studentId"),
      activityType: slot("activityType"),
      itemsTotal: slot("itemsTotal"),
      ...changing,
    })
    .onConflict((conflict) =>
      conflict.columns(["assignmentId", "studentId", "activityType"]).doUpdateSet(changing),
    );
});

export async function saveProgress(trx: Database, row: StudentProgress): Promise<void> {
  await upsertProgress(trx, { ...row, late: flag(row.late), results: JSON.stringify(row.results) });
}

export const saveFinishedOn = preparedWrite<
  HomeworkKey & { finishedOn: Day | null; shownUntil: Day }
>((db, slot) =>
  db
    .updateTable("homework")
    .set({ finishedOn: slot("finishedOn"), shownUntil: slot("shownUntil") })
    .where("assignmentId", "=", slot("assignmentId"))
    .where("studentId", "=", slot("studentId")),
);

export async function saveFinishing(trx: Database, seq: number, finishing: Flag) {
  await trx.updateTable("attempts").set({ finishing }).where("seq", "=", seq).execute();
}
