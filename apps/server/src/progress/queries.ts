import type { Day, StudentProgress } from "@english-homework/core";
import { sql, type Insertable, type RawBuilder } from "kysely";
import { selectOpenSessions } from "../accounts/sessions";
import { selectHomework } from "../assignments/select-homework";
import { isPostgres, type Database } from "../db/database";
import { prepared, preparedWrite } from "../db/prepared";
import { flag, type AttemptsTable, type Flag, type ProgressTable } from "../db/tables";
import { toStudentProgress } from "../assignments/progress-rows";

export interface HomeworkKey {
  assignmentId: string;
  studentId: string;
}

const lockHomework = preparedWrite<HomeworkKey>((db, slot) =>
  db
    .selectFrom("homework")
    .select("studentId")
    .where("assignmentId", "=", slot("assignmentId"))
    .where("studentId", "=", slot("studentId"))
    .forNoKeyUpdate(),
);

/** Those of a JSON list of ids that the student has sent before, joined by commas. */
function sentBefore(db: Database, studentId: RawBuilder<string>, ids: RawBuilder<string>) {
  const eachOf = sql.raw(isPostgres(db) ? "json_array_elements_text" : "json_each");
  return sql<string | null>`(
    select string_agg(
      (select id from attempts where id = sent.value and "studentId" = ${studentId}), ','
    ) from ${eachOf}(${ids}) as sent
  )`;
}

/** The session from which answers came, and when. */
export interface Sender {
  sessionId: string;
  time: string;
}

const NO_SENDER: Sender = { sessionId: "", time: "" };

const findHomework = prepared<HomeworkKey & Sender & { attemptIds: string }>()((db, slot) =>
  selectHomework(db)
    .innerJoin("units", "units.id", "assignments.unitId")
    .leftJoin("progress", (join) =>
      join
        .onRef("progress.assignmentId", "=", "homework.assignmentId")
        .onRef("progress.studentId", "=", "homework.studentId"),
    )
    .selectAll("progress")
    .select([
      "homework.dueDate",
      "homework.finishedOn",
      "homework.excused",
      "homework.excusedActivities",
      "assignments.closedAt",
      "assignments.withdrawnAt",
      "units.keyVersion",
      "enrolments.leftAt",
      sentBefore(db, slot("studentId"), slot("attemptIds")).as("storedIds"),
      selectOpenSessions(db, slot("time"))
        .where("sessions.id", "=", slot("sessionId"))
        .as("openSessionId"),
    ])
    .where("homework.assignmentId", "=", slot("assignmentId"))
    .where("homework.studentId", "=", slot("studentId")),
);

/** Whoever changes a student's progress holds their homework row, so two phones take turns. */
export async function lockAndReadHomework(
  trx: Database,
  key: HomeworkKey,
  attemptIds: string[],
  sender = NO_SENDER,
) {
  // Two statements, because one would show the progress from before any wait for the lock.
  if (isPostgres(trx)) await lockHomework(trx, key);
  const { rows } = await findHomework(trx, {
    attemptIds: JSON.stringify(attemptIds),
    ...sender,
    ...key,
  });
  const [state] = rows;
  if (!state) return undefined;
  const started = rows
    .map(
      ({
        dueDate,
        finishedOn,
        withdrawnAt,
        leftAt,
        storedIds,
        openSessionId,
        excused,
        excusedActivities,
        closedAt,
        keyVersion,
        ...progress
      }) => progress,
    )
    .filter((progress): progress is ProgressTable => progress.activityType !== null);
  const storedIds = state.storedIds?.split(",") ?? [];
  return { state, storedIds, started: started.map(toStudentProgress) };
}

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
