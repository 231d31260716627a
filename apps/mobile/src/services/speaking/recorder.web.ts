import type { Recorded } from "@/types/speaking";
import { Interruption } from "./interruption";

const WEBM = { mimeType: "audio/webm", extension: ".webm" };
const MP4 = { mimeType: "audio/mp4", extension: ".m4a" };
const OPUS_IN_MP4 = { ...MP4, mimeType: "audio/mp4; codecs=opus" };

function preferredFormats(stream: MediaStream) {
  if (!navigator.vendor.startsWith("Apple")) return [WEBM];
  // WebKit on Linux gives the microphone a rate of 0, at which its AAC comes out empty.
  if (stream.getTracks()[0]?.getSettings().sampleRate === 0) return [OPUS_IN_MP4];
  // From 18.4 Safari offers to record WebM, but has been reported not to play it back.
  return [MP4, WEBM];
}

const chooseFormat = (stream: MediaStream) =>
  preferredFormats(stream).find(({ mimeType }) => MediaRecorder.isTypeSupported(mimeType)) ?? MP4;

/**
 * Uses MediaRecorder itself. expo-audio's wrapper reports no failure, never settles once the
 * microphone is unplugged, and keeps it open unless a recording reaches its end.
 */
export async function record(whileRecording: () => Promise<void>): Promise<Recorded> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  try {
    const { mimeType, extension } = chooseFormat(stream);
    const recorder = new MediaRecorder(stream, { mimeType, audioBitsPerSecond: 64_000 });
    const recorded = new Promise<Blob>((resolve) => {
      recorder.ondataavailable = ({ data }) => resolve(data);
    });
    const endedBySystem = recorded.then(() => {
      throw new Error("The recording was ended by the system");
    });
    // A phone's browser mutes the microphone for a call, and goes on recording silence.
    const muted = new Promise<never>((_, reject) => {
      for (const track of stream.getTracks()) track.onmute = () => reject(new Interruption());
    });
    recorder.start();
    await Promise.race([whileRecording(), endedBySystem, muted]);
    recorder.stop();
    return { uri: URL.createObjectURL(await recorded), extension };
  } finally {
    for (const track of stream.getTracks()) track.stop();
  }
}

export async function dropRecorded(uri: string): Promise<void> {
  URL.revokeObjectURL(uri);
}
