import { afterAll, describe, expect, test } from "vitest";
import { correctedClass } from "../../test/support/corrected-class";
import { startTestServer } from "../../test/support/test-server";
import { addCorrection, removeCorrection } from "./corrections";

const server = await startTestServer();
afterAll(server.close);
const { make, call, context } = server;

const VALID = "Green tea pleases me.";

describe("accepting an answer", () => {
  test("re-marks all who gave it, finished or not, moves their screens, and can be undone", async () => {
    const group = await correctedClass(server);
    const { teacher, students, assignment, tea, walk, answer, row, accept } = group;
    const [mina, jun, sora] = students;
    await answer(mina, "composition", [tea, VALID], [walk, walk.english]);
    await answer(jun, "composition", [tea, "green tea  pleases me"]);
    await answer(sora, "composition", [tea, "Dogs bark."], [walk, VALID]);
    await answer(sora, "dictation", [tea, VALID]);
    const before = await group.stored();
    const was = await row(mina, "composition");
    const [desk, phone] = [await server.connect(teacher), await server.connect(mina)];
    await desk.join(group.class);

    const { id } = await accept("composition", tea, VALID);
    const now = await row(mina, "composition");
    expect(was.score).toBeLessThan(80);
    expect(now).toEqual({
      ...was,
      score: 100,
      revision: was.revision + 1,
      results: [
        { itemId: tea.id, score: 100, correct: true, done: true, accepted: { answer: VALID } },
        was.results[1],
      ],
    });
    expect(await row(jun, "composition")).toMatchObject({ score: null, wrongStreak: 0 });
    const ofSora = (rows) => rows.filter(({ studentId }) => studentId === sora.id);
    expect(ofSora(await group.stored())).toEqual(ofSora(before));
    for (const { heard } of [desk, phone]) {
      await expect
        .poll(() => heard.map(({ payload }) => payload))
        .toContainEqual(expect.objectContaining({ ...now, assignmentId: assignment.id }));
    }
    const report = await call(teacher, "GET", `/students/${mina.id}/report`);
    expect(report.body).toMatchObject({ wrongItems: [], trend: [{ score: 100 }] });

    expect((await call(teacher, "DELETE", `/accepted-answers/${id}`)).status).toBe(200);
    expect(await group.stored()).toEqual(before);
    expect((await row(mina, "composition")).revision).toBe(was.revision + 2);
    expect((await call(teacher, "DELETE", `/accepted-answers/${id}`)).status).toBe(404);
  });

  test("holds for later answers in the academy, and its removal re-marks only its own assignment", async () => {
    const group = await correctedClass(server);
    const { students, tea, answer, result, accept } = group;
    const [mina, jun, sora] = students;
    const colleague = await make.teacher(group.academy, { displayName: "Grace" });
    const elsewhere = group.on(
      await make.assignment(colleague, await make.class(colleague, students), group.unit, {
        activityTypes: ["composition"],
      }),
      colleague,
    );
    await elsewhere.answer(mina, "composition", [tea, VALID]);

    const { id } = await accept("composition", tea, VALID);
    await answer(jun, "composition", [tea, VALID]);
    await elsewhere.answer(jun, "composition", [tea, VALID]);
    expect(await result(jun, "composition", tea)).toMatchObject({ score: 100, correct: true });
    expect(await elsewhere.result(mina, "composition", tea)).toMatchObject({ correct: false });
    const { body: onPhone } = await call(sora, "GET", `/assignments/${elsewhere.assignment.id}`);
    expect(onPhone.sentences[0].accepted).toEqual([{ activityType: "composition", answer: VALID }]);
    expect(onPhone.keyVersion).toBe(1);
    expect((await call(colleague, "GET", "/accepted-answers")).body).toMatchObject([
      { id, answer: VALID, item: { id: tea.id }, acceptedBy: { id: group.teacher.id } },
    ]);

    await call(colleague, "DELETE", `/accepted-answers/${id}`);
    expect(await result(jun, "composition", tea)).toMatchObject({ correct: false });
    // Not even a rebuild of that very item takes the other assignment's mark back.
    await elsewhere.accept("composition", tea, "Dogs bark.");
    expect(await elsewhere.result(jun, "composition", tea)).toMatchObject({ correct: true });
    await elsewhere.answer(sora, "composition", [tea, VALID]);
    expect(await elsewhere.result(sora, "composition", tea)).toMatchObject({ correct: false });
  });

  test("is removed everywhere at once, and other accepted answers stay", async () => {
    const group = await correctedClass(server);
    const { teacher, student, tea } = group;
    const again = async () =>
      group.on(await group.assign({ activityTypes: ["composition"] }), teacher);
    const [first, second, third] = [group, await again(), await again()];
    for (const each of [first, second]) await each.answer(student, "composition", [tea, VALID]);
    const other = await first.accept("composition", tea, "Dogs bark.");
    await first.accept("composition", tea, VALID);
    await second.accept("composition", tea, VALID.toLowerCase());
    const undone = await third.accept("composition", tea, VALID);
    const listed = async () => (await call(teacher, "GET", "/accepted-answers")).body;

    await call(teacher, "DELETE", `/accepted-answers/${undone.id}`);
    expect(await listed()).toHaveLength(3);
    const judged = { activityType: "composition", itemId: tea.id, answer: VALID };
    await call(teacher, "POST", "/accepted-answers/remove", judged);
    expect(await listed()).toMatchObject([{ id: other.id }]);
    for (const each of [first, second]) {
      expect(await each.result(student, "composition", tea)).toMatchObject({ correct: false });
    }
  });

  test("makes a model answer in composition only, and in no other activity than its own", async () => {
    const { students, tea, answer, result, accept } = await correctedClass(server);
    const [mina, jun] = students;
    await answer(mina, "fillBlank", [tea, "love\ntea"]);
    await answer(jun, "fillBlank", [tea, "love tea\n"]);
    await answer(mina, "composition", [tea, "Green tea pleases you."]);
    await answer(mina, "dictation", [tea, "Green tea pleases you."]);
    await answer(jun, "speaking", [tea, VALID]);
    const heard = await result(mina, "dictation", tea);

    await accept("fillBlank", tea, "Love\ntea.");
    await accept("composition", tea, VALID);
    await accept("dictation", tea, VALID);
    expect(await result(mina, "fillBlank", tea)).toMatchObject({ score: 100, correct: true });
    expect(await result(jun, "fillBlank", tea)).toMatchObject({ correct: false });
    expect(await result(mina, "composition", tea)).toMatchObject({ score: 75, correct: false });
    expect(await result(mina, "dictation", tea)).toEqual(heard);
    expect(await result(jun, "speaking", tea)).toMatchObject({ correct: false });
  });

  test("never marks another answer by today's rules", async () => {
    const group = await correctedClass(server);
    const { students, tea, walk, answer, row, accept } = group;
    const [mina, jun] = students;
    await answer(mina, "dictation", [tea, "I love tea"], [walk, walk.english]);
    await answer(jun, "dictation", [tea, tea.english]);
    // As if an earlier release had marked these otherwise.
    await context.db
      .updateTable("attempts")
      .set({ score: 41, correct: 0 })
      .where("assignmentId", "=", group.assignment.id)
      .where("score", "=", 100)
      .execute();

    await accept("dictation", tea, "I love tea");
    expect((await row(mina, "dictation")).results).toMatchObject([{ score: 100 }, { score: 41 }]);
    expect(await group.stored()).toContainEqual(
      expect.objectContaining({ studentId: jun.id, answer: tea.english, score: 41 }),
    );
  });

  test("is refused where it makes no sense", async () => {
    const { teacher, assignment, tea, unit, assign } = await correctedClass(server);
    const post = async (to, activityType, item, answer) => {
      const body = { activityType, itemId: item.id, answer };
      return (await call(teacher, "POST", `/assignments/${to.id}/accepted-answers`, body)).body
        .code;
    };
    expect(await post(assignment, "speaking", tea, VALID)).toBe("not_typed");
    expect(await post(assignment, "vocab", unit.words[0], "unknown")).toBe("not_typed");
    expect(await post(assignment, "composition", tea, " ?! ")).toBe("empty_answer");
    expect(await post(assignment, "composition", unit.words[0], VALID)).toBe("not_found");
    expect(await post(await assign(), "composition", tea, VALID)).toBe("not_found");
  });

  test("racing with answers and with itself, leaves the rows of doing it once beforehand", async () => {
    async function marks({ racing }) {
      const group = await correctedClass(server, { students: 12 });
      const { students, tea, walk, answer, accept } = group;
      if (!racing) await accept("composition", tea, VALID);
      const receipts = [];
      await Promise.all(
        students.map(async (student, index) => {
          await answer(student, "composition", [walk, "We walk."]);
          if (index % 4 === 3) receipts.push(await accept("composition", tea, VALID));
          await answer(student, "composition", [tea, index % 2 ? VALID : "Green tea pleases you."]);
        }),
      );
      expect(new Set(receipts.map(({ id }) => id)).size).toBe(1);
      return group.marks();
    }
    expect(await marks({ racing: true })).toEqual(await marks({ racing: false }));
  });
});

