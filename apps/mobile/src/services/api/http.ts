import {
  requestOf,
  SERVER_TIME_HEADER,
  type ApiErrorBody,
  type CallArguments,
  type ReplyOf,
  type Route,
  type RouteInput,
} from "@english-homework/core";
import axios, { isAxiosError, type AxiosRequestConfig, type AxiosResponse } from "axios";
import axiosRetry, { isIdempotentRequestError } from "axios-retry";
import { REQUEST_TIMEOUT_MS } from "@/constants/timing";
import { noteServerTime, serverNow } from "@/services/clock";
import {
  isPage,
  noteServerAnswered,
  noteServerUnreachable,
  probeServer,
} from "@/services/connectivity";
import { serverUrl } from "@/services/server-address";
import { ApiError } from "./api-error";

const RETRY_STEP_MS = 150;

const http = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  // We use no cookies. Left on, each request first waits for the browser to look one up.
  withXSRFToken: false,
  transitional: { clarifyTimeoutError: true },
});

// The retries share the one timeout.
axiosRetry(http, {
  retries: 2,
  retryDelay: (retry) => retry * RETRY_STEP_MS,
  retryCondition: (error) => error.code === "ERR_NETWORK" && isIdempotentRequestError(error),
});

function classifyReply({
  status,
  data,
  headers,
}: AxiosResponse<Partial<ApiErrorBody> | undefined>) {
  const retryAfterMs = Number(headers["retry-after"]) * 1000 || undefined;
  const details = { status, code: data?.code, message: data?.message, retryAfterMs };
  if (status === 403 || status === 404) return new ApiError("noAccess", details);
  const passing = status === 408 || status === 429 || status >= 500;
  return new ApiError(passing ? "retryable" : "refused", details);
}

/** Sends one request as nobody in particular. It fails with an ApiError. */
export async function send<T>(config: AxiosRequestConfig): Promise<AxiosResponse<T>> {
  const askedAt = serverNow();
  const deadline = Date.now() + (config.timeout ?? REQUEST_TIMEOUT_MS);
  const reply = await http
    .request<T>({ ...config, baseURL: serverUrl(), validateStatus: null })
    .catch((error: unknown) => {
      if (!isAxiosError(error)) throw error;
      if (error.code === "ERR_CANCELED") throw new ApiError("dropped");
      // Android reports a call that ran out of time as a network error.
      if (error.code !== "ETIMEDOUT" && Date.now() < deadline) return null;
      void probeServer();
      throw new ApiError("timeout");
    });
  if (!reply || isPage(reply)) {
    // A weak link can break every upload while all else gets through. That is not being offline.
    if (config.method === "POST") void probeServer();
    else noteServerUnreachable();
    throw new ApiError("offline");
  }
  // A reply that may have come from a cache carries an old time.
  const time = Date.parse(String(reply.headers[SERVER_TIME_HEADER]));
  if (time && reply.headers["cache-control"] === "no-store") noteServerTime(time, askedAt);
  noteServerAnswered();
  if (reply.status >= 400) throw classifyReply(reply as AxiosResponse);
  return reply;
}

/** Calls a route that needs no sign-in. */
export async function callPublic<R extends Route>(
  route: R,
  ...[input]: CallArguments<R, Pick<AxiosRequestConfig, "signal" | "timeout">>
): Promise<ReplyOf<R>> {
  const config = {
    ...requestOf(route, input as RouteInput),
    signal: input?.signal,
    timeout: input?.timeout,
  };
  return (await send<ReplyOf<R>>(config)).data;
}
