import { audioFiles } from "@/services/audio/audio-files";
import { withLock } from "@/services/locks";
import type { Take } from "@/types/speaking";

export class AudioGone extends Error {}

/** Keeps a take from being removed while it is copied for sending. */
export const withTakeAudioLock = (userId: string, task: () => Promise<void>): Promise<void> =>
  withLock(`take-audio/${userId}`, task);

export async function takeAudioUri(userId: string, audioName: string): Promise<string> {
  const uri = await audioFiles(userId).uriOf(audioName);
  if (!uri) throw new AudioGone();
  return uri;
}

export function removeTakeAudio(userId: string, takes: Take[]): Promise<void> {
  return withTakeAudioLock(userId, async () => {
    for (const { audioName } of takes) await audioFiles(userId).remove(audioName);
  });
}
