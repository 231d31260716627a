import { expect, test } from "vitest";
import { outcomeOf, recordOf, skillScoresOf } from "./record";

const TODAY = "2027-03-10";
const done = (activityType, score, late = false) => ({
  ...{ activityType, score, late },
  ...{ itemsDone: 10, itemsTotal: 10 },
});
const begun = (activityType, itemsDone) => ({ ...done(activityType, null), itemsDone });
const work = (activities, changes = {}) => ({
  ...{ dueDate: "2027-03-09", closed: false, excused: false, activities },
  ...changes,
});

const TERM = [
  work([done("vocab", 90), done("dictation", 71)]),
  work([done("vocab", 80), done("dictation", 60, true)], { closed: true }),
  work([done("vocab", 100), begun("dictation", 5)]),
  work([begun("speaking", 0)], { dueDate: "2027-03-20", closed: true }),
  work([begun("speaking", 2)], { dueDate: TODAY }),
  work([done("speaking", 0), begun("vocab", 0)], { excused: true }),
];

test("unfinished work is missed once it is overdue or closed", () => {
  const outcomes = TERM.map((one) => outcomeOf(one, TODAY));
  expect(outcomes).toEqual(["onTime", "late", "missed", "missed", "open", "excused"]);
});

test("excused work counts in no figure, and work that is still open not against being on time", () => {
  expect(recordOf(TERM, TODAY)).toEqual({
    ...{ assigned: 5, finished: 2, onTime: 1, stillOpen: 1 },
    ...{ completion: 71, onTimeShare: 25, averageScore: 80 },
  });
  expect(skillScoresOf(TERM)).toEqual({ vocab: 90, dictation: 66 });
});

test("with nothing to do there are no percentages", () => {
  expect(recordOf(TERM.slice(-1), TODAY)).toEqual({
    ...{ assigned: 0, finished: 0, onTime: 0, stillOpen: 0 },
    ...{ completion: null, onTimeShare: null, averageScore: null },
  });
});
