import { useEffect, useRef, useState } from "react";
import { toApiError, type ApiError } from "@/services/api/api-error";
import { createLiveCopy } from "@/services/classes/live-copy";
import { fetchClassProgress } from "@/services/classes/teacher-api";
import { onCaughtUp } from "@/stores/classes-store";
import type { Figures, LiveClass, Scope } from "@/types/classes";
import { figuresAfter, figuresOf } from "@/utils/classes/figures";
import { stopAll } from "@/utils/stop-all";
import { useSession } from "./use-session";

interface Outcome {
  scope?: Scope;
  data?: Figures;
  asOf?: number;
  error?: ApiError;
  refreshing?: boolean;
}

/**
 * A class's figures for one scope, moving with each answer. Today's come with the class. Any other
 * scope is fetched, and again whenever the class link has caught up.
 */
export function useScopeFigures({ id: classId, today }: LiveClass, scope: Scope) {
  const { api, live } = useSession();
  const [outcome, setOutcome] = useState<Outcome>({});
  const refresh = useRef(() => {});

  useEffect(() => {
    if (scope === "today") return;
    const update = (change: Outcome) => setOutcome((before) => ({ ...before, scope, ...change }));
    const copy = createLiveCopy({
      load: async () => figuresOf(await fetchClassProgress(api, classId, scope)),
      after: figuresAfter,
      show: (data) => update({ data }),
      onFetched: () => update({ asOf: Date.now(), error: undefined, refreshing: false }),
    });
    const refetch = () =>
      void copy
        .refetch()
        .catch((failure: unknown) => update({ error: toApiError(failure), refreshing: false }));
    refresh.current = () => {
      update({ refreshing: true });
      refetch();
    };
    refetch();
    return stopAll(live.on("progress:updated", copy.hear), onCaughtUp(refetch), copy.stop, () =>
      setOutcome({}),
    );
  }, [api, live, classId, scope]);

  const {
    data,
    asOf,
    error,
    refreshing = false,
  }: Outcome = scope === "today" ? { data: today } : outcome.scope === scope ? outcome : {};
  return {
    data: error?.kind === "noAccess" ? undefined : data,
    error,
    /** Set while these figures may be behind, whatever the link's own state. */
    staleSince: error && error.kind !== "noAccess" ? asOf : undefined,
    refresh: () => refresh.current(),
    refreshing,
  };
}
