import { academyDay, lessonDays } from "@english-homework/core";
import { setTeacher } from "../apps/server/src/classes/teachers";
import { expectAccessible, expectNothingClipped } from "./support/accessibility";
import { expect, test } from "./support/fixtures";
import { homeworkCard, section } from "./support/student-steps";
import { classCard, mapleClass, openTab, press } from "./support/teacher-steps";

const dueDatesOf = async (server, teacher, { id }) =>
  (await server.call(teacher, "GET", `/classes/${id}/assignments`)).body
    .map(({ dueDate }) => dueDate)
    .reverse();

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
  const box = (name: string) => page.getByRole("checkbox", { name });

  await openTab(page, "Assign");
  await press(page, /^Assign$/);
  await expect(page.getByRole("alert")).toHaveText("Choose a class");
  await expectAccessible(page);

  await box("Maple").click();
  await press(page, /^Textbook/);
  await page.getByRole("radio", { name: "Everyday English" }).click();
  await press(page, `Show what is in ${unit.title}`);
  await expect(page.getByRole("listitem").filter({ hasText: "umbrella" })).toContainText("우산");
  await expectAccessible(page);
  await page.getByRole("radio", { name: "No Words Here" }).click();
  await expect(box("Vocabulary")).toBeDisabled();
  await expect(box("Vocabulary")).not.toBeChecked();

  await press(page, /^Unit/);
  await page.getByRole("radio", { name: unit.title }).click();
  await expect(box("Vocabulary")).toContainText("2 words");
  await expect(box("Speaking")).toContainText("3 sentences");
  for (const name of ["Fill-blank", "Dictation", "Composition"]) await box(name).click();
  await page.getByRole("radio", { name: "Spell the word" }).click();
  await expect(page.getByText("5 items for 4 students")).toBeVisible();
  await press(page, /^Assign$/);
  await expect(classCard(page, "Maple")).toContainText("0 of 4 finished");
  expect((await server.call(students[0], "GET", "/assignments")).body).toMatchObject([
    { vocabMode: "spell" },
  ]);

  for (const phone of phones) {
    await expect(section(phone, "Due today")).toContainText(unit.title);
    await homeworkCard(phone, unit.title).click();
    await expect(phone.getByTestId(/^activity-/)).toHaveText([/Vocabulary/, /Speaking/]);
  }
});

test("a month for three classes takes few taps, is remembered, and its rest can shift or go", async ({
  server,
  openApp,
}) => {
  const { academy, teacher, maple } = await mapleClass(server, ["Mina"], { textbook: "Reader" });
  const others = await Promise.all(
    ["Oak", "Pine"].map((name) => server.make.class(teacher, [], name)),
  );
  for (let unit = 1; unit <= 14; unit++)
    await server.make.unit(academy, { title: `Unit ${unit}.` });
  const page = await openApp(teacher);
  const today = academyDay(Date.now(), academy.timeZone);
  const lessons = lessonDays(today, 14, { weekdays: [1, 3, 5], skipDates: [] });
  const planned = lessons.toSpliced(2, 1).slice(0, 12);
  const control = (role, name) => page.getByRole(role, { name });

  const taps = [
    control("tab", "Assign"),
    ...["Maple", "Oak", "Pine"].map((name) => control("checkbox", name)),
    control("button", /^Textbook/),
    control("radio", "Everyday English"),
    control("radio", "Unit 1."),
    control("button", "Plan more units"),
    control("radio", "Unit 12."),
    control("button", "Mon, Wed, Fri"),
    control("checkbox", "Unit 3."),
  ];
  for (const tap of taps) await tap.click();
  await expect(control("checkbox", "Skipped")).not.toBeChecked();
  await expectNothingClipped(page);
  await expectAccessible(page);
  await press(page, /^Assign$/);
  await expect(page.getByText("12 lessons planned for Maple, Oak, Pine")).toBeVisible();
  for (const each of [maple, ...others])
    expect(await dueDatesOf(server, teacher, each)).toEqual(planned);

  const mapleDates = () => dueDatesOf(server, teacher, maple);
  await press(page, "Choose a class");
  await control("radio", "Maple").click();
  await press(page, "Unit 11.");
  await expectAccessible(page);
  await press(page, "Shift the rest by one lesson");
  await expect.poll(mapleDates).toEqual([...planned.slice(0, 10), ...lessons.slice(12)]);
  await press(page, "Undo");
  await expect.poll(mapleDates).toEqual(planned);
  await press(page, "Unit 11.");
  await press(page, "Withdraw the rest");
  await expect(control("button", "Unit 11.")).toBeHidden();
  expect(await mapleDates()).toEqual(planned.slice(0, 10));

  await press(page, /^Back$/);
  await control("checkbox", "Oak").click();
  await press(page, /^Unit.*Unit 13\./);
  await expect(page.getByTestId("unit-choice").first()).toContainText("Oak has it");
  await control("radio", "Unit 13.").click();
  await press(page, /^Assign$/);
  await expect
    .poll(() => dueDatesOf(server, teacher, others[0]))
    .toEqual([...planned, lessons[13]]);
});

test("a lost reply never assigns twice unnoticed, nor says assigned when nobody has it", async ({
  server,
  openApp,
}) => {
  const { academy, teacher, maple } = await mapleClass(server, ["Mina"]);
  await server.make.unit(academy, { title: "Sunny Days" });
  const page = await openApp(teacher, {
    serviceWorkers: "block",
    timezoneId: "Pacific/Kiritimati",
  });
  const today = academyDay(Date.now(), academy.timeZone);
  const assigned = async () =>
    (await server.call(teacher, "GET", `/classes/${maple.id}/assignments`)).body;
  async function assignAndLoseTheReply() {
    await page.route(`${server.url}/plans`, (route) => route.fetch().then(() => route.abort()));
    await page.getByRole("button", { name: /^Assign$/ }).dblclick();
    await expect(page.getByRole("alert")).toContainText("You are offline");
    await page.unrouteAll({ behavior: "wait" });
  }

  await press(page, "Assign homework to Maple");
  await assignAndLoseTheReply();
  await press(page, /^Assign$/);
  await expect(page.getByText("Rainy Days assigned to Maple")).toBeVisible();
  expect(await assigned()).toMatchObject([{ dueDate: today }]);

  await openTab(page, "Assign");
  await expect(page.getByRole("button", { name: /^Unit/ })).toContainText("Sunny Days");
  await assignAndLoseTheReply();
  await server.call(teacher, "DELETE", `/assignments/${(await assigned())[0].id}`);
  await press(page, /^Assign$/);
  await expect(page.getByText("Sunny Days assigned to Maple")).toBeVisible();
  expect(await assigned()).toMatchObject([{ title: "Sunny Days" }, { title: "Rainy Days" }]);

  await page.reload();
  await openTab(page, "Assign");
  await press(page, /^Unit/);
  await page.getByRole("radio", { name: "Sunny Days" }).click();
  await expect(page.getByRole("alert")).toContainText("Maple already has Sunny Days");

  // With Maple taken away, the one class that is left is not chosen in its place.
  const pine = await server.make.class(teacher, [], "Pine");
  await setTeacher(server.context.db, maple.id, null);
  await expect(page.getByRole("alert")).toContainText("no longer yours");
  await press(page, /^Assign$/);
  await expect(page.getByRole("checkbox", { name: "Pine" })).not.toBeChecked();
  expect(await dueDatesOf(server, teacher, pine)).toEqual([]);
});
