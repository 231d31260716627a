import { readFile } from "node:fs/promises";
import { academyDay, addDays } from "@english-homework/core";
import { expectAccessible } from "./support/accessibility";
import { expect, test } from "./support/fixtures";
import { homeworkCard } from "./support/student-steps";
import {
  chooseScope,
  classCard,
  mapleClass,
  numberedSentences,
  openClass,
  openTab,
  press,
  scopeSummary,
  sendAnswers,
  studentLine,
  studentRow,
} from "./support/teacher-steps";

const startingWith = (...names: string[]) => names.map((name) => new RegExp(`^${name}`));

test("rows keep their place as answers arrive, and can be sorted, filtered, copied and exported", async ({
  server,
  openApp,
}) => {
  const {
    teacher,
    students: [ahn, formula, kim],
    unit,
    assign,
  } = await mapleClass(server, ["Ahn", "=1+1", "김민아"], { sentences: numberedSentences(5) });
  const assignment = await assign();
  await sendAnswers(server, formula, assignment, unit.sentences.slice(0, 1));
  await sendAnswers(server, kim, assignment, unit.sentences.slice(0, 4), { answer: "no idea" });
  const page = await openApp(teacher, { permissions: ["clipboard-read", "clipboard-write"] });
  await openClass(page, "Maple");
  await expect(studentRow(page)).toHaveText(startingWith("Ahn", "=1", "김민아"));
  await expect(studentRow(page, "김민아")).toContainText(/Needs help.*4 wrong in a row/);

  await sendAnswers(server, ahn, assignment, unit.sentences);
  await expect(studentRow(page, "Ahn")).toContainText(/100%.*Finished \d\d:\d\d.*Score 100/);
  await expect(studentRow(page)).toHaveText(startingWith("Ahn", "=1", "김민아"));
  await expect(studentRow(page).filter({ has: page.getByTestId("flash") })).toHaveText(
    startingWith("Ahn"),
  );
  await expectAccessible(page);
  await press(page, "Sort again");
  await expect(studentRow(page)).toHaveText(startingWith("=1", "김민아", "Ahn"));

  await page.getByRole("checkbox", { name: "1 done" }).click();
  await expect(studentRow(page)).toHaveText(startingWith("Ahn"));
  await page.getByRole("checkbox", { name: "0 to start" }).click();
  await expectAccessible(page);
  await press(page, "Show everyone");
  await press(page, "Least done first");
  await page.getByRole("radio", { name: "By name" }).click();
  await expect(studentRow(page)).toHaveText(startingWith("=1", "Ahn", "김민아"));

  await press(page, "Copy unfinished names");
  await expect(page.getByText("Copied 2 names")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe("=1+1, 김민아");

  await press(page, "Class options");
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    press(page, "Export as CSV"),
  ]);
  expect(download.suggestedFilename()).toBe(`${assignment.dueDate}-Maple-Due-today.csv`);
  expect((await readFile(await download.path(), "utf8")).split("\r\n")).toEqual([
    expect.stringMatching(/^\uFEFF"Student",/),
    expect.stringMatching(/^"'=1\+1",.*"In progress",1,5,20,"No",$/),
    expect.stringMatching(/^"Ahn",.*"Done",5,5,100,"No",100$/),
    expect.stringMatching(/^"김민아",.*"In progress",4,5,80,"No",$/),
    "",
  ]);
});

test("Most missed and Activity are live, and an offline batch is one line", async ({
  server,
  openApp,
}) => {
  const {
    teacher,
    students: [mina, jun, sora],
    unit,
    assign,
  } = await mapleClass(server, ["Mina Kim", "Jun Park", "Sora Han"]);
  const hourAgo = new Date(Date.now() - 3_600_000).toISOString();
  server.setTime(hourAgo);
  const assignment = await assign({ activityTypes: ["dictation", "composition"] });
  server.setTime(undefined);
  const page = await openApp(teacher, { viewport: { width: 1280, height: 800 } });
  await openClass(page, "Maple");
  await expect(page.getByText("Nothing missed yet")).toBeVisible();
  await expect(page.getByText("No activity yet")).toBeVisible();
  await expectAccessible(page);

  const [raining, tea] = unit.sentences;
  await sendAnswers(server, mina, assignment, [tea], { answer: "I like clean tea" });
  await sendAnswers(server, jun, assignment, [tea], { answer: "i like clean tea." });
  await sendAnswers(server, jun, assignment, [raining], {
    activityType: "composition",
    answer: "It rains.",
  });
  await sendAnswers(server, sora, assignment, Array(500).fill(tea), { createdAt: hourAgo });

  const missed = page.getByTestId("missed-item");
  await expect(missed).toHaveText([
    /Dictation.*2 of 3 wrong.*“I like clean tea”Mina Kim, Jun Park.*Accept$/,
    /Composition.*1 of 1 flagged.*“It rains.”Jun Park.*Accept$/,
  ]);
  await expect(missed.first().getByRole("mark")).toHaveText(["green"]);
  await expect(page.getByTestId("feed-item")).toHaveText([
    /Sora Han.*Sent 500 answers at once.*Done \d\d:\d\d, sent later/,
    /Jun Park.*Composition · flagged/,
    /Jun Park.*Dictation · wrong/,
    /Mina Kim.*“I like clean tea”/,
  ]);
  await expectAccessible(page);
});

