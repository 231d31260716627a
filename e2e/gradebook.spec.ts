import { readFile } from "node:fs/promises";
import { academyDay, addDays } from "@english-homework/core";
import { expectAccessible } from "./support/accessibility";
import { expect, test } from "./support/fixtures";
import { homeworkCard } from "./support/student-steps";
import {
  mapleClass,
  openClass,
  press,
  sendAnswers,
  studentRow,
  untilLive,
} from "./support/teacher-steps";

test("the gradebook moves with each answer, and work is excused, extended and closed from it", async ({
  server,
  openApp,
}) => {
  const { academy, teacher, students, unit, assign } = await mapleClass(server, ["Jun", "Mina"]);
  const [jun, mina] = students;
  const today = academyDay(Date.now(), academy.timeZone);
  const activityTypes = ["dictation", "speaking"];
  const assignment = await assign({ activityTypes, dueDate: addDays(today, -1) });
  const [page, phone] = await Promise.all([openApp(teacher), openApp(mina)]);
  const cell = (name) => page.getByRole("button", { name: `${name} · Rainy Days` });
  const expectCell = (name, text) => expect(cell(name)).toHaveAccessibleName(text);
  const heading = /^[^·]+ · Rainy Days$/;
  const card = homeworkCard(phone, "Rainy Days");

  await openClass(page, "Maple");
  await press(page, "Class options");
  await press(page, "Gradebook");
  await untilLive(page);
  await expectCell("Mina", /0% done · Unfinished/);
  await sendAnswers(server, mina, assignment, unit.sentences);
  await expectCell("Mina", /100 · 50% done · Unfinished/);
  await expectAccessible(page);

  await cell("Mina").click();
  await press(page, "Excuse Speaking");
  await expect(page.getByTestId("work-summary")).toContainText("Late");
  await expectAccessible(page);
  await press(page, "Give a later date");
  if (today.endsWith("-01")) await press(page, "Next month");
  await page.getByRole("radio", { name: /today/ }).click();
  await expect(page.getByTestId("work-summary")).toContainText("On time");
  await expect(card).toContainText("3 / 3");
  await press(page, /^Back$/);
  await expect(page.getByLabel("Mina: 100% done, 100% on time, average 100")).toBeVisible();

  await press(page, heading);
  await press(page, "Excuse a student");
  await page.getByRole("dialog").getByRole("button", { name: "Jun" }).click();
  await press(page, "Excuse from this homework");
  await expect(page.getByTestId("work-summary")).toContainText("Excused");
  await press(page, /^Back$/);
  await expectCell("Jun", /Excused/);

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    press(page, "Export as CSV"),
  ]);
  expect((await readFile(await download.path(), "utf8")).trim().split("\r\n").slice(1)).toEqual([
    `"${jun.loginId}","Jun",,0,0,,,,,"Excused"`,
    `"${mina.loginId}","Mina",,1,1,100,100,100,100,"On time"`,
  ]);

  await press(page, heading);
  await press(page, "Close for everyone");
  await expect(card).toBeHidden();
  await press(page, "Undo");
  await expect(card).toBeVisible();

  await press(page, heading);
  await press(page, "See the class's progress");
  await expect(studentRow(page, "Jun")).toContainText("Excused");
  await expect(studentRow(page, "Mina")).toContainText("100%");
});
