import type { Recording } from "@english-homework/core";
import { File } from "expo-file-system";
import { server } from "./stand-in-server";
import { student, teacher } from "./users";

/** A multipart body as the phone's networking layer reads it: files come from their `uri`. */
export function readForm(form: { getParts(): Record<string, string>[] }) {
  return Object.fromEntries(
    form
      .getParts()
      .map(({ fieldName, string, uri, name, type }) => [
        fieldName,
        uri ? { name, type, sound: new File(uri).textSync() } : string,
      ]),
  );
}

export const sampleRecording = (number: number, changes: Partial<Recording> = {}): Recording => ({
  id: `recording-${number}`,
  studentId: student.id,
  studentName: student.displayName,
  teacherId: teacher.id,
  academyId: student.academyId,
  classId: "maple",
  className: "Maple",
  assignmentId: "homework",
  sentenceId: "sentence",
  english: `Sentence ${number}.`,
  durationMs: 2000,
  autoScore: 80,
  status: "submitted",
  comment: null,
  createdAt: new Date(Date.UTC(2027, 0, 1, 0, number)).toISOString(),
  reviewedAt: null,
  ...changes,
});

/** Gives the stand-in the recording routes. Its recogniser hears whatever text the sound holds. */
export function serveRecordings(recordings: Recording[] = []) {
  const state = {
    recordings,
    unseen: new Set<string>(),
    uploads: [] as ReturnType<typeof readForm>[],
  };
  const find = (id: string) => recordings.find((recording) => recording.id === id);

  server.route("POST /speech/score", ({ body }) => ({
    recognisedText: readForm(body).audio.sound,
    unclearWords: [],
  }));
  server.route("POST /speech/prepare", () => {});
  server.route("POST /recordings", ({ body, user }) => {
    const form = readForm(body);
    state.uploads.push(form);
    const fields = { id: form.id, studentId: user.id, autoScore: Number(form.autoScore) };
    if (!find(form.id)) recordings.push(sampleRecording(recordings.length, fields));
    return find(form.id);
  });
  server.route("GET /recordings", ({ query: { status, order, before, limit } }) => {
    const ordered = order === "oldest" ? recordings : [...recordings].reverse();
    return ordered
      .slice(ordered.findIndex(({ id }) => id === before) + 1)
      .filter((recording) => !status || recording.status === status)
      .slice(0, Number(limit));
  });
  server.route("GET /recordings/counts", () => ({
    submitted: recordings.filter(({ status }) => status === "submitted").length,
    newCommentIds: [...state.unseen],
  }));
  server.route("GET /recordings/recent-comments", () => []);
  server.route("POST /recordings/seen", ({ body }) =>
    body.ids.forEach((id: string) => state.unseen.delete(id)),
  );
  server.route("PATCH /recordings/:id", ({ params, body }) => Object.assign(find(params.id), body));
  return state;
}
