import type { RecordingsQuery } from "@english-homework/core";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { playback } from "@/services/audio/playback";
import { useApiPages } from "./use-api-pages";

/** A student's own recordings, or those of a teacher's classes. */
export function useRecordingList(query: Partial<RecordingsQuery> = {}) {
  // A tab stays mounted when it is left, and its sound would play on.
  useFocusEffect(useCallback(() => () => playback.stop(), []));
  return useApiPages("GET /recordings", {
    query,
    staleOn: { event: "recording:changed" },
    saved: query.status !== "reviewed" && !query.classId,
  });
}
