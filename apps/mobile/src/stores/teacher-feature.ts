import { removeSharedFiles } from "@/services/classes/share-csv";
import { connectivity, isOnline } from "@/services/connectivity";
import { onForeground } from "@/services/foreground";
import type { Feature } from "@/services/session/user-session";
import { openClassLink, useClassesStore } from "./classes-store";
import { useClockStore } from "./clock-store";

/** "Practising now" lasts two minutes, so a clock that ticks by the minute would stretch it. */
const TICK_MS = 10_000;

/** Tells the class link of everything that can change the figures or put them in doubt. */
export const teacherFeature: Feature = {
  start(session) {
    const { live } = session;
    const link = openClassLink(session);

    // A socket can take most of a minute to notice that its network has gone.
    function followConnection() {
      if (live.state.getState().status === "live" && isOnline()) void link.connected();
      else link.disconnected();
    }

    // Checked at every tick, as the server's midnight may come a little after this device's.
    function followDay({ today }: { today: string }) {
      if (useClassesStore.getState().classes?.some(({ day }) => day < today)) void link.wake();
    }

    const ticker = setInterval(() => useClockStore.setState({ now: Date.now() }), TICK_MS);
    const stops = [
      () => clearInterval(ticker),
      live.on("progress:updated", link.hear),
      live.on("classes:changed", link.catchUp),
      live.state.subscribe((now, before) => now.status !== before.status && followConnection()),
      connectivity.subscribe(followConnection),
      onForeground(link.wake),
      useClockStore.subscribe(followDay),
    ];
    stops.forEach(session.onClose);
    void link.catchUp();
  },

  wipe: removeSharedFiles,
};
