import { academyDay, addDays, daysBetween, type Day } from "@english-homework/core";
import { ApiError, badRequest } from "../http/errors";

/** A report with no range looks this far back, so that its cost doesn't grow with the years. */
const USUAL_DAYS = 180;
const MAX_DAYS = 731;
const QUARTER_HOUR_MS = 15 * 60_000;

export interface ReportRange {
  from: Day;
  to: Day;
  /** The instants at which `from` begins and `to` has ended, at the academy. */
  startsAt: string;
  endsAt: string;
}

export function reportRange(
  asked: { from?: Day; to?: Day },
  now: Date,
  timeZone: string,
): ReportRange {
  const { to = academyDay(now, timeZone), from = addDays(to, -USUAL_DAYS) } = asked;
  if (from > to) throw badRequest("`from` is after `to`");
  if (daysBetween(from, to) >= MAX_DAYS) {
    throw new ApiError(422, "range_too_large", "A report covers at most two years");
  }
  return { from, to, startsAt: startOf(from, timeZone), endsAt: startOf(addDays(to, 1), timeZone) };
}

/** The same number of days just before; before whole months, as many whole months. */
export function periodBefore({ from, to }: { from: Day; to: Day }) {
  const end = addDays(from, -1);
  const start = addDays(end, -daysBetween(from, to));
  const isWholeMonths = from.endsWith("-01") && addDays(to, 1).endsWith("-01");
  return { from: isWholeMonths ? `${addDays(start, 15).slice(0, 8)}01` : start, to: end };
}

/** Every zone's midnight is a quarter hour of UTC, at most 14 hours from UTC's own. */
function startOf(day: Day, timeZone: string): string {
  const instantAt = (quarter: number) => Date.parse(day) + quarter * QUARTER_HOUR_MS;
  let [before, within] = [-57, 57];
  while (within - before > 1) {
    const middle = (before + within) >> 1;
    if (academyDay(instantAt(middle), timeZone) < day) before = middle;
    else within = middle;
  }
  return new Date(instantAt(within)).toISOString();
}
