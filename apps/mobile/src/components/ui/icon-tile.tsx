import { View } from "react-native";
import type { IconName } from "@/types/icon";
import { Icon } from "./icon";

interface IconTileProps {
  icon: IconName;
  /** A raw, bright colour such as `classColor(id)`. Grey without one. */
  color?: string;
  size?: number;
}

export function IconTile({ icon, color, size = 28 }: IconTileProps) {
  return (
    <View
      className={`items-center justify-center ${color ? "" : "bg-border"}`}
      style={[
        { width: size, height: size, borderRadius: size * 0.29 },
        color ? { backgroundColor: color } : null,
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.57)} tone={color ? "onBright" : "default"} />
    </View>
  );
}
