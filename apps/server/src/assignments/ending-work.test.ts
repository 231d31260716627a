import { afterAll, beforeEach, describe, expect, test } from "vitest";
import { homeworkSteps } from "../../test/support/homework-steps";
import { startTestServer } from "../../test/support/test-server";
import { enrol } from "../classes/roster";

const START = "2027-03-10T03:00:00Z";
const server = await startTestServer({ time: START });
const { make, call, context } = server;
afterAll(server.close);
beforeEach(() => server.setTime(START));

async function assigned(changes = {}) {
  const school = await make.school();
  const activityTypes = ["dictation", "composition"];
  const assignment = await school.assign({ activityTypes, ...changes });
  const path = `/assignments/${assignment.id}`;
  const studentId = school.student.id;
  return {
    ...{ school, assignment, path, studentId, ...homeworkSteps(server, school) },
    act: (action, fields = {}) =>
      call(school.teacher, "POST", `${path}/${action}`, { studentId, ...fields }),
    undo: (action, fields = {}) => {
      const query = new URLSearchParams({ studentId, ...fields });
      return call(school.teacher, "DELETE", `${path}/${action}?${query}`);
    },
  };
}
const NOTHING = { wrongItems: [], hardSentences: [], trend: [] };

describe("excusing", () => {
  test("an excused child's work leaves Today and every figure, and the undo brings it back", async () => {
    const t = await assigned();
    const [, other] = t.school.students;
    await t.send([...t.answers(t.assignment), ...t.answers(t.assignment, "composition")], other);
    await t.send(t.answers(t.assignment, "dictation", "no"));
    const views = () =>
      Promise.all([t.today(), t.liveClass(), t.ofClass("missed"), t.report(), t.gradebookRow()]);
    const before = await views();

    expect((await t.act("excuse")).status).toBe(200);
    const [today, live, missed, report, row] = await views();
    expect([today, live.completion, missed]).toEqual([[], 100, []]);
    expect(live.today.assignments).toMatchObject([
      { studentIds: [other.id], adjustments: [{ studentId: t.studentId, excused: true }] },
    ]);
    expect(report).toMatchObject(NOTHING);
    expect(row).toMatchObject({ assigned: 0, completion: null, cells: [{ outcome: "excused" }] });

    await t.undo("excuse");
    const [todayAgain, liveAgain, ...others] = await views();
    expect([todayAgain, liveAgain.completion, ...others]).toEqual(before.with(1, 75));
  });

  test("with one activity excused, finishing the others finishes the homework", async () => {
    const t = await assigned({ dueDate: "2027-03-09" });
    await t.send(t.answers(t.assignment, "composition", "no").slice(0, 1));
    await t.act("excuse", { activityType: "composition" });
    expect(await t.today()).toMatchObject([
      { itemsDone: 0, itemsTotal: 3, excusedActivities: ["composition"] },
    ]);
    expect(await t.ofClass("activity?scope=overdue")).toEqual([]);
    expect(await t.ofClass("missed?scope=overdue")).toEqual([]);
    expect(await t.report()).toMatchObject(NOTHING);

    await t.send(t.answers(t.assignment));
    server.setTime("2027-03-10T15:00:00Z");
    expect(await t.today()).toEqual([]);
    expect(await t.gradebookRow()).toMatchObject({ completion: 100, averageScore: 100 });

    await t.undo("excuse", { activityType: "composition" });
    expect(await t.today()).toMatchObject([{ overdue: true, itemsDone: 4, itemsTotal: 6 }]);
  });

  test("excusing the only activity left finishes it in the live view at once", async () => {
    const t = await assigned();
    await t.send(t.answers(t.assignment));
    await t.act("excuse", { activityType: "composition" });
    const { completion, students } = await t.liveClass();
    expect(completion).toBe(33);
    expect(students.find(({ id }) => id === t.studentId).completion).toBe(100);
  });

  test("excusing every activity excuses the assignment, and each undo goes back one step", async () => {
    const t = await assigned();
    await t.act("excuse", { activityType: "composition" });
    for (const last of [{ activityType: "dictation" }, {}]) {
      await t.act("excuse", last);
      expect((await t.gradebookRow()).cells).toMatchObject([{ outcome: "excused" }]);
      await t.undo("excuse", last);
      expect(await t.today()).toMatchObject([{ activities: [{ activityType: "dictation" }] }]);
    }
  });

  test("answers that arrive after an excusal are stored, and don't put it back on Today", async () => {
    const t = await assigned({ activityTypes: ["dictation"] });
    const offline = t.answers(t.assignment);
    await t.act("excuse");
    expect((await t.send(offline)).results).toMatchObject(Array(3).fill({ status: "accepted" }));
    expect(await t.today()).toEqual([]);
    await t.undo("excuse");
    expect(await t.today()).toMatchObject([{ latestScore: 100 }]);
  });

  test("a stranger, or an activity that was not assigned, is refused", async () => {
    const t = await assigned();
    expect((await t.act("excuse", { studentId: t.school.teacher.id })).status).toBe(404);
    expect((await t.act("excuse", { activityType: "vocab" })).status).toBe(400);
  });
});

