import { getPriority, setPriority } from "node:os";
import workerpool from "workerpool";

/** Enough to let the server go first, but not to starve a worker on a busy machine. */
const NICENESS = 4;

/** The worker's half of `createWorkerPool`. */
export function serveTasks(tasks: Parameters<typeof workerpool.worker>[0]): void {
  setPriority(Math.max(getPriority(), NICENESS));
  // Ctrl+C reaches the whole process group, but the server ends its workers once it has drained.
  process.on("SIGINT", () => {});
  // Its parent may have been ended while it was starting.
  if (process.connected) workerpool.worker(tasks);
}
