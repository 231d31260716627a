import { View } from "react-native";
import type { IconName } from "@/types/icon";
import { Icon } from "./icon";

interface IconTileProps {
  icon: IconName;
  /** A raw, bright colour such as `classColor(id)`. */
  color: string;
}

export function IconTile({ icon, color }: IconTileProps) {
  return (
    <View
      className="h-[28px] w-[28px] items-center justify-center rounded-lg"
      style={{ backgroundColor: color }}
    >
      <Icon name={icon} size={16} tone="onBright" />
    </View>
  );
}
