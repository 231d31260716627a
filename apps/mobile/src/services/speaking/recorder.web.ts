import type { Recorded } from "@/types/speaking";

const WEBM = { mimeType: "audio/webm", extension: ".webm" };
/** For older Safari. */
const MP4 = { mimeType: "audio/mp4", extension: ".m4a" };

/**
 * Uses MediaRecorder itself. expo-audio's wrapper reports no failure, never settles once the
 * microphone is unplugged, and keeps it open unless a recording reaches its end.
 */
export async function record(whileRecording: () => Promise<void>): Promise<Recorded> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  try {
    const { mimeType, extension } = MediaRecorder.isTypeSupported(WEBM.mimeType) ? WEBM : MP4;
    const recorder = new MediaRecorder(stream, { mimeType, audioBitsPerSecond: 64_000 });
    const recorded = new Promise<Blob>((resolve) => {
      recorder.ondataavailable = ({ data }) => resolve(data);
    });
    const endedBySystem = recorded.then(() => {
      throw new Error("The recording was ended by the system");
    });
    recorder.start();
    await Promise.race([whileRecording(), endedBySystem]);
    recorder.stop();
    return { uri: URL.createObjectURL(await recorded), extension };
  } finally {
    for (const track of stream.getTracks()) track.stop();
  }
}

export async function dropRecorded(uri: string): Promise<void> {
  URL.revokeObjectURL(uri);
}
