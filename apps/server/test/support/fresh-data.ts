import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { askPostgres } from "./ask-postgres";

export interface FreshData {
  /** `DATA_DIR`, and `DATABASE_URL` on PostgreSQL: for `readSettings` or a child process. */
  env: Record<string, string>;
  remove(): Promise<void>;
}

/** An empty data folder, with an empty database on the given PostgreSQL server if there is one. */
export async function freshData(postgresUrl = process.env.TEST_DATABASE_URL): Promise<FreshData> {
  const DATA_DIR = await mkdtemp(join(tmpdir(), "homework-test-"));
  const removeFolder = () => rm(DATA_DIR, { recursive: true, force: true });
  if (!postgresUrl) return { env: { DATA_DIR }, remove: removeFolder };

  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await askPostgres(postgresUrl, `create database ${name}`);
  const url = new URL(postgresUrl);
  url.pathname = name;
  return {
    env: { DATA_DIR, DATABASE_URL: url.href },
    async remove() {
      await askPostgres(postgresUrl, `drop database ${name} with (force)`);
      await removeFolder();
    },
  };
}
