import { expect, test } from "vitest";
import { readSettings } from "./settings";

test("the defaults listen on loopback and trust no proxy, and empty means unset", () => {
  expect(readSettings({ PORT: "", DATABASE_URL: "" })).toMatchObject({
    port: 4000,
    host: "127.0.0.1",
    databaseUrl: undefined,
    trustProxy: undefined,
    s3: undefined,
  });
});

test("each wrong setting is named, and its value is not", () => {
  const read = () =>
    readSettings({ PORT: "http", DATABASE_URL: "mysql://me:hunter2@db", TRUST_PROXY: "true" });
  expect(read).toThrow(/^PORT: .*\nDATABASE_URL: .*\nTRUST_PROXY: /);
  expect(read).not.toThrow(/hunter2/);
  expect(() => readSettings({ S3_BUCKET: "homework" })).toThrow(/^S3_ENDPOINT: /);
});
