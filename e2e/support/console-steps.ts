import { expect, type Page } from "@playwright/test";
import type { Credentials } from "@english-homework/core";

/** The topmost dialog. */
export const dialog = (page: Page) => page.getByRole("dialog").last();
export const field = (page: Page, label: string) => page.getByLabel(label, { exact: true });
export const goTo = (page: Page, name: string) =>
  page.getByRole("navigation").getByRole("link", { name }).click();
export const openLink = (page: Page, name: string | RegExp) =>
  page.getByRole("main").getByRole("link", { name }).click();

/** Presses a button of the open dialog, or else of the page. */
export async function press(page: Page, name: string) {
  const scope = (await dialog(page).isVisible()) ? dialog(page) : page;
  await scope.getByRole("button", { name, exact: true }).click();
}

/** Presses a dialog's button, and waits for it to close. */
export async function confirm(page: Page, name: string) {
  await press(page, name);
  await expect(dialog(page)).toBeHidden();
}

/** Fills the open "Add a person" dialog, and returns the sign-in that its slip shows. */
export async function addPerson(
  page: Page,
  { name, loginId, role }: { name: string; loginId: string; role: string },
): Promise<Credentials> {
  await field(page, "Name").fill(name);
  await field(page, "ID").fill(loginId);
  await dialog(page).getByLabel("Role").selectOption(role);
  await press(page, "Add");
  return { loginId, password: await page.getByTestId("password").first().innerText() };
}
