import { execFile } from "node:child_process";
import { promisify } from "node:util";
import type { Database } from "../../db/database";
import { packagePath } from "../../package-path";

export type RunningCommand = ReturnType<typeof runAdminCommand>;

export function runAdminCommand(args: string[], env: NodeJS.ProcessEnv) {
  const command = [packagePath("dist/cli.js"), "admin", ...args];
  return promisify(execFile)(process.execPath, command, { env });
}

/**
 * Returns what makes a rewrite give up the write lock. Stopped, it can leave gigabytes in the log,
 * which our next commit would sync on the event loop. So queries wait until they are cut off.
 */
export function wayOutOf(rewrite: RunningCommand, db: Database, env: NodeJS.ProcessEnv) {
  let isCommitted = false;
  const isOver = new Promise<unknown>((resolve) => {
    rewrite.child.stdout?.once("data", () => resolve((isCommitted = true)));
    rewrite.child.once("close", resolve);
  });
  return () =>
    db.connection().execute(async () => {
      if (!isCommitted) rewrite.child.kill();
      await isOver;
      if (!isCommitted) await runAdminCommand(["empty-log"], env);
    });
}
