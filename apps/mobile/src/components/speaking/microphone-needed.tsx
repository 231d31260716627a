import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { speaking } from "@/constants/wording/speaking";
import { useMicrophoneSettings } from "@/hooks/use-microphone";
import { useColors } from "@/hooks/use-theme";
import { requestMicrophone } from "@/stores/microphone-store";
import { MicrophoneHelp } from "./microphone-help";

export function MicrophoneNeeded({ status }: { status: "denied" | "unavailable" }) {
  const settings = useMicrophoneSettings();
  const { title, message } = speaking.microphoneNeeded[status];
  return (
    <Card edge={useColors().warning} className="gap-2">
      <View className="flex-row items-center gap-2">
        <Icon name="mic-off-outline" size={22} tone="warning" />
        <Text variant="section" heading={2} className="flex-1">
          {title}
        </Text>
      </View>
      <Text variant="label" weight="regular" tone="secondary">
        {message}
      </Text>
      <View className="mt-1 flex-row flex-wrap gap-2">
        {status === "denied" && (
          <Button
            compact
            icon="settings-outline"
            label={speaking.openSettings}
            onPress={settings.open}
            className="grow"
          />
        )}
        <Button
          compact
          variant="secondary"
          label={speaking.checkAgain}
          onPress={() => void requestMicrophone()}
          className="grow"
        />
      </View>
      <MicrophoneHelp {...settings.help} />
    </Card>
  );
}
