import { finished } from "node:stream";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { ApiError, busy } from "./errors";

const MIB = 2 ** 20;
/** A user has room for the largest body, with a take beside it. */
export const BYTES_IN_FLIGHT = { user: 8 * MIB, all: 64 * MIB };
/** Answers and sign-ins are smaller than this, and never wait behind uploads. */
const SMALL_BODY_BYTES = 16 * 1024;
const RETRY_SECONDS = 2;
/** Fastify doesn't always say when the handler of a sender who has gone is done. */
const ABANDONED_HOLD_MS = 30_000;

/** What the body may come to. One that states no length is taken to be as large as it may be. */
function bytesOf({ headers, routeOptions: { bodyLimit } }: FastifyRequest): number {
  const stated = headers["transfer-encoding"] ? Infinity : Number(headers["content-length"] ?? 0);
  return Math.min(stated, bodyLimit, BYTES_IN_FLIGHT.user);
}

/** Refuses a body, before it is read, while its sender or the process already holds too much. */
export function boundBytesInFlight(app: FastifyInstance): void {
  const bySender = new Map<string, number>();
  const releases = new WeakMap<FastifyRequest, () => void>();
  let all = 0;

  function hold(sender: string, bytes: number): void {
    all += bytes;
    const own = (bySender.get(sender) ?? 0) + bytes;
    if (own > 0) bySender.set(sender, own);
    else bySender.delete(sender);
  }

  app.addHook("onRequest", (request, reply, done) => {
    const bytes = bytesOf(request);
    if (bytes <= SMALL_BODY_BYTES) return done();
    const sender = (request.user ?? request.admin)?.id ?? request.ip;
    if ((bySender.get(sender) ?? 0) + bytes > BYTES_IN_FLIGHT.user) {
      return done(new ApiError(429, "too_many_requests", "Too much at once", RETRY_SECONDS));
    }
    if (all + bytes > BYTES_IN_FLIGHT.all) return done(busy(RETRY_SECONDS));

    hold(sender, bytes);
    const release = () => releases.delete(request) && hold(sender, -bytes);
    releases.set(request, release);
    finished(reply.raw, () => {
      // A body that has arrived stays in memory until its handler ends.
      const isStillInUse = request.raw.readableEnded && releases.has(request);
      if (isStillInUse) setTimeout(release, ABANDONED_HOLD_MS).unref();
      else release();
    });
    done();
  });

  app.addHook("onSend", (request, _reply, _payload, done) => {
    releases.get(request)?.();
    done();
  });
}
