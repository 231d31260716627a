import workerpool from "workerpool";
import { packagePath } from "../package-path";

const TASK_TIMEOUT_MS = 60_000;
const IDLE_MS = 30 * 60_000;

const ORDINARY = { execArgv: ["--no-warnings"] };
const THRIFTY = {
  execArgv: [...ORDINARY.execArgv, "--expose-gc", "--max-semi-space-size=1"],
  // Unless this is set, glibc raises it as large blocks are freed, and then keeps such blocks.
  env: { ...process.env, MALLOC_MMAP_THRESHOLD_: "131072" },
};

export class PoolBusy extends Error {}

type Tasks = Record<string, (...args: never[]) => unknown>;

interface WorkerPool<T extends Tasks> {
  /** Rejects with `PoolBusy` when the queue is full or the pool is closing. */
  run<Name extends keyof T & string>(
    name: Name,
    args: Parameters<T[Name]>,
    cost?: number,
  ): Promise<Awaited<ReturnType<T[Name]>>>;
  isFull(): boolean;
  close(): Promise<void>;
}

interface PoolOptions {
  /** The name of its source file, which the build bundles by itself. */
  worker: `${string}-worker`;
  size: number;
  /** The pool is full once its unfinished tasks cost this much. A task costs 1 unless told. */
  capacity: number;
  /** How long a task may run. A minute unless told. */
  timeoutMs?: number;
  /** Slower, for a worker whose memory matters most: what it frees goes back to the system. */
  isThrifty?: boolean;
  /** Takes what a running task passes to `workerpool.workerEmit`. */
  onEvent?: (event: unknown) => void;
}

/**
 * Workers are processes, not threads, so a crash in native code cannot take the server with it.
 * They start on first use and end after a long idle spell, which gives their memory back.
 */
export function createWorkerPool<T extends Tasks>(options: PoolOptions): WorkerPool<T> {
  const pool = workerpool.pool(packagePath("dist", `${options.worker}.js`), {
    workerType: "process",
    maxWorkers: options.size,
    forkOpts: { serialization: "advanced", ...(options.isThrifty ? THRIFTY : ORDINARY) },
  });
  let unfinished = 0;
  const isFull = () => unfinished >= options.capacity;
  const idleTimer = setTimeout(() => unfinished === 0 && pool.terminate(), IDLE_MS).unref();
  let closed = false;

  return {
    isFull,

    async run(name, args, cost = 1) {
      if (closed || isFull()) throw new PoolBusy();
      unfinished += cost;
      try {
        // A worker that died while idle is noticed only when given a task, and all may have died.
        for (let retries = options.size; ; retries--) {
          try {
            return await pool
              .exec(name, args, { on: options.onEvent })
              .timeout(options.timeoutMs ?? TASK_TIMEOUT_MS);
          } catch (error) {
            if (closed) throw new PoolBusy();
            if (!(error instanceof workerpool.TerminateError) || retries === 0) throw error;
          }
        }
      } finally {
        unfinished -= cost;
        idleTimer.refresh();
      }
    },

    async close() {
      closed = true;
      clearTimeout(idleTimer);
      await pool.terminate(true);
    },
  };
}
