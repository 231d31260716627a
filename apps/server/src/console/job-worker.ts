import workerpool from "workerpool";
import type { Admin } from "../admin/admin-log";
import { openContext } from "../context";
import type { Settings } from "../settings";
import { serveTasks } from "../workers/serve-tasks";
import { doJob, type Job } from "./jobs";

/** A long book lists tens of megabytes of changes. Taken in whole, they would stall answers. */
const PART_BYTES = 256 * 1024;

const tasks = {
  /** Opens the data as a command does. Its clock is the server's. Emits progress, then the reply's parts. */
  async doJob(settings: Settings, startedAt: number, admin: Admin, job: Job) {
    const offset = startedAt - Date.now();
    const context = await openContext(settings, { now: () => new Date(Date.now() + offset) });
    const onProgress = (share: number) => workerpool.workerEmit(share);
    const { status, json } = await doJob(context, admin, job, { onProgress }).finally(
      context.close,
    );
    const bytes = Buffer.from(json);
    for (let at = 0; at < bytes.length; at += PART_BYTES) {
      workerpool.workerEmit(bytes.toString("base64", at, at + PART_BYTES));
    }
    return status;
  },
};
export type JobTasks = typeof tasks;

serveTasks(tasks);
