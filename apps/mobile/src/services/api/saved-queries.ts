import {
  dehydrate,
  hydrate,
  type DehydratedState,
  type InfiniteData,
  type Query,
} from "@tanstack/react-query";
import type { Feature } from "@/services/session/user-session";

const KEY = "cache/queries";
/** Raise it when the reply of a saved query changes shape. */
const VERSION = 1;

const isSaved = (query: Query) => Boolean(query.meta?.saved) && query.state.data !== undefined;

const firstPage = (data: Partial<InfiniteData<unknown>>) =>
  data.pages ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams?.slice(0, 1) } : data;

/** Keeps the queries that are marked `saved` on the device, and puts them back at the next start. */
export const savedQueriesFeature: Feature = {
  async start({ queries, storage, closed, onClose }) {
    const copy = await storage
      .get<{ version: number; state: DehydratedState }>(KEY)
      .catch(() => undefined);
    if (copy?.version === VERSION && !closed.aborted) hydrate(queries, copy.state);
    onClose(
      queries.getQueryCache().subscribe(({ type, query }) => {
        if (type !== "updated" || !query.meta?.saved || query.state.fetchStatus !== "idle") return;
        const state = dehydrate(queries, {
          shouldDehydrateQuery: isSaved,
          serializeData: firstPage,
        });
        storage.set(KEY, { version: VERSION, state }).catch(console.warn);
      }),
    );
  },
};
