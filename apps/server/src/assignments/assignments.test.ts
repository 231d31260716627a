import { afterAll, beforeEach, describe, expect, test } from "vitest";
import { startSession } from "../accounts/sessions";
import { enrol, unenrol } from "../classes/roster";
import { recordAttempts } from "../progress/record-attempts";
import { holding, overlap } from "../../test/support/overlap";
import { startTestServer } from "../../test/support/test-server";

// 01:00 on 10 March in Seoul, and still 9 March in UTC.
const START = "2027-03-09T16:00:00Z";
const server = await startTestServer({ time: START });
const { make, call, context } = server;
afterAll(server.close);
beforeEach(() => server.setTime(START));

const list = async (student, query = "") =>
  (await call(student, "GET", `/assignments${query}`)).body;
const dueDates = async (student, query) => (await list(student, query)).map((one) => one.dueDate);
const finish = (school, assignment, type = "dictation", text = undefined) =>
  call(school.student, "POST", "/attempts", {
    attempts: school.unit.sentences.map((one) =>
      make.attempt(assignment, type, one, text ?? one.english),
    ),
  });
const requestFor = (school, changes) => ({
  classId: school.class.id,
  unitId: school.unit.id,
  activityTypes: ["speaking", "vocab"],
  dueDate: "2027-03-10",
  ...changes,
});
const assign = (school, changes) =>
  call(school.teacher, "POST", "/assignments", requestFor(school, changes));

describe("assigning", () => {
  test("every student of the class gets the unit's title and activities, in teaching order", async () => {
    const school = await make.school({ students: 4 });
    await assign(school);
    for (const student of school.students) {
      expect(await list(student, "?due=today")).toMatchObject([
        {
          title: "Rainy Days",
          className: school.class.name,
          itemsDone: 0,
          itemsTotal: 5,
          activities: [
            { activityType: "vocab", itemsTotal: 2, status: "notStarted" },
            { activityType: "speaking", itemsTotal: 3, status: "notStarted" },
          ],
        },
      ]);
    }
  });

  test("repeating an id, even at once, makes no second assignment", async () => {
    const [school, other] = [await make.school(), await make.school()];
    const replies = await Promise.all([1, 2, 3].map(() => assign(school, { id: "tapped-thrice" })));
    expect(replies.map(({ body }) => body)).toEqual(Array(3).fill(replies[0].body));
    expect(await list(school.student)).toHaveLength(1);
    expect((await assign(other, { id: "tapped-thrice" })).status).toBe(409);
  });

  test("an empty activity, a reserved id, and another's class or unit are refused", async () => {
    const [school, other] = [await make.school({ unit: { words: [] } }), await make.school()];
    expect((await assign(school)).body).toEqual({
      code: "empty_activity",
      message: 'The unit "Rainy Days" has no words',
    });
    expect((await assign(other, { id: "today" })).status).toBe(400);
    expect((await assign(other, { dueDate: "2027-02-30" })).status).toBe(400);
    expect((await assign(school, { classId: other.class.id })).status).toBe(403);
    expect((await assign(school, { unitId: other.unit.id })).status).toBe(404);
    expect([await list(school.student), await list(other.student)]).toEqual([[], []]);
  });

  test("items are fixed when assigned, while the textbook's list follows the import", async () => {
    const school = await make.school();
    const { id } = (await assign(school)).body;
    const retired = school.unit.sentences[0].id;
    await context.db.updateTable("items").set({ retired: 1 }).where("id", "=", retired).execute();
    expect((await call(school.student, "GET", `/assignments/${id}`)).body).toMatchObject({
      words: school.unit.words,
      sentences: school.unit.sentences,
    });
    expect((await call(school.teacher, "GET", "/textbooks")).body).toMatchObject([
      { title: "Everyday English", units: [{ order: 1, wordCount: 2, sentenceCount: 2 }] },
    ]);
  });
});

describe("Today", () => {
  test("today is the academy's date, and holds unfinished overdue work", async () => {
    const school = await make.school();
    for (const dueDate of ["2027-03-17", "2027-03-10", "2027-03-09"])
      await school.assign({ dueDate });
    expect(await list(school.student, "?due=today")).toMatchObject([
      { dueDate: "2027-03-09", overdue: true },
      { dueDate: "2027-03-10", overdue: false },
    ]);
    expect(await dueDates(school.student, "?due=upcoming")).toEqual(["2027-03-17"]);
    expect(await list(school.student)).toHaveLength(3);
  });

  test("overdue work finished today stays until midnight, and early work until it is due", async () => {
    const school = await make.school();
    for (const dueDate of ["2027-03-01", "2027-03-11"])
      await finish(school, await school.assign({ dueDate }));
    server.setTime("2027-03-10T14:59:59Z");
    expect(await dueDates(school.student)).toEqual(["2027-03-01", "2027-03-11"]);
    server.setTime("2027-03-10T15:00:00Z");
    expect(await dueDates(school.student)).toEqual(["2027-03-11"]);
  });

  test("the latest score is that of the activity finished last", async () => {
    const school = await make.school();
    const assignment = await school.assign({ activityTypes: ["dictation", "composition"] });
    await finish(school, assignment, "composition");
    server.setTime("2027-03-09T17:00:00Z");
    await finish(school, assignment, "dictation", "no");
    expect(await list(school.student)).toMatchObject([{ latestScore: 0, itemsDone: 6 }]);
  });
});

