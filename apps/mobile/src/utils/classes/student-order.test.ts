import { keepPlaces, sortStudents } from "./student-order";

const summary = (name, completion, score = null) => ({
  student: { id: name, displayName: name },
  completion,
  score,
});
const names = (summaries) => summaries.map((each) => each.student.displayName);

test.each([
  ["leastDone", ["Cho", "Ahn", "Doh", "Bae"]],
  ["name", ["Ahn", "Bae", "Cho", "Doh"]],
  ["score", ["Doh", "Ahn", "Bae", "Cho"]],
])("sorting by %s puts those without a figure last", (sort, expected) => {
  const everyone = [
    summary("Doh", 50, 40),
    summary("Cho", 0),
    summary("Bae", null),
    summary("Ahn", 50, 100),
  ];
  expect(names(sortStudents(everyone, sort))).toEqual(expected);
});

test("rows keep their place, a leaver goes and a newcomer joins at the end", () => {
  const [ahn, cho, doh] = [summary("Ahn", 100), summary("Cho", 10), summary("Doh", 0)];
  expect(names(keepPlaces(["Ahn", "Bae", "Cho"], [doh, cho], [ahn, cho, doh]))).toEqual([
    "Ahn",
    "Cho",
    "Doh",
  ]);
});
