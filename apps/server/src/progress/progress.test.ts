import { progressId } from "@english-homework/core";
import { attemptBatchSchema } from "@english-homework/core/schemas";
import fc from "fast-check";
import { afterAll, beforeEach, describe, expect, test } from "vitest";
import { unenrol } from "../classes/roster";
import { startTestServer } from "../../test/support/test-server";

const START = "2027-03-10T03:00:00Z";
const server = await startTestServer({ time: START });
const { make, call, context } = server;
afterAll(server.close);
beforeEach(() => server.setTime(START));

async function homework(activityTypes = ["dictation"], { dueDate, ...options } = {}) {
  const school = await make.school(options);
  const assignment = await school.assign({ activityTypes, ...(dueDate && { dueDate }) });
  const { words, sentences } = school.unit;
  return {
    ...school,
    assignment,
    /** The right answer, unless another is given. */
    answer(index, text, type = activityTypes[0]) {
      const item = (type === "vocab" ? words : sentences)[index];
      return make.attempt(assignment, type, item, text ?? item.english ?? "knew");
    },
    send: async (...attempts) =>
      (await call(school.student, "POST", "/attempts", { attempts })).body,
    stored: () =>
      context.db
        .selectFrom("attempts")
        .selectAll()
        .where("assignmentId", "=", assignment.id)
        .orderBy("seq")
        .execute(),
  };
}
const statuses = (receipt) => receipt.results.map((result) => result.status);

describe("scoring and progress", () => {
  test("the server takes no score or student id on trust", async () => {
    const { answer, send, stored, student, students } = await homework();
    const claims = { score: 100, correct: true, studentId: students[1].id };
    const { progress } = await send({ ...answer(0, "its raining"), ...claims });
    expect(progress).toMatchObject([
      { studentId: student.id, itemsDone: 1, itemsTotal: 3, status: "inProgress", score: null },
    ]);
    expect(await stored()).toMatchObject([{ studentId: student.id, score: 50, correct: 0 }]);
  });

  test("the first attempt counts, later ones are practice, and done never changes", async () => {
    const { answer, send, stored } = await homework();
    const [done] = (await send(answer(0, "no"), answer(0), answer(1), answer(2))).progress;
    expect(done).toMatchObject({ status: "done", score: 67, revision: 3 });
    expect((await send(answer(0))).progress).toEqual([done]);
    expect((await stored()).map((row) => [row.counted, row.finishing])).toEqual([
      [1, 0],
      [0, 0],
      [1, 0],
      [1, 1],
      [0, 0],
    ]);
  });

  test("a word is scored by its first response, and done once known", async () => {
    const { answer, send } = await homework(["vocab"]);
    expect((await send(answer(0, "unknown"), answer(1))).progress[0].itemsDone).toBe(1);
    expect((await send(answer(0))).progress).toMatchObject([{ status: "done", score: 50 }]);
  });

  test("one blank of two scores 50, and speaking is scored by its best take", async () => {
    const { answer, send, stored } = await homework(["fillBlank", "speaking"]);
    const takes = ["I like", "I like green tea", "tea"];
    await send(answer(1, "like\ncoffee"), { ...answer(1, "tea", "speaking"), takes });
    expect(await stored()).toMatchObject([
      { score: 50, correct: 0 },
      { score: 100, correct: 1, answer: "I like green tea", failedTakes: 2 },
    ]);
  });

  test("PUT /progress/:id gives the server's row, whatever it is sent", async () => {
    const { answer, send, assignment, student, students } = await homework();
    const [row] = (await send(answer(0))).progress;
    const put = (as, id, body) => call(as, "PUT", `/progress/${id}`, body);
    expect((await put(student, row.id, { itemsDone: 3, score: 100 })).body).toEqual(row);
    expect((await put(student, row.id, { itemsDone: 0 })).body).toEqual(row);
    expect((await put(students[1], row.id)).status).toBe(403);
    expect((await put(student, progressId(assignment.id, student.id, "vocab"))).status).toBe(404);
    const untouched = await put(
      students[1],
      progressId(assignment.id, students[1].id, "dictation"),
    );
    expect(untouched.body).toMatchObject({ status: "notStarted", itemsDone: 0, revision: 0 });
  });
});

