import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

// This list replaces Playwright's own, so it repeats what that one keeps off the network.
const UNWANTED_FEATURES = [
  ...["HttpsUpgrades", "MediaRouter", "NetworkTimeServiceQuerying", "OptimizationHints"],
  ...["AimEnabled", "LensOverlay", "PaintHolding", "PreconnectToSearch"],
  // Each window would load two hidden pages for its address bar.
  ...["WebUIOmniboxPopup", "WebUIOmniboxAimPopup"],
];

function chromiumOnPath(): string | undefined {
  const folders = process.env.PATH?.split(delimiter) ?? [];
  return folders.flatMap((folder) => NAMES.map((name) => join(folder, name))).find(existsSync);
}

/** Launch options for the installed Chromium, for tests, benchmarks and screenshots. */
export function chromiumOptions(extraArguments: string[] = []) {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? chromiumOnPath(),
    args: [
      "--disable-gpu",
      "--disable-quic",
      `--disable-features=${UNWANTED_FEATURES.join()}`,
      ...extraArguments,
    ],
  };
}
