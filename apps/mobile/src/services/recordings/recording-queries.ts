import type { Recording } from "@english-homework/core";
import type { InfiniteData } from "@tanstack/react-query";
import type { Api } from "@/services/api/api";
import type { UserSession } from "@/services/session/user-session";

const LIST = { queryKey: ["GET /recordings"] };
export const COUNTS = { queryKey: ["GET /recordings/counts"] };

/** Puts a recording that was just sent on the list, ahead of the next fetch. */
export function addToList({ queries }: UserSession, sent: Recording): void {
  queries.setQueriesData<InfiniteData<Recording[]>>(LIST, (list) => {
    if (!list || list.pages.flat().some(({ id }) => id === sent.id)) return undefined;
    return { ...list, pages: list.pages.map((page, at) => (at === 0 ? [sent, ...page] : page)) };
  });
  void queries.invalidateQueries(LIST);
}

/** Resolves once the recording has left the queue on screen. */
export async function reviewRecording(
  { api, queries }: UserSession,
  { id, comment: replaces }: Recording,
  comment: string,
) {
  const body = { comment: comment.trim() || null, replaces, status: "reviewed" } as const;
  await api.call("PATCH /recordings/:id", { params: { id }, body });
  await Promise.all([queries.invalidateQueries(LIST), queries.invalidateQueries(COUNTS)]);
}

/** The link lasts a minute, so it is asked for on each play. */
export async function fetchPlaybackUrl(api: Api, id: string): Promise<string> {
  return (await api.call("GET /recordings/:id/playback", { params: { id } })).url;
}
