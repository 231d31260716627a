import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { sql } from "kysely";
import type { Database } from "../../db/database";
import { tendLog } from "../../db/sqlite";
import { packagePath } from "../../package-path";

type RunningCommand = ReturnType<typeof runAdminCommand>;

export function runAdminCommand(args: string[], env: NodeJS.ProcessEnv) {
  const command = [packagePath("dist/cli.js"), "admin", ...args];
  return promisify(execFile)(process.execPath, command, { env });
}

/** A rewrite raises this as it commits. */
async function schemaVersion(db: Database): Promise<number | undefined> {
  const { rows } = await sql<{ schema_version: number }>`pragma schema_version`.execute(db);
  return rows[0]?.schema_version;
}

/**
 * A rewrite puts the whole database in the log, which the server must not sync, copy or cut on its
 * event loop. `giveWay` frees the write lock, and `ended` comes when the log is the server's again.
 */
export function watchRewrite(rewrite: RunningCommand, db: Database, env: NodeJS.ProcessEnv) {
  const succeeds = rewrite.then(
    () => true,
    () => false,
  );
  const versionBefore = tendLog(db, false).then(() => schemaVersion(db));
  const emptyLog = () => runAdminCommand(["empty-log"], env);

  async function stopUnlessCommitted(): Promise<void> {
    const before = await versionBefore;
    // Queries wait meanwhile, since our next commit would sync all that the rewrite abandoned.
    await db.connection().execute(async (held) => {
      const isCommitted = async () => (await schemaVersion(held)) !== before;
      if (await isCommitted()) return;
      rewrite.child.kill();
      await succeeds;
      if (!(await isCommitted())) await emptyLog();
    });
  }

  let stopping: Promise<void> | undefined;
  async function end(): Promise<void> {
    await versionBefore;
    if (await succeeds) return;
    await stopping;
    await emptyLog();
  }
  return {
    giveWay: () => void (stopping ??= stopUnlessCommitted()).catch(() => {}),
    ended: end().finally(() => tendLog(db, true)),
  };
}
