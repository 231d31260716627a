import { randomUUID } from "node:crypto";
import { onTestFinished } from "vitest";
import { freshData } from "../fresh-data";

async function newBucket(): Promise<Record<string, string>> {
  const endpoint = process.env.TEST_S3_ENDPOINT;
  if (!endpoint) return {};
  const credentials = {
    accessKeyId: process.env.TEST_S3_ACCESS_KEY_ID ?? "",
    secretAccessKey: process.env.TEST_S3_SECRET_ACCESS_KEY ?? "",
  };
  const { S3 } = await import("@aws-sdk/client-s3");
  const client = new S3({
    endpoint,
    region: "us-east-1",
    forcePathStyle: true,
    defaultsMode: "standard",
    credentials,
  });
  const Bucket = `test-${randomUUID()}`;
  await client.createBucket({ Bucket }).finally(() => client.destroy());
  return {
    S3_ENDPOINT: endpoint,
    S3_BUCKET: Bucket,
    S3_ACCESS_KEY_ID: credentials.accessKeyId,
    S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
  };
}

/** SQLite and disk, or PostgreSQL and, where there is one, a bucket. It lasts for the test. */
export async function emptyData(kind: "SQLite" | "PostgreSQL", { bucket = true } = {}) {
  const data = await freshData(kind === "PostgreSQL" ? process.env.TEST_DATABASE_URL : "");
  onTestFinished(data.remove);
  return {
    ...data,
    env: { ...data.env, ...(kind === "PostgreSQL" && bucket && (await newBucket())) },
  };
}
