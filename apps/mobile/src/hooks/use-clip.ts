import { homeworkServices } from "@/stores/homework-store";
import type { Item } from "@/types/homework";
import { useSession } from "./use-session";

/** An item's model sound, as playback takes it. */
export function useClip({ audioPath }: Item) {
  const { downloads } = homeworkServices(useSession());
  return { soundKey: audioPath, source: () => downloads.clipUri(audioPath) };
}
