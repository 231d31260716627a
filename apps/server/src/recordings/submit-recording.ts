import { randomUUID } from "node:crypto";
import type { Recording, RecordingFields } from "@english-homework/core";
import { cachedAnswerKey } from "../assignments/answer-keys";
import type { MeasuredAudio } from "../audio/make-playable";
import type { Context } from "../context";
import { flag } from "../db/tables";
import { writeTransaction } from "../db/transactions";
import { ApiError, badRequest, forbidden, notFound } from "../http/errors";
import { isUnheard } from "../speech/heard-takes";
import { announceRecording } from "./announce";
import { findRecording, requireRecording, type Viewer } from "./queries";
import {
  MAX_RECORDINGS_PER_SENTENCE,
  requireAtMost,
  requireOwnTake,
  spendOnRecording,
} from "./recording-bounds";

type SentRecording = Omit<RecordingFields, "durationMs"> & { audio: Uint8Array };

/** Holds all of a student's recordings, and any file whose upload died before its row. */
export const recordingsFolderOf = (studentId: string) => `recordings/${studentId}/` as const;

/**
 * Stores a take, or returns the one already stored under its id. The file goes first, so a failure
 * can leave a file without a row but never a row without its file.
 */
export async function submitRecording(
  context: Context,
  student: Viewer,
  fields: SentRecording,
  prepareAudio: (audio: Uint8Array) => Promise<MeasuredAudio>,
): Promise<Recording> {
  const { db, files } = context;
  const { id = randomUUID(), assignmentId, sentenceId, autoScore, audio, recordedAt } = fields;
  const earlier = await findRecording(db, student, id);
  if (earlier) return earlier;

  const assignment = await cachedAnswerKey(context, assignmentId);
  if (!assignment) throw notFound();
  const take = { studentId: student.id, assignmentId, sentenceId, recordedAt };
  await requireOwnTake(db, take, context.now());
  if (assignment.items.get(sentenceId)?.kind !== "sentence") {
    throw badRequest("sentenceId: not a sentence of this assignment");
  }

  await requireAtMost(db, take, MAX_RECORDINGS_PER_SENTENCE - 1);

  const { bytes, extension, durationMs } = await prepareAudio(audio);
  const unheard = flag(await isUnheard(db, take, { audio, score: autoScore }));
  // A name of its own, so that a repeat racing this upload cannot overwrite or remove the file.
  const filePath = `${recordingsFolderOf(student.id)}${randomUUID()}.${extension}`;
  await files.put(filePath, bytes);

  const createdAt = context.now().toISOString();
  const inserted = await writeTransaction(db, async (trx) => {
    // Uploads take turns at this row, and erasing a student deletes it first.
    await trx
      .selectFrom("homework")
      .select("assignmentId")
      .where("studentId", "=", student.id)
      .where("assignmentId", "=", assignmentId)
      .forUpdate()
      .executeTakeFirstOrThrow(forbidden);
    const row = await trx
      .insertInto("recordings")
      .values({
        ...{ id, assignmentId, sentenceId, filePath, durationMs, autoScore, unheard, createdAt },
        studentId: student.id,
        classId: assignment.classId,
        status: "submitted",
        commentSeen: 0,
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning("id")
      .executeTakeFirst();
    if (!row) return false;
    await requireAtMost(trx, take, MAX_RECORDINGS_PER_SENTENCE);
    await spendOnRecording(trx, student.id, bytes.length, createdAt);
    return true;
  }).catch(async (error: unknown) => {
    // After any other failure, the commit may have gone through.
    if (error instanceof ApiError) await files.remove(filePath);
    throw error;
  });
  if (!inserted) await files.remove(filePath);

  const recording = await requireRecording(db, student, id);
  if (inserted) await announceRecording(context, recording);
  return recording;
}
