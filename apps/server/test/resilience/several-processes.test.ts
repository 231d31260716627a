import { sql } from "kysely";
import { io } from "socket.io-client";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { FAILURE_CAPS } from "../../src/accounts/throttle";
import { request } from "../support/http";
import { busyClass } from "./support/busy-class";
import { setScene } from "./support/scene";
import { withData } from "../support/stored-data";

vi.setConfig({ testTimeout: 180_000 });

/** Each row's revision, kept as the app keeps it: join, fetch, then merge events. */
async function watchClass(url, { teacher, class: { id: classId } }) {
  const revisions = new Map();
  let fetches = 0;
  const merge = ({ id, revision }) => revisions.set(id, Math.max(revision, revisions.get(id) ?? 0));
  const fetchRows = async () =>
    (await request(teacher, "GET", `${url}/classes/${classId}/progress`)).body.progress;
  const socket = io(url, { auth: { token: teacher.accessToken }, transports: ["websocket"] });
  onTestFinished(() => void socket.disconnect());
  socket.on("progress:updated", merge).on("connect", () => {
    socket.emit("class:join", { classId }, async () => {
      (await fetchRows()).forEach(merge);
      fetches += 1;
    });
  });
  await vi.waitUntil(() => fetches > 0, 30_000);
  return {
    async expectToEqualDatabase() {
      const stored = new Map((await fetchRows()).map(({ id, revision }) => [id, revision]));
      await expect.poll(() => revisions, { timeout: 30_000 }).toEqual(stored);
    },
  };
}

describe.runIf(process.env.TEST_DATABASE_URL)("processes on one PostgreSQL database", () => {
  test("start at the same moment, and share one secret and one throttle", async () => {
    const { env, serve } = await setScene();
    const urls = (await Promise.all([serve(), serve(), serve()])).map(({ url }) => url);
    const { loginId, password } = await withData(env, async ({ make }) =>
      make.student(await make.academy()),
    );
    const signIn = (url, password) =>
      request(null, "POST", `${url}/auth/login`, { loginId, password });
    const statusesOf = (call) => Promise.all(urls.map(async (url) => (await call(url)).status));

    for (const issuer of urls) {
      const session = (await signIn(issuer, password)).body;
      const me = (url) => request(session, "GET", `${url}/me`);
      expect(await statusesOf(me)).toEqual([200, 200, 200]);
      await request(null, "POST", `${urls[0]}/auth/logout`, session);
      expect(await statusesOf(me)).toEqual([401, 401, 401]);
    }

    for (let count = 0; count < FAILURE_CAPS.accountAtSource; count++) {
      expect((await signIn(urls[count % urls.length], "wrong")).status).toBe(401);
    }
    expect(await statusesOf((url) => signIn(url, password))).toEqual([429, 429, 429]);
  });

  test("count each item once when a student's two phones send it to both at once", async () => {
    const { env, serve } = await setScene();
    const group = await withData(env, (data) => busyClass(data, { students: 3, phonesEach: 2 }));
    const servers = await Promise.all([serve(), serve()]);
    const screen = await watchClass(servers[0].url, group);
    group.start((phone) => servers[phone].url);
    await group.untilMoreAcknowledged(700);
    await group.finish();

    expect(group.failedSends()).toBe(0);
    await withData(env, ({ db }) => group.expectNothingLostOrDoubled(db));
    await screen.expectToEqualDatabase();
  });

  test("catch a teacher up when another dies with events that it never passed on", async () => {
    const { env, serve } = await setScene();
    const group = await withData(env, (data) => busyClass(data, { students: 12, assignments: 1 }));
    const [teachers, students] = await Promise.all([serve(), serve()]);
    const screen = await watchClass(teachers.url, group);
    group.start(() => students.url);
    await group.untilMoreAcknowledged(100);

    // The last answers are acknowledged, so no phone will send them again.
    await group.finish();
    await students.stop("SIGKILL");
    await screen.expectToEqualDatabase();
  });

  test("catch a teacher up when an event fails on its way between them", async () => {
    const { env, serve } = await setScene();
    const group = await withData(env, (data) => busyClass(data, { students: 1, assignments: 4 }));
    const quiet = { LOG_LEVEL: "silent" };
    const [teachers, students] = await Promise.all([serve(quiet), serve(quiet)]);
    const screen = await watchClass(teachers.url, group);
    // With its table gone, any post too large for NOTIFY fails, while both processes stay up.
    await withData(env, ({ db }) => sql`drop table socket_io_attachments`.execute(db));

    const attempts = group.allAnswers();
    const { status } = await request(group.student, "POST", `${students.url}/attempts`, {
      attempts,
    });
    expect(status).toBe(200);
    await screen.expectToEqualDatabase();
  });

  test("do not wait for ever for the locks of one that has frozen", async () => {
    const { env, serve } = await setScene();
    const group = await withData(env, (data) => busyClass(data, { assignments: 1 }));
    const [frozen, healthy] = await Promise.all([serve({ LOG_LEVEL: "silent" }), serve()]);
    group.start(() => frozen.url);

    await withData(env, async ({ db }) => {
      const holders = sql`select pid from pg_stat_activity where datname = current_database()
        and state = 'idle in transaction' and backend_xid is not null
        and now() - state_change > interval '150 ms'`;
      do {
        process.kill(frozen.pid, "SIGCONT");
        await group.untilMoreAcknowledged(5);
        process.kill(frozen.pid, "SIGSTOP");
        await sql`select pg_sleep(0.2)`.execute(db);
      } while ((await holders.execute(db)).rows.length === 0);
    });
    await group.answerOnceMore(healthy.url);

    process.kill(frozen.pid, "SIGCONT");
    await group.finish();
    await withData(env, ({ db }) => group.expectNothingLostOrDoubled(db));
  });
});
