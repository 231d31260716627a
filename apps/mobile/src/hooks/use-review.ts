import type { Recording } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useState } from "react";
import { failureMessage } from "@/services/api/api-error";
import { reviewRecording } from "@/services/recordings/recording-queries";
import { useSession } from "./use-session";

/** Sends a recording's comment. A failure is kept, in words. */
export function useReview(recording: Recording, onSent: () => void) {
  const session = useSession();
  const [saving, setSaving] = useState(false);
  const [error, setError] = useState<string>();

  function send(comment: string): void {
    setSaving(true);
    setError(undefined);
    void reviewRecording(session, recording, comment)
      .then(onSent, (failure: unknown) =>
        setError(t`Not saved, and your comment is kept. ${{ reason: failureMessage(failure) }}`),
      )
      .then(() => setSaving(false));
  }
  return { send, saving, error };
}
