import { randomUUID } from "node:crypto";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { RouteOptions } from "fastify";
import { fixture } from "../../support/audio";
import { recordAttempts } from "../../../src/progress/record-attempts";
import { reviewRecording } from "../../../src/recordings/review-recording";
import { submitRecording } from "../../../src/recordings/submit-recording";
import { startTestServer } from "../../support/test-server";

export type Cast = Awaited<ReturnType<typeof assembleCast>>;

/**
 * A server with one student's work on it, and everyone who might ask for that work. Each of them
 * has a class and homework of their own, so that a query which forgets its scope has rows to find.
 */
export async function assembleCast() {
  const routes = new Map<string, RouteOptions>();
  const WEB_DIR = await mkdtemp(join(tmpdir(), "homework-web-"));
  await writeFile(join(WEB_DIR, "index.html"), "<!doctype html>");
  const server = await startTestServer({
    time: "2027-03-10T03:00:00Z",
    env: { WEB_DIR, CONSOLE_DIR: WEB_DIR, REQUESTS_PER_MINUTE: "1000000" },
    onRoute(route) {
      // Fastify derives each HEAD route from its GET, hooks and all.
      for (const method of [route.method].flat()) {
        if (method !== "HEAD") routes.set(`${method} ${route.url}`, route);
      }
    },
  });
  const { make, context } = server;

  const foreign = await make.school({ unit: { textbook: "Elsewhere" } });
  await foreign.assign();
  const school = await make.school();
  const { academy, teacher, student: owner, unit } = school;
  const [, classmate] = school.students;
  const [sentence] = unit.sentences;
  const [word] = unit.words;
  if (!classmate || !sentence || !word) throw new Error("The sample school is too small");
  const otherTeacher = await make.teacher(academy);
  const otherClass = await make.class(otherTeacher, [classmate]);
  await make.assignment(otherTeacher, otherClass, unit);

  const assignment = await school.assign({ activityTypes: ["dictation", "speaking"] });
  const spareAssignment = await school.assign();
  const attempt = make.attempt(assignment, "dictation", sentence, "A private mistake");
  await recordAttempts(context, owner, [attempt]);
  const audio = fixture("phone.m4a");
  const take = {
    assignmentId: assignment.id,
    sentenceId: sentence.id,
    durationMs: 1950,
    autoScore: 80,
  };
  const submitTake = () =>
    submitRecording(context, owner, { ...take, audio, id: randomUUID() }, async () => ({
      durationMs: take.durationMs,
      bytes: audio,
      extension: "m4a",
    }));
  const recording = await submitTake();
  await reviewRecording(context, teacher, recording.id, {
    status: "reviewed",
    comment: "A private comment",
  });

  return {
    ...{ server, routes, unit, sentence, word, assignment, spareAssignment },
    ...{ attempt, audio, take, submitTake, recording },
    class: school.class,
    close: () => server.close().then(() => rm(WEB_DIR, { recursive: true })),
    people: {
      anonymous: null,
      owner,
      classmate,
      teacher,
      otherTeacher,
      foreignStudent: foreign.student,
      foreignTeacher: foreign.teacher,
      admin: await make.admin(academy),
      foreignAdmin: await make.admin(foreign.academy),
    },
  };
}
