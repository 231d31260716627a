import { keepPlaces, sortStudents } from "./student-order";

const standing = (name, completion, latestScore = null) => ({
  student: { id: name, displayName: name },
  completion,
  latestScore,
});
const names = (standings) => standings.map((each) => each.student.displayName);

test.each([
  ["leastDone", ["Cho", "Ahn", "Doh", "Bae"]],
  ["name", ["Ahn", "Bae", "Cho", "Doh"]],
  ["score", ["Doh", "Ahn", "Bae", "Cho"]],
])("sorting by %s puts those without a figure last", (sort, expected) => {
  const everyone = [
    standing("Doh", 50, 40),
    standing("Cho", 0),
    standing("Bae", null),
    standing("Ahn", 50, 100),
  ];
  expect(names(sortStudents(everyone, sort))).toEqual(expected);
});

test("rows keep their place, a leaver goes and a newcomer joins at the end", () => {
  const [ahn, cho, doh] = [standing("Ahn", 100), standing("Cho", 10), standing("Doh", 0)];
  expect(names(keepPlaces(["Ahn", "Bae", "Cho"], [doh, cho], [ahn, cho, doh]))).toEqual([
    "Ahn",
    "Cho",
    "Doh",
  ]);
});
