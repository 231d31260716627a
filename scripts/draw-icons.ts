// Redraws the app's icons and splash image: npx tsx scripts/draw-icons.ts
import { chromium } from "@playwright/test";
import { join } from "node:path";
import { palettes } from "../apps/mobile/src/constants/theme";
import { chromiumOptions } from "./chromium";
import { APP_FOLDER } from "./expo";

const { background, track, accent, foreground } = palettes.dark;

const PAGE = "M-3 -11C-8 -15 -14 -16 -21 -15V12C-14 11 -8 12 -3 16Z";

/** An open book inside the progress ring of Today, 100 units across. */
const MARK = `
  <circle r="44" fill="none" stroke="${track}" stroke-width="10"/>
  <path d="M0 -44A44 44 0 1 1 -44 0" fill="none" stroke="${accent}" stroke-width="10" stroke-linecap="round"/>
  <g fill="${foreground}" stroke="${foreground}" stroke-width="3" stroke-linejoin="round">
    <path d="${PAGE}"/><path d="${PAGE}" transform="scale(-1 1)"/>
  </g>`;

const ground = (radius: number) =>
  `<rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="${background}"/>`;

const IMAGES = [
  { file: "assets/icon.png", pixels: 1024, scale: 0.72, behind: ground(0) },
  // Android masks all but the middle 61%.
  { file: "assets/adaptive-icon.png", pixels: 1024, scale: 0.5, behind: "" },
  { file: "assets/splash.png", pixels: 512, scale: 1, behind: "" },
  { file: "assets/favicon.png", pixels: 96, scale: 0.86, behind: ground(22) },
  // For a home screen, which may mask them to a circle.
  { file: "public/icon-192.png", pixels: 192, scale: 0.72, behind: ground(0) },
  { file: "public/icon-512.png", pixels: 512, scale: 0.72, behind: ground(0) },
];

const browser = await chromium.launch(chromiumOptions());
for (const { file, pixels, scale, behind } of IMAGES) {
  const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
  await page.setContent(
    `<svg viewBox="-50 -50 100 100" style="position:fixed;inset:0">${behind}<g transform="scale(${scale})">${MARK}</g></svg>`,
  );
  await page.screenshot({ path: join(APP_FOLDER, file), omitBackground: true });
}
await browser.close();
