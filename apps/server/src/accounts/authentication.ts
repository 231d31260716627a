import type { FastifyInstance } from "fastify";
import { LRUCache } from "lru-cache";
import type { Context } from "../context";
import { forbidden, unauthorised } from "../http/errors";
import { sessionIdOf } from "./access-tokens";
import { toProfile } from "./profiles";
import { requireSession, type OpenSession } from "./sessions";

/** Every route needs a valid token unless it opts out. The check comes before the body is read. */
export function requireAuthentication(app: FastifyInstance, context: Context): void {
  const recent = new LRUCache<string, OpenSession>({ max: 5_000 });

  async function recentSession(id: string) {
    const known = recent.get(id);
    if (known) return known;
    const session = await requireSession(context, id);
    recent.set(id, session);
    return session;
  }

  for (const name of ["user", "admin", "sessionId"]) app.decorateRequest(name);
  app.addHook("onRequest", async (request) => {
    const { access, checksSession } = request.routeOptions.config;
    if (access === "public" || request.is404) return;
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
    if (!token) throw unauthorised();
    const id = await sessionIdOf(context, token);
    const session = await (id && checksSession ? recentSession(id) : requireSession(context, id));
    request.sessionId = session.sessionId;
    if (access && access !== session.role) throw forbidden();
    if (access === "admin") request.admin = session;
    else request.user = toProfile(session);
  });
  // Once an ended session has been refused, its next request's body isn't read.
  app.addHook("onError", async ({ sessionId }) => void recent.delete(sessionId));
}
