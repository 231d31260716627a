import { t } from "@lingui/core/macro";
import { useClip } from "@/hooks/use-clip";
import type { Item } from "@/types/homework";
import { PlayButton } from "./play-button";

interface ClipButtonProps {
  item: Item;
  iconOnly?: boolean;
  disabled?: boolean;
}

/** Plays an item's model sound. */
export function ClipButton({ item, ...props }: ClipButtonProps) {
  return <PlayButton {...useClip(item)} label={t`Listen`} {...props} />;
}
