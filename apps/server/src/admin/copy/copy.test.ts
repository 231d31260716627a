import { appendFile, cp, readdir, rm, truncate, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { describe, expect, onTestFinished, test } from "vitest";
import { emptyData } from "../../../test/support/admin/empty-data";
import { runCommand } from "../../../test/support/processes";
import { startTestServer } from "../../../test/support/test-server";
import {
  rowsOf,
  runAdmin,
  scratchFile,
  scratchFolder,
} from "../../../test/support/admin/admin-console";
import { addHistory, play, tracesIn } from "../../../test/support/admin/history";
import { contentsReader } from "../../../test/support/stored-data";
import { packagePath } from "../../package-path";
import { withSnapshot } from "./copy-data";

const POSTGRES = process.env.TEST_DATABASE_URL ?? "";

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
  const rows = await (await contentsReader(server.context))();
  const tables = rows.filter((row) => !row.startsWith("sessions "));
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
    // As after a reinstall, where the service has already started once.
    await (await startTestServer({ data: target })).close();
    await runAdmin(target.env, "restore", folder);

    const before = await everythingOn(academy.server, academy);
    const restored = await serve(target);
    for (const user of [academy.school.teacher, academy.school.student]) {
      expect((await restored.call(user, "GET", "/me")).status).toBe(401);
      const { loginId, password } = user;
      const signedIn = await restored.call(null, "POST", "/auth/login", { loginId, password });
      Object.assign(user, signedIn.body);
    }
    const found = await everythingOn(restored, academy);
    expect(found).toEqual(before);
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

describe.each(KINDS)("on %s", (kind) => {
  async function backedUp() {
    const { server, recording } = await busyAcademy(kind);
    const folder = await scratchFolder();
    await runAdmin(server.data.env, "backup", folder);
    const [key] = await server.context.files.list("recordings/");
    return { server, recording, folder, key, target: (await emptyData(kind)).env };
  }

  test("nothing is overwritten, and a damaged database restores nothing", async () => {
    const { server, folder, target } = await backedUp();
    const empty = await scratchFolder();
    await expect(runAdmin(target, "backup", empty)).rejects.toThrow("no academy in this data");
    await expect(runAdmin(target, "restore", empty)).rejects.toThrow("not a finished backup");
    await expect(runAdmin(server.data.env, "backup", folder)).rejects.toThrow("is not empty");
    await expect(runAdmin(server.data.env, "restore", folder)).rejects.toThrow("never overwritten");

    await appendFile(join(folder, "homework.db"), "x");
    await expect(runAdmin(target, "restore", folder)).rejects.toThrow("is damaged");
    expect(rowsOf((await runAdmin(target, "list", "academies")).stdout)).toEqual([]);
  });

  test("a recording that is cut, changed or gone fails the check and the restore", async () => {
    const { folder, key, target } = await backedUp();
    expect((await runAdmin({}, "verify-backup", folder)).stdout).toContain("is whole");
    const path = join(folder, "files", key);
    for (const damage of [
      () => writeFile(path, "it is snowing"),
      () => truncate(path),
      () => rm(path),
    ]) {
      await damage();
      await expect(runAdmin({}, "verify-backup", folder)).rejects.toThrow("some audio is not");
      await expect(runAdmin(target, "restore", folder)).rejects.toThrow(key);
    }
    expect(rowsOf((await runAdmin(target, "list", "academies")).stdout)).toEqual([]);
    expect((await runAdmin(target, "restore", folder, "--skip-damaged")).stderr).toContain(key);
    expect(rowsOf((await runAdmin(target, "list", "academies")).stdout)).toHaveLength(1);
  });

  test("a backup that lacks a file saves the rest, names it and fails", async () => {
    const { server, key, target } = await backedUp();
    await server.context.files.remove(key);
    const folder = await scratchFolder();
    const failure = await runCommand(["admin", "backup", folder], server.data.env).catch((e) => e);
    expect([failure.code, failure.stderr]).toEqual([1, expect.stringContaining(key)]);
    expect((await runAdmin(target, "restore", folder)).stdout).toContain("and 0 audio files");
  });
});

test("a backup by 0.1.0 is checked as far as it can be", async () => {
  const folder = await scratchFolder();
  await cp(packagePath("fixtures/0.1.0/backup"), folder, { recursive: true });
  expect((await runAdmin({}, "verify-backup", folder)).stdout).toContain("2 audio files");
  const [clip] = await readdir(join(folder, "files/clips"));
  await truncate(join(folder, "files/clips", clip));
  await expect(runAdmin((await emptyData("SQLite")).env, "restore", folder)).rejects.toThrow(clip);
  expect((await readdir(folder)).sort()).toEqual(["backup.json", "files", "homework.db"]);
});

test.runIf(POSTGRES)("a command that lacks the server's DATA_DIR is refused", async () => {
  const server = await serve(await emptyData("PostgreSQL", { bucket: false }));
  const school = await server.make.school();
  await addHistory(server, school, school.student, "it is raining");
  const stray = { ...server.data.env, DATA_DIR: await scratchFolder() };
  const erase = ["erase", school.student.loginId, "--yes"];
  await expect(runAdmin(stray, ...erase)).rejects.toThrow(server.data.env.DATA_DIR);
  await expect(runAdmin(stray, "backup", await scratchFolder())).rejects.toThrow("adopt-files");
  const { DATA_DIR } = server.data.env;
  await expect(runAdmin({ DATA_DIR }, "list", "academies")).rejects.toThrow("another database");

  // As 0.1.0 left it, with no record of where the files are.
  await server.context.db.deleteFrom("serverFacts").execute();
  await expect(runAdmin(stray, ...erase)).rejects.toThrow("audio is not in");
  await runAdmin(stray, "adopt-files");
  expect((await runAdmin(stray, ...erase)).stdout).toContain("Erased");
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
  const oldCronJob = runAdmin(academy.server.data.env, "backup", await scratchFolder());
  await expect(oldCronJob).rejects.toThrow("This data has moved to PostgreSQL");
  expect(await tracesIn(env.DATA_DIR, [academy.school.student.loginId])).toEqual([]);
  const moved = await serve({ ...target, env });
  expect(await everythingOn(moved, academy)).toEqual(before);
  expect(await moved.context.files.list("recordings/")).toHaveLength(1);
  expect((await answerAgain(moved, academy)).body.results).toMatchObject([{ status: "accepted" }]);
  await expect(runAdmin(env, "move-to-postgres")).rejects.toThrow("never overwritten");
});
