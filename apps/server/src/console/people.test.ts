import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { afterAll, beforeEach, expect, test } from "vitest";
import { runAdmin, scratchFolder } from "../../test/support/admin/admin-console";
import { contentsReader } from "../../test/support/stored-data";
import { startTestServer } from "../../test/support/test-server";

const server = await startTestServer({ env: { PUBLIC_URL: "http://localhost:4000" } });
afterAll(server.close);

let school, desk;
beforeEach(async () => {
  school = await server.make.school();
  desk = await server.make.admin(school.academy, { displayName: "Desk" });
});
const api = (method, path, body) => server.call(desk, method, `/admin/api${path}`, body);
const read = async (path) => (await api("GET", path)).body;
const add = (loginId, displayName, more) =>
  api("POST", "/people", { loginId, displayName, role: "student", ...more });

test("a new student can sign in with the slip's password, and has the class's homework", async () => {
  await school.assign();
  const more = { englishName: " Mina ", classId: school.class.id };
  const { person, password } = (await add(" 0042 ", "김민아".normalize("NFD"), more)).body;
  const names = { displayName: "김민아", englishName: "Mina" };
  expect(person).toMatchObject({ ...names, loginId: "0042", classes: [{ id: school.class.id }] });

  const session = await server.call(null, "POST", "/auth/login", { loginId: "0042", password });
  expect((await server.call(session.body, "GET", "/assignments")).body).toHaveLength(1);
  const seenByTeacher = async (path) => (await server.call(school.teacher, "GET", path)).body;
  expect((await seenByTeacher("/classes"))[0].students).toContainEqual(
    expect.objectContaining(names),
  );
  expect((await seenByTeacher(`/students/${person.id}/report`)).student).toMatchObject(names);
  expect((await seenByTeacher(`/classes/${school.class.id}/gradebook`)).students).toContainEqual(
    expect.objectContaining(names),
  );
});

test("a taken ID names its holder only within the academy", async () => {
  const stranger = (await server.make.school()).student;
  expect((await add(school.student.loginId.toUpperCase(), "New")).body).toMatchObject({
    code: "login_id_taken",
    particulars: { name: school.student.displayName },
  });
  expect((await add(stranger.loginId, "New")).body).toMatchObject({
    code: "login_id_elsewhere",
    particulars: { suggestion: `${school.academy.id}-${stranger.loginId}` },
  });
});

test("search finds part of either name or the ID, however it is typed, and pages", async () => {
  await add("s_100", "Émilie Park", { englishName: "Min-ah" });
  await add("s0200", "박 민아");
  const found = async (search) =>
    (await read(`/people?${new URLSearchParams({ search })}`)).people.map((one) => one.loginId);
  expect(await found("éMILIE")).toEqual(["s_100"]);
  expect(await found("minah")).toEqual(["s_100"]);
  expect(await found("박민".normalize("NFD"))).toEqual(["s0200"]);
  expect(await found("S_")).toEqual(["s_100"]);
  expect(await found("%")).toEqual([]);
  expect(await found("null")).toEqual([]);

  const { total, people } = await read("/people");
  expect(total).toBe(6);
  expect((await read(`/people?limit=2&before=${people[2].id}`)).people).toEqual(people.slice(3, 5));
});

test("a deletion request can be cancelled, in the console or by command", async () => {
  const { student } = school;
  const cancels = [
    () => api("POST", `/people/${student.id}/cancel-deletion`),
    () => runAdmin(server.data.env, "cancel-deletion", student.loginId),
  ];
  for (const cancel of cancels) {
    await server.call(student, "POST", "/account/deletion-request");
    expect((await read("/me")).deletionRequests).toBe(1);
    await cancel();
    expect((await read("/people?status=deletionRequested")).people).toEqual([]);
    expect((await server.call(student, "GET", "/me")).body.deletionRequested).toBe(false);
  }
});

test("the log says who did what, and erasure takes the person out of it", async () => {
  const { id } = (await add("zelda.q", "차은별", { englishName: "Zelda" })).body.person;
  await api("PUT", `/people/${id}/names`, { displayName: "차금별", englishName: "Xena" });
  await runAdmin({ ...server.data.env, USER: "ops" }, "reset-password", "zelda.q");
  expect(await read(`/log?personId=${id}`)).toMatchObject([
    { action: "password_reset", admin: null, systemUser: "ops", person: { displayName: "차금별" } },
    { action: "person_renamed", admin: "Desk", particulars: { formerName: "차은별 (Zelda)" } },
    { action: "person_added" },
  ]);

  const erase = (name) => api("POST", `/people/${id}/erase`, { name });
  expect((await erase("차은별")).body.code).toBe("name_differs");
  expect((await erase(" 차금별")).status).toBe(204);
  expect(await read("/log")).toMatchObject([
    { action: "person_erased", admin: "Desk", person: null },
  ]);
  const stored = await (await contentsReader(server.context))();
  expect(stored.filter((row) => /zelda|xena|차.별/i.test(row))).toEqual([]);
});

test("nobody can disable, reset or erase their own account", async () => {
  const replies = [
    await api("PUT", `/people/${desk.id}/active`, { active: false }),
    await api("POST", `/people/${desk.id}/reset-password`),
    await api("POST", `/people/${desk.id}/erase`, { name: "Desk" }),
  ];
  expect(replies.map(({ body }) => body.code)).toEqual(Array(3).fill("own_account"));
});

test("slips carry the public address and its code, and never a loopback one", async () => {
  const save = (publicUrl) => api("PUT", "/academy", { name: "Sun", publicUrl });
  async function slipsFor(loginId) {
    const folder = await scratchFolder({
      "r.csv": `loginId,name,role,class\n${loginId},A,student,`,
    });
    const [roster, slips] = [join(folder, "r.csv"), join(folder, "slips.html")];
    const env = { ...server.data.env, PUBLIC_URL: "http://127.0.0.1:4000" };
    await runAdmin(env, "import-roster", roster, "--academy", school.academy.id, "--sheet", slips);
    return readFile(slips, "utf8");
  }

  const useless = [
    "localhost:4000",
    "http://127.1",
    "http://[::1]",
    "http://0.0.0.0",
    "a.localhost",
  ];
  for (const address of [...useless, "http://[::ffff:127.0.0.1]", "ftp://sun.example", "a b"]) {
    expect((await save(address)).body.code, address).toBe("bad_address");
  }
  expect((await read("/me")).academy.address).toBeNull();
  expect(await slipsFor("slip-1")).not.toMatch(/127\.0|<svg/);

  await save("Sun.example/admin/people");
  expect((await read("/me")).academy.address).toBe("https://sun.example");
  expect(await slipsFor("slip-2")).toMatch(/<svg[^]*>https:\/\/sun\.example</);
});
