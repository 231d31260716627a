import { afterAll, beforeEach, expect, test } from "vitest";
import { runAdmin, scratchFile } from "../../../test/support/admin/admin-console";
import { startTestServer } from "../../../test/support/test-server";

const server = await startTestServer();
afterAll(server.close);
const { make, call } = server;

let academy, teacher, student, group;
beforeEach(async () => {
  academy = await make.academy();
  teacher = await make.teacher(academy);
  student = await make.student(academy);
  group = await make.class(teacher, [student]);
});

const admin = (...args) => runAdmin(server.data.env, ...args, "--academy", academy.id);
const importFile = async (text) => admin("import-textbook", await scratchFile("book.csv", text));
const importRows = (...rows) =>
  importFile(
    [
      "textbook,unit,type,english,translation,alternatives",
      ...rows.map((row) => `Book,One,${row}`),
    ].join("\n"),
  );

async function assign() {
  const [{ units }] = (await call(teacher, "GET", "/textbooks")).body;
  const activityTypes = units[0].wordCount ? ["vocab"] : ["fillBlank", "composition"];
  const { id } = await make.assignment(teacher, group, units[0], { activityTypes });
  return (await call(student, "GET", `/assignments/${id}`)).body;
}

test("alternatives reach the phone and the marks, and are listed to be imported again", async () => {
  await importRows("sentence,I [like] tea.,차가 좋아요.,I [love] tea. | Tea is nice.|");
  const homework = await assign();
  const [tea] = homework.sentences;
  expect(tea.alternatives).toEqual(["I love tea.", "Tea is nice."]);
  const attempts = [make.attempt(homework, "composition", tea, "tea is nice")];
  const { body } = await call(student, "POST", "/attempts", { attempts });
  expect(body.progress).toMatchObject([{ score: 100, results: [{ correct: true }] }]);

  const listed = await admin("list", "items");
  expect((await importFile(listed.stdout)).stdout).toContain("1 item kept, 0 retired");
  await expect(importRows("sentence,I like tea.,차,차가 좋아요")).rejects.toThrow(
    /line 2.*alternatives has one with no English/s,
  );
});

test("an accepted answer outlives imports, for as long as it answers the same question", async () => {
  await importRows("sentence,I [like] tea.,차가 좋아요.");
  const { id, sentences } = await assign();
  const accepted = [
    { activityType: "composition", answer: "Tea is nice." },
    { activityType: "fillBlank", answer: "love" },
  ];
  for (const judged of accepted) {
    const body = { ...judged, itemId: sentences[0].id };
    await call(teacher, "POST", `/assignments/${id}/accepted-answers`, body);
  }
  async function acceptedAfter(row) {
    await importRows(row);
    return (await assign()).sentences[0].accepted?.toSorted(
      (a, b) => b.answer.length - a.answer.length,
    );
  }
  expect(await acceptedAfter("sentence,I [like] tea.,차가 좋아요.")).toEqual(accepted);
  expect(await acceptedAfter("sentence,I [like] tea.,차를 좋아해요.")).toEqual(accepted);
  expect(await acceptedAfter("sentence,I do like [tea].,차를 좋아해요.")).toEqual([accepted[0]]);
  expect(await acceptedAfter("sentence,It is [cold].,추워요.")).toBeUndefined();
});

test("the old file doesn't bring a typo back, even once the rest of its row has changed", async () => {
  const typo = "sentence,I [lke] tea.,차가 좋아요.";
  await importRows(typo);
  const [{ id }] = (await assign()).sentences;
  await call(teacher, "PATCH", `/sentences/${id}`, { english: "I really like tea." });
  const fixed = { english: "I really like tea.", blankWordIndexes: [2] };

  const again = await importRows(typo);
  expect(again.stdout).toContain("0 new sentences, 1 item kept, 0 retired");
  expect(again.stderr).toMatch(/line 2.*corrected.*I really like tea\./);
  expect((await assign()).sentences).toMatchObject([{ ...fixed, id }]);
  expect((await importRows("sentence,I really [like] tea.,차가 좋아요.")).stdout).toContain(
    "1 item kept",
  );
  await importRows("sentence,I [lke] tea.,차가 정말 좋아요.");
  expect((await assign()).sentences).toMatchObject([
    { ...fixed, translation: "차가 정말 좋아요." },
  ]);
});

test("a fix leaves alone another row that was right to be spelt so", async () => {
  const rows = ["word,form,~로부터", "word,form,형태"];
  await importRows(...rows);
  const [{ id }] = (await assign()).words;
  await call(teacher, "PATCH", `/words/${id}`, { english: "from" });
  await importRows(...rows);
  expect((await assign()).words).toMatchObject([{ id, term: "from" }, { term: "form" }]);
});

test("an import says which open homework keeps the old text, and a fix there reaches the book", async () => {
  await importRows("sentence,I [lke] tea.,차가 조아요.");
  const [[old]] = [(await assign()).sentences, await assign()];
  await call(teacher, "DELETE", `/assignments/${(await assign()).id}`);

  const { stderr } = await importRows("sentence,I [lke] tea.,차가 좋아요.");
  expect(stderr).toMatch(/2 open assignments keep the old text.*Fix the textbook/);
  await call(teacher, "PATCH", `/sentences/${old.id}`, { english: "I like tea." });
  expect((await assign()).sentences).toMatchObject([
    { english: "I like tea.", translation: "차가 좋아요." },
  ]);
});
