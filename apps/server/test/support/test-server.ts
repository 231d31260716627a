import type { InjectOptions } from "fastify";
import type { AppOptions } from "../../src/app";
import { startServer } from "../../src/server";
import { readSettings } from "../../src/settings";
import { builders } from "./builders";
import { freshData, type FreshData } from "./fresh-data";
import { IDLE_VOICE } from "./idle-voice";
import { openSocket, type ClientSocket } from "./open-socket";
import { headersFor, type Caller } from "./http";

export interface TestServerOptions extends AppOptions {
  /** Stops the clock at this time, until `setTime` moves it. */
  time?: string;
  env?: Record<string, string>;
  /** Another test server's `data`, for a second server on the same database. */
  data?: FreshData;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real server on a free port and a fresh database: PostgreSQL if TEST_DATABASE_URL is set. */
export async function startTestServer({
  time,
  env,
  data: shared,
  ...options
}: TestServerOptions = {}) {
  const data = shared ?? (await freshData());
  // Tokens last a day, so that a test can move the clock a little without signing in again.
  const defaults = {
    PORT: "0",
    LOG_LEVEL: "error",
    ACCESS_TOKEN_SECONDS: "86400",
    SPEECH_WORKERS: "1",
  };
  const server = await startServer(
    readSettings({ ...defaults, ...IDLE_VOICE, ...data.env, ...env }),
    {
      ...options,
      now: () => (time ? new Date(time) : new Date()),
    },
  );
  const sockets: ClientSocket[] = [];

  /** Calls the API as a user, or with `null` as nobody. `body` is the parsed reply. */
  async function call(as: Caller, method: InjectOptions["method"], url: string, payload?: object) {
    const reply = await server.app.inject({ method, url, payload, headers: headersFor(as) });
    const isJson = String(reply.headers["content-type"]).includes("json") && reply.body !== "";
    return {
      status: reply.statusCode,
      headers: reply.headers,
      body: isJson ? reply.json() : reply.body,
    };
  }

  /** An open socket, with every event so far in `heard`. Rejects if the server refuses it. */
  async function connect(as: Caller) {
    const heard: { event: string; payload: unknown }[] = [];
    const socket = await openSocket(server.url, as?.accessToken, (opening) => {
      sockets.push(opening);
      opening.onAny((event, payload) => heard.push({ event, payload }));
    });
    const join = ({ id }: { id: string }) => socket.emitWithAck("class:join", { classId: id });
    return { socket, heard, join };
  }

  return {
    ...server,
    data,
    make: builders(server.context),
    call,
    connect,
    /** Shuts the server down, leaving its data and the clients as they are. */
    stop: server.close,
    setTime: (next: string | undefined) => void (time = next),
    async close() {
      for (const socket of sockets) socket.disconnect();
      await server.close();
      if (!shared) await data.remove();
    },
  };
}
