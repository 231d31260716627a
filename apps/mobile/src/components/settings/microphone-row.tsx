import { MicrophoneHelp } from "@/components/speaking/microphone-help";
import { Row } from "@/components/ui/row-group";
import { settings } from "@/constants/wording/account";
import { speaking } from "@/constants/wording/speaking";
import { useMicrophone, useMicrophoneSettings } from "@/hooks/use-microphone";

export function MicrophoneRow() {
  const status = useMicrophone();
  const link = useMicrophoneSettings();
  return (
    <>
      <Row
        icon="mic-outline"
        label={settings.microphone}
        value={status ? speaking.microphoneStatus[status] : undefined}
        detail={settings.microphoneUse}
        onPress={link.open}
      />
      <MicrophoneHelp {...link.help} />
    </>
  );
}
