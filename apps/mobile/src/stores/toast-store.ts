import { AccessibilityInfo } from "react-native";
import { create } from "zustand";
import { TOAST_MS } from "@/constants/timing";
import { failureMessage, toApiError } from "@/services/api/api-error";

export type ToastTone = "done" | "danger";

export const useToastStore = create<{ toast: { message: string; tone: ToastTone } | null }>(() => ({
  toast: null,
}));

let timer: ReturnType<typeof setTimeout> | undefined;

export function hideToast(): void {
  clearTimeout(timer);
  useToastStore.setState({ toast: null });
}

export function showToast(message: string, tone: ToastTone = "done"): void {
  clearTimeout(timer);
  timer = setTimeout(hideToast, TOAST_MS);
  useToastStore.setState({ toast: { message, tone } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showFailure(error: unknown): void {
  if (toApiError(error).kind !== "dropped") showToast(failureMessage(error), "danger");
}
