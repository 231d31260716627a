import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { expect, test } from "vitest";

const CLIPS = 40;
const SYNTHESISE = new URL("../../../test/support/audio/synthesise.ts", import.meta.url);

// A growing heap is often being collected just as Flite opens a file.
const SCRIPT = `
  import { setTimeout } from "node:timers/promises";
  import { synthesise } from ${JSON.stringify(SYNTHESISE)};

  const heap = [];
  for (let clip = 0; clip < ${CLIPS}; clip++) {
    for (let count = 0; count < 30_000; count++) heap.push({ count, list: [count] });
    if (clip % 3 === 0) heap.push(Buffer.alloc(1e7 * (clip % 7)));
    const wav = await synthesise(clip % 2 ? "We like green apples and we walk to school." : "Hush");
    console.log(wav.toString("ascii", 0, 4));
    await setTimeout((clip % 4) * 10);
  }`;

test("synthesis survives garbage collection", { timeout: 120_000 }, async () => {
  const args = ["--import", "tsx", "--input-type=module", "--eval", SCRIPT];
  const { stdout } = await promisify(execFile)(process.execPath, args);
  expect(stdout).toBe("RIFF\n".repeat(CLIPS));
});
