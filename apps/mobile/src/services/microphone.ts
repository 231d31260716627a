import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "expo-audio";
import { Linking } from "react-native";
import type { MicrophoneStatus } from "@/types/microphone";

/** Never prompts. */
export async function readMicrophoneStatus(): Promise<MicrophoneStatus> {
  return (await getRecordingPermissionsAsync()).status;
}

export async function askForMicrophone(): Promise<MicrophoneStatus> {
  return (await requestRecordingPermissionsAsync()).status;
}

/** Null where no settings page can be opened. */
export const openSystemSettings: (() => Promise<void>) | null = () => Linking.openSettings();
