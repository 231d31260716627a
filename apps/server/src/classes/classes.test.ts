import { afterAll, beforeEach, expect, test } from "vitest";
import { startTestServer } from "../../test/support/test-server";
import { enrol, unenrol } from "./roster";
import { setTeacher } from "./teachers";

const START = "2027-03-10T03:00:00Z";
const server = await startTestServer({ time: START });
const { make, call, context } = server;
afterAll(server.close);
beforeEach(() => server.setTime(START));

const send = (student, ...attempts) => call(student, "POST", "/attempts", { attempts });
const view = async (school, path) =>
  (await call(school.teacher, "GET", `/classes/${school.class.id}/${path}`)).body;
const dictate = (school, assignment, index, text = school.unit.sentences[index].english) =>
  make.attempt(assignment, "dictation", school.unit.sentences[index], text);
const move = (change, group, student) =>
  change(context.db, { classId: group.id, studentId: student.id }, context.now());

test("figures with two classes, two assignments on a day, a late joiner and a leaver", async () => {
  const academy = await make.academy();
  const [kim, lee] = [await make.teacher(academy), await make.teacher(academy)];
  const named = (displayName) => make.student(academy, { displayName });
  const [both, idle, joiner, leaver] = await Promise.all(["Ana", "Ben", "Cho", "Dan"].map(named));
  const reading = await make.class(kim, [both, idle, leaver], "Reading");
  const writing = await make.class(lee, [both], "Writing");
  await make.class(kim, [idle], "Summer");
  const unit = await make.unit(academy);
  const overdue = await make.assignment(kim, reading, unit, { dueDate: "2027-03-09" });
  const first = await make.assignment(kim, reading, unit);
  await make.assignment(kim, reading, unit, { activityTypes: ["vocab", "speaking"] });
  await make.assignment(kim, reading, unit, { dueDate: "2027-03-11" });
  const elsewhere = await make.assignment(lee, writing, unit);
  const answers = (assignment, count) =>
    unit.sentences
      .slice(0, count)
      .map((one) => make.attempt(assignment, "dictation", one, one.english));

  await send(both, ...answers(first, 3), ...answers(overdue, 3));
  await send(leaver, ...answers(first, 3));
  await move(unenrol, reading, leaver);
  await move(enrol, reading, joiner);
  server.setTime("2027-03-10T04:00:00Z");
  await send(joiner, ...answers(first, 1));
  await send(both, ...answers(elsewhere, 2));

  const [kims, lees] = [await call(kim, "GET", "/classes"), await call(lee, "GET", "/classes")];
  expect(kims.body).toMatchObject([
    {
      name: "Reading",
      day: "2027-03-10",
      completion: 16, // 4 of 24, rounded down
      students: [
        {
          id: both.id,
          completion: 37,
          overdueAssignmentIds: [],
          lastAnswerAt: "2027-03-10T03:00:00.000Z",
        },
        { id: idle.id, completion: 0, overdueAssignmentIds: [overdue.id], lastAnswerAt: null },
        { id: joiner.id, completion: 12, overdueAssignmentIds: [] },
      ],
    },
    {
      name: "Summer",
      completion: null,
      students: [{ completion: null, overdueAssignmentIds: [] }],
    },
  ]);
  expect(kims.body[0].today.progress).toHaveLength(2);
  expect(lees.body).toMatchObject([
    { name: "Writing", completion: 66, students: [{ completion: 66 }] },
  ]);
});

test("a student's overdue work leaves out what is finished, withdrawn or due today", async () => {
  const school = await make.school({ students: 1 });
  const past = () => school.assign({ dueDate: "2027-03-09" });
  const [first, second, finished, withdrawn] = [
    await past(),
    await past(),
    await past(),
    await past(),
  ];
  await school.assign();
  await send(school.student, ...[0, 1, 2].map((index) => dictate(school, finished, index)));
  await call(school.teacher, "DELETE", `/assignments/${withdrawn.id}`);

  const [{ students }] = (await call(school.teacher, "GET", "/classes")).body;
  expect(students[0].overdueAssignmentIds.toSorted()).toEqual([first.id, second.id].toSorted());
});

