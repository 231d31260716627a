import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { AppState } from "react-native";
import { recordingsOf, useRecordingsStore } from "@/stores/recordings-store";
import { useSession } from "./use-session";

/** The comments to flag as new. Each is marked seen once shown, and stays flagged for this visit. */
export function useNewComments(): string[] {
  const session = useSession();
  const list = useRecordingsStore((state) => state.list);
  const unseen = useRecordingsStore((state) => state.newCommentIds);
  const [seenThisVisit, setSeenThisVisit] = useState<string[]>([]);

  useFocusEffect(useCallback(() => () => setSeenThisVisit([]), []));

  useFocusEffect(
    useCallback(() => {
      const ids = unseen.filter((id) =>
        list?.recordings.some((entry) => entry.id === id && entry.comment),
      );
      if (ids.length === 0 || AppState.currentState === "background") return;
      setSeenThisVisit((before) => [...before, ...ids]);
      // If this fails, they are simply new again next time.
      recordingsOf(session)
        .markSeen(ids)
        .catch(() => {});
    }, [session, list, unseen]),
  );

  return [...unseen, ...seenThisVisit];
}
