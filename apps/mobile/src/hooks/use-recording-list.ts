import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { playback } from "@/services/audio/playback";
import { useApiPages } from "./use-api-pages";
import { useSession } from "./use-session";

/** A student's own recordings, newest first, or those that wait for a teacher, oldest first. */
export function useRecordingList() {
  const isTeacher = useSession().user.role === "teacher";
  // A tab stays mounted when it is left, and its sound would play on.
  useFocusEffect(useCallback(() => () => playback.stop(), []));
  return useApiPages("GET /recordings", {
    // Oldest first, so that an arrival never moves the comment being typed.
    query: isTeacher ? { status: "submitted", order: "oldest" } : {},
    staleOn: { event: "recording:changed" },
    saved: true,
  });
}
