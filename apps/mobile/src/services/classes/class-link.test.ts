import fc from "fast-check";
import { serverNow } from "@/services/clock";
import { sampleSchool } from "@/testing/sample-school";
import { liveClassOf } from "@/utils/classes/figures";
import { summariseStudents } from "@/utils/classes/student-summary";
import { BATCH_MS, createClassLink, RECONNECTING_MS } from "./class-link";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const settle = () => jest.advanceTimersByTimeAsync(0);

/** A link whose every message waits in `wire` until the test delivers it. */
function linkedSchool({ cached = true } = {}) {
  const school = sampleSchool();
  const taught = new Set(["maple"]);
  const fresh = () => [...taught].map(school.overview);
  const wire = [];
  const rooms = new Set();
  const state = { status: "stale", classes: cached ? fresh().map(liveClassOf) : undefined };
  const counts = { fetches: 0, draws: 0 };
  let connection;

  const link = createClassLink({
    cached: state.classes,
    isConnected: () => connection !== undefined,
    report(change) {
      if (change.classes) counts.draws++;
      Object.assign(state, change);
    },
    fetchClasses: () =>
      new Promise((resolve, reject) => {
        counts.fetches++;
        const lose = () => reject(new Error("Network Error"));
        const read = () => {
          const reply = fresh();
          wire.push({ deliver: () => resolve(reply), lose });
        };
        wire.push({ deliver: read, lose });
      }),
    join: (classId) =>
      new Promise((resolve, reject) => {
        const admit = () => {
          if (taught.has(classId)) rooms.add(classId);
          resolve(rooms.has(classId));
        };
        wire.push({ connection, deliver: admit, cut: () => reject(new Error("disconnected")) });
      }),
  });

  const world = {
    link,
    state,
    counts,
    wire,
    fresh,
    connect() {
      if (connection) return;
      connection = {};
      void link.catchUp();
    },
    disconnect() {
      if (!connection) return;
      connection = undefined;
      rooms.clear();
      link.stopSayingLive();
      for (const message of wire.splice(0)) {
        if (message.connection) message.cut?.();
        else wire.push(message);
      }
    },
    wake() {
      link.stopSayingLive();
      void link.catchUp();
    },
    answer(classId = "maple", studentId = "mina", options = {}) {
      const event = school.answer(classId, studentId, options);
      if (rooms.has(classId))
        wire.push({ connection, deliver: () => link.applyEvent(event), repeatable: true });
    },
    swapClass(classId) {
      if (!taught.delete(classId)) taught.add(classId);
      rooms.delete(classId);
      if (connection) wire.push({ connection, deliver: () => void link.catchUp() });
    },
    async deliver(index = 0) {
      wire.splice(index, 1)[0].deliver();
      await settle();
    },
    async drain() {
      await settle();
      while (wire.length > 0) await world.deliver();
    },
    itemsDone: () =>
      summariseStudents(state.classes[0].students, state.classes[0].today)[0].itemsDone,
  };
  return world;
}

async function liveSchool() {
  const world = linkedSchool();
  world.connect();
  await world.drain();
  return world;
}

test("a reply that set out at 3 of 10 does not undo the event for 4 of 10", async () => {
  const world = await liveSchool();
  for (let count = 0; count < 3; count++) world.answer();
  await world.drain();

  void world.link.catchUp();
  await world.deliver(); // The join.
  await world.deliver(); // The server reads 3 of 10.
  world.answer();
  await world.deliver(1); // The event overtakes the reply.
  await jest.advanceTimersByTimeAsync(2 * BATCH_MS);
  expect(world.itemsDone()).toBe(4);

  await world.deliver();
  expect(world.itemsDone()).toBe(4);
});

test("it is live only once the rooms are joined and then fetched", async () => {
  const world = linkedSchool({ cached: false });
  world.connect();
  await settle();
  await world.deliver();
  await world.deliver();
  expect(world.state).toMatchObject({ status: "stale", classes: [{ id: "maple" }] });

  world.answer(); // Before the join, so it never arrives.
  await world.drain();
  expect(world.state.status).toBe("live");
  expect(world.itemsDone()).toBe(1);
});

test("a dropped link keeps the figures, says so, and later gives their age", async () => {
  const world = await liveSchool();
  const lastRight = serverNow();
  world.disconnect();
  expect(world.state.status).toBe("reconnecting");
  await jest.advanceTimersByTimeAsync(RECONNECTING_MS);
  expect(world.state).toMatchObject({
    status: "stale",
    asOf: lastRight,
    classes: [{ id: "maple" }],
  });
});

