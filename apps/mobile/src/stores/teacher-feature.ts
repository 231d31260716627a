import { removeSharedFiles } from "@/services/classes/share-csv";
import { serverNow } from "@/services/clock";
import { connectivity } from "@/services/connectivity";
import { onForeground } from "@/services/foreground";
import type { Feature } from "@/services/session/user-session";
import { openClassLink, useClassesStore } from "./classes-store";
import { useClockStore } from "./clock-store";

/** "Practising now" lasts two minutes, so a clock that ticks by the minute would stretch it. */
const TICK_MS = 10_000;

/** Tells the class link of everything that can change the figures or leave them behind. */
export const teacherFeature: Feature = {
  start(session) {
    const { live } = session;
    const link = openClassLink(session);

    // Checked at every tick, as the server's midnight may come a little after this device's.
    function followDay({ today }: { today: string }) {
      if (!useClassesStore.getState().classes?.some(({ day }) => day < today)) return;
      link.stopSayingLive();
      void link.catchUp();
    }

    const ticker = setInterval(() => useClockStore.setState({ now: serverNow() }), TICK_MS);
    const stops = [
      () => clearInterval(ticker),
      live.on("progress:updated", link.applyEvent),
      live.on("classes:changed", link.catchUp),
      live.onCatchUp(link.catchUp),
      live.state.subscribe(({ status }) => status !== "live" && link.stopSayingLive()),
      connectivity.subscribe(({ online }) => online || link.stopSayingLive()),
      onForeground(link.stopSayingLive),
      useClockStore.subscribe(followDay),
    ];
    stops.forEach(session.onClose);
    void link.catchUp();
  },

  wipe: removeSharedFiles,
};
