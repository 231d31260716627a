import { afterAll, expect, test } from "vitest";
import { startTestServer } from "../../test/support/test-server";

const server = await startTestServer({ time: "2027-03-10T03:00:00Z" });
afterAll(server.close);
const { make, call } = server;

const WORDS = [
  ["big", "큰"],
  ["large", "큰, 넓은"],
  ["colour", "색"],
  ["rain", "비"],
  ["tea", "차"],
];

async function testOn(vocabMode, words = WORDS) {
  const school = await make.school({ unit: { words } });
  const { teacher, student, unit } = school;
  const choices = { activityTypes: ["vocab"], vocabMode };
  const made = await call(teacher, "POST", "/assignments", {
    ...choices,
    classId: school.class.id,
    unitId: unit.id,
    dueDate: "2027-03-10",
  });
  const detail = async () => (await call(student, "GET", `/assignments/${made.body.id}`)).body;
  async function answer(...answers) {
    const attempts = answers.map(([index, text]) =>
      make.attempt(made.body, "vocab", unit.words[index], text),
    );
    return (await call(student, "POST", "/attempts", { attempts })).body.progress[0];
  }
  return { ...school, choices, made, detail, answer };
}

test("the default is cards, which take nothing but the two responses", async () => {
  const { made, detail, answer } = await testOn(undefined);
  expect(made.body.vocabMode).toBe("cards");
  expect((await detail()).words[0]).not.toHaveProperty("choices");
  expect(await answer([0, "큰"], [1, "knew"])).toMatchObject({ itemsDone: 1 });
});

test("a word to choose has its meaning among three that it doesn't share", async () => {
  const { detail } = await testOn("choose");
  const { words } = await detail();
  for (const { meaning, choices } of words) {
    expect(new Set(choices).size).toBe(4);
    expect(choices).toContain(meaning);
    expect(choices.filter((choice) => choice.includes("큰"))).toHaveLength(1);
  }
  expect((await detail()).words).toEqual(words);
});

test("a small unit borrows wrong meanings from its own textbook only", async () => {
  const { academy, detail } = await testOn("choose", WORDS.slice(2, 4));
  await make.unit(academy, { words: [["bus", "버스"]] });
  await make.unit(academy, { textbook: "Another", words: [["cat", "고양이"]] });
  expect((await detail()).words[0].choices).toEqual(["버스", "비", "색"]);
});

test("a textbook with one meaning can't be chosen from", async () => {
  const { made } = await testOn("choose", WORDS.slice(0, 2));
  expect(made).toMatchObject({ status: 422, body: { code: "too_few_meanings" } });
});

test.each([
  ["choose", ["큰", "큰, 넓은", "색", "비", "차"]],
  ["spell", ["big", "Large", "color", "rain", "tea"]],
])("%s: the first answer scores, and a word is done once it is right", async (mode, right) => {
  const { answer } = await testOn(mode);
  const [, ...others] = right.entries();
  expect(await answer([0, "knew"], ...others)).toMatchObject({ itemsDone: 4, score: null });
  expect(await answer([0, right[1]])).toMatchObject({ itemsDone: 4 });
  expect(await answer([0, right[0]])).toMatchObject({ status: "done", score: 80 });
});

test("a teacher can accept a spelling", async () => {
  const { teacher, unit, made, answer, detail } = await testOn("spell", WORDS.slice(0, 1));
  await answer([0, "large"]);
  await call(teacher, "POST", `/assignments/${made.body.id}/accepted-answers`, {
    activityType: "vocab",
    itemId: unit.words[0].id,
    answer: "large",
  });
  expect((await detail()).activities).toMatchObject([{ status: "done", score: 100 }]);
});

const accept = async ({ teacher, unit, made }, index, answer) => {
  const accepted = { activityType: "vocab", itemId: unit.words[index].id, answer };
  return (await call(teacher, "POST", `/assignments/${made.body.id}/accepted-answers`, accepted))
    .body;
};

test("a word that was right when typed stays done when its acceptance is removed", async () => {
  const work = await testOn("spell", WORDS.slice(0, 1));
  const { id } = await accept(work, 0, "large");
  await work.answer([0, "large"]);
  await call(work.teacher, "DELETE", `/accepted-answers/${id}`);
  expect((await work.detail()).activities).toMatchObject([{ status: "done", score: 0 }]);
});

test("a retry made while the homework was closed stays practice through a correction", async () => {
  const work = await testOn("spell", WORDS.slice(2, 4));
  const closing = `/assignments/${work.made.body.id}/close`;
  await work.answer([0, "hue"], [1, "snow"]);
  await call(work.teacher, "POST", closing);
  server.setTime("2027-03-10T03:01:00Z");
  await work.answer([1, "rain"]);
  await call(work.teacher, "DELETE", closing);
  await accept(work, 0, "hue");
  expect((await work.detail()).activities).toMatchObject([{ itemsDone: 1 }]);
});

test("nobody loses by a meaning that is corrected after they downloaded it", async () => {
  const { teacher, unit, answer, detail } = await testOn("choose");
  await call(teacher, "PATCH", `/words/${unit.words[3].id}`, { translation: "빗물" });
  expect((await detail()).words[3].choices).toContain("빗물");
  expect((await answer([3, "비"])).results).toMatchObject([{ correct: true }]);
});

test("a plan gives each assignment the mode", async () => {
  const { teacher, unit, choices, ...school } = await testOn("spell");
  const { body } = await call(teacher, "POST", "/plans", {
    ...choices,
    classIds: [school.class.id],
    unitIds: [unit.id],
    firstDate: "2027-03-11",
    weekdays: [4],
  });
  expect(body).toMatchObject([{ vocabMode: "spell" }]);
});
