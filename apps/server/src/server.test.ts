import { once } from "node:events";
import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { request } from "node:http";
import { connect } from "node:net";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { json } from "node:stream/consumers";
import { brotliCompressSync, gunzipSync } from "node:zlib";
import { sql } from "kysely";
import { afterAll, describe, expect, onTestFinished, test } from "vitest";
import { startTestServer } from "../test/support/test-server";

const BUNDLE = "_expo/static/js/web/index-0123456789abcdef0123456789abcdef.js";
const WEB_DIR = await mkdtemp(join(tmpdir(), "web-"));
for (const [name, content] of Object.entries({
  "index.html": "<title>Homework</title>",
  "service-worker.js": "// worker",
  [BUNDLE]: "// app",
  [`${BUNDLE}.br`]: brotliCompressSync("// app"),
})) {
  await mkdir(dirname(join(WEB_DIR, name)), { recursive: true });
  await writeFile(join(WEB_DIR, name), content);
}

const server = await startTestServer({ env: { WEB_DIR } });
const { app, call, make } = server;
afterAll(async () => {
  await server.close();
  await rm(WEB_DIR, { recursive: true });
});

async function ownServer(options) {
  const own = await startTestServer(options);
  onTestFinished(own.close);
  return own;
}

describe("the web app", () => {
  test.each(["/", "/app", "/app/classes/42"])(
    "%s is the page, which Safari may not keep frozen",
    async (url) => {
      expect(await call(null, "GET", url)).toMatchObject({
        body: "<title>Homework</title>",
        headers: { "cache-control": "no-store" },
      });
    },
  );

  test("hashed files are immutable and precompressed, and the service worker is revalidated", async () => {
    const { headers } = await app.inject({
      url: `/${BUNDLE}`,
      headers: { "accept-encoding": "br" },
    });
    expect(headers).toMatchObject({
      "cache-control": "public, max-age=31536000, immutable",
      "content-encoding": "br",
      "content-type": expect.stringContaining("javascript"),
    });
    expect((await call(null, "GET", "/service-worker.js")).headers["cache-control"]).toBe(
      "no-cache",
    );
  });

  test("the content security policy allows no other host, and works on plain HTTP", async () => {
    const { headers } = await call(null, "GET", "/");
    expect(headers["content-security-policy"]).toContain("default-src 'self'");
    expect(headers["content-security-policy"]).not.toMatch(
      /upgrade-insecure|https?:|\*|unsafe-eval/,
    );
    expect(headers["x-content-type-options"]).toBe("nosniff");
  });
});

describe("the API", () => {
  test.each([
    ["GET", "/nothing-here", undefined, 404, "not_found"],
    ["POST", "/nothing-here", "{}", 404, "not_found"],
    ["GET", "/_expo", undefined, 404, "not_found"],
    ["GET", "/%zz", undefined, 400, "bad_request"],
    ["GET", "/me", undefined, 401, "unauthorised"],
    ["POST", "/auth/login", "{", 400, "bad_request"],
    ["POST", "/auth/login", "{}", 400, "bad_request"],
    ["POST", "/auth/login", "x".repeat(70_000), 413, "payload_too_large"],
  ])("error %#: %s %s is {code, message}", async (method, url, payload, status, code) => {
    const headers = { "content-type": "application/json" };
    const reply = await app.inject({ method, url, payload, headers });
    expect([reply.statusCode, reply.json()]).toEqual([
      status,
      { code, message: expect.any(String) },
    ]);
  });

  test.each(["application/json", "application/x-www-form-urlencoded"])(
    "an empty body may call itself %s",
    async (type) => {
      const { accessToken } = await make.student(await make.academy());
      const headers = { authorization: `Bearer ${accessToken}`, "content-type": type };
      const reply = await fetch(`${server.url}/account/deletion-request`, {
        method: "POST",
        headers,
      });
      expect(reply.status).toBe(200);
    },
  );

  test("replies are never cached, and large ones are compressed", async () => {
    const sentences = Array.from({ length: 100 }, (_, n) => [`Sentence ${n}.`, "문장"]);
    const school = await make.school({ unit: { sentences } });
    const { headers, rawPayload } = await app.inject({
      url: `/assignments/${(await school.assign()).id}`,
      headers: { authorization: `Bearer ${school.student.accessToken}`, "accept-encoding": "gzip" },
    });
    expect(headers["cache-control"]).toBe("no-store");
    expect(JSON.parse(gunzipSync(rawPayload)).sentences).toHaveLength(100);
  });

  test("the OpenAPI document gives each route's schemas and whether it needs a token", async () => {
    const { paths } = (await call(null, "GET", "/openapi.json")).body;
    expect(paths["/auth/login"].post.security).toEqual([]);
    expect(paths["/attempts"].post.security).toEqual([{ accessToken: [] }]);
    expect(JSON.stringify(paths["/attempts"].post.requestBody)).toContain("assignmentId");
    expect(Object.keys(paths["/classes"].get.responses)).toEqual(["200", "default"]);
  });

  test("the rate limit is each user's own", async () => {
    const limited = await ownServer({ env: { REQUESTS_PER_MINUTE: "2" } });
    const [eager, calm] = (await limited.make.school()).students;
    for (const path of ["/me", "/assignments"]) await limited.call(eager, "GET", path);
    expect(await limited.call(eager, "GET", "/me")).toMatchObject({
      status: 429,
      body: { code: "too_many_requests" },
      headers: { "retry-after": expect.any(String) },
    });
    expect((await limited.call(calm, "GET", "/me")).status).toBe(200);
  });
});

