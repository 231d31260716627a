import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";

interface MicrophoneHelpProps {
  visible: boolean;
  onClose: () => void;
}

/** Stands in for system settings in a browser, where no page can open them. */
export function MicrophoneHelp(props: MicrophoneHelpProps) {
  const steps = [
    t`Tap the icon beside this page's address, at the top or bottom of the browser.`,
    t`Open the site's settings or permissions, and set Microphone to Allow.`,
    t`Come back here. Reload the page if nothing changes.`,
  ];
  return (
    <Sheet title={t`Allow the microphone`} {...props}>
      {steps.map((step, index) => (
        <View key={step} className="flex-row gap-3">
          <Text weight="bold">{index + 1}.</Text>
          <Text className="flex-1">{step}</Text>
        </View>
      ))}
    </Sheet>
  );
}
