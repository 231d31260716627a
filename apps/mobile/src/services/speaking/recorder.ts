import { AudioModule, RecordingPresets, type AudioRecorder } from "expo-audio";
import { File } from "expo-file-system";
import { Platform } from "react-native";
import { enterPlaybackMode, enterRecordingMode } from "@/services/audio/audio-mode";
import type { Recorded } from "@/types/speaking";
import { Interruption } from "./interruption";

const WATCH_EVERY_MS = 200;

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
    await whileUninterrupted(recorder, whileRecording());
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

/** iOS pauses a recorder for an interruption, and may resume it, with no event. So it is watched. */
async function whileUninterrupted(recorder: AudioRecorder, reading: Promise<void>): Promise<void> {
  let watch: ReturnType<typeof setInterval> | undefined;
  const endedBySystem = new Promise<never>((_, reject) => {
    watch = setInterval(() => recorder.isRecording || reject(new Interruption()), WATCH_EVERY_MS);
    recorder.addListener("recordingStatusUpdate", ({ isFinished, error }) => {
      if (isFinished) reject(new Error(error ?? "The recording was ended by the system"));
    });
  });
  await Promise.race([reading, endedBySystem]).finally(() => clearInterval(watch));
  if (!recorder.isRecording) throw new Interruption();
}

export async function dropRecorded(uri: string): Promise<void> {
  const file = new File(uri);
  if (file.exists) file.delete();
}
