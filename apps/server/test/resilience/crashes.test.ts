import { expect, onTestFinished, test, vi } from "vitest";
import { request } from "../support/http";
import { busyClass } from "./support/busy-class";
import { setScene } from "./support/scene";
import { withData } from "../support/stored-data";
import { CAN_START_POSTGRES, startThrowawayPostgres } from "./support/throwaway-postgres";

const KILLS = 20;
vi.setConfig({ testTimeout: 300_000 });

test("twenty kills during writes lose no acknowledged answer and count none twice", async () => {
  const { env, serve } = await setScene();
  const group = await withData(env, busyClass);
  let server = await serve();
  group.start(() => server?.url);

  for (let round = 0; round < KILLS; round++) {
    await group.untilMoreAcknowledged(20 + 3 * round);
    await server.stop("SIGKILL");
    server = undefined;
    server = await serve();
  }
  await group.finish();
  await server.stop("SIGKILL");

  expect(group.failedSends()).toBeGreaterThanOrEqual(KILLS);
  expect([...group.statuses]).toEqual([200]);
  await withData(env, ({ db }) => group.expectNothingLostOrDoubled(db));
});

test.runIf(CAN_START_POSTGRES)(
  "when PostgreSQL crashes during writes, the server carries on after it and nothing is lost",
  async () => {
    const postgres = await startThrowawayPostgres();
    onTestFinished(postgres.remove);
    const { env, serve } = await setScene(postgres.url);
    const group = await withData(env, busyClass);
    const { url } = await serve({ LOG_LEVEL: "silent" });
    group.start(() => url);

    for (let round = 0; round < 2; round++) {
      await group.untilMoreAcknowledged(100);
      await postgres.crash();
      expect((await request(null, "GET", `${url}/health`)).status).toBe(503);
      await postgres.start();
    }
    await group.untilMoreAcknowledged(100);
    await group.finish();

    // A 4xx would have a phone sign out, or set its answers aside.
    expect([...group.statuses].filter((status) => status < 500)).toEqual([200]);
    expect((await request(null, "GET", `${url}/health`)).status).toBe(200);
    await withData(env, ({ db }) => group.expectNothingLostOrDoubled(db));
  },
);
