import type { Api } from "@/services/api/api";
import { showUndoToast } from "@/stores/toast-store";
import { useChange } from "./use-change";
import { useSession } from "./use-session";

export interface UndoableChange {
  change: (api: Api) => Promise<unknown>;
  undo: (api: Api) => Promise<unknown>;
  confirmation: string;
}

/** `useChange` for a change whose toast offers to take it back. */
export function useUndoableChange(onDone?: () => void) {
  const { api, live } = useSession();
  const { send, ...state } = useChange();
  return {
    ...state,
    send: ({ change, undo, confirmation }: UndoableChange) =>
      send(change, () => {
        onDone?.();
        showUndoToast(confirmation, () => undo(api).then(() => live.catchUp()));
      }),
  };
}
