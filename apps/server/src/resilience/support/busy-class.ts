import { setTimeout } from "node:timers/promises";
import type { Attempt, AttemptReceipt } from "@english-homework/core";
import { expect, vi } from "vitest";
import type { Database } from "../../db/database";
import type { TestUser } from "../../testing/builders";
import { middayZone } from "../../testing/midday-zone";
import { request } from "./http";
import type { OpenData } from "./stored-data";

const ACTIVITY_TYPES = ["dictation", "composition"] as const;
const SENTENCES = Array.from({ length: 25 }, (_, index): [string, string] => [
  `This is [line] ${index + 1}.`,
  "줄",
]);
const RETRY_MS = 25;

export type BusyClass = Awaited<ReturnType<typeof busyClass>>;

/** A class whose phones answer without pause, and send a batch again until it is acknowledged. */
export async function busyClass(
  { make }: OpenData,
  { students = 4, phonesEach = 1, assignments = 12 } = {},
) {
  const school = await make.school({
    students,
    timeZone: middayZone(),
    unit: { sentences: SENTENCES },
  });
  const given = [];
  for (let count = 0; count < assignments; count++) {
    given.push(await school.assign({ activityTypes: [...ACTIVITY_TYPES] }));
  }
  const questions = given.flatMap((assignment) =>
    school.unit.sentences.flatMap((item) =>
      ACTIVITY_TYPES.map((type) => ({ assignment, type, item })),
    ),
  );

  const acknowledged = new Set<string>();
  const seen = { accepted: new Set<string>(), acceptedAgain: 0, statuses: new Set<number>() };
  let lostReplies = 0;
  let answering = false;
  let phones: Promise<unknown> = Promise.resolve();

  async function deliver(student: TestUser, attempts: Attempt[], url: () => string) {
    for (;;) {
      const reply = await request(student, "POST", `${url()}/attempts`, { attempts }).catch(
        () => undefined,
      );
      if (reply) seen.statuses.add(reply.status);
      if (reply?.status === 200) return note(reply.body);
      lostReplies += 1;
      await setTimeout(RETRY_MS);
    }
  }

  function note({ results }: AttemptReceipt): void {
    for (const { id, status } of results) {
      acknowledged.add(id);
      if (status !== "accepted") continue;
      if (seen.accepted.has(id)) seen.acceptedAgain += 1;
      seen.accepted.add(id);
    }
  }

  async function answer(student: TestUser, phone: number, url: () => string) {
    // Past the last question, the phone starts again, and its answers are practice.
    for (let next = 0, size = 1; answering; size = (size % 3) + 1) {
      const from = next % questions.length;
      const attempts = questions.slice(from, from + size).map(({ assignment, type, item }) => {
        const isRight = (next++ + phone) % 3 > 0;
        return make.attempt(assignment, type, item, isRight ? item.english : "Wrong");
      });
      await deliver(student, attempts, url);
    }
  }

  return {
    ...school,
    allAnswers: () =>
      questions.map(({ assignment, type, item }) =>
        make.attempt(assignment, type, item, item.english),
      ),
    /** Every HTTP status that a phone has met. */
    statuses: seen.statuses,
    lostReplies: () => lostReplies,

    /** `urlFor` is asked before each request, with the phone's number. */
    start(urlFor: (phone: number) => string): void {
      answering = true;
      phones = Promise.all(
        school.students.flatMap((student) =>
          Array.from({ length: phonesEach }, (_, phone) =>
            answer(student, phone, () => urlFor(phone)),
          ),
        ),
      );
    },

    async untilMoreAcknowledged(count: number): Promise<void> {
      const goal = acknowledged.size + count;
      await vi.waitUntil(() => acknowledged.size >= goal, { timeout: 60_000, interval: 2 });
    },

    /** Resolves once every batch under way is acknowledged. */
    async finish(): Promise<void> {
      answering = false;
      await phones;
    },

    /** The database holds exactly the acknowledged answers, and Progress counts each item once. */
    async expectNothingLostOrDoubled(db: Database): Promise<void> {
      expect(seen.acceptedAgain).toBe(0);
      const attempts = await db.selectFrom("attempts").selectAll().orderBy("seq").execute();
      expect(attempts.map(({ id }) => id).sort()).toEqual([...acknowledged].sort());

      type Row = { assignmentId: string; studentId: string; activityType: string };
      const keyOf = (row: Row) => `${row.assignmentId} ${row.studentId} ${row.activityType}`;
      const expected = new Map<string, { itemId: string; score: number }[]>();
      for (const { itemId, score, counted, ...row } of attempts) {
        const results = expected.get(keyOf(row)) ?? [];
        const isFirst = !results.some((result) => result.itemId === itemId);
        expect(counted === 1).toBe(isFirst);
        if (isFirst) expected.set(keyOf(row), [...results, { itemId, score }]);
      }

      const progress = await db.selectFrom("progress").selectAll().execute();
      expect(progress).toHaveLength(expected.size);
      for (const row of progress) {
        const results = expected.get(keyOf(row)) ?? [];
        expect({ ...row, results: JSON.parse(row.results) }).toMatchObject({
          results,
          itemsDone: results.length,
          revision: results.length,
          status: results.length === SENTENCES.length ? "done" : "inProgress",
        });
      }
    },
  };
}
