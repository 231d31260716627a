import { MAX_ANSWER_LENGTH, type Recognition } from "@english-homework/core";
import { REQUEST_TIMEOUT_MS } from "@/constants/timing";
import type { Api } from "@/services/api/api";
import { toApiError } from "@/services/api/api-error";

/** Has the server load its model while the student reads. If this fails, the first take does it. */
export function prepareRecogniser(api: Api): void {
  api.call("POST /speech/prepare").catch(() => {});
}

/** What the server heard, or "" for no speech. A busy server is asked again while time allows. */
export async function recognise(
  api: Api,
  sentenceId: string,
  audio: Blob,
  abandoned: AbortSignal,
): Promise<Recognition> {
  const form = { sentenceId, audio };
  const giveUpAt = Date.now() + REQUEST_TIMEOUT_MS;
  for (;;) {
    try {
      const heard = await api.call("POST /speech/score", { form });
      // A longer text would have the whole attempt rejected.
      return { ...heard, recognisedText: heard.recognisedText.trim().slice(0, MAX_ANSWER_LENGTH) };
    } catch (error) {
      const { retryAfterMs } = toApiError(error);
      if (!retryAfterMs || Date.now() + retryAfterMs > giveUpAt) throw error;
      await new Promise((resolve) => setTimeout(resolve, retryAfterMs));
      if (abandoned.aborted) throw error;
    }
  }
}
