import { execSync } from "node:child_process";
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { digest, digestOfContents, filesUnder } from "./files";

const WEB_SOURCES = ["apps/mobile", "packages/core/src", "scripts"];
const WEB_STAMP = ".cache/web-sources.sha256";

const run = (script: string) => execSync(`npm run --silent ${script}`, { stdio: "inherit" });

const isGenerated = (name: string) => name === "node_modules" || name.startsWith(".");

function webSourcesDigest(): string {
  const sources = WEB_SOURCES.flatMap((folder) => filesUnder(folder, isGenerated));
  return digest(sources.join() + digestOfContents(["package-lock.json", ...sources]));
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
