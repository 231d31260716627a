import { useState } from "react";
import type { Api } from "@/services/api/api";
import { failureMessage } from "@/services/api/api-error";
import { catchUpClasses } from "@/stores/classes-store";
import { showToast } from "@/stores/toast-store";
import { useSession } from "./use-session";

/** Sends a change to an assignment. A failure is kept for the open dialog to show. */
export function useAssignmentChange(onDone: () => void) {
  const { api } = useSession();
  const [state, setState] = useState<{ busy?: boolean; error?: string }>({});

  function send(change: (api: Api) => Promise<unknown>, confirmation: string) {
    setState({ busy: true });
    change(api).then(
      () => {
        onDone();
        catchUpClasses();
        showToast(confirmation);
      },
      (failure: unknown) => setState({ error: failureMessage(failure) }),
    );
  }

  return { ...state, send };
}
