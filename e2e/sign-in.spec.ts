import { expectAccessible, expectNothingClipped } from "./support/accessibility";
import { expect, signIn, test } from "./support/fixtures";

const heading = (page, name) => page.getByRole("heading", { name, exact: true });

test("check 1: an unknown ID is refused, with no navigation", async ({ openApp }) => {
  const page = await openApp(undefined, { viewport: { width: 320, height: 568 } });
  await expect(page.getByText("No ID? Ask your academy")).toBeVisible();
  await signIn(page, { loginId: "nobody", password: "anything" });

  await expect(page.getByRole("alert")).toHaveText("ID or password is incorrect");
  await expect(page).toHaveURL("/");
  await expect(page.getByRole("tab")).toHaveCount(0);
  await expect(page.getByLabel("ID", { exact: true })).toHaveValue("nobody");
  await expectAccessible(page);
  await expectNothingClipped(page);
});

test("a disabled account is sent back to Sign-in, and told why", async ({
  openApp,
  school,
  admin,
}) => {
  const page = await openApp(school.student);
  await expect(page.getByText("No homework today")).toBeVisible();
  await admin("disable", school.student.loginId);
  await expect(heading(page, "Sign in")).toBeVisible();

  await signIn(page, { ...school.student, password: "wrong" });
  await expect(page.getByRole("alert")).toHaveText("ID or password is incorrect");
  await signIn(page, school.student);
  await expect(page.getByRole("alert")).toHaveText("Account inactive, contact your academy");
});

test("offline, a banner offers a retry that signs in", async ({ openApp, school }) => {
  const page = await openApp();
  await page.getByRole("button", { name: "Sign in" }).click();
  await expect(page.getByRole("alert")).toHaveText(["Enter your ID", "Enter your password"]);
  await expectAccessible(page);

  await page.context().setOffline(true);
  await signIn(page, school.teacher);
  await expect(page.getByRole("alert")).toContainText("Check your connection");
  await expectAccessible(page);
  await page.context().setOffline(false);
  await page.getByRole("button", { name: "Retry" }).click();
  await expect(heading(page, "Classes")).toBeVisible();
});

test("a second tab follows a sign-out and a sibling's sign-in", async ({ openApp, school }) => {
  const first = await openApp(school.student);
  const second = await first.context().newPage();
  await second.goto("/app/settings");
  await expect(second.getByText(school.student.loginId, { exact: true })).toBeVisible();

  await first.bringToFront();
  await first.getByRole("tab", { name: "Settings" }).click();
  await first.getByRole("button", { name: "Sign out" }).click();
  await expect(heading(second, "Sign in")).toBeVisible();
  await signIn(first, school.students[1]);
  await expect(heading(second, "Today")).toBeVisible();
  await expect(second.getByText(school.students[1].displayName)).toBeVisible();
});

test.describe("with short-lived tokens", () => {
  test.use({ serverOptions: { env: { ACCESS_TOKEN_SECONDS: "2" } } });

  test("two tabs stay signed in and live through a restart", async ({
    openApp,
    school,
    server,
  }) => {
    const first = await openApp(school.student);
    const tabs = [first, await first.context().newPage()];
    await tabs[1].goto("/");
    for (const tab of tabs) await expect(tab.getByText("No homework today")).toBeVisible();
    const { session } = await first.evaluate(() => JSON.parse(localStorage["sign-in"]));
    await expect.poll(async () => (await server.call(session, "GET", "/me")).status).toBe(401);

    await server.stop();
    await server.start();
    await server.make.assignment(school.teacher, school.class, school.unit);
    for (const tab of tabs)
      await expect(tab.getByRole("heading", { name: "Due today" })).toBeVisible();
  });
});
