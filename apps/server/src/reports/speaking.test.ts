import { afterAll, describe, expect, test } from "vitest";
import { fixture, FIXTURE_SENTENCE, silence, wavOf } from "../../test/support/audio";
import { postAudio } from "../../test/support/audio/post-audio";
import { startTestServer } from "../../test/support/test-server";
import { noteHeardTakes } from "../speech/heard-takes";

const server = await startTestServer({ env: { SPEECH_WORKERS: "1" } });
afterAll(server.close);
const { db } = server.context;
const m4a = fixture("phone.m4a");

async function speakingClass() {
  const sentences = [FIXTURE_SENTENCE, "I have a fork.", "The fork is new."];
  const school = await server.make.school({
    unit: { sentences: sentences.map((english) => [english, "뜻"]) },
  });
  const assignment = await school.assign({ activityTypes: ["speaking"] });
  const [bus, fork, newFork] = school.unit.sentences;
  const get = async (path, as = school.teacher) => (await server.call(as, "GET", path)).body;
  const post = async (path, as, fields, audio) =>
    (await postAudio(server.url + path, as, fields, audio)).json();

  return {
    ...{ ...school, assignment, bus, fork, newFork, get },
    read: (as = school.student) => post("/speech/score", as, { sentenceId: bus.id }, m4a),
    submit(audio, fields = {}, as = school.student) {
      const take = { assignmentId: assignment.id, sentenceId: bus.id, durationMs: 4000 };
      return post("/recordings", as, { ...take, autoScore: 100, ...fields }, audio);
    },
    async answer(item, takes, as = school.student, more = {}) {
      const attempt = server.make.attempt(assignment, "speaking", item, takes[0]);
      const attempts = [{ ...attempt, takes, ...more }];
      return (await server.call(as, "POST", "/attempts", { attempts })).body;
    },
    /** As if the recogniser had given these. */
    hear: (item, texts) =>
      noteHeardTakes(
        server.context,
        school.student.id,
        texts.map((text) => ({ sentenceId: item.id, text, audio: Buffer.from(text), score: 0 })),
      ),
    notes: (student = school.student) => get(`/students/${student.id}/speaking`),
    feed: () => get(`/classes/${school.class.id}/activity`),
    resultsOf: async (student) =>
      (await get(`/assignments/${assignment.id}`, student)).activities[0].results,
  };
}

describe("a score that the server never heard", () => {
  test("counts, and the teacher is told, but not of a classmate who read aloud", async () => {
    const { students, bus, read, answer, notes, feed, resultsOf } = await speakingClass();
    const [honest, silent] = students;
    await answer(bus, [(await read(honest)).recognisedText], honest);
    await answer(bus, [FIXTURE_SENTENCE], silent);

    expect(await resultsOf(silent)).toMatchObject([{ score: 100 }]);
    expect(await feed()).toMatchObject([
      { studentId: silent.id, unheard: true },
      { studentId: honest.id, unheard: false },
    ]);
    expect(await notes(silent)).toMatchObject({ unheardCount: 1, unheard: [{ score: 100 }] });
    expect(await notes(honest)).toMatchObject({ unheardCount: 0, unheard: [] });
  });

  test("is not excused by a worse take that was heard", async () => {
    const { fork, hear, answer, notes } = await speakingClass();
    await hear(fork, ["I have"]);
    await answer(fork, ["I have", "I have a fork."]);
    expect((await notes()).unheardCount).toBe(1);
  });

  test("is marked on a recording, whose length is the server's own measure", async () => {
    const { student, fork, read, submit } = await speakingClass();
    await read();
    expect(await submit(m4a)).toMatchObject({ unheard: false, autoScore: 100 });
    expect(await submit(wavOf(silence(0.3)))).toMatchObject({
      unheard: true,
      autoScore: 100,
      durationMs: 300,
    });
    await postAudio(`${server.url}/speech/score`, student, { sentenceId: fork.id }, m4a);
    expect(await submit(m4a, { sentenceId: fork.id })).toMatchObject({ unheard: true });
  });

  test("is not marked when the take is from before the upgrade", async () => {
    const { assignment, student, bus, fork, answer, submit, notes } = await speakingClass();
    const takesKnownFrom = assignment.createdAt;
    await db
      .updateTable("assignments")
      .set({ takesKnownFrom })
      .where("id", "=", assignment.id)
      .execute();

    await answer(bus, [FIXTURE_SENTENCE], student, { recordedAt: "2020-01-01T00:00:00Z" });
    await answer(fork, ["I have a fork."]);
    expect((await notes()).unheard).toMatchObject([{ item: { id: fork.id } }]);
    expect(await submit(m4a)).toMatchObject({ unheard: false });
    expect(await submit(m4a, { recordedAt: takesKnownFrom })).toMatchObject({ unheard: true });
  });
});

test("an obscene transcript is not stored, and one stored earlier is never shown", async () => {
  const { assignment, student, fork, answer, feed, get, class: group } = await speakingClass();
  await answer(fork, ["I had a fuck.", "shit"]);
  const own = db.selectFrom("attempts").where("assignmentId", "=", assignment.id);
  expect(await own.select(["answer", "takes", "score"]).execute()).toEqual([
    { answer: "I had a ….", takes: '["I had a ….","…"]', score: 50 },
  ]);

  await db
    .updateTable("attempts")
    .set({ answer: "I had a fuck." })
    .where("assignmentId", "=", assignment.id)
    .execute();
  for (const shown of [
    await feed(),
    await get(`/students/${student.id}/report`),
    await get(`/classes/${group.id}/missed`),
    await get(`/assignments/${assignment.id}/students/${student.id}`),
  ]) {
    expect(JSON.stringify(shown)).toContain("I had a ….");
    expect(JSON.stringify(shown)).not.toContain("fuck");
  }
});

test("the report lists a word that is missed in three takes and at least half of its own", async () => {
  const { fork, newFork, hear, answer, notes } = await speakingClass();
  for (const [item, takes] of [
    [fork, ["I had a pork.", "I had a pork.", "I have a fork."]],
    [newFork, ["The pork is new."]],
  ]) {
    await hear(item, takes);
    await answer(item, takes);
  }
  expect((await notes()).missedWords).toMatchObject([{ word: "fork", missedTakes: 3, takes: 4 }]);
});

test("a teacher passes a recording's sentence for that student alone, and can undo it", async () => {
  const { students, teacher, bus, answer, submit, get, resultsOf } = await speakingClass();
  for (const student of students) await answer(bus, ["We go"], student);
  const { id } = await submit(m4a, { autoScore: 33 });
  const marks = async () =>
    (await Promise.all(students.map(resultsOf))).map(([{ score }]) => score);

  for (let time = 0; time < 2; time++) {
    const { body } = await server.call(teacher, "PUT", `/recordings/${id}/pass`);
    expect(body).toMatchObject({ passed: true, autoScore: 33 });
  }
  expect(await marks()).toEqual([100, 33]);
  expect(await get("/recordings")).toMatchObject([{ passed: true }]);
  expect(await get("/accepted-answers")).toEqual([]);

  for (let time = 0; time < 2; time++) {
    const { body } = await server.call(teacher, "DELETE", `/recordings/${id}/pass`);
    expect(body).toMatchObject({ passed: false });
  }
  expect(await marks()).toEqual([33, 33]);
});
