import { afterAll, beforeEach, expect, test } from "vitest";
import { runAdmin, scratchFile } from "../../test/support/admin/admin-console";
import { correctedClass } from "../../test/support/corrected-class";
import { holding, overlap } from "../../test/support/overlap";
import { startTestServer } from "../../test/support/test-server";
import { editItem } from "./edit-item";

const server = await startTestServer();
afterAll(server.close);
const { make, call } = server;

const VALID = "Tea is nice.";

let group;
beforeEach(async () => void (group = await correctedClass(server, { students: 1 })));

/** Imports a unit of one sentence and assigns it. */
async function edition(english, translation) {
  const { academy, teacher, student } = group;
  const rows = `textbook,unit,type,english,translation\nDrinks,One,sentence,${english},${translation}`;
  const file = await scratchFile("book.csv", rows);
  await runAdmin(server.data.env, "import-textbook", file, "--academy", academy.id);
  const { body: textbooks } = await call(teacher, "GET", "/textbooks");
  const [unit] = textbooks.find(({ title }) => title === "Drinks").units;
  const activityTypes = ["fillBlank", "dictation", "composition"];
  const assignment = await make.assignment(teacher, group.class, unit, { activityTypes });
  const [item] = (await call(student, "GET", `/assignments/${assignment.id}`)).body.sentences;
  const { answer, accept, result } = group.on(assignment, teacher);
  return {
    item,
    answer: (type, text) => answer(student, type, [item, text]),
    accept: (type, text) => accept(type, item, text),
    isCorrect: async (type) => (await result(student, type, item)).correct,
  };
}

const listed = async () => (await call(group.teacher, "GET", "/accepted-answers")).body;
const remove = ({ activityType, item, answer }) =>
  call(group.teacher, "POST", "/accepted-answers/remove", {
    activityType,
    itemId: item.id,
    answer,
  });

test.each([
  ["composition", VALID, "I do [like] tea.", "차가 좋아요."],
  ["dictation", "I like tee.", "I like [tea].", "차가 좋아요."],
  ["fillBlank", "love", "I [like] tea.", "차를 좋아해요."],
])("a %s accepted before and after an import is one answer", async (type, text, ...row) => {
  const editions = [await edition("I [like] tea.", "차가 좋아요."), await edition(...row)];
  for (const each of editions) await each.answer(type, text);
  for (const each of editions) await each.accept(type, text);
  const [one, other] = await listed();
  expect(one.item.id).not.toBe(other.item.id);

  await remove(one);
  expect(await listed()).toEqual([]);
  expect(one.identity).toBe(other.identity);
  for (const each of editions) expect(await each.isCorrect(type)).toBe(false);
});

test("the same word accepted for another blank is another answer, and stays", async () => {
  const verb = await edition("I [like] tea.", "차가 좋아요.");
  const noun = await edition("I like [tea].", "차가 좋아요.");
  for (const each of [verb, noun]) await each.answer("fillBlank", "drink");
  for (const each of [verb, noun]) await each.accept("fillBlank", "drink");
  const both = await listed();
  const [ofVerb, ofNoun] = [verb, noun].map((each) =>
    both.find(({ item }) => item.id === each.item.id),
  );

  await remove(ofNoun);
  expect(await listed()).toEqual([ofVerb]);
  expect(await verb.isCorrect("fillBlank")).toBe(true);
  expect(ofVerb.identity).not.toBe(ofNoun.identity);
});

test("a removal reaches the other copies after the listed one was undone, and can be repeated", async () => {
  const { teacher, student, tea } = group;
  const again = group.on(await group.assign({ activityTypes: ["composition"] }), teacher);
  for (const each of [group, again]) await each.answer(student, "composition", [tea, VALID]);
  for (const each of [group, again]) await each.accept("composition", tea, VALID);
  const [shown] = await listed();

  await call(teacher, "DELETE", `/accepted-answers/${shown.id}`);
  expect((await remove(shown)).status).toBe(204);
  expect(await listed()).toEqual([]);
  for (const each of [group, again]) {
    expect(await each.result(student, "composition", tea)).toMatchObject({ correct: false });
  }
  expect((await remove(shown)).status).toBe(204);
});

test.runIf(process.env.TEST_DATABASE_URL)("a removal outlasts a fix to its sentence", async () => {
  const { teacher, student, tea, unit } = group;
  const { context } = server;
  await group.answer(student, "dictation", [tea, VALID]);
  await group.accept("dictation", tea, VALID);
  const [shown] = await listed();

  const outcomes = await overlap(
    context.db,
    holding("units", { id: unit.id }),
    () => editItem(context, teacher, { id: tea.id, kind: "sentence" }, { english: "I like tea." }),
    () => remove(shown),
  );
  expect(outcomes).toEqual(["done", "done"]);
  expect(await listed()).toEqual([]);
});
