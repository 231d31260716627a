import { execSync } from "node:child_process";
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { digest, digestOfContents, filesUnder } from "./files";

const SHARED_SOURCES = ["apps/mobile", "packages/core/src", "scripts"];

const run = (script: string) => execSync(`npm run --silent ${script}`, { stdio: "inherit" });

const isGenerated = (name: string) => name === "node_modules" || name.startsWith(".");

function digestOfSources(folders: string[]): string {
  const sources = folders.flatMap((folder) => filesUnder(folder, isGenerated));
  return digest(sources.join() + digestOfContents(["package-lock.json", ...sources]));
}

/** Builds dist/<name>, unless its sources are as they were the last time. */
function buildIfOutdated(name: string, folders: string[]): void {
  const stamp = `.cache/${name}-sources.sha256`;
  const isBuilt = existsSync(`dist/${name}/index.html`) && existsSync(stamp);
  if (isBuilt && readFileSync(stamp, "utf8") === digestOfSources(folders)) return;
  run(`build:${name}`);
  mkdirSync(".cache", { recursive: true });
  writeFileSync(stamp, digestOfSources(folders));
}

run("build:speech");
run("build:server");
buildIfOutdated("console", ["apps/console", ...SHARED_SOURCES]);
buildIfOutdated("web", SHARED_SOURCES);
