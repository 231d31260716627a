import glyphs from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json";
import type { GlyphProps } from "./glyph";

// A built page declares the font itself (scripts/web/icon-font.ts), so no icon waits or draws twice.
if (__DEV__) void import("@expo/vector-icons/Ionicons").then((icons) => icons.default.loadFont());

export function Glyph({ name, size, color, label }: GlyphProps) {
  return (
    <span
      {...(label ? { role: "img", "aria-label": label } : { "aria-hidden": true })}
      style={{
        position: "relative",
        flexShrink: 0,
        width: size,
        height: size,
        font: `${size}px/1 ionicons`,
        color,
        userSelect: "none",
      }}
    >
      {String.fromCodePoint(glyphs[name])}
    </span>
  );
}
