import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import type { IconName } from "@/types/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { usePlayback } from "@/hooks/use-playback";
import type { SoundSource } from "@/services/audio/playback";

interface PlayButtonProps {
  /** Tells this sound from every other. */
  soundKey: string;
  source: SoundSource;
  rate?: number;
  label: string;
  icon?: IconName;
  /** The label is then only read out. */
  iconOnly?: boolean;
  /** For one of three in a row, where the usual padding would wrap the label. */
  narrow?: boolean;
  disabled?: boolean;
}

export function PlayButton(props: PlayButtonProps) {
  const { soundKey, source, rate, label, iconOnly, disabled } = props;
  const { status, active, toggle } = usePlayback(soundKey, source, { rate });
  const failed = status === "failed";
  const shared = { onPress: toggle, busy: status === "loading", disabled };
  const icon = active ? "stop" : (props.icon ?? "volume-high-outline");

  if (iconOnly) {
    return (
      <IconButton
        {...shared}
        icon={failed ? "alert-circle-outline" : icon}
        tone={failed ? "danger" : "default"}
        label={
          active
            ? t`Stop`
            : failed
              ? t`${label}. The sound didn't play. Check your connection and try again.`
              : label
        }
      />
    );
  }
  return (
    <View className="gap-1">
      <Button
        {...shared}
        compact
        variant="secondary"
        icon={icon}
        label={active ? t`Stop` : label}
        className={props.narrow ? "!px-1" : ""}
      />
      {failed && <PlaybackFailure />}
    </View>
  );
}

export function PlaybackFailure() {
  return (
    <Text role="alert" variant="caption" tone="danger" className="text-center">
      {t`The sound didn't play. Check your connection and try again.`}
    </Text>
  );
}
