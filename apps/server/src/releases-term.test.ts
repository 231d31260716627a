import { expect, onTestFinished, test } from "vitest";
import { TEST_PASSWORD } from "../test/support/builders";
import { FORMS_OF_DATA } from "../test/support/release-forms";
import { DAY_AFTER_FIXTURES, releases } from "../test/support/releases";
import { startTestServer } from "../test/support/test-server";

// The first release had no console, plans or corrections.
const cases = releases()
  .filter((release) => release !== "0.1.0")
  .flatMap((release) => FORMS_OF_DATA.map(([form, open]) => [release, form, open]));

test.each(cases)("the term that %s stored opens whole from its %s", async (release, _, open) => {
  const data = await open(release);
  const server = await startTestServer({ data, time: DAY_AFTER_FIXTURES });
  onTestFinished(() => server.close().finally(data.remove));
  const get = async (as, url) => (await server.call(as, "GET", url)).body;
  const signIn = async (url, loginId, password = "fixture-password") =>
    (await server.call(null, "POST", url, { loginId, password })).body;
  const [grace, jun] = [await signIn("/auth/login", "grace"), await signIn("/auth/login", "jun")];
  const desk = await signIn("/admin/api/login", "desk", TEST_PASSWORD);

  const log = await get(desk, "/admin/api/log");
  expect(log.map(({ action }) => action)).toContain("co_teacher_added");
  const [, pine] = await get(grace, "/classes");
  expect(pine).toMatchObject({ name: "Pine", students: [{ englishName: "John" }] });
  const month = "from=2027-03-01&to=2027-03-31";
  const reports = await get(grace, `/classes/${pine.id}/parent-reports?${month}`);
  expect(JSON.stringify(reports)).toContain("A good month.");

  const [nights] = await get(grace, `/classes/${pine.id}/assignments?due=past`);
  expect(await get(jun, `/assignments/${nights.id}`)).toMatchObject({
    sentences: [{ english: "I go to sleep." }],
    excusedActivities: ["vocab"],
    activities: [
      {
        activityType: "composition",
        score: 100,
        results: [{ accepted: { answer: "I go to bed." } }],
      },
    ],
  });
  expect(await get(jun, "/assignments?due=upcoming")).toMatchObject([
    { className: "Pine", dueDate: "2027-03-15", vocabMode: "spell" },
  ]);
});
