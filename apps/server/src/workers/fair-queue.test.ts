import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createFairQueue } from "./fair-queue";
import { PoolBusy } from "./worker-pool";

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** A unit of cost takes `pace` ms, and the queue starts by believing 100. */
function classroom(slots, pace = 100) {
  const queue = createFairQueue(slots, 100);
  const started = [];
  function send(owner, cost, signal = new AbortController().signal) {
    const sentAt = performance.now();
    const work = () => {
      started.push(owner);
      return new Promise((resolve) => setTimeout(resolve, cost * pace));
    };
    return queue({ owner, cost, signal, deadline: sentAt + 10_000 }, work).then(
      () => ({ doneAfter: performance.now() - sentAt }),
      (error) => error instanceof PoolBusy && { refusedAfter: performance.now() - sentAt },
    );
  }
  const settle = async (jobs) => (await vi.runAllTimersAsync(), Promise.all(jobs));
  return { send, started, settle };
}

test("owners take turns, so one with many jobs delays another by one job", async () => {
  const { send, started, settle } = classroom(1);
  const jobs = [..."aaaabc"].map((owner) => send(owner, owner === "a" ? 20 : 5));
  const outcomes = await settle(jobs);
  expect(started.join("")).toBe("abcaaa");
  expect(outcomes.slice(4)).toEqual([{ doneAfter: 2500 }, { doneAfter: 3000 }]);
});

test("a job that can't be done in time is refused at once, and others still get in", async () => {
  const { send, settle } = classroom(1);
  const greedy = Array.from({ length: 10 }, () => send("greedy", 25));
  const honest = [..."abcdefghij"].map((owner) => send(owner, 4));
  expect(await settle(honest)).toEqual(honest.map((_, n) => ({ doneAfter: 2900 + n * 400 })));
  const refused = (await settle(greedy)).filter((outcome) => "refusedAfter" in outcome);
  expect(refused).toEqual(Array(8).fill({ refusedAfter: 0 }));
});

test("a job whose sender has gone is never started", async () => {
  const { send, started, settle } = classroom(1);
  const sender = new AbortController();
  const jobs = [send("a", 5), send("gone", 5, sender.signal), send("c", 5)];
  sender.abort();
  await settle([...jobs, send("gone before", 5, sender.signal)]);
  expect(started).toEqual(["a", "c"]);
});

test("on a slower machine it learns to refuse sooner", async () => {
  const { send, settle } = classroom(2, 1000);
  await settle(Array.from({ length: 16 }, (_, n) => send(`early ${n}`, 1)));
  const outcomes = await settle([..."abcdefgh"].map((owner) => send(owner, 4.5)));
  expect(outcomes.map((outcome) => outcome.refusedAfter)).toEqual([
    ...Array(4).fill(undefined),
    ...Array(4).fill(0),
  ]);
});
