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

export function sendSecurityHeaders(app: FastifyInstance): void {
  app.addHook("onRequest", (request, reply, done) => {
    // Siblings share phones, so nothing is cached unless its route says otherwise.
    reply.raw.setHeader("cache-control", "no-store");
    protect(request.raw, reply.raw, () => done());
  });
}
