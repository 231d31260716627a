import { LogController, type FastifyError, type FastifyReply, type FastifyRequest } from "fastify";
import type { Settings } from "../settings";

export interface LogStream {
  write(line: string): void;
}

/** Names a request by its route's pattern. An address can hold a signed link, so none is logged. */
class RouteLog extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(err: Error | null | undefined, req: FastifyRequest, res: FastifyReply) {
    const fields = {
      method: req.method,
      route: req.routeOptions.url,
      status: res.statusCode,
      ms: Math.round(res.elapsedTime * 10) / 10,
      userId: (req.user ?? req.admin)?.id,
      err: err ?? undefined,
    };
    res.log.info(fields, "request");
  }

  override headersAlreadySent(_: Error, request: FastifyRequest): void {
    request.log.warn({ route: request.routeOptions.url }, "reply was already sent");
  }
}

export function loggingOptions({ logLevel }: Settings, stream?: LogStream) {
  const serializers = {
    req: (request: FastifyRequest) => ({ method: request.method }),
    // A database error's other fields quote the row that it refused.
    err: ({ name, code, message, stack = "" }: FastifyError) => ({
      type: name,
      code,
      message,
      stack,
    }),
  };
  return { logger: { level: logLevel, stream, serializers }, logController: new RouteLog() };
}