test("overdue work is live, and can be moved, withdrawn and restored", async ({
  server,
  openApp,
}) => {
  const {
    academy,
    teacher,
    students: [mina, jun],
    unit,
    assign,
  } = await mapleClass(server, ["Mina Kim", "Jun Park"]);
  const assignment = await assign({
    dueDate: addDays(academyDay(Date.now(), academy.timeZone), -1),
  });
  const [page, phone] = await Promise.all([openApp(teacher), openApp(jun)]);
  await openClass(page, "Maple");
  await expect(page.getByRole("button", { name: "Assign homework" })).toBeVisible();
  await expect(studentRow(page, "Jun Park")).toContainText(/1 overdue—Nothing due/);
  await expectAccessible(page);

  await chooseScope(page, "Overdue");
  await expect(studentRow(page, "Mina Kim")).toContainText("1 overdue0%");
  await sendAnswers(server, mina, assignment, unit.sentences);
  await expect(studentRow(page, "Mina Kim")).toContainText("Late100%");
  await expect(studentRow(page, "Jun Park")).toContainText("1 overdue");

  await chooseScope(page, unit.title);
  await expect(scopeSummary(page)).toContainText("Everyday English");
  await press(page, "Class options");
  await expectAccessible(page);
  await press(page, "Change due date");
  await expect(page.getByRole("radio", { checked: true })).toBeVisible();
  const today = page.getByRole("radio", { name: /, today$/ });
  if ((await today.count()) === 0) await press(page, "Next month");
  await today.click();
  await expectAccessible(page);
  await press(page, /^Move to/);
  await expect(studentRow(page, "Mina Kim")).not.toContainText("Late");
  await expect(studentRow(page, "Jun Park")).not.toContainText("overdue");
  await expect(phone.getByRole("region", { name: "Due today" })).toContainText(unit.title);

  await press(page, "Class options");
  await press(page, "Withdraw");
  await expectAccessible(page);
  await expect(page.getByRole("alertdialog")).toContainText(/Due .* · Everyday English/);
  await page.getByRole("alertdialog").getByRole("button", { name: "Withdraw" }).click();
  await expect(scopeSummary(page)).toContainText("Due today");
  await expect(page.getByRole("button", { name: "Assign homework" })).toBeVisible();
  await expect(homeworkCard(phone, unit.title)).toHaveCount(0);
  expect(await server.context.db.selectFrom("attempts").select("id").execute()).toHaveLength(3);

  await press(page, "Undo");
  await expect(studentRow(page, "Mina Kim")).toContainText("100%");
  await expect(homeworkCard(phone, unit.title)).toBeVisible();
});

test("with nothing due today, the card and the Class screen follow the next homework", async ({
  server,
  openApp,
  admin,
}) => {
  const {
    academy,
    teacher,
    students: [mina, jun],
    unit,
    assign,
  } = await mapleClass(server, ["Mina Kim", "Jun Park"]);
  const inDays = (days: number) => addDays(academyDay(Date.now(), academy.timeZone), days);
  const next = await assign({
    dueDate: inDays(1),
    activityTypes: ["dictation", "composition", "speaking"],
  });
  for (const days of [-2, 3, 5, 8]) await assign({ dueDate: inDays(days) });
  const page = await openApp(teacher);
  await expect(classCard(page, "Maple")).toContainText(/Due tomorrow.*0 of 2 finished/s);
  await sendAnswers(server, mina, next, unit.sentences, { answer: "no" });
  await expect(studentLine(page, "Mina Kim")).toContainText("33%");
  await expectAccessible(page);

  await openClass(page, "Maple");
  await expect(scopeSummary(page)).toContainText("Due tomorrow");
  await sendAnswers(server, mina, next, unit.sentences, { activityType: "composition" });
  await expect(studentRow(page, "Mina Kim")).toContainText("Score 50 so far");
  await admin("disable", jun.loginId);
  await expect(studentRow(page)).toHaveText(startingWith("Mina Kim"));

  await scopeSummary(page).getByRole("button").click();
  const assignments = page.getByRole("radio", { name: unit.title });
  await expect(assignments).toHaveCount(4);
  await press(page, "Show later");
  await expect(assignments).toHaveCount(5);
  await assignments.first().click();
  await expect(scopeSummary(page)).toContainText(/Due tomorrow · Everyday English/);

  await press(page, "Class options");
  await press(page, "Change due date");
  await press(page, "Previous month");
  await page.getByRole("radio", { name: /^\w+ 15 / }).click();
  await expect(page.getByText("This date has passed")).toBeVisible();
  await page.keyboard.press("Escape");

  await page.reload();
  await expect(studentRow(page, "Mina Kim")).toBeVisible();
  await openTab(page, "Classes");
  await expect(classCard(page, "Maple")).toBeVisible();
});
