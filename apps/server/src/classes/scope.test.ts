import { afterAll, expect, test } from "vitest";
import { startTestServer } from "../../test/support/test-server";

const server = await startTestServer({ time: "2027-03-10T03:00:00Z" });
const { make, call, context } = server;
afterAll(server.close);

const view = async (school, path) =>
  (await call(school.teacher, "GET", `/classes/${school.class.id}/${path}`)).body;
const overviews = async (school) => (await call(school.teacher, "GET", "/classes")).body;
const idsOf = (entries) => entries.map(({ id }) => id);
const dictate = (school, student, work, text) =>
  call(student, "POST", "/attempts", {
    attempts: [make.attempt(work, "dictation", school.unit.sentences[0], text)],
  });

test("a class with nothing due today carries its next day's homework, and no completion", async () => {
  const school = await make.school();
  const [withdrawn, first, second] = [
    await school.assign({ dueDate: "2027-03-11" }),
    await school.assign({ dueDate: "2027-03-12" }),
    await school.assign({ dueDate: "2027-03-12" }),
  ];
  await school.assign({ dueDate: "2027-03-15" });
  await call(school.teacher, "DELETE", `/assignments/${withdrawn.id}`);
  await dictate(school, school.student, first, "It's raining.");
  const later = await make.class(school.teacher, school.students, "zz Later");
  const laters = await make.assignment(school.teacher, later, school.unit, {
    dueDate: "2027-04-01",
  });

  const [own, other] = await overviews(school);
  expect(own).toMatchObject({ completion: null, next: { progress: [{ itemsDone: 1 }] } });
  expect(idsOf(own.next.assignments).sort()).toEqual(idsOf([first, second]).sort());
  expect(idsOf(other.next.assignments)).toEqual([laters.id]);

  await school.assign();
  expect((await overviews(school))[0].next).toBeUndefined();
  expect((await view(school, "progress?scope=next")).progress).toEqual(own.next.progress);
});

test("a disabled student counts in no figure, and is back once enabled", async () => {
  const school = await make.school();
  const [stays, disabled] = school.students;
  const work = await school.assign();
  await dictate(school, stays, work, "It's raining.");
  await dictate(school, disabled, work, "wrong");
  const seen = async (active) => {
    await context.db.updateTable("users").set({ active }).where("id", "=", disabled.id).execute();
    const [{ students, today }] = await overviews(school);
    const lists = [students, today.assignments[0].studentIds, today.progress];
    return [...lists, await view(school, "activity"), await view(school, "missed")].map(
      (list) => list.length,
    );
  };
  expect(await seen(0)).toEqual([1, 1, 1, 1, 0]);
  expect(await seen(1)).toEqual([2, 2, 2, 2, 1]);
});

test("a class's assignments page outwards from today", async () => {
  const school = await make.school();
  const due = {};
  for (const day of ["08", "09", "10", "11", "12"]) {
    due[day] = (await school.assign({ dueDate: `2027-03-${day}` })).id;
  }
  const listed = async (query) => idsOf(await view(school, `assignments?${query}`));
  expect(await listed("due=upcoming&limit=2")).toEqual([due[10], due[11]]);
  expect(await listed(`due=upcoming&before=${due[11]}`)).toEqual([due[12]]);
  expect(await listed("due=past")).toEqual([due["09"], due["08"]]);
});
