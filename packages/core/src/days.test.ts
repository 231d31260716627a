import { expect, it } from "vitest";
import { academyDay, academyTime, addDays, clampAnswerTime, daysBetween, isLate } from "./days";

it.each([
  ["Asia/Seoul", "2027-03-10", "2027-03-10T14:59:59Z", false],
  ["Asia/Seoul", "2027-03-10", "2027-03-10T15:00:00Z", true],
  ["Europe/Berlin", "2027-10-31", "2027-10-31T22:30:00Z", false],
  ["Europe/Berlin", "2027-10-31", "2027-10-31T23:00:00Z", true],
])("in %s, work due %s and done at %s is late: %s", (zone, dueDate, doneAt, late) => {
  expect(isLate(doneAt, dueDate, zone)).toBe(late);
});

it("reads the date and time at the academy", () => {
  expect(academyDay("2027-03-09T16:00:00Z", "Asia/Seoul")).toBe("2027-03-10");
  expect(academyDay("2027-03-09T16:00:00Z", "America/Los_Angeles")).toBe("2027-03-09");
  expect(academyTime("2027-03-09T15:05:00Z", "Asia/Seoul")).toBe("00:05");
});

it("counts days across a month's end and a clock change", () => {
  expect(addDays("2028-02-28", 2)).toBe("2028-03-01");
  expect(daysBetween("2027-10-30", "2027-11-01")).toBe(2);
});

it.each([
  ["1999-01-01T00:00:00Z", "2027-03-01T00:00:00.000Z"],
  ["2027-03-02T09:00:00+09:00", "2027-03-02T00:00:00.000Z"],
  ["2099-01-01T00:00:00Z", "2027-03-03T00:00:00.000Z"],
])("keeps an answer dated %s between assignment and receipt", (claimed, kept) => {
  expect(clampAnswerTime(claimed, "2027-03-01T00:00:00Z", "2027-03-03T00:00:00Z")).toBe(kept);
});
