import { test as base, expect, type Browser, type Page } from "@playwright/test";
import { withData } from "../apps/server/test/support/stored-data";
import {
  CAN_START_POSTGRES,
  startThrowawayPostgres,
} from "../apps/server/test/resilience/support/throwaway-postgres";
import { freshData } from "../apps/server/test/support/fresh-data";
import { spawnServer } from "../apps/server/test/support/processes";
import { signedInState } from "../scripts/signed-in";
import { answerItems, openActivity } from "./support/student-steps";
import {
  linkPill,
  mapleClass,
  numberedSentences,
  openClass,
  studentRow,
} from "./support/teacher-steps";

const SENTENCES = numberedSentences(10);
/** Longer than the app's slowest back-off, which a long outage reaches. */
const CATCH_UP = { timeout: 90_000 };

/** A server process that can be killed, and started again at its address. */
async function killableServer(env) {
  const settings = { ...env, WEB_DIR: process.env.WEB_DIR ?? "", LOG_LEVEL: "silent" };
  let running = await spawnServer(settings);
  return {
    url: running.url,
    kill: () => running.stop("SIGKILL"),
    start: async () => void (running = await spawnServer({ ...settings, PORT: running.port })),
  };
}

async function openApp(browser: Browser, url: string, user): Promise<Page> {
  const storageState = await signedInState(url, user);
  const page = await (await browser.newContext({ baseURL: url, storageState })).newPage();
  await page.goto("/");
  return page;
}

const test = base.extend({
  async cluster({}, use) {
    const postgres = await startThrowawayPostgres();
    const { env, remove } = await freshData(postgres.url);
    const [students, teachers] = await Promise.all([killableServer(env), killableServer(env)]);
    await use({ postgres, env, students, teachers });
    await Promise.all([students.kill(), teachers.kill()]);
    await remove().finally(postgres.remove);
  },
});

test.skip(
  !CAN_START_POSTGRES,
  "Needs TEST_DATABASE_URL, and root to start a PostgreSQL of its own",
);

test("the teacher's screen ends equal to the database, whichever process fails", async ({
  browser,
  cluster: { postgres, env, students, teachers },
}) => {
  test.setTimeout(400_000);
  const maple = await withData(env, async (data) => {
    const made = await mapleClass(data, ["Mina Kim"], { sentences: SENTENCES });
    await made.assign({ activityTypes: ["composition"] });
    return made;
  });
  const [phone, screen] = await Promise.all([
    openApp(browser, students.url, maple.students[0]),
    openApp(browser, teachers.url, maple.teacher),
  ]);
  await Promise.all([
    openActivity(phone, maple.unit.title, "Composition"),
    openClass(screen, "Maple"),
  ]);

  let answered = 0;
  const answer = (count: number) =>
    answerItems(
      phone,
      maple.unit.sentences.slice(answered, (answered += count)).map(({ english }) => english),
    );
  async function expectScreenAndDatabaseToAgree() {
    await expect(studentRow(screen)).toContainText(`Composition ${answered} / 10`, CATCH_UP);
    await expect(linkPill(screen)).toHaveText(/Live/, CATCH_UP);
    await withData(env, async ({ db }) => {
      const progress = await db.selectFrom("progress").select("itemsDone").execute();
      expect(progress).toEqual([{ itemsDone: answered }]);
      expect(await db.selectFrom("attempts").select("id").execute()).toHaveLength(answered);
    });
  }

  await test.step("an answer crosses from one process to the other", async () => {
    await answer(1);
    await expectScreenAndDatabaseToAgree();
  });

  await test.step("the student's process is killed", async () => {
    await answer(1);
    await students.kill();
    await answer(1);
    await students.start();
    await expectScreenAndDatabaseToAgree();
  });

  await test.step("the teacher's process is killed", async () => {
    await teachers.kill();
    await expect(linkPill(screen)).not.toHaveText(/Live/);
    await answer(2);
    await teachers.start();
    await expectScreenAndDatabaseToAgree();
  });

  await test.step("PostgreSQL crashes and restarts", async () => {
    await answer(1);
    await postgres.crash();
    await expect(linkPill(screen)).not.toHaveText(/Live/);
    await answer(2);
    await postgres.start();
    await expectScreenAndDatabaseToAgree();
  });

  await test.step("the next answer arrives live", async () => {
    await answer(1);
    await expectScreenAndDatabaseToAgree();
  });
  await Promise.all([phone, screen].map((page) => page.context().close()));
});
