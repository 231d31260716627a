import { academyDay, daysBetween, type Day, type Instant } from "@english-homework/core";
import { i18n } from "@lingui/core";
import { plural, t } from "@lingui/core/macro";
import { parseISO } from "date-fns/parseISO";

const MINUTE_MS = 60_000;
const DAY_AND_MONTH = { day: "numeric", month: "short" } as const;

/** `Wed 6 Jan`. A day has no zone: it is parsed and printed in the phone's, which cancels out. */
export const formatDay = (day: Day, language = i18n): string =>
  language.date(parseISO(day), { weekday: "short", ...DAY_AND_MONTH });

/** `6 Jan` */
export const formatShortDay = (day: Day, language = i18n): string =>
  language.date(parseISO(day), DAY_AND_MONTH);

/** `6 Jan 2027` */
export const formatDayWithYear = (day: Day, language = i18n): string =>
  language.date(parseISO(day), { ...DAY_AND_MONTH, year: "numeric" });

/** `January 2027` */
export const formatMonth = (date: Date): string =>
  i18n.date(date, { month: "long", year: "numeric" });

/** `Mon` to `Sun`. The year 2024 began on a Monday. */
export const weekdayNames = (): string[] =>
  Array.from({ length: 7 }, (_, index) =>
    i18n.date(new Date(2024, 0, 1 + index), { weekday: "short" }),
  );

/** `16:30`, from the minutes since midnight. */
export const formatTimeOfDay = (minutes: number): string =>
  i18n.date(new Date(minutes * MINUTE_MS), { timeStyle: "short", timeZone: "UTC" });

const yearOf = (day: Day) => day.slice(0, 4);

/** The ends of a chart's axis: one label for a single day, and years only where they differ. */
export function formatDayRange(from: Day, to: Day, language = i18n): string[] {
  const format = yearOf(from) === yearOf(to) ? formatShortDay : formatDayWithYear;
  return (from === to ? [from] : [from, to]).map((day) => format(day, language));
}

/** `today`, `tomorrow`, `in 3 days`, `yesterday` or `3 days ago` */
export function formatRelativeDay(day: Day, today: Day): string {
  const days = daysBetween(today, day);
  if (days > 1) return plural(days, { one: "in # day", other: "in # days" });
  if (days < -1) return plural({ days: -days }, { one: "# day ago", other: "# days ago" });
  return days === 0 ? t`today` : days === 1 ? t`tomorrow` : t`yesterday`;
}

/** `16:42` on the academy's clock, or `5 Jan 16:42` if that was not today. */
export function formatMoment(instant: Instant, now: number, timeZone: string): string {
  const day = academyDay(instant, timeZone);
  const time = i18n.date(new Date(instant), { timeStyle: "short", timeZone });
  return day === academyDay(now, timeZone) ? time : t`${{ day: formatShortDay(day) }} ${time}`;
}

/** `just now`, `6 min ago`, `2 h ago`, `yesterday`, then `Mon 4 Jan` */
export function formatAgo(instant: Instant, now: number, timeZone: string): string {
  const minutes = Math.floor((now - new Date(instant).getTime()) / MINUTE_MS);
  if (minutes < 1) return t`just now`;
  if (minutes < 60) return t`${minutes} min ago`;
  const day = academyDay(instant, timeZone);
  const days = daysBetween(day, academyDay(now, timeZone));
  if (days === 0) return t`${{ hours: Math.floor(minutes / 60) }} h ago`;
  return days === 1 ? t`yesterday` : formatDay(day);
}
