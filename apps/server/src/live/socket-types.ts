import type { ClientEvents, Profile, ServerEvents } from "@english-homework/core";
import type { Server, Socket } from "socket.io";
import type { PeerPost } from "./peer-posts";

interface PeerEvents {
  post: (post: PeerPost) => void;
}

interface SocketData {
  user: Pick<Profile, "id" | "role">;
  sessionId: string;
}

export type LiveServer = Server<ClientEvents, ServerEvents, PeerEvents, SocketData>;
export type LiveSocket = Socket<ClientEvents, ServerEvents, PeerEvents, SocketData>;
