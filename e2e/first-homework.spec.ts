import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { packagePath } from "../apps/server/src/package-path";
import { freshData } from "../apps/server/test/support/fresh-data";
import { middayZone } from "../apps/server/test/support/midday-zone";
import { expectAccessible } from "./support/accessibility";
import { addPerson, confirm, field, goTo, openLink, press } from "./support/console-steps";
import { expect, signIn, test as base } from "./support/fixtures";
import { finishActivity, openActivity } from "./support/student-steps";
import { classCard, openTab } from "./support/teacher-steps";

/** `english-homework serve` on an empty folder, and the link that it prints. */
const test = base.extend<{ link: URL }>({
  async link({}, use) {
    const { env, remove } = await freshData();
    const child = spawn(process.execPath, [packagePath("dist/cli.js"), "serve"], {
      env: { ...process.env, ...env, PORT: "0", LOG_LEVEL: "error" },
      stdio: ["ignore", "pipe", "ignore"],
    });
    const exited = once(child, "exit");
    for await (const line of createInterface(child.stdout)) {
      if (!line.includes("/admin/setup")) continue;
      await use(new URL(line.trim()));
      break;
    }
    child.kill();
    await exited;
    await remove();
  },
});

test("the set-up page's errors don't outlast their cause or their language", async ({
  openApp,
}) => {
  const desk = await openApp(undefined, { path: "/admin/setup" });
  await field(desk, "Password").fill("a long secre");
  await field(desk, "Type it again").fill("a long secret");
  await press(desk, "Create the academy");
  await expect(desk.getByText("The two passwords differ.")).toBeVisible();
  await field(desk, "Password").fill("a long secret");
  await expect(desk.getByText("The two passwords differ.")).toBeHidden();

  await expect(desk.getByText("Fill this in.")).toHaveCount(3);
  await field(desk, "Language").selectOption("ko");
  await expect(field(desk, "비밀번호")).toHaveValue("a long secret");
  await expect(desk.getByText("Fill this in.")).toHaveCount(0);
});

test("from an empty server's link to a child's first finished homework", async ({
  link,
  openApp,
}) => {
  const { href, origin: baseURL } = link;
  const desk = await openApp(undefined, {
    baseURL,
    path: href,
    timezoneId: middayZone(),
    viewport: { width: 1280, height: 800 },
  });
  await field(desk, "Academy's name").fill("Sunrise");
  await field(desk, "Your name").fill("Director");
  await field(desk, "ID").fill("director");
  for (const label of ["Password", "Type it again"]) await field(desk, label).fill("a long secret");
  await expectAccessible(desk);
  await press(desk, "Create the academy");

  await openLink(desk, "Add teachers and students");
  await press(desk, "Add a person");
  const teacher = await addPerson(desk, { name: "Grace", loginId: "grace", role: "Teacher" });
  await press(desk, "Set it now");
  await field(desk, "Public address").fill("sunrise.example");
  await press(desk, "Save");
  await press(desk, "Print");
  await expect(desk.frameLocator("#slips").locator("section")).toContainText("sunrise.example");
  await confirm(desk, "Close");

  await goTo(desk, "Classes");
  await press(desk, "Add a class");
  await field(desk, "Class name").fill("Maple");
  await field(desk, "Lead teacher").selectOption({ label: "Grace · grace" });
  await confirm(desk, "Add");
  await press(desk, "New student");
  const student = await addPerson(desk, { name: "김민아", loginId: "0042", role: "Student" });
  await confirm(desk, "Close");

  await goTo(desk, "Textbooks");
  await openLink(desk, "Add a unit");
  await field(desk, "Textbook").fill("Start");
  await field(desk, "Unit").fill("Rain");
  await field(desk, "Rows from a spreadsheet").fill("umbrella\t우산\n");
  await expect(desk.getByText("New word: umbrella · 우산")).toBeVisible();
  await expectAccessible(desk);
  await press(desk, "Import");
  await expect(desk.getByRole("link", { name: /Rain/ })).toContainText("1 word");

  const app = await openApp(undefined, { baseURL });
  await signIn(app, teacher);
  await openTab(app, "Assign");
  await expect(app.getByText("1 item for 1 student")).toBeVisible();
  await press(app, "Assign");

  const phone = await openApp(undefined, { baseURL });
  await signIn(phone, student);
  await openActivity(phone, "Rain", "Vocabulary");
  await finishActivity(phone, [true]);

  await expect(classCard(app, "Maple")).toContainText("100%");
  await goTo(desk, "Overview");
  await expect(desk.getByRole("link", { name: /Maple/ })).toContainText("100%");
  await expectAccessible(desk);
});
