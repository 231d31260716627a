import { afterAll, beforeEach, expect, test } from "vitest";
import { startTestServer } from "../../test/support/test-server";
import { hashPassword } from "./passwords";
import { inTurnOf, MAX_WAITING_SIGN_INS } from "./sign-in-queue";
import { FAILURE_CAPS, signInThrottle } from "./throttle";

const START = "2027-03-10T03:00:00Z";
const server = await startTestServer({ time: START });
const { make, context } = server;
afterAll(server.close);
beforeEach(() => server.setTime(START));

const newStudent = async () => make.student(await make.academy());

/** A browser at an address, which keeps its cookie. The in-process client opens no connection. */
function deviceAt(remoteAddress, on = server) {
  let cookies = {};
  return async ({ loginId, password }, typed = password) => {
    const payload = { loginId, password: typed };
    const url = `${on.url}/auth/login`;
    const reply = await on.app.inject({ method: "POST", url, payload, remoteAddress, cookies });
    if (reply.cookies[0]) cookies = { device: reply.cookies[0].value };
    return reply.statusCode;
  };
}

async function guess(times, device, user) {
  const statuses = [];
  for (let n = 0; n < times; n++) statuses.push(await device(user, "wrong"));
  return statuses;
}

async function countFailures(times, attemptOf) {
  for (let n = 0; n < times; n++) {
    await signInThrottle(context, { isKnownDevice: false, ...attemptOf(n) }).countFailure();
  }
}

test("ten failures hold up an account at an address, on every server, for five minutes", async () => {
  const [user, classmate] = [await newStudent(), await newStudent()];
  expect(await guess(11, deviceAt("192.0.2.2"), user)).toEqual([...Array(10).fill(401), 429]);
  const second = await startTestServer({ data: server.data, time: START });
  expect(await deviceAt("192.0.2.2", second)(user).finally(second.close)).toBe(429);
  expect(await deviceAt("192.0.2.3")(user)).toBe(200);
  expect(await deviceAt("192.0.2.2")(classmate)).toBe(200);
  server.setTime("2027-03-10T03:05:00Z");
  expect(await deviceAt("192.0.2.2")(user)).toBe(200);
});

test("nobody's failures block a device on which the account has signed in", async () => {
  const [user, sibling] = [await newStudent(), await newStudent()];
  const [phone, prankster] = [deviceAt("192.0.2.4"), deviceAt("192.0.2.4")];
  expect([await phone(user), await phone(sibling), await prankster(sibling)]).toEqual([
    200, 200, 200,
  ]);

  await guess(FAILURE_CAPS.accountAtSource, prankster, user);
  const { passwordHash, loginKey } = await context.db
    .selectFrom("users")
    .selectAll()
    .where("id", "=", user.id)
    .executeTakeFirst();
  await countFailures(FAILURE_CAPS.account, (n) => ({ loginKey, passwordHash, source: `${n}` }));

  expect([await prankster(user), await deviceAt("192.0.2.5")(user)]).toEqual([429, 429]);
  expect(await phone(user)).toBe(200);
});

test("a known device gets no more guesses than any other", async () => {
  const [user, tablet] = [await newStudent(), deviceAt("192.0.2.6")];
  await tablet(user);
  expect(await guess(11, tablet, user)).toEqual([...Array(10).fill(401), 429]);
});

test("a new password clears the count", async () => {
  const [user, device] = [await newStudent(), deviceAt("192.0.2.7")];
  await guess(FAILURE_CAPS.accountAtSource, device, user);
  const passwordHash = await hashPassword("a new password");
  await context.db.updateTable("users").set({ passwordHash }).where("id", "=", user.id).execute();
  expect(await device(user, "a new password")).toBe(200);
});

test("past an address's cap, its sign-ins wait their turn, and a known device goes ahead", async () => {
  const [user, newcomer, phone] = [await newStudent(), await newStudent(), deviceAt("192.0.2.8")];
  await phone(user);
  const madeUp = (n) => ({ loginKey: `made-up-${n}`, passwordHash: "", source: "192.0.2.8" });
  await countFailures(FAILURE_CAPS.source, madeUp);
  expect(await signInThrottle(context, madeUp(0)).check()).toEqual({ isSourceSlowed: true });

  let release;
  const turn = inTurnOf("192.0.2.8", () => new Promise((resolve) => (release = resolve)));
  const waiting = deviceAt("192.0.2.8")(newcomer);
  expect(await phone(user)).toBe(200);
  release();
  expect([await turn, await waiting]).toEqual([undefined, 200]);
});

test("guesses sent together are not checked past the cap", async () => {
  const guesses = Array.from({ length: 30 }, () => deviceAt("192.0.2.9")({ loginId: "all" }, "no"));
  const checked = (await Promise.all(guesses)).filter((status) => status === 401);
  expect(checked).toHaveLength(FAILURE_CAPS.accountAtSource);
});

test("a full queue at one address turns away nobody else", async () => {
  const user = await newStudent();
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const length = MAX_WAITING_SIGN_INS.source;
  const waiting = Array.from({ length }, () => inTurnOf("192.0.2.10", () => held));
  expect([await deviceAt("192.0.2.10")(user), await deviceAt("192.0.2.11")(user)]).toEqual([
    503, 200,
  ]);
  release();
  await Promise.all(waiting);
  expect(await deviceAt("192.0.2.10")(user)).toBe(200);
});

test("a class of 40 at one address all get in, though each mistypes first", async () => {
  const { students } = await make.school({ students: 40 });
  const statuses = await Promise.all(
    students.map(async (student) => {
      const phone = deviceAt("192.0.2.12");
      return [await phone(student, "typo"), await phone(student)];
    }),
  );
  expect(statuses).toEqual(students.map(() => [401, 200]));
});

const FORWARDED = { "x-forwarded-for": "203.0.113.7" };
const TRUSTING = { TRUST_PROXY: "127.0.0.1" };

test.each([
  [{}, FORWARDED, 1],
  [TRUSTING, FORWARDED, 0],
  [{}, { host: "homework.example.org" }, 1],
  [TRUSTING, { "x-forwarded-proto": "https" }, 1],
  [{}, { host: "localhost:4000" }, 0],
  [{}, {}, 0],
])("with %o and %o, a proxy is reported %i times", async (env, headers, times) => {
  const lines = [];
  const logStream = { write: (line) => lines.push(line) };
  const behind = await startTestServer({ data: server.data, env, logStream });
  for (let n = 0; n < 2; n++) await behind.app.inject({ url: `${behind.url}/health`, headers });
  await behind.close();
  expect(lines.filter((line) => line.includes("TRUST_PROXY=127.0.0.1"))).toHaveLength(times);
});
