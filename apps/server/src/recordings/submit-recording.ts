import { randomUUID } from "node:crypto";
import type { Recording, RecordingFields } from "@english-homework/core";
import { cachedAnswerKey } from "../assignments/answer-keys";
import type { MeasuredAudio } from "../audio/make-playable";
import type { Context } from "../context";
import type { Database } from "../db/database";
import { flag } from "../db/tables";
import { writeTransaction } from "../db/transactions";
import { ApiError, badRequest, forbidden, notFound } from "../http/errors";
import { isUnheard } from "../speech/heard-takes";
import { announceRecording } from "./announce";
import { findRecording, requireRecording, type Viewer } from "./queries";

type SentRecording = Omit<RecordingFields, "durationMs"> & { audio: Uint8Array };

/** Ten times the takes that a sentence allows. It bounds the space that one student can fill. */
export const MAX_RECORDINGS_PER_SENTENCE = 50;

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
  if (!(await selectHomework(db, student.id, assignmentId).executeTakeFirst())) throw forbidden();
  if (assignment.items.get(sentenceId)?.kind !== "sentence") {
    throw badRequest("sentenceId: not a sentence of this assignment");
  }

  await requireRoom(db, student.id, fields);

  const { bytes, extension, durationMs } = await prepareAudio(audio);
  const claim = { studentId: student.id, assignmentId, sentenceId, recordedAt };
  const unheard = flag(await isUnheard(db, claim, { audio, score: autoScore }));
  // A name of its own, so that a repeat racing this upload cannot overwrite or remove the file.
  const filePath = `${recordingsFolderOf(student.id)}${randomUUID()}.${extension}`;
  await files.put(filePath, bytes);

  const inserted = await writeTransaction(db, async (trx) => {
    // Erasing a student deletes this row first, so nothing is added behind an erase.
    const homework = selectHomework(trx, student.id, assignmentId).forUpdate();
    if (!(await homework.executeTakeFirst())) return undefined;
    return trx
      .insertInto("recordings")
      .values({
        ...{ id, assignmentId, sentenceId, filePath, durationMs, autoScore, unheard },
        studentId: student.id,
        classId: assignment.classId,
        status: "submitted",
        commentSeen: 0,
        createdAt: context.now().toISOString(),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning("id")
      .executeTakeFirst();
  });
  if (!inserted) await files.remove(filePath);

  const recording = await requireRecording(db, student, id);
  if (inserted) await announceRecording(context, recording);
  return recording;
}

async function requireRoom(db: Database, studentId: string, fields: SentRecording) {
  const { count } = await db
    .selectFrom("recordings")
    .select(({ fn }) => fn.countAll<number>().as("count"))
    .where("assignmentId", "=", fields.assignmentId)
    .where("sentenceId", "=", fields.sentenceId)
    .where("studentId", "=", studentId)
    .executeTakeFirstOrThrow();
  if (count >= MAX_RECORDINGS_PER_SENTENCE) {
    throw new ApiError(409, "too_many_recordings", "This sentence has too many recordings");
  }
}

/** Also finds homework that was withdrawn, or whose class the student left, after the take. */
function selectHomework(db: Database, studentId: string, assignmentId: string) {
  return db
    .selectFrom("homework")
    .select("assignmentId")
    .where("studentId", "=", studentId)
    .where("assignmentId", "=", assignmentId);
}
