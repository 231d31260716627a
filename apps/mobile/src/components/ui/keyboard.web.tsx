import type { ReactNode } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";
import { useVisibleViewport } from "@/hooks/use-visible-viewport.web";

export function KeyboardProvider({ children }: { children: ReactNode }) {
  useVisibleViewport();
  return children;
}

// The whole app is kept clear of the keyboard.
const Unchanged = ({ children }: { children: ReactNode }) => children;

export { Unchanged as AboveKeyboard, Unchanged as KeyboardStickyView };

/** Takes focus, so that the arrow keys can scroll a screen that holds no control. */
export function FormScrollView(props: ScrollViewProps) {
  return <ScrollView tabIndex={0} {...props} />;
}
