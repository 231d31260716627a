import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { usePlayback } from "@/hooks/use-playback";
import type { SoundSource } from "@/services/audio/playback";

interface PlayButtonProps {
  /** Tells this sound from every other. */
  soundKey: string;
  source: SoundSource;
  label: string;
  /** The label is then only read out. */
  iconOnly?: boolean;
  disabled?: boolean;
}

export function PlayButton({ soundKey, source, label, iconOnly, disabled }: PlayButtonProps) {
  const { status, active, toggle } = usePlayback(soundKey, source);
  const failed = status === "failed";
  const shared = { onPress: toggle, busy: status === "loading", disabled };
  const icon = active ? "stop" : "volume-high-outline";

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
