import type { Segment } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { Platform } from "react-native";
import { Span, Text, type TextProps } from "@/components/ui/text";
import { formatList } from "@/utils/wording";

interface MarkedTextProps extends TextProps {
  segments: readonly (Segment & { onPress?: () => void })[];
  /** Missed words are underlined, and extra ones struck through. */
  mark?: "missed" | "extra";
  /** Of the missed words. Amber where they may not be a mistake. */
  markTone?: "danger" | "warning";
}

export function MarkedText({
  segments,
  mark = "missed",
  markTone = "danger",
  ...props
}: MarkedTextProps) {
  const sentence = segments.map(({ text }) => text).join("");
  const marked = segments.filter((segment) => segment.marked).map(({ text }) => text);
  const spoken =
    marked.length > 0 && Platform.OS !== "web"
      ? t`${sentence} Marked: ${{ words: formatList(marked) }}`
      : undefined;
  return (
    <Text lang="en" accessibilityLabel={spoken} {...props}>
      {segments.map(({ text, marked, onPress }, index) =>
        marked ? (
          <Span
            key={index}
            onPress={onPress}
            // The role that browsers read out as highlighted. React Native's types lack it.
            {...(Platform.OS === "web" && { role: "mark" as "none" })}
            tone={mark === "missed" ? markTone : "secondary"}
            className={mark === "missed" ? "underline" : "line-through"}
          >
            {text}
          </Span>
        ) : onPress ? (
          <Span key={index} onPress={onPress}>
            {text}
          </Span>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
