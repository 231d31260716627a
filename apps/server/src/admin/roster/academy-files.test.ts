import { afterAll, beforeEach, describe, expect, test } from "vitest";
import { rowsOf, runAdmin, scratchFile } from "../../../test/support/admin/admin-console";
import { startTestServer } from "../../../test/support/test-server";
import { packagePath } from "../../package-path";

let server;
afterAll(() => server.close());
beforeEach(async () => {
  await server?.close();
  server = await startTestServer();
  await admin("add-academy", "sun", "--name", "Sun", "--time-zone", "Asia/Seoul");
});

const admin = (...args) => runAdmin(server.data.env, ...args);
const importFile = (file, ...options) =>
  admin("import-roster", file, "--academy", "sun", ...options);
const importText = async (text, ...options) =>
  importFile(await scratchFile("r.csv", text), ...options);
const importRows = (rows, ...options) =>
  importText(["loginId,name,role,class,status", ...rows].join("\n"), ...options);
const caseFile = (name) => packagePath("apps/server/test/support/admin/cases", name);
const signIn = async (loginId, password) =>
  (await server.call(null, "POST", "/auth/login", { loginId, password })).status;

async function people(columns = ["loginId", "class"]) {
  const rows = rowsOf((await admin("list", "users", "--academy", "sun")).stdout);
  const kept = rows.filter(({ status }) => status !== "erased");
  return kept.map((row) =>
    columns
      .map((column) => row[column])
      .join(" ")
      .trim(),
  );
}

describe("files as academies keep them", () => {
  test("a cell may name two classes, and * is no password", async () => {
    const { stdout } = await importFile(caseFile("roster-two-classes-in-a-cell.csv"));
    expect(await people()).toEqual(["s01 Maple", "s02 Maple", "s02 Pine", "t01 Maple", "t01 Pine"]);
    expect(await signIn("t01", "*")).toBe(401);
    expect(await signIn("t01", rowsOf(stdout)[0].password)).toBe(200);
  });

  test("a comma stays in a class's own name, and between parentheses", async () => {
    const teacher = await server.make.teacher({ id: "sun" }, { loginId: "t" });
    const { id } = await server.make.class(teacher, []);
    await server.context.db
      .updateTable("classes")
      .set({ name: "Oak, Elm" })
      .where("id", "=", id)
      .execute();
    await importRows(['a,A,student,"oak, elm"', 'b,B,student,"Fir (Mon, Wed), Ash"']);
    expect(await people()).toEqual(["a Oak, Elm", "b Ash", "b Fir (Mon, Wed)", "t Oak, Elm"]);
  });

  test("words for a leaver disable new and existing accounts, and others are refused", async () => {
    await importRows(["s04,Kid Four,student,Maple"]);
    await importFile(caseFile("roster-status-left.csv"));
    expect(await people(["status"])).toEqual(["active", "disabled", "disabled", "disabled"]);
    await expect(importRows(["x,X,student,Maple,maybe"])).rejects.toThrow(
      'line 2: status is "maybe"',
    );
  });

  test("Korean headings and values, an evident role, and options", async () => {
    await importText(
      "번호,아이디,이름,영어 이름,구분,반,상태\n1,a,김민아,Mina,학생,단풍,재원\n2,t,이선생,,강사,단풍,",
    );
    await importText("ID,학생 이름,반(2027)\nb,박준,단풍");
    await importText("최유나\tc", "--columns", "이름,아이디", "--role", "학생", "--class", "솔");
    expect(await people(["loginId", "role", "class"])).toEqual([
      "a student 단풍",
      "b student 단풍",
      "c student 솔",
      "t teacher 단풍",
    ]);
    await expect(importText("아이디,이름,반\nd,정하늘,솔")).rejects.toThrow(
      /no column role.*--role/,
    );
  });

  test("a short password is refused for a new account only", async () => {
    const withPasswords = (...rows) =>
      importText(["loginId,name,role,class,password", ...rows].join("\n"));
    await expect(withPasswords("s,S,student,,12345", "t,T,teacher,,1234567")).rejects.toThrow(
      /line 2: password is shorter than 6.*\n.*line 3: password is shorter than 8/,
    );
    await withPasswords("s,S,student,,123456", "t,T,teacher,,12345678");
    await withPasswords("s,S,student,,1");
    expect(await signIn("s", "123456")).toBe(200);
  });
});

