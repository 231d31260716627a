import { EventEmitter, once } from "node:events";
import { setTimeout as delay } from "node:timers/promises";
import { createAdapter } from "@socket.io/postgres-adapter";
import type { FastifyBaseLogger } from "fastify";
import pg from "pg";
import { CONNECTION_OPTIONS, openPool } from "../db/postgres";
import type { LiveMessage } from "../events/notifier";
import { exchangePosts, GATHER_MS } from "./peer-posts";
import type { LiveServer } from "./socket-types";

const CLOSE_LIMIT_MS = 2_000;

/** Passes live messages to and from the other processes on one PostgreSQL database. */
export async function linkPeers(
  io: LiveServer,
  connectionString: string,
  deliver: (message: LiveMessage) => void,
  log: FastifyBaseLogger,
) {
  const senders = openPool(connectionString, { max: 2 });
  const listener = new Listener(connectionString);
  let noteLoss = () => {};
  // The adapter swallows some of its failures, so they are caught at the source.
  const query = (text: string, values?: unknown[]) =>
    senders.query(text, values).catch((error: unknown) => {
      noteLoss();
      throw error;
    });
  const pool = { connect: listener.connect, query } as pg.Pool;
  io.adapter(createAdapter(pool, { errorHandler: (err) => log.warn({ err }, "peer link failed") }));
  await once(listener, "listening");

  /** Has every client reconnect, and so fetch what it may have missed. */
  function dropSockets(): void {
    for (const socket of io.sockets.sockets.values()) socket.conn.close();
  }
  const posts = exchangePosts({
    publish: (post) => io.serverSideEmit("post", post),
    deliver,
    onMissed: dropSockets,
  });
  noteLoss = posts.noteLoss;
  io.on("post", posts.receive);
  // Whatever was sent while nobody listened is gone.
  listener.on("listening", dropSockets);

  return {
    send: posts.send,

    async close(): Promise<void> {
      posts.close();
      await io.sockets.adapter.close();
      // The adapter doesn't say when it has sent the last messages, but the pool shows it.
      const deadline = Date.now() + CLOSE_LIMIT_MS;
      do await delay(GATHER_MS);
      while (senders.idleCount < senders.totalCount && Date.now() < deadline);
      await Promise.all([senders.end(), listener.close()]);
    },
  };
}

/**
 * The adapter's listening connection, which it asks for at the start and after each loss. It comes
 * from no pool, because the adapter never gives a lost one back.
 */
class Listener extends EventEmitter<{ listening: [] }> {
  private client: pg.Client | undefined;
  private closed = false;

  constructor(private readonly connectionString: string) {
    super();
  }

  connect = async () => {
    // The adapter would retry a failure for ever, and so keep the process alive.
    if (this.closed) return new Promise<never>(() => {});
    const client = new pg.Client({
      ...CONNECTION_OPTIONS,
      connectionString: this.connectionString,
    });
    this.client = client;
    client.on("error", () => {});
    await client.connect();
    // Its only statement is LISTEN.
    client.once("drain", () => this.emit("listening"));
    return Object.assign(client, { release() {} });
  };

  async close(): Promise<void> {
    this.closed = true;
    await this.client?.end();
  }
}
