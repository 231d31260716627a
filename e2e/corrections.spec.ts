import { expectAccessible } from "./support/accessibility";
import { expect, test } from "./support/fixtures";
import {
  answerItem,
  answerItems,
  button,
  feedback,
  nextItem,
  openActivity,
} from "./support/student-steps";
import {
  mapleClass,
  openClass,
  openTab,
  press,
  sendAnswers,
  studentRow,
} from "./support/teacher-steps";

const VALID = "Green tea is my favourite.";
const sentences = (tea) => ({
  sentences: [
    [tea, "나는 녹차를 좋아해요."],
    ["We walk to [school].", "우리는 학교에 걸어가요."],
  ],
});
const shown = (page, testId) => page.getByTestId(testId).filter({ visible: true });
const accept = (scope) => scope.getByRole("button", { name: /^Accept this answer/ });

/** Amber has much green in it, and red has next to none. */
async function greenOverRed(element) {
  const color = await element.evaluate((node) => getComputedStyle(node).color);
  const [red, green] = color.match(/\d+/g).map(Number);
  return green / red;
}

test("a valid translation is amber, one tap accepts it, and both screens show the new score", async ({
  server,
  openApp,
}) => {
  const { teacher, students, unit, assign } = await mapleClass(
    server,
    ["Mina Kim"],
    sentences("I [like] green tea."),
  );
  await assign({ activityTypes: ["composition"] });
  const [desk, phone] = await Promise.all([
    openApp(teacher, { viewport: { width: 1280, height: 800 } }),
    openApp(students[0]),
  ]);
  await openClass(desk, "Maple");
  await openActivity(phone, unit.title, "Composition");
  await answerItem(phone, VALID);
  const verdict = feedback(phone).getByText("Different from the book");
  expect(await greenOverRed(verdict)).toBeGreaterThan(0.35);
  await nextItem(phone);
  await answerItems(phone, ["We walk to school."]);

  const ring = phone.getByRole("img", { name: /^Score/ }).filter({ visible: true });
  const before = await ring.innerText();
  expect(Number(before)).toBeLessThan(80);
  await expect(studentRow(desk)).toContainText(`Score ${before}`);
  await expect(shown(desk, "feed-item")).toHaveText([/Finished/, /right/, /flagged/]);

  await accept(shown(desk, "missed-item")).click();
  await expect(phone.getByRole("status")).toContainText(/accepted this.*New score 100/);
  await expect(ring).toHaveText("100");
  await expect(shown(phone, "accepted-by-teacher")).toContainText(
    `Your teacher accepted this“${VALID}”`,
  );
  await expect(studentRow(desk)).toContainText("Score 100");
  await expect(shown(desk, "feed-item")).toHaveText([/Score 100/, /right/, /accepted/]);
  await expect(desk.getByText("Nothing missed yet")).toBeVisible();

  await press(desk, "Undo");
  await expect(ring).toHaveText(before);
  await expect(shown(phone, "accepted-by-teacher")).toHaveCount(0);
  await accept(shown(desk, "feed-item")).click();
  await expect(ring).toHaveText("100");
  await press(desk, "Undo");
  await studentRow(desk).click();
  await accept(shown(desk, "wrong-item")).click();
  await expect(ring).toHaveText("100");
  await expect(shown(desk, "wrong-item")).toHaveCount(0);
  await expectAccessible(phone);
});

test("a teacher works through flagged compositions, removes an acceptance and fixes a typo", async ({
  server,
  openApp,
}) => {
  const { teacher, students, unit, assign } = await mapleClass(
    server,
    ["Ahn", "Bae", "Cho", "Doh", "Eun"],
    sentences("I [lke] green tea."),
  );
  const assignment = await assign({ activityTypes: ["fillBlank", "composition"] });
  for (const [index, answer] of ["Tea green.", VALID, VALID, "I like green tea."].entries()) {
    await sendAnswers(server, students[index], assignment, unit.sentences.slice(0, 1), {
      activityType: "composition",
      answer,
    });
  }
  const [desk, phone] = await Promise.all([
    openApp(teacher, { serviceWorkers: "block" }),
    openApp(students[4]),
  ]);
  await openActivity(phone, unit.title, "Composition");
  await openTab(desk, "Review");
  await press(desk, /Flagged compositions.*3 waiting/);
  const flagged = shown(desk, "flagged-answer");
  await expect(flagged).toHaveText([/favourite.*2 studentsBae, Cho/, /Tea green/, /I like green/]);
  await expectAccessible(desk);

  // The second half of a double tap lands on the next card, and must judge nothing.
  await accept(flagged.first()).dblclick({ delay: 60 });
  await expect(flagged).toHaveText([/Tea green/, /I like green/]);
  await press(desk, "Keep these 2 as wrong");
  await expect(desk.getByText("No compositions to check")).toBeVisible();
  await press(desk, "Undo");
  await expect(flagged).toHaveText([/Tea green/, /I like green/]);
  await flagged.first().getByRole("button", { name: "Keep as wrong" }).click();
  await expect(flagged).toHaveText([/I like green/]);

  await press(desk, "Fix the textbook");
  const english = desk.getByLabel("English", { exact: true });
  await expect(english).toHaveValue("I [lke] green tea.");
  await english.fill("I [like] [green] tea.");
  await button(desk, "Save").click();
  await expect(desk.getByRole("alert")).toContainText("blanks");
  await button(desk, "Back").click();
  await press(desk, "Keep editing");
  await english.fill("I like green tea.");
  await desk.getByLabel("Translation").fill("저는 녹차를 좋아해요.");
  await expectAccessible(desk);
  await button(desk, "Save").click();
  await expect(desk.getByText("No compositions to check")).toBeVisible();

  // The open player takes the new text, and the accepted answer with it.
  await expect(phone.getByText("저는 녹차를 좋아해요.")).toBeVisible();
  await phone.context().setOffline(true);
  await answerItem(phone, VALID);
  await expect(feedback(phone)).toContainText("Correct");

  // Accepted in two assignments, it is listed once and removed from both, even after an Undo.
  const again = { activityType: "composition", itemId: unit.sentences[0].id, answer: VALID };
  const second = await assign({ activityTypes: ["composition"] });
  const latest = await server.call(
    teacher,
    "POST",
    `/assignments/${second.id}/accepted-answers`,
    again,
  );
  await button(desk, "Back").click();
  await press(desk, "Accepted answers");
  await expect(shown(desk, "accepted-answer")).toHaveText([
    new RegExp(`${teacher.displayName}.*${VALID}`),
  ]);
  await expectAccessible(desk);
  await press(desk, /^Remove/);
  await desk.route(/\/accepted-answers\//, async (route) => {
    await server.call(teacher, "DELETE", `/accepted-answers/${latest.body.id}`);
    await route.continue();
  });
  await desk.getByRole("alertdialog").getByRole("button", { name: "Remove" }).click();
  await expect(desk.getByText("No accepted answers yet")).toBeVisible();
});
