import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { playback } from "@/services/audio/playback";
import { recordingQueueOf } from "@/stores/recording-queue-store";
import { recordingsOf, useRecordingsStore } from "@/stores/recordings-store";
import { useRefresh } from "./use-refresh";
import { useSession } from "./use-session";

/** The user's list of recordings: cached at first, then fetched and kept live while in view. */
export function useRecordingList() {
  const session = useSession();
  const data = useRecordingsStore((state) => state.list);
  const error = useRecordingsStore((state) => state.error);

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

  const { refreshing, refresh } = useRefresh(() => {
    void recordingQueueOf(session).flush();
    return recordingsOf(session).refresh();
  });

  return { data, error, refreshing, refresh };
}
