import { AppState } from "react-native";
import type { Unsubscribe } from "@/types/unsubscribe";

/** Fires when the app, or its browser tab, comes back into view. */
export function onForeground(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active") listener();
  });
  return () => subscription.remove();
}

/** Fires when the app is hidden or, on iOS, interrupted by a call. */
export function onLeavingForeground(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state !== "active") listener();
  });
  return () => subscription.remove();
}
