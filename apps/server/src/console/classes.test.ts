import { afterAll, beforeEach, expect, test, vi } from "vitest";
import { rowsOf, runAdmin } from "../../test/support/admin/admin-console";
import { addHistory } from "../../test/support/admin/history";
import { middayZone } from "../../test/support/midday-zone";
import { startTestServer } from "../../test/support/test-server";
import { academyDay, addDays } from "@english-homework/core";

const server = await startTestServer();
afterAll(server.close);
const { make } = server;

let school, desk, today;
beforeEach(async () => {
  server.setTime(undefined);
  school = await make.school({ timeZone: middayZone() });
  desk = await make.admin(school.academy);
  today = academyDay(Date.now(), school.academy.timeZone);
});
const api = (method, path, body) => server.call(desk, method, `/admin/api${path}`, body);
const seenBy = async (user, path) => (await server.call(user, "GET", path)).body;
const command = (...args) => runAdmin(server.data.env, ...args);
const idsOf = (rows) => rows.map(({ id }) => id).sort();
const eventually = (check) => vi.waitFor(check, { timeout: 20_000 });

test("a whole class moves in one step or not at all, and can leave out today's homework", async () => {
  const pine = await make.class(school.teacher, [], "Pine");
  await school.assign();
  await make.assignment(school.teacher, pine, school.unit);
  const later = await make.assignment(school.teacher, pine, school.unit, {
    dueDate: addDays(today, 1),
  });
  const move = (students) =>
    api("POST", `/classes/${school.class.id}/move`, {
      ...{ studentIds: idsOf(students), toClassId: pine.id, skipToday: true },
    });
  const inPine = () => seenBy(desk, `/admin/api/classes/${pine.id}/students`);

  const outsider = await make.student(school.academy);
  expect((await move([...school.students, outsider])).body.code).toBe("not_in_class");
  expect(await inPine()).toEqual([]);

  for (const status of [204, 204]) expect((await move(school.students)).status).toBe(status);
  expect(idsOf(await inPine())).toEqual(idsOf(school.students));
  expect(idsOf(await seenBy(school.student, "/assignments"))).toEqual([later.id]);
  expect(await seenBy(desk, "/admin/api/log")).toHaveLength(2);
});

test("the move command says what it did", async () => {
  await make.class(school.teacher, [], "Pine");
  const move = () =>
    command("move", school.student.loginId, "--from", school.class.name, "--to", "pine");
  expect((await move()).stdout).toContain(`has moved from ${school.class.name} to Pine`);
  expect((await move()).stdout).toContain("was already in Pine");
});

test("a co-teacher has the lead's rights and events, until they are removed", async () => {
  const { teacher: lead, student, class: group } = school;
  const colleague = await make.teacher(school.academy);
  const change = (name, { loginId }) => command(name, loginId, "--class", group.name);
  await change("add-teacher", colleague);
  const links = [await server.connect(lead), await server.connect(colleague)];
  for (const link of links) expect(await link.join(group)).toEqual({ ok: true });
  const [ofLead, ofColleague] = links.map((link) => () => link.heard.map(({ event }) => event));

  const recording = await addHistory(server, school, student, "an answer");
  const events = ["classes:changed", "progress:updated", "recording:changed"];
  await eventually(() => expect(ofColleague()).toEqual(expect.arrayContaining(events)));
  const requests = [
    ["GET", `/classes/${group.id}/gradebook`],
    ["GET", `/students/${student.id}/report`],
    ["GET", `/recordings/${recording.id}/playback`],
    ["PATCH", `/recordings/${recording.id}`, { status: "reviewed", comment: "Good" }],
    ["PATCH", `/assignments/${recording.assignmentId}`, { dueDate: addDays(today, 1) }],
    [
      "POST",
      "/assignments",
      { classId: group.id, unitId: school.unit.id, activityTypes: ["vocab"], dueDate: today },
    ],
  ];
  const statuses = () =>
    Promise.all(requests.map(async (request) => (await server.call(colleague, ...request)).status));
  expect(idsOf(await seenBy(colleague, "/classes"))).toEqual([group.id]);
  expect(idsOf(await seenBy(colleague, "/recordings"))).toEqual([recording.id]);
  expect(await statuses()).toEqual(requests.map(() => 200));

  await expect(change("remove-teacher", lead)).rejects.toThrow("set-teacher");
  await change("remove-teacher", colleague);
  expect(await statuses()).toEqual(requests.map(() => 403));
  await eventually(async () => {
    for (const link of links) link.heard.length = 0;
    await addHistory(server, school, student, "another");
    // An acknowledgement comes behind whatever was already sent to that socket.
    for (const link of links) await link.join(group);
    expect(ofLead()).toContain("progress:updated");
    expect(ofColleague()).toEqual([]);
  });
});

