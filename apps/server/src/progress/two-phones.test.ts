import { requestOf, scoreAnswer } from "@english-homework/core";
import fc from "fast-check";
import { afterAll, beforeAll, expect, test, vi } from "vitest";
import { ApiError } from "../../../mobile/src/services/api/api-error";
import { createStudentWork } from "../../../mobile/src/services/homework/student-work";
import { startTestServer } from "../../test/support/test-server";

// The app's wording needs Babel, and its clock React Native.
vi.mock("@lingui/core/macro", () => ({ msg: String, t: String }));
vi.mock("@/services/clock", () => ({ serverNow: Date.now, stampNow: () => ({ stretch: "now" }) }));

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

let phonesMade = 0;

/** The app's own outbox and cache on a disk in memory, talking to the real server. */
function phoneOf(student, disk = new Map(), id = `phone-${++phonesMade}`) {
  const phone = {
    disk,
    id,
    link: "up",
    stepsToLive: Infinity,
    app: undefined,
    answered: [],
    start,
    answer,
  };

  async function start() {
    phone.app?.stop();
    phone.stepsToLive = Infinity;
    // A killed app does nothing more, at whichever step it was.
    const step =
      (act) =>
      async (...given) => {
        if (phone.app !== app || phone.stepsToLive-- <= 0) throw new ApiError("dropped");
        return structuredClone(await act(...given));
      };
    const call = async (route, input) => {
      const { method, url, data } = requestOf(route, input);
      if (phone.link === "down") throw new ApiError("offline");
      const reply = await server.call(student, method, url, data);
      if (phone.link === "losesReplies") throw new ApiError("offline");
      return reply.body;
    };
    const app = (phone.app = createStudentWork({
      user: { ...student, id },
      api: { call: step(call) },
      storage: {
        get: step((key) => disk.get(key)),
        set: step((key, value) => void disk.set(key, structuredClone(value))),
        remove: step((keys) => keys.forEach((key) => disk.delete(key))),
        keys: step((prefix) => [...disk.keys()].filter((key) => key.startsWith(prefix)).sort()),
      },
    }));
    await app.load();
  }

  async function answer(assignment, activityType, item, text) {
    const attempt = server.make.attempt(assignment, activityType, item, text);
    await phone.app.answer({ attempt, ...scoreAnswer(item, attempt) });
    phone.answered.push(attempt);
    return attempt;
  }

  return phone;
}

async function openPhone(student, ...shared) {
  const phone = phoneOf(student, ...shared);
  await phone.start();
  await phone.app.refresh();
  return phone;
}

const rowsOn = (phone) =>
  phone.app.state.getState().homework.flatMap(({ activities }) => activities);
const outboxOn = (phone) => phone.app.outbox.state.getState();

async function rowsOnServer(student) {
  const { body } = await server.call(student, "GET", "/assignments");
  return body.flatMap(({ activities }) => activities);
}

async function storedIds(student) {
  const rows = await server.context.db
    .selectFrom("attempts")
    .select("id")
    .where("studentId", "=", student.id)
    .execute();
  return rows.map(({ id }) => id).sort();
}

test("an answer whose reply was lost is sent again and stored once", async () => {
  const { student, unit, assign } = await server.make.school();
  const homework = await assign();
  const phone = await openPhone(student);

  phone.link = "losesReplies";
  const attempt = await phone.answer(homework, "dictation", unit.sentences[0], "it's raining");
  await phone.app.outbox.flush();
  expect(await storedIds(student)).toEqual([attempt.id]);
  expect(outboxOn(phone).waiting).toBe(1);
  expect(phone.app.state.getState().sentAt).toBeNull();

  phone.link = "up";
  await phone.app.outbox.flush();
  expect(outboxOn(phone).waiting).toBe(0);
  expect(await storedIds(student)).toEqual([attempt.id]);
  expect(rowsOn(phone)).toMatchObject([{ itemsDone: 1, revision: 1 }]);
});

