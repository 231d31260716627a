import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

function chromiumOnPath(): string | undefined {
  const folders = process.env.PATH?.split(delimiter) ?? [];
  return folders.flatMap((folder) => NAMES.map((name) => join(folder, name))).find(existsSync);
}

/** Launch options for the installed Chromium, for tests, benchmarks and screenshots. */
export function chromiumOptions(extraArguments: string[] = []) {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? chromiumOnPath(),
    args: ["--disable-gpu", "--disable-quic", ...extraArguments],
  };
}
