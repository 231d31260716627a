import { expectAccessible } from "./support/accessibility";
import { addPerson, confirm, dialog, field, goTo, openLink, press } from "./support/console-steps";
import { expect, signIn, test } from "./support/fixtures";
import { mapleClass, openTab, studentLine } from "./support/teacher-steps";

const DESK = { viewport: { width: 1280, height: 800 } };

test("the desk's jobs, from a joiner to an erasure, each reach the log", async ({
  server,
  openApp,
}) => {
  const { academy, teacher, students, maple } = await mapleClass(server, ["김민아", "Jun"]);
  const [mina] = students;
  await server.make.class(teacher, [], "Pine");
  await server.make.teacher(academy, { displayName: "Alex", loginId: "alex" });
  await server.call(mina ?? null, "POST", "/account/deletion-request");
  const page = await openApp(undefined, { ...DESK, path: "/admin/settings" });

  await signIn(page, teacher);
  await expect(page.getByRole("alert")).toContainText("sign in to the app");
  await expectAccessible(page);
  await signIn(page, await server.make.admin(academy, { displayName: "Desk" }));
  await field(page, "Public address").fill("localhost:4000");
  await press(page, "Save");
  await expect(field(page, "Public address")).toHaveAccessibleDescription(/phones can open/);
  await field(page, "Public address").fill("maple.example");
  await press(page, "Save");
  await expect(page.getByText("Slips show https://maple.example")).toBeVisible();

  await test.step("a joiner gets a slip, and Escape loses nothing typed", async () => {
    await goTo(page, "Classes");
    await openLink(page, "Maple");
    await press(page, "New student");
    await field(page, "Name").fill("typed");
    await page.keyboard.press("Escape");
    await press(page, "Keep editing");
    await expect(field(page, "Name")).toHaveValue("typed");
    await expectAccessible(page);
    const { password } = await addPerson(page, {
      name: "<b>Sora</b>",
      loginId: "0042",
      role: "Student",
    });
    for (const key of ["Escape", "Escape"]) await page.keyboard.press(key);
    await press(page, "Print");
    const slip = page.frameLocator("#slips").locator("section");
    for (const text of ["<b>Sora</b>", "Maple", "0042", password, "https://maple.example"]) {
      await expect(slip).toContainText(text);
    }
    await confirm(page, "Close");
    await expect(page.locator("#slips")).toHaveCount(0);
  });

  await test.step("a co-teacher joins, and the whole class moves", async () => {
    await press(page, "Add a co-teacher");
    await field(page, "Teacher").selectOption({ label: "Alex · alex" });
    await confirm(page, "Add");
    await expect(page.getByRole("region", { name: "Teachers" })).toContainText("Alex");
    await field(page, "Whole class").check();
    await expectAccessible(page);
    await press(page, "Move");
    await field(page, "Move to").selectOption("Pine");
    await confirm(page, "Move");
    await expect(page.getByText("Moved 3 students.")).toBeVisible();

    await press(page, "Add students");
    await field(page, "Find by name or ID").fill("jun");
    await dialog(page).getByRole("checkbox", { name: /Jun/ }).check();
    await confirm(page, "Add");
    await expect(page.getByRole("region", { name: "Students" })).toContainText("Jun");
    await press(page, "Archive");
    await confirm(page, "Archive");
    await press(page, "Restore");
    await expect(page).toHaveURL(new RegExp(maple.id));
    await expect(page.getByRole("region", { name: "Students" })).toContainText("Jun");
  });

  await test.step("a colleague covers all of a teacher's classes, and a class gets new slips", async () => {
    await field(page, "Whole class").check();
    await press(page, "New slips");
    await press(page, "Reset password");
    await expect(dialog(page)).toContainText("Jun");
    await expect(page.getByTestId("password")).toHaveCount(1);
    await confirm(page, "Close");

    await openLink(page, /Lead teacher/);
    await press(page, "Arrange cover");
    await field(page, "Teacher").selectOption({ label: "Alex · alex" });
    await confirm(page, "Add");
    await page.goBack();
    await openLink(page, /Alex/);
    const covered = page.getByRole("region", { name: "Classes" }).getByRole("listitem");
    await expect(covered).toHaveText([/Maple.*Co-teacher/, /Pine.*Co-teacher/]);
    await covered.last().getByRole("button", { name: "Remove" }).click();
    await expect(covered).toHaveCount(1);
  });

  await test.step("a search leads to a new password", async () => {
    await goTo(page, "People");
    await field(page, "Find by name or ID").pressSequentially("0042");
    await expect(page.getByText("1 person", { exact: true })).toBeVisible();
    await expectAccessible(page);
    await openLink(page, /Sora/);
    await press(page, "Reset password");
    await press(page, "Reset password");
    const password = await page.getByTestId("password").innerText();
    const reply = await server.call(null, "POST", "/auth/login", { loginId: "0042", password });
    expect(reply.status).toBe(200);
    await confirm(page, "Close");
    await press(page, "Disable");
    await expect(page.getByText("Can't sign in")).toBeVisible();
  });

  await test.step("a deletion request ends with the name typed", async () => {
    await goTo(page, "Overview");
    await openLink(page, "See who");
    await openLink(page, /김민아/);
    await press(page, "Erase");
    await dialog(page).getByRole("textbox").fill("김민");
    await press(page, "Erase for good");
    await expect(dialog(page)).toContainText("exactly as it is shown");
    await expectAccessible(page);
    await dialog(page).getByRole("textbox").fill("김민아");
    await confirm(page, "Erase for good");
  });

  await goTo(page, "Log");
  await expect(page.getByRole("listitem").first()).toHaveText(/Erased a person.*Desk/);
  await expect(page.getByRole("main")).toContainText("Moved Jun from Maple to Pine");
  await expect(page.getByRole("main")).not.toContainText("김민아");

  await goTo(page, "Settings");
  await field(page, "Language").selectOption("ko");
  await expect(page.getByRole("heading", { name: "설정", level: 1 })).toBeVisible();
  await expect(page.locator("html")).toHaveAttribute("lang", "ko");
  await press(page, "로그아웃");
  await page.reload();
  await expect(page.getByRole("button", { name: "로그인" })).toBeVisible();
});

test("an English name reaches the teacher, who can change their own password", async ({
  server,
  openApp,
}) => {
  const { academy, teacher, assign } = await mapleClass(server, ["김민아"]);
  await assign();
  const app = await openApp(teacher);
  await expect(studentLine(app, "김민아")).toBeVisible();
  // The app's service worker is in charge by now, and must leave the console alone.
  await app.evaluate(() => navigator.serviceWorker.ready);
  const page = await app.context().newPage();
  await page.goto("/admin/people");
  await signIn(page, await server.make.admin(academy));
  await openLink(page, /김민아/);
  await press(page, "Rename");
  await field(page, "English name (optional)").fill("Mina");
  await confirm(page, "Save");
  await app.bringToFront();
  await expect(studentLine(app, "김민아 (Mina)")).toBeVisible();

  await openTab(app, "Settings");
  await press(app, "Change password");
  await field(app, "Current password").fill("a guess");
  for (const label of ["New password", "Type it again"])
    await field(app, label).fill("a new secret");
  await press(app, "Save the new password");
  await expect(dialog(app)).toContainText("This isn't your current password.");
  await expectAccessible(app);
  await field(app, "Current password").fill(teacher.password);
  await confirm(app, "Save the new password");
  const credentials = { loginId: teacher.loginId, password: "a new secret" };
  expect((await server.call(null, "POST", "/auth/login", credentials)).status).toBe(200);
});
