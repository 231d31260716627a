import { academyDay, type Day } from "@english-homework/core";
import { create } from "zustand";
import { onClockChange, saveClock, serverNow } from "@/services/clock";
import { onForeground, onLeavingForeground } from "@/services/foreground";
import type { Feature } from "@/services/session/user-session";
import type { Unsubscribe } from "@/types/unsubscribe";
import { useSessionStore } from "./session-store";

const MINUTE_MS = 60_000;

interface Clock {
  /** Up to a minute old. Stamp new records with `serverNow()`. */
  now: number;
  /** The date at the academy. */
  today: Day;
  timeZone: string;
}

function readClock(timeZone: string): Clock {
  const now = serverNow();
  return { now, today: academyDay(now, timeZone), timeZone };
}

/** Every time on screen follows this clock. Select `today` alone to redraw only at the academy's midnight. */
export const useClockStore = create<Clock>(() => ({
  now: Date.now(),
  today: new Date().toISOString().slice(0, 10),
  timeZone: "UTC",
}));

export function onNewDay(listener: () => void): Unsubscribe {
  return useClockStore.subscribe((clock, before) => {
    if (clock.today !== before.today) listener();
  });
}

export const clockFeature: Feature = {
  start(session) {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function tick() {
      const { timeZone } = useSessionStore.getState().profile ?? session.user;
      clearTimeout(timer);
      timer = setTimeout(tick, MINUTE_MS - (serverNow() % MINUTE_MS));
      useClockStore.setState(readClock(timeZone));
      saveClock();
    }
    tick();
    session.onClose(onForeground(tick));
    session.onClose(onLeavingForeground(saveClock));
    // Any request brings the server's time.
    session.onClose(
      onClockChange((change) => (change === "unsure" ? session.live.catchUp() : tick())),
    );
    session.onClose(() => clearTimeout(timer));
  },
};
