import type { ActivityType } from "@english-homework/core";

/** `count(1, "answer")` is "1 answer", and `count(3, "answer")` is "3 answers". */
export const count = (amount: number, one: string, many = `${one}s`): string =>
  `${amount} ${amount === 1 ? one : many}`;

/** Joins the parts of a line that are present. */
export const dotted = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(" · ");

export const activityNames: Record<ActivityType, string> = {
  vocab: "Vocabulary",
  fillBlank: "Fill-blank",
  dictation: "Dictation",
  composition: "Composition",
  speaking: "Speaking",
};

export const common = {
  appName: "English Homework",
  back: "Back",
  cancel: "Cancel",
  close: "Close",
  dismiss: "Dismiss",
  loading: "Loading",
  refresh: "Refresh",
  retry: "Retry",
  none: "—",
  percent: (value: number | null) => (value === null ? "—" : `${value}%`),
  noAccess: "No access",
  noHomeworkToday: "No homework today",
  needsConnection: "Needs connection",
  notSent: "Not sent",
  justNow: "just now",
  minutesAgo: (minutes: number) => `${minutes} min ago`,
  hoursAgo: (hours: number) => `${hours} h ago`,
  yesterday: "yesterday",
  today: "today",
  tomorrow: "tomorrow",
  inDays: (days: number) => `in ${days} days`,
  daysAgo: (days: number) => `${days} days ago`,
  markedWords: (sentence: string, words: string[]) => `${sentence} Marked: ${words.join(", ")}`,
};

export const tabNames = {
  navigation: "Main",
  Today: "Today",
  Recordings: "Recordings",
  Classes: "Classes",
  Review: "Review",
  Assign: "Assign",
  Settings: "Settings",
  withBadge: (name: string, waiting: string) => `${name}, ${waiting} waiting`,
};

export const failures = {
  offline: { title: "You are offline", advice: "Check your connection and try again." },
  timeout: { title: "This is taking too long", advice: "Check your connection and try again." },
  noAccess: { title: common.noAccess, advice: "It may have been removed, or it is not yours." },
  unexpected: { title: "Something went wrong", advice: "Try again in a moment." },
};