test("an accepted spelling can finish a word test, and undoing it opens the test again", async () => {
  const group = await correctedClass(server);
  const { teacher, student, unit } = group;
  const [rain, umbrella] = unit.words;
  const spelling = await group.assign({ activityTypes: ["vocab"], vocabMode: "spell" });
  const { answer, accept, row } = group.on(spelling, teacher);
  await answer(student, "vocab", [rain, "rain"], [umbrella, "parasol"]);
  const was = await row(student, "vocab");
  const finishes = async () =>
    (await call(teacher, "GET", `/classes/${group.class.id}/activity`)).body.filter(
      ({ kind }) => kind === "finished",
    );

  const { id } = await accept("vocab", umbrella, "parasol");
  expect(await row(student, "vocab")).toMatchObject({ status: "done", score: 100 });
  expect(await finishes()).toMatchObject([{ score: 100 }]);
  await call(teacher, "DELETE", `/accepted-answers/${id}`);
  expect(await row(student, "vocab")).toEqual({ ...was, revision: was.revision + 2 });
  expect(await finishes()).toEqual([]);
});

test("flagged compositions wait, commonest first, until accepted or kept as wrong", async () => {
  const group = await correctedClass(server, { students: 5 });
  const { teacher, students, assignment, tea, walk, answer, accept } = group;
  const given = ["Dogs bark.", VALID, "green tea pleases me", "", tea.english];
  for (const [index, student] of students.entries()) {
    await answer(student, "composition", [tea, given[index]], [tea, "Only practice."]);
    await answer(student, "dictation", [walk, "Not a composition."]);
  }
  const waiting = async (query = "") =>
    (await call(teacher, "GET", `/flagged-answers${query}`)).body;
  expect(await waiting()).toMatchObject({
    total: 2,
    answers: [
      { answer: VALID, studentIds: [students[1].id, students[2].id], item: { id: tea.id } },
      { answer: "Dogs bark.", assignmentIds: [assignment.id] },
    ],
  });
  expect(await waiting("?limit=1")).toMatchObject({ total: 2, answers: [{ answer: VALID }] });

  await call(teacher, "POST", `/assignments/${assignment.id}/close`);
  expect(await waiting()).toMatchObject({ total: 2 });
  await accept("composition", tea, VALID);
  const before = await group.stored();
  const { body: kept } = await call(teacher, "POST", `/assignments/${assignment.id}/kept-answers`, {
    activityType: "composition",
    itemId: tea.id,
    answer: "dogs bark",
  });
  expect(await waiting()).toEqual({ total: 0, answers: [] });
  expect(await group.stored()).toEqual(before);
  await call(teacher, "DELETE", `/kept-answers/${kept.id}`);
  expect((await waiting()).answers).toMatchObject([{ answer: "Dogs bark." }]);
});

test("a sentence passed for one student counts for her alone, even before it arrives", async () => {
  const { teacher, students, assignment, tea, answer, result } = await correctedClass(server);
  const [mina, jun, sora] = students;
  const pass = ({ id: studentId }) =>
    addCorrection(context, teacher, {
      kind: "passed",
      assignmentId: assignment.id,
      activityType: "speaking",
      itemId: tea.id,
      studentId,
    });
  await answer(mina, "speaking", [tea, "I lie"]);
  const { id } = await pass(mina);
  await pass(jun);
  for (const student of [jun, sora]) await answer(student, "speaking", [tea, "I lie"]);

  const passed = { itemId: tea.id, score: 100, correct: true, done: true, accepted: {} };
  expect(await result(mina, "speaking", tea)).toEqual(passed);
  expect(await result(jun, "speaking", tea)).toEqual(passed);
  expect(await result(sora, "speaking", tea)).toMatchObject({ score: 25, correct: false });
  await removeCorrection(context, teacher, "passed", id);
  expect(await result(mina, "speaking", tea)).toEqual(await result(sora, "speaking", tea));
});
