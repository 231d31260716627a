import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { useClip, useSlowClip } from "@/hooks/use-clip";
import type { Item } from "@/types/homework";
import { PlayButton } from "./play-button";

export const SLOW_ICON = "speedometer-outline";

interface ClipButtonProps {
  item: Item;
  iconOnly?: boolean;
  disabled?: boolean;
}

/** Plays an item's model sound. Where there is room for labels, it offers a slow replay too. */
export function ClipButton({ item, ...props }: ClipButtonProps) {
  const listen = <PlayButton {...useClip(item)} label={t`Listen`} {...props} />;
  const slow = useSlowClip(item);
  if (props.iconOnly) return listen;
  return (
    <View className="max-w-full flex-row flex-wrap gap-2">
      <View className="grow basis-28">{listen}</View>
      <View className="grow basis-28">
        <PlayButton {...slow} icon={SLOW_ICON} label={t`Slow`} {...props} />
      </View>
    </View>
  );
}
