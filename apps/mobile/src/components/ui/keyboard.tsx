import type { ReactNode } from "react";
import type { ScrollViewProps } from "react-native";
import { KeyboardAvoidingView, KeyboardAwareScrollView } from "react-native-keyboard-controller";

export { KeyboardProvider, KeyboardStickyView } from "react-native-keyboard-controller";

/** Leaves room under the focused field for its error and a footer's button. */
const FIELD_CLEARANCE = 112;

export function FormScrollView(props: ScrollViewProps) {
  return <KeyboardAwareScrollView bottomOffset={FIELD_CLEARANCE} {...props} />;
}

export function AboveKeyboard({ children }: { children: ReactNode }) {
  return (
    <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}
