import { expect, type Page } from "@playwright/test";

type ActivityName = "Vocabulary" | "Fill-blank" | "Dictation" | "Composition" | "Speaking";

/** `true` or `false` for a word known or not, a list for blanks, and text for a whole sentence. */
export type Answer = boolean | string | string[];

/** On Today, the name of Continue goes on to name the homework. */
export const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: !String(name).startsWith("Continue:") });
export const section = (page: Page, name: "Due today" | "Overdue" | "Upcoming") =>
  page.getByRole("region", { name });
export const homeworkCard = (page: Page, title: string) =>
  page.getByTestId("homework-card").filter({ hasText: title });
export const syncPill = (page: Page) => page.getByTestId("sync-pill").filter({ visible: true });
export const feedback = (page: Page) => page.getByTestId("feedback");
export const answerField = (page: Page) => page.getByLabel("Your answer", { exact: true });

/** From Assignment Detail. */
async function pickActivity(page: Page, activity: ActivityName) {
  await button(page, new RegExp(`^${activity}`)).click();
}

/** From Today. */
export async function openActivity(page: Page, title: string, activity: ActivityName) {
  await homeworkCard(page, title).click();
  await pickActivity(page, activity);
}

/** Answers the item on show, and waits for its feedback. */
export async function answerItem(page: Page, answer: Answer) {
  if (typeof answer === "boolean") {
    await button(page, answer ? "Knew it" : "Didn't know").click();
  } else {
    if (typeof answer === "string") await answerField(page).fill(answer);
    else
      for (const [index, word] of answer.entries())
        await page.getByLabel(`Blank ${index + 1}`, { exact: true }).fill(word);
    await button(page, "Check").click();
  }
  await expect(feedback(page)).toBeVisible();
}

export async function nextItem(page: Page) {
  await button(page, "Next").click();
  await expect(feedback(page)).toBeHidden();
}

export async function answerItems(page: Page, answers: Answer[]) {
  for (const answer of answers) {
    await answerItem(page, answer);
    await nextItem(page);
  }
}

/** Answers every item that is left, and waits for the Result screen. */
export async function finishActivity(page: Page, answers: Answer[]) {
  await answerItems(page, answers);
  await expect(page.getByRole("heading", { name: "Result" })).toBeVisible();
}

/** From the player or Result. */
export async function backToToday(page: Page) {
  await button(page, "Back").click();
  await expect(page.getByRole("heading", { name: "Activities" })).toBeVisible();
  await button(page, "Back").click();
  await expect(page.getByRole("heading", { name: "Today", exact: true })).toBeVisible();
}

/** Waits until the homework can be done offline. */
export async function untilDownloaded(page: Page, title: string) {
  await expect(homeworkCard(page, title)).toBeVisible();
  await expect(homeworkCard(page, title)).not.toContainText(/download/i);
}
