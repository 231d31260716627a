import { startTestServer } from "../apps/server/test/support/test-server";
import { expectAccessible } from "./support/accessibility";
import { expect, test } from "./support/fixtures";
import { startSchoolNetwork } from "./support/school-network";
import { answerItems, finishActivity, homeworkCard, openActivity } from "./support/student-steps";
import {
  classCard,
  linkPill,
  mapleClass,
  numberedSentences,
  openClass,
  press,
  sendAnswers,
  studentLine,
  studentRow,
  untilLive,
} from "./support/teacher-steps";

const TEN_SENTENCES = { sentences: numberedSentences(10) };

test("check 5: a finished activity reaches the teacher's Home with no refresh", async ({
  server,
  openApp,
}) => {
  const {
    teacher,
    students: [mina],
    unit,
    assign,
  } = await mapleClass(server, ["Mina Kim", "Jun Park"]);
  const assignment = await assign({ activityTypes: ["composition"] });
  const [home, phone] = await Promise.all([openApp(teacher), openApp(mina)]);
  await untilLive(home);
  await expect(classCard(home, "Maple")).toContainText("0 of 2 finished");
  const requests: string[] = [];
  home.on("request", (request) => requests.push(new URL(request.url()).pathname));

  await openActivity(phone, unit.title, "Composition");
  await answerItems(phone, ["It's raining."]);
  await expect(studentLine(home, "Mina Kim")).toContainText("33%");
  await expect(studentLine(home, "Mina Kim").getByLabel("Practising now")).toBeVisible();
  await finishActivity(phone, ["I like green tea.", "We walk to school"]);

  await expect(studentLine(home, "Mina Kim")).toContainText("100%", { timeout: 5000 });
  await expect(classCard(home, "Maple")).toContainText("1 of 2 finished");
  await expect(home.getByLabel("Maple, completion: 50%")).toBeVisible();
  expect(requests).not.toContain("/classes");
  const { body } = await server.call(mina, "GET", `/assignments/${assignment.id}`);
  expect(body.activities).toMatchObject([{ status: "done", score: 89 }]);
});

test.describe("with short-lived tokens", () => {
  test.use({ serverOptions: { env: { ACCESS_TOKEN_SECONDS: "300" } } });

  test("the screen catches up after the server restarts and the token expires", async ({
    server,
    serverOptions,
    openApp,
  }) => {
    const {
      teacher,
      students: [mina],
      unit,
      assign,
    } = await mapleClass(server, ["Mina Kim"], TEN_SENTENCES);
    const assignment = await assign();
    await sendAnswers(server, mina, assignment, unit.sentences.slice(0, 2));
    const page = await openApp(teacher);
    await openClass(page, "Maple");
    await expect(studentRow(page)).toContainText("Dictation 2 / 10");

    await server.stop();
    await expect(linkPill(page)).toHaveText(/Reconnecting/);
    await expect(studentRow(page)).toContainText("Dictation 2 / 10");
    await expectAccessible(page);
    const elsewhere = await startTestServer({ data: server.data });
    await sendAnswers(elsewhere, mina, assignment, unit.sentences.slice(2, 5));
    await elsewhere.close();

    const renewed = page.waitForResponse("**/auth/refresh", { timeout: 60_000 });
    serverOptions.time = new Date(Date.now() + 600_000).toISOString();
    await server.start();
    delete serverOptions.time;
    expect((await renewed).status()).toBe(200);
    await expect(studentRow(page)).toContainText("Dictation 5 / 10");
    await untilLive(page);

    await sendAnswers(server, mina, assignment, unit.sentences.slice(5, 6));
    await expect(studentRow(page)).toContainText("Dictation 6 / 10");
  });
});

test("a reply that is older than an event does not take progress back", async ({
  server,
  openApp,
}) => {
  const {
    teacher,
    students: [mina],
    unit,
    assign,
  } = await mapleClass(server, ["Mina Kim"], TEN_SENTENCES);
  const assignment = await assign();
  await sendAnswers(server, mina, assignment, unit.sentences.slice(0, 3));
  const page = await openApp(teacher, { serviceWorkers: "block" });
  await untilLive(page);

  const held = new Promise<() => Promise<void>>((resolve) =>
    page.route("**/classes", async (route) => {
      const response = await route.fetch();
      resolve(() => route.fulfill({ response }));
    }),
  );
  const refresh = page.getByRole("button", { name: "Refresh" });
  await refresh.click();
  const release = await held;
  await sendAnswers(server, mina, assignment, unit.sentences.slice(3, 4));
  await expect(studentLine(page)).toContainText("40%");

  await release();
  await expect(refresh).toHaveAttribute("aria-busy", "false");
  await expect(studentLine(page)).toContainText("40%");
});

