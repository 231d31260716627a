import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useOnline } from "@/hooks/use-online";

/** Stands where Continue would, when work is left and none of it can be started. */
export function WhyBlocked() {
  const online = useOnline();
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={online ? "mic-off-outline" : "cloud-offline-outline"} size={18} tone="warning" />
      <Text variant="label" tone="warning" className="flex-1">
        {online
          ? t`Only speaking is left. It needs the microphone.`
          : t`The rest needs a connection.`}
      </Text>
    </View>
  );
}
