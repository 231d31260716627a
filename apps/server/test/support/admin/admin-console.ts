import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { parse } from "csv-parse/sync";
import { onTestFinished, vi } from "vitest";
import { adminCommand } from "../../../src/admin/admin-command";
import { cellValue } from "../../../src/admin/spreadsheets/cell-text";

/** Runs `admin …` in this process with these settings. Rejects with what it would print. */
export async function runAdmin(env: Record<string, string>, ...args: string[]) {
  const printed = { stdout: "", stderr: "" };
  const spies = [
    vi.spyOn(console, "log").mockImplementation((line) => (printed.stdout += `${line}\n`)),
    vi.spyOn(process.stdout, "write").mockImplementation((text, done: unknown) => {
      printed.stdout += text;
      if (typeof done === "function") done();
      return true;
    }),
    vi.spyOn(console, "error").mockImplementation((line) => (printed.stderr += `${line}\n`)),
  ];
  const realEnv = process.env;
  process.env = env;
  try {
    await adminCommand().parseAsync(args, { from: "user" });
    return printed;
  } finally {
    process.env = realEnv;
    for (const spy of spies) spy.mockRestore();
  }
}

/** A new folder that lasts until the end of the test. */
export async function scratchFolder(files: Record<string, string | Uint8Array> = {}) {
  const folder = await mkdtemp(join(tmpdir(), "homework-admin-"));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  for (const [name, content] of Object.entries(files)) {
    await mkdir(dirname(join(folder, name)), { recursive: true });
    await writeFile(join(folder, name), content);
  }
  return folder;
}

export async function scratchFile(name: string, content: string | Uint8Array) {
  return join(await scratchFolder({ [name]: content }), name);
}

export function rowsOf(csv: string): Record<string, string>[] {
  return parse(csv, { bom: true, columns: true, cast: cellValue });
}
