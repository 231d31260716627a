import type { Socket } from "node:net";
import type { FastifyInstance } from "fastify";
import { buildApp, type AppOptions } from "./app";
import { openContext, type Context, type ContextOptions } from "./context";
import { pairWithFilesOnce } from "./installation/pairing";
import type { Settings } from "./settings";

const DRAIN_LIMIT_MS = 10_000;

export interface RunningServer {
  url: string;
  app: FastifyInstance;
  context: Context;
  /** Stops listening, lets requests under way finish, then closes the database. */
  close(): Promise<void>;
}

export async function startServer(
  settings: Settings,
  options: ContextOptions & AppOptions = {},
): Promise<RunningServer> {
  const context = await openContext(settings, options);
  let app: FastifyInstance | undefined;
  try {
    await pairWithFilesOnce(context);
    app = await buildApp(context, options);
    const drain = drainerFor(app);
    const url = await app.listen({ port: settings.port, host: settings.host });
    let closing: Promise<void> | undefined;
    return { url, app, context, close: () => (closing ??= drain().finally(context.close)) };
  } catch (error) {
    await app?.close();
    await context.close();
    throw error;
  }
}

/** Waits for requests only. Node would also wait for idle connections and silent WebSockets. */
function drainerFor(app: FastifyInstance): () => Promise<void> {
  const connections = new Set<Socket>();
  app.server.on("connection", (connection) => {
    connections.add(connection);
    connection.once("close", () => connections.delete(connection));
  });
  let underWay = 0;
  app.server.on("request", (_, response) => {
    underWay += 1;
    response.once("close", () => (underWay -= 1));
  });
  return async () => {
    const deadline = Date.now() + DRAIN_LIMIT_MS;
    const watch = setInterval(() => {
      if (underWay > 0 && Date.now() < deadline) return;
      for (const connection of connections) connection.destroy();
    }, 20);
    await app.close().finally(() => clearInterval(watch));
  };
}
