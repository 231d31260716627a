import { expectAccessible, expectNothingClipped } from "./support/accessibility";
import { expect, test } from "./support/fixtures";
import { assign, dayAt } from "./support/homework";
import {
  answerItems,
  backToToday,
  button,
  finishActivity,
  homeworkCard,
  section,
  syncPill,
  untilDownloaded,
} from "./support/student-steps";

const cardsIn = (page, name) => section(page, name).getByTestId("homework-card");

test("check 2: today's homework is in the main list, and next week's under Upcoming", async ({
  server,
  school,
  openApp,
}) => {
  await assign(server, school, "At the market", dayAt(school, 0));
  await assign(server, school, "A windy day", dayAt(school, 7));
  const page = await openApp(school.student);

  await expect(cardsIn(page, "Due today")).toHaveText([
    /Due today.*At the market.*0 \/ 3.*Latest score —/,
  ]);
  await expect(cardsIn(page, "Upcoming")).toHaveText([/in 7 days.*A windy day/]);
  await button(page, "Upcoming (1)").click();
  await expect(homeworkCard(page, "A windy day")).toBeHidden();
});

test("new, moved and withdrawn homework, and another phone's progress, arrive by themselves", async ({
  server,
  school,
  openApp,
}) => {
  const page = await openApp(school.student);
  await expect(page.getByText("No homework today")).toBeVisible();

  const first = await assign(server, school, "First", dayAt(school, 0), ["vocab"]);
  const second = await assign(server, school, "Second", dayAt(school, 0));
  await expect(cardsIn(page, "Due today")).toHaveText([/First/, /Second/]);

  const attempts = first.unit.words.map((word) =>
    server.make.attempt(first, "vocab", word, "knew"),
  );
  await server.call(school.student, "POST", "/attempts", { attempts });
  await expect(cardsIn(page, "Due today")).toHaveText([/Second/, /Done.*First.*2 \/ 2.*score 100/]);
  await expect(page.getByTestId("summary")).toContainText("2 of 5 done");

  await server.call(school.teacher, "PATCH", `/assignments/${first.id}`, {
    dueDate: dayAt(school, -1),
  });
  await expect(cardsIn(page, "Overdue")).toHaveText([/Done late.*First/]);

  await homeworkCard(page, "Second").click();
  await server.call(school.teacher, "DELETE", `/assignments/${second.id}`);
  await expect(page.getByText("Your teacher withdrew this homework")).toBeVisible();
  await button(page, "Back").click();
  await expect(page.getByTestId("homework-card")).toHaveText([/First/]);
});

test.describe("academy in Seoul, phone in Los Angeles", () => {
  const time = "2027-03-09T16:00:00Z";
  test.use({ serverOptions: { time } });

  test("work due on the 10th is due today, and midnight passes with the screen open and offline", async ({
    server,
    openApp,
  }) => {
    const school = await server.make.school({ timeZone: "Asia/Seoul" });
    await assign(server, school, "Tenth", "2027-03-10");
    await assign(server, school, "Eleventh", "2027-03-11");
    const page = await openApp(school.student, {
      timezoneId: "America/Los_Angeles",
      prepare: (fresh) => fresh.clock.install({ time }),
    });
    await expect(page.getByText("Wed 10 Mar")).toBeVisible();
    await expect(cardsIn(page, "Due today")).toHaveText([/Tenth/]);

    await page.context().setOffline(true);
    await page.clock.fastForward("23:00:00");
    await expect(cardsIn(page, "Due today")).toHaveText([/Eleventh/]);
    await expect(cardsIn(page, "Overdue")).toHaveText([/Overdue · 10 Mar.*Tenth/]);
  });
});