describe("the desk's decisions", () => {
  const TERM = [
    "grace,Grace,teacher,Maple",
    "tom,Tom,teacher,Pine",
    "mina,김민아,student,Maple,active",
    "jun,Jun,student,Maple",
    "sora,Sora,student,Pine",
  ];
  const heldIn = ({ stderr }) => stderr.match(/(?<=Held back: .*line \d+: ).*/g) ?? [];
  beforeEach(async () => expect(heldIn(await importRows(TERM))).toEqual([]));

  test("last term's file undoes none of them until it is confirmed", async () => {
    expect(heldIn(await importRows(TERM))).toEqual([]);
    const before = await people();
    await admin("unenrol", "jun", "--class", "Maple");
    await admin("erase", "sora", "--yes");
    await admin("set-teacher", "tom", "--class", "Maple");
    await admin("disable", "mina");
    const decided = await people();

    expect(heldIn(await importRows([...TERM, "zoe,Zoe,student,Pine"]))).toEqual([
      "김민아 (mina), who was disabled, is enabled.",
      "Sora (sora) gets the ID of someone who was erased, in Pine.",
      "Jun (jun), who was taken out of Maple, joins it again.",
      "Maple's teacher is now Grace (grace), in place of Tom.",
    ]);
    expect(await people()).toEqual([...decided, "zoe Pine"]);
    await importRows(TERM, "--confirm");
    expect(await people()).toEqual([...before, "zoe Pine"]);
    expect(heldIn(await importRows(TERM))).toEqual([]);
  });

  test("a leaver does not return under the old name of a renamed class", async () => {
    await admin("unenrol", "jun", "--class", "Maple");
    await server.context.db
      .updateTable("classes")
      .set({ name: "Oak" })
      .where("name", "=", "Maple")
      .execute();
    await importRows(TERM);
    expect((await people()).filter((row) => /jun|Maple/.test(row))).toEqual(["jun"]);
  });

  test("a file's changes to a class are logged for each person", async () => {
    await importRows(["jun,Jun,student,Pine", "tom,Tom,teacher,Maple"], "--confirm");
    const entries = await server.context.db.selectFrom("adminLog").selectAll().execute();
    const aboutMaple = entries.filter(({ particulars }) => particulars.includes("Maple"));
    expect(aboutMaple.map(({ action }) => action).sort()).toEqual([
      "lead_teacher_set",
      "student_moved",
    ]);
  });

  test("a leaver whom the desk let back in is not disabled again unasked", async () => {
    const left = ["jun,Jun,student,Maple,퇴원"];
    await importRows(left);
    await admin("enable", "jun");
    expect(heldIn(await importRows(left))).toEqual(["Jun (jun) is disabled."]);
  });

  test("another class is a move once confirmed, or a second class if that is asked for", async () => {
    const before = await people();
    const moved = ["jun,Jun,student,Oak", "grace,Grace,teacher,Oak"];
    expect(heldIn(await importRows(moved))).toEqual(["Jun (jun) moves from Maple to Oak."]);
    expect(await people()).toEqual(before);
    await importRows(moved, "--confirm");
    await importRows(["mina,김민아,student,Pine"], "--keep-classes");
    const students = (await people()).filter((row) => /jun|mina/.test(row));
    expect(students).toEqual(["jun Oak", "mina Maple", "mina Pine"]);
  });

  test("an ID under another name changes nothing of that account", async () => {
    const before = await people(["name", "class"]);
    const other = await importRows(["mina,김민서,student,Pine"], "--match-classes", "--dry-run");
    expect(heldIn(other)[0]).toContain("renamed from 김민아 to 김민서");
    await importRows(["mina,김민서,student,Pine"], "--keep-classes");
    expect(await people(["name", "class"])).toEqual(before);
    expect(heldIn(await importRows(["mina,김 민아,student,Maple"]))).toEqual([]);
  });

  test("--match-classes makes a new term's classes the file's", async () => {
    const next = ["tom,Tom,teacher,Maple", "mina,김민아,student,Pine", "jun,Jun,student,"];
    const { stderr } = await importRows(next, "--match-classes");
    expect(stderr).toContain("Sora (sora) leaves Pine");
    expect(await people()).toEqual(["grace", "jun", "mina Pine", "sora", "tom Maple", "tom Pine"]);
  });
});
