import type { Unsubscribe } from "@/types/unsubscribe";
import { onReconnect } from "../connectivity";
import { onForeground } from "../foreground";
import type { Flusher } from "./flusher";

/** Flushes whenever the server answers again, and on each return to the foreground. */
export function flushOnEveryChance({ flush }: Pick<Flusher, "flush">): Unsubscribe {
  const stops = [onReconnect(flush), onForeground(flush)];
  return () => stops.forEach((stop) => stop());
}