test("a co-teacher who takes the lead, or is erased, is a co-teacher no more", async () => {
  const colleagues = [await make.teacher(school.academy), await make.teacher(school.academy)];
  const listed = async () =>
    rowsOf((await command("list", "co-teachers", "--academy", school.academy.id)).stdout);
  for (const { loginId } of colleagues)
    await command("add-teacher", loginId, "--class", school.class.name);
  expect(await listed()).toHaveLength(2);
  await command("set-teacher", colleagues[0].loginId, "--class", school.class.name);
  await api("POST", `/people/${colleagues[1].id}/erase`, { name: colleagues[1].displayName });
  expect(await listed()).toEqual([]);
});

test("archiving takes a class from everyone, and restoring brings back those who were in it", async () => {
  const { teacher, student, class: group } = school;
  const assignment = await school.assign();
  const leaver = school.students[1];
  await api("POST", `/classes/${group.id}/unenrol`, { studentIds: [leaver.id] });
  const setArchived = (archived) => api("PUT", `/classes/${group.id}/archived`, { archived });

  await setArchived(true);
  expect([await seenBy(teacher, "/classes"), await seenBy(student, "/assignments")]).toEqual([
    [],
    [],
  ]);
  await expect(school.assign()).rejects.toThrow("No access");
  await expect(command("enrol", leaver.loginId, "--class", group.name)).rejects.toThrow("archived");
  expect((await api("POST", "/classes", { name: group.name.toUpperCase() })).body.code).toBe(
    "class_archived",
  );

  await setArchived(false);
  expect(idsOf((await seenBy(teacher, "/classes"))[0].students)).toEqual([student.id]);
  expect(idsOf(await seenBy(student, "/assignments"))).toEqual([assignment.id]);
});

test("a class's name is taken however it is typed", async () => {
  await api("POST", "/classes", { name: "Pine 🌲" });
  for (const name of [" pine  🌲", "Ｐｉｎｅ 🌲", "Pine 🌲\ud83c"]) {
    expect((await api("POST", "/classes", { name })).body.code).toBe("class_exists");
  }
});

test("people of another academy can't be put in a class", async () => {
  const other = await make.school();
  const path = `/classes/${school.class.id}`;
  const replies = [
    await api("POST", `${path}/enrol`, { studentIds: [other.student.id] }),
    await api("POST", `${path}/co-teachers`, { teacherId: other.teacher.id }),
    await api("PUT", `${path}/lead-teacher`, { teacherId: other.teacher.id }),
    await api("POST", `${path}/move`, {
      studentIds: [school.student.id],
      toClassId: other.class.id,
    }),
  ];
  expect(replies.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
});

test("the overview counts Monday to today, and names who owes work and has been silent a week", async () => {
  server.setTime("2027-03-02T03:00:00Z");
  const { academy, class: group, students, assign, ...rest } = await make.school({ students: 3 });
  server.setTime("2027-03-10T03:00:00Z");
  const signIn = async ({ loginId, password }) =>
    (await server.call(null, "POST", "/auth/login", { loginId, password })).body;
  const [busy, idle, disabled] = students;
  for (const dueDate of ["2027-03-07", "2027-03-08", "2027-03-11"]) await assign({ dueDate });
  await addHistory(server, { ...rest, assign }, { ...busy, ...(await signIn(busy)) }, "an answer");
  desk = await make.admin(academy);
  await api("PUT", `/people/${disabled.id}/active`, { active: false });
  await api("POST", "/people", {
    loginId: "newcomer",
    displayName: "New",
    role: "student",
    classId: group.id,
  });

  expect(await seenBy(desk, "/admin/api/overview")).toMatchObject({
    from: "2027-03-08",
    to: "2027-03-10",
    // Three items of 24: Monday's three for two students, and today's six for three.
    classes: [{ id: group.id, completion: 12, recordingsWaiting: 1, studentCount: 3 }],
    untrustedProxy: null,
    idleStudents: [{ id: idle.id, classNames: [group.name], lastAnswerAt: null }],
  });
});

test("the overview names a proxy that the server was not told to trust", async () => {
  const { accessToken } = await make.admin(await make.academy());
  const headers = { authorization: `Bearer ${accessToken}`, "x-forwarded-for": "203.0.113.7" };
  const reply = await fetch(`${server.url}/admin/api/overview`, { headers });
  expect(await reply.json()).toMatchObject({ untrustedProxy: "127.0.0.1" });
});
