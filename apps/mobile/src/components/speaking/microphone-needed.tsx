import { i18n } from "@lingui/core";
import { msg, t } from "@lingui/core/macro";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useMicrophoneSettings } from "@/hooks/use-microphone";
import { useColors } from "@/hooks/use-theme";
import { requestMicrophone } from "@/stores/microphone-store";
import { MicrophoneHelp } from "./microphone-help";

const EXPLANATIONS = {
  denied: {
    title: msg`The microphone is off`,
    message: msg`Speaking needs the microphone to hear you read. It is used only to score your reading and for recordings you submit. Your other activities work without it.`,
  },
  unavailable: {
    title: msg`No microphone found`,
    message: msg`Speaking needs a microphone, and this browser can't use one here. Try the phone app or another device. Your other activities work without it.`,
  },
};

export function MicrophoneNeeded({ status }: { status: "denied" | "unavailable" }) {
  const settings = useMicrophoneSettings();
  const { title, message } = EXPLANATIONS[status];
  return (
    <Card edge={useColors().warning} className="gap-2">
      <View className="flex-row items-center gap-2">
        <Icon name="mic-off-outline" size={22} tone="warning" />
        <Text variant="section" heading={2} className="flex-1">
          {i18n.t(title)}
        </Text>
      </View>
      <Text variant="label" weight="regular" tone="secondary">
        {i18n.t(message)}
      </Text>
      <View className="mt-1 flex-row flex-wrap gap-2">
        {status === "denied" && (
          <Button
            compact
            icon="settings-outline"
            label={t`Open settings`}
            onPress={settings.open}
            className="grow"
          />
        )}
        <Button
          compact
          variant="secondary"
          label={t`Check again`}
          onPress={() => void requestMicrophone()}
          className="grow"
        />
      </View>
      <MicrophoneHelp {...settings.help} />
    </Card>
  );
}
