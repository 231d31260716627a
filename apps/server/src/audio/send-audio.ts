import type { FastifyReply } from "fastify";
import parseRange from "range-parser";
import { ApiError, notFound } from "../http/errors";
import type { FileStore } from "../storage/file-store";
import { CONTENT_TYPES, extensionOf } from "./playable-formats";

const UNSATISFIABLE = -1;

/** Streams a stored file. Apple's players give up on a server that does not answer `Range`. */
export async function sendAudio(reply: FastifyReply, files: FileStore, key: string) {
  const size = await files.size(key);
  if (size === null) throw notFound();

  const ranges = parseRange(size, reply.request.headers.range ?? "", { combine: true });
  if (ranges === UNSATISFIABLE) {
    reply.header("content-range", `bytes */${size}`);
    throw new ApiError(416, "bad_range", "The range is outside the file");
  }
  // As HTTP allows, a malformed range or several at once get the whole file.
  const isOneRange = Array.isArray(ranges) && ranges.type === "bytes" && ranges.length === 1;
  const range = isOneRange ? ranges[0] : undefined;

  const stream = await files.read(key, range);
  if (range) reply.code(206).header("content-range", `bytes ${range.start}-${range.end}/${size}`);
  return reply
    .type(CONTENT_TYPES[extensionOf(key)])
    .header("content-length", range ? range.end - range.start + 1 : size)
    .header("accept-ranges", "bytes")
    .send(stream);
}
