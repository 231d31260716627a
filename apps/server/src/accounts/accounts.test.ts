import { afterAll, beforeEach, describe, expect, test } from "vitest";
import { startTestServer } from "../../test/support/test-server";
import { hashPassword } from "./passwords";
import { revokeSessions, startSession } from "./sessions";

const START = "2027-03-10T03:00:00Z";
const server = await startTestServer({ time: START, env: { ACCESS_TOKEN_SECONDS: "900" } });
const { make, call, context } = server;
afterAll(server.close);
beforeEach(() => server.setTime(START));

const signIn = (loginId, password, remoteAddress = "192.0.2.1", on = server) =>
  on.app.inject({
    method: "POST",
    url: "/auth/login",
    payload: { loginId, password },
    remoteAddress,
  });
const refresh = ({ refreshToken }) => call(null, "POST", "/auth/refresh", { refreshToken });
const newStudent = async (names) => make.student(await make.academy(), names);
const deactivate = (table, id) =>
  context.db.updateTable(table).set({ active: 0 }).where("id", "=", id).execute();

describe("signing in", () => {
  test("a login ID is trimmed and case-insensitive, and its token opens the API", async () => {
    const mina = await newStudent({ loginId: "Mina.K", displayName: "김민아" });
    const session = (await signIn("  mINA.k ", mina.password)).json();
    expect(session.user).toMatchObject({ id: mina.id, role: "student", displayName: "김민아" });
    expect((await call(session, "GET", "/me")).body).toEqual({
      id: mina.id,
      loginId: "Mina.K",
      displayName: "김민아",
      role: "student",
      academyId: mina.academyId,
      academyName: "Maple English",
      timeZone: "Asia/Seoul",
      deletionRequested: false,
    });
  });

  test("0042 is not 42, and an unknown ID looks like a wrong password", async () => {
    const { password } = await newStudent({ loginId: "0042" });
    const refusal = { code: "wrong_credentials", message: "ID or password is incorrect" };
    for (const reply of [await signIn("42", password), await signIn("0042", "wrong")]) {
      expect([reply.statusCode, reply.json()]).toEqual([401, refusal]);
    }
    expect((await signIn("0042", password)).statusCode).toBe(200);
  });

  test.each([
    ["users", "id"],
    ["academies", "academyId"],
  ])("inactive in %s: 403 only after a correct password, and tokens stop", async (table, key) => {
    const user = await newStudent();
    await deactivate(table, user[key]);
    expect((await signIn(user.loginId, "wrong")).statusCode).toBe(401);
    const reply = await signIn(user.loginId, user.password);
    expect(reply.statusCode).toBe(403);
    expect(reply.json().message).toBe("Account inactive, contact your academy");
    expect((await call(user, "GET", "/me")).status).toBe(401);
    expect((await refresh(user)).body.code).toBe("account_inactive");
  });

  test("a password that was reset while it was being checked starts no session", async () => {
    const user = await newStudent();
    const stale = await hashPassword("the old one");
    await expect(startSession(context, user, stale)).rejects.toMatchObject({ statusCode: 401 });
  });
});

describe("sessions", () => {
  test("an expired token is refused, and a refresh can be repeated", async () => {
    const user = await newStudent();
    server.setTime("2027-03-10T03:14:59Z");
    expect((await call(user, "GET", "/me")).status).toBe(200);
    server.setTime("2027-03-10T03:15:00Z");
    expect((await call(user, "GET", "/me")).status).toBe(401);
    for (const reply of [await refresh(user), await refresh(user)]) {
      expect((await call(reply.body, "GET", "/me")).status).toBe(200);
    }
  });

  test("a session ends 60 days after its last refresh", async () => {
    const [active, idle] = [await newStudent(), await newStudent()];
    server.setTime("2027-05-01T00:00:00Z");
    await refresh(active);
    server.setTime("2027-05-10T00:00:00Z");
    expect([(await refresh(active)).status, (await refresh(idle)).status]).toEqual([200, 401]);
  });

  test("signing out revokes that phone's tokens, and revoking takes every phone's", async () => {
    const phone = await newStudent();
    const tablet = await startSession(context, phone);
    const signOut = () => call(null, "POST", "/auth/logout", { refreshToken: phone.refreshToken });
    expect([(await signOut()).status, (await signOut()).status]).toEqual([204, 204]);
    expect((await call(phone, "GET", "/me")).status).toBe(401);
    expect((await refresh(phone)).status).toBe(401);
    expect((await call(tablet, "GET", "/me")).status).toBe(200);
    await revokeSessions(context.db, phone.id);
    expect((await call(tablet, "GET", "/me")).status).toBe(401);
  });

  test("a token works on another process of this server, and on no other server", async () => {
    const user = await newStudent();
    const peer = await startTestServer({ data: server.data, time: START });
    const stranger = await startTestServer({ time: START });
    await stranger.make.academy();
    expect((await peer.call(user, "GET", "/me")).status).toBe(200);
    expect((await stranger.call(user, "GET", "/me")).status).toBe(401);
    expect(stranger.context.signingSecret).not.toEqual(context.signingSecret);
    await Promise.all([peer.close(), stranger.close()]);
  });
});

test("a deletion request sets a flag, keeps its first date and hides nothing", async () => {
  const school = await make.school();
  await school.assign();
  const request = () => call(school.student, "POST", "/account/deletion-request");
  expect((await request()).body.deletionRequested).toBe(true);
  server.setTime("2027-03-10T03:10:00Z");
  await request();
  expect((await call(school.student, "GET", "/me")).body.deletionRequested).toBe(true);
  expect((await call(school.student, "GET", "/assignments")).body).toHaveLength(1);
  const stored = context.db.selectFrom("users").select("deletionRequestedAt");
  expect(await stored.where("id", "=", school.student.id).execute()).toEqual([
    { deletionRequestedAt: "2027-03-10T03:00:00.000Z" },
  ]);
});
