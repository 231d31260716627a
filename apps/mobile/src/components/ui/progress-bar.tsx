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
  /** For a live list, whose row flashes instead. Hundreds of bars that can slide slow every frame. */
  still?: boolean;
  className?: string;
}

function StillFill({ percent, color }: { percent: number; color: string }) {
  if (percent === 0) return null;
  return (
    <View
      className="h-full min-w-1.5 rounded-full"
      style={{ width: `${percent}%`, backgroundColor: color }}
    />
  );
}

export function ProgressBar(props: ProgressBarProps) {
  const { value, max = 100, tone, label, still, className = "" } = props;
  const colors = useColors();
  const percent = max > 0 ? Math.min(100, Math.max(0, (value / max) * 100)) : 0;
  const Fill = still ? StillFill : BarFill;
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
      className={`h-1.5 rounded-full bg-track ${still ? "" : "overflow-hidden"} ${className}`}
    >
      <Fill percent={percent} color={colors[tone ?? (percent === 100 ? "done" : "accent")]} />
    </View>
  );
}
