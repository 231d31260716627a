import { MAX_AUDIO_BYTES } from "@english-homework/core";
import type { FastifyRequest } from "fastify";
import { ApiError, badRequest } from "../http/errors";

export const UPLOAD_LIMITS = { fileSize: MAX_AUDIO_BYTES, files: 1, fields: 10, fieldSize: 1024 };
/** Room for the fields and the multipart framing around the file. */
const MAX_FORM_BYTES = MAX_AUDIO_BYTES + 64 * 1024;

const tooLarge = () =>
  new ApiError(413, "audio_too_large", `The audio is over ${MAX_AUDIO_BYTES / 2 ** 20} MB`);

/** Makes the form the request's body. The file stays in memory. */
async function readUpload(request: FastifyRequest): Promise<void> {
  if (Number(request.headers["content-length"]) > MAX_FORM_BYTES) throw tooLarge();
  const entries: [string, unknown][] = [];
  try {
    for await (const part of request.parts()) {
      entries.push([part.fieldname, part.type === "file" ? await part.toBuffer() : part.value]);
    }
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) throw tooLarge();
    throw badRequest("Send a complete multipart form with one audio file");
  }
  request.body = Object.fromEntries(entries);
}

/** The options of a route that takes audio. */
export const AUDIO_UPLOAD = { bodyLimit: MAX_FORM_BYTES, preValidation: readUpload };
