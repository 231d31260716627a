import { STATUS_CODES } from "node:http";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { DISK_FAULT_MESSAGES, diskFaultOf } from "../db/faults";
import { isLocked } from "../db/sqlite-file";
import { ApiError, busy } from "./errors";

const MAX_MESSAGE_LENGTH = 500;

function toApiError(error: FastifyError): ApiError | undefined {
  if (error instanceof ApiError) return error;
  const { statusCode = 500 } = error;
  if (statusCode < 400 || statusCode >= 500) return undefined;
  const code = (STATUS_CODES[statusCode] ?? "refused").toLowerCase().replaceAll(" ", "_");
  return new ApiError(statusCode, code, error.message.slice(0, MAX_MESSAGE_LENGTH));
}

/** The server's own failure, which is logged. */
function toServerError(error: FastifyError): ApiError {
  const fault = diskFaultOf(error);
  if (fault) return new ApiError(503, "unavailable", DISK_FAULT_MESSAGES[fault], 10);
  if (isLocked(error)) return busy(5);
  return new ApiError(500, "server_error", "Something went wrong on the server");
}

export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const refusal = toApiError(error);
  if (!refusal) request.log.error({ err: error }, "request failed");
  const { statusCode, code, message, retryAfterSeconds } = refusal ?? toServerError(error);
  if (retryAfterSeconds !== undefined) reply.header("retry-after", retryAfterSeconds);
  void reply.code(statusCode).type("application/json").send(JSON.stringify({ code, message }));
}
