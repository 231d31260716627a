import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, signIn, test } from "./support/fixtures";

const heading = (page, name) => page.getByRole("heading", { name, exact: true });
const shellKept = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

test("the app contacts no host but our own, and loads in under 1 MB", async ({
  openApp,
  school,
  server,
}) => {
  const hosts = new Set();
  const sizes = new Map();
  const page = await openApp(undefined, {
    async prepare(page) {
      page.on("websocket", (socket) => hosts.add(new URL(socket.url()).host));
      page.context().on("request", (request) => hosts.add(new URL(request.url()).host));
      page
        .context()
        .on("response", (response) =>
          sizes.set(response.url(), Number(response.headers()["content-length"] ?? 0)),
        );
    },
  });
  await shellKept(page);
  await signIn(page, school.teacher);
  for (const name of ["Review", "Assign", "Settings", "Classes"])
    await page.getByRole("tab", { name }).click();
  await expect(page.getByText("Live", { exact: true })).toBeVisible();

  expect([...hosts]).toEqual([new URL(server.url).host]);
  const bytes = [...sizes.values()].reduce((sum, size) => sum + size);
  expect(bytes).toBeGreaterThan(100_000);
  expect(bytes).toBeLessThan(1_000_000);
});

test("the app opens with the server gone, from a cache that holds no API reply", async ({
  openApp,
  school,
  server,
}) => {
  const page = await openApp(school.student);
  await shellKept(page);
  await page.reload();
  await expect(page.getByText("No homework today")).toBeVisible();
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Network.clearBrowserCache");
  await server.stop();

  await page.goto("/app/settings");
  await expect(page.getByText(school.academy.name)).toBeVisible();
  await page.waitForFunction(() => [...document.fonts].some((font) => font.status === "loaded"));
  const cached = await page.evaluate(async () => {
    const cache = await caches.open((await caches.keys())[0]);
    return (await cache.keys()).map((request) => new URL(request.url).pathname);
  });
  expect(cached.filter((path) => !/^\/(_expo|assets)\//.test(path))).toEqual(["/"]);
  await server.start();
});

test("an address opens its screen, and both kinds of Back work", async ({ openApp, school }) => {
  const { id } = await school.assign({ activityTypes: ["composition"] });
  const page = await openApp(school.student);
  await page.goto(`/app/assignments/${id}/composition`);
  await expect(page.getByRole("textbox")).toBeVisible();
  await page.getByRole("button", { name: /^(Back|Close)/ }).click();
  await expect(page).toHaveURL(`/app/assignments/${id}`);
  await page.getByRole("button", { name: "Back" }).click();
  await expect(heading(page, "Today")).toBeVisible();

  await page.getByTestId("homework-card").click();
  await expect(page).toHaveURL(`/app/assignments/${id}`);
  await page.goBack();
  await expect(heading(page, "Today")).toBeVisible();

  await page.goto(`/app/classes/${school.class.id}`);
  await expect(heading(page, "Today")).toBeVisible();
  await page.goto("/app/assignments/unknown");
  await expect(page.getByText("No access")).toBeVisible();
});

const withOwnBuild = test.extend({
  async serverOptions({}, use) {
    const WEB_DIR = mkdtempSync(join(tmpdir(), "web-"));
    const filter = (path) => !/(index\.html|service-worker\.js)\.(br|gz)$/.test(path);
    cpSync(process.env.WEB_DIR || "dist/web", WEB_DIR, { recursive: true, filter });
    await use({ env: { WEB_DIR } });
    rmSync(WEB_DIR, { recursive: true });
  },
});

withOwnBuild(
  "a new build takes over by itself, once it has arrived whole and nothing is under way",
  async ({ openApp, serverOptions }) => {
    function edit(name, from, to) {
      const file = join(serverOptions.env.WEB_DIR, name);
      writeFileSync(file, readFileSync(file, "utf8").replace(from, to));
    }
    function release(name) {
      edit("index.html", /<body[^>]*>/, `<body id="${name}">`);
      edit("service-worker.js", /id:"\w+"/, `id:"${name}"`);
    }
    const page = await openApp();
    await shellKept(page);
    const body = page.locator("body");
    const loginId = page.getByLabel("ID", { exact: true });
    const comeBack = () =>
      page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
    const update = () =>
      page.evaluate(async () => {
        const registration = await navigator.serviceWorker.ready;
        await registration.update();
        const worker = registration.installing ?? registration.waiting;
        while (worker && !["activated", "redundant"].includes(worker.state)) {
          await new Promise((resolve) => (worker.onstatechange = resolve));
        }
      });

    edit("service-worker.js", "files:[", 'files:["/_expo/missing.js",');
    release("Second");
    await update();
    await page.reload();
    await expect(body).toHaveId("");

    await loginId.fill("mi");
    edit("service-worker.js", '"/_expo/missing.js",', "");
    await expect(async () => {
      await update();
      expect(
        await page.evaluate(() => caches.match("/", { cacheName: "app-Second" })),
      ).toBeTruthy();
    }).toPass();
    await expect(loginId).toHaveValue("mi");
    await loginId.clear();
    await comeBack();
    await expect(body).toHaveId("Second");

    // A page of 0.1.0, known by its cache's name, does nothing itself: the worker reloads it.
    await loginId.fill("mi");
    await page.evaluate(() => caches.open("shell-old"));
    release("Third");
    await comeBack();
    await expect(body).toHaveId("Third");
  },
);

test("Today shows before the app has started, but not for the next day or after sign-out", async ({
  openApp,
  school,
}) => {
  await school.assign();
  const page = await openApp(school.student, { serviceWorkers: "block" });
  const card = page.getByTestId("homework-card");
  async function reopen({ withApp }) {
    await page.unrouteAll();
    if (!withApp) await page.route("**/index-*.js", (route) => route.abort());
    await page.goto("/");
  }
  await expect(card).toBeVisible();
  await reopen({ withApp: false });
  await expect(card).toContainText("Rainy Days");

  await page.clock.setSystemTime(Date.now() + 13 * 3_600_000);
  await reopen({ withApp: false });
  await expect(card).toHaveCount(0);

  await page.clock.setSystemTime(Date.now());
  await reopen({ withApp: true });
  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByRole("button", { name: "Sign out" }).click();
  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain("Rainy Days");
});
