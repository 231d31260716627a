import { t } from "@lingui/core/macro";
import type { Tone } from "@/constants/theme";
import type { IconName } from "@/types/icon";

export interface SyncFacts {
  online: boolean;
  /** The server answers, but no socket gets through, so changes come a little late. */
  polling: boolean;
  /** Answers and recordings that will be tried again. */
  waiting: number;
  /** Those that were rejected for good. */
  setAside: number;
  /** Sentences with takes that wait for the student to come back. */
  unfinished: number;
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
  if (waiting > 0 && !online)
    return { ...offline, label: t`Offline · ${{ items: waiting }} saved here` };
  if (waiting > 0)
    return { label: t`Sending ${{ items: waiting }}`, icon: "arrow-up", tone: "info" };
  if (setAside > 0) return { ...stuck, label: t`${{ items: setAside }} not sent` };
  if (facts.unreadable) return { ...stuck, label: t`Some not sent` };
  if (!online)
    return {
      ...offline,
      label: updated ? t`Offline · updated ${{ moment: updated }}` : t`Offline`,
    };
  if (facts.unfinished > 0) {
    return { label: t`Takes not sent yet`, icon: "mic-outline", tone: "warning" };
  }
  if (facts.polling && updated) {
    return {
      label: t`Not live · updated ${{ moment: updated }}`,
      icon: "sync-outline",
      tone: "warning",
    };
  }
  if (facts.sentToday && !facts.fetchFailed) {
    return { label: t`Sent to teacher`, icon: "checkmark-done", tone: "neutral", iconTone: "done" };
  }
  const neverUpdated = facts.fetchFailed ? t`Not updated` : t`Updating`;
  return {
    label: updated ? t`Updated ${{ moment: updated }}` : neverUpdated,
    icon: "time-outline",
    tone: "neutral",
  };
}