test("the overdue scope holds those who still see the work, and a past assignment holds all", async () => {
  const school = await make.school();
  const [done, behind] = school.students;
  const past = await school.assign({ dueDate: "2027-03-01" });
  await school.assign({ dueDate: "2027-03-12" });
  await send(done, ...[0, 1, 2].map((index) => dictate(school, past, index)));
  const given = async (scope) =>
    (await view(school, `progress?scope=${scope}`)).assignments.map((one) => one.studentIds.sort());
  const everyone = [[done.id, behind.id].sort()];
  expect([await given("today"), await given("overdue")]).toEqual([[], everyone]);
  server.setTime("2027-03-10T15:00:00Z");
  expect([await given("overdue"), await given(past.id)]).toEqual([[[behind.id]], everyone]);
  expect((await view(school, "progress?scope=overdue")).progress).toEqual([]);
  expect((await view(school, `progress?scope=${past.id}`)).progress).toMatchObject([
    { late: true },
  ]);
});

test("most missed groups counted wrong answers, worst first, without practice or leavers", async () => {
  const school = await make.school({ students: 5 });
  const [a, b, c, d, leaver] = school.students;
  const work = await school.assign();
  await send(a, dictate(school, work, 1, "I like"), dictate(school, work, 0, "raining"));
  await send(b, dictate(school, work, 0, "Its raining"));
  await send(c, dictate(school, work, 0, "its  raining."));
  await send(d, dictate(school, work, 0), dictate(school, work, 0, "practice"));
  await send(leaver, dictate(school, work, 2, "gone"));
  await move(unenrol, school.class, leaver);
  expect(await view(school, "missed")).toMatchObject([
    {
      item: { english: "It's raining." },
      answeredCount: 4,
      wrongCount: 3,
      wrongAnswers: [
        { answer: "Its raining", studentIds: [b.id, c.id] },
        { answer: "raining", studentIds: [a.id] },
      ],
    },
    { item: { english: "I like green tea." }, answeredCount: 1, wrongCount: 1 },
  ]);
});

test("the feed runs by arrival, shows when work was done, and pages without gaps", async () => {
  const school = await make.school({ students: 3 });
  const [online, offline, leaver] = school.students;
  const [work, more] = [await school.assign(), await school.assign()];
  const queued = [0, 1, 2, 2].map((index) => dictate(school, work, index));
  await send(online, dictate(school, more, 0, "no"));
  await send(leaver, dictate(school, work, 0));
  await move(unenrol, school.class, leaver);
  server.setTime("2027-03-10T05:00:00Z");
  await send(offline, ...queued);
  for (const id of ["recording-a", "recording-b"]) {
    const recording = { id, studentId: online.id, classId: school.class.id, assignmentId: work.id };
    const audio = {
      sentenceId: school.unit.sentences[0].id,
      filePath: id,
      durationMs: 1,
      autoScore: 80,
    };
    const state = { status: "submitted", commentSeen: 0, createdAt: context.now().toISOString() };
    await context.db
      .insertInto("recordings")
      .values({ ...recording, ...audio, ...state })
      .execute();
  }

  const feed = await view(school, "activity");
  expect(feed).toMatchObject([
    { kind: "recording", id: "recording-b", score: 80 },
    { kind: "recording", id: "recording-a" },
    { kind: "answer", practice: true },
    {
      kind: "finished",
      score: 100,
      doneAt: "2027-03-10T03:00:00.000Z",
      receivedAt: "2027-03-10T05:00:00.000Z",
    },
    { kind: "answer", practice: false },
    { kind: "answer", practice: false },
    { kind: "answer", practice: false },
    { kind: "answer", studentId: online.id, answer: "no", correct: false },
  ]);
  for (const [index, { id }] of feed.entries()) {
    expect(await view(school, `activity?limit=2&before=${id}`)).toEqual(
      feed.slice(index + 1, index + 3),
    );
  }
  expect(await view(school, `activity?scope=${more.id}`)).toEqual(feed.slice(-1));
});

