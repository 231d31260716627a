import type { Tone } from "@/constants/theme";

// A .tsx file, since only those are searched for Tailwind classes.

/** Backgrounds on which the same tone's text keeps AA contrast. */
export const TINTS: Record<Tone, string> = {
  neutral: "bg-chip",
  accent: "bg-accent-tint",
  done: "bg-done-tint",
  warning: "bg-warning-tint",
  danger: "bg-danger-tint",
  info: "bg-info-tint",
};
