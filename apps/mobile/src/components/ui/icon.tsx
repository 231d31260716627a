import { INK_TOKENS, type Ink } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";
import type { IconName } from "@/types/icon";
import { Glyph } from "./glyph";

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Ink;
  /** Give one only where no text beside the icon says the same. */
  label?: string;
}

export function Icon({ size = 20, tone = "default", ...glyph }: IconProps) {
  return <Glyph {...glyph} size={size} color={useColors()[INK_TOKENS[tone]]} />;
}
