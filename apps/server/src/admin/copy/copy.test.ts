import { randomUUID } from "node:crypto";
import { appendFile, rm } from "node:fs/promises";
import { join } from "node:path";
import { describe, expect, onTestFinished, test } from "vitest";
import { freshData } from "../../../test/support/fresh-data";
import { startTestServer } from "../../../test/support/test-server";
import {
  rowsOf,
  runAdmin,
  scratchFile,
  scratchFolder,
} from "../../../test/support/admin/admin-console";
import { addHistory, play } from "../../../test/support/admin/history";
import { contentsReader } from "../../../test/support/stored-data";
import { withSnapshot } from "./copy-data";

const POSTGRES = process.env.TEST_DATABASE_URL ?? "";

function newBucket() {
  if (!process.env.TEST_S3_ENDPOINT) return {};
  return {
    S3_ENDPOINT: process.env.TEST_S3_ENDPOINT,
    S3_BUCKET: `test-${randomUUID()}`,
    S3_ACCESS_KEY_ID: process.env.TEST_S3_ACCESS_KEY_ID,
    S3_SECRET_ACCESS_KEY: process.env.TEST_S3_SECRET_ACCESS_KEY,
  };
}

/** SQLite and disk, or PostgreSQL and, where there is one, a bucket. */
async function emptyData(kind) {
  const data = await freshData(kind === "PostgreSQL" ? POSTGRES : "");
  onTestFinished(data.remove);
  const env = { ...data.env, ...(kind === "PostgreSQL" && newBucket()) };
  if (env.S3_BUCKET) {
    const { S3 } = await import("@aws-sdk/client-s3");
    const credentials = {
      accessKeyId: env.S3_ACCESS_KEY_ID,
      secretAccessKey: env.S3_SECRET_ACCESS_KEY,
    };
    const client = new S3({
      endpoint: env.S3_ENDPOINT,
      region: "us-east-1",
      forcePathStyle: true,
      defaultsMode: "standard",
      credentials,
    });
    await client.createBucket({ Bucket: env.S3_BUCKET }).finally(() => client.destroy());
  }
  return { ...data, env };
}

async function serve(data) {
  const server = await startTestServer({ data, time: "2027-03-10T03:00:00Z" });
  onTestFinished(server.close);
  return server;
}

async function busyAcademy(kind) {
  const server = await serve(await emptyData(kind));
  const school = await server.make.school();
  const recording = await addHistory(server, school, school.student, "it is raining");
  // More rows than one page of the copy.
  const words = Array.from({ length: 1200 }, (_, index) => `B,U,word,word ${index},뜻`);
  const book = await scratchFile(
    "b.csv",
    ["textbook,unit,type,english,translation", ...words].join("\n"),
  );
  await runAdmin(server.data.env, "import-textbook", book, "--academy", school.academy.id);
  return { server, school, recording };
}

async function everythingOn(server, { school, recording }) {
  const tables = await (await contentsReader(server.context))();
  const report = await server.call(school.teacher, "GET", `/students/${school.student.id}/report`);
  expect(report.body.wrongItems).toHaveLength(3);
  return { tables, report: report.body, sound: await play(server, school.teacher, recording) };
}

async function answerAgain(server, { school, recording }) {
  const attempt = server.make.attempt(
    { id: recording.assignmentId },
    "speaking",
    school.unit.sentences[0],
    "it's raining",
  );
  return server.call(school.student, "POST", "/attempts", { attempts: [attempt] });
}

const KINDS = POSTGRES ? ["SQLite", "PostgreSQL"] : ["SQLite"];

describe.each(KINDS)("a backup of a running server on %s", (from) => {
  test.each(KINDS)("restores to %s with identical reports and recordings", async (to) => {
    const academy = await busyAcademy(from);
    const folder = join(await scratchFolder(), "backup");
    await runAdmin(academy.server.data.env, "backup", folder);
    const target = await emptyData(to);
    await runAdmin(target.env, "restore", folder);

    const restored = await serve(target);
    const found = await everythingOn(restored, academy);
    expect(found).toEqual(await everythingOn(academy.server, academy));
    expect(found.sound).toBe("it is raining");
    expect((await answerAgain(restored, academy)).body.results).toMatchObject([
      { status: "accepted" },
    ]);
  });

  test("sees one moment while answers arrive", async () => {
    const academy = await busyAcademy(from);
    const { context } = await serve(academy.server.data);
    await withSnapshot(context.db, async (snapshot) => {
      const attempts = await snapshot.selectFrom("attempts").select("id").execute();
      expect((await answerAgain(academy.server, academy)).status).toBe(200);
      const progress = await snapshot.selectFrom("progress").select("itemsDone").execute();
      expect([attempts.length, progress]).toEqual([3, [{ itemsDone: 3 }]]);
    });
  });
});

test("nothing is overwritten, and a damaged backup restores nothing", async () => {
  const { env } = (await busyAcademy(KINDS.at(-1))).server.data;
  const target = (await emptyData(KINDS.at(-1))).env;
  const folder = await scratchFolder();
  await expect(runAdmin(target, "backup", folder)).rejects.toThrow("no academy to back up");
  await expect(runAdmin(target, "restore", folder)).rejects.toThrow("not a finished backup");
  await runAdmin(env, "backup", folder);
  await expect(runAdmin(env, "backup", folder)).rejects.toThrow("is not empty");
  await expect(runAdmin(env, "restore", folder)).rejects.toThrow("never overwritten");

  await rm(join(folder, "files"), { recursive: true });
  await expect(runAdmin(target, "restore", folder)).rejects.toThrow(/incomplete.*\nrecordings/);
  await appendFile(join(folder, "homework.db"), "x");
  await expect(runAdmin(target, "restore", folder)).rejects.toThrow("is damaged");
  expect(rowsOf((await runAdmin(target, "list", "academies")).stdout)).toEqual([]);
});

test("move-to-postgres needs DATABASE_URL", async () => {
  const { env } = await emptyData("SQLite");
  await expect(runAdmin(env, "move-to-postgres")).rejects.toThrow("Set DATABASE_URL");
});

test.runIf(POSTGRES)("move-to-postgres moves all, and the old server accepts no more", async () => {
  const academy = await busyAcademy("SQLite");
  const before = await everythingOn(academy.server, academy);
  const target = await emptyData("PostgreSQL");
  const env = { ...target.env, DATA_DIR: academy.server.data.env.DATA_DIR };
  await runAdmin(env, "move-to-postgres");

  academy.server.app.log.level = "silent";
  expect((await answerAgain(academy.server, academy)).status).toBeGreaterThanOrEqual(500);
  await expect(
    runAdmin(academy.server.data.env, "disable", academy.school.student.loginId),
  ).rejects.toThrow("The database refused: This data has moved to PostgreSQL");
  const moved = await serve({ ...target, env });
  expect(await everythingOn(moved, academy)).toEqual(before);
  expect(await moved.context.files.list("recordings/")).toHaveLength(1);
  expect((await answerAgain(moved, academy)).body.results).toMatchObject([{ status: "accepted" }]);
  await expect(runAdmin(env, "move-to-postgres")).rejects.toThrow("never overwritten");
});
