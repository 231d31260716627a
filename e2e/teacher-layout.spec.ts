import type { Page } from "@playwright/test";
import { expectAccessible, expectNothingClipped } from "./support/accessibility";
import { expect, test } from "./support/fixtures";
import {
  classCard,
  mapleClass,
  openClass,
  openTab,
  press,
  scopeSummary,
  sendAnswers,
  studentLine,
  studentRow,
} from "./support/teacher-steps";

const LONG_NAME = "Maximiliana Wolfeschlegelsteinhausenbergerdorff-Featherstonehaugh";
const LONG_TITLE = "Unit 12: Asking for directions to the railway station on a rainy afternoon";

async function expectSound(page: Page) {
  await expectNothingClipped(page);
  // The narrowest layout holds the same elements as the next.
  if (page.viewportSize()?.width !== 320) await expectAccessible(page);
  const largeText = await page.addStyleTag({ content: "html { font-size: 200% }" });
  await expectNothingClipped(page);
  await largeText.evaluate((style) => style.remove());
}

for (const width of [320, 390, 1280]) {
  test(`the teacher's screens hold at ${width} wide with long names and 200% text`, async ({
    server,
    openApp,
  }) => {
    const names = [LONG_NAME, ...Array.from({ length: 11 }, (_, index) => `Student ${index + 1}`)];
    const { teacher, students, unit, assign } = await mapleClass(server, names, {
      title: LONG_TITLE,
    });
    const [stuck, finisher] = students;
    const assignment = await assign({ activityTypes: ["dictation", "composition", "speaking"] });
    await sendAnswers(server, stuck, assignment, unit.sentences, {
      answer: "supercalifragilistic".repeat(5),
    });
    const finished = await server.make.class(teacher, [finisher], "Birch");
    await sendAnswers(
      server,
      finisher,
      await server.make.assignment(teacher, finished, unit),
      unit.sentences,
    );
    await server.make.class(teacher, [finisher], "Saturday afternoon advanced reading club");
    await server.make.class(teacher, [], "Willow");
    const page = await openApp(teacher, { viewport: { width, height: 800 } });

    const maple = classCard(page, "Maple");
    await expect(classCard(page, "Birch")).toContainText("Everyone is done");
    await expect(classCard(page, "Saturday")).toContainText(/—.*Nothing due today.*Assign/s);
    await expect(classCard(page, "Willow")).toContainText("No students yet");
    await expect(maple.getByRole("listitem")).toHaveCount(9);
    await expect(studentLine(page, LONG_NAME).getByLabel("Needs help")).toBeVisible();
    await press(page, "Show all 12 · 3 more unfinished");
    await expect(maple.getByRole("listitem")).toHaveCount(12);
    const [first, second] = await Promise.all([
      classCard(page, "Birch").boundingBox(),
      maple.boundingBox(),
    ]);
    expect(first?.y === second?.y).toBe(width === 1280);
    await expectSound(page);

    await openClass(page, "Maple");
    await expect(studentRow(page)).toHaveCount(12);
    for (const [tab, testId, count] of [
      ["Most missed", "missed-item", 3],
      ["Activity", "feed-item", 4],
    ]) {
      if (width < 1280) {
        await expectSound(page);
        await openTab(page, tab);
      }
      await expect(page.getByTestId(testId)).toHaveCount(count);
    }
    await expectSound(page);
    await scopeSummary(page).getByRole("button").click();
    await expect(page.getByRole("radio", { name: LONG_TITLE })).toBeVisible();
    await expectSound(page);
    await page.getByRole("radio", { name: "Overdue" }).click();
    await expect(page.getByText("Nothing overdue")).toBeVisible();
    await expectSound(page);

    await page.goto(`/app/students/${stuck.id}`);
    await expect(page.getByRole("img", { name: /^Chart/ })).toBeVisible();
    await expectSound(page);

    await page.goto(`/app/students/${stuck.id}/assignments/${assignment.id}`);
    await press(page, "Excuse Speaking");
    await expect(page.getByRole("button", { name: "Undo" })).toBeVisible();
    await expectSound(page);

    await page.goto("/app/assign");
    await expect(page.getByText(LONG_TITLE)).toBeVisible();
    await expectSound(page);
    await press(page, /today/);
    await expect(page.getByRole("radio", { name: /, today$/ })).toBeChecked();
    await expectSound(page);
  });
}

test("an academy with no students and no textbooks says whom to ask", async ({
  server,
  openApp,
}) => {
  const teacher = await server.make.teacher(await server.make.academy());
  await server.make.class(teacher, [], "Willow");
  const page = await openApp(teacher);

  await openClass(page, "Willow");
  await expect(page.getByText("Your academy adds students to the class.")).toBeVisible();
  await expectSound(page);
  await press(page, "Back");
  await openTab(page, "Assign");
  await expect(page.getByText("Ask your academy to load a textbook.")).toBeVisible();
  await expectSound(page);
});