test.describe("at 320 wide, with axe in light and dark", () => {
  const small = { viewport: { width: 320, height: 568 }, serviceWorkers: "block" };
  const LONG =
    "Unit 12: Extraordinarily long-winded conversations at the international supermarket";
  const textbook = "Everyday English for Young Learners, Second Edition";

  async function expectSound(page) {
    await expectAccessible(page);
    await expectNothingClipped(page);
  }

  test("first load, offline without a cache, and no homework", async ({
    server,
    school,
    openApp,
  }) => {
    await assign(server, school, LONG, dayAt(school, 2), ["vocab"], { textbook });
    const held = [];
    let answer = (route) => void held.push(route);
    const page = await openApp(school.student, {
      ...small,
      prepare: (fresh) => fresh.route("/assignments?*", (route) => answer(route)),
    });
    await expect(page.getByLabel("Loading your homework")).toBeVisible();
    await expectSound(page);

    await page.context().setOffline(true);
    answer = (route) => route.abort();
    await Promise.all(held.map(answer));
    await expect(page.getByText("You are offline")).toBeVisible();
    await expect(page.getByText("No homework today")).toBeHidden();
    await expectSound(page);

    answer = (route) => route.continue();
    await page.context().setOffline(false);
    await expect(page.getByText("No homework today")).toBeVisible();
    await expect(cardsIn(page, "Upcoming")).toHaveCount(1);
    await expectSound(page);
  });

  test("a full list, an error that keeps it, and offline with a cache", async ({
    server,
    school,
    openApp,
  }) => {
    await assign(
      server,
      school,
      LONG,
      dayAt(school, 0),
      ["vocab", "fillBlank", "dictation", "composition", "speaking"],
      { textbook },
    );
    for (const days of [-4, -1, -5, -2, -3, 1, 9]) {
      await assign(server, school, `Day ${days}`, dayAt(school, days), ["vocab"], {
        words: [["rain", "비"]],
      });
    }
    const page = await openApp(school.student, {
      ...small,
      prepare: (fresh) =>
        fresh.route("/recordings/counts", (route) =>
          route.fulfill({ json: { submitted: 0, newCommentIds: ["a"] } }),
        ),
    });
    await expect(button(page, "1 new comment from your teacher")).toBeVisible();
    await expect(cardsIn(page, "Overdue")).toHaveText([/Day -1/, /Day -2/, /Day -3/]);
    await untilDownloaded(page, "Day 1");
    await expect(homeworkCard(page, "Day 9")).not.toContainText("Not downloaded");
    await expectSound(page);
    await button(page, "2 more").click();

    await page.route("/assignments?*", (route) => route.fulfill({ status: 500, json: {} }));
    await button(page, "Refresh").click();
    await expect(button(page, "Retry")).toBeVisible();
    await expect(cardsIn(page, "Overdue")).toHaveCount(5);
    await expectSound(page);

    await page.unroute("/assignments?*");
    await page.context().setOffline(true);
    await button(page, "Refresh").click();
    await expect(syncPill(page)).toContainText("Offline · updated");
    await expect(button(page, "Retry")).toBeHidden();
    await expect(homeworkCard(page, "Day 9")).toContainText("Not downloaded");
    await expectSound(page);
    await homeworkCard(page, "Day 9").click();
    await expect(page.getByText("This homework is not downloaded yet")).toBeVisible();
    await expectSound(page);
  });

  test("answers that wait, one that is set aside, and all done", async ({
    server,
    school,
    openApp,
  }) => {
    await assign(server, school, LONG, dayAt(school, 0), ["vocab"], { textbook });
    const page = await openApp(school.student, small);
    await untilDownloaded(page, LONG);
    await page.context().setOffline(true);
    await button(page, "Continue: Vocabulary 1 / 2").click();
    await finishActivity(page, [true, true]);
    await Promise.all([
      page.waitForFunction(() =>
        document.querySelector("[data-testid=day] [data-testid=celebration]"),
      ),
      backToToday(page),
    ]);
    await expect(page.getByTestId("day")).toContainText(
      /All done for today.*2 answers go out when you are online/,
    );
    await expectSound(page);
    await syncPill(page).click();
    await expect(page.getByRole("dialog")).toContainText(/You are offline.*Vocabulary.*2 answers/s);
    await expectSound(page);

    // The real server judges the answers, after one of them is spoilt on the way.
    await page.route("/attempts", (route) => {
      const [first, second] = route.request().postDataJSON().attempts;
      return route.continue({ postData: { attempts: [first, { ...second, itemId: "unknown" }] } });
    });
    await page.context().setOffline(false);
    await expect(page.getByRole("dialog")).toContainText(/Could not be sent.*1 answer/s);
    await expect(page.getByTestId("sync-pill")).toContainText("1 not sent");
    await expectSound(page);
    await page.unroute("/attempts");
    await button(page, "Close").click();

    await page.getByRole("tab", { name: "Settings" }).click();
    await button(page, "Sign out").click();
    await expect(page.getByRole("alertdialog")).toContainText("waiting will not change that");
    await expect(page.getByRole("alertdialog")).not.toContainText(/stay signed in/i);
    await button(page, "Cancel").click();
    await page.getByRole("tab", { name: "Today" }).click();
    await syncPill(page).click();
    await button(page, "Clear this list").click();
    await button(page, "Close").click();

    await button(page, "Continue: Vocabulary 2 / 2").click();
    await answerItems(page, [true]);
    await expect(syncPill(page)).toContainText("Sent to teacher");
  });
});
