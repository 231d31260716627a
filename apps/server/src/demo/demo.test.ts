import { existsSync } from "node:fs";
import { readdir } from "node:fs/promises";
import { join } from "node:path";
import { studentActivities, needsHelpWith, onlySpeakingLeft } from "@english-homework/core";
import { expect, onTestFinished, test } from "vitest";
import { scratchFolder } from "../../test/support/admin/admin-console";
import { runCommand } from "../../test/support/processes";
import { startTestServer } from "../../test/support/test-server";
import { readMarker, writeMarker } from "../admin/demo-folder";
import { simulateClass } from "./simulate-class";
import { IDLE_VOICE } from "../../test/support/idle-voice";
import { startDemo } from "./start-demo";

async function openDemo(options, env = {}) {
  const server = await startDemo(options, { PORT: "0", ...IDLE_VOICE, ...env });
  onTestFinished(server.close);
  async function as(loginId) {
    const payload = { loginId, password: "demo1234" };
    const session = (
      await server.app.inject({ method: "POST", url: "/auth/login", payload })
    ).json();
    const headers = { authorization: `Bearer ${session.accessToken}` };
    return async (url, method = "GET") =>
      (await server.app.inject({ method, url, headers })).json();
  }
  return { ...server, as };
}

async function expectAFullDay(demo, today) {
  const teacher = await demo.as("teacher");
  const classes = await teacher("/classes");
  expect(classes.map(({ name, day, completion }) => [name, day, completion])).toEqual([
    ["Maple", today, 60],
    ["Pine", today, null],
    ["Reading club", today, 70],
  ]);
  expect(new Set(classes.flatMap(({ students }) => students.map(({ id }) => id))).size).toBe(20);

  const [{ id, students, today: dueToday }] = classes;
  const find = (id) => dueToday.progress.find((row) => row.id === id);
  const who = (matches) =>
    students
      .filter(({ id }) => matches(studentActivities(dueToday.assignments, id, find)))
      .map(({ displayName }) => displayName);
  expect(who((activities) => activities.some(needsHelpWith))).toEqual(["Sora Han"]);
  expect(who(onlySpeakingLeft)).toEqual(["Yuna Seo"]);
  expect(who((activities) => activities.some(({ late }) => late))).toEqual([]);
  const [worst] = await teacher(`/classes/${id}/missed`);
  expect(worst.wrongAnswers[0].studentIds.length).toBeGreaterThan(2);
  expect(await teacher("/recordings?status=submitted")).toHaveLength(4);

  const { students: rows } = await teacher(`/classes/${id}/gradebook`);
  expect(new Set(rows.flatMap(({ cells }) => cells.map(({ outcome }) => outcome))).size).toBe(5);
  expect((await teacher(`/classes/${classes[1].id}/plans`)).upcoming).toHaveLength(5);

  const mina = await demo.as("mina");
  const due = await mina("/assignments?due=today");
  expect(due.map(({ overdue, itemsDone }) => [overdue, itemsDone]).sort()).toEqual([
    [false, 12],
    [false, 6],
    [true, 8],
  ]);
  expect(await mina("/assignments?due=upcoming")).toHaveLength(2);
  expect((await mina("/recordings/counts")).newCommentIds).toHaveLength(1);

  const { db, now } = demo.context;
  const select = (table) => db.selectFrom(table).selectAll();
  expect(await select("progress").where("late", "=", 1).execute()).not.toEqual([]);
  expect(await select("attempts").where("receivedAt", ">", now().toISOString()).execute()).toEqual(
    [],
  );
}

test("the demo is full at any hour, keeps the day's work, and moves on with the date", async () => {
  const real = await scratchFolder();
  const env = { DATA_DIR: real, DATABASE_URL: "postgres://not a real address", S3_BUCKET: "real" };
  const dataDir = join(await scratchFolder(), "demo");
  const openAt = (time) =>
    openDemo({ dataDir, timeZone: "Asia/Seoul", now: () => new Date(time) }, env);

  const justAfterMidnight = await openAt("2027-03-10T00:00:05+09:00");
  expect(justAfterMidnight.url).toContain("//127.0.0.1:");
  await expectAFullDay(justAfterMidnight, "2027-03-10");
  await expect(openAt("2027-03-11T09:00:00+09:00")).rejects.toThrow("already running");
  await (
    await justAfterMidnight.as("mina")
  )("/account/deletion-request", "POST");
  await justAfterMidnight.close();

  const sameDay = await openAt("2027-03-10T23:59:00+09:00");
  expect((await (await sameDay.as("mina"))("/me")).deletionRequested).toBe(true);
  await sameDay.close();

  await expectAFullDay(await openAt("2027-03-14T23:59:00+09:00"), "2027-03-14");
  expect(await readdir(real)).toEqual([]);
}, 120_000);

test("the demo stays out of a real folder, and serve out of the demo's", async () => {
  const dataDir = await scratchFolder({ "homework.db": "real data" });
  await expect(openDemo({ dataDir, reset: true })).rejects.toThrow("not the demo's");
  expect(existsSync(join(dataDir, "homework.db"))).toBe(true);

  const DATA_DIR = await scratchFolder({ "demo.json": "{}" });
  await expect(runCommand(["serve"], { DATA_DIR, PORT: "0" })).rejects.toThrow(/DATA_DIR.*demo/);
});

test("demo class finishes everyone's homework but Mina's, on the demo only", async () => {
  const dataDir = await scratchFolder();
  const run = (minutes = 1) => simulateClass({ dataDir, minutes, seconds: 0.001 }, () => {});
  await expect(run()).rejects.toThrow("No demo is running");

  const now = () => new Date("2020-06-01T12:00:00Z");
  const demo = await openDemo({ dataDir, timeZone: "UTC", now });
  expect(await run(0)).toBe(0);
  expect(await run()).toBeGreaterThan(80);
  const [maple] = await (await demo.as("teacher"))("/classes");
  expect(maple.students.filter(({ completion }) => completion < 100)).toMatchObject([
    { displayName: "Mina Kim" },
  ]);

  const other = await startTestServer();
  onTestFinished(other.close);
  const running = { pid: process.pid, url: other.url };
  await writeMarker(dataDir, { ...(await readMarker(dataDir)), running });
  await expect(run()).rejects.toThrow("works on the demo only");
}, 120_000);
