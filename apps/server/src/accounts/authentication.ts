import type { FastifyInstance } from "fastify";
import type { Context } from "../context";
import { forbidden, unauthorised } from "../http/errors";
import { toProfile } from "./profiles";
import { requireSession } from "./sessions";

/** Every route needs a valid token unless it opts out. The check comes before the body is read. */
export function requireAuthentication(app: FastifyInstance, context: Context): void {
  for (const name of ["user", "admin", "sessionId"]) app.decorateRequest(name);
  app.addHook("onRequest", async (request) => {
    const { access } = request.routeOptions.config;
    if (access === "public" || request.is404) return;
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
    if (!token) throw unauthorised();
    const session = await requireSession(context, token);
    if (access && access !== session.role) throw forbidden();
    request.sessionId = session.sessionId;
    if (access === "admin") request.admin = session;
    else request.user = toProfile(session);
  });
}
