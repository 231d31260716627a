import {
  compareText,
  type Profile,
  type Recording,
  type RecordingCounts,
  type RecordingsQuery,
} from "@english-homework/core";
import type { InferResult } from "kysely";
import { isTaughtBy, selectTaughtClasses } from "../accounts/class-access";
import type { Database } from "../db/database";
import { badRequest, forbidden, notFound } from "../http/errors";

export type Viewer = Pick<Profile, "id" | "role" | "academyId">;
type StoredRecording = Recording & { filePath: string; passId: string | null };

/** The one access rule: a student's own, or those made in a teacher's classes. */
function visibleTo(db: Database, viewer: Viewer) {
  const inAcademy = db
    .selectFrom("recordings")
    .innerJoin("classes", "classes.id", "recordings.classId")
    .where("classes.academyId", "=", viewer.academyId);
  if (viewer.role === "student") return inAcademy.where("recordings.studentId", "=", viewer.id);
  return inAcademy.where(isTaughtBy(viewer.id));
}

function selectRecordings(db: Database, viewer: Viewer) {
  return visibleTo(db, viewer)
    .innerJoin("users", "users.id", "recordings.studentId")
    .innerJoin("items", "items.id", "recordings.sentenceId")
    .selectAll("recordings")
    .select([
      "users.displayName as studentName",
      "users.englishName as studentEnglishName",
      "classes.teacherId",
      "classes.academyId",
      "classes.name as className",
      "items.english",
    ])
    .select(({ selectFrom }) =>
      selectFrom("corrections")
        .select("corrections.id")
        .whereRef("corrections.assignmentId", "=", "recordings.assignmentId")
        .where("corrections.kind", "=", "passed")
        .whereRef("corrections.itemId", "=", "recordings.sentenceId")
        .whereRef("corrections.studentId", "=", "recordings.studentId")
        .as("passId"),
    );
}

function toRecording(
  row: InferResult<ReturnType<typeof selectRecordings>>[number],
): StoredRecording {
  return { ...row, unheard: row.unheard === 1, passed: row.passId !== null };
}

export async function findRecording(
  db: Database,
  viewer: Viewer,
  id: string,
): Promise<StoredRecording | undefined> {
  const row = await selectRecordings(db, viewer).where("recordings.id", "=", id).executeTakeFirst();
  return row && toRecording(row);
}

function findCreationTime(db: Database, id: string) {
  return db.selectFrom("recordings").select("createdAt").where("id", "=", id).executeTakeFirst();
}

export async function requireRecording(db: Database, viewer: Viewer, id: string) {
  const recording = await findRecording(db, viewer, id);
  if (recording) return recording;
  throw (await findCreationTime(db, id)) ? forbidden() : notFound();
}

export async function listRecordings(
  db: Database,
  viewer: Viewer,
  { status, classId, order, limit, before }: RecordingsQuery,
): Promise<Recording[]> {
  const [direction, beyond] =
    order === "oldest" ? (["asc", ">"] as const) : (["desc", "<"] as const);
  let query = selectRecordings(db, viewer)
    .orderBy("recordings.createdAt", direction)
    .orderBy("recordings.id", direction)
    .limit(limit);
  if (status) query = query.where("recordings.status", "=", status);
  if (classId) query = query.where("recordings.classId", "=", classId);
  if (before) {
    const last = await findCreationTime(db, before);
    if (!last) throw badRequest("before: no such recording");
    query = query.where(({ eb, refTuple, tuple }) =>
      eb(refTuple("recordings.createdAt", "recordings.id"), beyond, tuple(last.createdAt, before)),
    );
  }
  if (viewer.role === "student") return (await query.execute()).map(toRecording);

  // Each class's page comes straight off an index. One query would sort all the classes' history.
  const classes = await selectTaughtClasses(db, viewer.id).execute();
  const pages = await Promise.all(
    classes
      .filter(({ id }) => id === (classId ?? id))
      .map(({ id }) => query.where("recordings.classId", "=", id).execute()),
  );
  const oldestFirst = pages
    .flat()
    .map(toRecording)
    .sort((a, b) => compareText(a.createdAt + a.id, b.createdAt + b.id));
  return (order === "oldest" ? oldestFirst : oldestFirst.reverse()).slice(0, limit);
}

export async function countRecordings(db: Database, viewer: Viewer): Promise<RecordingCounts> {
  const { submitted } = await visibleTo(db, viewer)
    .select(({ fn }) => fn.countAll<number>().as("submitted"))
    .where("recordings.status", "=", "submitted")
    .executeTakeFirstOrThrow();
  const newComments = await db
    .selectFrom("recordings")
    .select("id")
    .where("studentId", "=", viewer.id)
    .where("commentSeen", "=", 0)
    .where("status", "=", "reviewed")
    .where("comment", "is not", null)
    .execute();
  return { submitted, newCommentIds: newComments.map(({ id }) => id) };
}

export async function markCommentsSeen(db: Database, studentId: string, ids: string[]) {
  if (ids.length === 0) return;
  await db
    .updateTable("recordings")
    .set({ commentSeen: 1 })
    .where("studentId", "=", studentId)
    .where("id", "in", ids)
    .execute();
}
