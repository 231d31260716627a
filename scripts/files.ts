import { createHash } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

/** Sorted. A folder whose name is skipped is not entered. */
export function filesUnder(folder: string, isSkipped?: (name: string) => boolean): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !isSkipped?.(name))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? filesUnder(path, isSkipped) : [path];
    })
    .sort();
}

export const digest = (bytes: Uint8Array | string): string =>
  createHash("sha256").update(bytes).digest("hex").slice(0, 32);

export const digestOfContents = (files: string[]): string =>
  digest(files.map((file) => digest(readFileSync(file))).join());