test("logs are JSON, and hold no password, token, signed link or answer", async () => {
  const lines = [];
  const logStream = { write: (line) => lines.push(line) };
  const logged = await ownServer({ env: { LOG_LEVEL: "debug" }, logStream });
  const { student, unit, assign } = await logged.make.school();
  const work = await assign();
  const { loginId, password, refreshToken, accessToken } = student;
  const send = (text) =>
    logged.call(student, "POST", "/attempts", {
      attempts: [logged.make.attempt(work, "dictation", unit.sentences[0], text)],
    });
  await logged.call(null, "POST", "/auth/login", { loginId, password });
  await logged.call(null, "POST", "/auth/login", { loginId: "secret-id", password: "secret-typo" });
  await logged.call(null, "POST", "/auth/refresh", { refreshToken });
  await logged.call(null, "GET", `/recordings/a/audio/${student.id}/1/secret-signature.mp3`);
  await logged.call(null, "GET", "/nothing/secret-path?secret-query");
  await logged.connect(student);
  await send("secret answer");
  await sql`create unique index refuses_repeats on attempts (answer)`.execute(logged.context.db);
  const failed = await send("secret answer");

  expect([failed.status, failed.body.code]).toEqual([500, "server_error"]);
  const entries = lines.map((line) => JSON.parse(line));
  expect(entries).toContainEqual(
    expect.objectContaining({ route: "/attempts", status: 200, userId: student.id }),
  );
  expect(entries).toContainEqual(expect.objectContaining({ msg: "request failed" }));
  for (const secret of [password, refreshToken, accessToken, "secret"]) {
    expect(lines.join()).not.toContain(secret);
  }
});

test("/health follows the database", async () => {
  const ailing = await ownServer({ env: { LOG_LEVEL: "silent" } });
  expect((await ailing.call(null, "GET", "/health")).status).toBe(200);
  await ailing.context.db.destroy();
  expect((await ailing.call(null, "GET", "/health")).status).toBe(503);
});

test("shutdown answers the request under way, and has sockets reconnect", async () => {
  const closing = await ownServer();
  const { student, unit, assign } = await closing.make.school();
  const attempts = [closing.make.attempt(await assign(), "dictation", unit.sentences[0], "x")];
  const { socket } = await closing.connect(student);
  const idle = connect(closing.app.server.address().port, "127.0.0.1");
  await once(idle, "connect");
  const headers = {
    authorization: `Bearer ${student.accessToken}`,
    "content-type": "application/json",
  };
  const upload = request(`${closing.url}/attempts`, { method: "POST", headers });
  upload.write(" ");
  await once(closing.app.server, "request");

  const closed = closing.stop();
  expect(await new Promise((ended) => socket.once("disconnect", ended))).toBe("transport close");
  upload.end(JSON.stringify({ attempts }));
  const [reply] = await once(upload, "response");
  expect((await json(reply)).results).toMatchObject([{ status: "accepted" }]);
  await closed;
  await expect(fetch(`${closing.url}/health`)).rejects.toThrow();
});
