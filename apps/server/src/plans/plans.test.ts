import { afterAll, expect, test, vi } from "vitest";
import { homeworkSteps } from "../../test/support/homework-steps";
import { startTestServer } from "../../test/support/test-server";

// A Wednesday.
const server = await startTestServer({ time: "2027-03-10T03:00:00Z" });
const { make, call } = server;
afterAll(server.close);

async function planner(unitCount = 3) {
  const school = await make.school();
  const second = await make.class(school.teacher, [school.students[1]]);
  const units = [school.unit];
  while (units.length < unitCount) {
    units.push(await make.unit(school.academy, { title: `Unit ${units.length + 1}` }));
  }
  const request = {
    classIds: [school.class.id, second.id],
    unitIds: units.map(({ id }) => id),
    activityTypes: ["dictation", "vocab"],
    firstDate: "2027-03-10",
    weekdays: [1, 3, 5],
  };
  const steps = homeworkSteps(server, school);
  return {
    ...{ school, second, units, request, ...steps },
    plan: (changes) => call(school.teacher, "POST", "/plans", { ...request, ...changes }),
    change: (changes) =>
      call(school.teacher, "PATCH", `/classes/${school.class.id}/assignments`, { changes }),
    dueDates: async (query) => (await steps.today(undefined, query)).map((one) => one.dueDate),
  };
}

test("each class gets the units in order on its lesson days, holidays skipped", async () => {
  const t = await planner();
  expect((await t.plan({ skipDates: ["2027-03-12"] })).body).toHaveLength(6);
  expect(await t.today()).toMatchObject([
    { title: "Rainy Days", dueDate: "2027-03-10", activityTypes: ["vocab", "dictation"] },
    { title: "Unit 2", dueDate: "2027-03-15" },
    { title: "Unit 3", dueDate: "2027-03-17" },
  ]);
  expect(await t.today(t.school.students[1])).toHaveLength(6);
});

test("repeating a plan, even at once, makes nothing new, and its id is not another's to use", async () => {
  const [t, other] = [await planner(), await planner()];
  const classIds = t.request.classIds.toReversed();
  const replies = await Promise.all([t.plan({ id: "term" }), t.plan({ id: "term", classIds })]);
  expect(replies[1].body).toEqual(replies[0].body);
  expect((await t.plan({ id: "term", weekdays: [2] })).body.code).toBe("id_in_use");
  expect((await other.plan({ id: "term" })).body.code).toBe("id_in_use");
  expect([await t.dueDates(), await other.dueDates()].map(({ length }) => length)).toEqual([3, 0]);
});

test("a plan that is refused for any part makes nothing", async () => {
  const [t, other] = [await planner(), await planner()];
  const wordless = await make.unit(t.school.academy, { title: "Songs", words: [] });
  const { classIds, unitIds } = t.request;
  const refusals = [
    [{ unitIds: [...unitIds, wordless.id] }, "empty_activity"],
    [{ unitIds: [...unitIds, other.school.unit.id] }, "not_found"],
    [{ classIds: [...classIds, other.school.class.id] }, "forbidden"],
    [{ unitIds: Array(251).fill(unitIds[0]) }, "plan_too_large"],
    [{ firstDate: "9999-12-30" }, "bad_request"],
    [{ firstDate: "0000-01-01" }, "bad_request"],
    [{ weekdays: [0] }, "bad_request"],
  ];
  for (const [changes, code] of refusals) {
    expect((await t.plan({ ...changes, id: "retried" })).body.code).toBe(code);
  }
  expect(await t.today()).toEqual([]);
  const largest = await t.plan({ id: "retried", unitIds: Array(250).fill(unitIds[0]) });
  expect(largest.body).toHaveLength(500);
});

test("each screen hears of a plan once", async () => {
  const t = await planner();
  const users = [t.school.teacher, t.school.students[1]];
  const screens = await Promise.all(users.map(server.connect));
  const heard = () => screens.map((screen) => screen.heard.map(({ event }) => event));
  const once = [["classes:changed"], ["homework:changed"]];
  // The first plan also delivers whatever making the school left waiting.
  await t.plan();
  await vi.waitFor(() => expect(heard().every((events) => events.length > 0)).toBe(true));
  await Promise.all(screens.map((screen) => screen.join(t.school.class)));
  for (const screen of screens) screen.heard.length = 0;
  await t.plan();
  await vi.waitFor(() => expect(heard()).toEqual(once));
  await Promise.all(screens.map((screen) => screen.join(t.school.class)));
  expect(heard()).toEqual(once);
});

test("a student can ask for the coming days alone, and still learns what is next", async () => {
  const t = await planner(4);
  await t.plan({ weekdays: [3] });
  expect(await t.dueDates("?days=7")).toEqual(["2027-03-10", "2027-03-17", "2027-03-24"]);
  expect(await t.dueDates("?days=30")).toHaveLength(4);
});

test("a class's plans say what it has, how it is usually planned and what is to come", async () => {
  const t = await planner();
  await t.plan({ id: "march", firstDate: "2027-03-08", skipDates: ["2027-03-12"] });
  const plans = await t.ofClass("plans");
  expect(plans).toMatchObject({
    last: { title: "Unit 3" },
    weekdays: [1, 3, 5],
    upcoming: [{ dueDate: "2027-03-10", planId: "march" }, { dueDate: "2027-03-15" }],
  });
  expect(plans.plans).toEqual([{ id: "march", weekdays: [1, 3, 5], skipDates: ["2027-03-12"] }]);
  expect(plans.units).toContainEqual({ unitId: t.school.unit.id, dueDate: "2027-03-08" });
});

test("the rest of a plan moves or is withdrawn all at once, for one class, and can go back", async () => {
  const t = await planner();
  const { body: planned } = await t.plan({ id: "april", classIds: [t.school.class.id] });
  const [, second, third] = planned;
  const shift = [
    { id: second.id, dueDate: "2027-03-15" },
    { id: third.id, dueDate: "2027-03-17" },
  ];
  const elsewhere = await make.assignment(t.school.teacher, t.second, t.school.unit);
  expect((await t.change([...shift, { id: elsewhere.id, withdrawn: true }])).status).toBe(404);
  expect(await t.dueDates()).toEqual(["2027-03-10", "2027-03-12", "2027-03-15"]);
  await t.change(shift);
  expect(await t.dueDates()).toEqual(["2027-03-10", "2027-03-15", "2027-03-17"]);

  await t.change(planned.map(({ id }) => ({ id, withdrawn: true })));
  const retry = await t.plan({ id: "april", classIds: [t.school.class.id] });
  expect([retry.body.code, await t.dueDates()]).toEqual(["already_withdrawn", []]);
  await t.change(planned.map(({ id, dueDate }) => ({ id, dueDate, withdrawn: false })));
  expect(await t.dueDates()).toEqual(["2027-03-10", "2027-03-12", "2027-03-15"]);
});

test("a unit can be read before it is assigned", async () => {
  const { teacher, unit } = await make.school();
  expect((await call(teacher, "GET", `/units/${unit.id}`)).body).toMatchObject({
    words: [{ english: "rain", translation: "비" }, { english: "umbrella" }],
    sentences: unit.sentences.map(({ english }) => ({ english })),
  });
});
