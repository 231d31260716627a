/** A calendar date as `YYYY-MM-DD`, which sorts and compares as text. */
export type Day = string;
export type Instant = Date | string | number;

/** Each reply carries the server's time in this header. `Date` gives only whole seconds. */
export const SERVER_TIME_HEADER = "server-time";

const DAY_MS = 86_400_000;

// Making a formatter costs about a hundred times more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();
// A class's answers come many to the minute, and a day changes only on the minute.
let latest = { minute: NaN, timeZone: "", day: "" };

function wallClock(instant: Instant, timeZone: string): Partial<Record<string, string>> {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
      hour: "2-digit",
      minute: "2-digit",
      hourCycle: "h23",
    });
  formatters.set(timeZone, formatter);
  const parts = formatter.formatToParts(new Date(instant));
  return Object.fromEntries(parts.map((part) => [part.type, part.value]));
}

export function academyDay(instant: Instant, timeZone: string): Day {
  const minute = Math.floor(new Date(instant).getTime() / 60_000);
  if (minute !== latest.minute || timeZone !== latest.timeZone) {
    const { year, month, day } = wallClock(instant, timeZone);
    latest = { minute, timeZone, day: `${year}-${month}-${day}` };
  }
  return latest.day;
}

/** The time on the academy's clock, as `16:42`. */
export function academyTime(instant: Instant, timeZone: string): string {
  const { hour, minute } = wallClock(instant, timeZone);
  return `${hour}:${minute}`;
}

export function addDays(day: Day, count: number): Day {
  return new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function isLate(answeredAt: Instant, dueDate: Day, timeZone: string): boolean {
  return academyDay(answeredAt, timeZone) > dueDate;
}

/** A phone's clock may be wrong, so its time is kept within what is possible. */
export function clampAnswerTime(
  claimed: Instant,
  assignedAt: Instant,
  receivedAt: Instant,
): string {
  const time = (instant: Instant) => new Date(instant).getTime();
  return new Date(
    Math.max(time(assignedAt), Math.min(time(claimed), time(receivedAt))),
  ).toISOString();
}
