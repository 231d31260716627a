import { expectAccessible, expectNothingClipped } from "./support/accessibility";
import { expect, test } from "./support/fixtures";
import {
  answerField,
  answerItem,
  answerItems,
  backToToday,
  button,
  feedback,
  finishActivity,
  nextItem,
  openActivity,
  syncPill,
  untilDownloaded,
} from "./support/student-steps";

const TITLE = "Rainy Days";
const small = { viewport: { width: 320, height: 568 } };

const stored = (server, table) => server.context.db.selectFrom(table).selectAll().execute();
const prompt = (page) => page.getByTestId("prompt");

test("check 3: one right blank of two scores 50, and the model answer is shown", async ({
  school,
  openApp,
}) => {
  await school.assign({ activityTypes: ["fillBlank"] });
  const page = await openApp(school.student, small);
  await openActivity(page, TITLE, "Fill-blank");
  await answerItems(page, [["raining"]]);

  await expect(page.getByLabel("Blank 1")).toBeFocused();
  await page.keyboard.type("like\ncoffee");
  await page.keyboard.down("Enter");
  await expect(feedback(page)).toBeVisible();
  // The key is still held, so this is a repeat, which must not dismiss the feedback.
  await page.keyboard.down("Enter");
  await page.keyboard.up("Enter");
  await expect(feedback(page)).toContainText(/Incorrect.*Score 50/);
  await expect(page.getByTestId("model-answer")).toHaveText("I like green tea.");
  await expect(page.getByTestId("model-answer").getByRole("mark")).toHaveText(["tea"]);
  await expectAccessible(page);
  await expectNothingClipped(page);
  await expect(button(page, "Next")).toBeEnabled();
  await page.keyboard.press("Enter");
  await expect(page.getByTestId("position")).toHaveText("3 / 3");
});

test("check 4: a missing apostrophe scores 50 and is incorrect; with it, the answer is correct", async ({
  server,
  school,
  openApp,
}) => {
  await school.assign();
  const page = await openApp(school.student, small);
  await openActivity(page, TITLE, "Dictation");
  await answerItem(page, "its raining");
  await expect(feedback(page)).toContainText(/Incorrect.*Score 50/);
  await expectAccessible(page);
  await nextItem(page);
  await finishActivity(page, ["I like green tea", "we walk to school every day"]);
  await expect(page.getByLabel("Score: 83")).toBeVisible();
  await expect(page.getByRole("region", { name: "Wrong items" })).toContainText("It's raining.");
  await expectAccessible(page);
  await expectNothingClipped(page);

  await button(page, "Practise wrong items again").click();
  await answerItem(page, "it's raining");
  await expect(feedback(page)).toContainText(/Correct.*Score 100/);
  await nextItem(page);
  await expect(page.getByLabel("Score: 83")).toBeVisible();
  await expect(syncPill(page)).toContainText("Sent to teacher");
  expect(await stored(server, "attempts")).toHaveLength(4);
  expect(await stored(server, "progress")).toMatchObject([{ score: 83, status: "done" }]);
});

test("check 8: three answers made offline survive a restart, and upload once and in order", async ({
  server,
  school,
  openApp,
}) => {
  await school.assign();
  const page = await openApp(school.student);
  const context = page.context();
  await untilDownloaded(page, TITLE);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await context.setOffline(true);

  await button(page, "Continue: Dictation 1 / 3").click();
  await button(page, "Play").click();
  await expect(page.getByText("2 plays left")).toBeVisible();
  await expect(button(page, "Play")).toBeEnabled();
  await finishActivity(page, ["first", "second", "third"]);
  await backToToday(page);
  await page.close();

  const reopened = await context.newPage();
  await reopened.goto("/");
  await expect(syncPill(reopened)).toContainText("Offline · 3 saved here");
  await expect(reopened.getByText("All done for today")).toBeVisible();
  expect(await stored(server, "attempts")).toEqual([]);

  await context.setOffline(false);
  await expect(syncPill(reopened)).toContainText("Sent to teacher");
  expect(await stored(server, "attempts")).toHaveLength(3);
  expect(await stored(server, "progress")).toHaveLength(1);
  const { body } = await server.call(school.student, "GET", "/assignments");
  expect(body[0].activities).toMatchObject([
    { itemsDone: 3, results: school.unit.sentences.map(({ id }) => ({ itemId: id })) },
  ]);
});

test("a double tap on Check, whose reply is then lost, makes one attempt", async ({
  server,
  school,
  openApp,
}) => {
  await school.assign({ activityTypes: ["composition"] });
  const page = await openApp(school.student, { serviceWorkers: "block" });
  const sent = [];
  await page.route("/attempts", async (route) => {
    if (sent.push(route.request().postDataJSON().attempts) > 1) return route.continue();
    await route.fetch();
    await route.abort();
  });
  await button(page, /^Continue/).click();
  await answerField(page).fill("It's raining.");
  await button(page, "Check").evaluate((check) => [check.click(), check.click()]);
  await expect(feedback(page)).toContainText("Correct");

  await backToToday(page);
  await expect(syncPill(page)).toContainText("Sent to teacher");
  expect(sent).toEqual([[sent[0][0]], [sent[0][0]]]);
  expect(await stored(server, "attempts")).toHaveLength(1);
});

test("unknown words come back until known, in the same order after a reload or a kill", async ({
  school,
  openApp,
}) => {
  await school.assign({ activityTypes: ["vocab"] });
  const first = await openApp(school.student, small);
  await button(first, /^Continue/).click();
  await prompt(first).click();
  await expect(prompt(first)).toHaveText("비");
  await expect(prompt(first)).toHaveCSS("word-break", "keep-all");
  await expectAccessible(first);
  await answerItem(first, false);
  await expect(feedback(first)).toContainText("Not yet");
  await expectAccessible(first);
  await nextItem(first);
  await answerItems(first, [false, false]);
  await expect(prompt(first)).toHaveText("umbrella");
  await first.reload();
  await expect(prompt(first)).toHaveText("umbrella");
  await first.close();

  const page = await first.context().newPage();
  await page.goto("/");
  await expect(prompt(page)).toHaveText("umbrella");
  await finishActivity(page, [true, true]);
  await expect(page.getByLabel("Score: 0")).toBeVisible();
  await button(page, "Back to homework").click();
  await expect(page.getByTestId("activity-vocab")).toContainText(/2 \/ 2.*Done/);
  await expectAccessible(page);
  await button(page, "Back").click();
  await expect(page).toHaveURL(/\/app\/today$/);
});
