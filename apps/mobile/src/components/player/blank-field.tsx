import { useState, type Ref } from "react";
import { TextInput, useWindowDimensions, type TextInputProps } from "react-native";
import { useScheme } from "@/hooks/use-theme";
import { answerInputProps } from "./answer-input";

// The width follows what is typed and not the missing word, which it would give away.
const NARROWEST = 104;
const LETTER_WIDTH = 12;
const PADDING = 28;

const MARKS = { right: "border-done bg-done-tint", wrong: "border-danger bg-danger-tint" };

interface BlankFieldProps extends TextInputProps {
  value: string;
  mark?: keyof typeof MARKS;
  onEnter: () => void;
  ref: Ref<TextInput>;
}

export function BlankField({ mark, onEnter, ...input }: BlankFieldProps) {
  const { fontScale } = useWindowDimensions();
  const scheme = useScheme();
  const [focused, setFocused] = useState(false);
  const unmarked = `bg-background ${focused ? "border-info" : "border-outline"}`;
  return (
    <TextInput
      {...answerInputProps(onEnter)}
      {...input}
      keyboardAppearance={scheme}
      caretHidden={mark !== undefined}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      textAlign="center"
      style={{
        width: Math.max(NARROWEST, input.value.length * LETTER_WIDTH + PADDING) * fontScale,
      }}
      className={`min-h-touch min-w-0 shrink rounded-xl border-2 px-2 text-[1.25rem] font-semibold text-foreground web:text-center web:font-sans web:outline-none ${mark ? MARKS[mark] : unmarked}`}
    />
  );
}
