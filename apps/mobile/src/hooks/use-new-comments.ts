import { MAX_PAGE_SIZE } from "@english-homework/core";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { AppState } from "react-native";
import { COUNTS } from "@/services/recordings/recording-queries";
import { useMoreWhile } from "./use-api-pages";
import { useRecordingCounts } from "./use-recording-counts";
import type { useRecordingList } from "./use-recording-list";
import { useSession } from "./use-session";

/** The comments to flag as new. Each is marked seen once shown, and stays flagged for this visit. */
export function useNewComments(list: ReturnType<typeof useRecordingList>): string[] {
  const { api, queries } = useSession();
  const listed = list.data?.items;
  const unseen = useRecordingCounts().newCommentIds;
  const [seenThisVisit, setSeenThisVisit] = useState<string[]>([]);

  // A new comment can be on an old recording.
  useMoreWhile(
    unseen.some((id) => !listed?.some((entry) => entry.id === id)),
    list,
  );

  useFocusEffect(useCallback(() => () => setSeenThisVisit([]), []));

  useFocusEffect(
    useCallback(() => {
      const ids = unseen
        .filter((id) => listed?.some((entry) => entry.id === id && entry.comment))
        .slice(0, MAX_PAGE_SIZE);
      if (ids.length === 0 || AppState.currentState === "background") return;
      setSeenThisVisit((before) => [...before, ...ids]);
      // If this fails, they are simply new again next time.
      api.call("POST /recordings/seen", { body: { ids } }).then(
        () => queries.invalidateQueries(COUNTS),
        () => {},
      );
    }, [api, queries, listed, unseen]),
  );

  return [...unseen, ...seenThisVisit];
}
