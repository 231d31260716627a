import type { Page } from "@playwright/test";
import { middayZone } from "../apps/server/test/support/midday-zone";
import { expectAccessible, expectNothingClipped } from "./support/accessibility";
import { expect } from "./support/fixtures";
import { button } from "./support/student-steps";
import { expectToPlay, say, test } from "./support/voice";

const SENTENCE = "We like green apples.";
const HALF_RIGHT = "We like football.";
const ALLOWED = { permissions: ["microphone"] };

test.use({
  school: async ({ server }, use) => {
    const sentences: [string, string][] = [
      [SENTENCE, "우리는 초록 사과를 좋아해요."],
      ["Open the door.", "문을 여세요."],
    ];
    await use(await server.make.school({ timeZone: middayZone(), unit: { sentences } }));
  },
});

async function openSpeaking(page: Page) {
  await page.getByRole("button", { name: /Continue: Speaking/ }).click();
  await expect(page.getByTestId("sentence")).toHaveText(SENTENCE);
}

test("check 6: after five takes the record button is disabled and the best score is stored", async ({
  server,
  school,
  openApp,
}) => {
  const assignment = await school.assign({ activityTypes: ["speaking"] });
  const page = await openApp(school.student, ALLOWED);
  const result = page.getByTestId("take-result");
  await openSpeaking(page);

  await say(page, HALF_RIGHT);
  await expect(result).toContainText("Score 50");
  await expect(result.getByRole("mark")).not.toHaveCount(0);
  await expect(page.getByTestId("sentence").getByRole("mark")).toHaveText(["green", "apples"]);
  await say(page, SENTENCE);
  await expect(result).toContainText("Score 100");

  await page.reload();
  await expect(page.getByText("2 of 5 takes used")).toBeVisible();
  await expect(page.getByText(/^Last take: \d+$/)).toBeInViewport({ ratio: 1 });
  await expectToPlay(page, () => button(page, "Play take 1").click());
  for (let take = 3; take <= 5; take++) await say(page, HALF_RIGHT);
  await expect(button(page, "No takes left")).toBeDisabled();

  const attempts = () =>
    server.context.db.selectFrom("attempts").select(["score", "takes"]).execute();
  await expect.poll(attempts).toMatchObject([{ score: 100 }]);
  await page.reload();
  await expect(button(page, "No takes left")).toBeDisabled();
  await expectToPlay(page, () => button(page, "Play take 5").click());
  await expect(button(page, "Submit to teacher")).toBeEnabled();
  await expectAccessible(page);
  await page.setViewportSize({ width: 320, height: 568 });
  await page.addStyleTag({ content: "html { font-size: 200% }" });
  await expectNothingClipped(page);

  await button(page, "Next").click();
  await expect(page.getByTestId("sentence")).toHaveText("Open the door.");
  const { body } = await server.call(school.student, "GET", `/assignments/${assignment.id}`);
  expect(body.activities).toMatchObject([
    { itemsDone: 1, results: [{ score: 100, correct: true }] },
  ]);
  expect((await attempts()).map(({ takes }) => JSON.parse(takes ?? "").length)).toEqual([5]);
});

