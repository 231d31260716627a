import { expectAccessible, expectNothingClipped } from "./support/accessibility";
import { expect, signIn, test } from "./support/fixtures";

const button = (page, name) => page.getByRole("button", { name });

/** Every key in every IndexedDB database of the page, with its database and store. */
const storedKeys = (page) =>
  page.evaluate(async () => {
    const result = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const found = [];
    for (const { name } of await indexedDB.databases()) {
      const database = await result(indexedDB.open(name));
      for (const store of database.objectStoreNames) {
        const keys = await result(database.transaction(store).objectStore(store).getAllKeys());
        found.push(...keys.map((key) => `${name}/${store}/${key}`));
      }
      database.close();
    }
    return found;
  });

test("Settings shows the account and microphone, and keeps the chosen theme", async ({
  openApp,
  school,
}) => {
  const page = await openApp(school.student, {
    viewport: { width: 320, height: 568 },
    prepare: (page) =>
      page.addInitScript(() => {
        navigator.mediaDevices.getUserMedia = async () =>
          reportError(new Error("Prompted for the microphone"));
      }),
  });
  await page.getByRole("tab", { name: "Settings" }).click();
  await expect(page.getByText(school.student.loginId, { exact: true })).toBeVisible();
  await expect(page.getByText(school.academy.name)).toBeVisible();
  await expect(button(page, "Microphone")).toContainText(/Not asked yet|Not allowed/);
  await expectAccessible(page);

  await button(page, "Microphone").click();
  await expect(page.getByRole("dialog")).toBeFocused();
  await expectAccessible(page);
  await page.keyboard.press("Escape");
  await expect(button(page, "Microphone")).toBeFocused();

  await page.getByRole("radio", { name: "Dark" }).press("Space");
  await page.reload();
  await expect(page.getByRole("radio", { name: "Dark" })).toBeChecked();
  await expect(page.getByRole("main")).toHaveCSS("background-color", "rgb(0, 0, 0)");

  await page.addStyleTag({ content: "html { font-size: 200% }" });
  await expectNothingClipped(page);
});

test("a deletion request is confirmed, retried, and stays visible", async ({
  openApp,
  school,
  admin,
}) => {
  const page = await openApp(school.student);
  await page.getByRole("tab", { name: "Settings" }).click();
  await button(page, "Request account deletion").click();
  await page.context().setOffline(true);
  await button(page, "Request deletion").click();
  await expect(page.getByRole("alertdialog")).toContainText("You are offline");
  await expectAccessible(page);

  await page.context().setOffline(false);
  await button(page, "Request deletion").click();
  await expect(page.getByText("Deletion requested")).toBeVisible();
  await page.reload();
  await expect(page.getByText("Deletion requested")).toBeVisible();
  expect((await admin("deletion-requests")).stdout).toContain(school.student.loginId);
});

async function answerOneWordUnsent(openApp, school) {
  const assignment = await school.assign({ activityTypes: ["vocab"] });
  const page = await openApp(school.student);
  await page.route("**/attempts", (route) => route.fulfill({ status: 503, json: {} }));
  await page.goto(`/app/assignments/${assignment.id}/vocab`);
  await Promise.all([page.waitForRequest("**/attempts"), button(page, /^Knew it/).click()]);
  await button(page, /^(Back|Close)/).click();
  await button(page, "Back").click();
  await page.getByRole("tab", { name: "Settings" }).click();
  return page;
}

test("sign-out warns of unsent work, and sends it when it can", async ({
  openApp,
  school,
  server,
}) => {
  const page = await answerOneWordUnsent(openApp, school);
  await button(page, "Sign out").click();
  await expect(page.getByRole("alertdialog", { name: "1 item not sent" })).toBeVisible();
  await button(page, "Stay signed in").click();

  await button(page, "Sign out").click();
  await expect(page.getByRole("alertdialog")).toBeVisible();
  await page.unroute("**/attempts");
  await expect(page.getByText("Everything is sent")).toBeVisible({ timeout: 45_000 });
  await expect(page.getByRole("alertdialog")).toBeHidden();
  await button(page, "Sign out").click();
  await expect(button(page, "Sign in")).toBeVisible();
  const { body } = await server.call(school.student, "GET", "/assignments?due=today");
  expect(body[0].itemsDone).toBe(1);
});

test("sign-out removes the user's data and revokes the tokens", async ({
  openApp,
  school,
  server,
}) => {
  const page = await answerOneWordUnsent(openApp, school);
  const { session } = await page.evaluate(() => JSON.parse(localStorage["sign-in"]));
  expect(await storedKeys(page)).not.toEqual([]);
  await button(page, "Sign out").click();
  await button(page, "Delete and sign out").click();

  await expect(button(page, "Sign in")).toBeVisible();
  expect(await storedKeys(page)).toEqual([]);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(school.student.id);
  await expect.poll(async () => (await server.call(session, "GET", "/me")).status).toBe(401);

  await signIn(page, school.students[1]);
  await expect(page).toHaveURL("/app/today");
});
