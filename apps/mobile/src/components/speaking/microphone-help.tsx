import { View } from "react-native";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { speaking } from "@/constants/wording/speaking";

interface MicrophoneHelpProps {
  visible: boolean;
  onClose: () => void;
}

/** Stands in for system settings in a browser, where no page can open them. */
export function MicrophoneHelp(props: MicrophoneHelpProps) {
  return (
    <Sheet title={speaking.browserHelp.title} {...props}>
      {speaking.browserHelp.steps.map((step, index) => (
        <View key={step} className="flex-row gap-3">
          <Text weight="bold">{index + 1}.</Text>
          <Text className="flex-1">{step}</Text>
        </View>
      ))}
    </Sheet>
  );
}
