import { audio } from "@/constants/wording/audio";
import { useClip } from "@/hooks/use-clip";
import type { Item } from "@/types/homework";
import { PlayButton } from "./play-button";

interface ClipButtonProps {
  item: Item;
  label?: string;
  iconOnly?: boolean;
  disabled?: boolean;
}

/** Plays an item's model sound. */
export function ClipButton({ item, label = audio.listen, ...props }: ClipButtonProps) {
  return <PlayButton {...useClip(item)} label={label} {...props} />;
}
