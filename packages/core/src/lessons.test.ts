import { expect, test } from "vitest";
import { lessonDays, nextLesson, weekdayOf } from "./lessons";

test("weekdays run from Monday, 1, to Sunday, 7", () => {
  expect(["2027-03-08", "2027-03-13", "2027-03-14"].map(weekdayOf)).toEqual([1, 6, 7]);
});

test("lessons start on the first date if it is a lesson day, and step over holidays", () => {
  const timetable = { weekdays: [5, 1, 3], skipDates: ["2027-12-31", "2028-01-04"] };
  expect(lessonDays("2027-12-27", 4, timetable)).toEqual([
    "2027-12-27",
    "2027-12-29",
    "2028-01-03",
    "2028-01-05",
  ]);
  expect(lessonDays("2027-12-30", 1, timetable)).toEqual(["2028-01-03"]);
});

test("a timetable with no weekday is refused instead of searched for ever", () => {
  expect(() => nextLesson("2027-03-10", { weekdays: [], skipDates: [] })).toThrow("weekday");
});
