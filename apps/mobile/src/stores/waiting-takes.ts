import type { Homework } from "@english-homework/core";
import { runKeyOf, type useDraftStore } from "./draft-store";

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
