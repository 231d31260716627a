import { afterAll, beforeEach, expect, test } from "vitest";
import { unenrol } from "../classes/roster";
import { recordAttempts } from "../progress/record-attempts";
import { startTestServer } from "../../test/support/test-server";

const START = "2027-03-10T03:00:00Z";
const server = await startTestServer({ time: START });
const { make, call, context } = server;
afterAll(server.close);
beforeEach(() => server.setTime(START));

const report = async ({ teacher, student }, query = "") =>
  (await call(teacher, "GET", `/students/${student.id}/report${query}`)).body;
function answer(school, assignment, type, index, text, takes) {
  const sentence = school.unit.sentences[index];
  const attempt = { ...make.attempt(assignment, type, sentence, text ?? sentence.english), takes };
  return recordAttempts(context, school.student, [attempt]);
}

test("three failed takes put a sentence first, above a dictation score of 0", async () => {
  const school = await make.school();
  const work = await school.assign({ activityTypes: ["dictation", "composition", "speaking"] });
  await answer(school, work, "dictation", 0, "nothing");
  await answer(school, work, "dictation", 2);
  await answer(school, work, "composition", 2, "nothing");
  await answer(school, work, "speaking", 1, "I like green", ["I", "I like", "I like green"]);
  const ranking = async () =>
    (await report(school)).hardSentences.map((one) => [
      one.english,
      one.averageScore,
      one.failedTakes,
    ]);
  expect(await ranking()).toEqual([
    ["It's raining.", 0, 0],
    ["I like green tea.", 75, 2],
  ]);
  await answer(school, work, "speaking", 1, "I like");
  expect(await ranking()).toEqual([
    ["I like green tea.", 63, 3],
    ["It's raining.", 0, 0],
  ]);
});

test("scores, late marks, wrong items and the trend by the academy's days", async () => {
  const school = await make.school();
  const work = await school.assign({ activityTypes: ["dictation", "composition"] });
  const upcoming = await school.assign({ dueDate: "2027-03-20" });
  for (const index of [0, 1, 2])
    await answer(school, work, "dictation", index, index ? undefined : "its raining");
  await answer(school, work, "dictation", 1, "only practice");
  server.setTime("2027-03-10T15:00:00Z");
  for (const index of [0, 1, 2])
    await answer(school, work, "composition", index, index ? undefined : "It rains");

  expect(await report(school)).toMatchObject({
    student: { displayName: school.student.displayName },
    assignments: [
      { id: upcoming.id, score: null, late: false },
      { id: work.id, score: 75, late: true, itemsDone: 6 },
    ],
    wrongItems: [
      { answer: "It rains", flagged: true, item: { english: "It's raining." } },
      { answer: "its raining", flagged: false, score: 50 },
    ],
    trend: [
      { date: "2027-03-10", score: 83 },
      { date: "2027-03-11", score: 67 },
    ],
  });
  expect((await report(school, "?limit=1")).assignments).toMatchObject([{ id: upcoming.id }]);
  expect((await report(school, `?before=${upcoming.id}`)).assignments).toMatchObject([
    { id: work.id },
  ]);
});

test("answers older than 180 days drop out, while their assignment stays", async () => {
  const school = await make.school();
  server.setTime("2026-09-01T03:00:00Z");
  const old = await school.assign();
  for (const index of [0, 1, 2]) await answer(school, old, "dictation", index, "no");
  server.setTime(START);
  expect(await report(school)).toMatchObject({
    assignments: [{ score: 0 }],
    wrongItems: [],
    hardSentences: [],
    trend: [],
  });
});

test("a report covers only its teacher's classes, and ends with the enrolment", async () => {
  const school = await make.school();
  const colleague = await make.teacher(school.academy);
  const asColleague = { ...school, teacher: colleague };
  await answer(school, await school.assign(), "dictation", 0, "no");
  expect((await report(asColleague)).code).toBe("forbidden");
  await make.class(colleague, [school.student]);
  expect(await report(asColleague)).toMatchObject({
    assignments: [],
    wrongItems: [],
    hardSentences: [],
  });
  await unenrol(
    context.db,
    { classId: school.class.id, studentId: school.student.id },
    context.now(),
  );
  expect((await report(school)).code).toBe("forbidden");
});
