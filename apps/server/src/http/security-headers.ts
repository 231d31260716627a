import { IncomingMessage, ServerResponse } from "node:http";
import { Socket } from "node:net";
import type { FastifyInstance } from "fastify";
import helmet from "helmet";

const protect = helmet({
  contentSecurityPolicy: {
    // The defaults upgrade requests to HTTPS, which breaks a server on a local network.
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      baseUri: ["'none'"],
      objectSrc: ["'none'"],
      frameAncestors: ["'none'"],
      formAction: ["'self'"],
      // React Native for Web writes its styles at run time.
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", "data:", "blob:"],
      fontSrc: ["'self'", "data:"],
      mediaSrc: ["'self'", "blob:"],
      connectSrc: ["'self'", "blob:"],
    },
  },
  strictTransportSecurity: { includeSubDomains: false },
  xFrameOptions: { action: "deny" },
});

/** Helmet's headers are the same for every request, so it runs only once. */
function constantHeaders() {
  const request = new IncomingMessage(new Socket());
  const response = new ServerResponse(request);
  protect(request, response, () => {});
  // Siblings share phones, so nothing is cached unless its route says otherwise.
  return { "cache-control": "no-store", ...response.getHeaders() };
}

export function sendSecurityHeaders(app: FastifyInstance): void {
  const headers = constantHeaders();
  app.addHook("onRequest", (_, reply, done) => {
    void reply.headers(headers);
    done();
  });
}
