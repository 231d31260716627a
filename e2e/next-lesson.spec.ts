import { expectAccessible, expectNothingClipped } from "./support/accessibility";
import { expect, test } from "./support/fixtures";
import { assign } from "./support/homework";
import {
  answerItems,
  backToToday,
  button,
  finishActivity,
  homeworkCard,
  section,
} from "./support/student-steps";
import { sendAnswers } from "./support/teacher-steps";

const SUNDAY = "2027-03-14T10:00:00Z";
test.use({ serverOptions: { time: "2027-03-01T10:00:00Z" } });

const summary = (page) => page.getByTestId("summary");
const day = (page) => page.getByTestId("day");

test("on Sunday, Today leads with Monday's homework, whatever the backlog", async ({
  server,
  openApp,
}) => {
  const school = await server.make.school();
  const old = await assign(server, school, "Abandoned", "2027-03-02");
  await sendAnswers(server, school.student, old, old.unit.sentences.slice(0, 1));
  await assign(server, school, "For Monday", "2027-03-15", ["vocab"]);
  for (const date of ["03-17", "03-29", "04-05"])
    await assign(server, school, `Due ${date}`, `2027-${date}`);
  server.setTime(SUNDAY);
  const page = await openApp(school.student);

  await expect(day(page)).toHaveText(/Nothing new today.*1 overdue still to finish/);
  await expect(summary(page)).toHaveText(
    /Next homework0 of 2 doneDue Mon 15 Mar · tomorrow.*For Monday/,
  );
  await expect(section(page, "Upcoming").getByTestId("homework-card")).toHaveCount(2);
  await button(page, "Later homework").click();
  await expect(homeworkCard(page, "Due 04-05")).toBeVisible();

  await button(page, "Continue: Vocabulary 1 / 2, For Monday").click();
  await expect(page.getByTestId("player-title")).toHaveText("For Monday");
  await finishActivity(page, [true, true]);
  await backToToday(page);
  await expect(summary(page)).toContainText("Due Wed 17 Mar");
  await expect(day(page)).toContainText("1 overdue still to finish");
});

test("a child sees her run of homework on time, her past scores, and reviews her mistakes", async ({
  server,
  openApp,
}) => {
  const school = await server.make.school();
  const monday = await assign(server, school, "Market", "2027-03-08");
  const friday = await assign(server, school, "Weather", "2027-03-12", ["composition"]);
  const [first, ...rest] = monday.unit.sentences;
  await sendAnswers(server, school.student, monday, [first], { answer: "no" });
  await sendAnswers(server, school.student, monday, rest);
  await sendAnswers(server, school.student, friday, friday.unit.sentences, {
    activityType: "composition",
    answer: "no",
  });
  await assign(server, school, "For Monday", "2027-03-15", ["vocab"]);
  server.setTime(SUNDAY);
  const page = await openApp(school.student, { viewport: { width: 320, height: 568 } });

  await expect(day(page)).toHaveText(/No homework today/);
  await button(page, /^Continue/).click();
  await finishActivity(page, [true, true]);
  await backToToday(page);
  await expect(day(page)).toHaveText(/You are ready for Mon 15 Mar.*3 on time in a row/);
  await expectAccessible(page);

  await button(page, "Past homework").click();
  const scores = [/Weather.*Score0$/, /Market.*Score67$/];
  await expect(page.getByTestId("past-homework")).toHaveText(scores);
  await expectAccessible(page);
  await expectNothingClipped(page);

  await button(page, "Review my mistakes").click();
  await expect(page.getByTestId("position")).toHaveText("1 / 4");
  await answerItems(page, [first.english, "still wrong", rest[1].english]);
  await expect(page.getByTestId("position")).toHaveText("4 / 4");
  await answerItems(page, [first.english]);
  await expect(page.getByLabel("Right this time: 3 / 4")).toBeVisible();
  await button(page, "Back to past homework").click();
  await expect(page.getByTestId("mistakes")).toContainText("1 question to try again");
  await expect(page.getByTestId("past-homework")).toHaveText(scores);

  await button(page, /^Market/).click();
  await button(page, /^Dictation/).click();
  await finishActivity(
    page,
    monday.unit.sentences.map(({ english }) => english),
  );
  await expect(page.getByLabel("Score: 67")).toBeVisible();
});
