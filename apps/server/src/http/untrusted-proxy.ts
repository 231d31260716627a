import type { FastifyInstance } from "fastify";

const REMINDER_MS = 60 * 60_000;

/** Behind a proxy that `TRUST_PROXY` doesn't name, every caller seems to have the one address. */
export function reportUntrustedProxy(app: FastifyInstance): void {
  let quietUntil = 0;
  app.addHook("onRequest", (request, _, done) => {
    const { headers, socket } = request;
    const isForwarded = headers["x-forwarded-for"] ?? headers.forwarded ?? headers["x-real-ip"];
    if (isForwarded && Date.now() >= quietUntil && request.ip === socket.remoteAddress) {
      quietUntil = Date.now() + REMINDER_MS;
      app.log.error(
        `Requests come through a proxy at ${request.ip}, so all users share its count of failed ` +
          `sign-ins. If it is yours, have it send X-Forwarded-For, and set TRUST_PROXY=${request.ip}`,
      );
    }
    done();
  });
}