test("the feed shows an activity's last answer beside its finish, as both now stand", async () => {
  const school = await make.school();
  const assignment = await school.assign();
  const last = dictate(school, assignment, 2, "no");
  await send(school.student, dictate(school, assignment, 0), dictate(school, assignment, 1), last);
  expect(await view(school, "activity?limit=2")).toMatchObject([
    { kind: "finished", score: 67 },
    { kind: "answer", answer: "no", correct: false, score: 0 },
  ]);
  await call(school.teacher, "POST", `/assignments/${assignment.id}/accepted-answers`, last);
  expect(await view(school, "activity?limit=2")).toMatchObject([
    { kind: "finished", score: 100 },
    { kind: "answer", correct: true, accepted: true },
  ]);
});

test("most missed counts each student once, and under Overdue those who were on time too", async () => {
  const school = await make.school();
  const [onTime, behind] = school.students;
  const twice = [await school.assign(), await school.assign()];
  for (const assignment of twice) {
    await send(
      onTime,
      ...[0, 1, 2].map((index) => dictate(school, assignment, index, index ? undefined : "no")),
    );
    await send(behind, dictate(school, assignment, 0));
  }
  const wrongAnswers = [{ studentIds: [onTime.id], assignmentIds: twice.map(({ id }) => id) }];
  const missed = [{ answeredCount: 2, wrongCount: 1, wrongAnswers }];
  expect(await view(school, "missed")).toMatchObject(missed);
  server.setTime("2027-03-11T00:00:00Z");
  expect(await view(school, "missed?scope=overdue")).toMatchObject(missed);
  server.setTime(START);
});

test("most missed under Overdue reads the latest twelve assignments", async () => {
  const school = await make.school();
  for (let day = 10; day <= 22; day++) {
    const assignment = await school.assign({ dueDate: `2027-02-${day}` });
    if (day <= 11) await send(school.student, dictate(school, assignment, day - 10, "no"));
  }
  expect(await view(school, "missed?scope=overdue")).toMatchObject([
    { item: { id: school.unit.sentences[1].id } },
  ]);
});

test("the overdue feed pages back through work that is months apart", async () => {
  const school = await make.school();
  const arrivals = ["2026-01-05", "2026-12-20", "2027-02-20", "2027-03-01", "2027-03-09"];
  for (const day of arrivals) {
    server.setTime(`${day}T03:00:00Z`);
    await send(school.student, dictate(school, await school.assign(), 0));
  }
  server.setTime(START);

  const feed = await view(school, "activity?scope=overdue");
  expect(feed.map((entry) => entry.receivedAt.slice(0, 10))).toEqual(arrivals.toReversed());
  for (const limit of [1, 2, 3]) {
    const page = `activity?scope=overdue&limit=${limit}`;
    expect(await view(school, page)).toEqual(feed.slice(0, limit));
    for (const [index, { id }] of feed.entries()) {
      expect(await view(school, `${page}&before=${id}`)).toEqual(
        feed.slice(index + 1, index + 1 + limit),
      );
    }
  }
});

test("a class's assignments page from the latest due date back, without withdrawn ones", async () => {
  const school = await make.school();
  const made = [];
  for (const day of ["08", "09", "09", "12"])
    made.push(await school.assign({ dueDate: `2027-03-${day}` }));
  await call(school.teacher, "DELETE", `/assignments/${made[3].id}`);
  const [first] = await view(school, "assignments?limit=1");
  const rest = await view(school, `assignments?before=${first.id}`);
  expect([first, ...rest].map((one) => one.dueDate)).toEqual([
    "2027-03-09",
    "2027-03-09",
    "2027-03-08",
  ]);
  expect((await view(school, `progress?scope=${made[3].id}`)).code).toBe("not_found");
});

test.each(["assignments", "progress", "missed", "activity"])(
  "%s follows the current teacher",
  async (path) => {
    const school = await make.school();
    const successor = await make.teacher(school.academy);
    await setTeacher(context.db, school.class.id, successor.id);
    expect((await view(school, path)).code).toBe("forbidden");
    expect((await call(successor, "GET", `/classes/${school.class.id}/${path}`)).status).toBe(200);
  },
);

test.each(["progress", "missed", "activity"])(
  "%s refuses another class's assignment",
  async (path) => {
    const [school, other] = [await make.school(), await make.school()];
    expect((await view(school, `${path}?scope=${(await other.assign()).id}`)).code).toBe(
      "not_found",
    );
  },
);
