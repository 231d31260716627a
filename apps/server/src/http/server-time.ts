import { SERVER_TIME_HEADER } from "@english-homework/core";
import type { FastifyInstance } from "fastify";

/** Phones set their clocks by this. */
export function sendServerTime(app: FastifyInstance, now: () => Date): void {
  app.addHook("onSend", (_, reply, payload, done) => {
    void reply.header(SERVER_TIME_HEADER, now().toISOString());
    done(null, payload);
  });
}
