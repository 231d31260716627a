import { createHash } from "node:crypto";
import { once } from "node:events";
import { mkdtemp, readdir, readFile, rm } from "node:fs/promises";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, beforeEach, expect, onTestFinished, test } from "vitest";
import { runCommand } from "../../../test/support/processes";
import { download, isWhole, writeWhole } from "./download";

const content = Buffer.from("weights ".repeat(1000));
const sha256 = createHash("sha256").update(content).digest("hex");
const REPLIES = {
  "/whole": (reply) => reply.end(content),
  "/altered": (reply) => reply.end(Buffer.from(content).reverse()),
  "/endless": (reply) => reply.write(Buffer.concat([content, content])),
  "/broken": (reply) => reply.write(content.subarray(0, 100), () => reply.destroy()),
  "/silent": () => {},
};
const hub = createServer(({ url }, reply) =>
  REPLIES[url] ? REPLIES[url](reply) : reply.writeHead(404).end(),
).listen(0, "127.0.0.1");
await once(hub, "listening");
const url = `http://127.0.0.1:${hub.address().port}`;
afterAll(() => void hub.close().closeAllConnections());

let folder;
beforeEach(async () => {
  folder = await mkdtemp(join(tmpdir(), "homework-voice-"));
  onTestFinished(() => rm(folder, { recursive: true }));
});

const published = (path) => ({ url: url + path, bytes: content.length, sha256 });
const save = (path, patienceMs = 30_000) =>
  writeWhole(join(folder, "model"), download(published(path), { patienceMs }));

test("a file that matches its checksum is kept", async () => {
  await save("/whole");
  expect(await readFile(join(folder, "model"))).toEqual(content);
  expect(await isWhole(join(folder, "model"), published("/whole"))).toBe(true);
});

test.each([
  ["/altered", /checksum/],
  ["/endless", /checksum/],
  ["/broken", /broke|reached/],
  ["/missing", /answered 404/],
  ["/silent", /can't be reached/, 50],
])("a download from %s says why it failed, and leaves no file", async (path, cause, patienceMs) => {
  await expect(save(path, patienceMs)).rejects.toThrow(cause);
  expect(await readdir(folder)).toEqual([]);
});

test("without the voice, set-up goes on, and the plain command fails", async () => {
  const env = { VOICE: "natural", VOICE_DIR: folder, HF_ENDPOINT: url };
  const { stderr } = await runCommand(["fetch-voice", "--optional"], env);
  expect(stderr).toMatch(/not downloaded: .* answered 404/);
  await expect(runCommand(["fetch-voice"], env)).rejects.toMatchObject({ code: 1 });
});
