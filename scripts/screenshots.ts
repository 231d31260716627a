// Photographs the running demo for the README.
import { chromium, type BrowserContextOptions, type Page } from "@playwright/test";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import {
  SAMPLE_PASSWORD,
  SAMPLE_TEACHER,
  SHOWCASE_STUDENT,
} from "../apps/server/src/demo/sample-timetable";
import { middayZone } from "../apps/server/test/support/midday-zone";
import { spawnServer } from "../apps/server/test/support/processes";
import { chromiumOptions } from "./chromium";
import { signedInState } from "./signed-in";

const PHONE = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2 };

const dataDir = mkdtempSync(join(tmpdir(), "homework-screenshots-"));
const demo = await spawnServer({}, ["demo", "--data-dir", dataDir, "--time-zone", middayZone()]);
const browser = await chromium.launch(chromiumOptions());

async function open(loginId: string, colorScheme: BrowserContextOptions["colorScheme"]) {
  const storageState = await signedInState(demo.url, { loginId, password: SAMPLE_PASSWORD });
  const page = await browser.newPage({ ...PHONE, colorScheme, storageState });
  await page.goto(demo.url);
  return page;
}

async function photograph(page: Page, name: string, onceShown: RegExp) {
  await page.getByText(onceShown).filter({ visible: true }).first().waitFor();
  await page.getByText("Downloading").first().waitFor({ state: "detached" });
  await page.mouse.move(0, 0);
  await page.screenshot({ path: `docs/screenshots/${name}.png`, animations: "disabled" });
}

try {
  await photograph(await open(SHOWCASE_STUDENT, "light"), "today", /^Continue/);
  const teacher = await open(SAMPLE_TEACHER, "dark");
  await photograph(teacher, "classes", /^Live$/);
  await teacher.emulateMedia({ colorScheme: "light" });
  await teacher.getByText("Maple", { exact: true }).click();
  await photograph(teacher, "class", /Only speaking left/);
  await teacher.emulateMedia({ colorScheme: "dark" });
  await teacher.getByText("Most missed").click();
  await photograph(teacher, "most-missed", /of \d+ wrong/);
} finally {
  await browser.close();
  await demo.stop();
  rmSync(dataDir, { recursive: true, force: true });
}
