import { setTimeout } from "node:timers/promises";
import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";
import { rowsOf, runAdmin } from "../../../test/support/admin/admin-console";
import { startTestServer } from "../../../test/support/test-server";
import { atTime } from "../../context";
import { addClass } from "../classes";
import { commandLineAdmin } from "../admin-log";
import { eraseAccounts } from "../erase";
import { importRoster } from "../roster/import-roster";
import { importTextbook } from "../textbook/import-textbook";
import { dropAbandonedImports, untilImported } from "./finish-imports";
import { pack, STEP_ROWS } from "./pack";

let server, school, desk;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  school = await server.make.school({ students: 60 });
  desk = commandLineAdmin(school.academy.id);
});

const fileOf = (lines) => ({ name: "a.csv", bytes: Buffer.from(lines.join("\n")) });
const book = (word) =>
  fileOf([
    "textbook,unit,word,meaning",
    ...Array.from({ length: 2400 }, (_, n) => `Long,Unit ${n % 12},${word} ${n},뜻`),
  ]);
/** Each student goes to a class of their own. */
const newTerm = () =>
  fileOf([
    "id,student,class",
    ...school.students.map(({ loginId }, n) => `${loginId},${loginId},Room ${n}`),
  ]);
const cutAt = (point) => ({
  onProgress(share) {
    if (share > point) throw new Error("Power cut");
  },
});
const list = async (what) =>
  rowsOf((await runAdmin(server.data.env, "list", what, "--academy", school.academy.id)).stdout);
const stored = () => server.context.db.selectFrom("importSteps").select("seq").execute();

async function wordsSeenByTeacher() {
  const { body } = await server.call(school.teacher, "GET", "/textbooks");
  const units = body.find(({ title }) => title === "Long")?.units ?? [];
  return units.reduce((sum, unit) => sum + unit.wordCount, 0);
}

test("steps are filled in order, and what is too large for one has its own", () => {
  const sizes = [STEP_ROWS - 1, 1, 1, 2 * STEP_ROWS, 3];
  expect(pack(sizes, (size) => size)).toEqual([[STEP_ROWS - 1, 1], [1], [2 * STEP_ROWS], [3]]);
});

test("a long import that fails early leaves nothing", async () => {
  await expect(importTextbook(server.context, desk, book("a"), cutAt(0.3))).rejects.toThrow("cut");
  expect(await wordsSeenByTeacher()).toBe(0);
  expect(await stored()).toEqual([]);
});

test("a teacher sees a long book whole or not at all, while it is written and rewritten", async () => {
  const seen = new Set();
  for (const word of ["a", "b"]) {
    let isDone = false;
    const importing = importTextbook(server.context, desk, book(word), {});
    void importing.finally(() => (isDone = true));
    while (!isDone) seen.add(await setTimeout(20).then(wordsSeenByTeacher));
    seen.add(await wordsSeenByTeacher());
  }
  expect([...seen].filter(Boolean)).toEqual([2400]);
  expect((await list("items")).filter(({ english }) => english.startsWith("a "))).toEqual([]);
});

test("a long new term moves everyone, and each one's history says so", async () => {
  await importRoster(server.context, desk, newTerm(), { classPolicy: "match" });
  const classes = await list("classes");
  expect(classes.map(({ students }) => students)).toEqual(["0", ...Array(60).fill("1")]);
  const admin = await server.make.admin(school.academy);
  const { body } = await server.call(admin, "GET", `/admin/api/log?personId=${school.student.id}`);
  expect(body).toMatchObject([
    {
      action: "student_moved",
      particulars: { formerName: school.class.name, className: "Room 0" },
    },
  ]);
});

test("passwords are handed over once, though a change meanwhile has the plan made again", async () => {
  const handed = [];
  const file = fileOf(["id,student,class", `new-${school.academy.id},Mina,Pine`]);
  const { issued } = await importRoster(server.context, desk, file, {
    async handOver(slips) {
      handed.push(slips);
      await addClass(server.context, desk, "Pine");
    },
  });
  expect(handed).toEqual([issued]);
  expect((await list("classes")).filter((row) => row.class === "Pine")).toHaveLength(1);
});

describe.skipIf(process.env.TEST_DATABASE_URL)("on SQLite", () => {
  test("an import that is cut short once accepted is finished before staff see it", async () => {
    const cut = importTextbook(server.context, desk, book("a"), cutAt(0.8));
    await expect(cut).rejects.toThrow("Power cut. The import is stored");
    await expect(addClass(server.context, desk, "Pine")).rejects.toThrow("try again");
    expect((await server.call(school.student, "GET", "/assignments")).status).toBe(200);
    expect(await stored()).not.toEqual([]);

    expect(await wordsSeenByTeacher()).toBe(2400);
    expect(await stored()).toEqual([]);
  });

  test("no student is ever in both classes or neither, and a command finishes the rest", async () => {
    const options = { classPolicy: "match", ...cutAt(0.9) };
    await expect(importRoster(server.context, desk, newTerm(), options)).rejects.toThrow("cut");
    const ids = school.students.map(({ id }) => id);
    const seats = await server.context.db
      .selectFrom("enrolments")
      .select("studentId")
      .where("studentId", "in", ids)
      .where("leftAt", "is", null)
      .execute();
    expect(seats.map(({ studentId }) => studentId).sort()).toEqual(ids.sort());
    expect((await list("classes")).filter(({ students }) => students === "1")).toHaveLength(60);
  });

  test.each([
    ["time", () => dropAbandonedImports(atTime(server.context, Date.now() + 3_600_000))],
    ["an erasure", () => eraseAccounts(server.context, desk, [school.student.id])],
  ])("what a killed import stored is never applied, and %s removes it", async (_, remove) => {
    const { db, now } = server.context;
    const row = { id: "killed", academyId: desk.academyId, at: now().toISOString() };
    await db
      .insertInto("imports")
      .values({ ...row, state: "storing" })
      .execute();
    const step = JSON.stringify({ roster: { newClasses: [{ ...row, at: undefined, name: "A" }] } });
    await db.insertInto("importSteps").values({ importId: row.id, step }).execute();
    await untilImported(server.context);
    await dropAbandonedImports(server.context);
    expect(await stored()).toHaveLength(1);

    await remove();
    expect(await stored()).toEqual([]);
    expect(await list("classes")).toHaveLength(1);
  });
});
