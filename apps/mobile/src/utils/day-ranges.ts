import { addDays, type Day } from "@english-homework/core";
import { t } from "@lingui/core/macro";

export interface DayRange {
  from: Day;
  to: Day;
}

const firstOfMonth = (day: Day) => `${day.slice(0, 8)}01`;

export const lastWeeks = (weeks: number, today: Day): DayRange => ({
  from: addDays(today, 1 - 7 * weeks),
  to: today,
});

/** None reaches past today, so that work which is only planned counts against nobody. */
export function usualRanges(today: Day): (DayRange & { name: string })[] {
  const lastMonthsEnd = addDays(firstOfMonth(today), -1);
  return [
    { name: t`Last 4 weeks`, ...lastWeeks(4, today) },
    { name: t`This month`, from: firstOfMonth(today), to: today },
    { name: t`Last month`, from: firstOfMonth(lastMonthsEnd), to: lastMonthsEnd },
    { name: t`Last 3 months`, ...lastWeeks(13, today) },
    { name: t`Last 6 months`, ...lastWeeks(26, today) },
  ];
}

/** Moving one end past the other takes that one along. */
export function withEnd(range: DayRange, end: keyof DayRange, day: Day): DayRange {
  const moved = { ...range, [end]: day };
  return moved.from <= moved.to ? moved : { from: day, to: day };
}
