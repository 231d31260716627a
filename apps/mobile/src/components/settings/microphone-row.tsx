import { i18n } from "@lingui/core";
import { msg, t } from "@lingui/core/macro";
import { MicrophoneHelp } from "@/components/speaking/microphone-help";
import { Row } from "@/components/ui/row-group";
import { useMicrophone, useMicrophoneSettings } from "@/hooks/use-microphone";

const STATUS_NAMES = {
  granted: msg`Allowed`,
  denied: msg`Not allowed`,
  undetermined: msg`Not asked yet`,
  unavailable: msg`Not available`,
};

export function MicrophoneRow() {
  const status = useMicrophone();
  const link = useMicrophoneSettings();
  return (
    <>
      <Row
        icon="mic-outline"
        label={t`Microphone`}
        value={status ? i18n.t(STATUS_NAMES[status]) : undefined}
        detail={t`Used only to score speaking and to record for your teacher.`}
        onPress={link.open}
      />
      <MicrophoneHelp {...link.help} />
    </>
  );
}
