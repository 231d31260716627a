import { compareText } from "@english-homework/core";
import { afterAll, beforeEach, describe, expect, test } from "vitest";
import { addHistory } from "../../test/support/admin/history";
import { correctedClass } from "../../test/support/corrected-class";
import { holding, overlap } from "../../test/support/overlap";
import { startTestServer } from "../../test/support/test-server";
import { reschedule, setClosed } from "../assignments/change-assignment";
import { addCorrection, removeAccepted, removeCorrection } from "../corrections/corrections";
import { reviewRecording } from "../recordings/review-recording";
import { commandLineAdmin } from "./admin-log";
import { eraseAccounts } from "./erase";
import { deleteAnswersOf } from "./upkeep/delete-answers";

const server = await startTestServer();
afterAll(server.close);
const { context } = server;
const { db } = context;

const VALID = "Green tea pleases me.";
const BOTH_DONE = ["done", "done"];

const rowsOf = (table, { id }) =>
  db.selectFrom(table).selectAll().where("studentId", "=", id).execute();

describe.runIf(process.env.TEST_DATABASE_URL)("an erasure takes turns with", () => {
  let group, teacher, student, assignments, first, second, atSecond;
  const erase =
    (...people) =>
    () =>
      eraseAccounts(
        context,
        commandLineAdmin(group.academy.id),
        people.map(({ id }) => id),
      );
  const removal = () =>
    removeAccepted(context, teacher, {
      activityType: "composition",
      itemId: group.tea.id,
      answer: VALID,
    });
  const pass = () =>
    addCorrection(context, teacher, {
      kind: "passed",
      assignmentId: second.id,
      activityType: "speaking",
      itemId: group.tea.id,
      studentId: student.id,
    });

  async function answeredAssignment(prefix) {
    const id = `${prefix}-${group.class.id}`;
    const assignment = await group.assign({ id, activityTypes: ["composition", "speaking"] });
    await group.on(assignment, teacher).answer(student, "composition", [group.tea, VALID]);
    return assignment;
  }

  beforeEach(async () => {
    group = await correctedClass(server);
    ({ teacher, student } = group);
    // Stored against the order of their ids, so that an unsorted statement meets `first` late.
    assignments = [];
    for (const prefix of "fedcba") assignments.unshift(await answeredAssignment(prefix));
    [first, second] = assignments;
    for (const each of assignments) {
      await group.on(each, teacher).accept("composition", group.tea, VALID);
    }
    atSecond = holding("assignments", { id: second.id });
  });

  test("the removal of an answer that was accepted in several assignments", async () => {
    expect(await overlap(db, atSecond, removal, erase(student))).toEqual(BOTH_DONE);
    expect((await server.call(teacher, "GET", "/accepted-answers")).body).toEqual([]);
    expect(await rowsOf("progress", student)).toEqual([]);
  });

  test("that removal, when classmates are erased together", async () => {
    const [low, middle, high] = group.students.toSorted((a, b) => compareText(a.id, b.id));
    const atMiddle = holding("homework", { assignmentId: first.id, studentId: middle.id });
    expect(await overlap(db, atMiddle, removal, erase(high, low))).toEqual(BOTH_DONE);
  });

  test("that removal, when only the student's answers are left to delete", async () => {
    for (const table of ["homework", "progress"]) {
      await db.deleteFrom(table).where("studentId", "=", student.id).execute();
    }
    const deleteAnswers = () => deleteAnswersOf(db, [student.id]);
    expect(await overlap(db, atSecond, removal, deleteAnswers)).toEqual(BOTH_DONE);
    expect(await rowsOf("attempts", student)).toEqual([]);
  });

  test("a pass, which is not stored for a student who has gone meanwhile", async () => {
    const outcomes = await overlap(db, atSecond, pass, erase(student));
    expect(outcomes).toEqual([expect.stringMatching(/not found/i), "done"]);
    expect(await rowsOf("corrections", student)).toEqual([]);
  });

  test("the undoing of a pass", async () => {
    const { id } = await pass();
    const undo = () => removeCorrection(context, teacher, "passed", id);
    expect(await overlap(db, atSecond, undo, erase(student))).toEqual(BOTH_DONE);
  });

  test("a change to several assignments", async () => {
    const changes = assignments.map(({ id }) => ({ id, withdrawn: true }));
    const withdraw = () => reschedule(context, teacher, group.class.id, changes);
    expect(await overlap(db, atSecond, withdraw, erase(student))).toEqual(BOTH_DONE);
  });

  test("a change by a teacher who is erased too", async () => {
    const close = () => setClosed(context, teacher, second.id, true);
    expect(await overlap(db, atSecond, close, erase(student, teacher))).toEqual(BOTH_DONE);
  });

  test("a review by a teacher who is erased too", async () => {
    const { id } = await addHistory(server, group, student, VALID);
    const review = () => reviewRecording(context, teacher, id, { status: "reviewed" });
    const atProgress = holding("progress", { studentId: student.id });
    expect(await overlap(db, atProgress, erase(teacher, student), review)).toEqual(BOTH_DONE);
  });

  test("new homework, which the erased student is not given", async () => {
    const atProgress = holding("progress", { studentId: student.id });
    expect(await overlap(db, atProgress, erase(student), group.assign)).toEqual(BOTH_DONE);
    expect(await rowsOf("homework", student)).toEqual([]);
  });

  test("another erasure of the same people", async () => {
    const [mina, jun, sora] = group.students;
    const atJun = holding("users", { id: jun.id });
    expect(await overlap(db, atJun, erase(mina, jun, sora), erase(sora, mina))).toEqual(BOTH_DONE);
  });
});
