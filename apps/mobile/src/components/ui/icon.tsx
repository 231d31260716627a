import Ionicons from "@expo/vector-icons/Ionicons";
import { View } from "react-native";
import { INK_TOKENS, type Ink } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";
import type { IconName } from "@/types/icon";

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Ink;
  /** Give one only where no text beside the icon says the same. */
  label?: string;
}

export function Icon({ name, size = 20, tone = "default", label }: IconProps) {
  const color = useColors()[INK_TOKENS[tone]];
  return (
    // The box holds the icon's place until the font has loaded.
    <View
      {...(label
        ? { accessible: true, role: "img", "aria-label": label }
        : { "aria-hidden": true })}
      style={{ width: size, height: size, alignItems: "center", justifyContent: "center" }}
    >
      <Ionicons name={name} size={size} color={color} />
    </View>
  );
}
