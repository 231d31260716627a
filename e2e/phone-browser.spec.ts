import { transformSync } from "esbuild";
import { readFileSync } from "node:fs";
import { extname } from "node:path";
import app from "../apps/mobile/package.json" with { type: "json" };
import { filesUnder } from "../scripts/files";
import { expect } from "./support/fixtures";
import { say, test } from "./support/voice";

const PHONE = { viewport: { width: 375, height: 667 }, isMobile: true, hasTouch: true };
const ABOVE_KEYS = 380;

/** As Safari does: the page keeps its size, and only the visual viewport shrinks. */
function addOverlaidKeyboard() {
  const viewport = Object.assign(new EventTarget(), {
    width: 375,
    height: 667,
    scale: 1,
    pageTop: 0,
  });
  Object.defineProperty(window, "visualViewport", { value: viewport });
  window.setVisibleHeight = (height) => {
    viewport.height = height;
    viewport.dispatchEvent(new Event("resize"));
  };
}

/** As Safari does: an element may play only if a tap has once started or loaded it. */
function requireTapForSound() {
  const unlocked = new WeakSet();
  const isInTap = () => ["click", "touchend", "pointerup", "keydown"].includes(window.event?.type);
  const { play, load } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.load = function () {
    if (isInTap()) unlocked.add(this);
    load.call(this);
  };
  HTMLMediaElement.prototype.play = function () {
    if (isInTap()) unlocked.add(this);
    if (!unlocked.has(this)) return Promise.reject(new DOMException("", "NotAllowedError"));
    return play.call(this);
  };
}

/** As WebKit on Linux does: the microphone has no rate, and so can be recorded only as Opus. */
function recordOnlyOpus() {
  Object.defineProperty(navigator, "vendor", { value: "Apple Computer, Inc." });
  MediaStreamTrack.prototype.getSettings = () => ({ sampleRate: 0 });
  const { start } = MediaRecorder.prototype;
  MediaRecorder.prototype.start = function () {
    if (!this.mimeType.includes("opus")) throw new DOMException("", "NotSupportedError");
    start.call(this);
  };
}

test("with Safari's keyboard and sound rules, each typed activity can be heard and checked", async ({
  school,
  openApp,
}) => {
  const activityTypes = ["dictation", "fillBlank", "composition"];
  const { id } = await school.assign({ activityTypes });
  const page = await openApp(school.student, {
    ...PHONE,
    prepare: async (opening) => {
      await opening.addInitScript(addOverlaidKeyboard);
      await opening.addInitScript(requireTapForSound);
    },
  });
  const bottomOf = async (part) => ((box) => box.y + box.height)(await part.boundingBox());
  const [check, next] = ["Check", "Next"].map((name) => page.getByRole("button", { name }));
  const field = page.getByRole("textbox");

  for (const activityType of activityTypes) {
    await page.goto(`/app/assignments/${id}/${activityType}`);
    if (activityType === "dictation") {
      await page.getByRole("button", { name: /^Play/ }).first().tap();
      await expect(page.getByText("2 plays left")).toBeVisible();
    }
    await field.fill("raining hard");
    await page.evaluate((height) => window.setVisibleHeight(height), ABOVE_KEYS);
    await expect(field).toBeInViewport({ ratio: 0.9 });
    for (const part of [field, check]) expect(await bottomOf(part)).toBeLessThanOrEqual(ABOVE_KEYS);
    await check.tap();
    for (const part of [page.getByTestId("feedback"), next])
      expect(await bottomOf(part)).toBeLessThanOrEqual(ABOVE_KEYS);
    await page.evaluate(() => window.setVisibleHeight(667));
    expect(await bottomOf(next)).toBeGreaterThan(600);
  }
});

test("the app can be installed, and records with no permissions API", async ({
  school,
  openApp,
}) => {
  const { id } = await school.assign({ activityTypes: ["speaking"] });
  const page = await openApp(school.student, {
    ...PHONE,
    permissions: ["microphone"],
    async prepare(opening) {
      await opening.addInitScript(recordOnlyOpus);
      await opening.addInitScript(() => {
        delete Navigator.prototype.permissions;
        navigator.storage.persist = async () => (window.askedToPersist = true);
      });
    },
  });
  await page.getByRole("tab", { name: "Settings" }).tap();
  await expect(page.getByText("Not asked yet")).toBeVisible();
  await page.getByRole("button", { name: "Add to the home screen" }).tap();
  await expect(page.getByText(/tap Share/)).toBeVisible();
  expect(await page.evaluate(() => window.askedToPersist)).toBe(true);

  const devTools = await page.context().newCDPSession(page);
  const { errors, data } = await devTools.send("Page.getAppManifest");
  const { display, icons } = JSON.parse(data);
  expect([errors, display]).toEqual([[], "standalone"]);
  for (const { src } of icons) expect((await page.request.get(src)).status()).toBe(200);

  await page.goto(`/app/assignments/${id}/speaking`);
  // A tap that comes before the browser has granted the microphone only asks for it again.
  await expect(() => say(page, "It's raining.")).toPass();
  await expect(page.getByTestId("take-result")).toContainText("Score 100");
});

test("the built scripts and styles use no syntax that the oldest stated browsers lack", () => {
  const oldest = app.browserslist.map((browser) => browser.replace(/(_saf)? /, ""));
  // All of them have these, but esbuild would rewrite them for some corner case.
  const supported = { destructuring: true, "regexp-unicode-property-escapes": true };
  const files = filesUnder("dist/web").filter((file) => /\.(js|css)$/.test(file));
  const needsRewriting = (file) => {
    const [source, loader] = [readFileSync(file, "utf8"), extname(file).slice(1)];
    const written = (target) => transformSync(source, { loader, target, supported }).code;
    return written(oldest) !== written("esnext") || /\(\?<[=!]/.test(source);
  };
  expect(files.length).toBeGreaterThan(5);
  expect(files.filter(needsRewriting)).toEqual([]);
});

test("the app and the console open where the system names no real language", async ({
  openApp,
}) => {
  const page = await openApp(undefined, {
    prepare: (opening) =>
      opening.addInitScript(() =>
        Object.defineProperties(navigator, {
          language: { value: "C" },
          languages: { value: ["C"] },
        }),
      ),
  });
  for (const path of ["/", "/admin"]) {
    await page.goto(path);
    await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();
  }
});
