import { stat } from "node:fs/promises";
import { PassThrough, Readable } from "node:stream";
import { PROGRESS_TYPE } from "@english-homework/core";
import type { FastifyReply } from "fastify";
import pLimit from "p-limit";
import type { Admin } from "../admin/admin-log";
import type { Context } from "../context";
import { createWorkerPool } from "../workers/worker-pool";
import type { JobTasks } from "./job-worker";
import type { Job, Watcher } from "./jobs";
import { endOf } from "./uploads";

/** A pasted unit or one class's list takes milliseconds, and a process takes far longer to start. */
const LIGHT_BYTES = 8 * 1024;
const WORKERS_AT_ONCE = 2;
const TIMEOUT_MS = 2 * 3_600_000;
/** Also keeps a proxy from giving up on a long job. */
const PROGRESS_EVERY_MS = 300;
const FAILED = { code: "server_error", message: "Something went wrong on the server" };

/** A reply's status, and its JSON in parts. */
interface Parts {
  status: number;
  parts: (string | Buffer)[];
}

async function isLight(job: Job): Promise<boolean> {
  const isPlainTable =
    (job.kind === "textbook" && job.clips.length === 0) ||
    (job.kind === "roster" && job.options.classPolicy !== "match");
  // A small workbook can unpack to a large one.
  if (!isPlainTable || /\.xls.$/i.test(job.file.name)) return false;
  return (await stat(job.file.path)).size <= LIGHT_BYTES;
}

/** Runs the console's slow work in a process of its own, so that no answer waits for it. */
export function jobRunner(context: Context) {
  const inTurn = pLimit(WORKERS_AT_ONCE);

  async function inWorker(admin: Admin, job: Job, { onProgress, signal }: Required<Watcher>) {
    signal.throwIfAborted();
    const parts: Buffer[] = [];
    const pool = createWorkerPool<JobTasks>({
      worker: "job-worker",
      size: 1,
      capacity: 1,
      timeoutMs: TIMEOUT_MS,
      onEvent: (event) =>
        typeof event === "string"
          ? parts.push(Buffer.from(event, "base64"))
          : onProgress(Number(event)),
    });
    // Ending the process rolls its work back, so no account gets a password that nobody saw.
    signal.addEventListener("abort", pool.close);
    const status = pool.run("doJob", [context.settings, context.now().getTime(), admin, job]);
    return { status: await status.finally(pool.close), parts };
  }

  async function here(admin: Admin, job: Job, watcher: Watcher): Promise<Parts> {
    const { status, json } = await (await import("./jobs")).doJob(context, admin, job, watcher);
    return { status, parts: [json] };
  }

  async function run(admin: Admin, job: Job, watcher: Required<Watcher>): Promise<Parts> {
    const outcome = (await isLight(job))
      ? await here(admin, job, watcher)
      : await inTurn(inWorker, admin, job, watcher);
    context.live.deliverChanges();
    return outcome;
  }

  /** Sends the reply itself: as JSON, or after lines of progress if the request accepts those. */
  return async function replyWith(reply: FastifyReply, job: Job): Promise<never> {
    const { admin, headers, log } = reply.request;
    const signal = endOf(reply);
    let done = 0;
    const outcome = run(admin, job, { signal, onProgress: (share) => (done = share) });
    if (headers.accept !== PROGRESS_TYPE) {
      const { status, parts } = await outcome;
      return reply.code(status).type("application/json").send(Readable.from(parts)) as never;
    }

    const lines = new PassThrough();
    const timer = setInterval(() => lines.write(`${done.toFixed(3)}\n`), PROGRESS_EVERY_MS);
    void outcome
      .catch((error: unknown) => {
        if (!signal.aborted) log.error({ err: error }, "request failed");
        return { status: 500, parts: [JSON.stringify(FAILED)] };
      })
      .then(({ status, parts }) => {
        clearInterval(timer);
        Readable.from([`{"status":${status},"body":`, ...parts, "}\n"]).pipe(lines);
      });
    return reply.type(PROGRESS_TYPE).header("x-accel-buffering", "no").send(lines) as never;
  };
}
