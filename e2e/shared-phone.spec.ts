import { expect, signIn, test } from "./support/fixtures";
import {
  answerField,
  answerItems,
  backToToday,
  button,
  homeworkCard,
  syncPill,
  untilDownloaded,
} from "./support/student-steps";

const TITLE = "Rainy Days";

test("a sign-in expires with two unsent answers: a sibling sees and sends none, and both go out when the owner returns", async ({
  server,
  school,
  openApp,
}) => {
  const [owner, sibling] = school.students;
  const { db } = server.context;
  const stored = () =>
    db.selectFrom("attempts").select(["studentId", "answer"]).orderBy("seq").execute();
  await school.assign();
  const page = await openApp(owner);
  await untilDownloaded(page, TITLE);

  await page.context().setOffline(true);
  await button(page, "Continue: Dictation 1 / 3").click();
  await answerItems(page, ["first", "second"]);
  await answerField(page).fill("half typed");
  await backToToday(page);
  await expect(syncPill(page)).toContainText("Offline · 2 saved here");
  await db.deleteFrom("sessions").where("userId", "=", owner.id).execute();
  await page.context().setOffline(false);
  await expect(page.getByText("Your work is saved on this device")).toBeVisible();

  await signIn(page, sibling);
  await expect(homeworkCard(page, TITLE)).toContainText("0 / 3");
  await syncPill(page).click();
  await expect(page.getByRole("dialog")).toContainText("Nothing is waiting");
  await button(page, "Close").click();
  await button(page, "Continue: Dictation 1 / 3").click();
  await answerItems(page, ["one", "two"]);
  await expect(answerField(page)).toHaveValue("");
  await backToToday(page);
  await expect(syncPill(page)).toContainText("Sent to teacher");
  await page.getByRole("tab", { name: "Settings" }).click();
  await button(page, "Sign out").click();
  await expect(button(page, "Sign in")).toBeVisible();
  const siblingsOwn = ["one", "two"].map((answer) => ({ studentId: sibling.id, answer }));
  expect(await stored()).toEqual(siblingsOwn);

  await signIn(page, owner);
  await expect(syncPill(page)).toContainText("Sent to teacher");
  expect(await stored()).toEqual([
    ...siblingsOwn,
    { studentId: owner.id, answer: "first" },
    { studentId: owner.id, answer: "second" },
  ]);
  await button(page, "Continue: Dictation 3 / 3").click();
  await expect(answerField(page)).toHaveValue("half typed");
});
