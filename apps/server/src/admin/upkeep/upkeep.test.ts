import { existsSync } from "node:fs";
import { mkdir, stat, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { sql } from "kysely";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { runAdmin } from "../../../test/support/admin/admin-console";
import { emptyData } from "../../../test/support/admin/empty-data";
import { addHistory, tracesIn } from "../../../test/support/admin/history";
import { startTestServer } from "../../../test/support/test-server";
import { sqlitePath } from "../../db/sqlite";
import { commandLineAdmin } from "../admin-log";
import { eraseAccounts } from "../erase";
import { dailyBackups, isDailyBackupDue, takeDailyBackup } from "./daily-backups";
import { unfinishedErasures } from "./finish-erasures";
import { scheduleUpkeep } from "./schedule";
import { scratchFolderOf, withUpkeepLock } from "./upkeep-lock";
import { runAdminCommand, watchRewrite } from "./upkeep-process";

const ANSWER = "a xylophone quartet";
const eventually = (check) => vi.waitFor(check, { timeout: 50_000, interval: 100 });

async function academyWithHistory(kind = "SQLite") {
  const server = await startTestServer({ data: await emptyData(kind) });
  onTestFinished(server.close);
  const school = await server.make.school();
  await addHistory(server, school, school.student, ANSWER);
  const { dataDir } = server.context.settings;
  return {
    server,
    school,
    dataDir,
    traces: () => tracesIn(dataDir, [ANSWER, school.student.loginId]),
    /** As far as a command gets that is killed just after its commit. */
    eraseRowsOnly: () =>
      eraseAccounts(server.context, commandLineAdmin(school.academy.id), [school.student.id]),
    startUpkeep(timing = {}) {
      const quick = { lookEveryMs: 50, quietAfterMs: 0, retryAfterMs: 0, ...timing };
      const stop = scheduleUpkeep(server, server.data.env, quick);
      onTestFinished(stop);
      return stop;
    },
    async untilFinished() {
      await eventually(async () => expect(await unfinishedErasures(server.context.db)).toEqual([]));
    },
  };
}

describe("daily backups", () => {
  test("the server takes one by itself, and says how old it is", async () => {
    const { server, dataDir, startUpkeep } = await academyWithHistory();
    expect((await runAdmin(server.data.env, "backups")).stdout).toContain("No backup");
    startUpkeep();
    await eventually(async () =>
      expect((await runAdmin(server.data.env, "backups")).stdout).toContain("less than an hour"),
    );
    const [{ folder }] = await dailyBackups(dataDir);
    expect((await runAdmin({}, "verify-backup", folder)).stdout).toContain("1 audio file");
    expect(await isDailyBackupDue(server.context)).toBe(false);
  });

  test("only the newest are kept, and they share their audio", async () => {
    const { server, dataDir } = await academyWithHistory();
    await mkdir(join(dataDir, "backups/2027-01-01T00-00-00.000Z"), { recursive: true });
    for (const day of [10, 11, 12, 13]) {
      server.setTime(`2027-03-${day}T03:00:00Z`);
      expect(await isDailyBackupDue(server.context)).toBe(true);
      await takeDailyBackup(server.context, 3);
    }
    const kept = await dailyBackups(dataDir);
    expect(kept.map(({ createdAt }) => createdAt.slice(8, 10))).toEqual(["13", "12", "11"]);
    expect(existsSync(join(dataDir, "backups/2027-01-01T00-00-00.000Z"))).toBe(false);
    const [key] = await server.context.files.list("recordings/");
    expect((await stat(join(kept[0].folder, "files", key))).nlink).toBe(3);
  });

  test("one from a clock that ran ahead is the first to go", async () => {
    const { server, dataDir } = await academyWithHistory();
    for (const day of ["2031-01-01", "2027-03-10", "2027-03-11"]) {
      server.setTime(`${day}T03:00:00Z`);
      await takeDailyBackup(server.context, 2);
      expect(await isDailyBackupDue(server.context)).toBe(false);
    }
    const days = (await dailyBackups(dataDir)).map(({ createdAt }) => createdAt.slice(0, 10));
    expect(days).toEqual(["2027-03-11", "2027-03-10"]);
  });

  test("an erasure leaves one, without the person", async () => {
    const { server, school, dataDir, traces } = await academyWithHistory();
    for (let count = 0; count < 2; count++) await takeDailyBackup(server.context, 3);
    await runAdmin(server.data.env, "erase", school.student.loginId, "--yes");
    expect([await traces(), (await dailyBackups(dataDir)).length]).toEqual([[], 1]);
  });
});

test.each(process.env.TEST_DATABASE_URL ? ["PostgreSQL"] : ["SQLite"])(
  "on %s, the server finishes an interrupted erasure, and what a killed restore left",
  async (kind) => {
    const academy = await academyWithHistory(kind);
    const { files } = academy.server.context;
    await mkdir(scratchFolderOf(academy.dataDir));
    await writeFile(join(scratchFolderOf(academy.dataDir), "homework.db"), ANSWER);
    await academy.eraseRowsOnly();
    expect(await files.list("recordings/")).toHaveLength(1);
    academy.startUpkeep();
    await academy.untilFinished();
    expect([await files.list("recordings/"), await academy.traces()]).toEqual([[], []]);
  },
);

test("an erasure takes all of a long history of answers", async () => {
  const { server, school, eraseRowsOnly } = await academyWithHistory(
    process.env.TEST_DATABASE_URL && "PostgreSQL",
  );
  const assignment = await school.assign();
  const attempts = Array.from({ length: 250 }, () =>
    server.make.attempt(assignment, "dictation", school.unit.sentences[0], ANSWER),
  );
  await server.call(school.student, "POST", "/attempts", { attempts });
  const stored = () => server.context.db.selectFrom("attempts").select("id").execute();
  expect((await stored()).length).toBeGreaterThan(250);
  await eraseRowsOnly();
  expect(await stored()).toEqual([]);
});

test("running erase again finishes an interrupted one", async () => {
  const { server, school, eraseRowsOnly, traces } = await academyWithHistory();
  await eraseRowsOnly();
  await runAdmin(server.data.env, "erase", school.student.loginId, "--yes");
  expect(await traces()).toEqual([]);
});

test("a large database is rewritten only once nobody is using it", async () => {
  const academy = await academyWithHistory();
  const { server, school } = academy;
  await sql`insert into secrets values ('bulk', zeroblob(30000000))`.execute(server.context.db);
  const { stdout } = await runAdmin(server.data.env, "erase", school.student.loginId, "--yes");
  expect(stdout).toContain("when nobody is using it");
  expect(await server.context.files.list("recordings/")).toEqual([]);

  const stop = academy.startUpkeep({ quietAfterMs: 3_600_000 });
  await eventually(async () => expect(await dailyBackups(academy.dataDir)).toHaveLength(1));
  expect(await unfinishedErasures(server.context.db)).toMatchObject([{ remains: "traces" }]);
  stop();

  // While this holds the upkeep lock, the rewrite can end only by giving way.
  await withUpkeepLock(academy.dataDir, async () => {
    const logBytes = async () => (await stat(`${sqlitePath(academy.dataDir)}-wal`)).size;
    await school.assign();
    expect(await logBytes()).toBeGreaterThan(0);
    const rewrite = runAdminCommand(["finish-erasures", "--now"], server.data.env);
    const ended = rewrite.catch(({ signal }) => signal);
    const { db } = server.context;
    const watch = watchRewrite(rewrite, db, server.data.env);
    watch.giveWay();
    await watch.ended;
    const { rows } = await sql`pragma wal_autocheckpoint`.execute(db);
    expect(rows).toEqual([{ wal_autocheckpoint: 1000 }]);
    expect([await ended, await logBytes()]).toEqual(["SIGTERM", 0]);
  });

  academy.startUpkeep();
  await academy.untilFinished();
  expect(await academy.traces()).toEqual([]);
});
