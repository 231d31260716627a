import { execSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

const WEB_SOURCES = ["apps/mobile", "packages/core/src", "scripts"];
const WEB_STAMP = ".cache/web-sources.sha256";

const run = (script: string) => execSync(`npm run --silent ${script}`, { stdio: "inherit" });

function filesUnder(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => name !== "node_modules" && !name.startsWith("."))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? filesUnder(path) : [path];
    });
}

function webSourcesDigest(): string {
  const hash = createHash("sha256");
  for (const file of ["package-lock.json", ...WEB_SOURCES.flatMap(filesUnder)]) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest("hex");
}

function webIsCurrent(): boolean {
  if (!existsSync("dist/web/index.html") || !existsSync(WEB_STAMP)) return false;
  return readFileSync(WEB_STAMP, "utf8") === webSourcesDigest();
}

run("build:speech");
run("build:server");
if (!webIsCurrent()) {
  run("build:web");
  mkdirSync(".cache", { recursive: true });
  writeFileSync(WEB_STAMP, webSourcesDigest());
}
