import { once } from "node:events";
import { request } from "node:http";
import { afterAll, expect, onTestFinished, test, vi } from "vitest";
import { headersFor } from "../../test/support/http";
import { startTestServer } from "../../test/support/test-server";
import { BYTES_IN_FLIGHT } from "./bytes-in-flight";
import { JSON_LIMITS } from "./json-bodies";

const LARGE = 5 * 2 ** 20;
const server = await startTestServer();
const { students } = await server.make.school({ students: 14 });
afterAll(server.close);

async function post(student, body) {
  const headers = { ...headersFor(student), "content-type": "application/json" };
  const reply = await server.app.inject({ method: "POST", url: "/attempts", headers, body });
  return reply.statusCode;
}
const batchOf = (bytes) => '{"attempts":[]}'.padEnd(bytes);

/** States a large body, and never sends it. */
function startSlowUpload(student) {
  const upload = request(`${server.url}/attempts`, {
    method: "POST",
    headers: {
      ...headersFor(student),
      "content-type": "application/json",
      "content-length": LARGE,
    },
  });
  upload.on("error", () => {}).write("{");
  return upload;
}

/** The probe can overtake an upload and have it refused, so each try starts another. */
async function holdLargeBody(student) {
  const uploads = [];
  const release = () => uploads.forEach((upload) => upload.destroy());
  onTestFinished(release);
  await vi.waitFor(async () => {
    uploads.push(startSlowUpload(student));
    await once(server.app.server, "request");
    expect(await post(student, batchOf(LARGE))).toBe(429);
  }, 20_000);
  return release;
}

test.each([
  ["deep", "[".repeat(LARGE / 2) + "]".repeat(LARGE / 2)],
  ["wide", `{"attempts":[],"more":[${"{},".repeat(JSON_LIMITS.values)}{}]}`],
])("a body that is too %s is refused", async (_, body) => {
  expect(await post(students[0], body)).toBe(400);
});

test("brackets, commas and quotes inside text are only text", async () => {
  const note = '\\"[{,'.repeat(JSON_LIMITS.values);
  expect(await post(students[0], JSON.stringify({ attempts: [], note }))).toBe(200);
});

test("a student's large bodies take turns, and hold up nobody's answers", async () => {
  const release = await holdLargeBody(students[0]);
  expect(await post(students[0], batchOf(100))).toBe(200);
  expect(await post(students[1], batchOf(LARGE))).toBe(200);
  release();
  await vi.waitFor(async () => expect(await post(students[0], batchOf(LARGE))).toBe(200), 20_000);
});

test("past the bound for everyone, only large bodies are turned away", async () => {
  const fitting = Math.floor(BYTES_IN_FLIGHT.all / LARGE);
  for (const student of students.slice(0, fitting)) await holdLargeBody(student);
  expect(await post(students[fitting], batchOf(LARGE))).toBe(503);
  expect(await post(students[fitting], batchOf(100))).toBe(200);
});
