import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useLayoutEffect, useRef, useState } from "react";
import type { Api } from "@/services/api/api";
import { toApiError, type ApiError } from "@/services/api/api-error";
import { onEveryChance } from "@/services/every-chance";
import { useRefresh } from "./use-refresh";
import { useSession } from "./use-session";

export interface Fetched<T> {
  /** Survives a failed refetch, unless that says No access. */
  data: T | undefined;
  error: ApiError | undefined;
  /** True while a `refresh` runs. */
  refreshing: boolean;
  /** For a pull, or a press on Refresh or Retry. */
  refresh: () => void;
  /** Fetches again with no spinner, as after a live event. */
  refetch: () => Promise<void>;
}

interface Outcome<T> {
  key: string;
  data?: T;
  error?: ApiError;
}

/**
 * Server data for a screen that keeps no cache. It fetches on focus, reconnection and return to
 * the foreground. `key` names what `load` asks for: when it changes, the old data goes.
 */
export function useFetched<T>(key: string, load: (api: Api) => Promise<T>): Fetched<T> {
  const { api } = useSession();
  const [outcome, setOutcome] = useState<Outcome<T>>({ key });
  const latestLoad = useRef(load);
  const turns = useRef({ started: 0, shown: 0 });
  useLayoutEffect(() => {
    latestLoad.current = load;
  });

  const refetch = useCallback(async () => {
    const turn = ++turns.current.started;
    const result: Omit<Outcome<T>, "key"> = await latestLoad.current(api).then(
      (data) => ({ data }),
      (error: unknown) => ({ error: toApiError(error) }),
    );
    if (turn < turns.current.shown || result.error?.kind === "dropped") return;
    turns.current.shown = turn;
    setOutcome((before) => {
      const keepsData = before.key === key && result.error?.kind !== "noAccess";
      return { key, data: keepsData ? before.data : undefined, ...result };
    });
  }, [api, key]);

  useFocusEffect(
    useCallback(() => {
      void refetch();
      return onEveryChance(refetch);
    }, [refetch]),
  );

  const { refreshing, refresh } = useRefresh(refetch);

  const { data, error }: Partial<Outcome<T>> = outcome.key === key ? outcome : {};
  return { data, error, refreshing, refresh, refetch };
}
