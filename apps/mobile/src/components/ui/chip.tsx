import { View } from "react-native";
import type { IconName } from "@/types/icon";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  /** `radio` for one choice among several, inside a View with `role="radiogroup"`. */
  role?: "checkbox" | "radio";
  icon?: IconName;
  compact?: boolean;
}

/** A choice or filter. Its touch target is taller than it looks, so rows of chips need no gap. */
export function Chip({ label, selected, onPress, role = "checkbox", icon, compact }: ChipProps) {
  const surface = selected ? "border-foreground bg-background" : "border-track bg-chip";
  const shownIcon = selected ? "checkmark" : icon;
  const tone = selected ? "default" : "secondary";
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      aria-label={label}
      onPress={onPress}
      className="min-h-touch min-w-touch max-w-full justify-center rounded-full"
    >
      <View
        className={`flex-row items-center justify-center gap-1 rounded-full border ${compact ? "px-2 py-1" : "px-3.5 py-2"} ${surface}`}
      >
        {shownIcon && <Icon name={shownIcon} size={compact ? 12 : 16} tone={tone} />}
        <Text
          variant={compact ? "small" : "label"}
          weight="semibold"
          tone={tone}
          className="shrink"
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
