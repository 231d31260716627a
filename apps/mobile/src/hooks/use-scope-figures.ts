import type { ProgressEvent } from "@english-homework/core";
import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import type { UserSession } from "@/services/session/user-session";
import type { Figures, LiveClass, Scope } from "@/types/classes";
import { figuresAfter, figuresOf } from "@/utils/classes/figures";
import { useAsFetched } from "./use-fetched";
import { useSession } from "./use-session";

const keyOf = (classId: string, scope: Scope) => ["figures", classId, scope];

/** The reply may be older than the events that came while it was on its way, so they are applied to it. */
async function fetchFigures({ api, live }: UserSession, id: string, scope: Scope) {
  const events: ProgressEvent[] = [];
  const stop = live.on("progress:updated", (event) => events.push(event));
  const reply = await api
    .call("GET /classes/:id/progress", { params: { id }, query: { scope } })
    .finally(stop);
  return events.reduce(figuresAfter, figuresOf(reply));
}

/** A class's figures for one scope, moving with each answer. Those on its card need no fetch. */
export function useScopeFigures({ id: classId, today, next }: LiveClass, scope: Scope) {
  const session = useSession();
  const onCard = scope === "today" ? today : scope === "next" ? next : undefined;
  const enabled = !onCard;
  const query = useQuery(
    {
      queryKey: keyOf(classId, scope),
      queryFn: () => fetchFigures(session, classId, scope),
      enabled,
      // Once off the screen they follow no events, and must not come back as if they had.
      gcTime: 0,
    },
    session.queries,
  );

  // An event would clear the error, though the figures still lack whatever the failed fetch held.
  const followsEvents = enabled && !query.error;
  useEffect(() => {
    if (!followsEvents) return;
    return session.live.on("progress:updated", (event) =>
      session.queries.setQueryData<Figures>(keyOf(classId, scope), (figures) => {
        const moved = figures && figuresAfter(figures, event);
        return moved === figures ? undefined : moved;
      }),
    );
  }, [session, classId, scope, followsEvents]);

  const fetched = useAsFetched(query);
  return {
    ...fetched,
    ...(onCard && { data: onCard, error: undefined }),
    /** Set while these figures may be behind, whatever the link's own state. */
    staleSince: enabled && query.error && query.data ? query.dataUpdatedAt : undefined,
  };
}
