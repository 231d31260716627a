import type { Tone } from "@/constants/theme";
import { sync } from "@/constants/wording/today";
import type { IconName } from "@/types/icon";

export interface SyncFacts {
  online: boolean;
  /** Answers and recordings that will be tried again. */
  waiting: number;
  /** Those that were rejected for good. */
  setAside: number;
  unreadable: boolean;
  /** Whether the server acknowledged an answer today. */
  sentToday: boolean;
  /** When the list was last fetched, as it is shown. */
  updated: string | null;
  fetchFailed: boolean;
}

interface SyncStatus {
  label: string;
  icon: IconName;
  tone: Tone;
  iconTone?: Tone;
}

/** The one most pressing truth about the student's work and the server. */
export function syncStatusOf(facts: SyncFacts): SyncStatus {
  const { online, waiting, setAside, updated } = facts;
  const offline = { icon: "cloud-offline-outline", tone: "warning" } as const;
  const stuck = { icon: "alert-circle-outline", tone: "danger" } as const;
  if (waiting > 0 && !online) return { ...offline, label: sync.savedHere(waiting) };
  if (waiting > 0) return { label: sync.sending(waiting), icon: "arrow-up", tone: "info" };
  if (setAside > 0) return { ...stuck, label: sync.notSent(setAside) };
  if (facts.unreadable) return { ...stuck, label: sync.stuck };
  if (!online) return { ...offline, label: updated ? sync.offlineSince(updated) : sync.offline };
  if (facts.sentToday && !facts.fetchFailed) {
    return { label: sync.sent, icon: "checkmark-done", tone: "neutral", iconTone: "done" };
  }
  const neverUpdated = facts.fetchFailed ? sync.notUpdated : sync.updating;
  return {
    label: updated ? sync.updated(updated) : neverUpdated,
    icon: "time-outline",
    tone: "neutral",
  };
}
