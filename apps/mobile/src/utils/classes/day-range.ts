import type { Day } from "@english-homework/core";
import { formatShortDay } from "../dates";

const yearOf = (day: Day) => day.slice(0, 4);

/** The ends of a chart's axis: one label for a single day, and years only where they differ. */
export function formatDayRange(from: Day, to: Day): string[] {
  const days = from === to ? [from] : [from, to];
  return days.map((day) =>
    yearOf(from) === yearOf(to) ? formatShortDay(day) : `${formatShortDay(day)} ${yearOf(day)}`,
  );
}
