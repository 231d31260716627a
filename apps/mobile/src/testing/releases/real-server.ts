import axios, { type InternalAxiosRequestConfig } from "axios";
import { File } from "expo-file-system";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { request } from "node:http";
import { resolve } from "node:path";
import { buffer } from "node:stream/consumers";
import { Reply, server } from "../stand-in-server";

export const repositoryPath = (...parts: string[]) =>
  resolve(__dirname, "../../../../..", ...parts);

const BOUNDARY = "phone-form-boundary";

/** As the phone's networking layer writes a form: files come from their `uri`. */
function encodeForm(form: ReturnType<typeof JSON.parse>): Buffer {
  const pieces = form
    .getParts()
    .flatMap(({ headers, uri, string }) => [
      `--${BOUNDARY}\r\n`,
      ...Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`),
      "\r\n",
      uri ? new File(uri).bytesSync() : string,
      "\r\n",
    ]);
  return Buffer.concat([...pieces, `--${BOUNDARY}--\r\n`].map((piece) => Buffer.from(piece)));
}

async function relay(baseURL: string, config: InternalAxiosRequestConfig) {
  const isForm = config.data instanceof FormData;
  if (isForm) config.headers.setContentType(`multipart/form-data; boundary=${BOUNDARY}`);
  const path = config.url?.replace(/^https?:\/\/[^/]+/, "");
  const sent = request(axios.getUri({ baseURL, url: path, params: config.params }), {
    method: config.method,
    headers: config.headers.toJSON(),
    agent: false,
  });
  const [reply] = await once(sent.end(isForm ? encodeForm(config.data) : config.data), "response");
  const bytes = await buffer(reply);
  const body =
    config.responseType === "arraybuffer" ? Uint8Array.from(bytes).buffer : String(bytes);
  return new Reply(reply.statusCode, body, reply.headers);
}

/** Sends the app's requests to a real server. The live link stays down. */
export function relayTo(url: string) {
  server.relay = (_, config) => relay(url, config);
}

/** The real server, in a process of its own, on a copy of a release's data folder. */
export async function serveRelease(release: string) {
  const script = "apps/server/test/support/serve-release.ts";
  const child = spawn(process.execPath, ["--import", "tsx", script, release], {
    cwd: repositoryPath(),
    stdio: ["pipe", "pipe", "inherit"],
  });
  const exited = once(child, "exit");
  const [url] = await Promise.race([once(child.stdout, "data"), exited]);
  if (child.exitCode !== null) throw new Error(`The server could not open release ${release}`);
  return {
    url: String(url).trim(),
    async stop() {
      child.stdin.end();
      await exited;
    },
  };
}
