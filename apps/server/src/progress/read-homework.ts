import { sumOf, type StudentProgress } from "@english-homework/core";
import { sql, type InferResult, type RawBuilder } from "kysely";
import { selectOpenSessions } from "../accounts/sessions";
import { toStudentProgress } from "../assignments/progress-rows";
import { selectHomework } from "../assignments/select-homework";
import { assumeRow } from "../db/assumptions";
import { isPostgres, type Database } from "../db/database";
import { prepared, preparedWrite, type SlotFor } from "../db/prepared";
import type { ProgressTable } from "../db/tables";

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

type Asked = HomeworkKey & Sender & { attemptIds: string };

/** All but the progress that decides what becomes of an attempt. */
function selectState(db: Database, slot: SlotFor<Asked>) {
  return selectHomework(db)
    .innerJoin("units", "units.id", "assignments.unitId")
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
    .where("homework.studentId", "=", slot("studentId"));
}

export type HomeworkState = InferResult<ReturnType<typeof selectState>>[number];

export interface KnownHomework {
  assignmentId: string;
  state: HomeworkState;
  /** It may leave out those that are not started. */
  activities: StudentProgress[];
}

const findHomework = prepared<Asked>()((db, slot) =>
  selectState(db, slot)
    .leftJoin("progress", (join) =>
      join
        .onRef("progress.assignmentId", "=", "homework.assignmentId")
        .onRef("progress.studentId", "=", "homework.studentId"),
    )
    .selectAll("progress"),
);

function splitState<Row extends HomeworkState>(row: Row) {
  const {
    dueDate,
    finishedOn,
    excused,
    excusedActivities,
    closedAt,
    withdrawnAt,
    keyVersion,
    leftAt,
    storedIds,
    openSessionId,
    ...progress
  } = row;
  const state = {
    dueDate,
    finishedOn,
    excused,
    excusedActivities,
    closedAt,
    withdrawnAt,
    keyVersion,
    leftAt,
    storedIds,
    openSessionId,
  };
  return { state, progress };
}

async function readHomework(trx: Database, asked: Asked): Promise<KnownHomework | undefined> {
  const rows = (await findHomework(trx, asked)).rows.map(splitState);
  const activities = rows
    .map(({ progress }) => progress)
    .filter((progress): progress is ProgressTable => progress.activityType !== null)
    .map(toStudentProgress);
  return rows[0] && { assignmentId: asked.assignmentId, state: rows[0].state, activities };
}

const assumeState = preparedWrite<Asked & { expected: string }>((db, slot) => {
  // Every change to a progress row raises its revision, so their sum stands for them all.
  const revisions = db
    .selectFrom("progress")
    .select(sql`coalesce(sum(revision), 0)`.as("sum"))
    .where("assignmentId", "=", slot("assignmentId"))
    .where("studentId", "=", slot("studentId"));
  return assumeRow(db, selectState(db, slot).select(revisions.as("revisions")), slot("expected"));
});

async function assumeHomework(trx: Database, asked: Asked, assumed: KnownHomework) {
  const revisions = sumOf(assumed.activities, (row) => row.revision);
  await assumeState(trx, { expected: JSON.stringify({ revisions, ...assumed.state }), ...asked });
  return assumed;
}

export interface Reading {
  /** The attempts that are about to be recorded. */
  sent: string[];
  sender?: Sender;
  /** Taken in place of a read. If it is out of date, the transaction fails: `isWrongAssumption`. */
  assumed?: KnownHomework;
}

/** Whoever changes a student's progress holds their homework row, so two phones take turns. */
export async function lockAndReadHomework(
  trx: Database,
  { keyVersion, ...key }: HomeworkKey & { keyVersion: number },
  { sent, sender = NO_SENDER, assumed }: Reading,
) {
  // Two statements, because one would show the progress from before any wait for the lock.
  if (isPostgres(trx)) await lockHomework(trx, key);
  const asked = { attemptIds: JSON.stringify(sent), ...sender, ...key };
  const mayHold =
    assumed?.assignmentId === key.assignmentId &&
    assumed.state.keyVersion === keyVersion &&
    assumed.state.openSessionId === sender.sessionId;
  return mayHold ? assumeHomework(trx, asked, assumed) : readHomework(trx, asked);
}
