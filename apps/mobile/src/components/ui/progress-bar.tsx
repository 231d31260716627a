import { View } from "react-native";
import type { Meaning } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";
import { BarFill } from "./bar-fill";

interface ProgressBarProps {
  value: number;
  max?: number;
  /** Amber until full, then green, unless given. */
  tone?: Meaning;
  /** Leave out where text beside the bar gives the figure. */
  label?: string;
  className?: string;
}

export function ProgressBar({ value, max = 100, tone, label, className = "" }: ProgressBarProps) {
  const colors = useColors();
  const percent = max > 0 ? Math.min(100, Math.max(0, (value / max) * 100)) : 0;
  return (
    <View
      {...(label
        ? {
            accessible: true,
            role: "progressbar",
            "aria-label": label,
            "aria-valuemin": 0,
            "aria-valuemax": max,
            "aria-valuenow": value,
          }
        : { "aria-hidden": true })}
      className={`h-1.5 overflow-hidden rounded-full bg-track ${className}`}
    >
      <BarFill percent={percent} color={colors[tone ?? (percent === 100 ? "done" : "accent")]} />
    </View>
  );
}
