import { expect, test } from "./support/fixtures";
import { assign, dayAt } from "./support/homework";
import {
  answerField,
  answerItems,
  backToToday,
  button,
  finishActivity,
  homeworkCard,
  openActivity,
  section,
  syncPill,
  untilDownloaded,
} from "./support/student-steps";

const HOUR = 3_600_000;
const storedKeys = (page) =>
  page.evaluate(async () => {
    const done = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open("english-homework"));
    return done(database.transaction("values").objectStore("values").getAllKeys());
  });

test("Today and the answers keep the server's time, however the phone's clock is set", async ({
  server,
  school,
  openApp,
}) => {
  await assign(server, school, "Due now", dayAt(school, 0));
  const late = await assign(server, school, "Yesterday's", dayAt(school, -1), ["vocab"]);
  const page = await openApp(school.student, {
    prepare: (fresh) => fresh.clock.install({ time: Date.now() - 24 * HOUR }),
  });
  const dueToday = section(page, "Due today").getByTestId("homework-card");
  await expect(dueToday).toHaveText([/Due now/]);
  await untilDownloaded(page, "Yesterday's");
  await page.evaluate(() => navigator.serviceWorker.ready);

  await page.route("/attempts", (route) => route.abort());
  await page.route("/assignments?*", (route) => route.abort());
  await page.context().setOffline(true);
  await page.clock.setSystemTime(Date.now() + 14 * HOUR);
  await page.clock.fastForward("01:00");
  await expect(dueToday).toHaveText([/Due now/]);
  await page.reload();
  await expect(page.locator("#preview")).toHaveCount(0);
  await expect(dueToday).toHaveText([/Due now/]);

  await page.clock.setSystemTime(Date.now() - 48 * HOUR);
  await openActivity(page, "Yesterday's", "Vocabulary");
  await finishActivity(page, [true, true]);
  await backToToday(page);
  await expect(homeworkCard(page, "Yesterday's")).toContainText("Done late");
  await page.unrouteAll();
  await page.context().setOffline(false);
  await expect(syncPill(page)).toContainText("Sent to teacher", { timeout: 40_000 });
  const { body } = await server.call(school.student, "GET", `/assignments/${late.id}`);
  expect(body.activities).toMatchObject([{ status: "done", late: true }]);
});

test("with WebSockets blocked, Today keeps up and says that it is not live", async ({
  server,
  school,
  openApp,
}) => {
  const page = await openApp(school.student, {
    prepare: (fresh) => fresh.routeWebSocket(/socket\.io/, (socket) => socket.close()),
  });
  await expect(page.getByText("No homework today")).toBeVisible();
  await assign(server, school, "By plain HTTP", dayAt(school, 0));
  await expect(homeworkCard(page, "By plain HTTP")).toBeVisible({ timeout: 30_000 });
  await expect(syncPill(page)).toContainText("Not live");
});

test("a missing clip leaves Continue for the activities that need none", async ({
  server,
  school,
  openApp,
}) => {
  const { unit } = await assign(server, school, "Market", dayAt(school, 0), [
    "dictation",
    "composition",
  ]);
  const page = await openApp(school.student, {
    serviceWorkers: "block",
    prepare: (fresh) =>
      fresh.route(`/sentences/${unit.sentences[0].id}/audio*`, (route) =>
        route.fulfill({ status: 404, json: {} }),
      ),
  });
  await expect(homeworkCard(page, "Market")).toContainText("Some sounds not downloaded");
  await page.context().setOffline(true);
  await expect(button(page, "Continue: Composition 1 / 3")).toBeVisible();
});

test("two tabs keep each other's drafts, and an erasure removes all of the child's data", async ({
  server,
  school,
  openApp,
  admin,
}) => {
  const { id } = await assign(server, school, "Market", dayAt(school, 0), [
    "dictation",
    "composition",
  ]);
  const page = await openApp(school.student);
  const other = await page.context().newPage();
  await page.goto(`/app/assignments/${id}/dictation`);
  await other.goto(`/app/assignments/${id}/composition`);
  await answerField(page).fill("in one tab");
  await answerField(other).fill("in the other");
  for (const [tab, typed] of [
    [other, "in the other"],
    [page, "in one tab"],
  ]) {
    await expect(async () => {
      const copy = await page.context().newPage();
      await copy.goto(tab.url());
      await expect(answerField(copy))
        .toHaveValue(typed, { timeout: 5000 })
        .finally(() => copy.close());
    }).toPass();
  }
  await other.close();

  await page.route("/attempts", (route) => route.abort());
  await answerItems(page, ["unsent"]);
  await admin("erase", school.student.loginId, "--yes");
  await expect(page.getByRole("alert")).toHaveText("Account inactive, contact your academy");
  expect(await storedKeys(page)).toEqual([]);
});

test("Today shows as it was left before the app has started, and a tap on it is kept", async ({
  server,
  school,
  openApp,
}) => {
  await assign(server, school, "Market", dayAt(school, 0), ["composition"]);
  const page = await openApp(school.student, { serviceWorkers: "block" });
  await untilDownloaded(page, "Market");
  await expect(button(page, "Past homework")).toBeVisible();

  let startApp = () => {};
  const started = new Promise<void>((resolve) => (startApp = resolve));
  await page.route("**/index-*.js", (route) => started.then(() => route.continue()));
  await page.reload({ waitUntil: "commit" });
  await page.locator("#preview").getByText("Continue: Composition").click();
  startApp();
  await expect(answerField(page)).toBeVisible();
  await expect(page.locator("#preview")).toHaveCount(0);
});
