import type { ReactNode } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";

// A browser moves the page clear of its keyboard by itself.
const Unchanged = ({ children }: { children: ReactNode }) => children;

export {
  Unchanged as AboveKeyboard,
  Unchanged as KeyboardProvider,
  Unchanged as KeyboardStickyView,
};

/** Takes focus, so that the arrow keys can scroll a screen that holds no control. */
export function FormScrollView(props: ScrollViewProps) {
  return <ScrollView tabIndex={0} {...props} />;
}
