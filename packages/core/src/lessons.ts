import { addDays, type Day } from "./days";

/** From 1, Monday, to 7. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;

/** The days on which a class has homework due. There must be at least one weekday. */
export interface Timetable {
  weekdays: readonly number[];
  skipDates: readonly Day[];
}

export function weekdayOf(day: Day): number {
  return new Date(day).getUTCDay() || 7;
}

/** The first lesson day after `day`. */
export function nextLesson(day: Day, { weekdays, skipDates }: Timetable): Day {
  if (weekdays.length === 0) throw new RangeError("A timetable needs a weekday");
  let next = addDays(day, 1);
  while (!weekdays.includes(weekdayOf(next)) || skipDates.includes(next)) next = addDays(next, 1);
  return next;
}

/** The first `count` lesson days, from `firstDate` on. */
export function lessonDays(firstDate: Day, count: number, timetable: Timetable): Day[] {
  let day = addDays(firstDate, -1);
  return Array.from({ length: count }, () => (day = nextLesson(day, timetable)));
}
