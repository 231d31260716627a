import { once } from "node:events";
import { mkdir, rm, writeFile } from "node:fs/promises";
import { createServer, request as startRequest } from "node:http";
import { join } from "node:path";
import { buffer } from "node:stream/consumers";
import { expect, onTestFinished, test, vi } from "vitest";
import { noise, wavOf } from "../support/audio";
import { formOf, headersFor, request } from "../support/http";
import { setScene } from "./support/scene";
import { withData } from "../support/stored-data";

vi.setConfig({ testTimeout: 180_000 });
const audio = wavOf(noise(8, 0.1));

async function speakingStudent(env) {
  const { student, take } = await withData(env, async ({ make }) => {
    const { student, unit, assign } = await make.school({ students: 1 });
    const { id: assignmentId } = await assign({ activityTypes: ["speaking"] });
    const sentenceId = unit.sentences[0].id;
    return { student, take: { assignmentId, sentenceId, durationMs: 8000, autoScore: 80 } };
  });
  const formFor = (id) => formOf({ ...take, id, audio });
  return {
    student,
    formFor,
    upload: async (url, id) =>
      (await request(student, "POST", `${url}/recordings`, formFor(id))).status,
    /** The ids of the listed recordings, each of which must play whole. */
    async playable(url) {
      const ids = (await request(student, "GET", `${url}/recordings?limit=200`)).body.map(
        ({ id }) => id,
      );
      for (const id of ids) {
        const link = (await request(student, "GET", `${url}/recordings/${id}/playback`)).body.url;
        const served = Buffer.from(await (await fetch(link)).arrayBuffer());
        expect(served.equals(audio), `${id} plays whole`).toBe(true);
      }
      return ids.sort();
    },
  };
}

/** Just enough of S3 to store and serve, and to fail part-way through a write when told to. */
async function unreliableBucket() {
  const objects = new Map();
  const bucket = { fault: undefined, faultsMet: 0 };
  const server = createServer(async (call, reply) => {
    const [key] = call.url.split("?");
    if (call.url.includes("list-type")) return reply.end("<ListBucketResult/>");
    if (call.method !== "PUT") {
      const bytes = objects.get(key);
      return reply
        .writeHead(bytes ? 200 : 404, { "content-length": bytes?.length ?? 0 })
        .end(bytes);
    }
    if (bucket.fault) bucket.faultsMet += 1;
    if (bucket.fault === "drops the link") return call.once("data", () => call.socket.destroy());
    const bytes = await buffer(call);
    if (bucket.fault === "answers 500") return reply.writeHead(500).end();
    objects.set(key, bytes);
    return bucket.fault === "loses its reply" ? call.socket.destroy() : reply.end();
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => void server.close());
  const settings = {
    S3_ENDPOINT: `http://127.0.0.1:${server.address().port}`,
    S3_BUCKET: "recordings",
    S3_ACCESS_KEY_ID: "test",
    S3_SECRET_ACCESS_KEY: "test",
  };
  return Object.assign(bucket, { settings });
}

test("a bucket that fails mid-upload leaves no row, and the retry is stored whole", async () => {
  const { env, serve } = await setScene();
  const bucket = await unreliableBucket();
  const { upload, playable } = await speakingStudent(env);
  const { url } = await serve({ ...bucket.settings, LOG_LEVEL: "silent" });

  for (const fault of ["drops the link", "answers 500", "loses its reply"]) {
    Object.assign(bucket, { fault, faultsMet: 0 });
    expect(await upload(url, "take"), fault).toBe(500);
    expect(bucket.faultsMet).toBeGreaterThan(0);
    expect(await playable(url)).toEqual([]);
  }
  bucket.fault = undefined;
  expect(await upload(url, "take")).toBe(200);
  expect(await playable(url)).toEqual(["take"]);
});

test("a failing disk, a phone that drops out and a kill leave no row without its file", async () => {
  const { env, serve } = await setScene();
  const { student, formFor, upload, playable } = await speakingStudent(env);
  const first = await serve({ LOG_LEVEL: "silent" });

  const obstacle = join(env.DATA_DIR, "files", "recordings");
  await mkdir(join(obstacle, ".."), { recursive: true });
  await writeFile(obstacle, "A file, where the server needs a folder");
  expect(await upload(first.url, "blocked")).toBe(500);
  await rm(obstacle);

  const form = new Response(formFor("cut"));
  const headers = { ...headersFor(student), "content-type": form.headers.get("content-type") };
  const half = Buffer.from(await form.arrayBuffer()).subarray(0, audio.length / 2);
  const cut = startRequest(`${first.url}/recordings`, { method: "POST", headers, agent: false });
  cut.on("error", () => {}).write(half, () => cut.destroy());
  await new Promise((closed) => cut.once("close", closed));
  expect(await playable(first.url)).toEqual([]);

  const ids = Array.from({ length: 12 }, (_, index) => `take-${index}`).sort();
  const uploads = ids.map((id) => upload(first.url, id).catch(() => "no reply"));
  await Promise.race(uploads);
  await first.stop("SIGKILL");
  const statuses = await Promise.all(uploads);

  const { url } = await serve();
  const acknowledged = ids.filter((_, index) => statuses[index] === 200);
  expect(acknowledged).not.toEqual([]);
  expect(await playable(url)).toEqual(expect.arrayContaining(acknowledged));
  for (const id of ids) expect(await upload(url, id)).toBe(200);
  expect(await playable(url)).toEqual(ids);
});
