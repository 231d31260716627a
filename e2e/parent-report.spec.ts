import { academyDay, addDays, MAX_PARENT_COMMENT_LENGTH } from "@english-homework/core";
import { expectAccessible } from "./support/accessibility";
import { expect, test } from "./support/fixtures";
import { mapleClass, openClass, press, sendAnswers } from "./support/teacher-steps";

const LONG_NAME = "Maria-Guadalupe <b>Fernanda</b> de los Ángeles Montgomery-Featherstonehaugh";
const COMMENT = '<img src=x onerror="alert(1)"> 민아는 이번 달에 받아쓰기를 정말 열심히 했어요. ';

test("a class's parent reports print one page for each child, in the chosen language", async ({
  server,
  openApp,
}) => {
  const { academy, teacher, students, unit, assign } = await mapleClass(server, [
    "김민아",
    LONG_NAME,
  ]);
  const today = academyDay(Date.now(), academy.timeZone);
  for (const daysAgo of [40, 12, 5]) {
    server.setTime(new Date(Date.now() - daysAgo * 86_400_000).toISOString());
    const assignment = await assign({ dueDate: addDays(today, -daysAgo) });
    const answer = daysAgo === 5 ? undefined : "I like tea";
    await sendAnswers(server, students[0], assignment, unit.sentences, { answer });
  }
  server.setTime(undefined);
  const page = await openApp(teacher, {
    prepare: (opening) => opening.addInitScript(() => (window.print = () => {})),
  });
  await openClass(page, "Maple");
  await press(page, "Class options");
  await press(page, "Parent reports");

  const comment = COMMENT.repeat(10).slice(0, MAX_PARENT_COMMENT_LENGTH).trim();
  const field = page.getByLabel("Comment for parents: 김민아");
  await field.fill(comment);
  await expectAccessible(page);
  await page.getByRole("tab", { name: "한국어" }).click();
  await press(page, "Print or save 2 pages as PDF");

  const pages = page.locator("#printed-pages .page");
  await expect(pages).toHaveCount(2);
  const [mina, idle] = ["김민아", LONG_NAME].map((hasText) => pages.filter({ hasText }));
  for (const text of [academy.name, "받아쓰기", "2 / 2", "▲", "It's raining.", comment]) {
    await expect(mina).toContainText(text);
  }
  await expect(mina).not.toContainText("Fernanda");
  await expect(idle).toContainText("0 / 2");
  await expect(pages.locator("img, h1 b")).toHaveCount(0);
  const pdf = await page.pdf({ preferCSSPageSize: true });
  expect(pdf.toString("latin1").match(/\/Type \/Page\b/g)).toHaveLength(2);

  await page.reload();
  await expect(field).toHaveValue(comment);
  await expect(page.getByRole("button", { name: "Save comment" })).toBeHidden();

  await field.fill("Typed, but not saved");
  for (const [shown, chosen, text] of [
    ["Last 4 weeks", "Last 3 months", ""],
    ["Last 3 months", "Last 4 weeks", "Typed, but not saved"],
  ]) {
    await press(page, shown);
    await page.getByRole("radio", { name: chosen }).click();
    await expect(field).toHaveValue(text);
  }
});
