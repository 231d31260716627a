import type { CallArguments, ReplyOf, Route } from "@english-homework/core";
import { useIsFocused } from "@react-navigation/native";
import { useQuery, type QueryKey } from "@tanstack/react-query";
import type { Api } from "@/services/api/api";
import { toApiError, type ApiError } from "@/services/api/api-error";
import type { QueryOptions } from "@/services/api/query-cache";
import { useRefresh } from "./use-refresh";
import { useSession } from "./use-session";

export type ReadRoute = Extract<Route, `GET ${string}`>;
/** `api.call` for a hook that has checked the input already. TypeScript cannot follow it through. */
export type Read<R extends Route> = (route: R, input: unknown) => Promise<ReplyOf<R>>;

export interface Fetched<T> {
  /** Survives a failed refetch, unless that says No access. */
  data: T | undefined;
  error: ApiError | undefined;
  /** True while a `refresh` runs. */
  refreshing: boolean;
  /** For a pull, or a press on Refresh or Retry. */
  refresh: () => void;
}

/** A query's result, in the form that `FetchedView` and `Screen` take. */
export function useAsFetched<T>(query: {
  data: T | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}): Fetched<T> {
  const { data, error, refetch } = query;
  return { data, error: error ? toApiError(error) : undefined, ...useRefresh(refetch) };
}

/** Whatever `load` gives, cached under `key`. It is loaded again each time that its screen comes into view. */
export function useFetched<T>(
  key: QueryKey,
  load: () => Promise<T>,
  meta?: QueryOptions,
): Fetched<T> {
  const options = { queryKey: key, queryFn: load, meta, subscribed: useIsFocused() };
  return useAsFetched(useQuery(options, useSession().queries));
}

/** A route's place in the cache and how to fill it, for use with TanStack Query's own calls. */
export function apiQuery<R extends ReadRoute>(api: Api, route: R, ...[input]: CallArguments<R>) {
  return { queryKey: [route, input], queryFn: () => (api.call as Read<R>)(route, input) };
}

/** A route's reply, kept current while its screen is in view. */
export function useApi<R extends ReadRoute>(
  route: R,
  ...input: CallArguments<R, QueryOptions>
): Fetched<ReplyOf<R>> {
  const { queryKey, queryFn } = apiQuery(useSession().api, route, ...(input as CallArguments<R>));
  return useFetched(queryKey, queryFn, input[0]);
}
