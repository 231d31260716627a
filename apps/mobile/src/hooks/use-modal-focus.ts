import { useRef, type RefObject } from "react";
import type { View } from "react-native";

/** On phones Paper's Modal holds the screen reader and answers the back button itself. */
export const useModalFocus: (onEscape: () => void) => RefObject<View | null> = () => useRef(null);
