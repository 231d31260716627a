import { afterAll, expect, test } from "vitest";
import { homeworkSteps } from "../../test/support/homework-steps";
import { startTestServer } from "../../test/support/test-server";
import { enrol, unenrol } from "../classes/roster";

const server = await startTestServer({ time: "2027-03-10T03:00:00Z" });
const { make, call, context } = server;
afterAll(server.close);

async function classWith(...dueDates) {
  const school = await make.school();
  const assignments = [];
  for (const dueDate of dueDates) assignments.push(await school.assign({ dueDate }));
  const move = (change, student = school.student, at = context.now()) =>
    change(context.db, { classId: school.class.id, studentId: student.id }, at);
  return { school, assignments, move, ...homeworkSteps(server, school) };
}

test("a row has a cell for each assignment in the range, and the student's figures over them", async () => {
  const t = await classWith(...["01", "08", "09", "10", "11", "12"].map((d) => `2027-03-${d}`));
  const [, late, missed, onTime] = t.assignments;
  await t.send([...t.answers(late, "dictation", "no"), ...t.answers(onTime), t.answers(missed)[0]]);

  const { assignments, students } = await t.ofClass("gradebook?from=2027-03-08&to=2027-03-11");
  expect(assignments).toEqual(t.assignments.slice(1, 5));
  expect(students.find(({ id }) => id === t.school.student.id)).toMatchObject({
    ...{ loginId: t.school.student.loginId, leftOn: null, assigned: 4, finished: 2 },
    ...{ completion: 58, onTimeShare: 33, averageScore: 50 },
    cells: [
      { assignmentId: late.id, outcome: "late", score: 0, completion: 100 },
      { assignmentId: missed.id, outcome: "missed", score: null, completion: 33 },
      { assignmentId: onTime.id, outcome: "onTime", score: 100, completion: 100 },
      { outcome: "open", score: null, completion: 0 },
    ],
  });
  const one = await t.ofClass(`gradebook?studentIds=nobody,${t.school.student.id}`);
  expect(one.students).toEqual([await t.gradebookRow()]);
  expect((await t.ofClass("gradebook?from=2027-03-11&to=2027-03-08")).code).toBe("bad_request");
});

test("a leaver and a joiner have cells only for their own time in the class", async () => {
  const t = await classWith("2027-03-09", "2027-03-10", "2027-03-12", "2027-03-17");
  await t.send(t.answers(t.assignments[1]));
  await t.move(unenrol);
  const joiner = await make.student(t.school.academy);
  await t.move(enrol, joiner);
  const cellsOf = async (student) =>
    (await t.gradebookRow(student)).cells.map(({ outcome }) => outcome);

  expect(await t.gradebookRow()).toMatchObject({ leftOn: "2027-03-10", completion: 50 });
  expect(await cellsOf()).toEqual(["missed", "onTime"]);
  expect(await cellsOf(joiner)).toEqual(["open", "open", "open"]);
  const later = await t.ofClass("gradebook?from=2027-03-11");
  expect(later.students.map(({ id }) => id)).not.toContain(t.school.student.id);

  await t.move(enrol, t.school.student, new Date("2027-03-15T03:00:00Z"));
  expect(await cellsOf()).toEqual(["missed", "onTime", "open"]);
});

test("a cell opens the student's activities and wrong answers, also after they left", async () => {
  const t = await classWith("2027-03-10");
  const [assignment] = t.assignments;
  await t.send([t.answers(assignment, "dictation", "no")[0], ...t.answers(assignment)]);
  await t.move(unenrol);
  const path = `/assignments/${assignment.id}/students/${t.school.student.id}`;
  expect((await call(t.school.teacher, "GET", path)).body).toMatchObject({
    student: { left: true },
    activities: [{ activityType: "dictation", score: 67 }],
    wrongItems: [{ answer: "no", item: { english: "It's raining." } }],
  });
});
