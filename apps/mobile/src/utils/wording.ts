import type { ActivityType, ProgressStatus } from "@english-homework/core";
import { i18n } from "@lingui/core";
import { msg, t } from "@lingui/core/macro";

const ACTIVITY_NAMES = {
  vocab: msg`Vocabulary`,
  fillBlank: msg`Fill-blank`,
  dictation: msg`Dictation`,
  composition: msg`Composition`,
  speaking: msg`Speaking`,
};

const STATUS_NAMES = {
  notStarted: msg`Not started`,
  inProgress: msg`In progress`,
  done: msg`Done`,
};

export const activityName = (type: ActivityType, language = i18n) =>
  language.t(ACTIVITY_NAMES[type]);

export const statusName = (status: ProgressStatus, language = i18n) =>
  language.t(STATUS_NAMES[status]);

/** Stands for a figure that does not exist yet. */
export const NONE = "—";

export const formatPercent = (value: number | null) => (value === null ? NONE : `${value}%`);

/** The mean of the finished activities, which says so while others remain. */
export const formatScore = (score: number, activities: readonly { status: ProgressStatus }[]) =>
  activities.every(({ status }) => status === "done")
    ? t`Score ${score}`
    : t`Score ${score} so far`;

export const formatFraction = (part: number, whole: number) => `${part} / ${whole}`;

/** The same, or a dash where there is nothing to count. */
export const formatShare = (part: number, whole: number) =>
  whole > 0 ? formatFraction(part, whole) : NONE;

/** Hermes has no `Intl.ListFormat`, so each language's catalogue says how a list is joined. */
export function formatList([first = "", ...rest]: readonly string[]): string {
  return rest.reduce(
    (list, next) => t({ message: `${list}, ${next}`, comment: "Adds an item to a list" }),
    first,
  );
}

/** Sets the facts that are present side by side. Each is a whole message or a name. */
export const dotted = (...facts: (string | false | null | undefined)[]): string =>
  facts.filter(Boolean).join(" · ");
