import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import type { Recording } from "@english-homework/core";
import { submitRecording } from "../../../src/recordings/submit-recording";
import type { School, TestUser } from "../builders";
import type { TestServer } from "../test-server";

/** A student answers every sentence of a new assignment with `answer`, and submits it as a take. */
export async function addHistory(
  server: TestServer,
  school: School,
  student: TestUser,
  answer: string,
) {
  const assignment = await school.assign({ activityTypes: ["dictation", "speaking"] });
  const { sentences } = school.unit;
  const attempts = sentences.map((item) =>
    server.make.attempt(assignment, "dictation", item, answer),
  );
  await server.call(student, "POST", "/attempts", { attempts });
  const fields = { assignmentId: assignment.id, sentenceId: sentences[0]?.id ?? "" };
  return submitRecording(
    server.context,
    student,
    { ...fields, audio: Buffer.from(answer), autoScore: 50 },
    async (bytes) => ({ bytes, extension: "mp3", durationMs: 1000 }),
  );
}

export async function play(server: TestServer, listener: TestUser, { id }: Recording) {
  const { body } = await server.call(listener, "GET", `/recordings/${id}/playback`);
  const { pathname, search } = new URL(body.url);
  return (await fetch(server.url + pathname + search)).text();
}

/** Which of the texts are in any file under the folder. */
export async function tracesIn(folder: string, texts: string[]): Promise<string[]> {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  const files = entries.filter((entry) => entry.isFile() && !entry.name.endsWith("-shm"));
  const contents = await Promise.all(
    files.map((file) => readFile(join(file.parentPath, file.name))),
  );
  return texts.filter((text) => contents.some((content) => content.includes(text)));
}
