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

const TITLE = "Marks";
const small = { viewport: { width: 320, height: 568 } };
const marks = (page, testId) => page.getByTestId(testId).getByRole("mark");

async function assign(server, school, choices) {
  const unit = await server.make.unit(school.academy, {
    textbook: "Marking",
    title: TITLE,
    words: [
      ["colour", "색"],
      ["rain", "비"],
      ["big", "큰"],
      ["tea", "차"],
    ],
    sentences: [
      ["Yes, I have [two] cats.", "네, 고양이 두 마리가 있어요."],
      ["My birthday is [May] 5.", "내 생일은 5월 5일이에요."],
    ],
  });
  await server.make.assignment(school.teacher, school.class, unit, choices);
}

test("feedback marks what differs, and agrees with the score", async ({
  server,
  school,
  openApp,
}) => {
  await assign(server, school, { activityTypes: ["fillBlank", "dictation", "composition"] });
  const page = await openApp(school.student, small);
  await openActivity(page, TITLE, "Fill-blank");
  await page.getByLabel("Blank 1", { exact: true }).fill("2");
  await button(page, "Check").click();
  await expect(page.getByRole("alert")).toHaveText("Write the number in letters.");
  await finishActivity(page, [["two"], ["may"]]);
  await expect(page.getByLabel("Score: 100")).toBeVisible();

  await button(page, /^Continue/).click();
  await answerField(page).fill("Yes, I don't have two");
  // The second Enter comes the moment that the feedback does.
  await page.evaluate(() => {
    const field = document.activeElement!;
    const enter = () =>
      field.dispatchEvent(new KeyboardEvent("keydown", { key: "Enter", bubbles: true }));
    new MutationObserver((_, watch) => {
      if (!document.querySelector("[data-testid=feedback]")) return;
      watch.disconnect();
      enter();
    }).observe(document.body, { childList: true, subtree: true });
    enter();
  });
  await expect(button(page, "Next")).toBeEnabled();
  await expect(feedback(page)).toContainText(/Incorrect.*Score 60/);
  await expect(marks(page, "model-answer")).toHaveText(["cats"]);
  await expect(marks(page, "written")).toHaveText(["don't"]);
  await nextItem(page);
  await finishActivity(page, ["my birthday is may fifth"]);
  await expect(page.getByLabel("Score: 80")).toBeVisible();

  await button(page, /^Continue/).click();
  await answerItem(page, "Yes I have 2 cats");
  await expect(feedback(page)).toContainText(
    /Every word is right.*Score 100.*Check the punctuation/,
  );
  await expect(marks(page, "model-answer")).toHaveText(["Yes,"]);
  await nextItem(page);
  await answerItem(page, "My birthday is on May 5th.");
  await expect(feedback(page)).toContainText(
    /Different from the book.*Score 80.*Your teacher will see/,
  );
  await expectAccessible(page);
  await expectNothingClipped(page);
  await nextItem(page);
  await expect(page.getByText("So close!")).toBeVisible();
  await expect(page.getByText(/0 of 2 right.*2 nearly right/)).toBeVisible();
});

test("a dictation whose clip can't load is skipped, and done later", async ({
  server,
  school,
  openApp,
}) => {
  await assign(server, school, { activityTypes: ["dictation"] });
  const prepare = (page) => page.route("**/audio*", (route) => route.abort());
  const page = await openApp(school.student, { serviceWorkers: "block", prepare });
  await button(page, /^Continue/).click();
  await button(page, "Play").click();
  await button(page, "Skip for now").click();
  await answerItems(page, ["My birthday is May 5."]);
  await expect(page.getByTestId("activity-dictation")).toContainText("1 / 2");

  await page.unrouteAll();
  await button(page, /^Dictation/).click();
  await button(page, "Play").click();
  await expect(page.getByText("2 plays left")).toBeVisible();
  await finishActivity(page, ["Yes, I have two cats."]);
  await expect(page.getByLabel("Score: 100")).toBeVisible();
});

const choose = (page, meaning) => button(page, meaning).click();
for (const [vocabMode, give, wrong, right] of [
  ["choose", choose, "비", ["비", "큰", "차", "색"]],
  ["spell", answerItem, "culer", ["rain", "big", "tea", "color"]],
] as const) {
  test(`a vocabulary test (${vocabMode}) works offline, and asks a missed word again`, async ({
    server,
    school,
    openApp,
  }) => {
    await assign(server, school, { activityTypes: ["vocab"], vocabMode });
    const page = await openApp(school.student, small);
    await untilDownloaded(page, TITLE);
    await page.evaluate(() => navigator.serviceWorker.ready);
    await page.context().setOffline(true);

    await button(page, /^Continue/).click();
    await give(page, wrong);
    await expect(feedback(page)).toContainText("Not yet");
    await expectAccessible(page);
    await expectNothingClipped(page);
    for (const answer of right) {
      await nextItem(page);
      await give(page, answer);
      await expect(feedback(page)).toContainText("Correct");
    }
    await nextItem(page);
    await expect(page.getByLabel("Score: 75")).toBeVisible();

    await backToToday(page);
    await page.context().setOffline(false);
    await expect(syncPill(page)).toContainText("Sent to teacher");
    const { body } = await server.call(school.student, "GET", "/assignments");
    expect(body[0].activities).toMatchObject([{ status: "done", score: 75 }]);
  });
}
