import type { ServerEvents } from "@english-homework/core";
import { partialMatchKey, QueryCache, QueryClient, type Query } from "@tanstack/react-query";
import { throttle } from "throttle-debounce";
import type { LiveLink } from "@/services/session/live-link";
import { toApiError } from "./api-error";

/** The first event refetches at once. Those that follow it closely share one refetch this often. */
const REFETCH_MS = 1000;
const RETRY_MS = 10_000;
/** These events are rare and can touch anything, so they make every query stale. */
const BROAD_EVENTS: (keyof ServerEvents)[] = ["classes:changed", "homework:changed"];

/** Picks out live events by their name, or by ids that they carry. */
export type EventPattern = Partial<
  { event: keyof ServerEvents } & Record<
    "classId" | "studentId" | "assignmentId" | "activityType",
    string
  >
>;

export type QueryOptions = {
  /** The events that make the query out of date. */
  staleOn?: EventPattern;
  /** Whether it is saved on the device, to show after a start with no network. */
  saved?: boolean;
};

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: QueryOptions;
  }
}

/** One user's fetched data. Live events make it stale, and what is on screen is then fetched again. */
export function createQueryCache(live: LiveLink, closed: AbortSignal): QueryClient {
  const cache = new QueryCache({
    onError(error, query) {
      if (toApiError(error).kind === "noAccess") query.setState({ data: undefined });
    },
  });
  const client = new QueryClient({
    queryCache: cache,
    defaultOptions: {
      queries: {
        // Online means that our server answers, which only a request can tell.
        networkMode: "always",
        retry: false,
        // What was last seen is worth showing offline, and all of it goes when the session closes.
        gcTime: Infinity,
        refetchInterval: ({ state: { error } }) =>
          error !== null && toApiError(error).kind === "retryable" && RETRY_MS,
      },
    },
  });

  const outdated = new Set<Query>();

  // A fetch under way is left to finish first. Cancelling it would starve a slow link in a busy class.
  const refetchOutdated = throttle(REFETCH_MS, () => {
    const idle = [...outdated].filter((query) => query.state.fetchStatus === "idle");
    idle.forEach((query) => outdated.delete(query));
    void client.invalidateQueries({ predicate: (query) => idle.includes(query) });
  });

  function outdate(queries: Query[]) {
    queries.forEach((query) => outdated.add(query));
    if (queries.length > 0) refetchOutdated();
  }

  cache.subscribe(({ type, query }) => {
    if (type === "removed") outdated.delete(query);
    else if (outdated.has(query) && query.state.fetchStatus === "idle") refetchOutdated();
  });
  live.onCatchUp(() => outdate(cache.getAll()));
  live.onAnyEvent((event, payload) => {
    const concerns = ({ meta }: Query) =>
      meta?.staleOn !== undefined && partialMatchKey([{ event, ...payload }], [meta.staleOn]);
    outdate(BROAD_EVENTS.includes(event) ? cache.getAll() : cache.getAll().filter(concerns));
  });
  closed.addEventListener("abort", () => {
    refetchOutdated.cancel();
    client.clear();
  });
  return client;
}
