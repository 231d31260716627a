import workerpool from "workerpool";
import type { Admin } from "../admin/admin-log";
import { openContext } from "../context";
import type { Settings } from "../settings";
import { serveTasks } from "../workers/serve-tasks";
import { doJob, type Job } from "./jobs";

const tasks = {
  /** Opens the data as a command does. Its clock is the server's. */
  async doJob(settings: Settings, startedAt: number, admin: Admin, job: Job) {
    const offset = startedAt - Date.now();
    const context = await openContext(settings, { now: () => new Date(Date.now() + offset) });
    const onProgress = (share: number) => workerpool.workerEmit(share);
    return doJob(context, admin, job, { onProgress }).finally(context.close);
  },
};
export type JobTasks = typeof tasks;

serveTasks(tasks);
