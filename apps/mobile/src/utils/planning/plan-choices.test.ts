import { BLANK_FIELDS, pinned, resolveChoices, toPlan } from "./plan-choices";

const unit = (id, wordCount = 5) => ({ id, order: 0, title: id, wordCount, sentenceCount: 5 });
const textbooks = [
  { id: "reader", title: "Reader", units: [unit("r1")] },
  { id: "main", title: "Main", units: [unit("m1"), unit("m2"), unit("m3"), unit("m4", 0)] },
];
// Wednesday.
const today = "2027-03-10";
const given = (unitId, dueDate) => ({
  unitId,
  dueDate,
  activityTypes: ["vocab", "speaking"],
  vocabMode: "spell",
});

function historyOf(...assignments) {
  const upcoming = assignments.filter(({ dueDate }) => dueDate >= today);
  return { units: assignments, last: assignments.at(-1), weekdays: [1, 3], upcoming, plans: [] };
}
const planOf = (fields, history?) =>
  toPlan([], resolveChoices({ ...BLANK_FIELDS, ...fields }, { textbooks, history, today }));

test("a class goes on with its textbook, next unit, activities and next lesson", () => {
  expect(planOf({}, historyOf(given("m1", today)))).toMatchObject({
    unitIds: ["m2"],
    activityTypes: ["vocab", "speaking"],
    vocabMode: "spell",
    firstDate: "2027-03-15",
  });
});

test("the next unit comes after a revision, and there is none after the last", () => {
  const revised = historyOf(given("m2", "2027-03-01"), given("m1", "2027-03-03"));
  expect(planOf({}, revised)).toMatchObject({ unitIds: ["m3"], firstDate: today });
  expect(planOf({}, historyOf(given("r1", today))).unitIds).toEqual([]);
});

test("one unit is due on the chosen day, and a run on the class's weekdays", () => {
  const history = historyOf(given("m1", "2027-03-01"));
  const fields = { firstDate: "2027-03-13", skipDates: ["2027-03-13"] };
  expect(planOf(fields, history)).toMatchObject({ weekdays: [6], skipDates: [] });
  expect(planOf({ ...fields, lastUnitId: "m4" }, history)).toMatchObject({
    unitIds: ["m2", "m3", "m4"],
    weekdays: [1, 3],
    activityTypes: ["speaking"],
  });
});

test("pinned choices stay when the class turns out to have been given them", () => {
  const choices = resolveChoices(BLANK_FIELDS, {
    ...{ textbooks, today },
    history: historyOf(given("m1", "2027-03-01")),
  });
  const after = historyOf(given("m1", "2027-03-01"), given("m2", today));
  expect(planOf(pinned(BLANK_FIELDS, choices), after)).toEqual(toPlan([], choices));
});
