import type { ChildProcess } from "node:child_process";
import { existsSync } from "node:fs";
import { getPriority, setPriority } from "node:os";
import type { FastifyInstance } from "fastify";
import { hasAnyAcademy } from "../../accounts/empty-server";
import type { Context } from "../../context";
import { isDailyBackupDue } from "./daily-backups";
import { canDropTracesAtOnce } from "./drop-traces";
import { unfinishedErasures } from "./finish-erasures";
import { runAdminCommand, watchRewrite } from "./upkeep-process";
import { scratchFolderOf } from "./upkeep-lock";

const TIMING = {
  lookEveryMs: 2_000,
  /** With no change for this long, nobody is doing homework. */
  quietAfterMs: 20 * 60_000,
  retryAfterMs: 15 * 60_000,
};
const NICENESS = 10;

/** Each is an admin command, run in a process of its own so that the event loop never waits. */
const JOBS = {
  finish: ["finish-erasures"],
  rewrite: ["finish-erasures", "--now"],
  backUp: ["daily-backup"],
};
type Job = keyof typeof JOBS;

/** Finishes erasures and takes the daily backup by itself. Returns a function that stops it. */
export function scheduleUpkeep(
  { app, context }: { app: FastifyInstance; context: Context },
  env: NodeJS.ProcessEnv,
  { lookEveryMs, quietAfterMs, retryAfterMs } = TIMING,
): () => void {
  const restsUntil = new Map<Job, number>();
  let running: { child: ChildProcess; giveWay: (() => void) | undefined } | undefined;
  let lastChangeAt = Date.now();
  let hasLeftovers = existsSync(scratchFolderOf(context.settings.dataDir));
  let isStopped = false;

  app.server.prependListener("request", ({ method, url, headers }) => {
    // Open screens refresh their tokens and poll all night, and strangers knock.
    if (method === "GET" || !(headers.authorization || url?.endsWith("/login"))) return;
    lastChangeAt = Date.now();
    running?.giveWay?.();
  });

  async function dueJobs(): Promise<Job[]> {
    const { db } = context;
    const erasures = await unfinishedErasures(db);
    const hasCopies = hasLeftovers || erasures.some(({ remains }) => remains === "copies");
    const due: Job[] = [];
    if (hasCopies || (erasures.length > 0 && (await canDropTracesAtOnce(db)))) due.push("finish");
    else if (erasures.length > 0 && Date.now() - lastChangeAt >= quietAfterMs) due.push("rewrite");
    if ((await isDailyBackupDue(context)) && (await hasAnyAcademy(db))) due.push("backUp");
    return due.filter((job) => Date.now() >= (restsUntil.get(job) ?? 0));
  }

  async function run(job: Job): Promise<void> {
    const command = runAdminCommand(JOBS[job], env);
    const { child } = command;
    const watch = job === "rewrite" ? watchRewrite(command, context.db, env) : undefined;
    running = { child, giveWay: watch?.giveWay };
    if (job === "finish") hasLeftovers = false;
    if (child.pid) setPriority(child.pid, Math.max(getPriority(), NICENESS));
    const logged = command.then(
      ({ stdout }) => app.log.info(stdout.trim()),
      ({ stderr }: { stderr: string }) => {
        restsUntil.set(job, Date.now() + retryAfterMs);
        if (!child.killed) app.log.error(`${JOBS[job][0]} failed. ${stderr.trim()}`);
      },
    );
    await watch?.ended.catch(
      (err: unknown) => isStopped || app.log.error({ err }, "empty-log failed"),
    );
    await logged;
    running = undefined;
  }

  const timer = setInterval(async () => {
    // A database that is down is reported by every request.
    const [job] = running ? [] : await dueJobs().catch(() => []);
    if (job && !running && !isStopped) await run(job);
  }, lookEveryMs).unref();

  return () => {
    isStopped = true;
    clearInterval(timer);
    running?.child.kill();
  };
}
