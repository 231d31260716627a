import type { Page } from "@playwright/test";
import { expectAccessible } from "./support/accessibility";
import { confirm, dialog, field, goTo, openLink, press } from "./support/console-steps";
import { expect, signIn, test as base } from "./support/fixtures";

/** The console's People page, on a small phone. */
const test = base.extend<{ desk: Page }>({
  async desk({ server, school, openApp }, use) {
    const viewport = { width: 320, height: 568 };
    const page = await openApp(undefined, { viewport, path: "/admin/people" });
    await signIn(page, await server.make.admin(school.academy));
    await use(page);
  },
});

/** Keeps these requests from the server until the returned function is called. */
async function hold(page: Page, url: string) {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(url, (route) => released.then(() => route.continue()));
  return release;
}

/** A browser treats a second Escape differently from the first. */
async function escapeTwice(page: Page) {
  for (const key of ["Escape", "Escape"]) await page.keyboard.press(key);
}

test("Escape and Cancel ask before typed text is lost", async ({ desk }) => {
  await press(desk, "Add a person");
  await desk.keyboard.press("Escape");
  await expect(dialog(desk)).toBeHidden();

  await press(desk, "Add a person");
  await field(desk, "Name").fill("Sora");
  await desk.keyboard.press("Escape");
  await expect(dialog(desk)).toHaveAccessibleName("Leave without saving?");
  await expectAccessible(desk);
  await desk.keyboard.press("Escape");
  await expect(field(desk, "Name")).toBeFocused();
  await expect(field(desk, "Name")).toHaveValue("Sora");

  await press(desk, "Cancel");
  await confirm(desk, "Leave");
  await expect(desk.getByRole("button", { name: "Add a person" })).toBeFocused();
});

test("a link or closing the tab asks about what is unsaved, and only that", async ({ desk }) => {
  await goTo(desk, "Settings");
  for (const name of ["Sunset", "Sunrise"]) {
    await field(desk, "Academy's name").fill(name);
    await press(desk, "Save");
    await expect(desk.getByRole("banner")).toContainText(name);
  }
  await field(desk, "Current password").fill("from a password manager");
  await goTo(desk, "Textbooks");
  await openLink(desk, "Add a unit");
  await field(desk, "Rows from a spreadsheet").fill("rain\t비");
  await goTo(desk, "People");
  await confirm(desk, "Keep editing");

  const asked = desk.waitForEvent("dialog");
  await desk.close({ runBeforeUnload: true });
  await (await asked).dismiss();
  await expect(field(desk, "Rows from a spreadsheet")).toHaveValue("rain\t비");

  await goTo(desk, "People");
  await confirm(desk, "Leave");
  await expect(desk.getByRole("heading", { level: 1 })).toHaveText("People");
});

test("Escape loses no new password, on its way or once shown", async ({ desk, school }) => {
  await openLink(desk, school.student.displayName);
  const release = await hold(desk, "**/reset-password");
  await press(desk, "Reset password");
  await press(desk, "Reset password");
  await escapeTwice(desk);
  release();
  const password = await desk.getByTestId("password").innerText();

  await press(desk, "Set it now");
  await expect(field(desk, "Public address")).toBeFocused();
  await escapeTwice(desk);
  // With the focus outside it, the dialog hears no key.
  await desk.locator(":focus").blur();
  await escapeTwice(desk);
  await expect(dialog(desk)).toContainText(password);
});

test("an import's progress stays on show through Escape", async ({ desk }) => {
  await goTo(desk, "Textbooks");
  await openLink(desk, "Add a unit");
  await field(desk, "Textbook").fill("Start");
  await field(desk, "Unit").fill("Rain");
  await field(desk, "Rows from a spreadsheet").fill("rain\t비");
  await expect(desk.getByText("New word: rain")).toBeVisible();
  await hold(desk, "**/imports/textbook");
  await press(desk, "Import");
  await expect(dialog(desk)).toBeVisible();
  await escapeTwice(desk);
  await expect(dialog(desk)).toHaveAccessibleName("Importing");
});

test("a long form keeps its buttons, its focused field and its failure in view", async ({
  desk,
}) => {
  const whole = { ratio: 1 };
  await press(desk, "Add a person");
  const add = dialog(desk).getByRole("button", { name: "Add" });
  await expect(add).toBeInViewport(whole);
  await field(desk, "Name").fill("Sora");
  await field(desk, "ID").fill("sora");
  for (const label of ["Role", "Class"]) {
    await desk.keyboard.press("Tab");
    await expect(dialog(desk).getByLabel(label)).toBeFocused();
  }
  const edgeOf = (selector: string, edge: "top" | "bottom") =>
    desk.locator(selector).evaluate((element, side) => element.getBoundingClientRect()[side], edge);
  expect(await edgeOf(":focus", "bottom")).toBeLessThan(await edgeOf(".form-footer", "top"));

  await desk.route("**/api/people", (route) => route.abort());
  await add.click();
  await expect(dialog(desk).getByRole("alert")).toBeInViewport(whole);
  await expect(add).toBeInViewport(whole);
});

test("a list has the focus before its choices arrive", async ({ desk, school }) => {
  await openLink(desk, school.student.displayName);
  const release = await hold(desk, "**/api/classes");
  await press(desk, "Add to a class");
  await expect(field(desk, "Class")).toBeFocused();
  release();
  await expect(field(desk, "Class")).toHaveAccessibleDescription(/no class to choose/);
});
