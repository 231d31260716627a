import { AccessibilityInfo } from "react-native";
import { create } from "zustand";
import { TOAST_MS, UNDO_TOAST_MS } from "@/constants/timing";
import { failureMessage, toApiError } from "@/services/api/api-error";

export type ToastTone = "done" | "info" | "danger";

interface Toast {
  message: string;
  tone: ToastTone;
  onUndo?: () => void;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

let timer: ReturnType<typeof setTimeout> | undefined;

export function hideToast(): void {
  clearTimeout(timer);
  useToastStore.setState({ toast: null });
}

function show(toast: Toast): void {
  clearTimeout(timer);
  timer = setTimeout(hideToast, toast.onUndo ? UNDO_TOAST_MS : TOAST_MS);
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function showToast(message: string, tone: ToastTone = "done"): void {
  show({ message, tone });
}

/** Confirms a change and offers to take it back. If that fails, the offer is made again. */
export function showUndoToast(message: string, undo: () => Promise<unknown>): void {
  function onUndo() {
    hideToast();
    undo().catch((error: unknown) => {
      if (toApiError(error).kind === "dropped") return;
      show({ message: failureMessage(error), tone: "danger", onUndo });
    });
  }
  show({ message, tone: "done", onUndo });
}

export function showFailure(error: unknown): void {
  if (toApiError(error).kind !== "dropped") showToast(failureMessage(error), "danger");
}
