import { relative } from "node:path";
import fastifyStatic from "@fastify/static";
import type { FastifyReply } from "fastify";
import type { Routes } from "./routes";

/** The bundler puts a hash of the content in these files' names. */
const HASHED_NAME = /[.-][0-9a-f]{16,}[.@]/;

export const webAppRoutes: Routes = async (app, { context }) => {
  const root = context.settings.webDir;
  await app.register(fastifyStatic, {
    root,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    dotfiles: "ignore",
    index: false,
    suppressWarning: true,
    setHeaders(reply, path) {
      const hashed = HASHED_NAME.test(relative(root, path));
      reply.header("cache-control", hashed ? "public, max-age=31536000, immutable" : "no-cache");
    },
  });

  const options = {
    config: { access: "public", rateLimit: false },
    schema: { hide: true },
    compress: false,
  } as const;
  const sendPage = (_: unknown, reply: FastifyReply) => reply.sendFile("index.html");
  for (const url of ["/", "/app", "/app/*"]) app.get(url, options, sendPage);
  app.get<{ Params: { "*": string } }>("/*", options, (request, reply) =>
    reply.sendFile(request.params["*"]),
  );
};
