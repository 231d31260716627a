import Ionicons from "@expo/vector-icons/Ionicons";
import { View } from "react-native";
import type { IconName } from "@/types/icon";

export interface GlyphProps {
  name: IconName;
  size: number;
  color: string;
  label?: string;
}

export function Glyph({ label, ...glyph }: GlyphProps) {
  const { size } = glyph;
  return (
    // The box holds the icon's place until the font has loaded.
    <View
      {...(label
        ? { accessible: true, role: "img", "aria-label": label }
        : { "aria-hidden": true })}
      style={{ width: size, height: size, alignItems: "center", justifyContent: "center" }}
    >
      <Ionicons {...glyph} />
    </View>
  );
}
