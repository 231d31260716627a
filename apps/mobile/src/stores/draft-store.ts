import { SPEAKING_TAKES, type StudentProgress } from "@english-homework/core";
import type { PlayerPlace } from "@/types/homework";
import type { ItemDraft } from "@/types/item-view";
import { createUserStore } from "./user-store";

/** What a run through an activity keeps on this device beside its answers. */
interface RunDraft {
  /** The items sent to the back of the queue, in that order. */
  putOff: string[];
  items: Record<string, ItemDraft>;
  /** Practice counts its own progress, which the server does not keep. */
  practice?: StudentProgress;
}

export const NEW_RUN: RunDraft = { putOff: [], items: {} };

/** The last take finishes a speaking item, which then waits for Next so that one can be submitted. */
export function itemAwaitingNext({ items }: RunDraft, { results }: StudentProgress) {
  return results.find(({ itemId }) => items[itemId]?.takes?.length === SPEAKING_TAKES)?.itemId;
}

interface Drafts {
  runs: Record<string, RunDraft>;
  /** Set while the player is open, so that a restart on that day returns to it. */
  resume: { place: PlayerPlace; day: string } | null;
  /** The ids of the homework that Today last celebrated, joined. */
  celebrated: string | null;
}

export const useDraftStore = createUserStore<Drafts>({
  name: "drafts",
  version: 1,
  initial: { runs: {}, resume: null, celebrated: null },
  draft: { whole: ["resume", "practice"] },
});

export const runKeyOf = ({ assignmentId, activityType, practiceItemIds }: PlayerPlace) =>
  `${assignmentId}/${activityType}/${practiceItemIds?.join() ?? ""}`;

export const assignmentOfRun = (key: string) => key.slice(0, key.indexOf("/"));

/** Applies at once, and resolves when the change is on disk. */
export function changeRun(
  key: string,
  change: (run: RunDraft) => Partial<RunDraft>,
): Promise<void> {
  useDraftStore.setState(({ runs }) => {
    const run = runs[key] ?? NEW_RUN;
    return { runs: { ...runs, [key]: { ...run, ...change(run) } } };
  });
  return useDraftStore.save();
}

export function dropRuns(isDropped: (key: string, run: RunDraft) => boolean): void {
  const entries = Object.entries(useDraftStore.getState().runs);
  const kept = entries.filter(([key, run]) => !isDropped(key, run));
  if (kept.length < entries.length) useDraftStore.setState({ runs: Object.fromEntries(kept) });
}

export function setResumePoint(resume: Drafts["resume"]): void {
  useDraftStore.setState({ resume });
  useDraftStore.save().catch(console.warn);
}
