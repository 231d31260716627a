import { setTimeout as delay } from "node:timers/promises";
import { createAdapter } from "@socket.io/postgres-adapter";
import type { FastifyBaseLogger } from "fastify";
import type pg from "pg";
import { openPool } from "../db/postgres";
import type { LiveMessage } from "./notifier";
import type { LiveServer } from "./socket-types";

/** Messages gather this long and share one NOTIFY, of which PostgreSQL commits one at a time. */
const GATHER_MS = 10;
const CLOSE_LIMIT_MS = 2_000;

/** Passes live messages to and from the other processes on one PostgreSQL database. */
export async function linkPeers(
  io: LiveServer,
  databaseUrl: string,
  deliver: (message: LiveMessage) => void,
  log: FastifyBaseLogger,
) {
  const senders = openPool(databaseUrl, 2);
  const listeners = openPool(databaseUrl, 1);
  let closed = false;

  /** The adapter asks for its listening connection at the start, and again whenever it is lost. */
  async function connect(): Promise<pg.PoolClient> {
    const client = await listeners.connect();
    // The adapter never gives a lost connection back, which would leave the pool full.
    client.once("error", () => closed || client.release(true));
    client.once("drain", () => {
      // Whatever was sent while nobody listened is gone, so clients must reconnect and refetch.
      for (const socket of io.sockets.sockets.values()) socket.conn.close();
    });
    return client;
  }

  const pool = { connect, query: senders.query.bind(senders) } as pg.Pool;
  io.adapter(createAdapter(pool, { errorHandler: (err) => log.warn({ err }, "peer link failed") }));
  io.on("messages", (messages) => messages.forEach(deliver));

  let gathered: LiveMessage[] = [];
  function flush(): void {
    if (gathered.length > 0) io.serverSideEmit("messages", gathered);
    gathered = [];
  }

  return {
    send(message: LiveMessage): void {
      if (gathered.push(message) === 1) setTimeout(flush, GATHER_MS);
    },

    async close(): Promise<void> {
      flush();
      closed = true;
      await io.sockets.adapter.close();
      const deadline = Date.now() + CLOSE_LIMIT_MS;
      do await delay(GATHER_MS);
      while (senders.idleCount < senders.totalCount && Date.now() < deadline);
      const ended = Promise.all([senders.end(), listeners.end()]);
      await Promise.race([ended, delay(CLOSE_LIMIT_MS, undefined, { ref: false })]);
    },
  };
}
