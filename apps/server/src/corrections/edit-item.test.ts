import { afterAll, expect, test } from "vitest";
import { correctedClass } from "../../test/support/corrected-class";
import { startTestServer } from "../../test/support/test-server";

const server = await startTestServer({ time: "2027-03-10T03:00:00Z" });
afterAll(server.close);
const { make, call, context } = server;

const TYPO = "I [lke] green [tea].";
const fix = (teacher, { id }, change) => call(teacher, "PATCH", `/sentences/${id}`, change);
const aMinuteLater = () => server.setTime(new Date(context.now().getTime() + 60_000).toISOString());

test("a fix reaches assigned homework, where nobody loses by the typo", async () => {
  const group = await correctedClass(server, { tea: TYPO, students: 4 });
  const { teacher, students, assignment, tea, walk, answer, row, result } = group;
  const [spelt, copied, offline, later] = students;
  await answer(spelt, "dictation", [tea, "I like green tea"], [walk, walk.english]);
  await answer(spelt, "fillBlank", [tea, "like\ntea"]);
  await answer(spelt, "speaking", [tea, "I like green"]);
  await answer(copied, "dictation", [tea, "I lke green tea"]);
  expect(await row(spelt, "dictation")).toMatchObject({ score: 88 });
  const phone = await server.connect(offline);

  const fixed = await fix(teacher, tea, { english: "I like green tea." });
  expect(fixed.body).toMatchObject({ id: tea.id, blankWordIndexes: [1, 3] });
  expect(fixed.body.audioPath).not.toBe(tea.audioPath);
  await expect.poll(() => phone.heard.map(({ event }) => event)).toContain("homework:changed");
  expect(await row(spelt, "dictation")).toMatchObject({ score: 100 });
  expect((await row(spelt, "fillBlank")).results).toEqual([
    { itemId: tea.id, score: 100, correct: true, done: true },
  ]);
  expect(await result(spelt, "speaking", tea)).toMatchObject({ score: 75, correct: true });

  await answer(offline, "dictation", [tea, "I lke green tea"]);
  await answer(later, "dictation", [tea, "I like green tea"]);
  for (const student of students) {
    expect(await result(student, "dictation", tea)).toMatchObject({ score: 100, correct: true });
  }
  const { body: onPhone } = await call(later, "GET", `/assignments/${assignment.id}`);
  expect(onPhone.sentences[0]).toMatchObject({
    english: "I like green tea.",
    formerTexts: [{ english: "I lke green tea." }],
  });

  const { body: atDesk } = await call(teacher, "GET", `/assignments/${assignment.id}/items`);
  expect(atDesk.sentences).toEqual(onPhone.sentences);

  aMinuteLater();
  const next = group.on(await group.assign(), teacher);
  await next.answer(copied, "dictation", [tea, "I lke green tea"]);
  expect(await next.result(copied, "dictation", tea)).toMatchObject({ score: 75 });
});

test("undoing an acceptance keeps what a fix has given since", async () => {
  const { teacher, student, tea, answer, result, accept } = await correctedClass(server, {
    tea: TYPO,
  });
  await answer(student, "composition", [tea, "I like tea."]);
  const { id } = await accept("composition", tea, "I like tea.");
  await fix(teacher, tea, { english: "I [like] green [tea]." });
  await call(teacher, "DELETE", `/accepted-answers/${id}`);
  expect(await result(student, "composition", tea)).toMatchObject({ score: 75, correct: false });
});

test("a new translation marks nothing again, and a repeat changes nothing", async () => {
  const group = await correctedClass(server);
  const { teacher, student, assignment, tea, unit, answer } = group;
  await answer(student, "dictation", [tea, tea.english]);
  // As if an earlier release had marked it otherwise.
  await context.db
    .updateTable("attempts")
    .set({ score: 41 })
    .where("itemId", "=", tea.id)
    .execute();
  const before = await group.stored();

  const change = { english: tea.english, translation: " 나는  녹차가 좋아요. " };
  await Promise.all([fix(teacher, tea, change), fix(teacher, tea, change)]);
  await call(teacher, "PATCH", `/words/${unit.words[0].id}`, { english: "rainfall" });
  expect(await group.stored()).toEqual(before);
  expect((await call(student, "GET", `/assignments/${assignment.id}`)).body).toMatchObject({
    keyVersion: 2,
    words: [{ term: "rainfall", meaning: "비" }, {}],
    sentences: [{ translation: "나는 녹차가 좋아요." }, {}],
  });
});

test("alternatives are right in composition, and not in dictation", async () => {
  const { teacher, student, tea, answer, result } = await correctedClass(server);
  await answer(student, "composition", [tea, "I love green tea."]);
  await fix(teacher, tea, { alternatives: ["I love green tea."] });
  await answer(student, "dictation", [tea, "I love green tea."]);
  expect(await result(student, "composition", tea)).toMatchObject({ score: 100, correct: true });
  expect(await result(student, "dictation", tea)).toMatchObject({ score: 75, correct: false });
});

test.each([
  ["I like green.", "blank_count_changed"],
  ["I [like] green tea.", "blank_count_changed"],
  ["[I like] green [tea].", "blank_count_changed"],
  ["I [like green [tea].", "bad_blanks"],
  ["나는 녹차를 좋아해요.", "not_english"],
  ["  ", "bad_request"],
])("%s is refused as %s, and nothing changes", async (english, code) => {
  const { teacher, student, assignment, tea } = await correctedClass(server);
  expect((await fix(teacher, tea, { english, translation: "차" })).body.code).toBe(code);
  const { body } = await call(student, "GET", `/assignments/${assignment.id}`);
  expect(body.sentences[0]).toEqual(tea);
});

test("only a teacher whose class was given the item may fix it", async () => {
  const { academy, teacher, students, tea } = await correctedClass(server);
  const colleague = await make.teacher(academy);
  await make.class(colleague, students);
  const unassigned = await make.unit(academy, { title: "Later" });
  expect((await fix(colleague, tea, { translation: "차" })).status).toBe(403);
  expect((await fix(teacher, unassigned.sentences[0], { translation: "비" })).status).toBe(403);
});

test("an accepted blank is not carried over to another blank by a fix", async () => {
  const school = await make.school({ unit: { sentences: [["I [like] tea.", "차"]] } });
  const { teacher, student, unit } = school;
  const [sentence] = unit.sentences;
  const assign = () => school.assign({ activityTypes: ["fillBlank"] });
  async function scoreIn(assignment) {
    const attempts = [make.attempt(assignment, "fillBlank", sentence, "love")];
    return (await call(student, "POST", "/attempts", { attempts })).body.progress[0].score;
  }
  const first = await assign();
  const accepted = { activityType: "fillBlank", itemId: sentence.id, answer: "love" };
  await call(teacher, "POST", `/assignments/${first.id}/accepted-answers`, accepted);
  aMinuteLater();
  await fix(teacher, sentence, { english: "I like [tea]." });
  aMinuteLater();
  expect([await scoreIn(first), await scoreIn(await assign())]).toEqual([100, 0]);
});
