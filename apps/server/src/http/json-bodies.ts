import type { FastifyInstance } from "fastify";
import { ApiError } from "./errors";

/** A full batch of attempts is four deep, and has about 10,000 values. */
export const JSON_LIMITS = { depth: 16, values: 50_000 };

const [QUOTE, BACKSLASH, COMMA, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] =
  Buffer.from('"\\,[]{}');

/** Parsed, a few megabytes of brackets take hundreds, so the shape is measured first. */
function isWithinLimits(json: Buffer): boolean {
  let depth = 0;
  let values = 0;
  let isInText = false;
  for (let at = 0; at < json.length; at++) {
    const byte = json[at];
    if (byte === QUOTE) isInText = !isInText;
    else if (isInText) at += byte === BACKSLASH ? 1 : 0;
    else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) depth -= 1;
    else if (byte === COMMA || byte === OPEN_LIST || byte === OPEN_OBJECT) {
      depth += byte === COMMA ? 0 : 1;
      if (++values > JSON_LIMITS.values || depth > JSON_LIMITS.depth) return false;
    }
  }
  return true;
}

export function boundJsonBodies(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser<Buffer>(
    "application/json",
    { parseAs: "buffer" },
    (request, json, done) => {
      if (isWithinLimits(json)) return void parse(request, json.toString(), done);
      const { depth, values } = JSON_LIMITS;
      const message = `The body is over ${depth} deep, or has over ${values} values`;
      done(new ApiError(400, "bad_request", message));
    },
  );
}
