import { academyDay, addDays, type Homework } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { formatList } from "@/utils/wording";
import { isFinished, UPCOMING_DAYS } from "./today-plan";

export interface Reminder {
  /** By the server's clock. */
  at: number;
  title: string;
  body: string;
}

/**
 * One reminder for each day with unfinished work due that day or the next. `minutes` is the time of
 * day on the student's own clock.
 */
export function planReminders(
  list: readonly Homework[],
  minutes: number,
  now: number,
  timeZone: string,
): Reminder[] {
  const unfinished = list.filter((homework) => !isFinished(homework));
  return Array.from({ length: UPCOMING_DAYS }).flatMap((_, days) => {
    const at = new Date(now).setHours(days * 24, minutes, 0, 0);
    const day = academyDay(at, timeZone);
    const dueToday = unfinished.filter(({ dueDate }) => dueDate === day);
    const due =
      dueToday.length > 0
        ? dueToday
        : unfinished.filter(({ dueDate }) => dueDate === addDays(day, 1));
    if (at <= now || due.length === 0) return [];
    return {
      at,
      title: dueToday.length > 0 ? t`Homework due today` : t`Homework due tomorrow`,
      body: formatList(due.map(({ title }) => title)),
    };
  });
}
