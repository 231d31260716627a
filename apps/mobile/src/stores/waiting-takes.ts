import type { Homework } from "@english-homework/core";
import { assignmentOfRun, runKeyOf, type useDraftStore } from "./draft-store";

type Runs = ReturnType<typeof useDraftStore.getState>["runs"];

/** The homework that has sentences with takes but no attempt yet, and how many. */
export function waitingTakesIn(runs: Runs, homework: Homework[] | null) {
  return (homework ?? []).flatMap(({ id, title, activities }) => {
    const speaking = activities.find(({ activityType }) => activityType === "speaking");
    const drafts = runs[runKeyOf({ assignmentId: id, activityType: "speaking" })]?.items ?? {};
    const sentences = Object.entries(drafts).filter(
      ([itemId, { takes = [] }]) =>
        takes.length > 0 && speaking?.results.every((result) => result.itemId !== itemId),
    ).length;
    return sentences > 0 ? { assignmentId: id, title, sentences } : [];
  });
}

/** A teacher can undo closing, excusing or withdrawing, so takes outlast their homework this long. */
const HELD_TAKES_MS = 14 * 86_400_000;

/** The homework with recent takes, whose drafts and audio stay even when it has left Today. */
export function assignmentsWithTakes(runs: Runs, now: number): string[] {
  return Object.entries(runs).flatMap(([key, { items, practice }]) => {
    const takes = Object.values(items).flatMap((item) => item.takes ?? []);
    const isHeld = takes.some(
      ({ recordedAt = "" }) => now - Date.parse(recordedAt) < HELD_TAKES_MS,
    );
    return isHeld && !practice ? assignmentOfRun(key) : [];
  });
}
