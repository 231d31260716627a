import { PROGRESS_TYPE, requestOf, type ReplyOf } from "@english-homework/core";
import { AxiosError } from "axios";
import { http, type ConsoleRoute } from "./api";

export type FormFields = Record<string, string | number | boolean | File | File[] | undefined>;

/** How far the sending is, and then the server's work, from 0 to 1. */
export interface Progress {
  stage: "sending" | "working";
  share: number;
}

export interface Watcher {
  signal?: AbortSignal;
  onProgress?(progress: Progress): void;
}

/** Lines of progress come first, and the last line is the reply. */
const lastLineOf = (text: string) => text.slice(text.trimEnd().lastIndexOf("\n") + 1);

function parsed(text: string): unknown {
  try {
    return JSON.parse(lastLineOf(text));
  } catch {
    // A proxy's error page, or a reply that was cut short.
    return undefined;
  }
}

/** Sends files to one of the server's slow routes. It fails as `call` does. */
export async function upload<R extends ConsoleRoute>(
  route: R,
  { params, form }: { params?: Record<string, string>; form: FormFields },
  { signal, onProgress }: Watcher = {},
): Promise<ReplyOf<R>> {
  const data = new FormData();
  for (const [name, values] of Object.entries(form)) {
    for (const value of [values ?? []].flat()) {
      if (value !== "") data.append(name, value instanceof File ? value : String(value));
    }
  }
  const response = await http.request<{ status?: number; body: ReplyOf<R> } | undefined>({
    ...requestOf(route, { params }),
    data,
    signal,
    timeout: 0,
    headers: { accept: PROGRESS_TYPE },
    responseType: "text",
    transformResponse: parsed,
    onUploadProgress: ({ progress = 0 }) => onProgress?.({ stage: "sending", share: progress }),
    onDownloadProgress({ event }) {
      const share = Number(lastLineOf(event.target.responseText));
      if (share >= 0) onProgress?.({ stage: "working", share });
    },
  });
  if (response.data?.status === 200) return response.data.body;
  const refused = { ...response, data: response.data?.body };
  throw new AxiosError("Refused", undefined, response.config, undefined, refused);
}
