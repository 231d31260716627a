import { REJECTIONS } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { sentenceFor } from "@/services/api/failure-wording";

/** Release 0.1.0 stored these sentences where a code is stored now. */
const STORED_SENTENCES = {
  ...REJECTIONS,
  audio_empty: "The audio is empty",
  audio_gone: "The sound is no longer on this device.",
  audio_too_large: "This recording is too large to send.",
  audio_too_long: "The audio is longer than",
  audio_truncated: "The audio file is incomplete",
  audio_unreadable: "The file is not AAC",
  no_access: "No access.",
  too_many_recordings: "This sentence has too many recordings",
};

/** Why an answer or a recording was set aside. */
export function explainSetAside(stored: string): string {
  const old = Object.entries(STORED_SENTENCES).find(([, sentence]) => stored.startsWith(sentence));
  return sentenceFor(old?.[0] ?? stored) ?? t`Your academy could not accept this.`;
}
