import { View } from "react-native";
import { useColors } from "@/hooks/use-theme";
import { formatPercent } from "@/utils/wording";
import { Ring } from "./ring";
import { Text } from "./text";

interface ProgressRingProps {
  /** 0–100, or null where there is nothing to measure. */
  percent: number | null;
  /** What is measured, for screen readers. */
  label: string;
  /** Shown in the centre in place of the percentage. */
  text?: string;
  size?: number;
}

export function ProgressRing({
  percent,
  label,
  text = formatPercent(percent),
  size = 72,
}: ProgressRingProps) {
  const colors = useColors();
  const strokeWidth = Math.round(size / 10);
  const circle = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth };
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${text}`}
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      <View className="absolute inset-0 -rotate-90">
        <Ring
          size={size}
          circle={circle}
          fraction={(percent ?? 0) / 100}
          color={colors[percent === 100 ? "done" : "accent"]}
          trackColor={colors.track}
        />
      </View>
      {/* The figure has to fit the ring, so it follows the ring's size and not the text setting. */}
      <Text
        weight="bold"
        allowFontScaling={false}
        style={{ fontSize: Math.max(12, Math.round(size * 0.23)), lineHeight: size * 0.4 }}
      >
        {text}
      </Text>
    </View>
  );
}