describe("repeats and races", () => {
  test("an id is stored once, even when it comes back with another item", async () => {
    const { answer, send, stored } = await homework();
    const first = answer(0);
    expect(statuses(await send(first, first))).toEqual(["accepted", "duplicate"]);
    const again = await send({ ...answer(1), id: first.id });
    expect(again).toMatchObject({
      results: [{ status: "duplicate" }],
      progress: [{ itemsDone: 1 }],
    });
    expect(await stored()).toHaveLength(1);
  });

  test("an id is stored once, even when it comes for two assignments", async () => {
    const { answer, send, stored, assign } = await homework();
    const first = answer(0);
    const elsewhere = { ...first, assignmentId: (await assign()).id };
    expect(statuses(await send(first, elsewhere))).toEqual(["accepted", "duplicate"]);
    expect(await send(elsewhere)).toMatchObject({
      results: [{ status: "duplicate" }],
      progress: [{ itemsDone: 0 }],
    });
    expect(await stored()).toHaveLength(1);
  });

  test("a classmate's attempt with the same id is their own", async () => {
    const { answer, send, students } = await homework();
    const attempts = [answer(0)];
    await send(...attempts);
    const { body } = await call(students[1], "POST", "/attempts", { attempts });
    expect(statuses(body)).toEqual(["accepted"]);
  });

  test("two phones that send the same items at once count each item once", async () => {
    const step = fc.record({ item: fc.nat(2), type: fc.nat(1), right: fc.boolean() });
    const types = ["dictation", "composition"];
    const property = fc.asyncProperty(fc.array(step, { maxLength: 12 }), async (steps) => {
      const { answer, send, stored, student, assignment } = await homework(types, { students: 1 });
      const everyItem = () => types.flatMap((type) => [0, 1, 2].map((n) => answer(n, "x", type)));
      const attempts = [
        ...steps.map(({ item, type, right }) => answer(item, right ? undefined : "x", types[type])),
        ...everyItem(),
      ];
      const receipts = await Promise.all([...attempts, ...attempts].map((one) => send(one)));
      const accepted = receipts.flatMap(statuses).filter((status) => status === "accepted");
      expect(accepted).toHaveLength(attempts.length);

      const counted = (await stored()).filter((row) => row.counted);
      const { activities } = (await call(student, "GET", `/assignments/${assignment.id}`)).body;
      for (const row of activities) {
        expect(row).toMatchObject({ status: "done", revision: 3 });
        expect(row.results).toMatchObject(
          counted
            .filter(({ activityType }) => activityType === row.activityType)
            .map(({ itemId, score }) => ({ itemId, score })),
        );
      }
      const given = context.db.selectFrom("homework").where("studentId", "=", student.id);
      expect(await given.select("finishedOn").execute()).toEqual([{ finishedOn: "2027-03-10" }]);
    });
    await fc.assert(property, { seed: 7, numRuns: 10 });
  });
});

