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
const A4 = { width: 794, height: 1123 };
const SAMPLE_COMMENT = "Mina works steadily. Please read the sentences above aloud with her.";

const dataDir = mkdtempSync(join(tmpdir(), "homework-screenshots-"));
const demo = await spawnServer({}, ["demo", "--data-dir", dataDir, "--time-zone", middayZone()]);
const browser = await chromium.launch(chromiumOptions());

async function open(
  loginId: string,
  colorScheme: BrowserContextOptions["colorScheme"],
  locale = "en-GB",
) {
  const storageState = await signedInState(demo.url, { loginId, password: SAMPLE_PASSWORD });
  const page = await browser.newPage({ ...PHONE, colorScheme, locale, storageState });
  await page.goto(demo.url);
  return page;
}

async function photograph(page: Page, name: string, onceShown: RegExp) {
  await page.getByText(onceShown).filter({ visible: true }).first().waitFor();
  await page.waitForLoadState("networkidle");
  await page.getByText("Downloading").first().waitFor({ state: "detached" });
  await page.mouse.move(0, 0);
  await page.screenshot({ path: `docs/screenshots/${name}.png`, animations: "disabled" });
}

async function photographParentReport(teacher: Page) {
  await teacher.evaluate(() => void (window.print = () => {}));
  await teacher.getByRole("button", { name: "Class options" }).click();
  await teacher.getByRole("button", { name: "Parent reports" }).click();
  await teacher.getByLabel(/^Comment for parents: Mina/).fill(SAMPLE_COMMENT);
  await teacher.getByRole("button", { name: /^Report for Mina/ }).click();
  await teacher.locator("#printed-pages .page").waitFor({ state: "attached" });
  await teacher.setViewportSize(A4);
  await teacher.emulateMedia({ media: "print", colorScheme: "light" });
  await teacher.screenshot({ path: "docs/screenshots/parent-report.png", scale: "css" });
}

try {
  await photograph(await open(SHOWCASE_STUDENT, "light"), "today", /^Continue/);
  await photograph(await open(SHOWCASE_STUDENT, "dark", "ko-KR"), "today-korean", /^이어/);
  const teacher = await open(SAMPLE_TEACHER, "light");
  await teacher.getByText("Maple", { exact: true }).click();
  await photograph(teacher, "class", /Only speaking left/);
  await photographParentReport(teacher);
} finally {
  await browser.close();
  await demo.stop();
  rmSync(dataDir, { recursive: true, force: true });
}