test("with no socket, a reply that is slower than the polls still shows, and an older one never does", async () => {
  const world = linkedSchool();
  const poll = async () => {
    world.answer();
    void world.link.catchUp();
    await settle();
    await world.deliver(world.wire.length - 1); // The server reads.
  };
  for (let count = 0; count < 3; count++) await poll();
  await world.deliver(1);
  expect(world.itemsDone()).toBe(2);
  await world.deliver(0);
  expect([world.itemsDone(), world.state.status]).toEqual([2, "stale"]);
});

test("a failed fetch is not live, and is tried again", async () => {
  const world = await liveSchool();
  void world.link.catchUp();
  await world.deliver();
  world.wire.shift().lose();
  await settle();
  expect(world.state).toMatchObject({ status: "reconnecting", failure: expect.any(Error) });

  await jest.advanceTimersByTimeAsync(1000);
  await world.drain();
  expect(world.state).toMatchObject({ status: "live", failure: undefined });
});

test("a burst of events is three draws and no fetch, and leaves other students' rows alone", async () => {
  const world = await liveSchool();
  const rowsNow = () =>
    summariseStudents(world.state.classes[0].students, world.state.classes[0].today);
  const [mina, jun] = rowsNow();
  Object.assign(world.counts, { fetches: 0, draws: 0 });

  for (let count = 0; count < 200; count++) world.answer("maple", "mina", { activity: count % 2 });
  await world.deliver();
  expect(world.itemsDone()).toBe(1);
  await world.drain();
  await jest.advanceTimersByTimeAsync(2 * BATCH_MS);

  expect(world.itemsDone()).toBe(10);
  expect(world.counts).toEqual({ fetches: 0, draws: 3 });
  expect(rowsNow()[0]).not.toBe(mina);
  expect(rowsNow()[1]).toBe(jun);

  void world.link.catchUp();
  await world.drain();
  expect(rowsNow()[1]).toBe(jun);
});

/** Delivers the newest messages first, so that events overtake replies. */
async function expectRightIfLive(world) {
  while (world.wire.length > 0) await world.deliver(world.wire.length - 1);
  await jest.advanceTimersByTimeAsync(2 * BATCH_MS);
  if (world.state.status !== "live") return;
  expect(world.state.classes).toEqual(world.fresh().map(liveClassOf));
}

test("events repeated, reordered or dropped across a reconnect end equal to a fresh fetch", async () => {
  const classId = fc.constantFrom("maple", "pine");
  const kind = (...kinds) => fc.constantFrom(...kinds);
  const step = fc.oneof(
    {
      weight: 4,
      arbitrary: fc.record({
        kind: kind("answer"),
        classId,
        times: fc.integer({ min: 1, max: 6 }),
        options: fc.record({
          due: kind("today", "overdue"),
          activity: fc.nat(1),
          correct: kind(true, true, false),
        }),
      }),
    },
    {
      weight: 8,
      arbitrary: fc.record({ kind: kind("deliver", "deliver", "repeat", "lose"), pick: fc.nat() }),
    },
    {
      weight: 3,
      arbitrary: fc.record({
        kind: kind("connect", "connect", "disconnect", "wake", "wait", "check"),
      }),
    },
    { weight: 1, arbitrary: fc.record({ kind: kind("swapClass"), classId }) },
  );

  await fc.assert(
    fc.asyncProperty(
      fc.boolean(),
      fc.array(step, { maxLength: 80, size: "max" }),
      async (cached, steps) => {
        const world = linkedSchool({ cached });
        for (const { kind, classId, times, options, pick } of steps) {
          const index = pick % world.wire.length;
          const message = world.wire[index];
          if (kind === "answer")
            for (let count = 0; count < times; count++) world.answer(classId, "mina", options);
          else if (kind === "deliver" && message) await world.deliver(index);
          else if (kind === "repeat" && message?.repeatable) message.deliver();
          else if (kind === "lose" && message?.lose) world.wire.splice(index, 1)[0].lose();
          else if (kind === "check") await expectRightIfLive(world);
          else if (kind === "wake") world.wake();
          else if (kind === "wait") await jest.advanceTimersByTimeAsync(1000);
          else if (["connect", "disconnect", "swapClass"].includes(kind)) world[kind](classId);
          await settle();
        }

        world.connect();
        await world.drain();
        await jest.runOnlyPendingTimersAsync();
        await expectRightIfLive(world);
        world.link.stop();
        expect(world.state.status).toBe("live");
      },
    ),
    { seed: 20270310, numRuns: 400 },
  );
});
