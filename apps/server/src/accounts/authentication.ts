import type { FastifyInstance } from "fastify";
import { authenticate } from "./sessions";
import type { Context } from "../context";
import { forbidden, unauthorised } from "../http/errors";

/** Every route needs a valid token unless it opts out. The check comes before the body is read. */
export function requireAuthentication(app: FastifyInstance, context: Context): void {
  app.decorateRequest("user");
  app.addHook("onRequest", async (request) => {
    const { access } = request.routeOptions.config;
    if (access === "public" || request.is404) return;
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
    if (!token) throw unauthorised();
    request.user = (await authenticate(context, token)).user;
    if (access && access !== request.user.role) throw forbidden();
  });
}
