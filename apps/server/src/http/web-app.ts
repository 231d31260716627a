import { relative } from "node:path";
import fastifyStatic from "@fastify/static";
import type { FastifyInstance, FastifyReply } from "fastify";
import type { Routes } from "./routes";

/** The bundler puts a hash of the content in these files' names. */
const HASHED_NAME = /[.-][0-9a-f]{16,}[.@]/;

export const BUILT_FILE_ROUTE = {
  config: { access: "public", rateLimit: false },
  schema: { hide: true },
  compress: false,
} as const;

/**
 * Otherwise Safari keeps a page that was left, frozen with its locks and database transactions
 * still held, and the next one waits on them for good.
 */
const NEVER_KEPT = /^index\.html/;

/** Gives this plugin's routes `reply.sendFile`. Browsers keep a file with a hashed name for good. */
export async function serveBuiltFiles(app: FastifyInstance, root: string, hashedName: RegExp) {
  await app.register(fastifyStatic, {
    root,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    dotfiles: "ignore",
    index: false,
    suppressWarning: true,
    setHeaders(reply, path) {
      const name = relative(root, path);
      const unhashed = NEVER_KEPT.test(name) ? "no-store" : "no-cache";
      reply.header(
        "cache-control",
        hashedName.test(name) ? "public, max-age=31536000, immutable" : unhashed,
      );
    },
  });
}

export const webAppRoutes: Routes = async (app, { context }) => {
  await serveBuiltFiles(app, context.settings.webDir, HASHED_NAME);
  const sendPage = (_: unknown, reply: FastifyReply) => reply.sendFile("index.html");
  for (const url of ["/", "/app", "/app/*"]) app.get(url, BUILT_FILE_ROUTE, sendPage);
  app.get<{ Params: { "*": string } }>("/*", BUILT_FILE_ROUTE, (request, reply) =>
    reply.sendFile(request.params["*"]),
  );
};
