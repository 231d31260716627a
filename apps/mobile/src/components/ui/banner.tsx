import { View } from "react-native";
import type { Tone } from "@/constants/theme";
import type { IconName } from "@/types/icon";
import { Icon } from "./icon";
import { Text } from "./text";
import { TINTS } from "./tones";
import { Touchable } from "./touchable";

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** A notice that stays within the content, and is read out when it appears. */
export function Banner({
  message,
  tone = "warning",
  icon = "alert-circle-outline",
  action,
}: BannerProps) {
  return (
    <View className={`min-h-touch flex-row items-center gap-2 rounded-xl px-3 ${TINTS[tone]}`}>
      <Icon name={icon} size={18} tone={tone} />
      <Text
        role="alert"
        accessibilityLiveRegion="polite"
        variant="label"
        tone={tone}
        className="flex-1 py-3"
      >
        {message}
      </Text>
      {action && (
        <Touchable
          onPress={action.onPress}
          className="min-h-touch min-w-touch items-center justify-center rounded-lg"
        >
          <Text variant="label" weight="bold" tone={tone} className="underline">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
