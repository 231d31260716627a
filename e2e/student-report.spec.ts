import { academyDay, addDays } from "@english-homework/core";
import { expectAccessible } from "./support/accessibility";
import { expect, test } from "./support/fixtures";
import { mapleClass, openClass, press, sendAnswers, studentRow } from "./support/teacher-steps";

test("check 11: a sentence failed three times in speaking tops the hard sentences", async ({
  server,
  openApp,
}) => {
  const {
    teacher,
    students: [mina],
    unit,
    assign,
  } = await mapleClass(server, ["Mina Kim"]);
  const assignment = await assign({ activityTypes: ["dictation", "composition", "speaking"] });
  const [raining, tea, school] = unit.sentences;
  const page = await openApp(teacher);
  await openClass(page, "Maple");
  await studentRow(page, "Mina Kim").click();
  await expect(page.getByText("The trend starts with the first finished activity.")).toBeVisible();
  await expectAccessible(page);

  const hard = page.getByTestId("hard-sentence");
  await sendAnswers(server, mina, assignment, [raining], { answer: "hello" });
  await expect(hard).toHaveText([/It's raining.Average 0/]);
  await sendAnswers(server, mina, assignment, [school], {
    activityType: "speaking",
    answer: "we walk to school",
    takes: ["we walk to", "we walk to school", "we work to school"],
  });
  await expect(hard).toHaveText([
    /^We walk to school every day.3 speaking takes/,
    /It's raining.Average 0/,
  ]);

  await sendAnswers(server, mina, assignment, [tea], {
    activityType: "composition",
    answer: "I love green tea.",
  });
  await sendAnswers(server, mina, assignment, [tea, school]);
  await expect(page.getByRole("region", { name: "Recent wrong answers" })).toContainText(
    /It's raining\..?“hello”/,
  );
  await expect(page.getByRole("region", { name: "Flagged compositions" })).toContainText(
    "“I love green tea.”",
  );
  await expect(page.getByTestId("report-assignment")).toContainText("Score 67");
  await expect(
    page.getByRole("img", { name: /^Chart of 1 score,/ }).locator("circle"),
  ).toBeVisible();
  await expectAccessible(page);
});

test("a long history is charted whole and listed a page at a time", async ({ server, openApp }) => {
  const {
    academy,
    teacher,
    students: [mina],
    unit,
    assign,
  } = await mapleClass(server, ["Mina Kim"], { sentences: [["I like green tea.", "차"]] });
  const today = academyDay(Date.now(), academy.timeZone);
  for (let daysAgo = 150; daysAgo > 0; daysAgo--) {
    server.setTime(new Date(Date.now() - daysAgo * 86_400_000).toISOString());
    const assignment = await assign({ dueDate: addDays(today, daysAgo === 1 ? -2 : -daysAgo) });
    await sendAnswers(server, mina, assignment, unit.sentences, {
      answer: daysAgo % 3 ? undefined : "I like it",
    });
  }
  server.setTime(undefined);
  const page = await openApp(teacher);
  await page.goto(`/app/students/${mina.id}`);
  await expect(page.getByTestId("report-summary")).toContainText("27 / 27On time26 / 27");
  await press(page, "Last 4 weeks");
  await page.getByRole("radio", { name: "Last 6 months" }).click();

  const line = page.getByRole("img", { name: /^Chart of 150 scores/ }).locator("path");
  await expect(line).toHaveAttribute("d", /^M[\d.,]+(L[\d.,]+){149}$/);
  const assignments = page.getByTestId("report-assignment");
  await expect(assignments).toHaveCount(5);
  await expect(assignments.filter({ hasText: "Late" })).toHaveCount(1);
  await press(page, "Show earlier");
  await expect(assignments).toHaveCount(10);

  const stranger = await server.make.student(academy);
  await page.goto(`/app/students/${stranger.id}`);
  await expect(page.getByText("No access")).toBeVisible();
});

test("an absence is excused from the report in one step, and work not yet due is not counted as late", async ({
  server,
  openApp,
}) => {
  const { teacher, students, unit, assign } = await mapleClass(server, ["Mina Kim"]);
  const [mina] = students;
  server.setTime("2027-03-10T03:00:00Z");
  const today = academyDay(server.context.now(), teacher.timeZone);
  const lessons = [];
  for (const days of [-6, -4, -2, 0, 2, 4])
    lessons.push(await assign({ dueDate: addDays(today, days) }));
  await sendAnswers(server, mina, lessons[2], unit.sentences);
  const page = await openApp(teacher, { path: `/app/students/${mina.id}` });
  const summary = page.getByTestId("report-summary");
  await expect(summary).toContainText("1 / 4On time0 / 3");

  await page.getByTestId("report-assignment").nth(2).click();
  await press(page, "Excuse an absence");
  await page.getByRole("radio", { name: ` ${Number(lessons[4].dueDate.slice(8))} Mar` }).click();
  await expect(page.getByText("Mina Kim is excused from 3 assignments")).toBeVisible();
  const excused = async () => {
    const rows = server.context.db.selectFrom("homework").select("excused").orderBy("dueDate");
    return (await rows.execute()).map((row) => row.excused);
  };
  expect(await excused()).toEqual([0, 1, 0, 1, 1, 0]);
  await press(page, /^Back$/);
  await expect(summary).toContainText("1 / 2On time0 / 2");
  await press(page, "Undo");
  await expect(summary).toContainText("1 / 4On time0 / 3");
  expect(await excused()).toEqual([0, 0, 0, 0, 0, 0]);
});
