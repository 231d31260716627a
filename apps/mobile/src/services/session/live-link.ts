import type { ClientEvents, ServerEvents } from "@english-homework/core";
import { io, type Socket } from "socket.io-client";
import { createStore, type StoreApi } from "zustand/vanilla";
import { REQUEST_TIMEOUT_MS } from "@/constants/timing";
import { noteServerAnswered, probeServer } from "@/services/connectivity";
import { onEveryChance } from "@/services/every-chance";
import { serverUrl } from "@/services/server-address";
import { backOffMs } from "@/utils/back-off";
import type { Unsubscribe } from "@/types/unsubscribe";
import type { AccessToken } from "./access-token";

const FIRST_RETRY_MS = 500;
const SLOWEST_RETRY_MS = 10_000;
/** A connection that lasted this long was sound, so the back-off starts afresh. */
const SOUND_AFTER_MS = 3000;

type LiveStatus = "connecting" | "live" | "reconnecting";

/** One user's socket. Its listeners all end with the session. */
export interface LiveLink {
  state: StoreApi<{ status: LiveStatus }>;
  on<Name extends keyof ServerEvents>(event: Name, listener: ServerEvents[Name]): Unsubscribe;
  /** Fires on each connection from now on. Rooms are empty by then, and events may have been missed. */
  onConnect(listener: () => void): Unsubscribe;
  /** False if the class is not this teacher's. Rejects if the link is down or silent. */
  joinClass(classId: string): Promise<boolean>;
}

export function createLiveLink(
  token: AccessToken,
  closed: AbortSignal,
): LiveLink & { connect(): void } {
  const state = createStore<{ status: LiveStatus }>(() => ({ status: "connecting" }));
  let offered = token.current();
  let failures = 0;
  let connectedAt = Infinity;
  let timer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO does not reconnect once the server has refused or closed it, so all retries are here.
  const socket: Socket<ServerEvents, ClientEvents> = io(serverUrl, {
    transports: ["websocket"],
    autoConnect: false,
    reconnection: false,
    forceNew: true,
    auth: (reply) => reply({ token: (offered = token.current()) }),
  });

  function connect() {
    clearTimeout(timer);
    timer = undefined;
    if (!closed.aborted) socket.connect();
  }

  function retryLater() {
    if (closed.aborted) return;
    state.setState({ status: "reconnecting" });
    clearTimeout(timer);
    timer = setTimeout(connect, backOffMs(failures++, FIRST_RETRY_MS, SLOWEST_RETRY_MS));
  }

  socket.on("connect", () => {
    connectedAt = Date.now();
    state.setState({ status: "live" });
    noteServerAnswered();
  });
  socket.on("disconnect", () => {
    if (Date.now() - connectedAt > SOUND_AFTER_MS) failures = 0;
    retryLater();
    void probeServer();
  });
  socket.on("connect_error", async () => {
    const refusedByServer = !socket.active;
    if (refusedByServer) await token.renew(offered).catch(() => {});
    retryLater();
  });

  const skipTheWait = () => timer !== undefined && connect();
  const stopSkipping = onEveryChance(skipTheWait);
  closed.addEventListener("abort", () => {
    stopSkipping();
    clearTimeout(timer);
    socket.off().disconnect();
  });

  function listen(event: string, listener: (...payload: never[]) => void): Unsubscribe {
    // Socket.IO's listener types do not resolve for an event name that is itself generic.
    const untyped: Socket = socket;
    untyped.on(event, listener as () => void);
    return () => void untyped.off(event, listener as () => void);
  }

  return {
    state,
    connect,
    on: listen,
    onConnect: (listener) => listen("connect", listener),
    async joinClass(classId) {
      if (!socket.connected) throw new Error("The live link is down");
      const reply = await socket.timeout(REQUEST_TIMEOUT_MS).emitWithAck("class:join", { classId });
      return reply.ok;
    },
  };
}
