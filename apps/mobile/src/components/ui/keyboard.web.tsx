import type { ReactNode } from "react";

// A browser moves the page clear of its keyboard by itself.
const Unchanged = ({ children }: { children: ReactNode }) => children;

export { ScrollView as FormScrollView } from "react-native";
export {
  Unchanged as AboveKeyboard,
  Unchanged as KeyboardProvider,
  Unchanged as KeyboardStickyView,
};