describe("a later date", () => {
  test("it is the child's own on Today, in the live view and for lateness", async () => {
    const t = await assigned({ dueDate: "2027-03-09" });
    await t.send(t.answers(t.assignment));
    await t.act("extend", { dueDate: "2027-03-10" });
    expect(await t.today()).toMatchObject([
      { dueDate: "2027-03-10", overdue: false, activities: [{ late: false, revision: 4 }, {}] },
    ]);
    const live = await t.liveClass();
    expect(live).toMatchObject({
      completion: 50,
      today: { assignments: [{ studentIds: [t.studentId] }] },
    });
    expect(live.students.flatMap((one) => one.overdueAssignmentIds)).toHaveLength(1);

    await t.undo("extend");
    expect(await t.today()).toMatchObject([{ overdue: true, activities: [{ late: true }, {}] }]);
  });

  test("it outlasts a change of the class's date, unless that is later still", async () => {
    const t = await assigned();
    expect((await t.act("extend", { dueDate: "2027-03-10" })).body.code).toBe("not_later");
    await t.act("extend", { dueDate: "2027-03-15" });
    const own = [];
    for (const dueDate of ["2027-03-12", "2027-03-20", "2027-03-11"]) {
      await call(t.school.teacher, "PATCH", t.path, { dueDate });
      own.push((await t.today(t.school.student, "?due=upcoming"))[0].dueDate);
    }
    expect(own).toEqual(["2027-03-15", "2027-03-20", "2027-03-15"]);
  });
});

describe("closing", () => {
  test("it leaves Today, keeps its scores, counts as not done, and can be reopened", async () => {
    const t = await assigned({ dueDate: "2027-03-09" });
    await t.send(t.answers(t.assignment));
    const before = await t.today();
    expect((await call(t.school.teacher, "POST", `${t.path}/close`)).body.closed).toBe(true);
    expect(await t.today()).toEqual([]);
    expect((await t.liveClass()).students.flatMap((one) => one.overdueAssignmentIds)).toEqual([]);
    expect((await t.gradebookRow()).cells).toMatchObject([
      { outcome: "missed", score: 100, completion: 50 },
    ]);
    await t.undo("close");
    expect(await t.today()).toEqual(before);
  });

  test("answers made before it count when they arrive, and later ones are practice", async () => {
    const t = await assigned();
    const offline = t.answers(t.assignment);
    server.setTime("2027-03-10T04:00:00Z");
    await t.act("close");
    server.setTime("2027-03-10T05:00:00Z");
    await t.act("close");
    const { results } = await t.send([...offline, ...t.answers(t.assignment, "composition", "no")]);
    expect(results).toMatchObject(Array(6).fill({ status: "accepted" }));
    expect(await t.gradebookRow()).toMatchObject({ completion: 50, averageScore: 100 });
    expect([await t.today(), await t.ofClass("missed")]).toEqual([[], []]);
  });

  test("a joiner gets closed work only once it is reopened", async () => {
    const t = await assigned();
    await t.act("close");
    const joiner = await make.student(t.school.academy);
    await enrol(context.db, { classId: t.school.class.id, studentId: joiner.id }, context.now());
    expect(await t.gradebookRow(joiner)).toMatchObject({ cells: [] });
    await t.undo("close");
    expect(await t.today(joiner)).toHaveLength(1);
  });
});

test("withdrawn work counts in no report, can't be assigned again by its id, and can be restored", async () => {
  const t = await assigned();
  await t.send(t.answers(t.assignment, "dictation", "no"));
  const before = await Promise.all([t.today(), t.report()]);
  await call(t.school.teacher, "DELETE", t.path);
  expect(await t.report()).toMatchObject({ ...NOTHING, assignments: [] });
  expect((await t.ofClass("gradebook")).assignments).toEqual([]);
  const retry = await call(t.school.teacher, "POST", "/assignments", t.assignment);
  expect([retry.status, retry.body.code]).toEqual([409, "already_withdrawn"]);
  await t.act("restore");
  expect(await Promise.all([t.today(), t.report()])).toEqual(before);
});
