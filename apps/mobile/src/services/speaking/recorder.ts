import { AudioModule, RecordingPresets, type AudioRecorder } from "expo-audio";
import { File } from "expo-file-system";
import { Platform } from "react-native";
import { enterPlaybackMode, enterRecordingMode } from "@/services/audio/audio-mode";
import type { Recorded } from "@/types/speaking";

const { android, ios, extension, sampleRate } = RecordingPresets.HIGH_QUALITY;

// Mono AAC in m4a, 160 KB at the longest. The constructor takes the platform's options unnested.
const OPTIONS = {
  extension,
  sampleRate,
  numberOfChannels: 1,
  bitRate: 64_000,
  ...(Platform.OS === "ios" ? ios : android),
};

/**
 * Records from the moment `whileRecording` is called until it settles. However it ends, the
 * microphone is released and recording mode is left.
 */
export async function record(whileRecording: () => Promise<void>): Promise<Recorded> {
  let recorder: AudioRecorder | undefined;
  try {
    await enterRecordingMode();
    // One recorder per take: on iOS a second take would overwrite the first one's file.
    recorder = new AudioModule.AudioRecorder(OPTIONS);
    await recorder.prepareToRecordAsync();
    recorder.record();
    await Promise.race([whileRecording(), endedBySystem(recorder)]);
    await recorder.stop();
    if (!recorder.uri) throw new Error("The recorder wrote no file");
    return { uri: recorder.uri, extension };
  } catch (error) {
    if (recorder?.uri) await dropRecorded(recorder.uri);
    throw error;
  } finally {
    recorder?.release();
    await enterPlaybackMode();
  }
}

function endedBySystem(recorder: AudioRecorder): Promise<never> {
  return new Promise((_, reject) => {
    recorder.addListener("recordingStatusUpdate", ({ isFinished, error }) => {
      if (isFinished) reject(new Error(error ?? "The recording was ended by the system"));
    });
  });
}

export async function dropRecorded(uri: string): Promise<void> {
  const file = new File(uri);
  if (file.exists) file.delete();
}
