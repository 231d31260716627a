import {
  DEFAULT_PAGE_SIZE,
  type InputOf,
  type ReplyOf,
  type RouteInput,
} from "@english-homework/core";
import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import type { QueryOptions } from "@/services/api/query-cache";
import { useAsFetched, type Fetched, type Read, type ReadRoute } from "./use-fetched";
import { useSession } from "./use-session";

interface Listed {
  id: string;
}

type Paging<Reply, Item> = QueryOptions & {
  pageSize?: number;
  /** Picks out the list, where the reply holds more than that. */
  listOf?: (reply: Reply) => Item[];
  /** Ends the list early. */
  isEnough?: (items: Item[]) => boolean;
};

type ItemOf<Reply> = Reply extends (infer Item extends Listed)[] ? Item : never;

export interface Pages<Item, Reply = unknown> {
  items: Item[];
  /** The first page's reply, for what it holds beside the list. */
  first: Reply;
}

export interface More {
  load: () => void;
  loading: boolean;
}

export interface FetchedPages<Item, Reply = unknown> extends Fetched<Pages<Item, Reply>> {
  /** Set while the list goes on. */
  more: More | undefined;
}

/** A route that pages by `limit` and `before`, kept current while its screen is in view. */
export function useApiPages<R extends ReadRoute, Item extends Listed = ItemOf<ReplyOf<R>>>(
  route: R,
  {
    pageSize = DEFAULT_PAGE_SIZE,
    listOf,
    isEnough,
    ...input
  }: InputOf<R> & Paging<ReplyOf<R>, Item>,
): FetchedPages<Item, ReplyOf<R>> {
  const { api, queries } = useSession();
  const itemsOf = (reply: ReplyOf<R>) => listOf?.(reply) ?? (reply as Item[]);
  const joined = (pages: ReplyOf<R>[]) => pages.flatMap((page) => itemsOf(page).slice(0, pageSize));

  // One more than a page is asked for, which tells whether the list goes on.
  function fetchPage(before: string | undefined) {
    const query = { ...(input as RouteInput).query, limit: pageSize + 1, before };
    return (api.call as Read<R>)(route, { ...input, query });
  }

  const result = useInfiniteQuery(
    {
      queryKey: [route, input, pageSize],
      queryFn: ({ pageParam }) => fetchPage(pageParam),
      initialPageParam: undefined as string | undefined,
      getNextPageParam: (last, pages) =>
        itemsOf(last).length > pageSize && !isEnough?.(joined(pages))
          ? joined(pages).at(-1)?.id
          : undefined,
      select: ({ pages }) => ({ items: joined(pages), first: pages[0] as ReplyOf<R> }),
      meta: { staleOn: input.staleOn, saved: input.saved },
      subscribed: useIsFocused(),
    },
    queries,
  );
  const { hasNextPage, fetchNextPage, isFetchingNextPage } = result;

  async function load() {
    // Asking for a page would cancel a refetch under way, and so lose the change that began it.
    if (result.isRefetching) await result.refetch({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  }

  const more = { load: () => void load(), loading: isFetchingNextPage };
  return { ...useAsFetched(result), more: hasNextPage ? more : undefined };
}

/** Loads page after page for as long as `wanted` holds. */
export function useMoreWhile(wanted: boolean, { more, error }: FetchedPages<unknown>): void {
  useEffect(() => {
    if (wanted && more && !more.loading && !error) more.load();
  });
}
