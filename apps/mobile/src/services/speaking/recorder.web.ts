import type { Recorded } from "@/types/speaking";
import { Interruption } from "./interruption";

const WEBM = { mimeType: "audio/webm", extension: ".webm" };
const MP4 = { mimeType: "audio/mp4", extension: ".m4a" };

/** From 18.4 Safari offers to record WebM, but has been reported not to play it back. */
function chooseFormat() {
  const [preferred, other] = navigator.vendor.startsWith("Apple") ? [MP4, WEBM] : [WEBM, MP4];
  return MediaRecorder.isTypeSupported(preferred.mimeType) ? preferred : other;
}

/** WebKit on Linux opens a microphone with a rate of 0, at which it records nothing. */
async function ensureSampleRate(track: MediaStreamTrack) {
  if (track.getSettings().sampleRate === 0) await track.applyConstraints({ sampleRate: 48_000 });
}

/**
 * Uses MediaRecorder itself. expo-audio's wrapper reports no failure, never settles once the
 * microphone is unplugged, and keeps it open unless a recording reaches its end.
 */
export async function record(whileRecording: () => Promise<void>): Promise<Recorded> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  try {
    await Promise.all(stream.getTracks().map(ensureSampleRate));
    const { mimeType, extension } = chooseFormat();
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
