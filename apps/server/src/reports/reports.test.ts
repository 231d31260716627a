import { afterAll, beforeEach, expect, test } from "vitest";
import { enrol, unenrol } from "../classes/roster";
import { recordAttempts } from "../progress/record-attempts";
import { periodBefore } from "./report-range";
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

async function finishDictation(school, dueDate, firstAnswer) {
  server.setTime(`${dueDate}T03:00:00Z`);
  const work = await school.assign({ activityTypes: ["dictation"], dueDate });
  for (const index of [0, 1, 2]) {
    await answer(school, work, "dictation", index, index ? undefined : firstAnswer);
  }
  server.setTime(START);
  return work;
}

test("a range decides the figures, the assignments and the answers, by the academy's days", async () => {
  const school = await make.school();
  await finishDictation(school, "2027-02-10", "no");
  const done = await finishDictation(school, "2027-03-03", "its raining");
  const missed = await school.assign({ dueDate: "2027-03-05" });
  await school.assign({ dueDate: "2027-03-17" });
  server.setTime("2027-03-09T15:00:00Z");
  const early = await school.assign({ dueDate: "2027-03-12" });
  await answer(school, early, "dictation", 1, "at midnight in Seoul");
  server.setTime(START);

  expect(await report(school, "?from=2027-03-01&to=2027-03-10")).toMatchObject({
    summary: {
      assigned: 2,
      finished: 1,
      onTime: 1,
      stillOpen: 0,
      averageScore: 83,
      skills: { dictation: 83 },
    },
    assignments: [{ id: early.id }, { id: missed.id }, { id: done.id }],
    wrongItems: [{ answer: "at midnight in Seoul" }, { answer: "its raining" }],
    trend: [{ date: "2027-03-03", score: 83 }],
  });
  expect(await report(school, "?from=2027-03-04&to=2027-03-09")).toMatchObject({
    summary: { assigned: 1, finished: 0, averageScore: null },
    assignments: [{ id: missed.id }],
    wrongItems: [],
  });
  expect((await report(school, "?from=2020-01-01")).code).toBe("range_too_large");
});

test("a sentence that averages 90 or more is not hard", async () => {
  const school = await make.school();
  const work = await school.assign({ activityTypes: ["dictation"] });
  for (const text of ["I like tea", undefined, undefined]) {
    await answer(school, work, "dictation", 1, text);
  }
  expect((await report(school)).hardSentences).toEqual([]);
});

test("scores and hard sentences follow a child to a new teacher, and answers don't", async () => {
  const school = await make.school();
  const work = await finishDictation(school, "2027-03-03", "its raining");
  await school.assign({ dueDate: "2027-03-17" });
  const colleague = await make.teacher(school.academy);
  const studentId = school.student.id;
  await unenrol(context.db, { classId: school.class.id, studentId }, context.now());
  await make.class(colleague, [school.student]);
  const history = {
    summary: { assigned: 1, finished: 1, averageScore: 83 },
    assignments: [{ id: work.id, score: 83 }],
    hardSentences: [{ english: "It's raining." }],
    trend: [{ score: 83 }],
  };
  const found = await report({ ...school, teacher: colleague });
  expect(found).toMatchObject({ ...history, wrongItems: [] });
  expect(JSON.stringify(found)).not.toContain("its raining");

  const next = await make.class(school.teacher, []);
  await enrol(context.db, { classId: next.id, studentId }, context.now());
  expect(await report(school)).toMatchObject({
    ...history,
    wrongItems: [{ answer: "its raining" }],
  });
});

test.each([
  ["2027-03-01", "2027-03-31", "2027-02-01", "2027-02-28"],
  ["2027-02-01", "2027-02-28", "2027-01-01", "2027-01-31"],
  ["2027-01-01", "2027-03-31", "2026-10-01", "2026-12-31"],
  ["2027-02-11", "2027-03-10", "2027-01-14", "2027-02-10"],
])("the period before %s to %s is %s to %s", (from, to, earlierFrom, earlierTo) => {
  expect(periodBefore({ from, to })).toEqual({ from: earlierFrom, to: earlierTo });
});

test("a parent report compares with the period before, and keeps its comment", async () => {
  const school = await make.school();
  const { teacher, student, students, unit } = school;
  await finishDictation(school, "2027-02-03", "no");
  await finishDictation(school, "2027-03-03", "its raining");
  const words = await school.assign({ activityTypes: ["vocab"], dueDate: "2027-03-20" });
  await recordAttempts(context, student, [make.attempt(words, "vocab", unit.words[0], "unknown")]);
  const path = `/classes/${school.class.id}/parent-reports`;
  const pageOf = async ({ id }, from, to) =>
    (await call(teacher, "GET", `${path}?from=${from}&to=${to}`)).body.reports.find(
      (page) => page.student.id === id,
    );
  const comment = "<b>Well</b> done";
  const range = { from: "2027-02-11", to: "2027-03-10" };
  await call(teacher, "PUT", `${path}/${student.id}`, { ...range, comment });

  expect(await pageOf(student, range.from, range.to)).toMatchObject({
    summary: { assigned: 1, finished: 1, skills: { dictation: 83 } },
    previousSkills: { dictation: 67 },
    words: [{ english: unit.words[0].term }],
    sentences: [{ english: "It's raining." }],
    comment,
  });
  expect(await pageOf(students[1], range.from, range.to)).toMatchObject({
    summary: { assigned: 1, finished: 0, skills: {} },
    words: [],
    comment: "",
  });
  expect((await pageOf(student, "2027-02-12", "2027-03-11")).comment).toBe(comment);
  expect((await pageOf(student, "2027-02-18", "2027-03-17")).comment).toBe("");
  const one = await call(teacher, "GET", `${path}?studentId=${student.id}`);
  expect(one.body.reports).toHaveLength(1);
});
