import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import type { Ink } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";
import type { IconName } from "@/types/icon";
import { Icon } from "./icon";
import { Spinner } from "./spinner";
import { Text } from "./text";
import { Touchable } from "./touchable";

const VARIANTS = {
  primary: { surface: "overflow-hidden bg-button-bottom", ink: "onDark" },
  accent: { surface: "bg-accent", ink: "onBright" },
  secondary: { surface: "border border-track bg-chip", ink: "default" },
  danger: { surface: "bg-danger-tint", ink: "danger" },
  plain: { surface: "", ink: "secondary" },
} satisfies Record<string, { surface: string; ink: Ink }>;

interface ButtonProps {
  label: string;
  /** A smaller second line. */
  detail?: string;
  onPress: () => void;
  /** Amber (`accent`) is for Continue alone. */
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** For use within a row or card. Still a full touch target. */
  compact?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** Read out in place of `label`. */
  accessibilityLabel?: string;
  className?: string;
  testID?: string;
}

export function Button({
  label,
  detail,
  onPress,
  variant = "primary",
  icon,
  compact = false,
  busy = false,
  disabled = false,
  accessibilityLabel,
  className = "",
  testID,
}: ButtonProps) {
  const colors = useColors();
  const { surface, ink } = VARIANTS[variant];
  const size = compact ? "min-h-touch" : "min-h-control";
  const padding = compact && variant === "plain" ? "" : "px-4";
  return (
    <Touchable
      onPress={busy ? undefined : onPress}
      disabled={disabled}
      aria-busy={busy}
      aria-label={accessibilityLabel ?? (detail ? `${label}, ${detail}` : label)}
      testID={testID}
      className={`min-w-touch flex-row items-center justify-center gap-2 rounded-xl py-2 ${size} ${padding} ${surface} ${className}`}
    >
      {variant === "primary" && (
        <LinearGradient
          colors={[colors["button-top"], colors["button-bottom"]]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {busy ? (
        <View aria-hidden>
          <Spinner tone={ink} />
        </View>
      ) : (
        icon && <Icon name={icon} size={compact ? 16 : 18} tone={ink} />
      )}
      <View className="shrink">
        <Text
          variant={compact ? "label" : "body"}
          weight={variant === "plain" ? "medium" : "semibold"}
          tone={ink}
          className="text-center"
        >
          {label}
        </Text>
        {detail ? (
          <Text variant="caption" tone={ink} numberOfLines={1} className="text-center">
            {detail}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}