describe("joining and leaving", () => {
  const move = (change, school, student) =>
    change(context.db, { classId: school.class.id, studentId: student.id }, context.now());

  test("a joiner gets what is due from that day on, then everything new whatever its date", async () => {
    const school = await make.school();
    for (const dueDate of ["2027-03-09", "2027-03-10", "2027-03-12"])
      await school.assign({ dueDate });
    const joiner = await make.student(school.academy);
    expect([await move(enrol, school, joiner), await move(enrol, school, joiner)]).toEqual([
      true,
      false,
    ]);
    await school.assign({ dueDate: "2027-03-01" });
    expect(await dueDates(joiner)).toEqual(["2027-03-01", "2027-03-10", "2027-03-12"]);
  });

  test("a leaver sees nothing, and on rejoining has their history but not what they missed", async () => {
    const school = await make.school();
    const done = await school.assign();
    await finish(school, done);
    await move(unenrol, school, school.student);
    for (const dueDate of ["2027-03-08", "2027-03-12"]) await school.assign({ dueDate });
    expect(await list(school.student)).toEqual([]);
    expect((await call(school.student, "GET", `/assignments/${done.id}`)).status).toBe(404);
    await move(enrol, school, school.student);
    expect(await list(school.student)).toMatchObject([
      { dueDate: "2027-03-10", latestScore: 100 },
      { dueDate: "2027-03-12" },
    ]);
  });

  test.runIf(process.env.TEST_DATABASE_URL)(
    "homework stays with a rejoiner whose first answer to it is just arriving",
    async () => {
      const school = await make.school();
      const { student } = school;
      const assignment = await school.assign({ dueDate: "2027-03-11" });
      const attempts = [make.attempt(assignment, "dictation", school.unit.sentences[0], "Hello")];
      await move(unenrol, school, student);
      server.setTime("2027-03-12T03:00:00Z");
      await overlap(
        context.db,
        holding("homework", { assignmentId: assignment.id }),
        () => recordAttempts(context, student, attempts),
        () => move(enrol, school, student),
      );
      const back = { ...student, ...(await startSession(context, student)) };
      expect(await list(back)).toMatchObject([{ id: assignment.id, itemsDone: 1 }]);
    },
  );

  test("an assignment created as a student joins reaches them either way", async () => {
    const school = await make.school();
    const joiners = await Promise.all([1, 2, 3, 4].map(() => make.student(school.academy)));
    await Promise.all(joiners.flatMap((joiner) => [move(enrol, school, joiner), school.assign()]));
    for (const joiner of joiners) expect(await list(joiner)).toHaveLength(4);
  });
});

describe("changing", () => {
  test("a new due date recomputes lateness and raises the revision", async () => {
    const school = await make.school();
    const assignment = await school.assign({ dueDate: "2027-03-09" });
    expect((await finish(school, assignment)).body.progress).toMatchObject([
      { late: true, revision: 3 },
    ]);
    const joiner = await make.student(school.academy);
    await enrol(context.db, { classId: school.class.id, studentId: joiner.id }, context.now());
    const moveTo = (dueDate) =>
      call(school.teacher, "PATCH", `/assignments/${assignment.id}`, { dueDate });

    expect((await moveTo("2027-03-12")).body.dueDate).toBe("2027-03-12");
    expect((await list(school.student))[0].activities).toMatchObject([
      { late: false, revision: 4 },
    ]);
    expect(await dueDates(joiner)).toEqual(["2027-03-12"]);
    await moveTo("2027-03-05");
    expect((await list(school.student))[0].activities).toMatchObject([{ late: true, revision: 5 }]);
    server.setTime("2027-03-10T15:00:00Z");
    expect(await list(school.student)).toEqual([]);
    expect(await dueDates(school.students[1])).toEqual(["2027-03-05"]);
  });

  test("only the class's teacher withdraws, and a withdrawn assignment is gone from view", async () => {
    const school = await make.school();
    const path = `/assignments/${(await school.assign()).id}`;
    const colleague = await make.teacher(school.academy);
    expect((await call(colleague, "DELETE", path)).status).toBe(403);
    expect((await call(colleague, "PATCH", path, { dueDate: "2027-03-11" })).status).toBe(403);
    expect((await call(school.teacher, "DELETE", path)).status).toBe(200);
    expect((await call(school.teacher, "DELETE", path)).status).toBe(200);
    expect((await call(school.teacher, "PATCH", path, { dueDate: "2027-03-11" })).status).toBe(404);
    expect((await call(school.student, "GET", path)).status).toBe(404);
    expect(await list(school.student)).toEqual([]);
  });
});
