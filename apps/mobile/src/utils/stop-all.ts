import type { Unsubscribe } from "@/types/unsubscribe";

export function stopAll(...stops: Unsubscribe[]): Unsubscribe {
  return () => stops.forEach((stop) => stop());
}
