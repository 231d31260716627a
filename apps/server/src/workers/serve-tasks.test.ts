import { spawn } from "node:child_process";
import { text } from "node:stream/consumers";
import { expect, test } from "vitest";
import { scratchFile } from "../../test/support/admin/admin-console";
import { packagePath } from "../package-path";

const SERVER = `
  const { fork } = require("node:child_process");
  const worker = fork(process.argv[1], [process.pid], { execArgv: ["--import", "tsx"] });
  worker.once("message", () => worker.send({ id: 1, method: "task" }));
`;

const PRELUDE = `
  import workerpool from ${JSON.stringify(packagePath("node_modules/workerpool/src/index.js"))};
  import { serveTasks } from ${JSON.stringify(packagePath("apps/server/src/workers/serve-tasks.ts"))};

  // Busy, as in a long decoding, it can't hear that the server has gone.
  function outliveServer() {
    const server = Number(process.argv[2]);
    process.kill(server, "SIGKILL");
    while (process.ppid === server);
    console.log("alone");
  }
`;

/** What a worker with this source prints, by the time that it and its server have both ended. */
async function outputOf(source) {
  const worker = await scratchFile("worker.mjs", PRELUDE + source);
  const server = spawn(process.execPath, ["-e", SERVER, worker], { cwd: packagePath() });
  const [stdout, stderr] = await Promise.all([text(server.stdout), text(server.stderr)]);
  return { stdout, stderr };
}

test.each([
  ["it is ready", "outliveServer(); serveTasks({});"],
  ["its result", "serveTasks({ task: outliveServer });"],
  [
    "its progress",
    `serveTasks({ task: () => new Promise(() => {
      outliveServer();
      workerpool.workerEmit(0.5);
      setInterval(() => {}, 1000);
    }) });`,
  ],
])("a worker ends quietly when no server is left to hear %s", async (_, source) => {
  expect(await outputOf(source)).toEqual({ stdout: "alone\n", stderr: "" });
});

test("a worker's other failures are still shown", async () => {
  const failing = `serveTasks({
    task: () => process.nextTick(() => process.emit("error", new Error("Out of buffers"))),
  });`;
  expect((await outputOf(failing)).stderr).toContain("Error: Out of buffers");
});
