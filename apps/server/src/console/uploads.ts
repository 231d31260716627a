import { createWriteStream } from "node:fs";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";
import { groupBy } from "@english-homework/core";
import type { SavedFile } from "@english-homework/core/endpoints";
import type { FastifyReply, FastifyRequest } from "fastify";
import { MEGABYTE } from "../admin/spreadsheets/limits";
import { diskFaultOf } from "../db/faults";
import { ApiError, badRequest } from "../http/errors";

const MAX_FORM_BYTES = 500 * MEGABYTE;
export const FORM_LIMITS = { files: 5000, fields: 20, parts: 5020, fieldSize: MEGABYTE };

const tooLarge = () =>
  new ApiError(413, "upload_too_large", `Send at most ${MAX_FORM_BYTES / MEGABYTE} MB at a time`);

const ends = new WeakMap<FastifyReply, AbortSignal>();

/** Aborts once the reply is sent, or nobody is left to take it. */
export function endOf(reply: FastifyReply): AbortSignal {
  const known = ends.get(reply);
  if (known) return known;
  const end = new AbortController();
  reply.raw.once("close", () => end.abort());
  ends.set(reply, end.signal);
  return end.signal;
}

/**
 * The options of a route that takes files. They wait on disk until the reply is sent. Each is kept
 * to one byte past its limit, which is enough for its operation to refuse it in its own words.
 */
export function savingFiles(maxFileBytes: number) {
  async function preValidation(request: FastifyRequest, reply: FastifyReply): Promise<void> {
    if (Number(request.headers["content-length"]) > MAX_FORM_BYTES) throw tooLarge();
    const made = mkdtemp(join(tmpdir(), "english-homework-upload-"));
    endOf(reply).addEventListener("abort", () => {
      made
        .then((folder) => rm(folder, { recursive: true, force: true, maxRetries: 3 }))
        .catch((error: unknown) => request.log.error(error, "An upload could not be removed"));
    });
    const parts = await saveParts(request, await made, maxFileBytes).catch((error: Error) => {
      if (error instanceof ApiError || diskFaultOf(error)) throw error;
      throw badRequest("Send a complete multipart form");
    });
    const fields = [...groupBy(parts, ({ field }) => field)].map(([field, all]) => {
      const values = all.map(({ value }) => value);
      return [field, values.length === 1 ? values[0] : values];
    });
    request.body = Object.fromEntries(fields);
  }
  return { bodyLimit: MAX_FORM_BYTES, preValidation, compress: false as const };
}

async function saveParts(request: FastifyRequest, folder: string, maxFileBytes: number) {
  const parts: { field: string; value: unknown }[] = [];
  const options = { limits: { fileSize: maxFileBytes + 1 }, throwFileSizeLimit: false };
  let bytes = 0;
  for await (const part of request.parts(options)) {
    if (part.type === "field") {
      if (part.valueTruncated || typeof part.value !== "string") throw badRequest("Bad field");
      parts.push({ field: part.fieldname, value: part.value });
      continue;
    }
    const path = join(folder, String(parts.length));
    const saved = createWriteStream(path, { mode: 0o600 });
    await pipeline(part.file, saved);
    if ((bytes += saved.bytesWritten) > MAX_FORM_BYTES) throw tooLarge();
    parts.push({ field: part.fieldname, value: { name: part.filename ?? "", path } });
  }
  return parts;
}

export async function readSaved({ name, path }: SavedFile) {
  return { name, bytes: await readFile(path) };
}
