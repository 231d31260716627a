import { sql } from "kysely";
import { afterAll, describe, expect, test, vi } from "vitest";
import { revokeSessions } from "../accounts/sessions";
import { enrol, unenrol } from "../classes/roster";
import { setTeacher } from "../classes/teachers";
import { openDatabase } from "../db/database";
import { startTestServer } from "../../test/support/test-server";
import { JOINS_PER_MINUTE } from "./live-link";

const server = await startTestServer({ time: "2027-03-10T03:00:00Z" });
const { make, call, connect, context } = server;
// An admin command's view of the database: a connection that the server knows nothing of.
const admin = await openDatabase(context.settings);
afterAll(async () => {
  await admin.destroy();
  await server.close();
});

const until = (check) => vi.waitFor(check, { timeout: 10_000, interval: 20 });
const count = ({ heard }, name) => heard.filter(({ event }) => event === name).length;

/** A refused join makes a round trip, so everything sent before it has arrived by its reply. */
async function progressHeard(link) {
  await link.join({ id: "none" });
  return link.heard
    .filter(({ event }) => event === "progress:updated")
    .map(({ payload }) => payload);
}

/** Has the server deliver the changes made in setting up, before any socket listens. */
async function settle(user) {
  const probe = await connect(user);
  await revokeSessions(admin, user.id);
  context.live.deliverChanges();
  await until(() => expect(probe.socket.connected).toBe(false));
}

async function watchedClass(options) {
  const school = await make.school(options);
  const assignment = await school.assign({ activityTypes: ["dictation", "composition"] });
  await settle(await make.student(school.academy));
  const watcher = await connect(school.teacher);
  expect(await watcher.join(school.class)).toEqual({ ok: true });
  function answer(indexes, type = "dictation") {
    const attempts = indexes.map((index) =>
      make.attempt(assignment, type, school.unit.sentences[index], "x"),
    );
    return call(school.student, "POST", "/attempts", { attempts });
  }
  const enrolment = { classId: school.class.id, studentId: school.student.id };
  return { ...school, assignment, watcher, answer, enrolment };
}

test("a socket needs a valid token, and only the class's teacher joins its room", async () => {
  const school = await make.school();
  await expect(connect(null)).rejects.toThrow("unauthorised");
  await expect(connect({ accessToken: "forged" })).rejects.toThrow("unauthorised");
  for (const outsider of [school.student, await make.teacher(school.academy)]) {
    expect(await (await connect(outsider)).join(school.class)).toEqual({ ok: false });
  }
});

test("malformed joins are refused, and so are too many", async () => {
  const { watcher, class: group } = await watchedClass();
  watcher.socket.emit("class:join");
  expect(await watcher.socket.emitWithAck("class:join", null)).toEqual({ ok: false });
  const joins = Array.from({ length: 2 * JOINS_PER_MINUTE + 1 }, () => watcher.join(group));
  expect(await Promise.all(joins)).toContainEqual({ ok: false });
});

test("one event for each row of a batch reaches the class and the student's own phones", async () => {
  const school = await watchedClass();
  const [phone, classmate] = await Promise.all(school.students.map(connect));
  await school.answer([0, 1, 2]);
  await school.answer([0, 1, 2], "composition");
  await school.answer([0]);
  const events = await progressHeard(school.watcher);
  expect(events).toMatchObject([
    {
      classId: school.class.id,
      studentId: school.student.id,
      assignmentId: school.assignment.id,
      activityType: "dictation",
      itemsDone: 3,
      itemsTotal: 3,
      score: 0,
      status: "done",
      revision: 3,
      assignmentDone: false,
    },
    { activityType: "composition", assignmentDone: true },
    { activityType: "dictation", revision: 3, answeredAt: "2027-03-10T03:00:00.000Z" },
  ]);
  expect(await progressHeard(phone)).toEqual(events);
  expect(await progressHeard(classmate)).toEqual([]);
});

test("new, moved and withdrawn homework is announced to the class and its teacher", async () => {
  const school = await watchedClass();
  const phone = await connect(school.student);
  const path = `/assignments/${school.assignment.id}`;
  const changes = [
    () => school.assign(),
    () => call(school.teacher, "PATCH", path, { dueDate: "2027-03-11" }),
    () => call(school.teacher, "DELETE", path),
  ];
  for (const [index, change] of changes.entries()) {
    await change();
    await until(() => expect(count(phone, "homework:changed")).toBe(index + 1));
    await until(() => expect(count(school.watcher, "classes:changed")).toBe(index + 1));
  }
});

test("a leaver's answers reach the class no more, until they rejoin", async () => {
  const school = await watchedClass();
  await unenrol(admin, school.enrolment, context.now());
  await until(() => expect(count(school.watcher, "classes:changed")).toBe(1));
  expect((await school.answer([0])).body.results).toMatchObject([{ status: "accepted" }]);
  await enrol(admin, school.enrolment, context.now());
  await school.answer([1]);
  expect(await progressHeard(school.watcher)).toMatchObject([{ itemsDone: 2 }]);
});

test("a replaced teacher's open socket stops receiving", async () => {
  const school = await watchedClass();
  const successor = await make.teacher(school.academy);
  const next = await connect(successor);
  await setTeacher(admin, school.class.id, successor.id);
  await until(() =>
    expect([school.watcher, next].map((link) => count(link, "classes:changed"))).toEqual([1, 1]),
  );
  expect(await school.watcher.join(school.class)).toEqual({ ok: false });
  await next.join(school.class);
  await school.answer([0]);
  expect(await progressHeard(next)).toHaveLength(1);
  expect(await progressHeard(school.watcher)).toEqual([]);
});

test("sockets end on sign-out, and for an account disabled straight in the database", async () => {
  const school = await watchedClass();
  const [leaving, staying] = await Promise.all(school.students.map(connect));
  await call(null, "POST", "/auth/logout", { refreshToken: school.student.refreshToken });
  await admin.updateTable("users").set({ active: 0 }).where("id", "=", school.teacher.id).execute();
  const connected = () => [leaving, school.watcher, staying].map((link) => link.socket.connected);
  await until(() => expect(connected()).toEqual([false, false, true]));
});

describe.runIf(process.env.TEST_DATABASE_URL)("between processes", () => {
  async function watchOnPeer(school) {
    const peer = await startTestServer({ data: server.data, time: "2027-03-10T03:00:00Z" });
    async function watch() {
      const link = await peer.connect(school.teacher);
      await link.join(school.class);
      return link;
    }
    return { peer, watch };
  }

  test("an event crosses over, also one too large for NOTIFY", async () => {
    const sentences = Array.from({ length: 150 }, (_, n) => [`Sentence ${n}.`, "문장"]);
    const school = await watchedClass({ unit: { sentences } });
    const { peer, watch } = await watchOnPeer(school);
    const link = await watch();
    await school.answer([0]);
    await until(() => expect(count(link, "progress:updated")).toBe(1));
    await school.answer([...sentences.keys()]);
    await until(() => expect(count(link, "progress:updated")).toBe(2));
    expect(await progressHeard(link)).toEqual(await progressHeard(school.watcher));
    await peer.close();
  });

  test("after the database drops every connection, sockets start afresh and events cross again", async () => {
    const school = await watchedClass();
    const { peer, watch } = await watchOnPeer(school);
    const before = await watch();
    await sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()`.execute(admin);
    await until(() => expect(before.socket.connected).toBe(false));
    const after = await watch();
    await school.answer([0]);
    await until(() => expect(count(after, "progress:updated")).toBe(1));
    await peer.close();
  });
});
