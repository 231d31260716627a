import { constants } from "node:zlib";
import compress from "@fastify/compress";
import rateLimit from "@fastify/rate-limit";
import Fastify, { type FastifyInstance, type onRouteHookHandler } from "fastify";
import { accountRoutes } from "./accounts/routes";
import { holdStaffDuringImports } from "./admin/steps/hold-staff";
import { endingWorkRoutes } from "./assignments/ending-routes";
import { assignmentRoutes } from "./assignments/routes";
import { mediaRoutes } from "./media-routes";
import { classRoutes } from "./classes/routes";
import { consoleRoutes } from "./console/routes";
import type { Context } from "./context";
import { correctionRoutes } from "./corrections/routes";
import { requireAuthentication } from "./accounts/authentication";
import { boundBytesInFlight } from "./http/bytes-in-flight";
import { replyWithError } from "./http/error-handler";
import { ApiError, notFound } from "./http/errors";
import { serveHealth } from "./http/health";
import { boundJsonBodies } from "./http/json-bodies";
import { loggingOptions, type LogStream } from "./http/logging";
import { describeRoutes } from "./http/open-api";
import type { Routes } from "./http/routes";
import { applyZodSchemas } from "./http/schema-compilers";
import { sendSecurityHeaders } from "./http/security-headers";
import { sendServerTime } from "./http/server-time";
import { serviceRoutes } from "./http/service-routes";
import { reportUntrustedProxy } from "./http/untrusted-proxy";
import { webAppRoutes } from "./http/web-app";
import { attachLiveLink } from "./live/live-link";
import { gradebookRoutes } from "./gradebook/routes";
import { planRoutes } from "./plans/routes";
import { progressRoutes } from "./progress/routes";
import { reportRoutes } from "./reports/routes";
import { textbookRoutes } from "./textbooks/routes";

const ROUTES: Routes[] = [
  serviceRoutes,
  accountRoutes,
  textbookRoutes,
  assignmentRoutes,
  endingWorkRoutes,
  planRoutes,
  gradebookRoutes,
  progressRoutes,
  classRoutes,
  correctionRoutes,
  reportRoutes,
  mediaRoutes,
  consoleRoutes,
  webAppRoutes,
];

const MAX_BODY_BYTES = 64 * 1024;
/** The longest that a request may take to arrive whole, a recording on a bad link included. */
const REQUEST_TIMEOUT_MS = 120_000;

export interface AppOptions {
  /** Takes the log in place of standard output. */
  logStream?: LogStream | undefined;
  /** Sees each route as it is added. */
  onRoute?: onRouteHookHandler | undefined;
}

export async function buildApp(
  context: Context,
  { logStream, onRoute }: AppOptions = {},
): Promise<FastifyInstance> {
  const { settings } = context;
  const app = Fastify({
    ...loggingOptions(settings, logStream),
    trustProxy: settings.trustProxy ?? false,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    routerOptions: { maxParamLength: 500 },
    frameworkErrors: replyWithError,
    return503OnClosing: false,
  });
  if (onRoute) app.addHook("onRoute", onRoute);
  applyZodSchemas(app);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler((_, reply) => reply.send(notFound()));

  // Some HTTP clients name a content type even when they send no body.
  app.addHook("onRequest", ({ headers }, _, done) => {
    const isEmpty = !headers["transfer-encoding"] && !Number(headers["content-length"]);
    if (isEmpty) delete headers["content-type"];
    done();
  });
  sendSecurityHeaders(app);
  reportUntrustedProxy(app);
  sendServerTime(app, context.now);
  requireAuthentication(app, context);
  holdStaffDuringImports(app, context);
  boundBytesInFlight(app);
  boundJsonBodies(app);
  await app.register(rateLimit, {
    max: settings.requestsPerMinute,
    timeWindow: 60_000,
    cache: 20_000,
    keyGenerator: (request) => (request.user ?? request.admin)?.id ?? request.ip,
    errorResponseBuilder: () => new ApiError(429, "too_many_requests", "Too many requests"),
  });
  await app.register(compress, {
    threshold: 8 * 1024,
    // Up to this size, compressing at once costs less than setting up a stream does.
    syncThreshold: 128 * 1024,
    encodings: ["br", "gzip"],
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } },
    globalDecompression: false,
  });
  await describeRoutes(app);
  serveHealth(app, context);
  for (const routes of ROUTES) await app.register(routes, { context });
  await attachLiveLink(app, context);
  return app;
}
