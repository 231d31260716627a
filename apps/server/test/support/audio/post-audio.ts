import { formOf, headersFor } from "../http";

/** Posts a multipart form over real HTTP, under a name and type that say nothing of the content. */
export function postAudio(
  url: string,
  as: { accessToken: string },
  fields: Record<string, string | number>,
  audio?: Uint8Array,
  signal?: AbortSignal,
): Promise<Response> {
  return fetch(url, {
    method: "POST",
    signal,
    body: formOf({ ...fields, audio }),
    headers: headersFor(as),
  });
}
