import { useFocusEffect } from "@react-navigation/native";
import { useState } from "react";
import { onForeground } from "@/services/foreground";
import { openSystemSettings } from "@/services/microphone";
import { checkMicrophone, useMicrophoneStore } from "@/stores/microphone-store";
import { showFailure } from "@/stores/toast-store";
import type { MicrophoneStatus } from "@/types/microphone";

function checkNowAndOnReturn() {
  void checkMicrophone();
  return onForeground(() => void checkMicrophone());
}

/** Never prompts. Null until the status has been read. */
export function useMicrophone(): MicrophoneStatus | null {
  useFocusEffect(checkNowAndOnReturn);
  return useMicrophoneStore((state) => state.status);
}

/** The link to the microphone's setting. `help` is for a MicrophoneHelp beside it. */
export function useMicrophoneSettings() {
  const [visible, setVisible] = useState(false);
  return {
    open: () =>
      openSystemSettings ? void openSystemSettings().catch(showFailure) : setVisible(true),
    help: { visible, onClose: () => setVisible(false) },
  };
}
