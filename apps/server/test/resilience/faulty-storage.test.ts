import { execFileSync, spawnSync } from "node:child_process";
import { openSync } from "node:fs";
import { chmod, cp, readdir, stat, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { sql } from "kysely";
import { describe, expect, onTestFinished, test } from "vitest";
import { sqlitePath } from "../../src/db/sqlite";
import { openSqliteFile } from "../../src/db/sqlite-file";
import { packagePath } from "../../src/package-path";
import { rowsOf, runAdmin, scratchFile, scratchFolder } from "../support/admin/admin-console";
import { emptyData } from "../support/admin/empty-data";
import { addHistory } from "../support/admin/history";
import { runCommand } from "../support/processes";
import { contentsReader } from "../support/stored-data";
import { startTestServer } from "../support/test-server";

async function serve(options = {}) {
  const server = await startTestServer({ env: { LOG_LEVEL: "silent" }, ...options });
  onTestFinished(server.close);
  return server;
}

async function schoolOnSqlite(data) {
  const server = await serve({ data: data ?? (await emptyData("SQLite")) });
  const school = await server.make.school();
  const assignment = await school.assign({ activityTypes: ["dictation"] });
  const answer = (count = 1) => {
    const attempts = Array.from({ length: count }, () =>
      server.make.attempt(assignment, "dictation", school.unit.sentences[0], "x".repeat(400)),
    );
    return server.call(school.student, "POST", "/attempts", { attempts });
  };
  return { server, school, answer };
}

test("a server on the wrong, empty data keeps phones signed in", async () => {
  const { student } = await (await serve()).make.school();
  const empty = await serve();
  const { refreshToken } = student;
  const replies = [
    await empty.call(student, "GET", "/me"),
    await empty.call(null, "POST", "/auth/refresh", { refreshToken }),
  ];
  for (const { status, body } of replies) expect([status, body.code]).toEqual([503, "unavailable"]);
  await expect(empty.connect(student)).rejects.toThrow("unavailable");
  await empty.make.academy();
  expect((await empty.call(student, "GET", "/me")).status).toBe(401);
});

test("on the wrong, empty data, no command says that all is well", async () => {
  const { env } = (await serve()).data;
  for (const command of ["backups", "deletion-requests", "finish-erasures"]) {
    await expect(runAdmin(env, command)).rejects.toThrow("Check DATA_DIR");
  }
});

test("while another process holds SQLite's lock, reads go on and an answer waits", async () => {
  const { server, school, answer } = await schoolOnSqlite();
  const other = openSqliteFile(sqlitePath(server.context.settings.dataDir));
  other.exec("begin immediate");
  const waiting = answer();
  for (let n = 0; n < 20; n++) {
    expect((await server.call(school.teacher, "GET", "/classes")).status).toBe(200);
  }
  other.close();
  expect((await waiting).body.results).toMatchObject([{ status: "accepted" }]);
});

test("a full database is named as the cause, in replies and by /health", async () => {
  const { server, school, answer } = await schoolOnSqlite();
  await sql`pragma max_page_count = 1`.execute(server.context.db);
  const full = { status: 503, body: { code: "unavailable", message: "The disk is full" } };
  expect(await answer(100)).toMatchObject(full);
  expect(await server.call(null, "GET", "/health")).toMatchObject(full);
  expect((await server.call(school.teacher, "GET", "/classes")).status).toBe(200);
});

test.runIf(process.platform === "linux")("lost output fails, and changes nothing", async () => {
  const { server, school } = await schoolOnSqlite();
  const academy = ["--academy", school.academy.id];
  const roster = await scratchFile("new.csv", "loginId,name,role,class\nnew1,New,student,Oak");
  const contents = await contentsReader(server.context);
  const before = await contents();
  for (const args of [
    ["list", "users", ...academy],
    ["reset-password", school.student.loginId],
    ["add-admin", "desk", ...academy],
    ["import-roster", roster, ...academy],
  ]) {
    const { status, stderr } = spawnSync("node", [packagePath("dist/cli.js"), "admin", ...args], {
      env: { ...process.env, ...server.data.env },
      stdio: ["ignore", openSync("/dev/full", "w"), "pipe"],
    });
    expect([status, String(stderr)]).toEqual([1, expect.stringContaining("could not be written")]);
  }
  expect(await contents()).toEqual(before);
});

test("an installation that others could read is closed to them, and stays so", async () => {
  const DATA_DIR = await scratchFolder();
  await cp(packagePath("fixtures/0.1.0/data"), DATA_DIR, { recursive: true });
  await chmod(DATA_DIR, 0o755);
  await runCommand(["admin", "daily-backup"], { DATA_DIR });
  const names = ["", ...(await readdir(DATA_DIR, { recursive: true }))];
  expect(names).toContain("backups");
  for (const name of names) expect((await stat(join(DATA_DIR, name))).mode & 0o077, name).toBe(0);
});

// Only root can make a small disk.
const canMount = spawnSync("unshare", ["--mount", "true"]).status === 0;

describe.runIf(canMount).each(["full", "read-only"])("on a %s disk", (fault) => {
  test("commands name the cause, and backup rescues the data", async () => {
    const { server, school } = await schoolOnSqlite();
    await addHistory(server, school, school.student, "it is raining");
    const [DATA_DIR, backup] = [await scratchFolder(), await scratchFolder()];
    execFileSync("mount", ["-t", "tmpfs", "-o", "size=8m", "tmpfs", DATA_DIR]);
    try {
      // As a power cut leaves it: the latest answers are only in the log.
      await cp(server.data.env.DATA_DIR, DATA_DIR, {
        recursive: true,
        filter: (path) => !path.endsWith("-shm"),
      });
      if (fault === "read-only") execFileSync("mount", ["-o", "remount,ro", DATA_DIR]);
      else await writeFile(join(DATA_DIR, "filler"), Buffer.alloc(8 << 20)).catch(() => {});

      for (const args of [["serve"], ["admin", "erase", school.student.loginId, "--yes"]]) {
        const { stderr } = await runCommand(args, { DATA_DIR, PORT: "0" }).catch((e) => e);
        expect(stderr).toMatch(/^The disk [^\n]*\n$/);
      }
      await runCommand(["admin", "backup", backup], { DATA_DIR });
    } finally {
      execFileSync("umount", [DATA_DIR]);
    }
    const { env } = await emptyData("SQLite");
    expect((await runAdmin(env, "restore", backup)).stdout).toContain("1 audio file");
    const { stdout } = await runAdmin(env, "list", "users", "--academy", school.academy.id);
    expect(rowsOf(stdout)).toHaveLength(1 + school.students.length);
  });
});
