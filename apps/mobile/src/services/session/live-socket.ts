import type { ClientEvents, ServerEvents } from "@english-homework/core";
import { io, type Socket } from "socket.io-client";
import { serverUrl } from "@/services/server-address";
import { backOffMs } from "@/utils/back-off";
import type { AccessToken } from "./access-token";

const FIRST_RETRY_MS = 500;
const SLOWEST_RETRY_MS = 10_000;
/** A connection that lasted this long was sound, so the back-off starts afresh. */
const SOUND_AFTER_MS = 3000;

interface LiveSocketOptions {
  token: AccessToken;
  closed: AbortSignal;
  /** How long the server may take over a handshake or a check. */
  patienceMs: number;
  /** A connection ended, or a try at one failed. */
  onDown: () => void;
}

/**
 * A socket that keeps trying to connect. Socket.IO stops once the server has refused or closed it,
 * so all retries are here.
 */
export function createLiveSocket({ token, closed, patienceMs, onDown }: LiveSocketOptions) {
  let offeredToken = token.current();
  let failures = 0;
  let connectedAt = Infinity;
  let waitingToRetry = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const socket: Socket<ServerEvents, ClientEvents> = io(serverUrl(), {
    transports: ["websocket"],
    autoConnect: false,
    reconnection: false,
    forceNew: true,
    auth: (reply) => reply({ token: (offeredToken = token.current()) }),
  });

  // Socket.IO leaves an unanswered handshake open, and Chromium starts no other for four minutes.
  function hangUp() {
    socket.disconnect();
    socket.io.engine?.transport?.close();
  }

  function connect() {
    clearTimeout(timer);
    waitingToRetry = false;
    if (closed.aborted) return;
    timer = setTimeout(() => {
      hangUp();
      retryLater();
    }, patienceMs);
    socket.connect();
  }

  function retryLater() {
    clearTimeout(timer);
    if (closed.aborted) return;
    waitingToRetry = true;
    timer = setTimeout(connect, backOffMs(failures++, FIRST_RETRY_MS, SLOWEST_RETRY_MS));
    onDown();
  }

  socket.on("connect", () => {
    clearTimeout(timer);
    connectedAt = Date.now();
  });
  socket.on("disconnect", () => {
    if (Date.now() - connectedAt > SOUND_AFTER_MS) failures = 0;
    retryLater();
  });
  socket.on("connect_error", async () => {
    clearTimeout(timer);
    const refusedByServer = !socket.active;
    if (refusedByServer) await token.renew(offeredToken).catch(() => {});
    retryLater();
  });
  closed.addEventListener("abort", () => {
    clearTimeout(timer);
    socket.off();
    hangUp();
  });

  return {
    socket,
    connect,
    retryNow: () => void (waitingToRetry && connect()),
    /** Drops a connection that has gone silent. Socket.IO itself takes up to 45 s to notice. */
    async dropIfSilent() {
      await socket
        .timeout(patienceMs)
        .emitWithAck("link:check")
        .catch(() => socket.connected && socket.disconnect());
    },
  };
}
