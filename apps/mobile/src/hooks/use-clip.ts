import { SLOW_REPLAY_RATE } from "@english-homework/core";
import { homeworkServices } from "@/stores/homework-store";
import type { Item } from "@/types/homework";
import { useSession } from "./use-session";

/** An item's model sound, as playback takes it. */
export function useClip({ audioPath }: Item) {
  const { downloads } = homeworkServices(useSession());
  return { soundKey: audioPath, source: () => downloads.clipUri(audioPath) };
}

/** The same sound, for a slow replay. */
export function useSlowClip(item: Item) {
  const { soundKey, source } = useClip(item);
  return { soundKey: `slow ${soundKey}`, source, rate: SLOW_REPLAY_RATE };
}
