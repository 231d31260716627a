import { useRef, type RefObject } from "react";
import type { View } from "react-native";

/** On phones Paper's Modal holds the screen reader and answers the back button itself. */
export function useModalFocus(_onEscape: () => void): RefObject<View | null> {
  return useRef<View>(null);
}