test("the middle one of three is rejected for good, and the other two arrive", async () => {
  const { student, unit, assign } = await server.make.school();
  const homework = await assign();
  const phone = await openPhone(student);
  const [first, , third] = unit.sentences;

  phone.link = "down";
  const kept = [await phone.answer(homework, "dictation", first, "one")];
  const stray = await phone.answer(
    homework,
    "dictation",
    { ...first, id: "not-in-this-unit" },
    "two",
  );
  kept.push(await phone.answer(homework, "dictation", third, "three"));
  phone.link = "up";
  await phone.app.outbox.flush();

  expect(await storedIds(student)).toEqual(kept.map(({ id }) => id).sort());
  expect(rowsOn(phone)).toEqual(await rowsOnServer(student));
  await phone.start();
  expect(outboxOn(phone)).toMatchObject({
    waiting: 0,
    setAside: [{ attempt: stray, reason: expect.stringMatching(/\w/) }],
  });
});

test("two tabs on one disk lose nothing, and neither takes progress back", async () => {
  const { student, unit, assign } = await server.make.school();
  const homework = await assign();
  const left = await openPhone(student);
  const right = await openPhone(student, left.disk, left.id);
  left.link = right.link = "down";

  await Promise.all(
    Array.from({ length: 120 }, (_, index) =>
      [left, right][index % 2].answer(homework, "dictation", unit.sentences[index % 2], "words"),
    ),
  );
  right.link = "up";
  await right.app.outbox.flush();
  await left.app.outbox.flush();

  expect(await storedIds(student)).toHaveLength(120);
  expect(outboxOn(left).waiting).toBe(0);
  expect(rowsOn(left)).toEqual(await rowsOnServer(student));
});

const answering = fc.record({
  kind: fc.constant("answer"),
  activityType: fc.constantFrom("vocab", "dictation", "composition"),
  item: fc.nat(2),
  right: fc.boolean(),
});
const events = fc.oneof(
  { weight: 5, arbitrary: answering },
  {
    weight: 2,
    arbitrary: fc.record({
      kind: fc.constant("link"),
      link: fc.constantFrom("up", "down", "losesReplies"),
    }),
  },
  { weight: 2, arbitrary: fc.record({ kind: fc.constant("kill"), after: fc.nat(8) }) },
  {
    weight: 2,
    arbitrary: fc.record({ kind: fc.constantFrom("refresh", "flush"), waits: fc.boolean() }),
  },
);

test("any mix of answers, dropped replies, restarts and two phones ends in agreement", async () => {
  // A killed phone warns of each write that it could not make.
  vi.spyOn(console, "warn").mockImplementation(() => {});
  const property = fc.asyncProperty(
    fc.array(fc.tuple(fc.nat(1), events), { minLength: 10, maxLength: 40 }),
    async (story) => {
      const { student, unit, assign } = await server.make.school({ students: 1 });
      const homework = await assign({ activityTypes: ["vocab", "dictation", "composition"] });
      const phones = [await openPhone(student), await openPhone(student)];

      for (const [index, event] of story) {
        const phone = phones[index];
        if (event.kind === "link") phone.link = event.link;
        if (event.kind === "answer") {
          const isWord = event.activityType === "vocab";
          const item = isWord ? unit.words[event.item % 2] : unit.sentences[event.item];
          const [good, bad] = isWord ? ["knew", "unknown"] : [item.english, "no idea"];
          await phone.answer(homework, event.activityType, item, event.right ? good : bad);
        }
        if (event.kind === "refresh" || event.kind === "flush") {
          const done = event.kind === "refresh" ? phone.app.refresh() : phone.app.outbox.flush();
          if (event.waits) await done;
        }
        if (event.kind === "kill") {
          phone.stepsToLive = event.after;
          await phone.app.outbox.flush();
          await phone.start();
        }
        for (const { activityType, itemId } of phone.answered) {
          const row = rowsOn(phone).find((shown) => shown.activityType === activityType);
          expect(row.results.map((result) => result.itemId)).toContain(itemId);
        }
      }

      for (const phone of phones) phone.link = "up";
      await Promise.all(phones.map((phone) => phone.app.outbox.flush()));
      const answered = phones.flatMap((phone) => phone.answered.map(({ id }) => id));
      expect(await storedIds(student)).toEqual(answered.sort());
      for (const phone of phones) {
        await phone.app.refresh();
        expect(rowsOn(phone)).toEqual(await rowsOnServer(student));
        expect(outboxOn(phone)).toMatchObject({ waiting: 0, setAside: [] });
        phone.app.stop();
      }
    },
  );
  await fc.assert(property, { seed: 310, numRuns: 60 });
});