describe("rejection", () => {
  test("a bad attempt is rejected by itself, with a reason", async () => {
    const { answer, send, unit } = await homework(["dictation", "vocab"]);
    const foreign = await homework();
    const bad = [
      { ...answer(1), answer: "x".repeat(501) },
      { ...answer(1), answer: "nul\0" },
      { ...answer(1), itemId: unit.words[0].id },
      { ...answer(1), activityType: "speaking" },
      { ...answer(1), assignmentId: "no-such-assignment" },
      answer(0, "maybe", "vocab"),
      foreign.answer(1),
    ];
    const { results, progress } = await send(answer(0), ...bad, answer(2));
    expect(results.slice(1, -1)).toEqual(
      bad.map(({ id }) => ({
        id,
        status: "rejected",
        code: expect.any(String),
        reason: expect.any(String),
      })),
    );
    expect(progress).toMatchObject([{ itemsDone: 2 }]);
  });

  test("the largest batch is taken, and one attempt more is refused", async () => {
    const { answer, student } = await homework(["speaking"]);
    const text = "가".repeat(500);
    const fullest = () => ({
      ...answer(0, text),
      recognisedText: text,
      takes: Array(5).fill(text),
    });
    const post = (length) =>
      call(student, "POST", "/attempts", { attempts: Array.from({ length }, fullest) });
    expect(new Set(statuses((await post(500)).body))).toEqual(new Set(["accepted"]));
    expect(await post(501)).toMatchObject({ status: 400, body: { code: "bad_request" } });
  });

  test("a list of millions is refused without checking each entry", async () => {
    const { answer, send } = await homework(["speaking"]);
    const millions = Array(2_000_000).fill(0);
    const { error } = attemptBatchSchema.safeParse({ attempts: millions });
    expect(error.issues).toMatchObject([{ code: "too_big" }]);
    expect((await send({ ...answer(0), takes: millions })).code).toBe("bad_request");
    const many = millions.slice(0, 10_000);
    expect(statuses(await send({ ...answer(0), takes: many }))).toEqual(["rejected"]);
  });

  test.each([
    ["a withdrawal", (work) => call(work.teacher, "DELETE", `/assignments/${work.assignment.id}`)],
    [
      "leaving",
      (work) =>
        unenrol(context.db, { classId: work.class.id, studentId: work.student.id }, context.now()),
    ],
  ])("answers made before %s are stored when they arrive after it", async (_, end) => {
    const work = await homework();
    const fastClock = { ...work.answer(2), createdAt: "2027-03-11T00:00:00Z" };
    await work.send(fastClock);
    const madeBefore = work.answer(0);
    server.setTime("2027-03-10T04:00:00Z");
    await end(work);
    server.setTime("2027-03-10T05:00:00Z");
    const receipt = await work.send(fastClock, madeBefore, work.answer(1));
    expect(statuses(receipt)).toEqual(["duplicate", "accepted", "rejected"]);
    expect(await work.stored()).toHaveLength(2);
  });
});

describe("time", () => {
  test.each([
    ["Asia/Seoul", "2027-03-10", "2027-03-10T14:59:59Z", false],
    ["Asia/Seoul", "2027-03-10", "2027-03-10T15:00:00Z", true],
    ["Europe/Berlin", "2027-10-31", "2027-10-31T22:30:00Z", false],
    ["Europe/Berlin", "2027-10-31", "2027-10-31T23:00:00Z", true],
  ])(
    "%s, due %s, answered offline at %s: late is %s",
    async (timeZone, dueDate, createdAt, late) => {
      server.setTime(`${dueDate}T08:00:00Z`);
      const { answer, send } = await homework(["dictation"], { timeZone, dueDate });
      server.setTime(`${dueDate}T23:59:00Z`);
      expect((await send({ ...answer(0), createdAt })).progress).toMatchObject([{ late }]);
    },
  );

  test("a wrong clock is kept between the assignment's creation and the receipt", async () => {
    const { answer, send, stored } = await homework();
    server.setTime("2027-03-10T06:00:00Z");
    await send(
      { ...answer(0), createdAt: "1999-01-01T00:00:00Z" },
      { ...answer(1), createdAt: "2099-01-01T00:00:00Z" },
      { ...answer(2), createdAt: "2027-03-10T13:00:00+09:00" },
    );
    const receivedAt = "2027-03-10T06:00:00.000Z";
    expect(await stored()).toMatchObject([
      { createdAt: "2027-03-10T03:00:00.000Z", receivedAt },
      { createdAt: receivedAt, receivedAt },
      { createdAt: "2027-03-10T04:00:00.000Z", receivedAt },
    ]);
  });
});
