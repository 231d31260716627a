import type { AxiosRequestConfig, AxiosResponse } from "axios";
import type { AccessToken } from "@/services/session/access-token";
import { ApiError } from "./api-error";
import { send } from "./http";

type Options = Pick<AxiosRequestConfig, "params" | "timeout">;

/** One user's way to the server. Every call fails with an ApiError. */
export interface Api {
  get<T>(path: string, options?: Options): Promise<T>;
  /** `body` is JSON, or FormData for an upload. */
  post<T>(path: string, body?: unknown, options?: Options): Promise<T>;
  patch<T>(path: string, body?: unknown, options?: Options): Promise<T>;
  delete<T>(path: string, options?: Options): Promise<T>;
  download(
    path: string,
    options?: Options,
  ): Promise<{ bytes: Uint8Array<ArrayBuffer>; contentType: string }>;
}

const isUnauthorised = (error: unknown) => error instanceof ApiError && error.status === 401;

/** Once `closed` aborts, nothing more is sent and no reply gets through. */
export function createApi(token: AccessToken, closed: AbortSignal): Api {
  async function sendWith<T>(accessToken: string, config: AxiosRequestConfig) {
    const headers = { Authorization: `Bearer ${accessToken}` };
    return send<T>({ ...config, headers, signal: closed }).finally(() => {
      if (closed.aborted) throw new ApiError("dropped");
    });
  }

  async function request<T>(config: AxiosRequestConfig): Promise<AxiosResponse<T>> {
    const tried = token.current();
    try {
      return await sendWith<T>(tried, config);
    } catch (error) {
      if (!isUnauthorised(error)) throw error;
    }
    await token.renew(tried);
    return sendWith<T>(token.current(), config).catch((error: unknown) => {
      // The request itself was never judged, so a queue must not give up on it.
      throw isUnauthorised(error) ? new ApiError("retryable", { status: 401 }) : error;
    });
  }

  const json = async <T>(config: AxiosRequestConfig) => (await request<T>(config)).data;
  return {
    get: (url, options) => json({ ...options, url }),
    post: (url, data = {}, options) => json({ ...options, method: "POST", url, data }),
    patch: (url, data = {}, options) => json({ ...options, method: "PATCH", url, data }),
    delete: (url, options) => json({ ...options, method: "DELETE", url }),
    async download(url, options) {
      const reply = await request<ArrayBuffer>({ ...options, url, responseType: "arraybuffer" });
      return {
        bytes: new Uint8Array(reply.data),
        contentType: String(reply.headers["content-type"]),
      };
    },
  };
}
