import { getPriority, setPriority } from "node:os";
import workerpool from "workerpool";

/** Enough to let the server go first, but not to starve a worker on a busy machine. */
const NICENESS = 4;

const SERVER_GONE = ["EPIPE", "ECONNRESET", "ERR_IPC_CHANNEL_CLOSED"];

/** The worker's half of `createWorkerPool`. */
export function serveTasks(tasks: Parameters<typeof workerpool.worker>[0]): void {
  setPriority(Math.max(getPriority(), NICENESS));
  // Ctrl+C reaches the whole process group, but the server ends its workers once it has drained.
  process.on("SIGINT", () => {});
  // A busy worker hears late that its server has gone, and until then its messages fail.
  process.on("error", (error: NodeJS.ErrnoException) => {
    if (SERVER_GONE.includes(error.code ?? "")) process.exit(1);
    throw error;
  });
  // Its parent may have been ended while it was starting.
  if (process.connected) workerpool.worker(tasks);
}
