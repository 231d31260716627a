/**
 * Every colour of the app. Each token is a Tailwind colour (`bg-card`, `text-done-ink`) and a raw
 * value from `useColors()`. A meaning comes as a solid fill, an `-ink` for text and icons, and a
 * `-tint` to lie behind that ink.
 */
const meanings = {
  accent: "#FFAB00",
  done: "#22C55E",
  warning: "#F59E0B",
  danger: "#EF4444",
  info: "#3B82F6",
};

const constant = {
  ...meanings,
  "on-bright": "#171717",
  "on-dark": "#FAFAFA",
  scrim: "#00000099",
};

const light = {
  ...constant,
  background: "#FFFFFF",
  card: "#F5F5F5",
  chip: "#F5F5F5",
  border: "#E5E5E5",
  outline: "#8A8A8A",
  track: "#DDDDDD",
  foreground: "#171717",
  secondary: "#525252",
  "button-top": "#333333",
  "button-bottom": "#141414",
  "accent-ink": "#92400E",
  "accent-tint": "#FCEFD2",
  "done-ink": "#166534",
  "done-tint": "#DAF1E2",
  "warning-ink": "#92400E",
  "warning-tint": "#FDEBD0",
  "danger-ink": "#B91C1C",
  "danger-tint": "#FAE0E0",
  "info-ink": "#1D4ED8",
  "info-tint": "#DFEAFC",
};

type ColorToken = keyof typeof light;
export type Palette = Record<ColorToken, string>;

const dark: Palette = {
  ...constant,
  background: "#000000",
  card: "#0A0A0A",
  chip: "#171717",
  border: "#262626",
  outline: "#636363",
  track: "#262626",
  foreground: "#FAFAFA",
  secondary: "#A3A3A3",
  "button-top": "#404040",
  "button-bottom": "#212121",
  "accent-ink": "#FFAB00",
  "accent-tint": "#2C2109",
  "done-ink": "#22C55E",
  "done-tint": "#0B2414",
  "warning-ink": "#F59E0B",
  "warning-tint": "#2B1F0A",
  "danger-ink": "#F87171",
  "danger-tint": "#2A1212",
  "info-ink": "#60A5FA",
  "info-tint": "#111C2E",
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;

export type Meaning = keyof typeof meanings;
/** What a pill, banner or bar says with its colour. */
export type Tone = Meaning | "neutral";

/** The colour of text and icons, by name. */
export const INK_TOKENS = {
  default: "foreground",
  secondary: "secondary",
  neutral: "secondary",
  onBright: "on-bright",
  onDark: "on-dark",
  accent: "accent-ink",
  done: "done-ink",
  warning: "warning-ink",
  danger: "danger-ink",
  info: "info-ink",
} as const satisfies Record<string, ColorToken>;
export type Ink = keyof typeof INK_TOKENS;

// No red, pink or amber: those would pass for overdue and due.
export const CLASS_PASTELS = ["#60A5FA", "#A78BFA", "#34D399", "#22D3EE", "#D6B08C", "#E879F9"];

/** A class's usual pastel. A teacher's screens take `useClassColor`, so that no two match. */
export function classColor(classId: string): string {
  let hash = 0;
  for (const character of classId) hash = (hash * 31 + character.charCodeAt(0)) >>> 0;
  return CLASS_PASTELS[hash % CLASS_PASTELS.length] ?? meanings.info;
}

/** Phones use their system font. No text font is shipped: Inter applies only where installed. */
export const WEB_FONT_STACK = ["Inter", "system-ui", "-apple-system", "Segoe UI", "sans-serif"];

export const MOTION_MS = 400;

/** Tailwind's class for this does nothing on a phone. */
export const TABULAR_DIGITS = { fontVariant: ["tabular-nums" as const] };
