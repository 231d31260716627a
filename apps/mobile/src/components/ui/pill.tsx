import { View } from "react-native";
import type { Tone } from "@/constants/theme";
import type { IconName } from "@/types/icon";
import { Icon } from "./icon";
import { Text } from "./text";
import { TINTS } from "./tones";
import { Touchable } from "./touchable";

interface PillProps {
  label: string;
  tone?: Tone;
  /** `ellipse` draws the small dot of a live status. */
  icon?: IconName;
  iconTone?: Tone;
  onPress?: () => void;
  accessibilityHint?: string;
  testID?: string;
}

export function Pill({
  label,
  tone = "neutral",
  icon,
  iconTone = tone,
  onPress,
  accessibilityHint,
  testID,
}: PillProps) {
  // A grey pill would vanish on a grey card.
  const edge = tone === "neutral" ? "border-border" : "border-transparent";
  const pill = (
    <View
      testID={testID}
      className={`max-w-full shrink flex-row items-center gap-1 rounded-full border px-[9px] py-[3px] ${edge} ${TINTS[tone]}`}
    >
      {icon && <Icon name={icon} size={icon === "ellipse" ? 10 : 14} tone={iconTone} />}
      <Text variant="small" weight="semibold" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
  if (!onPress) return pill;
  return (
    <Touchable
      onPress={onPress}
      aria-label={label}
      accessibilityHint={accessibilityHint}
      className="min-h-touch max-w-full justify-center rounded-full"
    >
      {pill}
    </Touchable>
  );
}
