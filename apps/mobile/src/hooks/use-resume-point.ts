import { useEffect } from "react";
import { useClockStore } from "@/stores/clock-store";
import { dropRuns, runKeyOf, setResumePoint } from "@/stores/draft-store";
import type { PlayerPlace } from "@/types/homework";
import { useSession } from "./use-session";

/** Marks the player as open until it is left. A kill runs no clean-up, so the mark outlives it. */
export function useResumePoint(place: PlayerPlace) {
  const { closed } = useSession();
  const day = useClockStore((clock) => clock.today);

  useEffect(() => {
    if (!closed.aborted) setResumePoint({ place, day });
  }, [closed, day, place]);

  const practiceKey = place.practiceItemIds && runKeyOf(place);
  useEffect(
    () => () => {
      if (closed.aborted) return;
      // Practice starts afresh next time, unless it has takes to come back to.
      dropRuns(
        (key, { items }) => key === practiceKey && !Object.values(items).some(({ takes }) => takes),
      );
      setResumePoint(null);
    },
    [closed, practiceKey],
  );
}
