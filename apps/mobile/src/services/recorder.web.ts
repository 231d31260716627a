/**
 * Uses MediaRecorder itself. expo-audio's wrapper reports no failure, never settles once the
 * microphone is unplugged, and keeps it open unless a recording reaches its end.
 */
export async function record(whileRecording: () => Promise<void>): Promise<string> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  try {
    const recorder = new MediaRecorder(stream, { audioBitsPerSecond: 64_000 });
    const recorded = new Promise<Blob>((resolve) => {
      recorder.ondataavailable = ({ data }) => resolve(data);
    });
    const endedBySystem = recorded.then(() => {
      throw new Error("The recording was ended by the system");
    });
    recorder.start();
    await Promise.race([whileRecording(), endedBySystem]);
    recorder.stop();
    return URL.createObjectURL(await recorded);
  } finally {
    for (const track of stream.getTracks()) track.stop();
  }
}

export function dropRecorded(uri: string): void {
  URL.revokeObjectURL(uri);
}
