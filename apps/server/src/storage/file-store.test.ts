import { randomBytes, randomUUID } from "node:crypto";
import { mkdtemp, readdir, rm, stat, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { buffer, text } from "node:stream/consumers";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { openFileStore } from "./open-file-store";
import { readS3Settings } from "./s3-settings";

const dataDir = await mkdtemp(join(tmpdir(), "file-store-"));
afterAll(() => rm(dataDir, { recursive: true }));

const s3 =
  process.env.TEST_S3_ENDPOINT &&
  readS3Settings({
    S3_ENDPOINT: process.env.TEST_S3_ENDPOINT,
    S3_BUCKET: `test-${randomUUID()}`,
    S3_ACCESS_KEY_ID: process.env.TEST_S3_ACCESS_KEY_ID,
    S3_SECRET_ACCESS_KEY: process.env.TEST_S3_SECRET_ACCESS_KEY,
  });

describe("on disk", () => {
  behavesAsAFileStore({ dataDir });

  test.skipIf(process.platform === "win32")("only the server's user can read a file", async () => {
    await (await openFileStore({ dataDir })).put("private/a.mp3", Buffer.from("a"));
    expect((await stat(join(dataDir, "files/private/a.mp3"))).mode & 0o777).toBe(0o600);
    expect((await stat(join(dataDir, "files"))).mode & 0o777).toBe(0o700);
  });

  test("removing a folder takes the draft of a write that was killed", async () => {
    const files = await openFileStore({ dataDir });
    await files.put("killed/7/a.mp3", Buffer.from("a"));
    await writeFile(join(dataDir, "files/killed/7/.draft"), "half");
    await files.removeFolder("killed/7/");
    expect(await readdir(join(dataDir, "files/killed"))).toEqual([]);
  });

  test("a failed write leaves no draft behind", async () => {
    const files = await openFileStore({ dataDir });
    await files.put("failing/folder/a.mp3", Buffer.from("a"));
    await expect(files.put("failing/folder", Buffer.from("b"))).rejects.toThrow();
    expect(await readdir(join(dataDir, "files/failing"))).toEqual(["folder"]);
  });
});

describe.runIf(s3)("in a bucket", () => {
  beforeAll(async () => {
    const { S3 } = await import("@aws-sdk/client-s3");
    const { endpoint, region, bucket, ...credentials } = s3;
    const client = new S3({
      endpoint,
      region,
      credentials,
      defaultsMode: "standard",
      forcePathStyle: true,
    });
    await client.createBucket({ Bucket: bucket });
    client.destroy();
  });

  behavesAsAFileStore({ dataDir, s3 });

  test("a file is refused to a request without keys", async () => {
    const reply = await fetch(`${s3.endpoint}/${s3.bucket}/whole/a.mp3`);
    expect(reply.status).toBe(403);
  });
});

test("a partial set of S3 settings is refused, and none means disk", () => {
  expect(readS3Settings({ S3_BUCKET: "" })).toBeUndefined();
  expect(() => readS3Settings({ S3_BUCKET: "homework" })).toThrow(/S3_ENDPOINT/);
});

function behavesAsAFileStore(settings) {
  let files;
  beforeAll(async () => {
    files = await openFileStore(settings);
    return () => files.close();
  });

  test("gives back what was put, whole or by range", async () => {
    const bytes = randomBytes(300_000);
    await files.put("whole/a.mp3", bytes);
    expect(await files.size("whole/a.mp3")).toBe(bytes.length);
    expect(bytes.equals(await buffer(await files.read("whole/a.mp3")))).toBe(true);
    expect(await buffer(await files.read("whole/a.mp3", { start: 10, end: 11 }))).toEqual(
      bytes.subarray(10, 12),
    );
  });

  test("simultaneous writes to one key leave one of them whole", async () => {
    const versions = ["a", "b", "c"].map((letter) => letter.repeat(50_000));
    await Promise.all(versions.map((version) => files.put("race/a.mp3", Buffer.from(version))));
    expect(versions).toContain(await text(await files.read("race/a.mp3")));
  });

  test("a removed file has no size, can't be read, and can be removed again", async () => {
    await files.put("gone/a.mp3", Buffer.from("a"));
    await files.remove("gone/a.mp3");
    await files.remove("gone/a.mp3");
    expect(await files.size("gone/a.mp3")).toBeNull();
    await expect(files.read("gone/a.mp3")).rejects.toThrow();
  });

  test("removes a folder, but not one whose name starts the same", async () => {
    for (const key of ["people/7/a.mp3", "people/7/b/c.mp3", "people/77/a.mp3"]) {
      await files.put(key, Buffer.from(key));
    }
    await files.removeFolder("people/7/");
    await files.removeFolder("people/7/");
    expect(await files.list("people/")).toEqual(["people/77/a.mp3"]);
  });

  test("lists by prefix, at any depth", async () => {
    const keys = ["list/ab/1.mp3", "list/ab/deep/2.mp3", "list/ac.mp3", "list/b.mp3"];
    for (const key of keys) await files.put(key, Buffer.from(key));
    expect(await files.list("list/")).toEqual(keys);
    expect(await files.list("list/a")).toEqual(keys.slice(0, 3));
    expect(await files.list("")).toEqual(expect.arrayContaining(keys));
    expect(await files.list("nothing/here/")).toEqual([]);
  });

  test.each(["../a", "a/../../b", "/a", "a\\b", ".draft", ""])(
    "refuses the key %j",
    async (key) => {
      await expect(files.put(key, Buffer.from("a"))).rejects.toThrow("Not a valid storage key");
      await expect(files.size(key)).rejects.toThrow("Not a valid storage key");
    },
  );
}
