import { createHash, randomUUID } from "node:crypto";
import { createReadStream } from "node:fs";
import { readdir, rename, rm, stat, writeFile } from "node:fs/promises";
import { basename, dirname, join } from "node:path";

/** Its message tells the user what went wrong. */
export class DownloadFailed extends Error {}

export interface PublishedFile {
  url: string;
  bytes: number;
  sha256: string;
}

export interface DownloadOptions {
  /** How long the other end may stay silent, at first or later on. */
  patienceMs: number;
  onProgress?: ((bytesSoFar: number) => void) | undefined;
  signal?: AbortSignal;
}

const ABANDONED_AFTER_MS = 3_600_000;

export async function isWhole(path: string, { sha256 }: PublishedFile): Promise<boolean> {
  if (!(await stat(path).catch(() => undefined))) return false;
  const hash = createHash("sha256");
  for await (const chunk of createReadStream(path)) hash.update(chunk);
  return hash.digest("hex") === sha256;
}

/** What a process that was killed while writing left behind. */
async function removeAbandonedParts(path: string): Promise<void> {
  for (const name of await readdir(dirname(path))) {
    if (!name.startsWith(`${basename(path)}.`) || !name.endsWith(".part")) continue;
    const part = join(dirname(path), name);
    const { mtimeMs = Infinity } = (await stat(part).catch(() => undefined)) ?? {};
    if (mtimeMs < Date.now() - ABANDONED_AFTER_MS) await rm(part, { force: true });
  }
}

/** The file appears only when all of it is on disk. */
export async function writeWhole(path: string, content: Uint8Array | AsyncIterable<Uint8Array>) {
  await removeAbandonedParts(path);
  const part = `${path}.${randomUUID()}.part`;
  try {
    await writeFile(part, content, { flush: true });
    await rename(part, path);
  } finally {
    await rm(part, { force: true });
  }
}

/** The file's bytes. It throws after the last of them if they are not the published ones. */
export async function* download(file: PublishedFile, options: DownloadOptions) {
  const { host } = new URL(file.url);
  const silence = new AbortController();
  const timer = setTimeout(() => silence.abort(), options.patienceMs);
  const hash = createHash("sha256");
  let received = 0;
  try {
    const signal = AbortSignal.any([silence.signal, options.signal ?? silence.signal]);
    const reply = await fetch(file.url, { signal });
    if (!reply.ok || !reply.body) throw new DownloadFailed(`${host} answered ${reply.status}`);
    for await (const chunk of reply.body as AsyncIterable<Uint8Array>) {
      timer.refresh();
      hash.update(chunk);
      received += chunk.length;
      if (received > file.bytes) break;
      options.onProgress?.(received);
      yield chunk;
    }
  } catch (error) {
    if (error instanceof DownloadFailed) throw error;
    if (options.signal?.aborted) throw new DownloadFailed("it was stopped");
    const fault = received > 0 ? `the link to ${host} broke` : `${host} can't be reached`;
    throw new DownloadFailed(fault, { cause: error });
  } finally {
    clearTimeout(timer);
    silence.abort();
  }
  if (hash.digest("hex") !== file.sha256) {
    throw new DownloadFailed(`the file from ${host} does not match its checksum`);
  }
}
