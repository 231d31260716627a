import { afterAll, expect, test } from "vitest";
import { runAdmin, scratchFile } from "../../../test/support/admin/admin-console";
import { startTestServer } from "../../../test/support/test-server";

const server = await startTestServer();
afterAll(server.close);
const { make, call } = server;

test("a sign inside an imported blank's brackets must be typed, and one outside may be", async () => {
  const { academy, teacher, students, class: group } = await make.school();
  const rows = ["It is my [parents'] car.", "It is [$5].", "It is $[6]."].map(
    (english) => `Signs,One,sentence,${english},뜻`,
  );
  const file = await scratchFile(
    "book.csv",
    ["textbook,unit,type,english,translation", ...rows].join("\n"),
  );
  await runAdmin(server.data.env, "import-textbook", file, "--academy", academy.id);
  const { body: books } = await call(teacher, "GET", "/textbooks");
  const [unit] = books.find(({ title }) => title === "Signs").units;
  const assignment = await make.assignment(teacher, group, unit, { activityTypes: ["fillBlank"] });

  async function scoresOf(student, answers) {
    const { sentences } = (await call(student, "GET", `/assignments/${assignment.id}`)).body;
    const attempts = answers.map((answer, index) =>
      make.attempt(assignment, "fillBlank", sentences[index], answer),
    );
    const { progress } = (await call(student, "POST", "/attempts", { attempts })).body;
    return progress[0].results.map(({ score }) => score);
  }
  expect(await scoresOf(students[0], ["parents'", "$5", "$6"])).toEqual([100, 100, 100]);
  expect(await scoresOf(students[1], ["parents", "5", "6"])).toEqual([0, 0, 100]);
});
