import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

export function editPage(outDir: string, edit: (html: string) => string): void {
  const page = join(outDir, "index.html");
  writeFileSync(page, edit(readFileSync(page, "utf8")));
}
