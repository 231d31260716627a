import type { ClientEvents, ServerEvents } from "@english-homework/core";
import { io, type Socket } from "socket.io-client";

export type ClientSocket = Socket<ServerEvents, ClientEvents>;

/** Rejects if the server refuses it. `prepare` runs before any event can arrive. */
export async function openSocket(
  url: string,
  token: string | undefined,
  prepare?: (socket: ClientSocket) => void,
): Promise<ClientSocket> {
  const socket: ClientSocket = io(url, {
    auth: { token },
    transports: ["websocket"],
    reconnection: false,
    forceNew: true,
  });
  prepare?.(socket);
  await new Promise<void>((resolve, reject) => {
    socket.once("connect", resolve).once("connect_error", reject);
  });
  return socket;
}
