import { expect, onTestFinished, test } from "vitest";
import { runAdmin } from "../../test/support/admin/admin-console";
import { startTestServer } from "../../test/support/test-server";
import { setupPath } from "../admin/setup";

async function serve(options) {
  const server = await startTestServer({ time: "2027-03-10T03:00:00Z", ...options });
  onTestFinished(server.close);
  return server;
}
const tokenOf = (server) => setupPath(server.context).split("#")[1];
const FIRST = { displayName: "원장", loginId: "desk", password: "long enough" };
const setUp = (server, token, changes) =>
  server.call(null, "POST", "/admin/api/setup", {
    ...{ token, academyName: "Sunrise English", timeZone: "Asia/Seoul", ...FIRST, ...changes },
  });
const signIn = (server, path, { loginId, password }) =>
  server.call(null, "POST", path, { loginId, password });

test("the link creates the academy and its account once, even if it is used twice at once", async () => {
  const server = await serve();
  const token = tokenOf(server);
  const replies = await Promise.all(
    ["One", "Two"].map((name) => setUp(server, token, { academyName: name, loginId: name })),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 403]);
  const session = replies.find(({ status }) => status === 200).body;
  const { body: me } = await server.call(session, "GET", "/admin/api/me");
  expect(me.academy).toMatchObject({ id: me.loginId.toLowerCase(), timeZone: "Asia/Seoul" });
  expect((await server.call(session, "GET", "/admin/api/log")).body).toMatchObject([
    { action: "person_added", admin: "원장" },
    { action: "academy_added", admin: "원장" },
  ]);
});

test("only this server's link works, for an hour, and a mistake doesn't use it up", async () => {
  const [server, other] = [await serve(), await serve()];
  const token = tokenOf(server);
  const extended = token.replace(/^\d+/, (time) => String(Number(time) + 1));
  for (const wrong of ["", "NaN.x", extended, tokenOf(other)]) {
    expect((await setUp(server, wrong)).body.code).toBe("setup_lapsed");
  }
  expect((await setUp(server, token, { loginId: " " })).body.code).toBe("bad_login_id");
  expect((await setUp(server, token, { password: "short" })).status).toBe(400);
  server.setTime("2027-03-10T04:00:00Z");
  expect((await setUp(server, token)).status).toBe(403);
  server.setTime("2027-03-10T03:59:59Z");
  expect((await setUp(server, token, { academyName: "해오름 어학원" })).status).toBe(200);
});

test("an academy added by command ends the link, and add-admin lets the desk in for a day", async () => {
  const server = await serve();
  const token = tokenOf(server);
  await runAdmin(server.data.env, "add-academy", "sun", "--name", "Sun", "--time-zone", "UTC");
  expect((await setUp(server, token)).status).toBe(403);

  const { stdout } = await runAdmin(server.data.env, "add-admin", "Desk", "--academy", "sun");
  const desk = { loginId: "desk", password: stdout.trim().split(" ").at(-1) };
  expect((await signIn(server, "/auth/login", desk)).body.code).toBe("console_account");
  const { body: session } = await signIn(server, "/admin/api/login", desk);
  const status = async () => (await server.call(session, "GET", "/admin/api/me")).status;
  server.setTime("2027-03-10T14:59:00Z");
  expect(await status()).toBe(200);
  server.setTime("2027-03-10T15:01:00Z");
  expect(await status()).toBe(401);
});

test("signing out, and disabling the account, end a console session", async () => {
  const server = await serve();
  const academy = await server.make.academy();
  const [one, two] = [await server.make.admin(academy), await server.make.admin(academy)];
  await server.call(one, "POST", "/admin/api/logout");
  await runAdmin(server.data.env, "disable", two.loginId);
  for (const admin of [one, two]) {
    expect((await server.call(admin, "GET", "/admin/api/people")).status).toBe(401);
  }
  expect((await signIn(server, "/admin/api/login", two)).body.code).toBe("account_inactive");
});

test.each([
  ["teacher", "/auth/login", "/account/password", "/me"],
  ["admin", "/admin/api/login", "/admin/api/password", "/admin/api/me"],
])("a %s changes their password, given the current one", async (role, login, change, me) => {
  const server = await serve();
  const user = await server.make[role](await server.make.academy());
  const { body: otherDevice } = await signIn(server, login, user);
  const send = (currentPassword, newPassword) =>
    server.call(user, "POST", change, { currentPassword, newPassword });

  expect(await send("a guess", "새 비밀번호 1234")).toMatchObject({
    status: 403,
    body: { code: "wrong_password" },
  });
  expect((await send(user.password, "1234567")).status).toBe(400);
  expect((await send(user.password, "새 비밀번호 1234")).status).toBe(204);

  expect((await server.call(user, "GET", me)).status).toBe(200);
  expect((await server.call(otherDevice, "GET", me)).status).toBe(401);
  expect((await signIn(server, login, user)).status).toBe(401);
  expect((await signIn(server, login, { ...user, password: "새 비밀번호 1234" })).status).toBe(200);
});
