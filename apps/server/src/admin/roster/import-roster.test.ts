import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { afterEach, beforeEach, expect, test } from "vitest";
import { packagePath } from "../../package-path";
import { startTestServer } from "../../../test/support/test-server";
import { WORKERS_FROM } from "../slow-tasks";
import {
  rowsOf,
  runAdmin,
  scratchFile,
  scratchFolder,
} from "../../../test/support/admin/admin-console";

let server;
const admin = (...args) => runAdmin(server.data.env, ...args);
const list = async (what) => (await admin("list", what, "--academy", "sun")).stdout;
const signIn = (loginId, password) =>
  server.call(null, "POST", "/auth/login", { loginId, password });
const importFile = (file, ...options) =>
  admin("import-roster", file, "--academy", "sun", ...options);

async function importRows(rows, ...options) {
  const content = ["loginId,name,role,class,password", ...rows].join("\n");
  return importFile(await scratchFile("roster.csv", content), ...options);
}

beforeEach(async () => {
  server = await startTestServer();
  await admin("add-academy", "sun", "--name", "Sun <English>", "--time-zone", "Asia/Seoul");
});
afterEach(() => server.close());

const ROSTER = [
  "grace,Grace Lee,teacher,Maple,given password",
  "0042,김민아,student,Maple,",
  "0042,김민아,student,Reading club,",
  "jun,=Jun <b>,student,maple,",
];

test("people sign in with given and generated passwords, which are printed once", async () => {
  const sheet = join(await scratchFolder(), "passwords.html");
  const first = await importRows(ROSTER, "--sheet", sheet);
  const [mina, jun, ...others] = rowsOf(first.stdout);
  expect(others).toEqual([]);
  expect(mina).toMatchObject({ loginId: "0042", name: "김민아", class: "Maple, Reading club" });
  expect(mina.password).toMatch(/^[a-z]{6,10}[2-9]{3}$/);
  expect(first.stderr).toContain("Reading club has no teacher");
  const page = await readFile(sheet, "utf8");
  expect(page).toContain(jun.password);
  expect(page).not.toMatch(/<b>|<English>/);

  const before = await list("users");
  const again = await importRows(ROSTER.map((row) => row.replace("given", "changed")));
  expect(again.stdout).toBe(
    "Imported: 0 new accounts, 3 existing accounts, 0 new classes, 0 new enrolments.\n",
  );
  expect(await list("users")).toBe(before);
  expect((await signIn("0042", mina.password)).status).toBe(200);
  const teacher = (await signIn("Grace", "given password")).body;
  const { body: classes } = await server.call(teacher, "GET", "/classes");
  expect(classes).toMatchObject([{ name: "Maple", students: { length: 2 } }]);
});

test("every bad row is named at once, and nothing is written", async () => {
  await server.make.student(await server.make.academy(), { loginId: "taken" });
  await importRows(["old,Old,student,Maple,"]);
  const before = await list("users");
  const sheet = join(await scratchFolder(), "passwords.html");
  const rows = [
    "good,Good,teacher,Maple,",
    ",No ID,student,Maple,",
    "x,X,parent,Maple,",
    "TAKEN,T,student,Maple,",
    "GOOD,Somebody Else,teacher,Pine,",
    "second,Second,teacher,Maple,",
    "old,Old,teacher,,",
  ];
  const { message } = await importRows(rows, "--sheet", sheet).catch((error) => error);
  expect(message.replace(/^.*roster\.csv, /gm, "").split("\n")).toEqual([
    "line 3: loginId is empty",
    'line 4: role is "parent", but must be student or teacher',
    "line 5: the ID TAKEN belongs to another academy. Add a prefix, as in sun-TAKEN",
    "line 6: the ID GOOD has another name on line 2",
    "line 7: a class has one teacher, and Maple's is on line 2",
    "line 8: old is a student's ID, and a role can't change. Give the teacher a new ID",
    "6 problems. Nothing was imported.",
  ]);
  expect(await list("users")).toBe(before);
  expect(existsSync(sheet)).toBe(false);
});

test("a dry run, or a sheet that can't be written, imports nothing", async () => {
  const { stdout } = await importRows(ROSTER, "--dry-run");
  expect(stdout).toContain("3 new accounts, 0 existing accounts, 2 new classes, 3 new enrolments");
  const earlier = await scratchFile("passwords.html", "earlier passwords");
  await expect(importRows(ROSTER, "--sheet", earlier)).rejects.toThrow("already exists");
  expect(await readFile(earlier, "utf8")).toBe("earlier passwords");
  expect(rowsOf(await list("users"))).toEqual([]);
});

test("42 is pointed out where only 0042 exists", async () => {
  await importRows(ROSTER);
  await expect(importRows(["42,김민아,student,Maple,"])).rejects.toThrow(
    /line 2: .*42 is new.*0042/,
  );
  const { stderr } = await importRows(["42,Someone Else,student,Maple,"]);
  expect(stderr).toMatch(/Note: .*42 is new.*0042/);
  expect(rowsOf(await list("users")).map((row) => row.loginId)).toEqual([
    "0042",
    "0042",
    "42",
    "grace",
    "jun",
  ]);
});

test("a later roster, once confirmed, renames, enrols and hands over, and removes nobody", async () => {
  await importRows(ROSTER);
  const { stderr } = await importRows(
    ["jun,Jun Park,student,Reading Club,", "tom,Tom,teacher,Maple,"],
    "--confirm",
    "--keep-classes",
  );
  expect(stderr).toContain("jun is renamed from =Jun <b> to Jun Park");
  expect(stderr).toContain("Maple's teacher is now Tom");
  expect(rowsOf(await list("classes"))).toEqual([
    { class: "Maple", teacher: "tom", teacherName: "Tom", students: "2" },
    { class: "Reading club", teacher: "", teacherName: "", students: "2" },
  ]);
});

test("what list prints imports into another server as it was", async () => {
  await importRows([...ROSTER, "gone,Gone,student,Maple,", "idle,Idle,teacher,,"]);
  await admin("disable", "jun");
  const printed = await list("users");
  await admin("erase", "gone", "--yes");
  const file = await scratchFile("list.csv", await list("users"));
  expect((await importFile(file)).stdout).toContain("0 new accounts, 4 existing accounts");

  await server.close();
  server = await startTestServer();
  await admin("add-academy", "sun", "--name", "Sun", "--time-zone", "UTC");
  await importFile(file);
  expect(await list("users")).toBe(printed.replace(/^gone.*\n/m, ""));
});

test("a long roster, hashed in worker processes, gives each person their own password", async () => {
  const rows = Array.from({ length: WORKERS_FROM }, (_, index) => `s${index},Name,student,Maple,`);
  const issued = rowsOf((await importRows(rows)).stdout);
  expect(issued).toHaveLength(WORKERS_FROM);
  for (const { loginId, password } of [issued[0], issued.at(-1)]) {
    expect((await signIn(loginId, password)).status).toBe(200);
  }
});

test("the template imports", async () => {
  const { stdout } = await importFile(packagePath("templates/roster.csv"));
  expect(rowsOf(stdout).map((row) => row.name)).toEqual(["Grace Lee", "김민아", "박준"]);
});
