import { useMutation } from "@tanstack/react-query";
import type { Api } from "@/services/api/api";
import { failureMessage } from "@/services/api/api-error";
import { useSession } from "./use-session";

/** Sends a change to the server, then has every screen fetch again. A failure is kept, in words. */
export function useChange() {
  const { api, live, queries } = useSession();
  const { mutate, isPending, error } = useMutation(
    { mutationFn: (task: () => Promise<void>) => task(), networkMode: "always", gcTime: 0 },
    queries,
  );

  /** `onDone` runs even if the change has taken the caller off the screen. */
  function send<Reply>(change: (api: Api) => Promise<Reply>, onDone?: (reply: Reply) => void) {
    mutate(async () => {
      const reply = await change(api);
      onDone?.(reply);
      live.catchUp();
    });
  }

  return { send, busy: isPending, error: error ? failureMessage(error) : undefined };
}
