import { academyDay } from "@english-homework/core";
import { expectAccessible } from "./support/accessibility";
import { expect, test } from "./support/fixtures";
import { homeworkCard, section } from "./support/student-steps";
import { classCard, mapleClass, openTab, press } from "./support/teacher-steps";

test("check 12: a unit assigned with vocabulary and speaking reaches all four students", async ({
  server,
  openApp,
}) => {
  const { academy, teacher, students, unit } = await mapleClass(server, [
    "Mina",
    "Jun",
    "Sora",
    "Leo",
  ]);
  await server.make.class(teacher, [], "Pine");
  await server.make.unit(academy, { title: "No Words Here", words: [] });
  await server.make.unit(academy, { textbook: "Story Time", title: "The Fox" });
  const [page, ...phones] = await Promise.all([teacher, ...students].map((user) => openApp(user)));
  const activity = (name: string) => page.getByRole("checkbox", { name });

  await openTab(page, "Assign");
  await press(page, /^Assign$/);
  await expect(page.getByRole("alert")).toHaveText("Choose a class");
  await expectAccessible(page);

  await page.getByRole("radio", { name: "Maple" }).click();
  await press(page, /^Textbook/);
  await page.getByRole("radio", { name: "Everyday English" }).click();
  await expectAccessible(page);
  await page.getByRole("radio", { name: "No Words Here" }).click();
  await expect(activity("Vocabulary")).toBeDisabled();
  await expect(activity("Vocabulary")).not.toBeChecked();

  await press(page, /^Unit/);
  await page.getByRole("radio", { name: unit.title }).click();
  await expect(activity("Vocabulary")).toContainText("2 words");
  await expect(activity("Speaking")).toContainText("3 sentences");
  for (const name of ["Fill-blank", "Dictation", "Composition"]) await activity(name).click();
  await expect(page.getByText("5 items for 4 students")).toBeVisible();
  await press(page, /^Assign$/);
  await expect(classCard(page, "Maple")).toContainText("0 of 4 finished");

  for (const phone of phones) {
    await expect(section(phone, "Due today")).toContainText(unit.title);
    await homeworkCard(phone, unit.title).click();
    await expect(phone.getByTestId(/^activity-/)).toHaveText([/Vocabulary/, /Speaking/]);
  }
});

test("a double tap and a retry after a lost reply assign once, for the academy's today", async ({
  server,
  openApp,
}) => {
  const { academy, teacher, maple } = await mapleClass(server, ["Mina"]);
  const page = await openApp(teacher, {
    serviceWorkers: "block",
    timezoneId: "Pacific/Kiritimati",
  });
  await page.route("**/assignments", async (route) => {
    await route.fetch();
    await route.abort();
  });

  await press(page, "Assign homework to Maple");
  await page.getByRole("button", { name: /^Assign$/ }).dblclick();
  await expect(page.getByRole("alert")).toContainText("You are offline");
  await page.unroute("**/assignments");
  await press(page, /^Assign$/);
  await expect(page.getByText("Rainy Days assigned to Maple")).toBeVisible();

  const { body } = await server.call(teacher, "GET", `/classes/${maple.id}/assignments`);
  expect(body).toMatchObject([{ dueDate: academyDay(Date.now(), academy.timeZone) }]);
});
