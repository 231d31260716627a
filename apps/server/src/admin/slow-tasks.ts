import { availableParallelism } from "node:os";
import { hashPassword } from "../accounts/passwords";
import { createWorkerPool } from "../workers/worker-pool";

/** Fewer than this are done before worker processes would have started. */
export const WORKERS_FROM = 64;

export const slowTasks = {
  hashPassword,
  checkClip: async (file: Uint8Array) => (await import("../audio/academy-clip")).checkClip(file),
};
type SlowTasks = typeof slowTasks;

/** One process decodes on one core and hashes on at most four, so a long job gets a process per core. */
export async function withSlowTasks<Result>(
  count: number,
  work: (tasks: SlowTasks) => Promise<Result>,
) {
  if (count < WORKERS_FROM) return work(slowTasks);
  const pool = createWorkerPool<SlowTasks>({
    worker: "import-worker",
    size: availableParallelism(),
    capacity: count,
  });
  return work({
    hashPassword: (password) => pool.run("hashPassword", [password]),
    checkClip: (file) => pool.run("checkClip", [file]),
  }).finally(() => pool.close());
}
