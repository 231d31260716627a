import { gradebookCsv } from "./gradebook-csv";

test("login IDs and names stay text, scores stay numbers, and work that was not theirs is blank", () => {
  const assignments = ["a", "b", "c"].map((id) => ({ id, title: "Unit 1", dueDate: "2027-03-10" }));
  const student = {
    ...{ loginId: "0042", displayName: "=Mina", leftOn: null, assigned: 2, finished: 1 },
    ...{ completion: 70, onTimeShare: 0, averageScore: 92 },
    cells: [
      { assignmentId: "b", outcome: "late", score: 92, completion: 100 },
      { assignmentId: "c", outcome: "missed", score: null, completion: 40 },
    ],
  };
  const [header, line] = gradebookCsv({ assignments, students: [student] }).split("\r\n");
  expect(header).toContain('"Average","2027-03-10 Unit 1: score","2027-03-10 Unit 1: status"');
  expect(line).toBe('"=""0042""","\'=Mina",,2,1,70,0,92,,,92,"Late",,"Unfinished · 40% done"');
});
