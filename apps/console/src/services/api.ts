import {
  requestOf,
  type CallArguments,
  type ReplyOf,
  type Route,
  type RouteInput,
} from "@english-homework/core";
import { QueryClient } from "@tanstack/react-query";
import axios, { isAxiosError, type AxiosRequestConfig } from "axios";
import { useSession } from "./session";

export type ConsoleRoute = Extract<Route, `${string} /admin/api/${string}`>;
type Options = Pick<AxiosRequestConfig, "signal" | "timeout" | "onUploadProgress">;

/** For what `call` can't type, such as audio. */
export const http = axios.create({ timeout: 60_000 });

http.interceptors.request.use((request) => {
  const { accessToken } = useSession.getState();
  if (accessToken) request.headers.setAuthorization(`Bearer ${accessToken}`);
  return request;
});

http.interceptors.response.use(undefined, (error: unknown) => {
  if (refusalOf(error)?.code === "unauthorised") useSession.setState({ accessToken: null });
  throw error;
});

export async function call<R extends ConsoleRoute>(
  route: R,
  ...[given]: CallArguments<R, Options>
): Promise<ReplyOf<R>> {
  const input = (given ?? {}) as RouteInput & Options;
  const { signal, timeout, onUploadProgress } = input;
  const reply = await http.request({
    ...requestOf(route, input),
    signal,
    timeout,
    onUploadProgress,
  });
  return reply.data;
}

export interface Refusal {
  code: string;
  particulars?: Record<string, unknown>;
}

/** The server's reply to a failed call. There is none when it couldn't be reached. */
export function refusalOf(error: unknown): Refusal | undefined {
  return isAxiosError<Refusal>(error) && error.response?.data?.code
    ? error.response.data
    : undefined;
}

export const queryClient = new QueryClient({
  defaultOptions: {
    // The server is often on the academy's own network, whatever the browser thinks of the internet.
    queries: { networkMode: "always", retry: (tries, error) => tries < 1 && !refusalOf(error) },
    mutations: { networkMode: "always" },
  },
});

useSession.subscribe(({ accessToken }, before) => {
  if (accessToken !== before.accessToken) queryClient.clear();
});
