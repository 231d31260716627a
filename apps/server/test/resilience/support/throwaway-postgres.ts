import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { packagePath } from "../../../src/package-path";

/** `.ci/start-postgres` runs Debian's PostgreSQL as its own user, which takes root. */
export const CAN_START_POSTGRES =
  Boolean(process.env.TEST_DATABASE_URL) && process.getuid?.() === 0;

// The cluster ends with the shell's input, so it cannot outlive a test that dies.
const SCRIPT = `
  set -e
  trap 'stop_postgres; rm -rf "$POSTGRES_DATA"' EXIT
  source .ci/start-postgres "$1"
  echo "$TEST_DATABASE_URL"
  while read -r command; do
    if [ "$command" = crash ]; then stop_postgres
    else as_postgres pg_ctl restart -w -l "$POSTGRES_DATA/log" 2>/dev/null
    fi
    echo done
  done`;

/** A PostgreSQL server that no other test uses, and so may be stopped. */
export async function startThrowawayPostgres() {
  const folder = join(tmpdir(), `homework-postgres-${randomUUID()}`);
  const shell = spawn("bash", ["-c", SCRIPT, "bash", folder], {
    cwd: packagePath(),
    stdio: ["pipe", "pipe", "inherit"],
  });
  const exited = once(shell, "exit");
  const lines = createInterface(shell.stdout)[Symbol.asyncIterator]();

  async function nextLine(): Promise<string> {
    const line = await lines.next();
    if (line.done) throw new Error("The throwaway PostgreSQL failed");
    return line.value;
  }
  async function run(command: "crash" | "start"): Promise<void> {
    shell.stdin.write(`${command}\n`);
    await nextLine();
  }

  return {
    url: await nextLine(),
    /** Stops at once and with no checkpoint, so that the next start has to replay its log. */
    crash: () => run("crash"),
    start: () => run("start"),
    async remove(): Promise<void> {
      shell.stdin.end();
      await exited;
    },
  };
}