test("the admin's changes reach open screens, and a replaced teacher hears no more", async ({
  server,
  openApp,
  admin,
}) => {
  const {
    academy,
    teacher,
    students: [mina],
    unit,
    assign,
  } = await mapleClass(server, ["Mina Kim"]);
  const assignment = await assign();
  const jun = await server.make.student(academy, { displayName: "Jun Park" });
  const successor = await server.make.teacher(academy);
  const frames: string[] = [];
  const [page, successorPage] = await Promise.all([
    openApp(teacher, {
      prepare: async (opened) =>
        opened.on("websocket", (socket) =>
          socket.on("framereceived", ({ payload }) => frames.push(String(payload))),
        ),
    }),
    openApp(successor),
  ]);
  await openClass(page, "Maple");
  await expect(successorPage.getByText("No classes yet")).toBeVisible();
  await expectAccessible(successorPage);

  await admin("enrol", jun.loginId, "--class", "Maple");
  await expect(studentRow(page, "Jun Park")).toContainText("Not started");

  await admin("set-teacher", successor.loginId, "--class", "Maple");
  await expect(page.getByText("No access")).toBeVisible();
  await expect(page.getByText("Mina Kim")).toHaveCount(0);
  await expect(classCard(successorPage, "Maple")).toBeVisible();
  await sendAnswers(server, mina, assignment, unit.sentences.slice(0, 1));
  await expect(studentLine(successorPage, "Mina Kim")).toContainText("33%");
  await expectAccessible(page);
  expect(frames.filter((frame) => frame.includes("classes:changed"))).not.toEqual([]);
  expect(frames.filter((frame) => frame.includes("progress:updated"))).toEqual([]);
});

test("figures open from the cache with their age, and a failure with no cache offers a retry", async ({
  server,
  openApp,
}) => {
  const {
    teacher,
    students: [mina],
    unit,
    assign,
  } = await mapleClass(server, ["Mina Kim"]);
  await sendAnswers(server, mina, await assign(), unit.sentences.slice(0, 1));
  let reachable = false;
  const page = await openApp(teacher, {
    serviceWorkers: "block",
    prepare: (opened) =>
      opened.route(
        (url) => url.pathname === "/classes",
        (route) => (reachable ? route.continue() : route.fulfill({ status: 500 })),
      ),
  });
  await expect(page.getByText("Something went wrong")).toBeVisible();
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await expectAccessible(page);

  reachable = true;
  await page.getByRole("button", { name: "Refresh" }).click();
  await untilLive(page);
  await expectAccessible(page);

  reachable = false;
  await page.reload();
  await expect(studentLine(page, "Mina Kim")).toContainText("33%");
  await expect(linkPill(page)).toHaveText(/As of \d\d:\d\d/);
  await expectAccessible(page);
});

test("the figures roll over at the academy's midnight", async ({ server, openApp }) => {
  server.setTime("2027-03-09T14:50:00Z");
  const school = await server.make.school({ timeZone: "Asia/Seoul" });
  await school.assign({ dueDate: "2027-03-09" });
  const page = await openApp(school.teacher, {
    timezoneId: "America/Los_Angeles",
    prepare: (opened) => opened.clock.install({ time: "2027-03-09T14:50:00Z" }),
  });
  await untilLive(page);
  await expect(page.getByText("Tue 9 Mar")).toBeVisible();
  await expect(page.getByText("0 of 2 finished")).toBeVisible();

  server.setTime("2027-03-09T15:00:00Z");
  await page.clock.fastForward("10:00");
  await expect(page.getByText("Wed 10 Mar")).toBeVisible();
  await expect(classCard(page, school.class.name)).toContainText(/Nothing due today.*2 overdue/s);
});

test("a hung link stops saying Live, and with no WebSockets both roles keep up over HTTP", async ({
  server,
  openApp,
}) => {
  test.slow();
  const {
    teacher,
    students: [mina],
    unit,
    assign,
  } = await mapleClass(server, ["Mina Kim"], TEN_SENTENCES);
  const assignment = await assign();
  const network = await startSchoolNetwork(server.url);
  const page = await openApp(teacher, { baseURL: network.url });
  await openClass(page, "Maple");
  const patiently = expect.configure({ timeout: 30_000 });

  network.become("hung");
  await sendAnswers(server, mina, assignment, unit.sentences.slice(0, 1));
  await patiently(linkPill(page)).toHaveText(/Reconnecting|As of/);
  await patiently.poll(network.unansweredHandshakes).toBeGreaterThan(0);
  network.become("noWebSockets");
  await patiently(studentRow(page)).toContainText("Dictation 1 / 10");
  await patiently(linkPill(page)).toHaveText(/Not live/);
  await expectAccessible(page);

  const phone = await openApp(mina, { baseURL: network.url });
  await expect(homeworkCard(phone, unit.title)).toHaveCount(1);
  await sendAnswers(server, mina, assignment, unit.sentences.slice(1, 2), { answer: "no" });
  await assign();
  await patiently(studentRow(page)).toContainText("Dictation 2 / 10");
  await patiently(homeworkCard(phone, unit.title)).toHaveCount(2);

  await press(page, "Class options");
  await expect(page.getByRole("button", { name: "Export as CSV" })).toContainText("As of");
  network.become("working");
  await page.keyboard.press("Escape");
  await patiently(linkPill(page)).toHaveText(/Live/);
  network.close();
});
