import {
  DEFAULT_PAGE_SIZE,
  type CallArguments,
  type ConsoleProfile,
  type ReplyOf,
} from "@english-homework/core";
import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from "@tanstack/react-query";
import { createContext, use } from "react";
import { call, queryClient, type ConsoleRoute } from "../services/api";
import { describeFailure } from "../services/failure-wording";
import { showToast } from "../services/toasts";

export function useRead<R extends ConsoleRoute>(route: R, ...input: CallArguments<R>) {
  return useQuery<ReplyOf<R>>({
    queryKey: [route, ...input],
    queryFn: () => call<R>(route, ...(input as never)),
  });
}

/** A list that the server pages. The last list stays on show while another key's is fetched. */
export function usePages<Page, Entry extends { id: string }>(
  key: unknown[],
  fetchPage: (before: string | undefined) => Promise<Page>,
  entriesOf: (page: Page) => Entry[],
) {
  return useInfiniteQuery({
    queryKey: key,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => entriesOf(page)[DEFAULT_PAGE_SIZE - 1]?.id,
    select: ({ pages }) => ({ pages, entries: pages.flatMap(entriesOf) }),
    placeholderData: keepPreviousData,
  });
}

/** After any change, or a failure that may have been only a lost reply. */
export const refreshAll = () => queryClient.invalidateQueries();

/** A change that one press makes. `change` returns what to say once it is made. */
export function useAction<Input = void>(change: (input: Input) => Promise<string | void>) {
  return useMutation({
    mutationFn: change,
    onSuccess: (message) => message && showToast(message),
    onError: (error) => showToast(describeFailure(error), "danger"),
    onSettled: refreshAll,
  });
}

export const ProfileContext = createContext<ConsoleProfile | null>(null);

/** The signed-in account and its academy. */
export function useProfile(): ConsoleProfile {
  const profile = use(ProfileContext);
  if (!profile) throw new Error("useProfile needs a signed-in page");
  return profile;
}
