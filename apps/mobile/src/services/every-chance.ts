import type { Unsubscribe } from "@/types/unsubscribe";
import { stopAll } from "@/utils/stop-all";
import { onReconnect } from "./connectivity";
import { onForeground } from "./foreground";

/** Fires whenever the server answers again, and on each return to the foreground. */
export function onEveryChance(listener: () => void): Unsubscribe {
  return stopAll(onReconnect(listener), onForeground(listener));
}
