import { describeAssignment, nameScope } from "./scope-names";

const TODAY = "2027-03-10";
const CLOCK = { now: Date.parse("2027-03-10T09:00:00Z"), timeZone: "UTC" };
const unitOne = (id, changes) => ({
  id,
  title: "Unit 1",
  textbookTitle: "Starters",
  dueDate: "2027-03-12",
  activityTypes: ["vocab"],
  createdAt: "2027-03-10T08:00:00Z",
  ...changes,
});

test("assignments of one title each get a line of their own, no longer than it need be", () => {
  const all = [
    unitOne("first"),
    unitOne("again", { createdAt: "2027-03-10T08:00:20Z" }),
    unitOne("activities", { activityTypes: ["dictation", "speaking"] }),
    unitOne("day", { dueDate: "2027-03-15" }),
    unitOne("book", { textbookTitle: "Movers" }),
  ];
  expect(all.map((one) => describeAssignment(one, all, CLOCK))).toEqual([
    "Due Fri 12 Mar · Starters · Vocabulary · Copy 1, assigned 08:00",
    "Due Fri 12 Mar · Starters · Vocabulary · Copy 2, assigned 08:00",
    "Due Fri 12 Mar · Starters · Dictation, Speaking",
    "Due Mon 15 Mar · Starters",
    "Due Fri 12 Mar · Movers",
  ]);
});

test.each([
  ["2027-03-11", "Due tomorrow"],
  ["2027-03-12", "Due Fri 12 Mar"],
])("the next homework, due %s, is called %s", (dueDate, title) => {
  expect(nameScope("next", TODAY, [unitOne("a", { dueDate })])).toEqual({
    title,
    detail: "Unit 1",
  });
});
