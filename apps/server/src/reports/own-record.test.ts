import { onTimeInARow } from "@english-homework/core";
import { afterAll, beforeEach, expect, test } from "vitest";
import { homeworkSteps } from "../../test/support/homework-steps";
import { startTestServer } from "../../test/support/test-server";
import { unenrol } from "../classes/roster";

const server = await startTestServer();
const { make, call, context } = server;
const setDay = (day) => server.setTime(`2027-${day}T03:00:00Z`);
beforeEach(() => setDay("03-01"));
afterAll(server.close);

async function studentWith(...days) {
  const school = await make.school();
  const assignments = [];
  for (const day of days) assignments.push(await school.assign({ dueDate: `2027-${day}` }));
  const own = async (path) => (await call(school.student, "GET", `/me/${path}`)).body;
  const teach = (method, { id }, action = "", body) =>
    call(school.teacher, method, `/assignments/${id}${action}`, body);
  const leave = () =>
    unenrol(context.db, { classId: school.class.id, studentId: school.student.id }, context.now());
  async function goTo(day) {
    setDay(day);
    const { refreshToken } = school.student;
    const { body } = await call(null, "POST", "/auth/refresh", { refreshToken });
    school.student.accessToken = body.accessToken;
  }
  return { school, assignments, goTo, own, teach, leave, ...homeworkSteps(server, school) };
}

test("past homework is what is no longer to be done, in pages, also after leaving the class", async () => {
  const t = await studentWith("03-02", "03-02", "03-03", "03-04", "03-05", "03-20");
  const [first, twin, closed, , withdrawn, early] = t.assignments;
  for (const done of [first, twin, withdrawn, early]) await t.send(t.answers(done));
  await t.teach("POST", closed, "/close");
  await t.teach("DELETE", withdrawn);
  await t.goTo("03-10");

  const all = await t.own("past-homework");
  expect(all).toMatchObject([
    { id: closed.id, closed: true, itemsDone: 0 },
    { dueDate: "2027-03-02", activities: [{ score: 100 }], leftClass: false },
    { dueDate: "2027-03-02" },
  ]);
  expect(await t.own(`past-homework?limit=1&before=${all[1].id}`)).toEqual([all[2]]);
  expect((await t.own("past-homework?before=nothing")).code).toBe("bad_request");
  await t.leave();
  expect(await t.own("past-homework")).toEqual(all.map((one) => ({ ...one, leftClass: true })));
});

test("the streak starts again after late work, passes over excused work and agrees with core", async () => {
  const t = await studentWith("03-02", "03-03", "03-04", "03-05", "03-06", "03-10");
  const [first, late, third, excused, fifth, today] = t.assignments;
  for (const done of [first, third, fifth, today]) await t.send(t.answers(done));
  await t.teach("POST", excused, "/excuse", { studentId: t.school.student.id });
  await t.goTo("03-10");
  await t.send(t.answers(late));

  expect(await t.own("streak")).toEqual({ onTimeInARow: 2, before: "2027-03-10" });
  expect(onTimeInARow(await t.own("past-homework"), "2027-03-10")).toBe(3);
});

test("a mistake stays until it is answered right or is a month old, and practice changes no score", async () => {
  const t = await studentWith("03-01");
  const [homework] = t.assignments;
  const ids = t.school.unit.sentences.map(({ id }) => id).reverse();
  const mistakes = async () => (await t.own("mistakes")).map(({ itemId }) => itemId);
  await t.send(t.answers(homework, "dictation", "no"));
  expect(await mistakes()).toEqual(ids);

  const { progress } = await t.send([t.answers(homework)[0]]);
  expect(progress).toMatchObject([{ score: 0 }]);
  expect(await mistakes()).toEqual(ids.slice(0, -1));
  await t.goTo("04-02");
  expect(await mistakes()).toEqual([]);
});

test("ten mistakes are given at most, and none of withdrawn homework", async () => {
  const sentences = Array.from({ length: 12 }, (_, n) => [`I [see] ${n} birds.`, "새"]);
  const school = await make.school({ unit: { sentences } });
  const { answers, send } = homeworkSteps(server, school);
  const homework = await school.assign();
  await send(answers(homework, "dictation", "no"));
  expect((await call(school.student, "GET", "/me/mistakes")).body).toHaveLength(10);

  await call(school.teacher, "DELETE", `/assignments/${homework.id}`);
  expect((await call(school.student, "GET", "/me/mistakes")).body).toEqual([]);
  const path = `/assignments/${homework.id}`;
  expect(await call(school.student, "GET", path)).toMatchObject({
    status: 404,
    body: { code: "homework_withdrawn" },
  });
  expect((await call((await make.school()).student, "GET", path)).body.code).toBe("not_found");
});
