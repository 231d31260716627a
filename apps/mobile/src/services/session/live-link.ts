import type { Role, ServerEvents } from "@english-homework/core";
import { AppState } from "react-native";
import type { Socket } from "socket.io-client";
import { createStore, type StoreApi } from "zustand/vanilla";
import { noteServerAnswered, onReconnect, probeServer } from "@/services/connectivity";
import { onForeground } from "@/services/foreground";
import type { Unsubscribe } from "@/types/unsubscribe";
import { stopAll } from "@/utils/stop-all";
import type { AccessToken } from "./access-token";
import { createLiveSocket } from "./live-socket";

/** A dead link is noticed within the sum of the two. A teacher is watching, so hers is checked more. */
const PACE: Record<Role, { checkEveryMs: number; patienceMs: number }> = {
  teacher: { checkEveryMs: 4000, patienceMs: 5000 },
  student: { checkEveryMs: 12_000, patienceMs: 10_000 },
};

/** `polling`: the server answers over HTTP but the socket can't get through, so screens lag a little. */
export type LiveStatus = "connecting" | "live" | "reconnecting" | "polling";

/** How one user learns of changes on the server. Its listeners all end with the session. */
export interface LiveLink {
  state: StoreApi<{ status: LiveStatus }>;
  on<Name extends keyof ServerEvents>(event: Name, listener: ServerEvents[Name]): Unsubscribe;
  onAnyEvent(listener: (event: keyof ServerEvents, payload?: object) => void): Unsubscribe;
  /**
   * Fires when it is time to fetch again, since events may have been missed: on each connection,
   * when the network or the app comes back, and every few seconds while there is no socket.
   */
  onCatchUp(listener: () => void): Unsubscribe;
  /** Fires `onCatchUp` now: after the user's own change, which must show with no socket too. */
  catchUp(): void;
  /** False if the class is not this teacher's. Rejects if the link is down or silent. */
  joinClass(classId: string): Promise<boolean>;
}

export function createLiveLink(
  token: AccessToken,
  role: Role,
  closed: AbortSignal,
): LiveLink & { connect(): void } {
  const { checkEveryMs, patienceMs } = PACE[role];
  const state = createStore<{ status: LiveStatus }>(() => ({ status: "connecting" }));
  const listeners = new Set<() => void>();
  const catchUp = () => listeners.forEach((listener) => listener());

  const { socket, connect, retryNow, dropIfSilent } = createLiveSocket({
    token,
    closed,
    patienceMs,
    onDown() {
      const { status } = state.getState();
      if (status !== "polling") state.setState({ status: "reconnecting" });
      if (status === "live") void probeServer().then((answered) => answered && catchUp());
    },
  });

  socket.on("connect", () => {
    state.setState({ status: "live" });
    noteServerAnswered();
    catchUp();
  });

  // The probe goes first, so that a hung network does not fill the browser's six connections.
  async function poll() {
    const answered = await probeServer();
    if (socket.connected) return;
    if (answered) catchUp();
    state.setState({ status: answered ? "polling" : "reconnecting" });
  }

  function check() {
    if (AppState.currentState !== "background") void (socket.connected ? dropIfSilent() : poll());
  }

  function resume() {
    retryNow();
    catchUp();
  }

  function start() {
    const checks = setInterval(check, checkEveryMs);
    const stop = stopAll(onReconnect(resume), onForeground(resume));
    closed.addEventListener("abort", () => {
      clearInterval(checks);
      listeners.clear();
      stop();
    });
    connect();
  }

  return {
    state,
    connect: start,
    catchUp,
    on(event: string, listener: (...payload: never[]) => void) {
      // Socket.IO's listener types do not resolve for an event name that is itself generic.
      const untyped: Socket = socket;
      untyped.on(event, listener as () => void);
      return () => void untyped.off(event, listener as () => void);
    },
    onAnyEvent(listener) {
      socket.onAny(listener);
      return () => void socket.offAny(listener);
    },
    onCatchUp(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async joinClass(classId) {
      if (!socket.connected) throw new Error("The live link is down");
      return (await socket.timeout(patienceMs).emitWithAck("class:join", { classId })).ok;
    },
  };
}
