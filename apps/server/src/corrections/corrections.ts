import { randomUUID } from "node:crypto";
import {
  answerIdentity,
  isTypedAnswer,
  itemKindOf,
  MAX_ACCEPTED_ANSWERS,
  hasWords,
  type JudgedAnswer,
  type Profile,
} from "@english-homework/core";
import { requireTeacherOf } from "../accounts/class-access";
import { itemIdsOf, toAssignment } from "../assignments/rows";
import { requireAcademyItem } from "../audio/academy-item";
import type { Context } from "../context";
import type { Database } from "../db/database";
import type { AssignmentsTable, CorrectionsTable } from "../db/tables";
import { writeTransaction } from "../db/transactions";
import { recordClassChange } from "../events/changes";
import { ApiError, forbidden, notFound } from "../http/errors";
import { announceProgress, type ProgressUpdate } from "../progress/announce";
import { lockAllHomework, rebuildProgress } from "../progress/rebuild-progress";
import { lockUnit, raiseKeyVersion } from "../textbooks/key-version";
import { identityOf, selectAccepted } from "./copies";

type Kind = CorrectionsTable["kind"];

type NewCorrection = { assignmentId: string } & (
  | ({ kind: "accepted" | "kept" } & JudgedAnswer)
  | ({ kind: "passed"; studentId: string } & Omit<JudgedAnswer, "answer">)
);

/** Stores a teacher's judgement and re-marks by it, all or nothing. A repeat gets the same id. */
export async function addCorrection(context: Context, teacher: Profile, request: NewCorrection) {
  const assignment = await requireAssignment(context.db, request.assignmentId);
  await requireTeacherOf(context.db, assignment.classId, teacher.id);
  await refuseUnsound(context.db, assignment, request);
  const correction: CorrectionsTable = {
    answer: "",
    studentId: null,
    ...request,
    id: randomUUID(),
    academyId: teacher.academyId,
    unitId: assignment.unitId,
    teacherId: teacher.id,
    createdAt: context.now().toISOString(),
  };

  const { id } = await correct(context, assignment.unitId, async (trx) => {
    const earlier = await findEarlier(trx, correction);
    if (earlier) return { id: earlier.id, updates: [] };
    return { id: correction.id, updates: await writeAndRemark(trx, correction, insertCorrection) };
  });
  tellTeachers(context, assignment, request.kind);
  return { id };
}

/** An accepted answer holds in the whole academy, so any of its teachers may remove one. */
export async function removeCorrection(context: Context, teacher: Profile, kind: Kind, id: string) {
  const { db } = context;
  const correction = await db
    .selectFrom("corrections")
    .selectAll()
    .where("id", "=", id)
    .where("kind", "=", kind)
    .executeTakeFirstOrThrow(notFound);
  if (correction.academyId !== teacher.academyId) throw forbidden();
  const assignment = await requireAssignment(db, correction.assignmentId);
  if (kind !== "accepted") await requireTeacherOf(db, assignment.classId, teacher.id);

  await correct(context, correction.unitId, async (trx) => ({
    updates: await writeAndRemark(trx, correction, deleteCorrection),
  }));
  tellTeachers(context, assignment, kind);
  return { id };
}

/**
 * Removes every copy of an accepted answer. It is named by its words, since a colleague may have
 * undone the copy that the teacher was shown. Repeating it changes nothing.
 */
export async function removeAccepted(context: Context, teacher: Profile, judged: JudgedAnswer) {
  const name = { id: judged.itemId, kind: itemKindOf(judged.activityType) };
  const readItem = (db: Database) => requireAcademyItem(db, name, teacher.academyId);
  const { unitId } = await readItem(context.db);

  await correct(context, unitId, async (trx) => {
    // Until the unit is locked, a colleague can change the item's text.
    const identity = identityOf({ ...(await readItem(trx)), ...judged });
    const inUnit = await selectAccepted(trx)
      .where("corrections.unitId", "=", unitId)
      // The order in which a batch of answers locks its homework.
      .orderBy("corrections.assignmentId")
      .execute();
    const updates = [];
    for (const copy of inUnit.filter((other) => identityOf(other) === identity)) {
      updates.push(...(await writeAndRemark(trx, copy, deleteCorrection)));
    }
    return { updates };
  });
}

