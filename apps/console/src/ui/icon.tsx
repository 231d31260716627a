import type glyphs from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json";

/** The app's icons. The build keeps those whose names the source spells out. */
export type IconName = keyof typeof glyphs;

export function Icon({ name }: { name: IconName }) {
  return <span className="icon" data-glyph={ICONS[name]} aria-hidden />;
}
