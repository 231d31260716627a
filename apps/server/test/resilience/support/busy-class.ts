import { setTimeout } from "node:timers/promises";
import type { Attempt, AttemptReceipt } from "@english-homework/core";
import { expect, onTestFinished, vi } from "vitest";
import type { Database } from "../../../src/db/database";
import type { TestUser } from "../../support/builders";
import { request } from "../../support/http";
import { middayZone } from "../../support/midday-zone";
import type { OpenData } from "../../support/stored-data";

const ACTIVITY_TYPES = ["dictation", "composition"] as const;
const SENTENCES = Array.from({ length: 25 }, (_, index): [string, string] => [
  `This is [line] ${index + 1}.`,
  "줄",
]);
const RETRY_MS = 25;

/** Undefined while there is no server, since another program may have taken its port. */
type Address = string | undefined;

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

  const rightAnswerTo = ({ assignment, type, item }: (typeof questions)[number]) =>
    make.attempt(assignment, type, item, item.english);

  const acknowledged = new Set<string>();
  const accepted: string[] = [];
  const statuses = new Set<number>();
  let failedSends = 0;
  let answering = false;
  let abandoned = false;
  onTestFinished(() => void (abandoned = true));
  let phones: Promise<unknown> = Promise.resolve();

  async function deliver(student: TestUser, attempts: Attempt[], url: () => Address) {
    while (!abandoned) {
      const address = url();
      if (address) {
        const sending = request(student, "POST", `${address}/attempts`, { attempts });
        const reply = await sending.catch(() => undefined);
        if (reply) statuses.add(reply.status);
        if (reply?.status === 200) return note(reply.body);
        failedSends += 1;
      }
      await setTimeout(RETRY_MS);
    }
  }

  function note({ results }: AttemptReceipt): void {
    for (const { id, status } of results) {
      acknowledged.add(id);
      if (status === "accepted") accepted.push(id);
    }
  }

  async function answer(student: TestUser, phone: number, url: () => Address) {
    // Past the last question, the phone starts again, and its answers are practice.
    for (let next = 0, size = 1; answering && !abandoned; size = (size % 3) + 1) {
      const from = next % questions.length;
      const attempts = questions.slice(from, from + size).map((question) => {
        const isRight = (next++ + phone) % 3 > 0;
        return { ...rightAnswerTo(question), ...(isRight ? {} : { answer: "Wrong" }) };
      });
      await deliver(student, attempts, url);
    }
  }

  return {
    ...school,
    allAnswers: () => questions.map(rightAnswerTo),
    /** Every HTTP status that a phone has met. */
    statuses,
    failedSends: () => failedSends,

    /** `urlFor` is asked before each request, with the phone's number. */
    start(urlFor: (phone: number) => Address): void {
      answering = true;
      phones = Promise.all(
        school.students.flatMap((student) =>
          Array.from({ length: phonesEach }, (_, phone) =>
            answer(student, phone, () => urlFor(phone)),
          ),
        ),
      );
    },

    /** Every student answers the first question once more, from yet another phone. */
    async answerOnceMore(url: string): Promise<void> {
      const sent = school.students.map((student) =>
        deliver(student, questions.slice(0, 1).map(rightAnswerTo), () => url),
      );
      await Promise.all(sent);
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
      expect(new Set(accepted).size).toBe(accepted.length);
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
