import {
  academyDay,
  academyTime,
  daysBetween,
  type Day,
  type Instant,
} from "@english-homework/core";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { common } from "@/constants/wording/common";

const MINUTE_MS = 60_000;

/** `Wed 6 Jan`. A day has no zone: it is parsed and printed in the phone's, which cancels out. */
export const formatDay = (day: Day): string => format(parseISO(day), "EEE d MMM");

/** `6 Jan` */
export const formatShortDay = (day: Day): string => format(parseISO(day), "d MMM");

const yearOf = (day: Day) => day.slice(0, 4);

/** The ends of a chart's axis: one label for a single day, and years only where they differ. */
export function formatDayRange(from: Day, to: Day): string[] {
  const days = from === to ? [from] : [from, to];
  return days.map((day) =>
    yearOf(from) === yearOf(to) ? formatShortDay(day) : `${formatShortDay(day)} ${yearOf(day)}`,
  );
}

/** `today`, `tomorrow`, `in 3 days`, `yesterday` or `3 days ago` */
export function formatRelativeDay(day: Day, today: Day): string {
  const days = daysBetween(today, day);
  if (days > 1) return common.inDays(days);
  if (days < -1) return common.daysAgo(-days);
  return days === 0 ? common.today : days === 1 ? common.tomorrow : common.yesterday;
}

/** `16:42` on the academy's clock, or `5 Jan 16:42` if that was not today. */
export function formatMoment(instant: Instant, now: number, timeZone: string): string {
  const day = academyDay(instant, timeZone);
  const time = academyTime(instant, timeZone);
  return day === academyDay(now, timeZone) ? time : `${formatShortDay(day)} ${time}`;
}

/** `just now`, `6 min ago`, `2 h ago`, `yesterday`, then `Mon 4 Jan` */
export function formatAgo(instant: Instant, now: number, timeZone: string): string {
  const minutes = Math.floor((now - new Date(instant).getTime()) / MINUTE_MS);
  if (minutes < 1) return common.justNow;
  if (minutes < 60) return common.minutesAgo(minutes);
  const day = academyDay(instant, timeZone);
  const days = daysBetween(day, academyDay(now, timeZone));
  if (days === 0) return common.hoursAgo(Math.floor(minutes / 60));
  return days === 1 ? common.yesterday : formatDay(day);
}
