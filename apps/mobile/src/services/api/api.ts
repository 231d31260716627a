import {
  requestOf,
  type CallArguments,
  type ReplyOf,
  type Route,
  type RouteInput,
} from "@english-homework/core";
import type { AxiosRequestConfig, AxiosResponse } from "axios";
import { afterFirstScreen } from "@/services/first-screen";
import type { AccessToken } from "@/services/session/access-token";
import { ACCOUNT_ERASED, ApiError } from "./api-error";
import { send } from "./http";

type Options = Pick<AxiosRequestConfig, "timeout">;

/** One user's way to the server. Every call fails with an ApiError. */
export interface Api {
  call<R extends Route>(route: R, ...input: CallArguments<R, Options>): Promise<ReplyOf<R>>;
  download(path: string): Promise<{ bytes: Uint8Array<ArrayBuffer>; contentType: string }>;
}

/** The refresh that follows either renews the token or ends the sign-in. */
const isUnauthorised = (error: unknown) =>
  error instanceof ApiError && (error.status === 401 || error.code === ACCOUNT_ERASED);

/** Once `closed` aborts, nothing more is sent and no reply gets through. */
export function createApi(token: AccessToken, closed: AbortSignal): Api {
  async function sendWith<T>(accessToken: string, config: AxiosRequestConfig) {
    const headers = { Authorization: `Bearer ${accessToken}` };
    return afterFirstScreen(() => send<T>({ ...config, headers, signal: closed })).finally(() => {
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

  return {
    async call<R extends Route>(route: R, input: RouteInput & Options = {}) {
      const config = { ...requestOf(route, input), timeout: input.timeout };
      return (await request<ReplyOf<R>>(config)).data;
    },
    async download(url) {
      const reply = await request<ArrayBuffer>({ url, responseType: "arraybuffer" });
      return {
        bytes: new Uint8Array(reply.data),
        contentType: String(reply.headers["content-type"]),
      };
    },
  };
}
