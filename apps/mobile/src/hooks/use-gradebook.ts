import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { followAnswers } from "@/services/classes/gradebook-updates";
import type { DayRange } from "@/utils/day-ranges";
import { apiQuery, useApi } from "./use-fetched";
import { useSession } from "./use-session";

const ROUTE = "GET /classes/:id/gradebook";

/** A class's gradebook, moving with its students' answers while its screen is in view. */
export function useGradebook(classId: string, { from, to }: DayRange) {
  const session = useSession();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    const input = { params: { id: classId }, query: { from, to } };
    return followAnswers(session, apiQuery(session.api, ROUTE, input).queryKey, (studentIds) =>
      session.api.call(ROUTE, { ...input, query: { from, to, studentIds: studentIds.join() } }),
    );
  }, [session, isFocused, classId, from, to]);
  return useApi(ROUTE, { params: { id: classId }, query: { from, to } });
}
