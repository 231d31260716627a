import { constants, getPriority, setPriority } from "node:os";
import workerpool from "workerpool";

/** The worker's half of `createWorkerPool`. */
export function serveTasks(tasks: Parameters<typeof workerpool.worker>[0]): void {
  // Answers and live updates come first when the cores are all in use.
  setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
  // Ctrl+C reaches the whole process group, but the server ends its workers once it has drained.
  process.on("SIGINT", () => {});
  workerpool.worker(tasks);
}
