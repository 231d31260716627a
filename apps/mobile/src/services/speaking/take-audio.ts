import { audioFiles } from "@/services/audio/audio-files";
import { withLock } from "@/services/locks";

/** Keeps a take from being removed while it is copied for sending. */
export const withTakeAudioLock = (userId: string, task: () => Promise<void>): Promise<void> =>
  withLock(`take-audio/${userId}`, task);

export async function takeAudioUri(userId: string, audioName: string): Promise<string> {
  const uri = await audioFiles(userId).uriOf(audioName);
  if (!uri) throw new Error("The take's audio is gone");
  return uri;
}

export function removeTakeAudio(userId: string, prefix: string): Promise<void> {
  const files = audioFiles(userId);
  return withTakeAudioLock(userId, async () => {
    for (const name of await files.names()) if (name.startsWith(prefix)) await files.remove(name);
  });
}
