import { setAudioModeAsync } from "expo-audio";

// iOS resets every field that a call leaves out, so each mode is given whole.
const HEARD_IN_SILENT_MODE = { playsInSilentMode: true, interruptionMode: "doNotMix" } as const;

export function enterPlaybackMode(): Promise<void> {
  return setAudioModeAsync({ ...HEARD_IN_SILENT_MODE, allowsRecording: false });
}

/** To be left after every take, or iOS goes on treating all sound as a call's. */
export function enterRecordingMode(): Promise<void> {
  return setAudioModeAsync({ ...HEARD_IN_SILENT_MODE, allowsRecording: true });
}
