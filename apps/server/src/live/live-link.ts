import { idSchema } from "@english-homework/core/schemas";
import type { FastifyBaseLogger, FastifyInstance } from "fastify";
import { Server } from "socket.io";
import { z } from "zod";
import { toProfile } from "../accounts/profiles";
import { sessionIdOf } from "../accounts/access-tokens";
import { requireSession } from "../accounts/sessions";
import { selectTaughtClasses } from "../accounts/class-access";
import type { Context } from "../context";
import { ApiError } from "../http/errors";
import { watchChanges } from "./change-watcher";
import { classRoom, userRoom, type LiveMessage } from "../events/notifier";
import { linkPeers } from "./peers";
import type { LiveServer, LiveSocket } from "./socket-types";

const MAX_MESSAGE_BYTES = 8 * 1024;
export const JOINS_PER_MINUTE = 600;

const joinRequestSchema = z.object({ classId: idSchema });

export async function attachLiveLink(app: FastifyInstance, context: Context): Promise<void> {
  const io: LiveServer = new Server(app.server, {
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    connectTimeout: 10_000,
  });
  // Each socket would otherwise hold on to its first HTTP request for as long as it lives.
  io.engine.on("connection", (connection: { request: unknown }) => (connection.request = null));
  const deliver = ({ rooms, event, payload }: LiveMessage) =>
    io.local.to(rooms).emit(event, ...payload);
  const { databaseUrl } = context.settings;
  const hear = (message: LiveMessage) => context.live.emit("peerMessage", message);
  context.live.on("peerMessage", deliver);
  const peers = databaseUrl ? await linkPeers(io, databaseUrl, hear, app.log) : undefined;
  context.live.on("message", (message) => {
    deliver(message);
    peers?.send(message);
  });

  io.use((socket, next) => {
    admit(context, socket).then(
      () => next(),
      (error: unknown) => {
        if (!(error instanceof ApiError)) app.log.error({ err: error }, "socket sign-in failed");
        next(new Error(error instanceof ApiError ? error.code : "server_error"));
      },
    );
  });
  io.on("connection", (socket) => {
    void socket.join(userRoom(socket.data.user.id));
    socket.on("link:check", (acknowledge) => typeof acknowledge === "function" && acknowledge());
    answerJoins(context, socket, app.log);
  });

  const stopWatching = await watchChanges(io, context, app.log);
  app.addHook("preClose", async () => {
    await stopWatching();
    // Closing the transports, unlike disconnecting, has clients reconnect by themselves.
    io.engine.use((_request: unknown, _response: unknown, next: (error: Error) => void) =>
      next(new Error("The server is closing")),
    );
    io.engine.close();
  });
  app.addHook("onClose", async () => peers?.close());
}

async function admit(context: Context, socket: LiveSocket): Promise<void> {
  const token: unknown = socket.handshake.auth.token;
  const sessionId = await sessionIdOf(context, typeof token === "string" ? token : "");
  const session = await requireSession(context, sessionId);
  const { id, role } = toProfile(session);
  socket.data = { user: { id, role }, sessionId: session.sessionId };
}

function answerJoins({ db }: Context, socket: LiveSocket, log: FastifyBaseLogger): void {
  let minute = 0;
  let joins = 0;

  async function join(request: unknown): Promise<boolean> {
    const thisMinute = Math.floor(performance.now() / 60_000);
    joins = thisMinute === minute ? joins + 1 : 1;
    minute = thisMinute;
    const classId = joinRequestSchema.safeParse(request).data?.classId;
    if (!classId || joins > JOINS_PER_MINUTE) return false;
    const taught = await selectTaughtClasses(db, socket.data.user.id)
      .where("id", "=", classId)
      .executeTakeFirst();
    if (taught) await socket.join(classRoom(classId));
    return taught !== undefined;
  }

  socket.on("class:join", async (request, acknowledge) => {
    try {
      const ok = await join(request);
      if (typeof acknowledge === "function") acknowledge({ ok });
    } catch (error) {
      // A refusal would read as "No access". A dropped link has the client try again.
      log.error({ err: error }, "class:join failed");
      socket.conn.close();
    }
  });
}