test("check 7: a denied microphone is explained, and the other activities stay usable", async ({
  server,
  school,
  openApp,
}) => {
  const assignment = await school.assign({ activityTypes: ["composition", "speaking"] });
  const page = await openApp(school.student, { permissions: [] });
  await page.getByTestId("homework-card").click();
  await page.getByTestId("activity-speaking").click();

  await expect(page.getByText("Speaking needs the microphone")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Open settings").click();
  await expect(page.getByRole("dialog")).toContainText("set Microphone to Allow");
  await page.getByRole("dialog").getByRole("button", { name: "Close" }).click();
  await button(page, "Skip").click();
  await expect(page.getByTestId("sentence")).toHaveText("Open the door.");
  await button(page, "Skip").click();

  await page.getByTestId("activity-composition").click();
  await page.getByLabel("Your answer").fill(SENTENCE);
  await button(page, "Check").click();
  await expect(page.getByTestId("feedback")).toContainText("Correct");
  await expect
    .poll(
      async () => (await server.call(school.student, "GET", `/assignments/${assignment.id}`)).body,
    )
    .toMatchObject({ activities: [{ itemsDone: 1 }, { itemsDone: 0, status: "notStarted" }] });

  await button(page, "Back").click();
  await page.getByTestId("activity-speaking").click();
  await expect(button(page, "Open settings")).toBeVisible();
  await page.context().grantPermissions(["microphone"]);
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  await expect(button(page, "Record")).toBeEnabled();
});

test("the microphone opens only for speaking, and silence and being offline cost no take", async ({
  school,
  openApp,
}) => {
  await school.assign({ activityTypes: ["speaking"] });
  const page = await openApp(school.student, ALLOWED);
  const tracks = await page.evaluateHandle(() => {
    const opened: MediaStreamTrack[] = [];
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (wanted) => {
      const stream = await open(wanted);
      opened.push(...stream.getTracks());
      return stream;
    };
    return opened;
  });
  const trackStates = () => tracks.evaluate((opened) => opened.map(({ readyState }) => readyState));
  await openSpeaking(page);
  await expectToPlay(page, () => button(page, "Listen").click());
  expect(await trackStates()).toEqual([]);

  await say(page, "");
  await expect(page.getByText("We didn't hear anything")).toBeVisible();
  await expect(page.getByText("You have 5 takes")).toBeVisible();

  await page.context().setOffline(true);
  await expect(button(page, "Needs connection")).toBeDisabled();
  await expectAccessible(page);
  await page.context().setOffline(false);

  await button(page, "Record").click();
  await expect(page.getByText("Speak now")).toBeVisible();
  expect(await trackStates()).toEqual(["ended", "live"]);
  await button(page, "Back").click();
  await expect.poll(trackStates).toEqual(["ended", "ended"]);
});

test("check 9: only its owner and the class's teacher can play a recording, sent once after a failed upload and a reload", async ({
  server,
  school,
  openApp,
}) => {
  await school.assign({ activityTypes: ["speaking"] });
  const page = await openApp(school.student, { ...ALLOWED, serviceWorkers: "block" });
  const teacherPage = await openApp(school.teacher);
  await openSpeaking(page);
  await say(page, HALF_RIGHT);
  await say(page, SENTENCE);

  await page.route("/recordings", (route) => route.fulfill({ status: 502, json: {} }));
  await page.getByRole("radio", { name: "Take 1" }).click();
  await button(page, "Submit to teacher").click();
  await expect(page.getByRole("radio", { name: "Take 1" })).toContainText("Not sent");
  await button(page, "Next").click();
  await expect(page.getByTestId("sentence")).toHaveText("Open the door.");
  await page.goto("/app/recordings");
  const card = page.getByTestId("recording");
  await expect(card).toContainText("Not sent");
  await expectAccessible(page);

  await page.unroute("/recordings");
  await button(page, "Refresh").click();
  await expect(card).toContainText("Submitted");
  const { body: recordings } = await server.call(school.student, "GET", "/recordings");
  expect(recordings).toMatchObject([{ english: SENTENCE, autoScore: 50 }]);

  const otherTeacher = await server.make.teacher(school.academy);
  await server.make.class(otherTeacher, [school.student]);
  for (const outsider of [school.students[1], otherTeacher]) {
    const { status } = await server.call(
      outsider,
      "GET",
      `/recordings/${recordings[0].id}/playback`,
    );
    expect(status).toBe(403);
  }
  await teacherPage.getByRole("tab", { name: "Review, 1 waiting" }).click();
  await Promise.all(
    [page, teacherPage].map((viewer) => expectToPlay(viewer, () => button(viewer, "Play").click())),
  );
});

test("on a small phone a take is submitted and left, and the teacher passes it", async ({
  server,
  school,
  openApp,
}) => {
  await school.assign({ activityTypes: ["speaking"] });
  const page = await openApp(school.student, { ...ALLOWED, viewport: { width: 375, height: 667 } });
  await openSpeaking(page);
  await say(page, HALF_RIGHT);
  await expect(button(page, "Submit to teacher")).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId("missed-words").getByRole("button")).toHaveText([
    /green/,
    /apples/,
  ]);
  const sound = page.waitForResponse(/\/words\/3\/audio/);
  await page.getByTestId("sentence").getByText("apples").click();
  expect((await sound).status()).toBe(200);
  await expectToPlay(page, () => button(page, "My take").click());

  await button(page, "Submit to teacher").click();
  await expect(page.getByText("Take 1 is with your teacher.")).toBeVisible();
  await page.goBack();
  const attempts = () =>
    server.context.db.selectFrom("attempts").select(["score", "unheard"]).execute();
  await expect.poll(attempts).toEqual([{ score: 50, unheard: 0 }]);

  const teacherPage = await openApp(school.teacher);
  await teacherPage.getByRole("tab", { name: "Review, 1 waiting" }).click();
  await teacherPage.getByRole("button", { name: /^Pass this sentence/ }).click();
  await expect(teacherPage.getByText("Passed with 100")).toBeVisible();
  await expect(teacherPage.getByText("Score not checked")).toBeHidden();
  await expectAccessible(teacherPage);
  expect(await attempts()).toMatchObject([{ score: 100 }]);
  await teacherPage.getByRole("button", { name: /^Undo the pass/ }).click();
  await expect.poll(attempts).toMatchObject([{ score: 50 }]);
});
