import { useState } from "react";
import { useClockStore } from "@/stores/clock-store";
import { lastWeeks, type DayRange } from "@/utils/day-ranges";

/** The days that a screen covers: the last four weeks, until others are chosen. */
export function useDayRange(first?: DayRange) {
  const today = useClockStore((clock) => clock.today);
  const [chosen, setRange] = useState(first);
  return [chosen ?? lastWeeks(4, today), setRange] as const;
}
