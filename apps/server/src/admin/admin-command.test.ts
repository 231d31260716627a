import { afterAll, beforeAll, expect, test, vi } from "vitest";
import { runCommand } from "../../test/support/processes";
import { startTestServer } from "../../test/support/test-server";
import { adminCommand } from "./admin-command";
import { rowsOf, runAdmin } from "../../test/support/admin/admin-console";

let server;
const admin = (...args) => runAdmin(server.data.env, ...args);
const signIn = ({ loginId, password }) =>
  server.call(null, "POST", "/auth/login", { loginId, password });
const statusOfMe = async (user) => (await server.call(user, "GET", "/me")).status;
const eventually = (check) => vi.waitFor(check, { timeout: 20_000 });

beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

test("every command's help has an example", () => {
  for (const command of adminCommand().commands) {
    let help = "";
    command.configureOutput({ writeOut: (text) => (help += text) }).outputHelp();
    expect(help).toContain(`Example:\n  english-homework admin ${command.name()}`);
  }
});

test("a refusal is one line and a failing exit code", async () => {
  await expect(runCommand(["admin", "disable", "nobody"], server.data.env)).rejects.toMatchObject({
    code: 1,
    stderr: 'No account has the ID "nobody". See list users.\n',
  });
});

test("add-academy checks its id and zone, and never overwrites", async () => {
  const add = (id, zone) => admin("add-academy", id, "--name", "Sun", "--time-zone", zone);
  await expect(add("my academy", "UTC")).rejects.toThrow("can't be an id");
  await expect(add("sun", "Seoul")).rejects.toThrow("not an IANA time zone");
  await expect(add("sun", "BST")).rejects.toThrow("not an IANA time zone");
  await add("sun", "asia/seoul");
  await expect(add("sun", "UTC")).rejects.toThrow("already exists");
  expect(rowsOf((await admin("list", "academies")).stdout)).toContainEqual({
    id: "sun",
    name: "Sun",
    timeZone: "Asia/Seoul",
    status: "active",
  });
  await expect(admin("list", "users", "--academy", "moon")).rejects.toThrow('no academy "moon"');
});

test("disable ends access and open sockets; enable needs a new sign-in", async () => {
  const { student } = await server.make.school();
  const { socket } = await server.connect(student);
  await admin("disable", student.loginId.toUpperCase());
  expect([await statusOfMe(student), (await signIn(student)).status]).toEqual([401, 403]);
  await eventually(() => expect(socket.connected).toBe(false));
  await admin("enable", student.loginId);
  expect([await statusOfMe(student), (await signIn(student)).status]).toEqual([401, 200]);
});

test("an inactive academy shuts out its own people only", async () => {
  const [school, other] = [await server.make.school(), await server.make.school()];
  await admin("disable-academy", school.academy.id);
  expect((await signIn(school.teacher)).status).toBe(403);
  expect([await statusOfMe(school.student), await statusOfMe(other.student)]).toEqual([401, 200]);
  await admin("enable-academy", school.academy.id);
  expect((await signIn(school.teacher)).status).toBe(200);
});

test("reset-password replaces the password and signs out", async () => {
  const { student } = await server.make.school();
  const password = (await admin("reset-password", student.loginId)).stdout.trim().split(" ").at(-1);
  expect([await statusOfMe(student), (await signIn(student)).status]).toEqual([401, 401]);
  expect((await signIn({ ...student, password })).status).toBe(200);
});

test("enrol, unenrol and set-teacher reach open screens", async () => {
  const school = await server.make.school();
  const joiner = await server.make.student(school.academy);
  const successor = await server.make.teacher(school.academy);
  await school.assign();
  const { heard } = await server.connect(successor);
  const classesOf = async (teacher) => (await server.call(teacher, "GET", "/classes")).body;

  async function change(command, { loginId }) {
    heard.length = 0;
    await admin(command, loginId, "--class", school.class.name.toUpperCase());
    await eventually(() => expect(heard.map(({ event }) => event)).toContain("classes:changed"));
    return (await classesOf(successor))[0].students.length;
  }

  expect(await change("set-teacher", successor)).toBe(2);
  expect(await classesOf(school.teacher)).toEqual([]);
  expect(await change("enrol", joiner)).toBe(3);
  expect((await server.call(joiner, "GET", "/assignments")).body).toHaveLength(1);
  expect(await change("unenrol", joiner)).toBe(2);
});

test("class changes keep to the role and the academy", async () => {
  const [school, other] = [await server.make.school(), await server.make.school()];
  const inClass = ["--class", school.class.name];
  await expect(admin("enrol", school.teacher.loginId, ...inClass)).rejects.toThrow("not a student");
  await expect(admin("set-teacher", school.student.loginId, ...inClass)).rejects.toThrow(
    "not a teacher",
  );
  await expect(admin("enrol", other.student.loginId, ...inClass)).rejects.toThrow("has no class");
  expect((await admin("enrol", school.student.loginId, ...inClass)).stdout).toContain("already in");
});
