import { expect, type Page } from "@playwright/test";
import type { ActivityType } from "@english-homework/core";
import { recordAttempts } from "../../apps/server/src/progress/record-attempts";
import type { TestUser } from "../../apps/server/test/support/builders";
import { middayZone } from "../../apps/server/test/support/midday-zone";
import type { TestServer } from "../../apps/server/test/support/test-server";
import type { UnitContent } from "../../apps/server/test/support/unit-builder";

// Screens beneath the one on show stay in the page.
const shown = (page: Page, testId: string, hasText?: string) =>
  page.getByTestId(testId).filter({ visible: true, hasText });

export const linkPill = (page: Page) => shown(page, "link-pill");
export const classCard = (page: Page, name: string) => shown(page, "class-card", name);
export const studentLine = (page: Page, name?: string) => shown(page, "student-line", name);
export const studentRow = (page: Page, name?: string) => shown(page, "student-row", name);
export const scopeSummary = (page: Page) => shown(page, "scope-summary");
export const press = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name }).click();
export const openTab = (page: Page, name: string) => page.getByRole("tab", { name }).click();

export const untilLive = (page: Page) => expect(linkPill(page)).toHaveText(/Live/);

/** From Teacher Home. */
export async function openClass(page: Page, name: string) {
  await classCard(page, name).getByRole("button").first().click();
  await expect(page.getByRole("heading", { name, level: 1 })).toBeVisible();
  await untilLive(page);
}

export async function chooseScope(page: Page, name: string) {
  await scopeSummary(page).getByRole("button").click();
  await page.getByRole("radio", { name }).click();
}

export const numberedSentences = (count: number) =>
  Array.from({ length: count }, (_, index): [string, string] => [
    `This is [line] ${index + 1}.`,
    "줄",
  ]);

/** The class Maple, with students of these names and a unit, where it is about noon. */
export async function mapleClass({ make }: TestServer, names: string[], content?: UnitContent) {
  const academy = await make.academy({ timeZone: middayZone() });
  const teacher = await make.teacher(academy);
  const students: TestUser[] = [];
  for (const displayName of names) students.push(await make.student(academy, { displayName }));
  const maple = await make.class(teacher, students, "Maple");
  const unit = await make.unit(academy, content);
  const assign = (changes?: Parameters<typeof make.assignment>[3]) =>
    make.assignment(teacher, maple, unit, changes);
  return { academy, teacher, students, maple, unit, assign };
}

interface Answering {
  activityType?: ActivityType;
  /** Right answers by default. */
  answer?: string;
  takes?: string[];
  createdAt?: string;
}

/** Answers sentences in one batch, as a student's phone would. */
export async function sendAnswers(
  server: TestServer,
  student: TestUser,
  assignment: { id: string },
  items: { id: string; english: string }[],
  { activityType = "dictation", answer, ...more }: Answering = {},
) {
  const attempts = items.map((item) => ({
    ...server.make.attempt(assignment, activityType, item, answer ?? item.english),
    ...more,
  }));
  const { results } = await recordAttempts(server.context, student, attempts);
  expect(results.filter((result) => result.status !== "accepted")).toEqual([]);
}