export function requireAssignment(db: Database, id: string) {
  return db
    .selectFrom("assignments")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirstOrThrow(notFound);
}

async function refuseUnsound(db: Database, assignment: AssignmentsTable, request: NewCorrection) {
  const { activityType, itemId } = request;
  const isAsked =
    toAssignment(assignment).activityTypes.includes(activityType) &&
    itemIdsOf(assignment)[itemKindOf(activityType)].includes(itemId);
  if (!isAsked || assignment.withdrawnAt !== null) throw notFound();

  if (request.kind === "passed") return;
  if (!isTypedAnswer(request)) {
    throw new ApiError(400, "not_typed", "Only a typed answer can be accepted or kept as wrong");
  } else if (request.kind === "accepted" && !hasWords(request.answer)) {
    throw new ApiError(400, "empty_answer", "An answer with no words cannot be accepted");
  }
}

/** Both must be of one kind, assignment, item and activity. */
const isSameJudgement = (a: CorrectionsTable, b: CorrectionsTable) =>
  a.studentId === b.studentId &&
  answerIdentity(a.activityType, a.answer) === answerIdentity(b.activityType, b.answer);

async function findEarlier(trx: Database, correction: CorrectionsTable) {
  const { assignmentId, kind, itemId, activityType } = correction;
  const others = await trx
    .selectFrom("corrections")
    .selectAll()
    .where((row) => row.and({ assignmentId, kind, itemId, activityType }))
    .execute();
  const same = others.find((other) => isSameJudgement(other, correction));
  if (!same && kind === "accepted" && others.length >= MAX_ACCEPTED_ANSWERS) {
    const message = `An assignment's item takes at most ${MAX_ACCEPTED_ANSWERS} accepted answers`;
    throw new ApiError(422, "too_many_accepted", message);
  }
  return same;
}

async function correct<Outcome extends { updates: ProgressUpdate[] }>(
  { db, live }: Context,
  unitId: string,
  work: (trx: Database) => Promise<Outcome>,
) {
  const outcome = await writeTransaction(db, async (trx) => {
    await lockUnit(trx, unitId);
    return work(trx);
  });
  announceProgress(live, outcome.updates);
  live.deliverChanges();
  return outcome;
}

/** They hear of an accepted answer with the rest of the class. */
function tellTeachers({ live }: Context, { classId }: AssignmentsTable, kind: Kind) {
  if (kind !== "accepted") live.send({ classId }, "classes:changed");
}

async function insertCorrection(trx: Database, correction: CorrectionsTable) {
  const { assignmentId, studentId } = correction;
  if (studentId !== null) {
    await trx
      .selectFrom("homework")
      .select("studentId")
      .where((row) => row.and({ assignmentId, studentId }))
      .executeTakeFirstOrThrow(notFound);
  }
  await trx.insertInto("corrections").values(correction).execute();
}

async function deleteCorrection(trx: Database, { id }: CorrectionsTable) {
  await trx.deleteFrom("corrections").where("id", "=", id).execute();
}

async function writeAndRemark(
  trx: Database,
  correction: CorrectionsTable,
  write: (trx: Database, correction: CorrectionsTable) => Promise<void>,
) {
  const { kind, unitId, assignmentId, itemId, studentId } = correction;
  // The homework before the correction's row, which is the order of an erasure.
  await lockAllHomework(trx, [assignmentId]);
  await write(trx, correction);
  if (kind === "kept") return [];
  await raiseKeyVersion(trx, unitId);
  // The class's phones fetch the new key, so that they mark by it offline too.
  if (kind === "accepted") {
    await recordClassChange(trx, (await requireAssignment(trx, assignmentId)).classId);
  }
  return rebuildProgress(trx, { assignmentId, itemId, studentId: studentId ?? undefined });
}
