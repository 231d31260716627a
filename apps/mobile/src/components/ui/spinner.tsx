import { t } from "@lingui/core/macro";
import { ActivityIndicator } from "react-native";
import { INK_TOKENS, type Ink } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";

interface SpinnerProps {
  size?: "small" | "large";
  tone?: Ink;
}

export function Spinner({ size = "small", tone = "secondary" }: SpinnerProps) {
  return (
    <ActivityIndicator size={size} color={useColors()[INK_TOKENS[tone]]} aria-label={t`Loading`} />
  );
}
