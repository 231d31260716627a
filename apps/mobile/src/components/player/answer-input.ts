import { Platform, type TextInputProps } from "react-native";

/** What every answer field shares: no help with spelling, and an Enter key that keeps the keyboard. */
export function answerInputProps(onEnter: () => void): TextInputProps {
  return {
    autoCapitalize: "none",
    autoComplete: "off",
    autoCorrect: false,
    spellCheck: false,
    importantForAutofill: "no",
    // Both open in Latin letters. Android's keyboards drop their suggestions only for this type.
    keyboardType: Platform.select({ ios: "ascii-capable", android: "visible-password" }),
    ...Platform.select<TextInputProps>({
      // react-native-web lacks `submitBehavior`, and blurs a multiline field that submits.
      web: {
        onKeyPress(event) {
          const { nativeEvent } = event;
          if (
            nativeEvent.key !== "Enter" ||
            ("isComposing" in nativeEvent && nativeEvent.isComposing)
          )
            return;
          event.preventDefault();
          // A held key would check the answer and leave its feedback unread.
          if (!("repeat" in nativeEvent && nativeEvent.repeat)) onEnter();
        },
      },
      default: { submitBehavior: "submit", onSubmitEditing: onEnter },
    }),
  };
}
