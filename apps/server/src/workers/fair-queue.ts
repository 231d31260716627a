import { sumOf } from "@english-homework/core";
import { PoolBusy } from "./worker-pool";

/** How much of the estimate each finished job replaces. */
const LEARNING_RATE = 0.2;
/** A job that waited for a worker to start says little about the next one. */
const SLOWEST_BELIEVED = 3;

export interface Turn {
  owner: string;
  /** In any unit that a job's time is proportional to. */
  cost: number;
  /** By `performance.now()`. */
  deadline: number;
  /** Aborted when nobody wants the result any more. */
  signal: AbortSignal;
}

interface Job extends Turn {
  start(): Promise<void>;
  refuse(): void;
}

export type FairQueue = <Result>(turn: Turn, work: () => Promise<Result>) => Promise<Result>;

/**
 * Runs `slots` jobs at a time, and their owners take turns, so that one with many jobs delays the
 * others by at most one of them. Rejects with `PoolBusy` as soon as a job is unwanted or can't be
 * expected to finish by its deadline. It learns how long a unit of cost takes.
 */
export function createFairQueue(slots: number, msPerCost: number): FairQueue {
  /** In the order of their owners' turns. */
  const lines = new Map<string, Job[]>();
  const running = new Set<Job>();
  const costOf = (jobs: Turn[]) => sumOf(jobs, (job) => job.cost);

  function isTooLate(job: Job): boolean {
    const own = lines.get(job.owner) ?? [];
    const place = own.includes(job) ? own.indexOf(job) : own.length;
    const queued = [...lines.values()].flatMap((line) =>
      line.slice(0, line === own ? place : place + 1),
    );
    // On average, those that are running are half done.
    const wait = (costOf(queued) + costOf([...running]) / 2) / slots;
    return performance.now() + (wait + job.cost) * msPerCost > job.deadline;
  }

  function withdraw(job: Job): boolean {
    const line = lines.get(job.owner) ?? [];
    if (!line.includes(job)) return false;
    line.splice(line.indexOf(job), 1);
    if (line.length === 0) lines.delete(job.owner);
    return true;
  }

  function sendToBack(owner: string): void {
    const line = lines.get(owner);
    if (line && lines.delete(owner)) lines.set(owner, line);
  }

  async function run(job: Job): Promise<void> {
    running.add(job);
    sendToBack(job.owner);
    const startedAt = performance.now();
    await job.start();
    const pace = (performance.now() - startedAt) / job.cost;
    msPerCost += LEARNING_RATE * (Math.min(pace, SLOWEST_BELIEVED * msPerCost) - msPerCost);
    running.delete(job);
    sendToBack(job.owner);
    startNext();
  }

  function startNext(): void {
    while (running.size < slots) {
      const job = lines.values().next().value?.[0];
      if (!job) return;
      withdraw(job);
      if (performance.now() + job.cost * msPerCost > job.deadline) job.refuse();
      else void run(job);
    }
  }

  return (turn, work) =>
    new Promise((resolve, reject) => {
      const job: Job = {
        ...turn,
        start: () => work().then(resolve, reject),
        refuse: () => reject(new PoolBusy()),
      };
      if (turn.signal.aborted) return job.refuse();
      // A free slot is always used, or a gloomy estimate would never be corrected.
      if (running.size < slots) return void run(job);
      if (isTooLate(job)) return job.refuse();
      lines.set(turn.owner, [...(lines.get(turn.owner) ?? []), job]);
      turn.signal.addEventListener("abort", () => withdraw(job) && job.refuse(), { once: true });
      // A new owner goes ahead of the others' later jobs, which may leave one without the time.
      for (const line of lines.values()) {
        const last = line.length > 1 && line.at(-1);
        if (last && isTooLate(last) && withdraw(last)) last.refuse();
      }
    });
}
