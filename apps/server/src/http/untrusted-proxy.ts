import type { FastifyInstance, FastifyRequest } from "fastify";

const REMINDER_MS = 60 * 60_000;
const FORWARDING_HEADERS = ["x-forwarded-for", "x-forwarded-proto", "x-real-ip", "forwarded"];
const THIS_MACHINE = /^((::ffff:)?127(\.\d+){3}|\[?::1\]?|0\.0\.0\.0|(.+\.)?localhost)$/;

/**
 * The address of a proxy that hides the caller's, because `TRUST_PROXY` doesn't name it or it passes
 * none on. One that sends no header shows as this machine asking for an outside name.
 */
export function untrustedProxyOf(request: FastifyRequest): string | null {
  const peer = request.socket.remoteAddress ?? "";
  const isForwarded =
    FORWARDING_HEADERS.some((name) => request.headers[name]) ||
    (THIS_MACHINE.test(peer) && !THIS_MACHINE.test(request.hostname));
  return isForwarded && request.ip === peer ? peer : null;
}

export function reportUntrustedProxy(app: FastifyInstance): void {
  let quietUntil = 0;
  app.addHook("onRequest", (request, _, done) => {
    const proxy = Date.now() >= quietUntil && untrustedProxyOf(request);
    if (proxy) {
      quietUntil = Date.now() + REMINDER_MS;
      app.log.error(
        `Requests come through a proxy at ${proxy}, so all users share its count of failed ` +
          `sign-ins. If it is yours, have it send X-Forwarded-For, and set TRUST_PROXY=${proxy}`,
      );
    }
    done();
  });
}
