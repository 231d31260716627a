import { compareText, groupBy } from "./collections";
import type { Day } from "./days";
import { outcomeOf, type Work } from "./record";

/** "Review my mistakes" takes this many wrong answers, from this many days. */
export const MISTAKES_TO_REVIEW = 10;
export const MISTAKE_DAYS = 30;

/**
 * How many assignments in a row were finished on time, going on from `earlier` of them. A day with
 * any late or missed work starts the count again. Work that is open or excused is passed over.
 */
export function onTimeInARow(works: readonly Work[], today: Day, earlier = 0): number {
  const days = [...groupBy(works, (work) => work.dueDate)].sort(([a], [b]) => compareText(a, b));
  return days.reduce((count, [, due]) => {
    const outcomes = due.map((work) => outcomeOf(work, today));
    if (outcomes.includes("late") || outcomes.includes("missed")) return 0;
    return count + outcomes.filter((outcome) => outcome === "onTime").length;
  }, earlier);
}
