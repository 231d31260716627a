import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { playback } from "@/services/audio/playback";
import { recordingQueueOf } from "@/stores/recording-queue-store";
import { recordingsOf, useRecordingsStore } from "@/stores/recordings-store";
import { useSession } from "./use-session";

/** The user's list of recordings: cached at first, then fetched and kept live while in view. */
export function useRecordingList() {
  const session = useSession();
  const data = useRecordingsStore((state) => state.list);
  const error = useRecordingsStore((state) => state.error);
  const [refreshing, setRefreshing] = useState(false);

  useFocusEffect(
    useCallback(() => {
      const stopWatching = recordingsOf(session).watchList();
      // A tab stays mounted when it is left, and its sound would play on.
      return () => {
        stopWatching();
        playback.stop();
      };
    }, [session]),
  );

  function refresh() {
    setRefreshing(true);
    void recordingQueueOf(session).flush();
    void recordingsOf(session)
      .refresh()
      .then(() => setRefreshing(false));
  }

  return { data, error, refreshing, refresh };
}
