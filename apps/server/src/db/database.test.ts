import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { sql } from "kysely";
import { afterAll, expect, test } from "vitest";
import { readSettings } from "../settings";
import { freshData } from "../../test/support/fresh-data";
import { isPostgres, openDatabase } from "./database";
import { prepared, preparedWrite } from "./prepared";
import { sharedTransaction, writeTransaction } from "./transactions";

const data = await freshData();
const db = await openDatabase(readSettings(data.env));
afterAll(async () => {
  await db.destroy();
  await data.remove();
});

const store = (trx, name) => trx.insertInto("secrets").values({ name, value: "" }).execute();
const storedNames = async (prefix) =>
  (
    await db
      .selectFrom("secrets")
      .select("name")
      .where("name", "like", `${prefix}%`)
      .orderBy("name")
      .execute()
  ).map((row) => row.name);

test("processes that start at the same moment share one schema and one secret", async () => {
  const empty = await freshData();
  const script = `
    const { openContext } = await import(${JSON.stringify(new URL("../context.ts", import.meta.url))});
    const { readSettings } = await import(${JSON.stringify(new URL("../settings.ts", import.meta.url))});
    console.log("loaded");
    await new Promise((go) => process.stdin.on("end", go).resume());
    const context = await openContext(readSettings(${JSON.stringify(empty.env)}));
    console.log(Buffer.from(context.signingSecret).toString("hex"));
    await context.close();`;
  const runs = [1, 2, 3].map(() =>
    promisify(execFile)(process.execPath, ["--import=tsx", "--input-type=module", "-e", script]),
  );
  await Promise.all(
    runs.map(({ child }) => new Promise((loaded) => child.stdout.once("data", loaded))),
  );
  for (const { child } of runs) child.stdin.end();
  const outputs = (await Promise.all(runs)).map(({ stdout }) => stdout);
  await empty.remove();
  expect(outputs[0]).toMatch(/[0-9a-f]{64}/);
  expect(new Set(outputs).size).toBe(1);
});

test.skipIf(isPostgres(db))("SQLite syncs every commit to a write-ahead log", async () => {
  expect((await sql`pragma journal_mode`.execute(db)).rows).toEqual([{ journal_mode: "wal" }]);
  expect((await sql`pragma synchronous`.execute(db)).rows).toEqual([{ synchronous: 2 }]);
});

test("a transaction inside another is part of it", async () => {
  const failing = writeTransaction(db, async (outer) => {
    await writeTransaction(outer, (inner) => store(inner, "nested"));
    throw new Error("stop");
  });
  await expect(failing).rejects.toThrow("stop");
  expect(await storedNames("nested")).toEqual([]);
});

test("a failure in a shared transaction undoes only its own work", async () => {
  const outcomes = await Promise.allSettled(
    ["shared-a", "shared-b", "shared-c"].map((name) =>
      sharedTransaction(db, async (trx) => {
        await store(trx, name);
        if (name === "shared-b") throw new Error("stop");
      }),
    ),
  );
  expect(outcomes.map(({ status }) => status)).toEqual(["fulfilled", "rejected", "fulfilled"]);
  expect(await storedNames("shared")).toEqual(["shared-a", "shared-c"]);
});

test("a prepared statement runs with each call's values, and a failure undoes its transaction", async () => {
  const storeOne = prepared()((trx, slot) =>
    trx.insertInto("secrets").values({ value: "", name: slot("name") }),
  );
  const storeAll = (...names) =>
    writeTransaction(db, async (trx) => {
      for (const name of names) await storeOne(trx, { name });
    });
  await expect(storeAll("kept-a", "kept-a")).rejects.toThrow(/unique/i);
  await storeAll("kept-b", "kept-c");
  expect(await storedNames("kept")).toEqual(["kept-b", "kept-c"]);
});

test("a write that isn't waited for fails its transaction with its own error", async () => {
  const storeOne = preparedWrite((trx, slot) =>
    trx.insertInto("secrets").values({ name: slot("name"), value: "" }),
  );
  const storeAll = (names, then = async () => {}) =>
    writeTransaction(db, async (trx) => {
      for (const name of names) await storeOne(trx, { name });
      return then(trx);
    });
  const clashing = ["ahead-a", "ahead-a", "ahead-b"];
  await expect(storeAll(clashing)).rejects.toThrow(/unique/i);
  await expect(storeAll(clashing, (trx) => store(trx, "ahead-c"))).rejects.toThrow(/unique/i);
  await expect(storeAll(["ahead-d"], () => Promise.reject(Error("stop")))).rejects.toThrow("stop");
  await storeAll(["ahead-e", "ahead-f"]);
  await expect(storeOne(db, { name: "ahead-e" })).rejects.toThrow(/unique/i);
  expect(await storedNames("ahead")).toEqual(["ahead-e", "ahead-f"]);
});

test("a prepared read sees a long run of writes before it, and gives numbers and nulls", async () => {
  const storeOne = preparedWrite((trx, slot) =>
    trx.insertInto("secrets").values({ name: slot("name"), value: slot("value") }),
  );
  const summarise = prepared()((trx, slot) =>
    trx
      .selectFrom("secrets")
      .select(({ fn }) => [fn.countAll().as("count"), fn.max("value").as("value")])
      .where("name", "like", slot("pattern")),
  );
  const value = "김's \\ 🍵";
  const { rows } = await writeTransaction(db, async (trx) => {
    for (let index = 0; index < 1200; index++) await storeOne(trx, { name: `run-${index}`, value });
    return summarise(trx, { pattern: "run-%" });
  });
  expect(rows).toEqual([{ count: 1200, value }]);
  expect((await summarise(db, { pattern: "none" })).rows).toEqual([{ count: 0, value: null }]);
});

test("a database that is up to date opens while another connection writes", async () => {
  await writeTransaction(db, async (trx) => {
    await store(trx, "held");
    const other = await openDatabase(readSettings(data.env));
    expect(
      await other.selectFrom("secrets").selectAll().where("name", "=", "held").execute(),
    ).toEqual([]);
    await other.destroy();
  });
});

test("a database from a later release is refused", async () => {
  const timestamp = "2999-01-01T00:00:00.000Z";
  await db.insertInto("kysely_migration").values({ name: "999-later", timestamp }).execute();
  await expect(openDatabase(readSettings(data.env))).rejects.toThrow("999-later");
});
