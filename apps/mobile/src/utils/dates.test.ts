import { formatAgo, formatDay, formatMoment, formatRelativeDay } from "./dates";

// 09:00 on 10 March in Seoul.
const NOW = Date.parse("2027-03-10T00:00Z");

test("a day prints as itself in any zone", () => {
  expect(formatDay("2027-03-10")).toBe("Wed 10 Mar");
  expect(formatRelativeDay("2027-03-11", "2027-03-10")).toBe("tomorrow");
  expect(formatRelativeDay("2027-03-17", "2027-03-10")).toBe("in 7 days");
});

test.each([
  ["2027-03-10T00:00:40Z", "just now", "09:00"],
  ["2027-03-09T23:54Z", "6 min ago", "08:54"],
  ["2027-03-09T15:00Z", "9 h ago", "00:00"],
  ["2027-03-09T14:59Z", "yesterday", "9 Mar 23:59"],
  ["2027-03-08T03:00Z", "Mon 8 Mar", "8 Mar 12:00"],
])("%s is told by the academy's clock", (instant, ago, moment) => {
  expect(formatAgo(instant, NOW, "Asia/Seoul")).toBe(ago);
  expect(formatMoment(instant, NOW, "Asia/Seoul")).toBe(moment);
});
