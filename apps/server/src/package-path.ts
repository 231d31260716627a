import { basename, join } from "node:path";

// The bundle sits one folder below the package's root, and this source file three.
const here = import.meta.dirname;
const isBundled = basename(here) === "dist";
const root = join(here, isBundled ? ".." : "../../..");

export function packagePath(...segments: string[]): string {
  return join(root, ...segments);
}
