import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { resolve } from "node:path";

export const APP_FOLDER = resolve(import.meta.dirname, "../apps/mobile");

const EXPO_CLI = createRequire(import.meta.url).resolve("expo/bin/cli");

// Expo's command contacts none of its services, and downloads no debugger.
const SELF_CONTAINED = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" };

export function startExpo(args: string[], env: Record<string, string>) {
  return spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: APP_FOLDER,
    env: { ...process.env, ...SELF_CONTAINED, ...env },
    stdio: "inherit",
  });
}

export async function exportApp(outDir: string, args: string[], env: Record<string, string> = {}) {
  const expo = startExpo(["export", "--output-dir", outDir, ...args], { CI: "1", ...env });
  const [code] = await once(expo, "exit");
  if (code !== 0) throw new Error("expo export failed");
}
