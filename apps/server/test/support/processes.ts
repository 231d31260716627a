import { execFile, spawn } from "node:child_process";
import { randomInt } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:net";
import { setTimeout } from "node:timers/promises";
import { promisify } from "node:util";
import { packagePath } from "../../src/package-path";
import { IDLE_VOICE } from "./idle-voice";

type Env = Record<string, string>;

const START_LIMIT_MS = 90_000;

const commandLine = (args: string[]) => [packagePath("dist/cli.js"), ...args];

const optionsFor = (env: Env) => ({
  cwd: packagePath(),
  env: { ...process.env, ...IDLE_VOICE, ...env },
});

/** Runs `english-homework` to its end, and rejects if it fails. */
export function runCommand(args: string[], env: Env) {
  return promisify(execFile)(process.execPath, commandLine(args), optionsFor(env));
}

/** Below the range that the system hands out, where any connection could take it meanwhile. */
export async function freePort(): Promise<string> {
  const port = randomInt(20_000, 32_000);
  const probe = createServer().listen(port, "127.0.0.1");
  try {
    await once(probe, "listening");
  } catch {
    return freePort();
  }
  await once(probe.close(), "close");
  return String(port);
}

export async function untilHealthy(url: string, hasExited: () => boolean): Promise<void> {
  const deadline = Date.now() + START_LIMIT_MS;
  while (!(await fetch(`${url}/health`).catch(() => undefined))?.ok) {
    if (hasExited() || Date.now() > deadline) throw new Error(`Nothing started at ${url}`);
    await setTimeout(50);
  }
}

/** `english-homework serve` in a process of its own. */
export function spawnServer(env: Env, args = ["serve"]) {
  return spawnListener(commandLine(args), { LOG_LEVEL: "error", DAILY_BACKUPS: "0", ...env });
}

/** Runs a Node program until its `/health` answers, on a free port unless `PORT` is given. */
export async function spawnListener(nodeArgs: string[], env: Env) {
  const port = env.PORT ?? (await freePort());
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, nodeArgs, {
    ...optionsFor({ ...env, PORT: port }),
    stdio: ["ignore", "ignore", "inherit"],
  });
  const exited = once(child, "exit");
  const killChild = () => child.kill("SIGKILL");
  process.once("exit", killChild);
  child.once("exit", () => process.off("exit", killChild));

  await untilHealthy(url, () => child.exitCode !== null);
  return {
    url,
    port,
    pid: child.pid,
    async stop(signal: NodeJS.Signals = "SIGTERM") {
      child.kill(signal);
      await exited;
    },
  };
}
