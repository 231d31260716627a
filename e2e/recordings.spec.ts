import type { Page } from "@playwright/test";
import { synthesise } from "../apps/server/test/support/audio/synthesise";
import { reviewRecording } from "../apps/server/src/recordings/review-recording";
import { makePlayable } from "../apps/server/src/audio/make-playable";
import { submitRecording } from "../apps/server/src/recordings/submit-recording";
import { expectAccessible, expectNothingClipped } from "./support/accessibility";
import { expect, test as base } from "./support/fixtures";

const COMMENT = "Clear and steady. <b>Mind</b> the “ing” sound.";

const test = base.extend<{ submit(sentenceIndex: number): ReturnType<typeof submitRecording> }>({
  async submit({ server, school }, use) {
    const assignment = await school.assign({ activityTypes: ["speaking"] });
    await use(async (index) => {
      const { id, english } = school.unit.sentences[index];
      const fields = {
        assignmentId: assignment.id,
        sentenceId: id,
        autoScore: 100,
      };
      const take = { ...fields, audio: await synthesise(english) };
      return submitRecording(server.context, school.student, take, (audio) =>
        makePlayable(audio, 25),
      );
    });
  },
});

const cardOf = (page: Page, sentence: string) =>
  page.getByTestId("recording").filter({ hasText: sentence });

test("check 10: the student sees Reviewed and the teacher's comment", async ({
  school,
  submit,
  openApp,
}) => {
  await submit(0);
  const student = await openApp(school.student);
  const teacher = await openApp(school.teacher);
  await teacher.getByRole("tab", { name: "Review, 1 waiting" }).click();
  await teacher.getByLabel("Comment for").fill(COMMENT);
  await expectAccessible(teacher);
  await teacher.getByRole("button", { name: "Mark reviewed" }).click();
  await expect(teacher.getByText("Nothing to review")).toBeVisible();
  await expect(teacher.getByRole("tab", { name: "Review", exact: true })).toBeVisible();
  await expectAccessible(teacher);

  const newComments = student.getByRole("button", { name: "1 new comment" });
  await newComments.click();
  const card = cardOf(student, "It's raining.");
  await expect(card).toContainText("Reviewed");
  await expect(card).toContainText(`New comment${COMMENT}`);
  await expectAccessible(student);

  await student.getByRole("tab", { name: "Today" }).click();
  await expect(student.getByRole("heading", { name: "Due today" })).toBeVisible();
  await expect(newComments).toBeHidden();
  await student.getByRole("tab", { name: "Recordings" }).click();
  await expect(card).toContainText(`Your teacher says${COMMENT}`);
});

test("a typed comment outlasts a new arrival, a failed save and a reload", async ({
  server,
  school,
  submit,
  openApp,
}) => {
  const { id } = await submit(0);
  const page = await openApp(school.teacher, { viewport: { width: 320, height: 568 } });
  await page.getByRole("tab", { name: /^Review\b/ }).click();
  const card = cardOf(page, "It's raining.");
  await card.getByLabel("Comment for").fill(COMMENT);

  await submit(2);
  await expect(page.getByText("2 recordings waiting")).toBeVisible();
  await expect(card.getByLabel("Comment for")).toBeFocused();

  await page.context().setOffline(true);
  await card.getByRole("button", { name: "Mark reviewed" }).click();
  await expect(card.getByRole("alert")).toContainText("Not saved");
  await expectAccessible(page);
  await expectNothingClipped(page);
  await page.context().setOffline(false);

  await page.reload();
  await card.getByRole("button", { name: "Mark reviewed" }).click();
  await expect(card).toBeHidden();
  await expect(page.getByText("1 recording waiting")).toBeVisible();
  expect((await server.call(school.student, "GET", `/recordings/${id}`)).body.comment).toBe(
    COMMENT,
  );
});

test("My Recordings: offline with no copy, empty, live, and offline with one", async ({
  server,
  school,
  submit,
  openApp,
}) => {
  const page = await openApp(school.student);
  const tab = page.getByRole("tab", { name: "Recordings" });
  await tab.waitFor();
  await page.context().setOffline(true);
  await tab.click();
  // Today, hidden behind it, may say the same.
  await expect(page.getByRole("main").getByText("You are offline", { exact: true })).toBeVisible();
  await expect(page.getByText("No recordings yet")).toBeHidden();
  await expectAccessible(page);

  await page.context().setOffline(false);
  await expect(page.getByText("No recordings yet")).toBeVisible();
  await expectAccessible(page);

  const { id } = await submit(1);
  const card = cardOf(page, "I like green tea.");
  await expect(card).toContainText("Submitted");
  await reviewRecording(server.context, school.teacher, id, {
    status: "reviewed",
    comment: COMMENT,
  });
  await expect(card).toContainText(COMMENT);

  await page.context().setOffline(true);
  await page.getByRole("button", { name: "Refresh" }).click();
  await expect(page.getByRole("alert").filter({ hasText: "You are offline" })).toBeVisible();
  await card.getByRole("button", { name: "Play" }).click();
  await expect(card).toContainText("The sound didn't play");
  await expectAccessible(page);
});

test("a queue takes one tap for each recording, and a sent comment can be put right", async ({
  server,
  school,
  submit,
  openApp,
}) => {
  const recordings = [await submit(0), await submit(1), await submit(2)];
  const other = await server.make.class(school.teacher, [], "Zelkova");
  const page = await openApp(school.teacher);
  await page.getByRole("tab", { name: /^Review\b/ }).click();
  const cards = page.getByTestId("recording");
  const chooseClass = page.getByRole("button", { name: "Choose a class" });
  await chooseClass.click();
  await page.getByRole("radio", { name: other.name }).click();
  await expect(page.getByText("Nothing to review")).toBeVisible();
  await chooseClass.click();
  await page.getByRole("radio", { name: school.class.name }).click();

  await cards.first().getByRole("button", { name: "Play" }).click();
  await cards.first().getByLabel("Comment for").fill("Well read");
  for (const [index, button] of ["Mark reviewed", "Well read"].entries()) {
    const nextPlays = page.waitForRequest(`**/recordings/${recordings[index + 1].id}/playback`);
    await cards.first().getByRole("button", { name: button }).click();
    await nextPlays;
    await expect(cards).toHaveCount(2 - index);
  }
  await expectAccessible(page);

  await page.getByRole("tab", { name: "Reviewed" }).click();
  await expect(cards).toHaveText([/Well read/, /Well read/]);
  await cards.first().getByRole("button", { name: "Change comment" }).click();
  await cards.first().getByLabel("Comment for").fill("A little slower");
  await cards.first().getByRole("button", { name: "Save comment" }).click();
  await expect(cards.first().getByRole("button", { name: "Change comment" })).toBeVisible();
  const { body } = await server.call(school.student, "GET", `/recordings/${recordings[1].id}`);
  expect(body.comment).toBe("A little slower");
});
