import type { ApiErrorBody } from "@english-homework/core";
import axios, { isAxiosError, type AxiosRequestConfig, type AxiosResponse } from "axios";
import axiosRetry, { isIdempotentRequestError } from "axios-retry";
import { REQUEST_TIMEOUT_MS } from "@/constants/timing";
import { noteServerAnswered, noteServerUnreachable, probeServer } from "../connectivity";
import { serverUrl } from "../server-address";
import { ApiError } from "./api-error";

const RETRY_STEP_MS = 150;

const http = axios.create({
  baseURL: serverUrl,
  timeout: REQUEST_TIMEOUT_MS,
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

/** Our API never answers with a page: that is a Wi-Fi login page or a proxy standing in for it. */
const isPage = (reply: AxiosResponse) =>
  reply.status !== 413 && String(reply.headers["content-type"]).startsWith("text/html");

/** Sends one request as nobody in particular. It fails with an ApiError. */
export async function send<T>(config: AxiosRequestConfig): Promise<AxiosResponse<T>> {
  const reply = await http
    .request<T>({ ...config, validateStatus: null })
    .catch((error: unknown) => {
      if (!isAxiosError(error)) throw error;
      if (error.code === "ERR_CANCELED") throw new ApiError("dropped");
      if (error.code !== "ETIMEDOUT") return null;
      void probeServer();
      throw new ApiError("timeout");
    });
  if (!reply || isPage(reply)) {
    noteServerUnreachable();
    throw new ApiError("offline");
  }
  noteServerAnswered();
  if (reply.status >= 400) throw classifyReply(reply as AxiosResponse);
  return reply;
}
