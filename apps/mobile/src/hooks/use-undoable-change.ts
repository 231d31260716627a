import type { Api } from "@/services/api/api";
import { showUndoToast } from "@/stores/toast-store";
import { useChange } from "./use-change";
import { useSession } from "./use-session";

export interface UndoableChange<Reply> {
  change: (api: Api) => Promise<Reply>;
  undo: (api: Api, reply: Reply) => Promise<unknown>;
  confirmation: string | ((reply: Reply) => string);
}

/** `useChange` for a change whose toast offers to take it back. */
export function useUndoableChange(onDone?: () => void) {
  const { api, live } = useSession();
  const { send, ...state } = useChange();
  return {
    ...state,
    send: <Reply>({ change, undo, confirmation }: UndoableChange<Reply>) =>
      send(change, (reply) => {
        onDone?.();
        const message = typeof confirmation === "string" ? confirmation : confirmation(reply);
        showUndoToast(message, () => undo(api, reply).then(() => live.catchUp()));
      }),
  };
}
