import type { AccountRole, Day } from "@english-homework/core";
import { i18n } from "@lingui/core";
import { t } from "@lingui/core/macro";

export function roleName(role: AccountRole): string {
  return { student: t`Student`, teacher: t`Teacher`, admin: t`Console account` }[role];
}

/** A moment on the academy's clock, as `6 Jan 2027, 16:42`. */
export function formatMoment(instant: string, timeZone: string): string {
  return i18n.date(instant, { dateStyle: "medium", timeStyle: "short", timeZone });
}

export function formatDay(day: Day): string {
  return i18n.date(day, { weekday: "short", day: "numeric", month: "short", timeZone: "UTC" });
}

export const formatList = (parts: string[]) => parts.join(", ");

export const dotted = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(" · ");
