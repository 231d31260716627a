import pg from "pg";
import { afterAll, describe, expect, test, vi } from "vitest";
import { homeworkSteps } from "../../test/support/homework-steps";
import { holding, overlap } from "../../test/support/overlap";
import { startTestServer } from "../../test/support/test-server";
import { startSession } from "../accounts/sessions";
import { isPostgres } from "../db/database";
import { raiseKeyVersion } from "../textbooks/key-version";
import { recordAttempts } from "./record-attempts";

const server = await startTestServer();
afterAll(server.close);
const { context } = server;

/** Overdue homework with one answer in, and the others still to be sent. */
async function begun() {
  server.setTime("2027-03-10T03:00:00Z");
  const school = await server.make.school({ students: 2 });
  const activityTypes = ["dictation", "composition"];
  const assignment = await school.assign({ activityTypes, dueDate: "2027-03-09" });
  const { answers, send } = homeworkSteps(server, school);
  await send(answers(assignment).slice(0, 1));
  return {
    school,
    send,
    change(method, path, body) {
      return server.call(school.teacher, method, `/assignments/${assignment.id}${path}`, body);
    },
    rest() {
      server.setTime("2027-03-10T03:01:00Z");
      return answers(assignment).slice(1);
    },
  };
}

describe("an answer sees what happened since the one before it", () => {
  test.each([
    ["closing", ["POST", "/close"], { progress: [{ itemsDone: 1 }] }],
    ["withdrawing", ["DELETE", ""], { results: Array(2).fill({ status: "rejected" }) }],
    ["a new date", ["PATCH", "", { dueDate: "2027-03-11" }], { progress: [{ late: false }] }],
  ])("%s", async (_, change, expected) => {
    const t = await begun();
    expect((await t.change(...change)).status).toBeLessThan(300);
    expect(await t.send(t.rest())).toMatchObject(expected);
  });

  test("an excusal", async () => {
    const t = await begun();
    const studentId = t.school.student.id;
    await t.change("POST", "/excuse", { studentId, activityType: "composition" });
    await t.send(t.rest());
    const own = context.db.selectFrom("homework").where("studentId", "=", studentId);
    expect(await own.select("finishedOn").execute()).toEqual([{ finishedOn: "2027-03-10" }]);
  });

  test("an answer that was stored elsewhere, and its repeat", async () => {
    const t = await begun();
    const [second, third] = t.rest();
    await recordAttempts(context, t.school.student, [second]);
    expect((await t.send([third])).progress).toMatchObject([{ itemsDone: 3, revision: 3 }]);

    const practice = t.rest().slice(0, 1);
    await recordAttempts(context, t.school.student, practice);
    expect((await t.send(practice)).results).toMatchObject([{ status: "duplicate" }]);
  });
});

describe.runIf(isPostgres(context.db))("on PostgreSQL", () => {
  async function roundTripsOf(work) {
    const query = vi.spyOn(pg.Client.prototype, "query").mockClear();
    await work();
    // The server's own polling is sent as text.
    return query.mock.calls.filter(([sent]) => sent.submit).length;
  }

  test("a further answer takes one round trip, the finishing one too", async () => {
    const t = await begun();
    for (const answer of t.rest()) {
      expect(await roundTripsOf(() => t.send([answer]))).toBe(1);
    }
  });

  test("after another process's answer, the homework is read with no wrong try first", async () => {
    const t = await begun();
    const [second, third] = t.rest();
    const other = await startTestServer({ data: server.data, time: "2027-03-10T03:01:00Z" });
    const heard = [];
    context.live.on("peerMessage", ({ event }) => heard.push(event));
    await homeworkSteps(other, t.school).send([second]);
    await other.close();
    await vi.waitUntil(() => heard.includes("progress:updated"), 10_000);
    expect(await roundTripsOf(() => t.send([third]))).toBe(2);
  });

  test("there is no wrong try once a classmate's answer has shown a correction", async () => {
    const t = await begun();
    await raiseKeyVersion(context.db, t.school.unit.id);
    await t.send(t.rest(), t.school.students[1]);
    expect(await roundTripsOf(() => t.send(t.rest()))).toBe(2);
  });

  test("there is no wrong try after an answer from the student's other phone", async () => {
    const t = await begun();
    const { student } = t.school;
    const otherPhone = { ...student, ...(await startSession(context, student)) };
    const [second, third] = t.rest();
    await t.send([second], otherPhone);
    expect(await roundTripsOf(() => t.send([third]))).toBe(2);
  });

  test("an answer that waited for the lock sees the one that it waited for", async () => {
    const t = await begun();
    const { student } = t.school;
    const [second, third] = t.rest();
    let receipt;
    await overlap(
      context.db,
      holding("homework", { studentId: student.id }),
      () => recordAttempts(context, student, [second]),
      async () => (receipt = await t.send([third])),
    );
    expect(receipt.progress).toMatchObject([{ itemsDone: 3, revision: 3 }]);
  });
});
